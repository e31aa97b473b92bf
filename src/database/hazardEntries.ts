import { RuleError } from '@/domain/errors';
import type { HazardEntry } from '@/domain/hazards';

import type { Database } from './schema';

export type HazardKey = Pick<HazardEntry, 'documentId' | 'id'>;

function createDeletedError({ documentId, id }: HazardKey): RuleError {
  return new RuleError(`No hazard with documentId=${documentId} and id=${id}`, 'This hazard has been deleted.');
}

export function getHazard(database: Database, key: HazardKey): Promise<HazardEntry> {
  return database
    .selectFrom('hazardEntries')
    .selectAll()
    .where('documentId', '=', key.documentId)
    .where('id', '=', key.id)
    .executeTakeFirstOrThrow(() => createDeletedError(key));
}

/** Returns the updated row. */
export function updateHazardRow(
  database: Database,
  key: HazardKey,
  changes: Partial<HazardEntry>,
): Promise<HazardEntry> {
  return database
    .updateTable('hazardEntries')
    .set(changes)
    .where('documentId', '=', key.documentId)
    .where('id', '=', key.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => createDeletedError(key));
}
