import { useState } from 'react';

import { AnyOfField, OneOfField } from '@/components/fields/ChoiceFields';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';
import { useFormats } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { addDays } from '@/utils/dates';
import { unique } from '@/utils/lists';

type Day = keyof typeof text.cover.days;

export function CoverDateField({ today, value, onChange, error }: FieldProps<string> & { today: string }) {
  const formats = useFormats();
  const dates = { today, tomorrow: addDays(today, 1) };
  const [wantsOther, setWantsOther] = useState(false);
  const near = (['today', 'tomorrow'] as const).find((day) => dates[day] === value);
  const chosen = wantsOther || !near ? 'other' : near;

  function choose(day: Day) {
    setWantsOther(day === 'other');
    if (day !== 'other') onChange(dates[day]);
  }

  return (
    <>
      <OneOfField<Day>
        label={chosen === 'other' ? text.timetable.rhythm : formats.longDay(value)}
        options={['today', 'tomorrow', 'other']}
        labelOf={(day) => text.cover.days[day]}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'other' && (
        <DateTimeField mode="date" label={text.common.date} value={value} onChange={onChange} error={error} />
      )}
    </>
  );
}

type TimesProps = FieldProps<string[]> & { usual: string[]; zoneNote: string | null };

export function CoverTimesField({ usual, zoneNote, value, onChange, error }: TimesProps) {
  const formats = useFormats();
  // Undefined until she asks for a time of her own, and null until she has given one.
  const [other, setOther] = useState<string | null>();

  function changeOther(time: string) {
    onChange(unique([...value.filter((at) => at !== other), time]).sort());
    setOther(time);
  }

  return (
    <Stack gap="xs">
      <AnyOfField
        label={text.cover.times}
        hint={zoneNote}
        options={unique([...usual, ...value]).sort()}
        labelOf={formats.time}
        value={value}
        onChange={onChange}
        error={error}
      />
      {other === undefined ? (
        <Button look="bare" icon="add" label={text.cover.otherTime} onPress={() => setOther(null)} />
      ) : (
        <DateTimeField mode="time" label={text.cover.startsAt} value={other} onChange={changeOther} />
      )}
    </Stack>
  );
}
