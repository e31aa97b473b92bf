import type { Company } from '@/domain/company';
import type { Attachment } from '@/domain/files';
import { isSitePhoto } from '@/pdf/sections/attachments';
import type { DeviceServices } from '@/platform/DeviceServices';
import type { ImageConversion, ImageSize } from '@/platform/media';
import { resolveStoredPath } from '@/services/files/paths';
import { startStage, type ProgressOptions } from '@/services/progress';

/** Pixel bounds that give about 290 dpi in the header and 250 dpi in the photo grid. */
const LOGO_BOUNDS = { width: 480, height: 136 };
const PHOTO_BOUNDS = { width: 880, height: 660 };
const PHOTO_QUALITY = 0.7;

/** The share of the progress bar that converting photos takes. */
export const PHOTO_PROGRESS_FRACTION = 0.3;

function fitWidth({ width, height }: ImageSize, bounds: ImageSize): number {
  return Math.max(1, Math.round(width * Math.min(1, bounds.width / width, bounds.height / height)));
}

/** Returns a downscaled copy as a `data:` URI, or null when the image is missing or unreadable. */
async function loadImageUri(
  { fileStorage, imageConverter }: DeviceServices,
  storedPath: string,
  format: ImageConversion['format'],
  bounds: ImageSize,
): Promise<string | null> {
  const conversion = {
    sourcePath: resolveStoredPath(fileStorage, storedPath),
    format,
    quality: PHOTO_QUALITY,
    selectWidth: (size: ImageSize) => fitWidth(size, bounds),
  };
  const image = await imageConverter.convertImage(conversion).catch(() => null);
  if (!image) return null;
  try {
    const base64 = await fileStorage.readBase64(image.path, 0, await fileStorage.getSizeBytes(image.path));
    return `data:image/${format};base64,${base64}`;
  } finally {
    await fileStorage.remove(image.path);
  }
}

export async function loadLogoUri(services: DeviceServices, { logoPath }: Company): Promise<string | null> {
  return logoPath === null ? null : loadImageUri(services, logoPath, 'png', LOGO_BOUNDS);
}

/** Converts one photo at a time, to bound the memory of decoded bitmaps. */
export async function loadPhotoUris(
  services: DeviceServices,
  attachments: Attachment[],
  options: ProgressOptions,
): Promise<Map<string, string>> {
  const photos = attachments.filter(isSitePhoto);
  const photoUris = new Map<string, string>();
  for (const [index, photo] of photos.entries()) {
    const label = `Preparing photo ${index + 1} of ${photos.length}`;
    startStage(options, label, (PHOTO_PROGRESS_FRACTION * index) / photos.length);
    const uri = await loadImageUri(services, photo.filePath, 'jpeg', PHOTO_BOUNDS);
    if (uri) photoUris.set(photo.id, uri);
  }
  return photoUris;
}
