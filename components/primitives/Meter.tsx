import { View } from 'react-native';

import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Stack } from './Layout';
import { AppText } from './AppText';

export function Meter({ label, value, max }: { label: string; value: number; max: number }) {
  const palette = usePalette();
  const share = max > 0 ? Math.min(1, value / max) : 0;
  return (
    <Stack gap="xs">
      <AppText kind="tag" color={value > max ? 'warning' : 'quiet'}>
        {label}
      </AppText>
      <View
        aria-hidden
        style={{ borderRadius: CORNER.pill, overflow: 'hidden', backgroundColor: palette.line }}
      >
        <View
          style={{
            height: 6,
            width: `${share * 100}%`,
            backgroundColor: value > max ? palette.warning : palette.accent,
          }}
        />
      </View>
    </Stack>
  );
}
