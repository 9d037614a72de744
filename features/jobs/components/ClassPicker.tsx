import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Inline, Stack } from '@/components/primitives/Layout';
import { intersect, normalize, slotsOf, subtract, union } from '@/engine/class-sets';
import { ofSlot, slotKey, type ClassSet, type Slot } from '@/engine/classes';
import { useFormats } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { describeAmount, zoneNoteFor } from '../class-labels.logic';
import type { ClassNote } from './SlotDates';
import { SlotRow } from './SlotRow';

type Props = FieldProps<ClassSet> & {
  available: ClassSet;
  zone: string;
  /** What ticking a slot ticks, when that is not all of it. */
  suggested?: ClassSet;
  /** What speaks against some of the classes. When given, a slot with none is said to fit. */
  notes?: ClassNote[];
};

/** One row for each weekly slot, with its dates behind it. */
export function ClassPicker({ available, zone, value, onChange, suggested = available, notes }: Props) {
  const formats = useFormats();
  const slots = formats.weekdays.flatMap((weekday) =>
    slotsOf(available.filter(({ day }) => day === weekday)),
  );

  function slotRow(slot: Slot) {
    const classes = normalize(ofSlot(available, slot));
    const ownNotes = notes
      ?.map((note) => ({ ...note, classes: intersect(ofSlot(note.classes, slot), classes) }))
      .filter((note) => note.classes.length > 0);
    return (
      <SlotRow
        key={slotKey(slot)}
        slot={slot}
        available={classes}
        zone={zone}
        suggested={ofSlot(suggested, slot)}
        notes={ownNotes}
        value={ofSlot(value, slot)}
        onChange={(ticked) => onChange(union(subtract(value, classes), ticked))}
      />
    );
  }

  return (
    <Stack gap="sm">
      <Inline>
        <AppText kind="strong" accessibilityLiveRegion="polite" grow>
          {text.timetable.ticked(describeAmount(value))}
        </AppText>
        {slots.length > 1 && (
          <Button
            look="bare"
            label={value.length > 0 ? text.timetable.selectNone : text.timetable.selectAll}
            onPress={() => onChange(value.length > 0 ? [] : available)}
          />
        )}
      </Inline>
      <Fact icon="globe-outline">{zoneNoteFor(available, zone, formats)}</Fact>
      {slots.map(slotRow)}
    </Stack>
  );
}
