import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { EXPIRY_WARNING_DAYS } from '@/domain/workforce';

import type { Database } from './schema';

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
