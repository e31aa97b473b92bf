import { skipToken, useQuery } from '@tanstack/react-query';

import { resolveStoredPath } from '@/services/files/paths';

import { useDeviceServices } from '../useDeviceServices';

/** Queries the `Image` source URI of the absolute `path`. */
export function useImageUriQuery(path: string | null) {
  const { fileStorage } = useDeviceServices();
  return useQuery({
    queryKey: ['imageUri', path],
    queryFn: path === null ? skipToken : () => fileStorage.getImageUri(path),
    staleTime: 'static',
  });
}

/** Returns the `Image` source URI of a stored file, once it has loaded. */
export function useImageUri(relativePath: string | null): string | undefined {
  const { fileStorage } = useDeviceServices();
  return useImageUriQuery(relativePath === null ? null : resolveStoredPath(fileStorage, relativePath)).data;
}
