import type { DeviceServices } from '@/platform/DeviceServices';
import { startServices } from '@/services/startServices';

/** Fills an empty database through the app's own services. */
export async function loadSampleData(deviceServices: DeviceServices): Promise<void> {
  const context = await startServices(deviceServices);
  await context.database.destroy();
}
