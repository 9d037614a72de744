import { useState } from 'react';
import { z } from 'zod';

import { WeekdaysField } from '@/components/fields/WeekdaysField';
import { FormSheet } from '@/components/patterns/FormSheet';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { useFormats } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { weekdaySchema } from '@/utils/date-schemas';

import { windowsSchema, type Availability } from '../availability.collection';
import { describeWindows, weeklyWindows, withWindows } from '../hours.logic';
import { changeAvailability } from '../use-availability';
import { WindowsField } from './WindowsField';

const weekdayFormSchema = z.object({ windows: windowsSchema, copyTo: z.array(weekdaySchema) });

function WeekdaySheet({
  availability,
  weekday,
  onClose,
}: {
  availability: Availability;
  weekday: number;
  onClose(): void;
}) {
  const formats = useFormats();
  const form = useSchemaForm({ windows: weeklyWindows(availability.hours, weekday), copyTo: [] as number[] });

  function save({ windows, copyTo }: typeof form.values) {
    changeAvailability(availability, {
      hours: withWindows(availability.hours, [weekday, ...copyTo], windows),
    });
    onClose();
  }

  return (
    <FormSheet
      title={formats.longWeekday(weekday)}
      form={form}
      schema={weekdayFormSchema}
      onSave={save}
      onClose={onClose}
    >
      <WindowsField {...form.field('windows')} />
      <WeekdaysField label={text.availability.copyTo} except={weekday} {...form.field('copyTo')} />
    </FormSheet>
  );
}

export function WeeklyHours({ availability }: { availability: Availability }) {
  const formats = useFormats();
  const [editing, setEditing] = useState<number | null>(null);
  return (
    <Section title={text.availability.weeklyHours} hint={text.availability.weeklyHoursHint}>
      {formats.weekdays.map((day) => (
        <LinkRow
          key={day}
          title={formats.longWeekday(day)}
          detail={describeWindows(weeklyWindows(availability.hours, day), formats)}
          onPress={() => setEditing(day)}
        />
      ))}
      {editing !== null && (
        <WeekdaySheet availability={availability} weekday={editing} onClose={() => setEditing(null)} />
      )}
    </Section>
  );
}
