import { createHash } from 'node:crypto';

import { queryRows, readStoredFiles } from '../support/deviceState';

/** SQLite serializes the rows, which keeps the hundreds of comparisons quick. */
async function serializeTables(context) {
  const tables = await queryRows(
    context,
    `SELECT name, (SELECT group_concat(info.name) FROM pragma_table_info(catalog.name) AS info) AS columnList
     FROM sqlite_schema AS catalog WHERE type = 'table'`,
  );
  const selections = tables.map(
    ({ name, columnList }) => `(SELECT json_group_array(json_array(${columnList})) FROM ${name}) AS ${name}`,
  );
  return queryRows(context, `SELECT ${selections.join()}`);
}

/** Returns a digest of every row and of the content of every file that a row refers to. */
export async function getStateDigest(context) {
  const files = await readStoredFiles(context);
  const references = await queryRows(context, 'SELECT path FROM referencedFiles');
  const state = [await serializeTables(context), references.map(({ path }) => files[path] ?? null)];
  return createHash('sha256').update(JSON.stringify(state)).digest('hex');
}
