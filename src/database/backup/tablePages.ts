import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../schema';

const PAGE_ROW_COUNT = 500;

export interface TableDefinition {
  name: string;
  columns: string[];
}

interface Page {
  json: string;
  rowCount: number;
}

/** Reads SQLite's catalog, so the result is complete at any schema version. */
export async function listTables(database: Database): Promise<TableDefinition[]> {
  const { rows } = await sql<{ name: string; columnsJson: string }>`
    SELECT name, (SELECT json_group_array(info.name) FROM pragma_table_info(catalog.name) AS info) AS columnsJson
    FROM sqlite_schema AS catalog WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name`.execute(database);
  return rows.map(({ name, columnsJson }) => ({ name, columns: JSON.parse(columnsJson) }));
}

/** Evaluates the JSON `aggregate` over each page of `table`, in insertion order. No row becomes a JavaScript object. */
export async function aggregatePages(
  database: Database,
  table: string,
  aggregate: RawBuilder<unknown>,
  onPage: (page: Page) => Promise<void> | void,
): Promise<void> {
  let previousRowId = 0;
  for (;;) {
    const { rows } = await sql<Page & { lastRowId: number }>`
      SELECT ${aggregate} AS json, count(*) AS rowCount, max(pageRowId) AS lastRowId FROM (
        SELECT rowid AS pageRowId, * FROM ${sql.table(table)}
        WHERE rowid > ${previousRowId} ORDER BY rowid LIMIT ${sql.lit(PAGE_ROW_COUNT)}
      )`.execute(database);
    const [page] = rows;
    if (!page || page.rowCount === 0) return;
    await onPage(page);
    if (page.rowCount < PAGE_ROW_COUNT) return;
    previousRowId = page.lastRowId;
  }
}

function joinColumns(columns: string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.id(column)));
}

/** Passes each page to `onPage` as a JSON array of rows. A row is an array of stored values in `columns` order. */
export function readPages(
  database: Database,
  { name, columns }: TableDefinition,
  onPage: (page: Page) => Promise<void>,
): Promise<void> {
  return aggregatePages(database, name, sql`json_group_array(json_array(${joinColumns(columns)}))`, onPage);
}

/** Inserts one page from `readPages`, and returns its row count. */
export async function insertPage(
  database: Database,
  { name, columns }: TableDefinition,
  json: string,
): Promise<number> {
  // json_each renders its value again for every column that reads it. Materializing halves the time.
  const { numAffectedRows } = await sql`
    INSERT INTO ${sql.table(name)} (${joinColumns(columns)})
    WITH pageRows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${json}))
    SELECT ${sql.join(columns.map((_, index) => sql`value ->> ${sql.lit(index)}`))}
    FROM pageRows`.execute(database);
  return Number(numAffectedRows);
}
