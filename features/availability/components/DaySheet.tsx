import { z } from 'zod';

import { FormSheet } from '@/components/patterns/FormSheet';
import { Button } from '@/components/primitives/Button';
import type { TimeWindow } from '@/engine/schedule';
import { useFormats } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { weekdayOf } from '@/utils/dates';

import { windowsSchema, type Availability } from '../availability.collection';
import { describeWindows, joinWindows, weeklyWindows } from '../hours.logic';
import { changeAvailability } from '../use-availability';
import { WindowsField } from './WindowsField';

const dayFormSchema = z.object({ windows: windowsSchema });

type Props = {
  availability: Availability;
  date: string;

  onClose(): void;
};

/** Changes one date's hours. */
export function DaySheet({ availability, date, onClose }: Props) {
  const formats = useFormats();
  const { hours, overrides } = availability;
  const usual = weeklyWindows(hours, weekdayOf(date));

  const saved = overrides.find((override) => override.date === date)?.windows ?? usual;
  const form = useSchemaForm({ windows: saved });
  const isUsual = (windows: TimeWindow[]) =>
    describeWindows(joinWindows(windows), formats) === describeWindows(usual, formats);

  function save({ windows }: typeof form.values) {
    changeAvailability(availability, {
      overrides: [
        ...overrides.filter((override) => override.date !== date),
        ...(isUsual(windows) ? [] : [{ date, windows }]),
      ],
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
      <WindowsField {...form.field('windows')} />
      {!isUsual(form.values.windows) && (
        <Button
          look="bare"
          label={text.availability.backToUsual}
          onPress={() => form.set({ windows: usual })}
        />
      )}
    </FormSheet>
  );
}
