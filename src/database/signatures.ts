import { getKeys } from '@/domain/collections';
import { SIGN_OFF_ROLES } from '@/domain/signOff';

import { updateDocumentRow } from './documents';
import type { Database } from './schema';

/** Also clears the date of each role that had signed, so that a later approval cannot carry an earlier date. */
export async function deleteSignatures(
  database: Database,
  documentId: string,
  roles = getKeys(SIGN_OFF_ROLES),
): Promise<void> {
  const deletedRows = await database
    .deleteFrom('signatures')
    .where('documentId', '=', documentId)
    .where('role', 'in', roles)
    .returning('role')
    .execute();
  for (const { role } of deletedRows) {
    await updateDocumentRow(database, documentId, { [SIGN_OFF_ROLES[role].dateField]: null });
  }
}
