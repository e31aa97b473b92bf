import { sql } from 'kysely';

import { RuleError } from '@/domain/errors';
import type { EvidenceItem } from '@/domain/workforce';

import { selectValues } from './expressions';
import type { Database } from './schema';

export function getEvidence(database: Database, evidenceId: string): Promise<EvidenceItem> {
  return database
    .selectFrom('evidenceItems')
    .selectAll()
    .where('id', '=', evidenceId)
    .executeTakeFirstOrThrow(
      () => new RuleError(`No evidence with evidenceId=${evidenceId}`, 'This record has been deleted.'),
    );
}

/** Returns the evidence of `workerIds`, earliest expiry first and undated items last. */
export function listEvidence(database: Database, workerIds: readonly string[]): Promise<EvidenceItem[]> {
  return database
    .selectFrom('evidenceItems')
    .selectAll()
    .where('workerId', 'in', selectValues(workerIds))
    .orderBy('expiresOn', (order) => order.asc().nullsLast())
    .orderBy(sql`title COLLATE NOCASE`)
    .execute();
}
