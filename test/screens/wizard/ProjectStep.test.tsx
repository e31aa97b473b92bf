import { act, screen, waitFor } from '@testing-library/react-native';

import { openStep, press, renderApp, typeText } from '../../support/renderApp';
import { createApprovedDocument, startTestServices } from '../../support/services';
import { expectStoredContent, openDraftStep } from '../../support/wizard';

async function selectDate({ datePicker }, label, date) {
  await press(label);
  await waitFor(() => expect(datePicker.isOpen()).toBe(true));
  act(() => datePicker.selectDate(date));
  await press('Done');
}

describe('Project step', () => {
  it('shows an error beside a cleared title', async () => {
    await openDraftStep('Project');

    await typeText('Title', '');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title.');
  });

  it('shows an error beside an end date before the start date', async () => {
    const { context } = await openDraftStep('Project');

    await selectDate(context, 'End date', '2027-02-14');

    expect(await screen.findByRole('alert')).toHaveTextContent('The end date is before the start date.');
  });

  it('saves an optional field from More details', async () => {
    const draft = await openDraftStep('Project');

    await press(/^More details/);
    await typeText('Principal contractor', 'Harlow Build Ltd');

    await expectStoredContent(draft, { document: { principalContractor: 'Harlow Build Ltd' } });
  });

  it('has no SWMS section for a RAMS', async () => {
    await openDraftStep('Project');

    expect(screen.queryByText('High-risk construction work')).toBeNull();
  });

  it('saves high-risk work once the type is SWMS', async () => {
    const draft = await openDraftStep('Project');

    await press(/^SWMS/, 'radio');
    await press(/^High-risk construction work/);
    await press('Diving work', 'checkbox');

    await expectStoredContent(draft, { document: { type: 'SWMS', highRiskWork: ['diving'] } });
  });

  it('saves the date given to the principal contractor on an Approved SWMS', async () => {
    const context = await startTestServices();
    const documentId = await createApprovedDocument(context, { type: 'SWMS' });
    await renderApp(context);
    await openStep('Project');

    await selectDate(context, 'Date given to the principal contractor', '2027-01-12');

    await expectStoredContent({ context, documentId }, { document: { givenToContractorOn: '2027-01-12' } });
  });
});
