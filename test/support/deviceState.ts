import { sql } from 'kysely';

/** Longer than the age at which startup cleanup removes a file. */
export const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

export async function queryRows({ database }, statement) {
  return (await sql.raw(statement).execute(database)).rows;
}

/** Returns the rows of every table in SQLite's catalog, in insertion order. */
export async function readTables(context) {
  const tables = {};
  for (const { name } of await queryRows(context, "SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    tables[name] = await queryRows(context, `SELECT * FROM ${name} ORDER BY rowid`);
  }
  return tables;
}

/** Maps each stored path to its content in base64, whether or not a row refers to it. */
export async function readStoredFiles({ fileStorage }) {
  const files = {};
  for (const name of await fileStorage.listFilePaths(`${fileStorage.dataDirectory}/files`)) {
    const bytes = await fileStorage.readBytes(`${fileStorage.dataDirectory}/files/${name}`);
    files[`files/${name}`] = Buffer.from(bytes).toString('base64');
  }
  return files;
}

export async function readDeviceState(context) {
  return { tables: await readTables(context), files: await readStoredFiles(context) };
}

/** Like `readDeviceState`, without the columns that describe the device and not its records. */
export async function readRecords(context) {
  const { tables, files } = await readDeviceState(context);
  return { tables: { ...tables, appState: tables.appState.map(({ lastSequence }) => ({ lastSequence })) }, files };
}

export function listCacheFiles({ fileStorage }) {
  return fileStorage.listFilePaths(fileStorage.cacheDirectory);
}

/** Returns each foreign key violation, and each path that a row refers to but that has no file. */
export async function listDanglingReferences(context) {
  const files = await readStoredFiles(context);
  const references = await queryRows(context, 'SELECT path FROM referencedFiles');
  return [
    ...(await queryRows(context, 'PRAGMA foreign_key_check')),
    ...references.filter(({ path }) => !(path in files)),
  ];
}
