import sharp from 'sharp';

import { DeviceError } from '@/domain/errors';
import type { ImageConversion } from '@/platform/media';

import type { StandInFileStorage } from '../../dev/standIns/fileStorage';

async function encodeImage(bytes: Uint8Array, { sourcePath, format, quality, selectWidth }: ImageConversion) {
  try {
    const image = sharp(bytes).autoOrient();
    const { width, height } = (await image.metadata()).autoOrient;
    image.resize({ width: selectWidth({ width, height }) });
    // Transparent pixels become black in a JPEG, as on Android.
    const encoder = format === 'png' ? image.png() : image.jpeg({ quality: Math.round(quality * 100) });
    return await encoder.toBuffer({ resolveWithObject: true });
  } catch (error) {
    throw new DeviceError('UnreadableImage', `Cannot convert sourcePath=${sourcePath}`, { cause: error });
  }
}

export function createFakeImageConverter(fileStorage: StandInFileStorage) {
  const decodings: { sourceBytes: Uint8Array; imageBytes: Uint8Array }[] = [];
  return {
    /** sharp has no HEIC decoder. A file that equals `sourceBytes` is decoded as the JPEG or PNG `imageBytes`. */
    registerDecoding(sourceBytes: Uint8Array, imageBytes: Uint8Array): void {
      decodings.push({ sourceBytes, imageBytes });
    },

    async convertImage(conversion: ImageConversion) {
      const bytes = await fileStorage.readBytes(conversion.sourcePath);
      const decoding = decodings.find(({ sourceBytes }) => Buffer.compare(sourceBytes, bytes) === 0);
      const { data, info } = await encodeImage(decoding?.imageBytes ?? bytes, conversion);
      const path = await fileStorage.createTemporaryFile(conversion.format === 'png' ? 'png' : 'jpg', data);
      return { path, width: info.width, height: info.height };
    },
  };
}
