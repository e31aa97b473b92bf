import type { DeviceServices } from '@/platform/DeviceServices';

/** The subdirectory of the cache directory that holds every directory from `createTemporaryDirectory`. */
export const TEMPORARY_DIRECTORY_NAME = 'temporary';

type FileServices = Pick<DeviceServices, 'fileStorage' | 'generateId'>;

/** Creates an empty directory in the cache. Startup cleanup removes it after a day unless the caller does so first. */
export async function createTemporaryDirectory(services: FileServices): Promise<string> {
  const directory = `${services.fileStorage.cacheDirectory}/${TEMPORARY_DIRECTORY_NAME}/${services.generateId()}`;
  await services.fileStorage.createDirectory(directory);
  return directory;
}

/** Never rejects, because startup cleanup removes what is left. */
export async function discardDirectory({ fileStorage }: FileServices, directory: string): Promise<void> {
  await fileStorage.remove(directory).catch(() => undefined);
}

/** Runs `fillDirectory` on a new temporary directory, which is discarded on failure and otherwise kept. */
export async function fillTemporaryDirectory<Result>(
  services: FileServices,
  fillDirectory: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(services);
  try {
    return await fillDirectory(directory);
  } catch (error) {
    await discardDirectory(services, directory);
    throw error;
  }
}
