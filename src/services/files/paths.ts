import type { FileStorage } from '@/platform/storage';

/** Returns the absolute path of a stored file. */
export function resolveStoredPath(fileStorage: FileStorage, relativePath: string): string {
  return `${fileStorage.dataDirectory}/${relativePath}`;
}
