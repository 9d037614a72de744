import { View } from 'react-native';

import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { Card } from '../primitives/Card';
import { Stack } from '../primitives/Layout';

export function Skeleton({ inset }: { inset?: boolean }) {
  const bar = { height: 14, borderRadius: CORNER.small, backgroundColor: usePalette().line };
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={text.common.loading}
      style={inset && { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm }}
    >
      {[1, 2, 3].map((card) => (
        <Card key={card}>
          {(['70%', '45%', '90%'] as const).map((width) => (
            <View key={width} style={[bar, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}
