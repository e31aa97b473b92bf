import { sql } from 'kysely';

import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { RuleError } from '@/domain/errors';
import { EXPIRY_WARNING_DAYS, type EvidenceItem } from '@/domain/workforce';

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

interface EvidenceCounts {
  expiredCount: number;
  expiringCount: number;
}

/** Counts the evidence of workers who are not archived. */
export function countEvidenceDue(database: Database, today: CalendarDate): Promise<EvidenceCounts> {
  return database
    .selectFrom('evidenceItems')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('expiresOn', '<', today).as('expiredCount'),
      fn.countAll<number>().filterWhere('expiresOn', '>=', today).as('expiringCount'),
    ])
    .where('expiresOn', '<=', addCalendarDays(today, EXPIRY_WARNING_DAYS))
    .where('workerId', 'not in', database.selectFrom('workers').select('id').where('archived', '=', true))
    .executeTakeFirstOrThrow();
}
