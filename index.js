import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeDeviceServices } from '@/platform/native/createNativeDeviceServices';

const deviceServices = createNativeDeviceServices();

function NativeApp() {
  return <App deviceServices={deviceServices} />;
}

registerRootComponent(NativeApp);
