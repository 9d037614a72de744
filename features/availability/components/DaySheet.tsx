import { z } from 'zod';

import { SwitchField } from '@/components/fields/SwitchField';
import { FormSheet } from '@/components/patterns/FormSheet';
import { Button } from '@/components/primitives/Button';
import type { TimeWindow } from '@/engine/schedule';
import { useFormats } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { inRange, weekdayOf } from '@/utils/dates';

import { windowsSchema, type Availability } from '../availability.collection';
import { describeWindows, weeklyWindows, withoutDayOff } from '../hours.logic';
import { changeAvailability } from '../use-availability';
import { WindowsField } from './WindowsField';

const dayFormSchema = z.object({ windows: windowsSchema, off: z.boolean() });

type Props = {
  availability: Availability;
  date: string;

  onClose(): void;
};

/** Changes one date's hours, or takes it off. */
export function DaySheet({ availability, date, onClose }: Props) {
  const formats = useFormats();
  const { hours, overrides, timeOff } = availability;
  const usual = weeklyWindows(hours, weekdayOf(date));
  const wasOff = timeOff.some((range) => inRange(date, range));
  const saved = overrides.find((override) => override.date === date)?.windows ?? usual;
  const form = useSchemaForm({ windows: saved, off: wasOff });
  const isUsual = (windows: TimeWindow[]) =>
    describeWindows(windows, formats) === describeWindows(usual, formats);

  function save({ windows, off }: typeof form.values) {
    const day = { from: date, to: date };
    const changedTimeOff = off ? [...timeOff, day] : withoutDayOff(timeOff, date);
    changeAvailability(availability, {
      overrides: [
        ...overrides.filter((override) => override.date !== date),
        ...(isUsual(windows) ? [] : [{ date, windows }]),
      ],
      timeOff: off === wasOff ? timeOff : changedTimeOff,
    });
    onClose();
  }

  return (
    <FormSheet
      title={formats.longDay(date)}
      form={form}
      schema={dayFormSchema}
      onSave={save}
      onClose={onClose}
    >
      <SwitchField
        label={text.availability.dayOff}
        value={form.values.off}
        onChange={(off) => form.set({ off, windows: saved })}
      />
      {!form.values.off && <WindowsField {...form.field('windows')} />}
      {!form.values.off && !isUsual(form.values.windows) && (
        <Button
          look="bare"
          label={text.availability.backToUsual}
          onPress={() => form.set({ windows: usual })}
        />
      )}
    </FormSheet>
  );
}
