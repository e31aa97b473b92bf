import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

import { resolveStoredPath } from '@/services/files/paths';

export const MEGABYTE = 1024 * 1024;

/** The start of an iPhone photo. The fake converter decodes it only after `registerDecoding`. */
export const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

export function buildPdfBytes(sizeBytes = 2048) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.7\n');
  return bytes;
}

export function buildZipBytes(entryName = 'results.csv') {
  return zipSync({ [entryName]: strToU8('content') });
}

/** Returns a sharp pipeline, for example `buildImage().jpeg().toBuffer()`. */
export function buildImage({ width = 80, height = 40, background = '#336699' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns `files` as the picker delivers them. */
export function pickTestFiles(context, files) {
  context.filePicker.queueFiles(files);
  return context.filePicker.pickFiles({ filter: 'attachment', multiple: true });
}

export function readStoredBytes({ fileStorage }, relativePath) {
  return fileStorage.readBytes(resolveStoredPath(fileStorage, relativePath));
}

/** Lists every stored and temporary file. */
export async function listDeviceFiles({ fileStorage }) {
  return [
    ...(await fileStorage.listFilePaths(resolveStoredPath(fileStorage, 'files'))),
    ...(await fileStorage.listFilePaths(fileStorage.cacheDirectory)),
  ];
}
