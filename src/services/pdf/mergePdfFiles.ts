import type { PaperSize } from '@/domain/company';
import { isDeviceError } from '@/domain/errors';
import { calculateScaledWidth } from '@/domain/fileImport';
import { isImageMime, type StoredMime } from '@/domain/files';
import type { PdfMerger } from '@/pdf/assembly/PdfMerger';
import { PAPER_DIMENSIONS } from '@/pdf/geometry';
import type { DeviceServices } from '@/platform/DeviceServices';
import { readFileBytes } from '@/services/files/fileBytes';
import { startStage, type ProgressOptions } from '@/services/progress';

import { writePdfFile, type PdfFile } from './writePdfFile';

/** The merged file is built in memory, at about four times the size of what is appended. */
export const MAX_APPENDED_SIZE_BYTES = 30 * 1024 * 1024;

/** About 200 dpi on a full page. */
const MAX_IMAGE_PIXEL_COUNT = 3_000_000;
const IMAGE_QUALITY = 0.75;

/** Why a file is not in the merged PDF, in the user's words. */
export const SKIP_REASON_LABELS = {
  zip: 'A ZIP file cannot be added to a PDF',
  password: 'Protected by a password',
  damaged: 'Could not be read',
  tooLarge: 'Too large to add',
} as const;
export type SkipReason = keyof typeof SKIP_REASON_LABELS;

type MergeServices = Pick<DeviceServices, 'fileStorage' | 'imageConverter' | 'generateId'>;

interface MergeInput {
  /** Absolute. */
  path: string;
  mime: StoredMime;
  /** The bookmark's text. */
  title: string;
}

interface MergeRequest<Input> {
  /** The result of `generateDocumentPdf`, which comes first and is left on disk, or null. */
  documentPath: string | null;
  inputs: Input[];
  /** The file name without an extension. */
  title: string;
  /** The size of the pages that hold images. */
  paperSize: PaperSize;
}

interface MergeResult<Input> {
  /** Null when there is no document and no input could be appended. */
  file: PdfFile | null;
  skippedInputs: { input: Input; reason: SkipReason }[];
}

/** pdf-lib embeds a JPEG as it is, but would decode a PNG in JavaScript. Returns null for an unreadable image. */
async function readAsJpeg(
  { fileStorage, imageConverter }: MergeServices,
  sourcePath: string,
): Promise<Uint8Array | null> {
  const image = await imageConverter
    .convertImage({
      sourcePath,
      format: 'jpeg',
      quality: IMAGE_QUALITY,
      selectWidth: (size) => calculateScaledWidth(size, MAX_IMAGE_PIXEL_COUNT),
    })
    .catch((error: unknown) => {
      if (isDeviceError(error, 'UnreadableImage')) return null;
      throw error;
    });
  return image && readFileBytes(fileStorage, image.path).finally(() => fileStorage.remove(image.path));
}

/** Returns the number of bytes appended, or the reason why `input` was not. */
async function appendInput(
  services: MergeServices,
  merger: PdfMerger,
  { path, mime, title }: MergeInput,
  { paperSize, remainingBytes }: { paperSize: PaperSize; remainingBytes: number },
): Promise<number | SkipReason> {
  const { fileStorage } = services;
  if (mime === 'application/zip') return 'zip';
  if (!(await fileStorage.exists(path))) return 'damaged';

  if (isImageMime(mime)) {
    const jpegBytes = await readAsJpeg(services, path);
    if (!jpegBytes) return 'damaged';
    if (jpegBytes.length > remainingBytes) return 'tooLarge';
    await merger.appendJpeg(jpegBytes, title, PAPER_DIMENSIONS[paperSize]);
    return jpegBytes.length;
  }

  const sizeBytes = await fileStorage.getSizeBytes(path);
  if (sizeBytes > remainingBytes) return 'tooLarge';
  return (await merger.appendPdf(await readFileBytes(fileStorage, path), title)) ?? sizeBytes;
}

/** Every input is either in `file`, in order and with a bookmark, or in `skippedInputs`. */
export async function mergePdfFiles<Input extends MergeInput>(
  services: MergeServices,
  { documentPath, inputs, title, paperSize }: MergeRequest<Input>,
  options: ProgressOptions = {},
): Promise<MergeResult<Input>> {
  startStage(options, 'Preparing the PDF', 0);
  // The import is dynamic so that pdf-lib is not evaluated at startup.
  const { PdfMerger } = await import('@/pdf/assembly/PdfMerger');
  const documentBytes = documentPath === null ? null : await readFileBytes(services.fileStorage, documentPath);
  const merger = await PdfMerger.create(documentBytes, title);

  const skippedInputs: MergeResult<Input>['skippedInputs'] = [];
  let remainingBytes = MAX_APPENDED_SIZE_BYTES;
  for (const [index, input] of inputs.entries()) {
    startStage(options, `Adding file ${index + 1} of ${inputs.length}`, (0.9 * index) / inputs.length);
    const result = await appendInput(services, merger, input, { paperSize, remainingBytes });
    if (typeof result === 'number') remainingBytes -= result;
    else skippedInputs.push({ input, reason: result });
  }

  const pdf = await merger.save();
  return { file: pdf && (await writePdfFile(services, title, pdf, options)), skippedInputs };
}
