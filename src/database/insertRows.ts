import { sql, type RawBuilder } from 'kysely';

import type { Database, Tables } from './schema';

/**
 * Inserts any number of `rows` with one statement. They travel as a single JSON parameter, which avoids SQLite's
 * parameter limit and Kysely's per-value compile time.
 */
export async function insertRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Tables[Table][],
  conflictClause: RawBuilder<unknown> = sql``,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  // json_each renders its value again for every column that reads it, unless the rows are materialized.
  // "WHERE TRUE" stops SQLite from parsing ON CONFLICT as a join constraint.
  await sql`
    INSERT INTO ${sql.table(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    WITH newRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${rows}))
    SELECT ${sql.join(columns.map((column) => sql`value ->> ${sql.lit(column)}`))}
    FROM newRows WHERE TRUE ${conflictClause}`.execute(database);
}

export function assignDocumentId<Row>(rows: readonly Row[], documentId: string): (Row & { documentId: string })[] {
  return rows.map((row) => ({ ...row, documentId }));
}
