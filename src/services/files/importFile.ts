import {
  assertFileSize,
  assertImageType,
  assertSupportedType,
  calculateScaledWidth,
  MAX_PIXEL_COUNTS,
  type ImageType,
} from '@/domain/fileImport';
import { FILE_EXTENSIONS, FILES_DIRECTORY_NAME, type StoredFile, type StoredMime } from '@/domain/files';
import { detectFileType, SIGNATURE_BYTE_COUNT, type FileType } from '@/domain/fileSignatures';
import type { PickedFile } from '@/platform/media';

import type { ServiceContext } from '../context';
import { readByteRange } from './fileBytes';
import { releaseFiles } from './fileCleanup';
import { resolveStoredPath } from './paths';
import { createTemporaryDirectory, discardDirectory } from './temporaryDirectories';

const JPEG_QUALITY = 0.85;

/** Checks the size and type of a temporary copy of `pickedFile`, passes it to `storeCopy`, and then removes it. */
async function withTemporaryCopy<Result>(
  context: ServiceContext,
  pickedFile: PickedFile,
  storeCopy: (path: string, fileType: FileType) => Promise<Result>,
): Promise<Result> {
  const { fileStorage } = context;
  // Some providers report an unknown size as 0, so only the copy can show that a file is empty.
  if (pickedFile.sizeBytes) assertFileSize(pickedFile.sizeBytes);
  const directory = await createTemporaryDirectory(context);
  try {
    const path = `${directory}/picked`;
    await pickedFile.copyTo(path);
    assertFileSize(await fileStorage.getSizeBytes(path));
    return await storeCopy(path, detectFileType(await readByteRange(fileStorage, path, 0, SIGNATURE_BYTE_COUNT)));
  } finally {
    await discardDirectory(context, directory);
  }
}

/** Moves `temporaryPath` into the files directory under a generated name. A failure leaves neither file. */
async function storeFile(context: ServiceContext, temporaryPath: string, mime: StoredMime): Promise<StoredFile> {
  const { fileStorage } = context;
  const filePath = `${FILES_DIRECTORY_NAME}/${context.generateId()}.${FILE_EXTENSIONS[mime]}`;
  try {
    const sizeBytes = await fileStorage.getSizeBytes(temporaryPath);
    await fileStorage.moveFile(temporaryPath, resolveStoredPath(fileStorage, filePath));
    return { filePath, mime, sizeBytes, thumbnailPath: null };
  } catch (error) {
    await fileStorage.remove(temporaryPath);
    await releaseFiles(context, [filePath]);
    throw error;
  }
}

/** Stores an upright copy without metadata. A PNG stays PNG, which keeps its transparency. */
async function storeImage(context: ServiceContext, sourcePath: string, imageType: ImageType, maxPixelCount: number) {
  const format = imageType === 'png' ? 'png' : 'jpeg';
  const { path } = await context.imageConverter.convertImage({
    sourcePath,
    format,
    quality: JPEG_QUALITY,
    selectWidth: (size) => calculateScaledWidth(size, maxPixelCount),
  });
  return storeFile(context, path, `image/${format}`);
}

async function storePhoto(context: ServiceContext, sourcePath: string, imageType: ImageType): Promise<StoredFile> {
  const photo = await storeImage(context, sourcePath, imageType, MAX_PIXEL_COUNTS.photo);
  try {
    // Decoding the scaled photo takes far less memory than decoding the original again.
    const photoPath = resolveStoredPath(context.fileStorage, photo.filePath);
    const thumbnail = await storeImage(context, photoPath, imageType, MAX_PIXEL_COUNTS.thumbnail);
    return { ...photo, thumbnailPath: thumbnail.filePath };
  } catch (error) {
    await releaseFiles(context, [photo.filePath]);
    throw error;
  }
}

/** Stores evidence or an attachment. The caller then writes its row, or passes its paths to `releaseFiles`. */
export function importFile(context: ServiceContext, pickedFile: PickedFile): Promise<StoredFile> {
  return withTemporaryCopy(context, pickedFile, (path, fileType) => {
    assertSupportedType(fileType);
    if (fileType === 'pdf' || fileType === 'zip') return storeFile(context, path, `application/${fileType}`);
    return storePhoto(context, path, fileType);
  });
}

/** Like `importFile`, for images only. The result has no thumbnail, and is small because every PDF embeds it. */
export function importLogo(context: ServiceContext, pickedFile: PickedFile): Promise<StoredFile> {
  return withTemporaryCopy(context, pickedFile, (path, fileType) => {
    assertImageType(fileType);
    return storeImage(context, path, fileType, MAX_PIXEL_COUNTS.logo);
  });
}
