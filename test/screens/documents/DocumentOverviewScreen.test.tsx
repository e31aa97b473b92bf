import { act, fireEvent, screen } from '@testing-library/react-native';

import { listVersions } from '@/database/documents';
import { listSavedTemplates } from '@/database/savedTemplates';
import { updateCompany } from '@/services/settings/editCompany';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { updateContentFields } from '@/services/documents/editFields';
import { updateHazard } from '@/services/documents/editHazards';
import { deleteEvidence } from '@/services/workforce/editEvidence';

import { arrangeDocument } from '../../support/documentStates';
import { openDocument, press, renderApp, typeText } from '../../support/renderApp';
import { OPEN_EDGE_ID, readContent } from '../../support/services';

async function openOverview(context, version = 1) {
  await renderApp(context);
  await openDocument(`DOC-0001-v${version}`);
  await screen.findByText('Sign-off');
}

async function openOverviewWithStatus(status) {
  const arrangement = await arrangeDocument(status);
  await openOverview(arrangement.context);
  return arrangement;
}

async function selectMenuOption(name) {
  await press('More actions');
  await press(name);
}

async function listStatuses(context) {
  return (await listVersions(context.database, 1)).map(({ status }) => status);
}

describe('the branding prompt', () => {
  test('opens the company settings', async () => {
    await openOverviewWithStatus('Draft');
    await press(/^Add your company/);
    expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
  });

  test('is absent when the company has a name', async () => {
    const { context } = await arrangeDocument('Draft');
    await updateCompany(context, { name: 'Acme Contracting Ltd' });
    await openOverview(context);
    expect(screen.queryByText('Add your company')).toBeNull();
  });
});

describe('the summary', () => {
  test('describes the ratings before and after controls', async () => {
    const { context, documentId } = await arrangeDocument('Draft');
    const scores = { likelihood: 4, severity: 4, residualLikelihood: 1, residualSeverity: 4 };
    await updateHazard(context, { documentId, id: OPEN_EDGE_ID }, scores);
    await openOverview(context);
    expect(screen.getByLabelText('1 hazard. Before controls: 1 High. After controls: 1 Low.')).toBeOnTheScreen();
  });

  test('does not show a named approver as having approved', async () => {
    await openOverviewWithStatus('InReview');
    expect(screen.getByText('To be approved')).toBeOnTheScreen();
  });

  test('opens the wizard at the selected step', async () => {
    await openOverviewWithStatus('Approved');
    await press(/^Permits,/);
    expect(await screen.findByText(/Step 6 of 16/)).toBeOnTheScreen();
  });

  test.each(['Draft', 'InReview'])('leads to Review & approve for status %s', async (status) => {
    await openOverviewWithStatus(status);
    await press(/^Review & approve\./);
    expect(await screen.findByText(/Step 15 of 16/)).toBeOnTheScreen();
  });

  test('names who is still to be briefed on an Approved document', async () => {
    await openOverviewWithStatus('Approved');
    expect(screen.getByText('Still to be briefed: Dana Okafor')).toBeOnTheScreen();
  });

  test('links a Superseded version to the latest', async () => {
    await openOverviewWithStatus('Superseded');
    await press('Open the latest version');
    expect(await screen.findByText('DOC-0001-v2')).toBeOnTheScreen();
  });
});

describe('Edit', () => {
  test('opens the wizard of a Draft', async () => {
    await openOverviewWithStatus('Draft');
    await press('Edit');
    expect(await screen.findByText(/Step 1 of 16/)).toBeOnTheScreen();
  });

  test('shows the wizard’s changes on return', async () => {
    await openOverviewWithStatus('Draft');
    await press('Edit');
    await typeText('Title', 'Gym roof');
    await press('Go back');
    expect(await screen.findByRole('heading', { name: 'Gym roof' })).toBeOnTheScreen();
  });

  test('returns an InReview document to Draft after a confirmation', async () => {
    const { context } = await openOverviewWithStatus('InReview');
    await press('Edit');
    await press('Return');
    await screen.findByText(/Step 1 of 16/);
    expect(await listStatuses(context)).toEqual(['Draft']);
  });

  test('leaves an Approved document as it is when the revision is declined', async () => {
    const { context } = await openOverviewWithStatus('Approved');
    await press('Edit');
    await press('Cancel');
    await screen.findByRole('button', { name: 'Edit' });
    expect(await listStatuses(context)).toEqual(['Approved']);
  });

  test('offers the latest version for a Superseded one', async () => {
    await openOverviewWithStatus('Superseded');
    await press('Edit');
    await press('Open latest');
    expect(await screen.findByText('DOC-0001-v2')).toBeOnTheScreen();
  });
});

