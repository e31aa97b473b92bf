import { sql } from 'kysely';

import { AppError } from '@/domain/errors';

import { VERSION_1_TABLES } from './migrations/version1Tables';
import { VERSION_1_TRIGGERS } from './migrations/version1Triggers';
import type { Database } from './schema';

/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. Each string is one statement, because the native library
 * silently ignores any further ones. A released migration never changes.
 */
const MIGRATIONS: readonly (readonly string[])[] = [[...VERSION_1_TABLES, ...VERSION_1_TRIGGERS]];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getStoredSchemaVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

export async function migrateDatabase(database: Database): Promise<void> {
  const storedVersion = await getStoredSchemaVersion(database);
  if (storedVersion > SCHEMA_VERSION) {
    throw new AppError(
      `Unsupported database schemaVersion=${storedVersion}; maximum is ${SCHEMA_VERSION}`,
      'Your records were saved by a newer version of SiteMethod. Update the app to open them.',
    );
  }

  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.transaction().execute(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
