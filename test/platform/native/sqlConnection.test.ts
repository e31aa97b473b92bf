import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { fileStorage } from '@/platform/native/fileStorage';
import { openSqlConnection } from '@/platform/native/sqlConnection';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(), NitroSQLite: { native: { close: jest.fn() } } }));

beforeEach(() => {
  open.mockReset();
  NitroSQLite.native.close.mockReset();
});

function failNextOpen(message) {
  open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

it('opens the database inside dataDirectory', async () => {
  await openSqlConnection();

  const [{ location, name }] = open.mock.lastCall;
  expect(['/documents', location, name].join('/')).toBe(fileStorage.dataDirectory + '/sitemethod.db');
});

it('returns the rows and the affected row count', async () => {
  const executeAsync = jest.fn(async () => ({ rows: { _array: [{ id: 'a' }], length: 1 }, rowsAffected: 1 }));
  open.mockReturnValue({ executeAsync });
  const connection = await openSqlConnection();

  const result = await connection.execute('delete from worker where id = ? returning id', ['a']);

  expect(executeAsync).toHaveBeenCalledWith('delete from worker where id = ? returning id', ['a']);
  expect(result).toEqual({ rows: [{ id: 'a' }], rowsAffected: 1 });
});

it('replaces a connection that outlived a JavaScript reload', async () => {
  failNextOpen('Database sitemethod.db is already open. There is already a connection to the database.');

  await openSqlConnection();

  expect(NitroSQLite.native.close).toHaveBeenCalledWith('sitemethod.db');
  expect(open).toHaveBeenCalledTimes(2);
});

it('rejects with any other failure to open', async () => {
  failNextOpen('unable to open database file');

  await expect(openSqlConnection()).rejects.toThrow('unable to open database file');
});
