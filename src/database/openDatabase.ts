import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import type { SqlConnection } from '@/platform/storage';

import { ConnectionDriver } from './ConnectionDriver';
import { migrateDatabase } from './migrateDatabase';
import type { Database, Schema } from './schema';

/** Returns a database at the current schema version. `destroy()` closes `connection`. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => new ConnectionDriver(connection),
      createIntrospector: (instance) => new SqliteIntrospector(instance),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await migrateDatabase(database);
  return database;
}
