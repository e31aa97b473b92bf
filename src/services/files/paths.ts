import type { DeviceServices } from '@/platform/DeviceServices';
import type { FileStorage } from '@/platform/storage';

/** The subdirectory of the cache directory that holds every directory from `createTemporaryDirectory`. */
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** Returns the absolute path of a stored file. */
export function resolveStoredPath(fileStorage: FileStorage, relativePath: string): string {
  return `${fileStorage.dataDirectory}/${relativePath}`;
}

/** Creates an empty directory in the cache. Startup cleanup removes it after a day unless the caller does so first. */
export async function createTemporaryDirectory(
  services: Pick<DeviceServices, 'fileStorage' | 'generateId'>,
): Promise<string> {
  const directory = `${services.fileStorage.cacheDirectory}/${TEMPORARY_DIRECTORY_NAME}/${services.generateId()}`;
  await services.fileStorage.createDirectory(directory);
  return directory;
}
