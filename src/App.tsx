import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SaveQueueProvider } from '@/components/autosave/SaveQueueProvider';
import { GradientBackground } from '@/components/common/GradientBackground';
import { AppErrorBoundary } from '@/components/errors/AppErrorBoundary';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { createQueryClient, useForegroundRefetch } from '@/hooks/queryClient';
import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import { StartedServicesContext } from '@/hooks/useServiceContext';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { DeviceServices } from '@/platform/DeviceServices';
import { StartupErrorScreen } from '@/screens/backup/StartupErrorScreen';

interface AppProps {
  deviceServices: DeviceServices;
}

export function App({ deviceServices }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  useForegroundRefetch();
  return (
    <DeviceServicesContext value={deviceServices}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <OverlayProvider>
            <StartupGate />
          </OverlayProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </DeviceServicesContext>
  );
}

function StartupGate() {
  const { data: context, error, refetch } = useStartup();
  if (error) return <StartupErrorScreen error={error} onRetry={() => void refetch()} />;
  // The gradient continues the native launch screen.
  if (!context) return <GradientBackground />;
  return (
    <StartedServicesContext value={context}>
      <SaveQueueProvider>
        <AppErrorBoundary>
          <RootNavigator />
        </AppErrorBoundary>
      </SaveQueueProvider>
    </StartedServicesContext>
  );
}
