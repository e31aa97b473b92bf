import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import { DATABASE_FILE_NAME, type SqlConnection } from '../storage';
import { DATA_DIRECTORY_NAME } from './fileStorage';

/**
 * Android recreates the activity when the text size or language changes, or to reclaim memory. That mounts the app
 * again in the same JavaScript runtime, where the library still holds this connection and refuses a second one.
 */
let activeConnection: NitroSQLiteConnection | null = null;

function openConnection(): NitroSQLiteConnection {
  const options = { name: DATABASE_FILE_NAME, location: DATA_DIRECTORY_NAME };
  try {
    return open(options);
  } catch (error) {
    if (!String(error).includes('is already open')) throw error;
    // The native connection outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(DATABASE_FILE_NAME);
    return open(options);
  }
}

function closeActiveConnection(): void {
  activeConnection?.close();
  activeConnection = null;
}

export async function openSqlConnection(): Promise<SqlConnection> {
  closeActiveConnection();
  const connection = openConnection();
  activeConnection = connection;
  return {
    async execute(sql, parameters) {
      // The library addresses a database by name, so a statement would otherwise enter the next connection's transaction.
      if (connection !== activeConnection) throw new Error('execute was called on a closed connection');
      const { rows, rowsAffected } = await connection.executeAsync(sql, parameters);
      return { rows: rows._array, rowsAffected };
    },
    async close() {
      if (connection === activeConnection) closeActiveConnection();
    },
  };
}
