import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import { DATABASE_FILE_NAME, type SqlConnection } from '../storage';
import { DATA_DIRECTORY_NAME } from './fileStorage';

function openDatabase(): NitroSQLiteConnection {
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

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = openDatabase();
  return {
    async execute(sql, parameters) {
      const { rows, rowsAffected } = await database.executeAsync(sql, parameters);
      return { rows: rows._array, rowsAffected };
    },
    close: async () => database.close(),
  };
}
