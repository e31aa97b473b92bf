import type { Timestamp } from './dates';

export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
  'application/zip': 'zip',
} as const;
export type StoredMime = keyof typeof FILE_EXTENSIONS;

/** The subdirectory of the data directory that holds every stored file. */
export const FILES_DIRECTORY_NAME = 'files';

/** An immutable file. Paths are relative to the data directory, in the form `files/<generated name>`. */
export interface StoredFile {
  filePath: string;
  mime: StoredMime;
  sizeBytes: number;
  /** Null unless the file is an image. */
  thumbnailPath: string | null;
}

export const ATTACHMENT_CATEGORY_LABELS = {
  PAT: 'PAT records',
  COSHH: 'COSHH / chemical',
  SDS: 'Safety Data Sheets',
  Image: 'Images',
  Other: 'Other',
} as const;
export type AttachmentCategory = keyof typeof ATTACHMENT_CATEGORY_LABELS;

export interface Attachment extends StoredFile {
  documentId: string;
  id: string;
  category: AttachmentCategory;
  title: string;
  addedAt: Timestamp;
}

export interface SharePreset {
  id: string;
  name: string;
  includePdf: boolean;
  includeEvidence: boolean;
  categories: AttachmentCategory[];
}

export function isImageMime(mime: StoredMime): boolean {
  return mime.startsWith('image/');
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = sizeBytes / 1024 ** 2;
  if (megabytes < 1000) return `${Number(megabytes.toFixed(1))} MB`;
  return `${Number((megabytes / 1024).toFixed(1))} GB`;
}

export function sumSizeBytes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}
