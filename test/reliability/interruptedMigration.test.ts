import { getStoredSchemaVersion, SCHEMA_VERSION } from '@/database/migrateDatabase';
import { connectDatabase } from '@/database/openDatabase';
import { startServices } from '@/services/startServices';

import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { queryRows } from '../support/deviceState';
import { getDocumentedCallCount } from './documentedCounts';
import { instrumentDevice } from './failureInjection';
import { getStateDigest } from './stateDigest';

async function startWithFailure(failure) {
  const device = createFakeDeviceServices();
  const { services, calls, runArmed } = instrumentDevice(device, failure);
  const isResolved = await runArmed(() => startServices(services));
  return { device, calls, isResolved };
}

/** Reads the schema without migrating it. */
async function readSchema(device) {
  await device.fileStorage.createDirectory(device.fileStorage.dataDirectory);
  const database = connectDatabase(await device.openSqlConnection());
  const [{ objectCount }] = await queryRows({ database }, 'SELECT count(*) AS objectCount FROM sqlite_schema');
  return { version: await getStoredSchemaVersion(database), objectCount };
}

describe('the first start, which migrates and seeds', () => {
  const emptySchema = { version: 0, objectCount: 0 };
  let calls;
  let completeSchema;
  let completeDigest;

  beforeAll(async () => {
    const result = await startWithFailure();
    calls = result.calls;
    completeSchema = await readSchema(result.device);
    completeDigest = await getStateDigest(await startServices(result.device));
    expect(completeSchema.version).toBe(SCHEMA_VERSION);
  });

  it('has the number of failure points that docs/reliability.md states', () => {
    expect(calls.length).toBe(getDocumentedCallCount('Migrate and seed'));
  });

  it.each(['error', 'kill'])('leaves a whole schema or none, and the next start completes: %s', async (mode) => {
    for (const failingIndex of calls.keys()) {
      const { device, isResolved } = await startWithFailure({ mode, failingIndex });

      expect(isResolved).toBe(false);
      expect([emptySchema, completeSchema]).toContainEqual(await readSchema(device));
      expect(await getStateDigest(await startServices(device))).toBe(completeDigest);
      await device.killProcess();
    }
  });

  // The first limit is reached during the migration, and the second during the seeding.
  it.each([10, 70])('reports a full disk at max_page_count=%i, and the next start completes', async (maxPageCount) => {
    const device = createFakeDeviceServices();
    async function openSqlConnection() {
      const connection = await device.openSqlConnection();
      await connection.execute(`PRAGMA max_page_count = ${maxPageCount}`, []);
      return connection;
    }

    await expect(startServices({ ...device, openSqlConnection })).rejects.toMatchObject({ code: 'DiskFull' });

    expect(await readSchema(device)).toEqual(maxPageCount === 10 ? emptySchema : completeSchema);
    expect(await getStateDigest(await startServices(device))).toBe(completeDigest);
  });
});
