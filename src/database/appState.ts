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
