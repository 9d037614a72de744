import { useState } from 'react';

import { AnyOfField } from '@/components/fields/ChoiceFields';
import { PickerField } from '@/components/fields/PickerField';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { type Dated, datesOf } from '@/engine/timetable';
import { useFormats, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';
import { datesIn, later, sharedRange, weekdayOf, weeksFrom } from '@/utils/dates';

export function SkippedDates({ dated, onChange }: { dated: Dated; onChange(skip: string[]): void }) {
  const formats = useFormats();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const { weekly = [], skip = [] } = dated.timetable ?? {};
  const dates = datesOf(dated);
  const classDates = datesIn(sharedRange(dates, weeksFrom(later(dates.from, today), 53))).filter((date) =>
    weekly.some(({ day }) => day === weekdayOf(date)),
  );
  const close = () => setOpen(false);

  return (
    <>
      <PickerField
        label={text.timetable.skipped}
        shown={skip.map(formats.day).join(', ') || null}
        placeholder={text.common.none}
        icon="calendar-clear-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={text.timetable.skipped}
          onClose={close}
          actions={<Button label={text.common.done} onPress={close} grow />}
        >
          <AnyOfField
            label={text.timetable.skipHint}
            options={[...new Set([...skip, ...classDates])].sort()}
            labelOf={formats.day}
            value={skip}
            onChange={onChange}
          />
        </Sheet>
      )}
    </>
  );
}
