import { OneOfField } from '@/components/fields/ChoiceFields';
import { RemovableRow } from '@/components/fields/RemovableRow';
import { TextField } from '@/components/fields/TextField';
import type { EntryEditorProps } from '@/components/patterns/EntryList';
import { FormSheet } from '@/components/patterns/FormSheet';
import { AppText } from '@/components/primitives/AppText';
import { TimetableFields } from '@/features/jobs/components/TimetableFields';
import { useDatedForm } from '@/features/jobs/use-dated-form';
import { CityField } from '@/features/places/components/CityField';
import { PositionField } from '@/features/places/components/PositionField';
import { atCentreOf } from '@/features/places/place.logic';
import { useToday } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { fold } from '@/utils/fold';
import { groupBy } from '@/utils/lists';
import { reason } from '@/utils/schemas';

import { commitmentSchema, type Commitment } from '../availability.collection';

const MAX_EARLIER_STUDIOS = 8;

const formSchema = (today: string) =>
  commitmentSchema.refine(({ endDate }) => !endDate || endDate >= today, {
    path: ['endDate'],
    error: reason('alreadyOver'),
  });

/** Each studio that she has entered, the latest first, as she last entered it. */
const earlierStudios = (commitments: Commitment[]) =>
  [...groupBy([...commitments].reverse(), ({ label }) => fold(label))]
    .flatMap(([name, [latest]]) => (name && latest ? [latest] : []))
    .slice(0, MAX_EARLIER_STUDIOS);

export function CommitmentSheet({ entry, others, onSave, onClose }: EntryEditorProps<Commitment>) {
  const form = useSchemaForm<Commitment>(
    entry ?? { label: '', startDate: null, endDate: null, timetable: { weekly: [], skip: [] } },
  );
  const { label, place = null } = form.values;
  const dated = useDatedForm(form);
  const earlier = earlierStudios(others);

  return (
    <FormSheet
      title={text.availability.commitments}
      form={form}
      schema={formSchema(useToday())}
      onSave={onSave}
      onClose={onClose}
    >
      {earlier.length > 0 && (
        <OneOfField<string>
          label={text.availability.earlierStudios}
          options={earlier.map((one) => one.label)}
          labelOf={(name) => name}
          value={label}
          onChange={(name) =>
            form.set({ label: name, place: earlier.find((one) => one.label === name)?.place ?? null })
          }
        />
      )}
      <TextField label={text.availability.commitmentLabel} {...form.field('label')} />
      <TimetableFields form={dated} rhythms={['weekly', 'once']} mayBeOpen />
      <AppText color="quiet">{text.availability.pauseHint}</AppText>
      <RemovableRow
        name={text.availability.commitmentPlace}
        onRemove={place ? () => form.set({ place: null }) : undefined}
      >
        <CityField
          label={text.availability.commitmentCity}
          hint={text.availability.commitmentCityHint}
          value={place}
          onChange={(city) => form.set({ place: atCentreOf(city) })}
        />
      </RemovableRow>
      {place && (
        <PositionField
          label={text.sites.position}
          value={place}
          onChange={(pinned) => form.set({ place: pinned })}
        />
      )}
    </FormSheet>
  );
}
