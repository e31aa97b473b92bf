import { DATABASE_FILE_NAME } from '@/platform/storage';

import { createFakeDeviceServices } from './createFakeDeviceServices';

async function createDeviceWithRow() {
  const device = createFakeDeviceServices();
  await device.fileStorage.createDirectory(device.fileStorage.dataDirectory);
  const connection = await device.openSqlConnection();
  await connection.execute('CREATE TABLE notes (text TEXT)', []);
  await connection.execute('INSERT INTO notes VALUES (?)', ['committed']);
  return { device, connection };
}

async function readNotesAfterRestart(device) {
  const { rows } = await (await device.openSqlConnection()).execute('SELECT text FROM notes', []);
  return rows.map((row) => row.text);
}

test('a restart closes the previous connection', async () => {
  const { device, connection } = await createDeviceWithRow();
  await device.openSqlConnection();
  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('closed');
});

test('a write to a clone leaves the original unchanged', async () => {
  const { device } = await createDeviceWithRow();
  const clone = device.clone();
  await (await clone.openSqlConnection()).execute('INSERT INTO notes VALUES (?)', ['added']);
  expect(await readNotesAfterRestart(clone)).toEqual(['committed', 'added']);
  expect(await readNotesAfterRestart(device)).toEqual(['committed']);
});

test('a clone can move to another sandbox directory', async () => {
  const { device } = await createDeviceWithRow();
  const clone = device.clone({ sandboxDirectory: '/moved' });
  expect(await clone.fileStorage.listFilePaths('/moved/data')).toEqual([DATABASE_FILE_NAME]);
});

test('a device starts from the database file of another', async () => {
  const { device } = await createDeviceWithRow();
  const databasePath = `${device.fileStorage.dataDirectory}/${DATABASE_FILE_NAME}`;
  const otherDevice = createFakeDeviceServices();
  await otherDevice.fileStorage.createDirectory(otherDevice.fileStorage.dataDirectory);
  await otherDevice.fileStorage.createFile(databasePath, await device.fileStorage.readBytes(databasePath));
  expect(await readNotesAfterRestart(otherDevice)).toEqual(['committed']);
});

test('cloning keeps foreign keys enabled on the original connection', async () => {
  const { device, connection } = await createDeviceWithRow();
  await connection.execute('PRAGMA foreign_keys = ON', []);
  device.clone();
  expect((await connection.execute('PRAGMA foreign_keys', [])).rows).toEqual([{ foreign_keys: 1 }]);
});
