import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import type { DeviceServices } from '@/platform/DeviceServices';
import { startServices } from '@/services/startServices';

import { addFaults } from './browser/addFaults';
import { createBrowserDeviceServices } from './browser/createBrowserDeviceServices';
import { loadSampleData } from './sampleData/loadSampleData';

/** react-native-web logs these for code that is correct on a phone. */
const IGNORED_WARNINGS = ['Animated: `useNativeDriver` is not supported', 'props.pointerEvents is deprecated'];

function ignoreRendererWarnings(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]) => {
    if (!IGNORED_WARNINGS.some((prefix) => String(values[0]).startsWith(prefix))) logWarning(...values);
  };
}

async function fetchSampleFile(fileName: string): Promise<Uint8Array> {
  const response = await fetch(new URL(`./sampleData/files/${fileName}`, import.meta.url));
  return new Uint8Array(await response.arrayBuffer());
}

async function hasRecords(deviceServices: DeviceServices): Promise<boolean> {
  const { database } = await startServices(deviceServices);
  const documentRow = await database.selectFrom('documents').select('id').limit(1).executeTakeFirst();
  const workerRow = await database.selectFrom('workers').select('id').limit(1).executeTakeFirst();
  await database.destroy();
  return documentRow !== undefined || workerRow !== undefined;
}

export async function renderApp(rootElement: HTMLElement, options: { loadsSampleData: boolean }): Promise<void> {
  ignoreRendererWarnings();
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map((font) => font.load()));

  const deviceServices = await createBrowserDeviceServices();
  if (options.loadsSampleData && !(await hasRecords(deviceServices)))
    await loadSampleData(deviceServices, fetchSampleFile);
  createRoot(rootElement).render(<App deviceServices={addFaults(deviceServices)} />);
}
