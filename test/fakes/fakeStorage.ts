import initSqlJs from 'sql.js';

import { DATABASE_FILE_NAME, type SettingsStorage } from '@/platform/storage';

import { createFileStorage } from '../../dev/standIns/fileStorage';
import { SqlJsConnection } from '../../dev/standIns/SqlJsConnection';
import { createMemoryFileBackend, type FileTree } from './memoryFileBackend';

/** Files and the database in `tree`. The database file is brought up to date when it is read outside a transaction. */
export function createFakeStorage(tree: FileTree, sandboxDirectory: string, getCurrentTime: () => Date) {
  const fileStorage = createFileStorage(createMemoryFileBackend(tree, getCurrentTime, beforeRead), sandboxDirectory);
  const { dataDirectory, cacheDirectory } = fileStorage;
  const databasePath = `${dataDirectory}/${DATABASE_FILE_NAME}`;
  let connection: SqlJsConnection | undefined;

  if (!tree.has(cacheDirectory)) tree.set(cacheDirectory, { bytes: null, modifiedAt: getCurrentTime().getTime() });

  function writeDatabaseFile(bytes: Uint8Array<ArrayBuffer>): void {
    tree.set(databasePath, { bytes, modifiedAt: getCurrentTime().getTime() });
  }

  function flushDatabase(): void {
    const bytes = connection?.exportChanges();
    if (bytes) writeDatabaseFile(bytes);
  }

  function beforeRead(path: string): void {
    if (path === databasePath || path === dataDirectory) flushDatabase();
  }

  return {
    fileStorage,

    /** Closes the previous connection first, as the end of its process would. */
    async openSqlConnection(): Promise<SqlJsConnection> {
      const sqlJs = await initSqlJs();
      await connection?.close();
      if (!tree.has(dataDirectory)) throw new Error(`ENOENT: dataDirectory=${dataDirectory} does not exist`);
      if (!tree.has(databasePath)) writeDatabaseFile(new Uint8Array());
      connection = new SqlJsConnection(sqlJs, tree.get(databasePath)?.bytes ?? undefined, writeDatabaseFile);
      return connection;
    },

    /** Ends the app's process: an open transaction is rolled back, and its connection rejects every later call. */
    async killProcess(): Promise<void> {
      await connection?.close();
    },

    copyTree(targetDirectory: string): FileTree {
      if (connection?.isInTransaction()) throw new Error('A transaction is open. Call killProcess() before clone().');
      flushDatabase();
      return new Map([...tree].map(([path, node]) => [path.replace(sandboxDirectory, targetDirectory), node]));
    },
  };
}

export function createFakeSettingsStorage(items: Map<string, string>): SettingsStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}
