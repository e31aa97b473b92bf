import { fireEvent, screen } from '@testing-library/react-native';

import { submitForReview } from '@/services/documents/changeStatus';
import { signDocument } from '@/services/documents/editSignOff';

import { DRAWN_PATH, drawSignature } from '../../support/drawSignature';
import { openStep, press, renderApp, restartApp, typeText } from '../../support/renderApp';
import {
  createApprovableDraft,
  createApprovedDocument,
  createDraft,
  readContent,
  SIGNATURE_PATH,
  startTestServices,
} from '../../support/services';

async function openReview(createDocument = createApprovableDraft) {
  const context = await startTestServices();
  const documentId = await createDocument(context);
  await renderApp(context);
  await openStep('Review & approve');
  const readDocument = async () => (await readContent(context, documentId)).document;
  return { context, documentId, readDocument };
}

test('approves a Draft with a name that is still being typed', async () => {
  const { readDocument } = await openReview();
  await typeText('Approver name', 'Lee Marsh');
  await press('Approve');
  await press('Approve and lock');
  await screen.findByRole('button', { name: 'Share PDF' });
  expect(await readDocument()).toMatchObject({ status: 'Approved', approverName: 'Lee Marsh' });
});

test('approves once on a double tap', async () => {
  const { context } = await openReview();
  await press('Approve');
  const confirmButton = await screen.findByRole('button', { name: 'Approve and lock' });
  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  await screen.findByRole('button', { name: 'Share PDF' });
  expect(context.haptics.playedKinds).toEqual(['success']);
  expect(screen.queryByText('Could not approve')).toBeNull();
});

test('lists the warnings before approval', async () => {
  await openReview();
  await press('Approve');
  expect(await screen.findByText('No supervisor is named.')).toBeOnTheScreen();
});

test('opens the step of a warning', async () => {
  await openReview();
  await press(/^\d+ warnings/);
  await press(/^No supervisor is named/);
  expect(await screen.findByText(/^Step 2 of 16/)).toBeOnTheScreen();
});

test('opens the step of a blocker', async () => {
  await openReview(createDraft);
  await press('Submit for review');
  await press('Mark at least one hazard as applicable.');
  expect(await screen.findByText(/^Step 5 of 16/)).toBeOnTheScreen();
});

test('submits a Draft for review', async () => {
  const { readDocument } = await openReview();
  await press('Submit for review');
  await screen.findByRole('button', { name: 'Return' });
  expect((await readDocument()).status).toBe('InReview');
});

test('returns a document in review to Draft', async () => {
  const { readDocument } = await openReview(async (context) => {
    const documentId = await createApprovableDraft(context);
    await submitForReview(context, documentId);
    return documentId;
  });
  await press('Return');
  await screen.findByRole('button', { name: 'Submit for review' });
  expect((await readDocument()).status).toBe('Draft');
});

test('offers a name from an earlier document', async () => {
  await openReview(async (context) => {
    await createApprovedDocument(context, { title: 'Earlier job' });
    return createDraft(context);
  });
  await press('Use Priya Nair as approver');
  expect(await screen.findByDisplayValue('Priya Nair')).toBe(screen.getByLabelText('Approver name'));
});

test('keeps a drawn signature through a restart', async () => {
  const { context, documentId } = await openReview();
  await press('Sign as reviewer');
  await drawSignature();
  await screen.findByRole('img', { name: 'Signature of Sam Rivera' });
  await restartApp(context);
  expect((await readContent(context, documentId)).signatures).toMatchObject([
    { role: 'reviewer', signaturePath: DRAWN_PATH },
  ]);
});

test('offers no signature until the person is named', async () => {
  await openReview();
  await screen.findByRole('button', { name: 'Sign as reviewer' });
  expect(screen.queryByRole('button', { name: 'Sign as author' })).toBeNull();
});

test('says so when a content change clears the signatures', async () => {
  await openReview(async (context) => {
    const documentId = await createApprovableDraft(context);
    await signDocument(context, documentId, 'reviewer', SIGNATURE_PATH);
    return documentId;
  });
  await press('Go to step');
  await press(/^Project, /);
  await typeText('Client', 'Harbour Estates');
  expect(await screen.findByText(/^Signatures were cleared/)).toBeOnTheScreen();
});
