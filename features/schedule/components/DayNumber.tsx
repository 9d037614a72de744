import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';

export function DayNumber({ date, selected, muted }: { date: string; selected: boolean; muted?: boolean }) {
  const palette = usePalette();
  const ring = {
    borderColor: date === useToday() ? palette.accent : 'transparent',
    backgroundColor: selected ? palette.accent : 'transparent',
  };
  const color = muted ? 'quiet' : 'ink';
  return (
    <View style={[styles.circle, ring]}>
      <AppText
        kind={muted ? 'body' : 'strong'}
        color={selected ? 'onAccent' : color}
        maxFontSizeMultiplier={1.25}
      >
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
