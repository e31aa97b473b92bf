import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local data changes only through the app, so it is never stale until a write invalidates it. Unobserved data
      // is dropped, so that a screen never opens on an outdated copy.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}
