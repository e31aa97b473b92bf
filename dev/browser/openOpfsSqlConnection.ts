import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { AppError } from '@/domain/errors';
import { DATABASE_FILE_NAME, type SqlConnection } from '@/platform/storage';

import type { StandInFileStorage } from '../standIns/fileStorage';
import { SqlJsConnection } from '../standIns/SqlJsConnection';
import { replaceOpfsFile } from './opfsFileBackend';

/** Leaves time for the previous page to release the lock during a reload. */
const LOCK_TIMEOUT_MS = 3000;

let hasTabLock = false;

/** Each tab has its own copy of the database in memory, so a second tab would overwrite the changes of the first. */
async function acquireTabLock(): Promise<void> {
  if (hasTabLock) return;
  hasTabLock = await new Promise<boolean>((resolve) => {
    navigator.locks
      .request(DATABASE_FILE_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        // The lock is held while this promise is pending, which is until the page unloads.
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
  if (!hasTabLock) {
    throw new AppError('Another tab holds the database lock', 'The preview is open in another tab. Close it first.');
  }
}

/** A statement that commits resolves only after the database file has been replaced. */
export async function openOpfsSqlConnection(fileStorage: StandInFileStorage): Promise<SqlConnection> {
  await acquireTabLock();
  const path = `${fileStorage.dataDirectory}/${DATABASE_FILE_NAME}`;
  // Creates a missing file, and rejects when dataDirectory is missing.
  if (!(await fileStorage.exists(path))) await fileStorage.createFile(path, new Uint8Array());
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new SqlJsConnection(sqlJs, await fileStorage.readBytes(path));

  return {
    async execute(sql, parameters) {
      const result = await connection.execute(sql, parameters);
      const bytes = connection.exportChanges();
      if (bytes) await replaceOpfsFile(path, bytes);
      return result;
    },
    close: () => connection.close(),
  };
}
