import { sql, type Expression, type SqlBool } from 'kysely';

import { getSearchTerms } from '@/domain/text';

/** Matches rows whose `searchText` contains every word of `query`. Unlike LIKE, `instr` has no wildcards. */
export function matchSearchText(query: string): Expression<SqlBool> {
  const conditions = getSearchTerms(query).map((term) => sql`instr(searchText, ${term}) > 0`);
  return sql<SqlBool>`${sql.join([sql`TRUE`, ...conditions], sql` AND `)}`;
}

/** The right side of an IN condition, with any number of `values` in one parameter. */
export function selectValues(values: readonly string[]): Expression<string> {
  return sql<string>`(SELECT value FROM json_each(${values}))`;
}

/** The `sortIndex` that places a new row last among the rows of `documentId`. */
export function selectNextSortIndex(
  table: 'hazardEntries' | 'methodSteps' | 'substances',
  documentId: string,
): Expression<number> {
  return sql<number>`(SELECT coalesce(max(sortIndex) + 1, 0) FROM ${sql.table(table)} WHERE documentId = ${documentId})`;
}
