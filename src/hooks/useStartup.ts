import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DeviceServices } from '@/platform/DeviceServices';
import type { ServiceContext } from '@/services/context';
import { deleteStaleFiles } from '@/services/files/fileCleanup';
import { startServices } from '@/services/startServices';

import { getCompanyQuery } from './useCompany';
import { useDeviceServices } from './useDeviceServices';
import { DEVICE_SETTING_KEYS, getDeviceSettingQuery } from './useDeviceSetting';

/** Keeps the directory scan out of the way of the first screen. */
const FILE_CLEANUP_DELAY_MS = 5000;

async function startApp(deviceServices: DeviceServices, queryClient: QueryClient): Promise<ServiceContext> {
  await Promise.all(
    DEVICE_SETTING_KEYS.map((key) =>
      queryClient.fetchQuery(getDeviceSettingQuery(deviceServices.settingsStorage, key)),
    ),
  );
  const context = await startServices(deviceServices);
  try {
    await queryClient.fetchQuery(getCompanyQuery(context.database));
  } catch (error) {
    await context.database.destroy();
    throw error;
  }
  return context;
}

/** Opens the database and loads what the first screen needs. `refetch` retries after a failure. */
export function useStartup(): UseQueryResult<ServiceContext> {
  const deviceServices = useDeviceServices();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: ({ client }) => startApp(deviceServices, client),
    staleTime: 'static',
    structuralSharing: false,
  });
  const context = startup.data;

  useEffect(() => {
    if (!context) return;
    // A failed cleanup loses nothing, and the next launch repeats it.
    const timer = setTimeout(() => deleteStaleFiles(context).catch(() => undefined), FILE_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [context]);

  return startup;
}
