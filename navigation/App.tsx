import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/patterns/CrashGuard';
import { OverlayHost } from '@/components/patterns/OverlayHost';
import { followSession } from '@/features/account/session-store';
import { followLinks } from '@/features/links/link-store';
import { useRunningClock } from '@/hooks/use-clock';
import { watchConnectivity } from '@/services/connectivity';
import { queryClient } from '@/services/query-cache';

import { SessionGate } from './SessionGate';

export function App() {
  useEffect(() => watchConnectivity(), []);
  useEffect(() => followSession(), []);
  useEffect(() => followLinks(), []);
  useRunningClock();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <OverlayHost id="app">
              <CrashGuard>
                <SessionGate />
              </CrashGuard>
            </OverlayHost>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
