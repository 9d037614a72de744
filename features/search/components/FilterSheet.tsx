import { OneOfField } from '@/components/fields/ChoiceFields';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { APPARATUS, JOB_TYPES } from '@/constants/teaching';
import { CountryField } from '@/features/places/components/CountryField';
import { RADII_KM } from '@/features/places/place.logic';
import type { Origin } from '@/features/places/use-origin';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { resetFilters, setFilters, useFilters } from '../filters-store';

export type OptionalFilter = 'type' | 'country' | 'certification' | 'fitsOnly' | 'hideUnderpaid';

export const radiusLabel = (km: number | null) => (km ? text.places.km(km) : text.filters.worldwide);

export function FilterSheet({
  origin,
  offered,
  onClose,
}: {
  origin: Origin;
  offered: OptionalFilter[];
  onClose(): void;
}) {
  // Applied on closing, so that trying out filters reads nothing.
  const form = useSchemaForm(useFilters.getState());
  const locate = useAction(origin.locate);

  function apply() {
    setFilters(form.values);
    onClose();
  }

  function reset() {
    resetFilters();
    onClose();
  }

  return (
    <Sheet
      title={text.filters.title}
      onClose={apply}
      actions={
        <>
          <Button look="tinted" label={text.filters.reset} onPress={reset} />
          <Button label={text.filters.apply} onPress={apply} grow />
        </>
      }
    >
      {offered.includes('certification') && (
        <TextField
          label={text.filters.certification}
          {...form.field('certification')}
          autoCorrect={false}
          maxLength={100}
        />
      )}
      {offered.includes('country') && <CountryField {...form.field('country')} />}
      {origin.point ? (
        <OneOfField
          label={text.filters.distance}
          hint={origin.note}
          options={[...RADII_KM, null]}
          labelOf={radiusLabel}
          {...form.field('radiusKm')}
        />
      ) : (
        <FieldFrame label={text.filters.distance}>
          <Callout message={origin.note} />
        </FieldFrame>
      )}
      {!origin.usesPosition && (
        <Button
          look="tinted"
          icon="navigate-outline"
          label={text.places.useLocation}
          onPress={locate.run}
          busy={locate.busy}
        />
      )}
      {offered.includes('type') && (
        <OneOfField
          label={text.filters.type}
          options={[null, ...JOB_TYPES]}
          labelOf={(type) => (type ? text.jobTypes[type] : text.filters.any)}
          {...form.field('type')}
        />
      )}
      <OneOfField
        label={text.filters.apparatus}
        options={[null, ...APPARATUS]}
        labelOf={(piece) => (piece ? text.apparatus[piece] : text.filters.any)}
        {...form.field('apparatus')}
      />
    </Sheet>
  );
}
