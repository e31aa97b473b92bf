import { sql, type Expression, type SqlBool } from 'kysely';

import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { RuleError } from '@/domain/errors';
import { normalizeSearchText } from '@/domain/text';
import { EXPIRY_WARNING_DAYS, type Worker } from '@/domain/workforce';

import { matchSearchText } from './expressions';
import type { Database } from './schema';

const WORKER_COLUMNS = ['id', 'name', 'trade', 'employer', 'phone', 'notes', 'archived'] as const;

export interface WorkerFilter {
  query: string;
  archived: boolean;
}

export interface WorkerSummary extends Pick<Worker, 'id' | 'name' | 'trade' | 'archived'> {
  evidenceCount: number;
  expiredCount: number;
  expiringCount: number;
}

interface Page {
  offset: number;
  limit: number;
}

/** Also the sort key. A line feed sorts before a space, so "Ann" comes before "Ann Lee" whatever their trades. */
export function getWorkerSearchText({ name, trade, employer }: Pick<Worker, 'name' | 'trade' | 'employer'>): string {
  return normalizeSearchText([name, trade, employer].join('\n'));
}

export function getWorker(database: Database, workerId: string): Promise<Worker> {
  return database
    .selectFrom('workers')
    .select(WORKER_COLUMNS)
    .where('id', '=', workerId)
    .executeTakeFirstOrThrow(
      () => new RuleError(`No worker with workerId=${workerId}`, 'This worker has been deleted.'),
    );
}

function selectMatchingWorkers(database: Database, { query, archived }: WorkerFilter) {
  return database.selectFrom('workers').where('archived', '=', archived).where(matchSearchText(query));
}

/** Returns one page in alphabetical order. */
export function listWorkers(database: Database, filter: WorkerFilter, page: Page): Promise<Worker[]> {
  return selectMatchingWorkers(database, filter)
    .select(WORKER_COLUMNS)
    .orderBy('searchText')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

/**
 * Returns one page of the register: workers with expired evidence, then with expiring evidence, then with valid
 * evidence, then with none, each in alphabetical order. Archived workers are in alphabetical order only.
 */
export function listWorkerSummaries(
  database: Database,
  filter: WorkerFilter,
  today: CalendarDate,
  page: Page,
): Promise<WorkerSummary[]> {
  const isExpired = sql<SqlBool>`expiresOn < ${today}`;
  const isExpiring = sql<SqlBool>`expiresOn BETWEEN ${today} AND ${addCalendarDays(today, EXPIRY_WARNING_DAYS)}`;
  const priority = sql<number>`CASE
    WHEN archived THEN 0
    WHEN id IN (SELECT workerId FROM evidenceItems WHERE ${isExpired}) THEN 1
    WHEN id IN (SELECT workerId FROM evidenceItems WHERE ${isExpiring}) THEN 2
    WHEN EXISTS (SELECT 1 FROM evidenceItems WHERE workerId = workers.id) THEN 3
    ELSE 4 END`;
  const pageWorkers = selectMatchingWorkers(database, filter)
    .select(['id', 'name', 'trade', 'archived', 'searchText', priority.as('priority')])
    .orderBy('priority')
    .orderBy('searchText')
    .orderBy('id')
    .limit(page.limit)
    .offset(page.offset);

  const countEvidence = (condition: Expression<SqlBool>) =>
    sql<number>`(SELECT count(*) FROM evidenceItems WHERE workerId = worker.id AND ${condition})`;

  // Paging first means that only the evidence of one page is counted.
  return database
    .selectFrom(pageWorkers.as('worker'))
    .select(['id', 'name', 'trade', 'archived'])
    .select([
      countEvidence(sql`TRUE`).as('evidenceCount'),
      countEvidence(isExpired).as('expiredCount'),
      countEvidence(isExpiring).as('expiringCount'),
    ])
    .orderBy('priority')
    .orderBy('searchText')
    .orderBy('id')
    .execute();
}

export function countWorkers(database: Database): Promise<{ currentCount: number; archivedCount: number }> {
  return database
    .selectFrom('workers')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('archived', '=', false).as('currentCount'),
      fn.countAll<number>().filterWhere('archived', '=', true).as('archivedCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Counts the versions that name the worker as crew, supervisor or briefing attendee. */
export async function countLinkedDocuments(database: Database, workerId: string): Promise<number> {
  const documentIds = database
    .selectFrom('documentWorkers')
    .select('documentId')
    .where('workerId', '=', workerId)
    .union(database.selectFrom('briefings').select('documentId').where('workerId', '=', workerId))
    .union(database.selectFrom('documents').select('id as documentId').where('supervisorWorkerId', '=', workerId));
  const { documentCount } = await database
    .selectFrom(documentIds.as('links'))
    .select(({ fn }) => fn.countAll<number>().as('documentCount'))
    .executeTakeFirstOrThrow();
  return documentCount;
}
