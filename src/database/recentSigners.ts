import { getKeys } from '@/domain/collections';
import { SIGN_OFF_ROLES, type SignOffRole } from '@/domain/signOff';
import { isBlank } from '@/domain/text';

import type { Database } from './schema';

const RECENT_DOCUMENT_COUNT = 30;

export interface Signer {
  signOffRole: SignOffRole;
  name: string;
  jobRole: string;
}

/** Returns the people named on recent documents other than `excludedDocumentId`, most recent first, with repeats. */
export async function listRecentSigners(database: Database, excludedDocumentId: string): Promise<Signer[]> {
  const rows = await database
    .selectFrom('documents')
    .select(['authorName', 'authorRole', 'reviewerName', 'reviewerRole', 'approverName', 'approverRole'])
    .where('id', '!=', excludedDocumentId)
    .orderBy('updatedAt', 'desc')
    .limit(RECENT_DOCUMENT_COUNT)
    .execute();
  return rows
    .flatMap((row) =>
      getKeys(SIGN_OFF_ROLES).map((signOffRole) => {
        const { nameField, roleField } = SIGN_OFF_ROLES[signOffRole];
        return { signOffRole, name: row[nameField].trim(), jobRole: row[roleField].trim() };
      }),
    )
    .filter((signer) => !isBlank(signer.name));
}
