import { screen } from '@testing-library/react-native';

import { addCrewMember, setSupervisor } from '@/services/documents/editCrew';

import { arrangeDocument } from '../../support/documentStates';
import { openStep, press, renderApp, typeText } from '../../support/renderApp';
import { insertWorker } from '../../support/services';
import { expectStoredContent, openDraftStep } from '../../support/wizard';

async function insertLargeRegister(context) {
  for (let index = 100; index < 600; index++) await insertWorker(context, { name: `Worker ${index}` });
}

describe('Workforce step', () => {
  it('adds each ticked worker to the crew', async () => {
    const draft = await openDraftStep('Workforce', async (context) => {
      await insertWorker(context, { name: 'Ana Baptista' });
      await insertWorker(context, { name: 'Lee Marsh' });
    });

    await press(/Ana Baptista/, 'checkbox');
    await press(/Lee Marsh/, 'checkbox');

    await expectStoredContent(draft, { crew: [{ name: 'Ana Baptista' }, { name: 'Lee Marsh' }] });
  });

  it('adds a new worker to the crew', async () => {
    const draft = await openDraftStep('Workforce');

    await press('Add worker');
    await typeText('Name', 'Lee Marsh');
    await press('Save worker');

    await expectStoredContent(draft, { crew: [{ name: 'Lee Marsh' }] });
  });

  it('sets the supervisor from the crew', async () => {
    const draft = await arrangeDocument('Draft');
    await renderApp(draft.context);
    await openStep('Workforce');

    await press('Supervisor');
    await press(/Dana Okafor/);

    await expectStoredContent(draft, { document: { supervisorWorkerId: draft.worker.id } });
  });

  it('restores a removed supervisor and their evidence on Undo', async () => {
    const draft = await arrangeDocument('Draft');
    await setSupervisor(draft.context, draft.documentId, draft.worker.id);
    await renderApp(draft.context);
    await openStep('Workforce');
    await press(/Dana Okafor/, 'checkbox');
    await expectStoredContent(draft, { crew: [], evidence: [] });

    await press('Undo');

    await expectStoredContent(draft, { document: { supervisorWorkerId: draft.worker.id }, evidence: [draft.evidence] });
  });

  it('lists an archived worker only when already in the crew', async () => {
    await openDraftStep('Workforce', async (context, documentId) => {
      const linkedWorker = await insertWorker(context, { name: 'Ana Baptista', archived: true });
      await insertWorker(context, { name: 'Lee Marsh', archived: true });
      await addCrewMember(context, documentId, linkedWorker.id);
    });

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/Ana Baptista.*Archived/);
  });

  it('mounts only part of a register of 500 workers', async () => {
    await openDraftStep('Workforce', insertLargeRegister);

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
  });

  it('finds the last of 500 workers by search', async () => {
    await openDraftStep('Workforce', insertLargeRegister);

    await typeText('Search name, trade or employer', '599');

    expect(await screen.findByRole('checkbox')).toHaveTextContent(/Worker 599/);
  });
});
