import { approveDocument } from '@/services/documents/changeStatus';
import { createRevision } from '@/services/documents/createRevision';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { updateContentFields } from '@/services/documents/editFields';
import { signDocument, updateSignOffFields } from '@/services/documents/editSignOff';

import { arrangeDocument } from '../../support/documentStates';
import { readContent, SIGNATURE_PATH } from '../../support/services';

async function readRevision(context, sourceId) {
  return readContent(context, (await createRevision(context, sourceId)).documentId);
}

test('creates version 2 as a Draft under the prefix of version 1', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  await context.database.updateTable('company').set({ refPrefix: 'ACME' }).execute();
  const { document } = await readRevision(context, documentId);
  expect(document).toMatchObject({ ref: 'DOC-0001-v2', status: 'Draft', parentId: documentId });
});

test.each(['hazards', 'methodSteps', 'attachments'])('copies the %s', async (part) => {
  const { context, documentId } = await arrangeDocument('Approved');
  const source = await readContent(context, documentId);
  const revision = await readRevision(context, documentId);
  expect(revision[part]).toEqual(source[part].map((row) => ({ ...row, documentId: revision.document.id })));
});

test('has no reviewer, approver or signatures', async () => {
  const { context, documentId } = await arrangeDocument('Draft');
  await signDocument(context, documentId, 'approver', SIGNATURE_PATH);
  await approveDocument(context, documentId);
  expect(await readRevision(context, documentId)).toMatchObject({
    document: { reviewerName: '', reviewedOn: null, approverName: '', approvedOn: null },
    signatures: [],
  });
});

test.each([
  ['2027-01-09', null],
  ['2027-06-01', '2027-06-01'],
])('turns the review date %s into %s', async (reviewDate, expectedDate) => {
  const { context, documentId } = await arrangeDocument('Draft');
  await updateContentFields(context, documentId, { reviewDate });
  await approveDocument(context, documentId);
  expect((await readRevision(context, documentId)).document.reviewDate).toBe(expectedDate);
});

test('links the current worker record, not the snapshot', async () => {
  const { context, documentId } = await arrangeDocument('Approved');
  await context.database.updateTable('workers').set({ trade: 'Supervisor' }).execute();
  expect((await readRevision(context, documentId)).crew).toMatchObject([{ trade: 'Supervisor' }]);
});

test('names evidence that no longer exists', async () => {
  const { context, documentId, evidence } = await arrangeDocument('Approved');
  await context.database.deleteFrom('evidenceItems').execute();
  expect((await createRevision(context, documentId)).missingEvidence).toEqual([evidence]);
});

test('reuses the number of a deleted Draft', async () => {
  const { context, documentId, revisionId } = await arrangeDocument('Superseded');
  await deleteDocument(context, revisionId);
  expect((await readRevision(context, documentId)).document.version).toBe(2);
});

test('skips the number of a deleted issued version', async () => {
  const { context, documentId, revisionId } = await arrangeDocument('Superseded');
  await updateSignOffFields(context, revisionId, { reviewerName: 'Sam Rivera', approverName: 'Priya Nair' });
  await approveDocument(context, revisionId);
  await deleteDocument(context, revisionId);
  expect((await readRevision(context, documentId)).document.version).toBe(3);
});
