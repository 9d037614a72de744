import { StyleSheet } from 'react-native';

import { CORNER } from '@/constants/tokens';
import { useFormats } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import type { FieldProps } from '@/hooks/use-schema-form';

import { AppText } from '../primitives/AppText';
import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';
import { FieldFrame } from './FieldFrame';

type Props = FieldProps<number[]> & { label: string; except?: number };

/** The whole week on one line, however narrow the phone or large the text. */
export function WeekdaysField({ label, except, value, onChange, error }: Props) {
  const formats = useFormats();
  const palette = usePalette();
  const days = formats.weekdays.filter((day) => day !== except);
  const toggle = (toggled: number) =>
    onChange(days.filter((day) => value.includes(day) !== (day === toggled)));

  return (
    <FieldFrame label={label} error={error}>
      <Inline gap={null} role="group" aria-label={label} style={{ columnGap: 2 }}>
        {days.map((day) => {
          const selected = value.includes(day);
          const look = {
            backgroundColor: palette[selected ? 'accent' : 'card'],
            borderColor: palette[selected ? 'accent' : 'line'],
          };
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-label={formats.weekday(day)}
              aria-checked={selected}
              onPress={() => toggle(day)}
              style={[styles.day, look]}
            >
              <AppText
                kind="tag"
                color={selected ? 'onAccent' : 'ink'}
                maxFontSizeMultiplier={1.25}
                numberOfLines={1}
                centred
              >
                {formats.weekday(day)}
              </AppText>
            </Tappable>
          );
        })}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, minWidth: 0, borderWidth: 1.5, borderRadius: CORNER.field },
});
