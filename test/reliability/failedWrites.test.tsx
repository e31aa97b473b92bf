import { screen } from '@testing-library/react-native';

import { queryRows, readDeviceState } from '../support/deviceState';
import { startWithOnePrompt } from '../support/populatedDevice';
import { openDocument, openStep, press, renderApp, typeText } from '../support/renderApp';
import { createApprovableDraft, createApprovedDocument } from '../support/services';
import { chooseFiles, openAttachments } from '../support/workforceFlows';

/** Opening a step stores it as the current one, which the comparison would see. */
async function createDraftAtReview(context) {
  await createApprovableDraft(context);
  await queryRows(context, "UPDATE documents SET currentStepKey = 'review'");
}

async function pressInOverview(...buttonNames) {
  await openDocument();
  for (const name of buttonNames) await press(name);
}

it.each([
  [
    'create',
    createApprovableDraft,
    async () => {
      await press('New document');
      await typeText('Title', 'Gutter cleaning');
      await press('Create');
    },
  ],
  [
    'import a file',
    createApprovableDraft,
    async (context) => {
      await openAttachments();
      await chooseFiles(context, 'Add to Other');
    },
  ],
  [
    'approve',
    createDraftAtReview,
    async () => {
      await openStep('Review & approve');
      await press('Approve');
      await press('Approve and lock');
    },
  ],
  ['revise', createApprovedDocument, () => pressInOverview('New revision', 'Create revision')],
  ['duplicate', createApprovedDocument, () => pressInOverview('Duplicate', 'Create')],
  [
    'delete',
    createApprovableDraft,
    async () => {
      await pressInOverview('More actions', 'Delete');
      await screen.findByText('Delete this document?');
      await press('Delete');
    },
  ],
])('a full disk during %s shows a message and changes nothing', async (_name, arrangeDocument, runOperation) => {
  const context = await startWithOnePrompt();
  await arrangeDocument(context);
  await renderApp(context);
  // Every write to the records ends by updating appState.
  await queryRows(
    context,
    "CREATE TRIGGER fullDisk BEFORE UPDATE ON appState BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END",
  );
  const expectedState = await readDeviceState(context);

  await runOperation(context);

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(await readDeviceState(context)).toEqual(expectedState);
});
