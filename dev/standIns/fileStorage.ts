import { decodeBase64, encodeBase64 } from '@/domain/base64';
import { DeviceError } from '@/domain/errors';
import type { DirectoryEntry, FileStorage } from '@/platform/storage';

import { getParentPath, type FileBackend } from './FileBackend';

const DEFAULT_FREE_BYTES = 32 * 1024 ** 3;

export interface StandInFileStorage extends FileStorage {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Rejects when `path` exists or its parent does not. */
  createFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the path of a new file in `cacheDirectory`. */
  createTemporaryFile(extension: string, bytes: Uint8Array): Promise<string>;
  /** Returns the path of every file below `directory`, relative to it and sorted. */
  listFilePaths(directory: string): Promise<string[]>;
  /** Writes reduce the value and removals increase it. */
  setFreeBytes(byteCount: number): void;
}

/** Applies the stricter of the iOS and Android rules to `backend`, in which the cache directory must exist. */
export function createFileStorage(backend: FileBackend, sandboxDirectory: string): StandInFileStorage {
  const cacheDirectory = `${sandboxDirectory}/cache`;
  let freeBytes = DEFAULT_FREE_BYTES;

  async function findEntry(path: string): Promise<DirectoryEntry | null> {
    if (/[#?%]|\/\/|\/$|\/\.\.?(\/|$)/.test(path)) throw new Error(`EINVAL: unsupported path=${path}`);
    if (!path.startsWith(`${sandboxDirectory}/`)) throw new Error(`EACCES: path=${path} is outside the sandbox`);
    return backend.getEntry(path);
  }

  async function getFileEntry(path: string): Promise<DirectoryEntry> {
    const entry = await findEntry(path);
    if (!entry || entry.isDirectory) throw new Error(`ENOENT: no file at path=${path}`);
    return entry;
  }

  async function assertDirectory(path: string): Promise<void> {
    if (!(await findEntry(path))?.isDirectory) throw new Error(`ENOENT: no directory at path=${path}`);
  }

  async function assertCreatable(path: string): Promise<void> {
    if (await findEntry(path)) throw new Error(`EEXIST: path=${path} exists`);
    await assertDirectory(getParentPath(path));
  }

  /** Writes the bytes that fit before it rejects, as Android does. */
  async function appendWithinFreeSpace(path: string, bytes: Uint8Array): Promise<void> {
    const writtenBytes = new Uint8Array(bytes.subarray(0, freeBytes));
    freeBytes -= writtenBytes.length;
    await backend.appendBytes(path, writtenBytes);
    if (writtenBytes.length < bytes.length) throw new DeviceError('DiskFull', `ENOSPC: cannot write path=${path}`);
  }

  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return backend.readBytes(path, 0, (await getFileEntry(path)).sizeBytes);
  }

  async function createFile(path: string, bytes: Uint8Array): Promise<void> {
    await assertCreatable(path);
    await appendWithinFreeSpace(path, bytes);
  }

  /** Returns every file below `directory`, with its relative path as `name`. */
  async function listFiles(directory: string): Promise<DirectoryEntry[]> {
    const files: DirectoryEntry[] = [];
    for (const entry of await backend.listDirectory(directory)) {
      if (!entry.isDirectory) files.push(entry);
      const descendants = entry.isDirectory ? await listFiles(`${directory}/${entry.name}`) : [];
      files.push(...descendants.map((file) => ({ ...file, name: `${entry.name}/${file.name}` })));
    }
    return files;
  }

  return {
    dataDirectory: `${sandboxDirectory}/data`,
    cacheDirectory,
    readBytes,
    createFile,
    async createTemporaryFile(extension, bytes) {
      const path = `${cacheDirectory}/${crypto.randomUUID()}.${extension}`;
      await createFile(path, bytes);
      return path;
    },
    async listFilePaths(directory) {
      await assertDirectory(directory);
      return (await listFiles(directory)).map((file) => file.name).sort();
    },
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
    async createDirectory(path) {
      if ((await findEntry(path))?.isDirectory === false) throw new Error(`EEXIST: path=${path} is a file`);
      await backend.createDirectory(path);
    },
    exists: async (path) => (await findEntry(path)) !== null,
    getSizeBytes: async (path) => (await getFileEntry(path)).sizeBytes,
    async listDirectory(path) {
      await assertDirectory(path);
      return backend.listDirectory(path);
    },
    async readBase64(path, byteOffset, byteCount) {
      await getFileEntry(path);
      return encodeBase64(await backend.readBytes(path, byteOffset, byteCount));
    },
    async appendBase64(path, base64) {
      if ((await findEntry(path))?.isDirectory) throw new Error(`EISDIR: path=${path} is a directory`);
      await assertDirectory(getParentPath(path));
      await appendWithinFreeSpace(path, decodeBase64(base64));
    },
    copyFile: async (sourcePath, targetPath) => createFile(targetPath, await readBytes(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      await assertCreatable(targetPath);
      await backend.appendBytes(targetPath, await readBytes(sourcePath));
      await backend.remove(sourcePath);
    },
    async remove(path) {
      const entry = await findEntry(path);
      if (!entry) return;
      for (const file of entry.isDirectory ? await listFiles(path) : [entry]) freeBytes += file.sizeBytes;
      await backend.remove(path);
    },
    async hashFile(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await readBytes(path)));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    getFreeBytes: async () => freeBytes,
    getImageUri: (path) => backend.getImageUri(path),
  };
}
