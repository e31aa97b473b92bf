import RNFS from 'react-native-fs';

import { fileStorage } from '@/platform/native/fileStorage';

import { createNativeError, resetFileSystemMock } from './nativeTestSupport';

jest.mock('react-native-fs', () => jest.requireActual('./nativeTestSupport').createFileSystemMock());

beforeEach(() => resetFileSystemMock(RNFS));

it('excludes a new directory from iCloud backups', async () => {
  await fileStorage.createDirectory('/documents/data');

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/data', { NSURLIsExcludedFromBackupKey: true });
});

it.each(['copyFile', 'moveFile'])('rejects %s onto an existing file, which Android would overwrite', async (method) => {
  RNFS.exists.mockResolvedValue(true);

  await expect(fileStorage[method]('/cache/a', '/cache/b')).rejects.toThrow('targetPath=/cache/b already exists');
  expect(RNFS[method]).not.toHaveBeenCalled();
});

it('removes an existing path', async () => {
  RNFS.exists.mockResolvedValue(true);

  await fileStorage.remove('/cache/a');

  expect(RNFS.unlink).toHaveBeenCalledWith('/cache/a');
});

it('ignores the removal of a missing path, which the library rejects', async () => {
  RNFS.unlink.mockRejectedValue(createNativeError('ENOENT'));

  await expect(fileStorage.remove('/cache/a')).resolves.toBeUndefined();
});

it('lists entries with their modification time in milliseconds', async () => {
  RNFS.readDir.mockResolvedValue([{ name: 'a.pdf', size: 12, mtime: new Date(5000), isDirectory: () => false }]);

  expect(await fileStorage.listDirectory('/cache')).toEqual([
    { name: 'a.pdf', sizeBytes: 12, modifiedAt: 5000, isDirectory: false },
  ]);
});

it('limits a read to the end of the file, and passes the length before the position', async () => {
  RNFS.stat.mockResolvedValue({ size: 100 });

  await fileStorage.readBase64('/cache/a', 90, 64);

  expect(RNFS.read).toHaveBeenCalledWith('/cache/a', 10, 90, 'base64');
});

it('reads an empty file as an empty string, which Android rejects', async () => {
  RNFS.stat.mockResolvedValue({ size: 0 });
  RNFS.read.mockRejectedValue(createNativeError('EUNSPECIFIED'));

  expect(await fileStorage.readBase64('/cache/a', 0, 16)).toBe('');
});

it('appends base64 as bytes instead of as UTF-8 text', async () => {
  await fileStorage.appendBase64('/cache/a', 'AAEC');

  expect(RNFS.appendFile).toHaveBeenCalledWith('/cache/a', 'AAEC', 'base64');
});

it.each([
  ['EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)'],
  ['ENSCOCOAERRORDOMAIN640', 'You can’t save the file because the volume is out of space.'],
])('reports a copy that fails with %s as DiskFull', async (code, message) => {
  RNFS.copyFile.mockRejectedValue(createNativeError(code, message));

  await expect(fileStorage.copyFile('/cache/a', '/cache/b')).rejects.toMatchObject({ code: 'DiskFull' });
});

it('reports ENOENT from an append as DiskFull when no space is free', async () => {
  RNFS.appendFile.mockRejectedValue(createNativeError('ENOENT'));
  RNFS.getFSInfo.mockResolvedValue({ freeSpace: 0 });

  await expect(fileStorage.appendBase64('/cache/a', 'AAEC')).rejects.toMatchObject({ code: 'DiskFull' });
});

it('rethrows ENOENT from an append when space is free', async () => {
  RNFS.appendFile.mockRejectedValue(createNativeError('ENOENT'));

  await expect(fileStorage.appendBase64('/cache/a', 'AAEC')).rejects.toMatchObject({ code: 'ENOENT' });
});
