import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local data changes only through the app, so it is never stale until a write invalidates it. Unobserved data
      // is dropped, so that a screen never opens on an outdated copy.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

/** Makes `refetchOnWindowFocus` mean a return to the foreground. */
export function useForegroundRefetch(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
