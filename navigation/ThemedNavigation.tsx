import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { PALETTES } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import type { Routes } from '@/screens/routes';

export function ThemedNavigation({ children, startOn }: PropsWithChildren<{ startOn?: keyof Routes }>) {
  const palette = usePalette();
  const colors = {
    primary: palette.accent,
    background: palette.ground,
    card: palette.card,
    text: palette.ink,
    border: palette.line,
    notification: palette.accent,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: palette === PALETTES.dark, colors }}
      initialState={startOn && { routes: [{ name: 'Home' }, { name: startOn }] }}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
