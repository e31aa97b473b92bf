import { sql } from 'kysely';

import { addCalendarDays, type CalendarDate } from '@/domain/dates';
import { RuleError } from '@/domain/errors';
import { normalizeSearchText } from '@/domain/text';
import { EXPIRY_WARNING_DAYS, type Worker } from '@/domain/workforce';

import { matchSearchText } from './expressions';
import type { Database, Page } from './schema';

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

/** Returns one page in alphabetical order. */
export function listWorkers(database: Database, filter: WorkerFilter, page: Page): Promise<Worker[]> {
  return database
    .selectFrom('workers')
    .select(WORKER_COLUMNS)
    .where('archived', '=', filter.archived)
    .where(matchSearchText(filter.query))
    .orderBy('searchText')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
}

/**
 * Returns one page of the register: workers with expired evidence, then with expiring evidence, then with valid
 * evidence, then with none, each in alphabetical order. Archived workers are in alphabetical order only.
 */
export async function listWorkerSummaries(
  database: Database,
  filter: WorkerFilter,
  today: CalendarDate,
  page: Page,
): Promise<WorkerSummary[]> {
  const isExpired = sql`expiresOn < ${today}`;
  const isExpiring = sql`expiresOn BETWEEN ${today} AND ${addCalendarDays(today, EXPIRY_WARNING_DAYS)}`;
  const hasExpired = sql`id IN (SELECT workerId FROM evidenceItems WHERE ${isExpired})`;
  const hasExpiring = sql`id IN (SELECT workerId FROM evidenceItems WHERE ${isExpiring})`;
  const hasEvidence = sql`EXISTS (SELECT 1 FROM evidenceItems WHERE workerId = workers.id)`;
  const groupConditions = filter.archived
    ? [sql`TRUE`]
    : [
        hasExpired,
        sql`${hasExpiring} AND NOT ${hasExpired}`,
        sql`${hasEvidence} AND NOT ${hasExpiring} AND NOT ${hasExpired}`,
        sql`NOT ${hasEvidence}`,
      ];

  // SQLite runs the terms of UNION ALL in order and stops at the outer LIMIT, so it does not rank every worker.
  const groups = groupConditions.map(
    (condition, groupIndex) => sql`SELECT * FROM (
      SELECT id, name, trade, archived, searchText, ${groupIndex} AS groupIndex FROM workers
      WHERE archived = ${filter.archived} AND ${matchSearchText(filter.query)} AND ${condition}
      ORDER BY searchText LIMIT ${page.offset + page.limit})`,
  );
  const { rows } = await sql<WorkerSummary>`
    SELECT id, name, trade, archived,
      (SELECT count(*) FROM evidenceItems WHERE workerId = worker.id) AS evidenceCount,
      (SELECT count(*) FROM evidenceItems WHERE workerId = worker.id AND ${isExpired}) AS expiredCount,
      (SELECT count(*) FROM evidenceItems WHERE workerId = worker.id AND ${isExpiring}) AS expiringCount
    FROM (${sql.join(groups, sql` UNION ALL `)} LIMIT ${page.limit} OFFSET ${page.offset}) AS worker
    ORDER BY groupIndex, searchText`.execute(database);
  return rows;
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
