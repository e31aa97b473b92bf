import { AppError } from '@/domain/errors';
import { formatFileSize } from '@/domain/files';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { FileStorage } from '@/platform/storage';

import { createTemporaryDirectory } from '../files/paths';

/** Android counts reserved blocks as free. */
const FREE_SPACE_MARGIN_BYTES = 50 * 1024 ** 2;

export async function assertFreeSpace(fileStorage: FileStorage, requiredBytes: number): Promise<void> {
  const freeBytes = await fileStorage.getFreeBytes();
  const shortfallBytes = requiredBytes + FREE_SPACE_MARGIN_BYTES - freeBytes;
  if (shortfallBytes <= 0) return;
  throw new AppError(
    `requiredBytes=${requiredBytes} plus the margin exceeds freeBytes=${freeBytes}`,
    `There is not enough space on this phone. Free up at least ${formatFileSize(shortfallBytes)}, then try again. Nothing has changed.`,
  );
}

/** Never rejects, because startup cleanup removes what is left. */
export async function discardDirectory({ fileStorage }: DeviceServices, directory: string): Promise<void> {
  await fileStorage.remove(directory).catch(() => undefined);
}

/** Runs `fillDirectory` on a new temporary directory, which is discarded on failure and otherwise kept. */
export async function fillTemporaryDirectory<Result>(
  services: DeviceServices,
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
