import { View } from 'react-native';

import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './AppText';

export const badgeLabel = (count: number) => (count > 99 ? '99+' : String(count));

export function CountBadge({ count }: { count: number }) {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View
      style={{
        minWidth: 20,
        paddingHorizontal: 6,
        paddingVertical: 1.5,
        borderRadius: CORNER.pill,
        backgroundColor: palette.accent,
      }}
    >
      <AppText kind="tag" color="onAccent" centred maxFontSizeMultiplier={1.3}>
        {badgeLabel(count)}
      </AppText>
    </View>
  );
}
