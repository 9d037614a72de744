import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { Palette } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

export function Icon({
  name,
  size = 20,
  color = 'quiet',
}: {
  name: IconName;
  size?: number;
  color?: keyof Palette;
}) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
