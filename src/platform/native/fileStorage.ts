import RNFS from 'react-native-fs';

import type { FileStorage } from '../storage';
import { toFileUri } from './fileUri';
import { mapDiskFullError } from './nativeErrors';

/** A subdirectory of `Documents` on iOS and of `filesDir` on Android, where nitro-sqlite also resolves `location`. */
export const DATA_DIRECTORY_NAME = 'data';

/** Android overwrites or extends an existing file where iOS rejects it. */
export async function assertPathIsUnused(targetPath: string): Promise<void> {
  if (await RNFS.exists(targetPath)) throw new Error(`targetPath=${targetPath} already exists`);
}

async function getSizeBytes(path: string): Promise<number> {
  return (await RNFS.stat(path)).size;
}

export const fileStorage: FileStorage = {
  dataDirectory: `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`,
  cacheDirectory: RNFS.CachesDirectoryPath,

  createDirectory: (path) => mapDiskFullError(() => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true })),

  exists: (path) => RNFS.exists(path),

  getSizeBytes,

  async listDirectory(path) {
    const items = await RNFS.readDir(path);
    return items.map((item) => ({
      name: item.name,
      isDirectory: item.isDirectory(),
      sizeBytes: item.size,
      modifiedAt: item.mtime?.getTime() ?? 0,
    }));
  },

  async readBase64(path, byteOffset, byteCount) {
    // Android rejects a read that starts at the end of the file, and iOS reads the whole file for a length of 0.
    const availableByteCount = Math.min(byteCount, (await getSizeBytes(path)) - byteOffset);
    return availableByteCount > 0 ? RNFS.read(path, availableByteCount, byteOffset, 'base64') : '';
  },

  appendBase64: (path, base64) => mapDiskFullError(() => RNFS.appendFile(path, base64, 'base64')),

  async copyFile(sourcePath, targetPath) {
    await assertPathIsUnused(targetPath);
    await mapDiskFullError(() => RNFS.copyFile(sourcePath, targetPath));
  },

  async moveFile(sourcePath, targetPath) {
    await assertPathIsUnused(targetPath);
    await mapDiskFullError(() => RNFS.moveFile(sourcePath, targetPath));
  },

  async remove(path) {
    if (await RNFS.exists(path)) await RNFS.unlink(path);
  },

  hashFile: (path) => RNFS.hash(path, 'sha256'),

  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,

  getImageUri: async (path) => toFileUri(path),
};
