import { Appearance } from 'react-native';
import { create } from 'zustand';

import { PALETTES } from '@/constants/tokens';

const systemPalette = () => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// One listener for the whole app. With one in each component, the web build leaves some in the old scheme.
export const usePalette = create(systemPalette);
Appearance.addChangeListener(() => usePalette.setState(systemPalette(), true));
