import { queryOptions, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { SettingsStorage } from '@/platform/storage';

import { useDeviceServices } from './useDeviceServices';

/** Values that belong to this device, so backups leave them out. */
export const DEVICE_SETTING_KEYS = [
  'disclaimerAcceptedAt',
  'microphoneRefusedAt',
  'onlineDictationConsentedAt',
  'backupReminderDismissedAt',
  'interruptedEvidenceForm',
] as const;
type DeviceSettingKey = (typeof DEVICE_SETTING_KEYS)[number];

export function getDeviceSettingQuery(settingsStorage: SettingsStorage, key: DeviceSettingKey) {
  return queryOptions({
    queryKey: ['deviceSetting', key],
    queryFn: () => settingsStorage.getItem(key),
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/** Returns the value and a setter, which removes the setting for null. Startup loads them, so this never suspends. */
export function useDeviceSetting(key: DeviceSettingKey): [string | null, (value: string | null) => Promise<void>] {
  const { settingsStorage } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data } = useSuspenseQuery(getDeviceSettingQuery(settingsStorage, key));

  const setValue = useCallback(
    async (value: string | null) => {
      await (value === null ? settingsStorage.removeItem(key) : settingsStorage.setItem(key, value));
      queryClient.setQueryData(getDeviceSettingQuery(settingsStorage, key).queryKey, value);
    },
    [key, queryClient, settingsStorage],
  );

  return [data, setValue];
}