describe('New revision', () => {
  test('says that this version becomes Superseded', async () => {
    await openOverviewWithStatus('Approved');
    await press('New revision');
    expect(await screen.findByText(/DOC-0001-v1 becomes Superseded/)).toBeOnTheScreen();
  });

  test('acts once for double taps', async () => {
    const { context } = await openOverviewWithStatus('Approved');

    for (const name of ['New revision', 'Create revision']) {
      const button = await screen.findByRole('button', { name });
      act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
      });
    }
    await screen.findByText(/Step 1 of 16/);

    expect(await listStatuses(context)).toEqual(['Draft', 'Superseded']);
    expect(screen.queryByText(/Create a new revision|Could not create/)).toBeNull();
  });

  test('names the evidence that no longer exists', async () => {
    const { context, evidence } = await arrangeDocument('Approved');
    await deleteEvidence(context, evidence.id);
    await openOverview(context);

    await press('New revision');
    await press('Create revision');

    expect(await screen.findByText(/Work at height training \(Dana Okafor\)/)).toBeOnTheScreen();
  });

  test('explains that a Draft needs none', async () => {
    await openOverviewWithStatus('Draft');
    await press('New revision');
    expect(await screen.findByText('No revision needed yet')).toBeOnTheScreen();
  });

  test('revises a Superseded version whose successor was deleted', async () => {
    const { context, revisionId } = await arrangeDocument('Superseded');
    await deleteDocument(context, revisionId);
    await openOverview(context);

    await press('New revision');
    await press('Create revision');
    await screen.findByText(/Step 1 of 16/);

    expect(await listStatuses(context)).toEqual(['Draft', 'Superseded']);
  });
});

describe('the menu', () => {
  test('deletes the document after a confirmation and returns to Home', async () => {
    await openOverviewWithStatus('Draft');

    await selectMenuOption('Delete');
    await screen.findByText(/and its 1 attachment will be deleted/);
    await press('Delete');

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test('keeps the document when the deletion is cancelled', async () => {
    const { context, documentId } = await openOverviewWithStatus('Draft');
    await selectMenuOption('Delete');
    await screen.findByText('Delete this document?');
    await press('Cancel');
    await screen.findByRole('button', { name: 'Edit' });
    expect((await readContent(context, documentId)).attachments).toHaveLength(1);
  });

  test('refuses to delete an earlier version', async () => {
    await openOverviewWithStatus('Superseded');
    await selectMenuOption('Delete');
    expect(await screen.findByText(/Only the latest version can be deleted/)).toBeOnTheScreen();
  });

  test('saves a template under the entered name', async () => {
    const { context } = await openOverviewWithStatus('Approved');

    await selectMenuOption(/Save as template/);
    await typeText('Template name', 'Our roof method');
    await press('Save');
    await screen.findByText(/^Template saved/);

    expect(await listSavedTemplates(context.database)).toMatchObject([
      { name: 'Our roof method', content: { steps: ['Set up access.'] } },
    ]);
  });
});

describe('versions', () => {
  test('opens an earlier version from the history', async () => {
    const { context } = await arrangeDocument('Superseded');
    await openOverview(context, 2);

    await selectMenuOption('Version history');
    await press(/^Version 1,/);

    expect(await screen.findByText('Do not work to this version')).toBeOnTheScreen();
  });

  test('shows a re-rated hazard in the comparison', async () => {
    const { context, revisionId } = await arrangeDocument('Superseded');
    await updateHazard(context, { documentId: revisionId, id: OPEN_EDGE_ID }, { likelihood: 4, severity: 4 });
    await openOverview(context, 2);

    await press(/Changes since version 1/);

    expect(await screen.findByLabelText('Before controls: was Not rated, now 16 High')).toBeOnTheScreen();
  });

  test('shows the revision note in the comparison', async () => {
    const { context, revisionId } = await arrangeDocument('Superseded');
    await updateContentFields(context, revisionId, { revisionNote: 'The scaffold has gone.' });
    await openOverview(context, 2);

    await press(/Changes since version 1/);

    await screen.findByText('What changed');
    expect(screen.getByText('The scaffold has gone.')).toBeOnTheScreen();
  });

  test('finds no differences in an unedited revision', async () => {
    const { context } = await arrangeDocument('Superseded');
    await openOverview(context, 2);
    await selectMenuOption('Version history');
    await press('Compare with version 1');
    expect(await screen.findByText('No differences')).toBeOnTheScreen();
  });
});
