import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SHADOW, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Tappable, type TappableProps } from './Tappable';

type Props = PropsWithChildren<
  Pick<TappableProps, 'onPress' | 'onLongPress' | 'testID' | 'style' | 'accessibilityHint'>
>;

export function Card({ children, testID, style: overrides, ...press }: Props) {
  const palette = usePalette();
  const style = [styles.card, { backgroundColor: palette.card, borderColor: palette.line }, overrides];
  if (press.onPress)
    return (
      <Tappable {...press} testID={testID} style={style}>
        {children}
      </Tappable>
    );
  return (
    <View testID={testID} style={style}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER.card,
    borderWidth: 1,
    boxShadow: SHADOW.resting,
  },
});
