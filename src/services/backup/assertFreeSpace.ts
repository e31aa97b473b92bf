import { AppError } from '@/domain/errors';
import { formatFileSize } from '@/domain/files';
import type { FileStorage } from '@/platform/storage';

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
