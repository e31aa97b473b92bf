import { DeviceError } from '@/domain/errors';
import type { ImageConverter } from '@/platform/media';

import type { StandInFileStorage } from '../standIns/fileStorage';

export function createCanvasImageConverter(fileStorage: StandInFileStorage): ImageConverter {
  return {
    async convertImage({ sourcePath, format, quality, selectWidth }) {
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(new Blob([await fileStorage.readBytes(sourcePath)])).catch(
        (error: unknown) => {
          throw new DeviceError('UnreadableImage', `Cannot decode sourcePath=${sourcePath}`, { cause: error });
        },
      );
      const width = selectWidth({ width: bitmap.width, height: bitmap.height });
      const height = Math.max(1, Math.round((bitmap.height * width) / bitmap.width));

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error(`No 2D context for width=${width} and height=${height}`);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();

      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return { path: await fileStorage.createTemporaryFile(format === 'png' ? 'png' : 'jpg', bytes), width, height };
    },
  };
}
