import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import type { FieldProps } from '@/hooks/use-schema-form';

import { Caption } from '../primitives/Caption';
import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';
import { FieldFrame } from './FieldFrame';

export function SwitchField({
  label,
  hint,
  value,
  onChange,
  error,
}: FieldProps<boolean> & { label: string; hint?: string }) {
  const palette = usePalette();
  // Drawn here so that the whole row is one control, which the platform's switch cannot sit inside.
  const track = {
    backgroundColor: value ? palette.accent : palette.outline,
    alignItems: value ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <FieldFrame error={error}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={hint}
        onPress={() => onChange(!value)}
      >
        <Inline gap="snug">
          <Caption title={label} detail={hint} />
          <View style={[styles.track, track]}>
            <View style={[styles.thumb, { backgroundColor: palette.card }]} />
          </View>
        </Inline>
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: CORNER.pill },
  thumb: { width: 24, height: 24, borderRadius: CORNER.pill },
});
