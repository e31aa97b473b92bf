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
