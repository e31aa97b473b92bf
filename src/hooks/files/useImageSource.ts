import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';

import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { FileStorage } from '@/platform/storage';

import { useDeviceServices } from '../useDeviceServices';

async function loadImageSource(fileStorage: FileStorage, path: string): Promise<{ uri: string; size: Size }> {
  try {
    const uri = await fileStorage.getImageUri(path);
    const size = await new Promise<Size>((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    );
    return { uri, size };
  } catch (cause) {
    const userMessage = 'This image could not be read. Add it again, or restore a backup.';
    throw new AppError(`Cannot load the image at path=${path}`, userMessage, { cause });
  }
}

/** Queries the URI and the dimensions of the image at the absolute `path`. */
export function useImageSource(path: string) {
  const { fileStorage } = useDeviceServices();
  return useQuery({
    queryKey: ['imageSource', path],
    queryFn: () => loadImageSource(fileStorage, path),
    staleTime: 'static',
  });
}
