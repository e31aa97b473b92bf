import { buildSubstance } from '../support/builders';
import { arrangeDocument } from '../support/documentStates';
import { readContent } from '../support/services';

test.each([
  ['hazardEntries', { likelihood: 6 }],
  ['hazardEntries', { applicability: 'Maybe' }],
  ['documents', { startDate: '15/02/2027' }],
  ['evidenceItems', { issuedOn: '2027-01-10', expiresOn: '2027-01-09' }],
  ['attachments', { mime: 'text/html' }],
])('refuses an update of %s with %j', async (table, changes) => {
  const { context } = await arrangeDocument('Draft');
  await expect(context.database.updateTable(table).set(changes).execute()).rejects.toThrow('CHECK constraint failed');
});

test('refuses to delete a worker who is linked to a document', async () => {
  const { context } = await arrangeDocument('Draft');
  await expect(context.database.deleteFrom('workers').execute()).rejects.toThrow('FOREIGN KEY constraint failed');
});

test.each([
  ['deleted', (database) => database.deleteFrom('attachments').execute()],
  ['moved to another category', (database) => database.updateTable('attachments').set({ category: 'Other' }).execute()],
])('unlinks a substance from an SDS that is %s', async (_, changeAttachment) => {
  const { context, documentId, attachment } = await arrangeDocument('Draft');
  await context.database
    .insertInto('substances')
    .values(buildSubstance({ documentId, sdsAttachmentId: attachment.id }))
    .execute();
  await changeAttachment(context.database);
  expect((await readContent(context, documentId)).substances).toMatchObject([{ sdsAttachmentId: null }]);
});
