import { markUnexportedWrite } from '@/database/appState';
import { getDocument, updateDocumentRow } from '@/database/documents';
import type { Database } from '@/database/schema';
import { deleteSignatures } from '@/database/signatures';
import { assertStatus } from '@/domain/documents';

import { getTimestamp, type ServiceContext } from './context';

/** `transaction` is the only handle that `operation` may use. A statement on `context.database` would deadlock. */
type Operation<Result> = (transaction: Database) => Promise<Result>;

/** Runs a change to the user's records atomically, and notes that a backup no longer has everything. */
export function writeRecords<Result>(context: ServiceContext, operation: Operation<Result>): Promise<Result> {
  return context.database.transaction().execute(async (transaction) => {
    const result = await operation(transaction);
    await markUnexportedWrite(transaction, getTimestamp(context));
    return result;
  });
}

/** Like `writeRecords`, and moves the document to the top of Home. */
export function writeDocument<Result>(
  context: ServiceContext,
  documentId: string,
  operation: Operation<Result>,
): Promise<Result> {
  return writeRecords(context, async (transaction) => {
    const result = await operation(transaction);
    await updateDocumentRow(transaction, documentId, { updatedAt: getTimestamp(context) });
    return result;
  });
}

/** Like `writeDocument`, for the content of a Draft. The sign-off signatures no longer apply, so it clears them. */
export function editContent<Result>(
  context: ServiceContext,
  documentId: string,
  operation: Operation<Result>,
): Promise<Result> {
  return writeDocument(context, documentId, async (transaction) => {
    assertStatus(await getDocument(transaction, documentId), ['Draft']);
    const result = await operation(transaction);
    await deleteSignatures(transaction, documentId);
    return result;
  });
}
