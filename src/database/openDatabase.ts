import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import type { SqlConnection } from '@/platform/storage';

import { ConnectionDriver } from './ConnectionDriver';
import { migrateDatabase } from './migrateDatabase';
import type { Database, Schema } from './schema';

/** Returns the database at whichever schema version it has. `destroy()` closes `connection`. */
export function connectDatabase(connection: SqlConnection): Database {
  return new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new ConnectionDriver(connection),
      createIntrospector: (instance) => new SqliteIntrospector(instance),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

/** Returns a database at the current schema version. `destroy()` closes `connection`. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = connectDatabase(connection);
  await migrateDatabase(database);
  return database;
}
