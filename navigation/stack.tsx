import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CrashGuard } from '@/components/patterns/CrashGuard';
import type { Routes } from '@/screens/routes';

export const RouteStack = createNativeStackNavigator<Routes>();

/**
 * Screens draw their own titles, and a crash in one leaves the others standing.
 * Another job or person starts a screen afresh, so that nothing typed for one is shown for the next. That is done
 * with a key and not with `getId`, which reorders the stack, and so freezes react-native-screens.
 */
export function GuardedStack({ children }: { children: ReactNode }) {
  return (
    <RouteStack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children: screen, navigation, route }) => (
        <CrashGuard
          key={route.name === 'Home' ? null : JSON.stringify(route.params)}
          onLeave={navigation.canGoBack() ? navigation.goBack : undefined}
        >
          {screen}
        </CrashGuard>
      )}
    >
      {children}
    </RouteStack.Navigator>
  );
}
