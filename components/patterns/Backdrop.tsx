import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, CORNER } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

export function Backdrop({
  children,
  clearOfHomeBar = true,
  testID,
}: PropsWithChildren<{ clearOfHomeBar?: boolean; testID?: string }>) {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: clearOfHomeBar ? bottom : 0,
  };
  return (
    <View testID={testID} style={[insets, { flex: 1, backgroundColor: palette.ground }]}>
      <View style={[StyleSheet.absoluteFill, styles.clip]}>
        <View
          style={[
            styles.circle,
            { width: 300, height: 300, top: -90, left: -120, backgroundColor: palette.upperCircle },
          ]}
        />
        <View
          style={[
            styles.circle,
            { width: 340, height: 340, bottom: -100, right: -140, backgroundColor: palette.lowerCircle },
          ]}
        />
      </View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: CORNER.pill, opacity: 0.6 },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
});
