import { skipToken, useQuery } from '@tanstack/react-query';

import { resolveStoredPath } from '@/services/files/paths';

import { useDeviceServices } from '../useDeviceServices';

/** Returns the `Image` source URI of a stored file, once it has loaded. */
export function useImageUri(relativePath: string | null): string | undefined {
  const { fileStorage } = useDeviceServices();
  return useQuery({
    queryKey: ['imageUri', relativePath],
    queryFn:
      relativePath === null ? skipToken : () => fileStorage.getImageUri(resolveStoredPath(fileStorage, relativePath)),
    staleTime: 'static',
  }).data;
}
