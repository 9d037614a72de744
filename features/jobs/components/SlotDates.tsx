import { useState } from 'react';

import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { subtract, union } from '@/engine/class-sets';
import {
  classesIn,
  hasClass,
  setOfClass,
  settledDate,
  type ClassSet,
  type ClassTime,
} from '@/engine/classes';
import { useFormats, useNow } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { addDays, earlier, lastAllowedDate, OPEN_START } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

const DATES_AT_ONCE = 12;

export type ClassNote = { label: string; classes: ClassSet };

type Props = FieldProps<ClassSet> & { available: ClassSet; zone: string; notes?: ClassNote[] };

/** The dates of one weekly slot, for making exceptions. */
export function SlotDates({ available, zone, notes = [], value, onChange }: Props) {
  const formats = useFormats();
  const [shown, setShown] = useState(DATES_AT_ONCE);
  const lastDate = addDays(settledDate(available), 7 * (shown + 1));
  const range = { from: OPEN_START, to: earlier(lastDate, lastAllowedDate(useNow())) };
  const classes = classesIn(available, zone, range).sort(byStart);

  function dateChip(time: ClassTime) {
    const ticked = hasClass(value, time);
    const warnings = notes.filter((note) => hasClass(note.classes, time)).map(({ label }) => label);
    return (
      <Chip
        key={time.date}
        role="checkbox"
        label={[formats.shortDate(time.date), ...warnings.slice(0, 1)].join(' · ')}
        spokenLabel={[formats.day(time.date), formats.time(time.at), ...warnings].join(', ')}
        selected={ticked}
        onPress={() => onChange((ticked ? subtract : union)(value, setOfClass(time)))}
      />
    );
  }

  return (
    <Inline wrap gap="xs" style={{ padding: SPACE.sm, paddingTop: 0 }}>
      {classes.slice(0, shown).map(dateChip)}
      {classes.length > shown && (
        <Button
          look="bare"
          label={text.timetable.laterDates}
          onPress={() => setShown(shown + DATES_AT_ONCE)}
        />
      )}
    </Inline>
  );
}
