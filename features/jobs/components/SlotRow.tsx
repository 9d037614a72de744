import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { CORNER, SPACE } from '@/constants/tokens';
import { countClasses, isSubset } from '@/engine/class-sets';
import { spanOf, type ClassSet, type Slot } from '@/engine/classes';
import { useFormats } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { describeSlotDates } from '../class-labels.logic';
import { SlotDates, type ClassNote } from './SlotDates';

/** Every set here holds the one slot only. */
type Props = FieldProps<ClassSet> & {
  slot: Slot;
  available: ClassSet;
  zone: string;
  suggested: ClassSet;
  notes?: ClassNote[];
};

const BOXES = {
  all: { icon: 'checkbox', checked: true },
  some: { icon: 'checkbox-outline', checked: 'mixed' },
  none: { icon: 'square-outline', checked: false },
} as const;

function boxFor(value: ClassSet, available: ClassSet) {
  if (value.length === 0) return BOXES.none;
  return isSubset(available, value) ? BOXES.all : BOXES.some;
}

export function SlotRow({ slot, available, zone, suggested, notes, value, onChange }: Props) {
  const formats = useFormats();
  const palette = usePalette();
  const [showsDates, setShowsDates] = useState(false);
  const words = text.timetable;

  const isWeekly = countClasses(available) !== 1;
  const time = formats.time(slot.at);
  const name = isWeekly ? words.every(slot.day, time) : `${formats.day(spanOf(available).from)}, ${time}`;
  const { icon, checked } = boxFor(value, available);
  const dates = isWeekly ? [describeSlotDates(checked ? value : available, formats)] : [];
  const detail = [text.common.minutes(slot.minutes), ...dates].join(' · ');
  const warnings = notes?.map(({ label, classes }) =>
    isSubset(available, classes) ? label : words.noteOnSome(label, describeSlotDates(classes, formats)),
  );
  const fit = warnings && (warnings.join('\n') || text.fit.slotFits);

  function toggle() {
    if (checked) onChange([]);
    else onChange(suggested.length > 0 ? suggested : available);
  }

  return (
    <Stack
      gap={null}
      testID="slot"
      style={[styles.row, { borderColor: checked ? palette.accent : palette.line }]}
    >
      <Inline gap={null}>
        <Tappable
          role="checkbox"
          aria-label={name}
          aria-checked={checked}
          accessibilityHint={[detail, fit].join('\n')}
          onPress={toggle}
          style={styles.main}
        >
          <Inline gap="md">
            <Icon name={icon} size={24} color={checked ? 'accent' : 'quiet'} />
            <Stack gap={null} grow>
              <AppText kind="strong">{name}</AppText>
              <AppText color="quiet">{detail}</AppText>
              {fit ? (
                <AppText kind="tag" color={warnings.length > 0 ? 'warning' : 'accent'}>
                  {fit}
                </AppText>
              ) : null}
            </Stack>
          </Inline>
        </Tappable>
        {isWeekly && (
          <Tappable
            aria-label={words.datesOf(name)}
            aria-expanded={showsDates}
            onPress={() => setShowsDates(!showsDates)}
            style={styles.expander}
          >
            <AppText kind="tag" color="accent">
              {words.dates}
            </AppText>
            <Icon name={showsDates ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
          </Tappable>
        )}
      </Inline>
      {showsDates && (
        <SlotDates available={available} zone={zone} notes={notes} value={value} onChange={onChange} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1.5, borderRadius: CORNER.field },
  main: { flex: 1, paddingVertical: SPACE.sm, paddingLeft: SPACE.md },
  expander: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: SPACE.md },
});
