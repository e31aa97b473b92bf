import type { DirectoryEntry } from '@/platform/storage';

/** Storage primitives without checks. `createFileStorage` adds the rules of a phone. */
export interface FileBackend {
  getEntry(path: string): Promise<DirectoryEntry | null>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents. */
  createDirectory(path: string): Promise<void>;
  readBytes(path: string, byteOffset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Removes an existing file or directory tree. */
  remove(path: string): Promise<void>;
  getImageUri(path: string): Promise<string>;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
