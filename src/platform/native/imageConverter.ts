import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { DeviceError } from '@/domain/errors';

import type { ImageConverter } from '../media';
import { toFilePath, toFileUri } from './fileUri';
import { mapDiskFullError } from './nativeErrors';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function decodeImage(context: ImageManipulatorContext, sourcePath: string): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new DeviceError('UnreadableImage', `Cannot decode sourcePath=${sourcePath}`, { cause: error });
  }
}

export const imageConverter: ImageConverter = {
  async convertImage({ sourcePath, format, quality, selectWidth }) {
    const context = ImageManipulator.manipulate(toFileUri(sourcePath));
    let image: ImageRef | undefined;
    try {
      image = await decodeImage(context, sourcePath);
      const width = selectWidth({ width: image.width, height: image.height });
      // `resize` also enlarges. It keeps the aspect ratio only when it receives one dimension.
      if (width < image.width) {
        const resizedImage = await context.resize({ width }).renderAsync();
        image.release();
        image = resizedImage;
      }
      const outputImage = image;
      const result = await mapDiskFullError(() =>
        outputImage.saveAsync({ format: SAVE_FORMATS[format], compress: quality }),
      );
      return { path: toFilePath(result.uri), width: result.width, height: result.height };
    } finally {
      // A decoded photo holds up to 200 MB of native memory, which the garbage collector may free late.
      image?.release();
      context.release();
    }
  },
};
