import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemedStatusBar } from './components/ThemedStatusBar';
import { ToastProvider } from './components/ToastProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { createQueryClient } from './hooks/queryClient';
import { NavigationRoot } from './navigation/NavigationRoot';
import { CrashBoundary } from './screens/startup/CrashBoundary';
import { LedgerProvider } from './screens/startup/LedgerProvider';
import type { Services } from './services/services';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ThemedStatusBar />
            <CrashBoundary crashReporter={services.crashReporter}>
              <LedgerProvider>
                <ToastProvider>
                  <NavigationRoot />
                </ToastProvider>
              </LedgerProvider>
            </CrashBoundary>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
