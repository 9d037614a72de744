import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/tokens';

export const usePalette = () => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
