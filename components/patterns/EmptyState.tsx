import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from '../primitives/Icon';
import { Stack } from '../primitives/Layout';
import { Words } from '../primitives/Words';

export function EmptyState({
  icon,
  title,
  body,
  children,
}: PropsWithChildren<{ icon: IconName; title: string; body: string }>) {
  return (
    <Stack style={styles.whole}>
      <View style={[styles.circle, { backgroundColor: usePalette().accentTint }]}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Words kind="heading" role="heading" centred>
        {title}
      </Words>
      <Words color="quiet" centred>
        {body}
      </Words>
      <Stack style={{ minWidth: 160, maxWidth: '100%' }}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  whole: { alignItems: 'center', paddingHorizontal: SPACE.wide, paddingVertical: SPACE.vast },
  circle: {
    width: 72,
    height: 72,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
