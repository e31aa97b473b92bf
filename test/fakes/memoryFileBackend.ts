import type { DirectoryEntry } from '@/platform/storage';

import { getBaseName, getParentPath, type FileBackend } from '../../dev/standIns/FileBackend';

/** Nodes are replaced and never modified, so cloned devices can share them. */
interface FileNode {
  /** Null for a directory. */
  readonly bytes: Uint8Array<ArrayBuffer> | null;
  readonly modifiedAt: number;
}

/** Maps an absolute path to its node. */
export type FileTree = Map<string, FileNode>;

function toEntry(path: string, { bytes, modifiedAt }: FileNode): DirectoryEntry {
  return { name: getBaseName(path), isDirectory: bytes === null, sizeBytes: bytes?.length ?? 0, modifiedAt };
}

/** Calls `beforeRead` with each path that it is about to inspect. */
export function createMemoryFileBackend(
  tree: FileTree,
  getCurrentTime: () => Date,
  beforeRead: (path: string) => void,
): FileBackend {
  const getBytes = (path: string) => tree.get(path)?.bytes ?? new Uint8Array();

  return {
    async getEntry(path) {
      beforeRead(path);
      const node = tree.get(path);
      return node ? toEntry(path, node) : null;
    },
    async listDirectory(directory) {
      return [...tree].filter(([path]) => getParentPath(path) === directory).map(([path, node]) => toEntry(path, node));
    },
    async createDirectory(directory) {
      for (let path = directory; path !== '' && !tree.has(path); path = getParentPath(path)) {
        tree.set(path, { bytes: null, modifiedAt: getCurrentTime().getTime() });
      }
    },
    readBytes: async (path, byteOffset, byteCount) => getBytes(path).slice(byteOffset, byteOffset + byteCount),
    async appendBytes(path, appendedBytes) {
      const previousBytes = getBytes(path);
      const bytes = new Uint8Array(previousBytes.length + appendedBytes.length);
      bytes.set(previousBytes);
      bytes.set(appendedBytes, previousBytes.length);
      tree.set(path, { bytes, modifiedAt: getCurrentTime().getTime() });
    },
    async remove(removedPath) {
      const isDirectory = tree.get(removedPath)?.bytes === null;
      tree.delete(removedPath);
      for (const path of isDirectory ? tree.keys() : []) {
        if (path.startsWith(`${removedPath}/`)) tree.delete(path);
      }
    },
    getImageUri: async (path) => `file://${path}`,
  };
}
