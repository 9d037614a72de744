import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import type { EntryEditorProps } from '@/components/patterns/EntryList';
import { FormSheet } from '@/components/patterns/FormSheet';
import { CityField } from '@/features/places/components/CityField';
import type { Place } from '@/features/places/place.logic';
import { useToday } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { later, type DateRange } from '@/utils/dates';

import { timeOffFormSchema, tripFormSchema, type Trip } from '../availability.collection';

function RangeFields({
  form,
}: {
  form: {
    values: DateRange;
    set(range: Partial<DateRange>): void;
    errorOf(name: keyof DateRange): string | undefined;
  };
}) {
  const { from, to } = form.values;
  return (
    <FieldPair>
      <DateTimeField
        mode="date"
        label={text.availability.firstDay}
        value={from}
        onChange={(date) => form.set({ from: date, to: later(date, to) })}
        error={form.errorOf('from')}
      />
      <DateTimeField
        mode="date"
        label={text.availability.lastDay}
        value={to}
        onChange={(date) => form.set({ to: date })}
        error={form.errorOf('to')}
      />
    </FieldPair>
  );
}

export function TimeOffSheet({ entry, onSave, onClose }: EntryEditorProps<DateRange>) {
  const today = useToday();
  const form = useSchemaForm(entry ?? { from: today, to: today });
  return (
    <FormSheet
      title={text.availability.timeOff}
      form={form}
      schema={timeOffFormSchema(today)}
      onSave={onSave}
      onClose={onClose}
    >
      <RangeFields form={form} />
    </FormSheet>
  );
}

export function TripSheet({ entry, others, onSave, onClose }: EntryEditorProps<Trip>) {
  const today = useToday();
  const form = useSchemaForm<DateRange & { place: Place | null }>(
    entry ?? { from: today, to: today, place: null },
  );
  return (
    <FormSheet
      title={text.availability.trip}
      form={form}
      schema={tripFormSchema(others, today)}
      onSave={onSave}
      onClose={onClose}
    >
      <CityField label={text.places.city} {...form.field('place')} />
      <RangeFields form={form} />
    </FormSheet>
  );
}
