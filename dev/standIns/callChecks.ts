import type { LocalFile } from '@/platform/media';
import type { PrintRequest } from '@/platform/printing';
import type { FileStorage } from '@/platform/storage';

/** Returns a runner that rejects an operation that starts before the previous one has settled. */
export function createOverlapGuard(serviceName: string) {
  let isRunning = false;
  return async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (isRunning) throw new Error(`Calls to ${serviceName} must not overlap`);
    isRunning = true;
    try {
      return await operation();
    } finally {
      isRunning = false;
    }
  };
}

/** Android's FileProvider exposes only the cache directory, and iOS never settles an empty share. */
export function assertShareable(fileStorage: FileStorage, files: LocalFile[]): void {
  if (files.length === 0) throw new Error('files must not be empty');
  for (const { path } of files) {
    if (!path.startsWith(`${fileStorage.cacheDirectory}/`)) throw new Error(`path=${path} is outside cacheDirectory`);
  }
}

/** Android accepts only whole points. */
export function assertPrintable({ width, height }: PrintRequest): void {
  if (![width, height].every((length) => Number.isInteger(length) && length > 0)) {
    throw new Error(`width=${width} and height=${height} must be positive integers`);
  }
}
