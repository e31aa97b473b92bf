import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import { DeviceError } from '@/domain/errors';

import type { ZipArchiver } from '../media';
import { assertPathIsUnused } from './fileStorage';
import { mapDiskFullError } from './nativeErrors';

/** The library's error code does not identify the cause: iOS reports a file that is not a ZIP as missing. */
function toUnreadableArchiveError(archivePath: string, error: unknown): DeviceError {
  if (error instanceof DeviceError) return error;
  return new DeviceError('UnreadableArchive', `Cannot read archivePath=${archivePath}: ${String(error)}`, {
    cause: error,
  });
}

export const zipArchiver: ZipArchiver = {
  async createArchive(sourceDirectory, archivePath) {
    await assertPathIsUnused(archivePath);
    // Most of the content is JPEG and PDF data, which is already compressed.
    await mapDiskFullError(() => zip(sourceDirectory, archivePath, { compressionLevel: BEST_SPEED }));
  },

  async listEntries(archivePath) {
    try {
      const entries = await listContents(archivePath);
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        sizeBytes: size,
        isDirectory,
        isEncrypted,
      }));
    } catch (error) {
      throw toUnreadableArchiveError(archivePath, error);
    }
  },

  async extractArchive(archivePath, targetDirectory, entryPaths) {
    // The library rejects an empty `entries` array.
    if (entryPaths?.length === 0) return;
    try {
      await mapDiskFullError(() => unzip(archivePath, targetDirectory, { entries: entryPaths }));
    } catch (error) {
      throw toUnreadableArchiveError(archivePath, error);
    }
  },
};
