import { z } from 'zod';

import { OneOfField } from '@/components/fields/ChoiceFields';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { APPARATUS, JOB_TYPES } from '@/constants/teaching';
import { countryMeantBy, searchCountries } from '@/features/places/areas.logic';
import { CountryChip, CountryField } from '@/features/places/components/CountryField';
import { RADII_KM } from '@/features/places/place.logic';
import type { Around, Origin } from '@/features/places/use-origin';
import { useFormats, useToday } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { addMonths, monthOf } from '@/utils/dates';
import { unique } from '@/utils/lists';
import { refuseField } from '@/utils/schemas';

import { NEARBY_KM, resetFilters, setFilters, useFilters } from '../filters-store';
import { AroundField } from './AroundField';

export type OptionalFilter =
  'type' | 'country' | 'month' | 'certification' | 'relocates' | 'fitsOnly' | 'hideUnderpaid';

export const radiusLabel = (km: number | null) => (km ? text.places.km(km) : text.filters.worldwide);

const MONTHS_OFFERED = 12;

const typedCountrySchema = z.object({
  typedCountry: z.string().superRefine((typed, context) => {
    if (typed.trim() && !countryMeantBy(typed))
      refuseField(context, [], searchCountries(typed).length > 0 ? 'whichCountry' : 'noSuchCountry');
  }),
});

type Props = { origin: Origin; offered: OptionalFilter[]; onClose(): void };

export function FilterSheet({ origin, offered, onClose }: Props) {
  const formats = useFormats();
  const thisMonth = monthOf(useToday()).from;
  // Applied on closing, so that trying out filters reads nothing.
  const form = useSchemaForm({ ...useFilters.getState(), typedCountry: '' });
  const { typedCountry, ...filters } = form.values;
  const source = origin.sourceFor(filters.around);
  const words = text.filters;
  const months = Array.from({ length: MONTHS_OFFERED }, (_, ahead) => addMonths(thisMonth, ahead));

  // A country, or those who would move, cannot be found within a radius of here.
  const inCountry = (country: string) => ({ country, radiusKm: null });
  const chooseRelocates = (relocates: boolean) =>
    form.set({ relocates, ...(relocates && { radiusKm: null }) });
  const chooseAround = (around: Around) =>
    form.set({
      around,
      ...(typeof around === 'object' && { country: null, radiusKm: filters.radiusKm ?? NEARBY_KM }),
    });

  function applyAndClose() {
    const meant = countryMeantBy(typedCountry);
    setFilters({ ...filters, ...(meant && inCountry(meant)) });
    onClose();
  }

  async function showResults() {
    if (await form.validate(typedCountrySchema)) applyAndClose();
  }

  function reset() {
    resetFilters();
    onClose();
  }

  const countryField = filters.country ? (
    <FieldFrame label={text.places.country}>
      <Inline>
        <CountryChip country={filters.country} onRemove={() => form.set({ country: null })} />
      </Inline>
    </FieldFrame>
  ) : (
    <CountryField
      label={text.places.country}
      placeholder={text.places.anyCountry}
      {...form.field('typedCountry')}
      onPick={(country) => form.set({ ...inCountry(country), typedCountry: '' })}
    />
  );

  return (
    <Sheet
      title={words.title}
      onClose={applyAndClose}
      unsaved={typedCountry.trim() !== '' && !countryMeantBy(typedCountry)}
      actions={
        <>
          <Button look="tinted" label={words.reset} onPress={reset} />
          <Button label={words.apply} onPress={showResults} grow />
        </>
      }
    >
      {offered.includes('certification') && (
        <TextField
          label={words.certification}
          {...form.field('certification')}
          autoCorrect={false}
          maxLength={100}
        />
      )}
      {offered.includes('country') && countryField}
      <AroundField origin={origin} value={filters.around} onChange={chooseAround} />
      {source.kind ? (
        <OneOfField
          label={words.distance}
          hint={source.note}
          options={[...RADII_KM, null]}
          labelOf={radiusLabel}
          {...form.field('radiusKm')}
        />
      ) : (
        <FieldFrame label={words.distance}>
          <Callout message={source.note} />
        </FieldFrame>
      )}
      {offered.includes('relocates') && (
        <SwitchField label={text.resumes.relocate} value={filters.relocates} onChange={chooseRelocates} />
      )}
      {offered.includes('type') && (
        <OneOfField
          label={words.type}
          options={[null, ...JOB_TYPES]}
          labelOf={(type) => (type ? text.jobTypes[type] : words.any)}
          {...form.field('type')}
        />
      )}
      <OneOfField
        label={words.apparatus}
        options={[null, ...APPARATUS]}
        labelOf={(piece) => (piece ? text.apparatus[piece] : words.any)}
        {...form.field('apparatus')}
      />
      {offered.includes('month') && (
        <OneOfField
          label={words.month}
          options={unique([null, ...months, filters.month])}
          labelOf={(month) => (month ? formats.month(month) : words.anyMonth)}
          {...form.field('month')}
        />
      )}
    </Sheet>
  );
}
