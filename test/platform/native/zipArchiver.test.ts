import RNFS from 'react-native-fs';
import { listContents, unzip, zip } from 'react-native-zip-archive';

import { zipArchiver } from '@/platform/native/zipArchiver';

import { createNativeError, resetFileSystemMock } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

beforeEach(() => {
  resetFileSystemMock(RNFS);
  unzip.mockReset();
});

it('archives a directory at the fastest compression level', async () => {
  await zipArchiver.createArchive('/cache/staging', '/cache/a.zip');

  expect(zip).toHaveBeenLastCalledWith('/cache/staging', '/cache/a.zip', { compressionLevel: 1 });
});

it('rejects an existing archive, which Android would add to', async () => {
  RNFS.exists.mockResolvedValue(true);

  await expect(zipArchiver.createArchive('/cache/staging', '/cache/a.zip')).rejects.toThrow('already exists');
});

it('lists entries with their uncompressed size', async () => {
  listContents.mockResolvedValue([
    { path: 'manifest.json', size: 90, compressedSize: 40, isDirectory: false, isEncrypted: true },
  ]);

  expect(await zipArchiver.listEntries('/cache/a.zip')).toEqual([
    { path: 'manifest.json', sizeBytes: 90, isDirectory: false, isEncrypted: true },
  ]);
});

it.each(['ERR_FILE_NOT_FOUND', 'ERR_CORRUPT_ARCHIVE'])(
  'rejects a listing that fails with %s as UnreadableArchive',
  async (code) => {
    listContents.mockRejectedValue(createNativeError(code));

    await expect(zipArchiver.listEntries('/cache/a.zip')).rejects.toMatchObject({ code: 'UnreadableArchive' });
  },
);

it('extracts only the named entries', async () => {
  await zipArchiver.extractArchive('/cache/a.zip', '/cache/staging', ['manifest.json']);

  expect(unzip).toHaveBeenCalledWith('/cache/a.zip', '/cache/staging', { entries: ['manifest.json'] });
});

it('extracts nothing for an empty list, which the library rejects', async () => {
  await zipArchiver.extractArchive('/cache/a.zip', '/cache/staging', []);

  expect(unzip).not.toHaveBeenCalled();
});

it.each([
  ['DiskFull', 0],
  ['UnreadableArchive', 1024 ** 3],
])('rejects a failed extraction as %s when %i bytes are free', async (expectedCode, freeSpace) => {
  unzip.mockRejectedValue(createNativeError('ERR_UNZIP'));
  RNFS.getFSInfo.mockResolvedValue({ freeSpace });

  await expect(zipArchiver.extractArchive('/cache/a.zip', '/cache/staging')).rejects.toMatchObject({
    code: expectedCode,
  });
});
