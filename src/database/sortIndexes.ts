import { sql, type Expression } from 'kysely';

import type { Database } from './schema';

type OrderedTable = 'hazardEntries' | 'methodSteps' | 'substances';

/** The `sortIndex` that places a new row last among the rows of `documentId`. */
export function selectNextSortIndex(table: OrderedTable, documentId: string): Expression<number> {
  return sql<number>`(SELECT coalesce(max(sortIndex) + 1, 0) FROM ${sql.table(table)} WHERE documentId = ${documentId})`;
}

/** Frees `rowCount` consecutive indexes from `firstSortIndex`, by moving the later rows of `documentId` down. */
export async function reserveSortIndexes(
  database: Database,
  table: OrderedTable,
  documentId: string,
  firstSortIndex: number,
  rowCount: number,
): Promise<void> {
  await sql`
    UPDATE ${sql.table(table)} SET sortIndex = sortIndex + ${rowCount}
    WHERE documentId = ${documentId} AND sortIndex >= ${firstSortIndex}`.execute(database);
}
