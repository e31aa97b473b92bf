import { NitroModules } from 'react-native-nitro-modules';

import { fileStorage } from '@/platform/native/fileStorage';
import { openSqlConnection } from '@/platform/native/sqlConnection';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
// Only the native object is replaced, because the library's JavaScript keeps its own record of open connections.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = { open: jest.fn(), close: jest.fn(), executeAsync: jest.fn(), init: jest.fn() };
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const nativeSqlite = NitroModules.createHybridObject('NitroSQLite');

function failNextOpen(message) {
  nativeSqlite.open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(async () => {
  await (await openSqlConnection()).close();
  jest.clearAllMocks();
});

it('opens the database inside dataDirectory', async () => {
  await openSqlConnection();

  const [name, location] = nativeSqlite.open.mock.lastCall;
  expect(['/documents', location, name].join('/')).toBe(fileStorage.dataDirectory + '/sitemethod.db');
});

it('returns the rows and the affected row count', async () => {
  nativeSqlite.executeAsync.mockResolvedValue({ results: [{ id: 'a' }], rowsAffected: 1 });
  const connection = await openSqlConnection();

  const result = await connection.execute('delete from worker where id = ? returning id', ['a']);

  expect(nativeSqlite.executeAsync).toHaveBeenCalledWith(
    'sitemethod.db',
    'delete from worker where id = ? returning id',
    ['a'],
  );
  expect(result).toEqual({ rows: [{ id: 'a' }], rowsAffected: 1 });
});

it('replaces a connection that outlived a JavaScript reload', async () => {
  failNextOpen('Database sitemethod.db is already open. There is already a connection to the database.');

  await openSqlConnection();

  expect(nativeSqlite.close).toHaveBeenCalledWith('sitemethod.db');
  expect(nativeSqlite.open).toHaveBeenCalledTimes(2);
});

it('opens again when the app is remounted in the same JavaScript runtime', async () => {
  await openSqlConnection();

  await openSqlConnection();

  expect(nativeSqlite.open).toHaveBeenCalledTimes(2);
});

it('rejects a statement on a replaced connection', async () => {
  const replacedConnection = await openSqlConnection();
  await openSqlConnection();

  await expect(replacedConnection.execute('commit', [])).rejects.toThrow('closed connection');
});

it('rejects with any other failure to open', async () => {
  failNextOpen('unable to open database file');

  await expect(openSqlConnection()).rejects.toThrow('unable to open database file');
});
