import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';

import { PALETTES } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import type { Routes } from '@/screens/routes';

/** A change of language draws every screen again, and leaves the user where she was. */
export function ThemedNavigation({ children, startOn }: PropsWithChildren<{ startOn?: keyof Routes }>) {
  const palette = usePalette();
  const [state, setState] = useState<InitialState | undefined>(
    startOn && { routes: [{ name: 'Home' }, { name: startOn }] },
  );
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
      key={useLanguage()}
      theme={{ ...DefaultTheme, dark: palette === PALETTES.dark, colors }}
      initialState={state}
      onStateChange={setState}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
