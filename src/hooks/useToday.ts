import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { CalendarDate } from '@/domain/dates';
import { getToday } from '@/services/context';

import { useDeviceServices } from './useDeviceServices';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Re-renders the caller when the app returns to the foreground on a new day. */
export function useToday(): CalendarDate {
  const deviceServices = useDeviceServices();
  return useSyncExternalStore(subscribeToAppState, () => getToday(deviceServices));
}
