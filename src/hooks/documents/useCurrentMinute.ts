import { useSyncExternalStore } from 'react';

import { useDeviceServices } from '../useDeviceServices';

const MINUTE_MS = 60_000;

function subscribeToMinutes(onChange: () => void): () => void {
  const interval = setInterval(onChange, MINUTE_MS);
  return () => clearInterval(interval);
}

/** Returns the start of the current minute, and re-renders the caller once a minute. */
export function useCurrentMinute(): Date {
  const { getCurrentTime } = useDeviceServices();
  const minuteCount = useSyncExternalStore(subscribeToMinutes, () =>
    Math.floor(getCurrentTime().getTime() / MINUTE_MS),
  );
  return new Date(minuteCount * MINUTE_MS);
}
