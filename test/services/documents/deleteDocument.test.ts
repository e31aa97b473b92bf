import { deleteDocument } from '@/services/documents/deleteDocument';

import { arrangeDocument } from '../../support/documentStates';
import { hasStoredFile, readContent } from '../../support/services';

test.each(['Draft', 'InReview', 'Approved'])('deletes a document with status %s', async (status) => {
  const { context, documentId } = await arrangeDocument(status);
  await deleteDocument(context, documentId);
  await expect(readContent(context, documentId)).rejects.toThrow('No document');
});

test('refuses a version that has a later one', async () => {
  const { context, documentId } = await arrangeDocument('Superseded');
  await expect(deleteDocument(context, documentId)).rejects.toThrow('has a later version');
});

test('leaves the previous version Superseded', async () => {
  const { context, documentId, revisionId } = await arrangeDocument('Superseded');
  await deleteDocument(context, revisionId);
  expect((await readContent(context, documentId)).document.status).toBe('Superseded');
});

test('removes an attachment file that no other version has', async () => {
  const { context, documentId, attachment } = await arrangeDocument('Draft');
  await deleteDocument(context, documentId);
  expect(await hasStoredFile(context, attachment.filePath)).toBe(false);
});

test('keeps an attachment file that the previous version shares', async () => {
  const { context, revisionId, attachment } = await arrangeDocument('Superseded');
  await deleteDocument(context, revisionId);
  expect(await hasStoredFile(context, attachment.filePath)).toBe(true);
});

test('keeps the file of evidence that is still in the register', async () => {
  const { context, documentId, evidence } = await arrangeDocument('Approved');
  await deleteDocument(context, documentId);
  expect(await hasStoredFile(context, evidence.filePath)).toBe(true);
});
