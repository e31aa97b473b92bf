import { getKeys } from '@/domain/collections';
import { EMPTY_CONTENT_FIELDS, EMPTY_SIGN_OFF_FIELDS } from '@/domain/defaults';
import { DOCUMENT_STATUS_LABELS } from '@/domain/documents';
import { deleteDocument } from '@/services/documents/deleteDocument';
import { releaseFiles } from '@/services/files/fileCleanup';

import { buildBriefing, buildHazard } from '../support/builders';
import { arrangeDocument } from '../support/documentStates';
import { hasStoredFile, readContent } from '../support/services';

// These tests write to the tables directly, so that only the triggers can refuse.
const READ_ONLY = 'DOCUMENT_READ_ONLY';

/** Returns those of `columns` that an UPDATE of the document's rows in `table` can assign. */
async function findWritableColumns(database, table, documentId, columns) {
  const writableColumns = [];
  for (const column of columns) {
    await database
      .updateTable(table)
      .set((expression) => ({ [column]: expression.ref(column) }))
      .where(table === 'documents' ? 'id' : 'documentId', '=', documentId)
      .execute()
      .then(
        () => writableColumns.push(column),
        (error) => expect(error.message).toContain(READ_ONLY),
      );
  }
  return writableColumns;
}

describe.each(['InReview', 'Approved', 'Superseded'])('a document with status %s', (status) => {
  test('has no writable content column', async () => {
    const { context, documentId } = await arrangeDocument(status);
    const columns = ['type', 'title', 'startDate', 'ref', ...getKeys(EMPTY_CONTENT_FIELDS)];
    expect(await findWritableColumns(context.database, 'documents', documentId, columns)).toEqual([]);
  });

  test('has writable sign-off columns only in review', async () => {
    const { context, documentId } = await arrangeDocument(status);
    const columns = getKeys(EMPTY_SIGN_OFF_FIELDS);
    expect(await findWritableColumns(context.database, 'documents', documentId, columns)).toEqual(
      status === 'InReview' ? columns : [],
    );
  });

  test('has no writable hazard column, except the done flag when Approved', async () => {
    const { context, documentId } = await arrangeDocument(status);
    expect(await findWritableColumns(context.database, 'hazardEntries', documentId, getKeys(buildHazard()))).toEqual(
      status === 'Approved' ? ['actionDone'] : [],
    );
  });

  test.each(['sectionEntries', 'methodSteps', 'hazardEntries', 'documentWorkers', 'documentEvidence', 'attachments'])(
    'refuses a delete from %s',
    async (table) => {
      const { context, documentId } = await arrangeDocument(status);
      await expect(context.database.deleteFrom(table).where('documentId', '=', documentId).execute()).rejects.toThrow(
        READ_ONLY,
      );
    },
  );

  test('refuses a new hazard', async () => {
    const { context, documentId } = await arrangeDocument(status);
    await expect(
      context.database.insertInto('hazardEntries').values(buildHazard({ documentId })).execute(),
    ).rejects.toThrow(READ_ONLY);
  });
});

test.each([
  ['Draft', ['InReview']],
  ['InReview', ['Draft', 'Approved']],
  ['Approved', ['Superseded']],
  ['Superseded', []],
])('allows status %s to become only %j', async (status, expectedStatuses) => {
  const allowedStatuses = [];
  for (const targetStatus of getKeys(DOCUMENT_STATUS_LABELS)) {
    const { context, documentId } = await arrangeDocument(status);
    await context.database
      .updateTable('documents')
      .set({ status: targetStatus })
      .where('id', '=', documentId)
      .execute()
      .then(
        () => allowedStatuses.push(targetStatus),
        (error) => expect(error.message).toContain(READ_ONLY),
      );
  }
  expect(allowedStatuses).toEqual(expectedStatuses);
});

test('refuses a briefing on a Superseded version', async () => {
  const { context, documentId, worker } = await arrangeDocument('Superseded');
  const briefing = buildBriefing({ documentId, workerId: worker.id });
  await expect(context.database.insertInto('briefings').values(briefing).execute()).rejects.toThrow(READ_ONLY);
});

describe('an issued version', () => {
  test('does not follow an edit to its worker', async () => {
    const { context, documentId } = await arrangeDocument('Approved');
    const expectedContent = await readContent(context, documentId);
    await context.database.updateTable('workers').set({ name: 'Dana Smith' }).execute();
    expect(await readContent(context, documentId)).toEqual(expectedContent);
  });

  test('keeps evidence that is deleted from the register, with its file', async () => {
    const { context, documentId, evidence } = await arrangeDocument('Approved');
    await context.database.deleteFrom('evidenceItems').execute();
    await releaseFiles(context, [evidence.filePath]);
    expect((await readContent(context, documentId)).evidence).toEqual([evidence]);
    expect(await hasStoredFile(context, evidence.filePath)).toBe(true);
  });

  test('is unchanged by the deletion of its revision', async () => {
    const { context, documentId, revisionId } = await arrangeDocument('Superseded');
    const expectedContent = { ...(await readContent(context, documentId)), versions: expect.anything() };
    await deleteDocument(context, revisionId);
    expect(await readContent(context, documentId)).toEqual(expectedContent);
  });
});
