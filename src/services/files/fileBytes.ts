import { decodeBase64, encodeBase64 } from '@/domain/base64';
import type { FileStorage } from '@/platform/storage';

/** Bounds the size of each base64 string that crosses the native boundary. */
const CHUNK_SIZE_BYTES = 768 * 1024;

export async function readByteRange(
  fileStorage: FileStorage,
  path: string,
  byteOffset: number,
  byteCount: number,
): Promise<Uint8Array> {
  return decodeBase64(await fileStorage.readBase64(path, byteOffset, byteCount));
}

export async function readFileBytes(fileStorage: FileStorage, path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await fileStorage.getSizeBytes(path));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    bytes.set(await readByteRange(fileStorage, path, offset, CHUNK_SIZE_BYTES), offset);
  }
  return bytes;
}

export async function appendFileBytes(fileStorage: FileStorage, path: string, bytes: Uint8Array): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    await fileStorage.appendBase64(path, encodeBase64(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
}
