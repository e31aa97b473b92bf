import type { DirectoryEntry } from '@/platform/storage';

import { getBaseName, getParentPath, type FileBackend } from '../standIns/FileBackend';

/** OPFS records no time for a directory. Startup cleanup treats one from an earlier page load as stale. */
const directoryCreationTimes = new Map<string, number>();

async function getDirectoryHandle(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').slice(1)) handle = await handle.getDirectoryHandle(name, { create });
  return handle;
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  return (await getDirectoryHandle(getParentPath(path))).getFileHandle(getBaseName(path), { create });
}

async function getFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

async function getEntry(path: string): Promise<DirectoryEntry | null> {
  const name = getBaseName(path);
  try {
    const { size, lastModified } = await getFile(path);
    return { name, isDirectory: false, sizeBytes: size, modifiedAt: lastModified };
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
    if (error.name === 'NotFoundError') return null;
    if (error.name === 'TypeMismatchError') {
      return { name, isDirectory: true, sizeBytes: 0, modifiedAt: directoryCreationTimes.get(path) ?? 0 };
    }
    throw error;
  }
}

/** The new content replaces the old atomically. */
export async function replaceOpfsFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const stream = await (await getFileHandle(path, true)).createWritable();
  await stream.write(bytes);
  await stream.close();
}

/** Files in the browser's origin private file system (OPFS). */
export const opfsFileBackend: FileBackend = {
  getEntry,
  async listDirectory(path) {
    const entries: DirectoryEntry[] = [];
    for await (const name of (await getDirectoryHandle(path)).keys()) {
      // Chromium lists the swap file of a write in progress.
      const entry = name.endsWith('.crswap') ? null : await getEntry(`${path}/${name}`);
      if (entry) entries.push(entry);
    }
    return entries;
  },
  async createDirectory(path) {
    await getDirectoryHandle(path, true);
    directoryCreationTimes.set(path, Date.now());
  },
  async readBytes(path, byteOffset, byteCount) {
    return new Uint8Array(await (await getFile(path)).slice(byteOffset, byteOffset + byteCount).arrayBuffer());
  },
  async appendBytes(path, bytes) {
    const handle = await getFileHandle(path, true);
    const { size } = await handle.getFile();
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.write({ type: 'write', position: size, data: bytes });
    await stream.close();
  },
  async remove(path) {
    await (await getDirectoryHandle(getParentPath(path))).removeEntry(getBaseName(path), { recursive: true });
  },
  async getImageUri(path) {
    // A phone returns a URI without opening the file, and the image then fails to load.
    if (!(await getEntry(path))) return 'data:,';
    const file = await getFile(path);
    // The copy stays readable after the file is removed, as an image that a phone has already decoded does.
    return URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: file.type }));
  },
};
