import { screen } from '@testing-library/react-native';

import { EMPTY_SUBSTANCE_TEXT } from '@/domain/defaults';
import { addSubstance } from '@/services/documents/editSubstances';

import { press, typeText } from '../../support/renderApp';
import { insertAttachment } from '../../support/services';
import { expectStoredContent, openDraftStep } from '../../support/wizard';

async function openNewSubstance() {
  const draft = await openDraftStep('Hazardous substances');
  await press('Add substance');
  return draft;
}

async function openExistingSubstance() {
  const draft = await openDraftStep('Hazardous substances', async (context, documentId) => {
    await insertAttachment(context, documentId, { id: 'primer-sds', title: 'Primer SDS' });
    await addSubstance(context, documentId, { ...EMPTY_SUBSTANCE_TEXT, product: 'Bitumen', sdsAttachmentId: null });
  });
  await press(/Bitumen/);
  return draft;
}

describe('substance editor', () => {
  it('adds a substance with its hazard classes and exposure routes', async () => {
    const draft = await openNewSubstance();

    await typeText('Product', 'Acetone');
    await press('Flammable', 'checkbox');
    await press('Breathing in', 'checkbox');
    await press('Save substance');

    await expectStoredContent(draft, {
      substances: [{ product: 'Acetone', ghsClasses: ['flammable'], exposureRoutes: ['inhalation'] }],
    });
  });

  it('requires the product name', async () => {
    await openNewSubstance();

    await press('Save substance');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter the product’s name.');
  });

  it('asks before typed text is discarded', async () => {
    await openNewSubstance();
    await typeText('Product', 'Acetone');

    await press('Go back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('links an attached data sheet', async () => {
    const draft = await openExistingSubstance();

    await press('Safety Data Sheet');
    await press('Primer SDS');
    await screen.findByRole('button', { name: 'Safety Data Sheet', value: { text: 'Primer SDS' } });
    await press('Save substance');

    await expectStoredContent(draft, { substances: [{ sdsAttachmentId: 'primer-sds' }] });
  });

  it('links a data sheet that is attached from the form', async () => {
    const draft = await openExistingSubstance();
    draft.context.filePicker.queueFiles([{ name: 'Bitumen sheet.pdf', bytes: Buffer.from('%PDF-1.4 sheet') }]);

    await press('Attach another sheet');
    await press(/Choose from files/);

    expect(
      await screen.findByRole('button', { name: 'Safety Data Sheet', value: { text: /Bitumen sheet/ } }),
    ).toBeOnTheScreen();
  });

  it('deletes a substance after confirmation', async () => {
    const draft = await openExistingSubstance();

    await press('Delete substance');
    await press('Delete');

    await expectStoredContent(draft, { substances: [] });
  });
});
