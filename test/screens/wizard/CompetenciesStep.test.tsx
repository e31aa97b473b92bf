import { screen } from '@testing-library/react-native';

import { addCrewMember } from '@/services/documents/editCrew';

import { press, typeText } from '../../support/renderApp';
import { insertEvidence, insertWorker } from '../../support/services';
import { expectStoredContent, openDraftStep } from '../../support/wizard';
import { chooseFiles } from '../../support/workforceFlows';

const WARNING = 'This record has expired. The PDF will flag it.';

async function arrangeEvidence(context, documentId) {
  const worker = await insertWorker(context);
  await addCrewMember(context, documentId, worker.id);
  await insertEvidence(context, worker.id, { title: 'Asbestos awareness', expiresOn: '2027-01-09' });
  await insertEvidence(context, worker.id, { title: 'First aid', expiresOn: '2027-01-10' });
  await insertEvidence(context, worker.id, { title: 'Roofing diploma' });
}

describe('Competencies step', () => {
  it('shows a red Expired badge on evidence that expired yesterday', async () => {
    await openDraftStep('Competencies', arrangeEvidence);

    const row = await screen.findByRole('checkbox', { name: /Asbestos awareness/ });

    const badge = row.find((element) => element.props.label === 'Expired');
    expect(badge.props.tone).toBe('danger');
  });

  it('warns only once expired evidence is linked', async () => {
    await openDraftStep('Competencies', arrangeEvidence);
    await press(/First aid/, 'checkbox');
    expect(screen.queryByText(WARNING)).toBeNull();

    await press(/Asbestos awareness/, 'checkbox');

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('allows expired evidence to be linked', async () => {
    const draft = await openDraftStep('Competencies', arrangeEvidence);

    await press(/Asbestos awareness/, 'checkbox');

    await expectStoredContent(draft, { evidence: [{ title: 'Asbestos awareness' }] });
  });

  it('leaves expired evidence out of Link all valid', async () => {
    const draft = await openDraftStep('Competencies', arrangeEvidence);

    await press('Link all valid');

    await expectStoredContent(draft, { evidence: [{ title: 'First aid' }, { title: 'Roofing diploma' }] });
  });

  it('links evidence that is added from the step', async () => {
    const draft = await openDraftStep('Competencies', arrangeEvidence);

    await press('Add evidence for Dana Okafor');
    await chooseFiles(draft.context, 'Add a photo or file');
    await screen.findByText('PDF · 2 KB');
    await typeText('Title', 'Forklift licence');
    await press('Save evidence');

    await screen.findByText('Evidence saved');
    await expectStoredContent(draft, { evidence: [{ title: 'Forklift licence' }] });
  });

  it('leads to the Workforce step when there is no crew', async () => {
    await openDraftStep('Competencies');

    await press('Go to Workforce');

    expect(await screen.findByText(/Step 2 of 16/)).toBeOnTheScreen();
  });
});
