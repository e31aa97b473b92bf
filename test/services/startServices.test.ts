import { sql } from 'kysely';

import { getBuiltInHazardTemplates } from '@/content/builtInHazardTemplates';
import { listHazardTemplates, syncBuiltInHazards, upsertCustomHazard } from '@/database/hazardTemplates';
import { DATABASE_FILE_NAME } from '@/platform/storage';
import { startServices } from '@/services/startServices';

import { buildHazardText, createDraft, OPEN_EDGE_ID, readHazard, startTestServices } from '../support/services';

async function findTemplate({ database }, templateId) {
  return (await listHazardTemplates(database)).find(({ id }) => id === templateId);
}

test('refuses a database from a newer version and leaves its bytes unchanged', async () => {
  const context = await startTestServices();
  await sql`PRAGMA user_version = 99`.execute(context.database);
  await context.database.destroy();
  const databasePath = `${context.fileStorage.dataDirectory}/${DATABASE_FILE_NAME}`;
  const expectedHash = await context.fileStorage.hashFile(databasePath);

  await expect(startServices(context)).rejects.toThrow('schemaVersion=99');
  expect(await context.fileStorage.hashFile(databasePath)).toBe(expectedHash);
});

test('changes no row on a second start', async () => {
  const { database } = await startServices(await startTestServices());
  const { rows } = await sql`SELECT total_changes() AS changeCount`.execute(database);
  expect(rows).toEqual([{ changeCount: 0 }]);
});

describe('after an app update', () => {
  /** Starts services with the library of an earlier release, which had other text and one more hazard. */
  async function arrangeEarlierRelease() {
    const context = await startTestServices();
    const templates = getBuiltInHazardTemplates().map((template) => ({ ...template, harm: 'Earlier text' }));
    await syncBuiltInHazards(context.database, [...templates, { ...templates[0], id: 'height.withdrawn' }]);
    return context;
  }

  test('refreshes built-in text', async () => {
    const context = await startServices(await arrangeEarlierRelease());
    expect(await listHazardTemplates(context.database)).toEqual(getBuiltInHazardTemplates());
  });

  test('keeps a hidden flag', async () => {
    const context = await arrangeEarlierRelease();
    await context.database.updateTable('hazardTemplates').set({ hidden: true }).execute();
    expect((await findTemplate(await startServices(context), OPEN_EDGE_ID)).hidden).toBe(true);
  });

  test('keeps a custom hazard', async () => {
    const context = await arrangeEarlierRelease();
    await upsertCustomHazard(context.database, 'gulls', buildHazardText());
    expect(await findTemplate(await startServices(context), 'gulls')).toMatchObject(buildHazardText());
  });

  test('keeps the text of an existing document', async () => {
    const context = await arrangeEarlierRelease();
    const documentId = await createDraft(context);
    expect((await readHazard(await startServices(context), documentId)).harm).toBe('Earlier text');
  });
});
