import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from '@/device/types';
import { ServicesContext, type Services } from '@/hooks/use-services';

import { CrashScreen } from './crash-screen';
import { createServices } from './create-services';
import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';

export function createApp(device: Device): { App: ComponentType; services: Services } {
  const services = createServices(device);
  return { App: () => <Root services={services} />, services };
}

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={services.device.system.hideSplash}
              >
                <RootNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
