import { unzipSync } from 'fflate';

import { SCHEMA_VERSION } from '@/database/migrateDatabase';
import { DATABASE_FILE_NAME } from '@/platform/storage';
import { createRecoveryCopy } from '@/services/backup/createRecoveryCopy';

import { importArchive, readManifest } from '../../support/backups';
import { queryRows, readRecords } from '../../support/deviceState';
import { arrangePopulatedDevice } from '../../support/populatedDevice';
import { startTestServices } from '../../support/services';

async function readDataDirectory({ fileStorage }) {
  const entries = {};
  for (const path of await fileStorage.listFilePaths(fileStorage.dataDirectory)) {
    entries[path] = await fileStorage.hashFile(`${fileStorage.dataDirectory}/${path}`);
  }
  return entries;
}

async function createArchive(device) {
  const { file, isImportable } = await createRecoveryCopy(device);
  return { archive: await device.fileStorage.readBytes(file.path), isImportable };
}

async function arrangeCorruptDatabase() {
  const { context } = await arrangePopulatedDevice();
  const { fileStorage } = context;
  const databasePath = `${fileStorage.dataDirectory}/${DATABASE_FILE_NAME}`;
  await context.killProcess();
  const bytes = (await fileStorage.readBytes(databasePath)).fill(0xff, 0, 100);
  await fileStorage.remove(databasePath);
  await fileStorage.createFile(databasePath, bytes);
  return { device: context, bytes };
}

it('makes an importable backup when the database is readable', async () => {
  const { context } = await arrangePopulatedDevice();
  const expectedRecords = await readRecords(context);
  const target = await startTestServices();

  await importArchive(target, (await createArchive(context)).archive);

  expect(await readRecords(target)).toEqual(expectedRecords);
});

it('includes the database file and files that no row refers to', async () => {
  const { context } = await arrangePopulatedDevice();
  await context.fileStorage.createFile(`${context.fileStorage.dataDirectory}/files/orphan.pdf`, Buffer.from('%PDF'));

  const { archive } = await createArchive(context);

  expect(Object.keys(unzipSync(archive))).toEqual(expect.arrayContaining([DATABASE_FILE_NAME, 'files/orphan.pdf']));
});

it('makes a backup for the newer app version that wrote the database', async () => {
  const { context } = await arrangePopulatedDevice();
  await queryRows(context, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  const { archive } = await createArchive(context);

  expect(readManifest(archive).schemaVersion).toBe(SCHEMA_VERSION + 1);
});

it('archives the data directory as it is when the database is corrupt', async () => {
  const { device, bytes } = await arrangeCorruptDatabase();

  const { archive, isImportable } = await createArchive(device);

  const entries = unzipSync(archive);
  expect(isImportable).toBe(false);
  expect(Object.keys(entries)).toEqual(Object.keys(await readDataDirectory(device)));
  expect(Buffer.from(entries[DATABASE_FILE_NAME]).equals(bytes)).toBe(true);
});

it('leaves the data directory untouched', async () => {
  const { device } = await arrangeCorruptDatabase();
  const expectedEntries = await readDataDirectory(device);

  await createRecoveryCopy(device);

  expect(await readDataDirectory(device)).toEqual(expectedEntries);
});
