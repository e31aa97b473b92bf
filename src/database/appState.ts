import type { Timestamp } from '@/domain/dates';

import type { AppState, Database } from './schema';

export function getAppState(database: Database): Promise<AppState> {
  return database.selectFrom('appState').selectAll().executeTakeFirstOrThrow();
}

export async function allocateSequence(database: Database): Promise<number> {
  const { lastSequence } = await database
    .updateTable('appState')
    .set((expression) => ({ lastSequence: expression('lastSequence', '+', 1) }))
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  return lastSequence;
}

export async function markUnexportedWrite(database: Database, writtenAt: Timestamp): Promise<void> {
  await database
    .updateTable('appState')
    .set((expression) => ({
      unexportedSince: expression.fn.coalesce('unexportedSince', expression.val(writtenAt)),
      writeCount: expression('writeCount', '+', 1),
    }))
    .execute();
}

/** Records a saved export. Writes that followed `snapshot` stay unexported. */
export async function markExported(
  database: Database,
  snapshot: { createdAt: Timestamp; writeCount: number },
): Promise<void> {
  const { createdAt, writeCount } = snapshot;
  await database
    .updateTable('appState')
    .set((expression) => ({
      lastExportedAt: createdAt,
      unexportedSince: expression.case().when('writeCount', '=', writeCount).then(null).else(createdAt).end(),
    }))
    .execute();
}
