import { sql } from 'kysely';

import { BackupError, type Manifest, type ManifestEntry, type ManifestTable } from '@/domain/backup';

import { SCHEMA_VERSION } from '../migrateDatabase';
import type { Database } from '../schema';
import { insertPage, listTables } from './tablePages';

const PATH_COLUMNS = {
  company: ['logoPath'],
  evidenceItems: ['filePath', 'thumbnailPath'],
  evidenceSnapshots: ['filePath', 'thumbnailPath'],
  attachments: ['filePath', 'thumbnailPath'],
};

/** SQLite's messages for a page that does not fit its table. Any other error is the device's. */
const REJECTED_ROW_MESSAGE = /constraint failed|malformed JSON|cannot store|datatype mismatch|has no column named/;

interface RowSource {
  manifest: Manifest;
  readPage: (page: ManifestEntry) => Promise<string>;
  /** Maps a stored path in the backup to the path that its file has on this device. */
  renamedPaths: Record<string, string>;
}

/** A backup from an earlier schema version lacks the tables that were added since. */
function assertExpectedTables({ tables, schemaVersion }: Manifest, tableNames: string[]): void {
  const names = new Set(tables.map((table) => table.name));
  const isComplete = schemaVersion < SCHEMA_VERSION || names.size === tableNames.length;
  if (isComplete && names.size === tables.length && tables.every(({ name }) => tableNames.includes(name))) return;
  throw new BackupError('InvalidRows', `Unexpected tables=${[...names].join()}; expected ${tableNames.join()}`);
}

async function insertTable(transaction: Database, table: ManifestTable, { readPage }: RowSource): Promise<void> {
  let rowCount = 0;
  for (const page of table.pages) {
    const json = await readPage(page);
    try {
      rowCount += await insertPage(transaction, table, json);
    } catch (error) {
      if (!REJECTED_ROW_MESSAGE.test(String(error))) throw error;
      throw new BackupError('InvalidRows', `SQLite rejected page=${page.path}: ${String(error)}`, { cause: error });
    }
  }
  if (rowCount !== table.rowCount) {
    throw new BackupError('InvalidRows', `table=${table.name} has rowCount=${rowCount}; expected ${table.rowCount}`);
  }
}

async function renamePaths(transaction: Database, { renamedPaths }: RowSource): Promise<void> {
  if (Object.keys(renamedPaths).length === 0) return;
  for (const [table, columns] of Object.entries(PATH_COLUMNS)) {
    for (const column of columns) {
      await sql`
        UPDATE ${sql.table(table)} SET ${sql.id(column)} = renamed.value
        FROM json_each(${renamedPaths}) AS renamed WHERE ${sql.id(column)} = renamed.key`.execute(transaction);
    }
  }
}

/**
 * Replaces the rows of every table. The status triggers ignore a row whose document does not exist, so documents are
 * deleted first and inserted last, and foreign keys are checked at commit.
 */
export async function replaceRows(transaction: Database, source: RowSource): Promise<void> {
  const { tables } = source.manifest;
  const tableNames = (await listTables(transaction)).map((table) => table.name);
  assertExpectedTables(source.manifest, tableNames);

  await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
  for (const name of new Set(['documents', ...tableNames])) {
    await sql`DELETE FROM ${sql.table(name)}`.execute(transaction);
  }
  for (const table of tables.filter(({ name }) => name !== 'documents')) await insertTable(transaction, table, source);
  await renamePaths(transaction, source);
  for (const table of tables.filter(({ name }) => name === 'documents')) await insertTable(transaction, table, source);
}
