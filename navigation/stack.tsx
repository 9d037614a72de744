import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CrashGuard } from '@/components/patterns/CrashGuard';
import type { Routes } from '@/screens/routes';

export const RouteStack = createNativeStackNavigator<Routes>();

/** Screens draw their own titles, and a crash in one leaves the others standing. */
export function GuardedStack({ children }: { children: ReactNode }) {
  return (
    <RouteStack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children: screen, navigation }) => (
        <CrashGuard onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>{screen}</CrashGuard>
      )}
    >
      {children}
    </RouteStack.Navigator>
  );
}
