import { BlockedError } from '@/domain/approval';
import { RuleError } from '@/domain/errors';
import { approveDocument, returnToDraft, submitForReview } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';
import { updateSignOffFields } from '@/services/documents/editSignOff';

import { arrangeDocument } from '../../support/documentStates';
import { createDraft, readContent, startTestServices } from '../../support/services';

const OPERATIONS = { submitForReview, returnToDraft, approveDocument, createRevision };

test.each([
  ['Draft', 'submitForReview', 'InReview'],
  ['Draft', 'approveDocument', 'Approved'],
  ['InReview', 'returnToDraft', 'Draft'],
  ['InReview', 'approveDocument', 'Approved'],
  ['Approved', 'createRevision', 'Superseded'],
])('moves %s through %s to %s', async (status, operationName, expectedStatus) => {
  const { context, documentId } = await arrangeDocument(status);
  await OPERATIONS[operationName](context, documentId);
  expect((await readContent(context, documentId)).document.status).toBe(expectedStatus);
});

test.each([
  ['Draft', 'returnToDraft'],
  ['Draft', 'createRevision'],
  ['InReview', 'submitForReview'],
  ['InReview', 'createRevision'],
  ['Approved', 'submitForReview'],
  ['Approved', 'returnToDraft'],
  ['Approved', 'approveDocument'],
  ['Superseded', 'submitForReview'],
  ['Superseded', 'returnToDraft'],
  ['Superseded', 'approveDocument'],
  ['Superseded', 'createRevision'],
])('leaves %s unchanged and refuses %s', async (status, operationName) => {
  const { context, documentId } = await arrangeDocument(status);
  const expectedContent = await readContent(context, documentId);
  await expect(OPERATIONS[operationName](context, documentId)).rejects.toThrow(RuleError);
  expect(await readContent(context, documentId)).toEqual(expectedContent);
});

test('refuses to submit a Draft with no applicable hazard', async () => {
  const context = await startTestServices();
  await expect(submitForReview(context, await createDraft(context))).rejects.toThrow(BlockedError);
});

test('keeps a Draft as a Draft when it passes submission but not approval', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  await updateSignOffFields(context, documentId, { approverName: '' });
  await expect(approveDocument(context, documentId)).rejects.toThrow(BlockedError);
  expect((await readContent(context, documentId)).document.status).toBe('Draft');
});

test('dates an undated sign-off on the day of approval', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  expect((await readContent(context, documentId)).document).toMatchObject({
    authoredOn: '2027-01-10',
    reviewedOn: '2027-01-10',
    approvedOn: '2027-01-10',
  });
});

test('does not date the author or reviewer after a backdated approval', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  await updateSignOffFields(context, documentId, { approvedOn: '2027-01-04' });
  await approveDocument(context, documentId);
  expect((await readContent(context, documentId)).document).toMatchObject({
    authoredOn: '2027-01-04',
    reviewedOn: '2027-01-04',
    approvedOn: '2027-01-04',
  });
});

test('dates the author on approval when the date was cleared during review', async () => {
  const { context, documentId } = await arrangeDocument('InReview');
  await updateSignOffFields(context, documentId, { authoredOn: null });
  await approveDocument(context, documentId);
  expect((await readContent(context, documentId)).document.authoredOn).toBe('2027-01-10');
});
