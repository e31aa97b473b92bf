import { RuleError } from './errors';
import { FILE_EXTENSIONS, formatFileSize, type StoredFile } from './files';
import type { FileType } from './fileSignatures';
import type { Size } from './geometry';

const MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024;

/** Limits are pixel counts and not lengths, so that a long screenshot stays legible. */
export const MAX_PIXEL_COUNTS = { photo: 6_000_000, logo: 200_000, thumbnail: 50_000 } as const;

export type ImageType = Extract<FileType, 'jpeg' | 'png' | 'heic'>;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) {
    throw new RuleError('Cannot import a file with sizeBytes=0', 'This file is empty. Download or save it again.');
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new RuleError(
      `Cannot import a file with sizeBytes=${sizeBytes}; maximum is ${MAX_FILE_SIZE_BYTES}`,
      'Files must be 25 MB or smaller',
    );
  }
}

export function assertSupportedType(fileType: FileType): asserts fileType is ImageType | 'pdf' | 'zip' {
  if (fileType !== 'office' && fileType !== 'unknown') return;
  throw new RuleError(
    `Cannot import fileType=${fileType}`,
    fileType === 'office'
      ? 'Word and other Office files cannot be added. Save it as a PDF, then add the PDF.'
      : 'This type of file cannot be added. Use a JPEG, PNG, HEIC, PDF or ZIP file.',
  );
}

export function assertImageType(fileType: FileType): asserts fileType is ImageType {
  if (fileType === 'jpeg' || fileType === 'png' || fileType === 'heic') return;
  throw new RuleError(`Expected an image; got fileType=${fileType}`, 'Choose a JPEG, PNG or HEIC image.');
}

/** Returns the width at which an image has at most `maxPixelCount` pixels. Never enlarges. */
export function calculateScaledWidth(size: Size, maxPixelCount: number): number {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (size.width * size.height)));
  return Math.max(1, Math.floor(size.width * scale));
}

/** Returns `fileName` without an accepted extension, or an empty string when the picker gave no name. */
export function getFileTitle(fileName: string | null): string {
  return (fileName ?? '').replace(/\.(jpe?g|png|hei[cf]|pdf|zip)\s*$/i, '').trim();
}

/** Appends " (2)", " (3)" and so on until `title` differs from each of `existingTitles`. */
export function getUniqueTitle(title: string, existingTitles: readonly string[]): string {
  let uniqueTitle = title;
  for (let copyNumber = 2; existingTitles.includes(uniqueTitle); copyNumber++) uniqueTitle = `${title} (${copyNumber})`;
  return uniqueTitle;
}

export function formatFileDescription({ mime, sizeBytes }: StoredFile): string {
  return `${FILE_EXTENSIONS[mime].toUpperCase()} · ${formatFileSize(sizeBytes)}`;
}
