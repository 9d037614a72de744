import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type IconName } from '../primitives/Icon';
import { Stack } from '../primitives/Layout';
import { AppText } from '../primitives/AppText';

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
      <AppText kind="heading" role="heading" centred>
        {title}
      </AppText>
      <AppText color="quiet" centred>
        {body}
      </AppText>
      <Stack style={{ minWidth: 160, maxWidth: '100%' }}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  whole: { alignItems: 'center', paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xxxl },
  circle: {
    width: 72,
    height: 72,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
