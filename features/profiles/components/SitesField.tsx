import { useState } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/fields/TextField';
import { EntryList, type EntryEditorProps } from '@/components/patterns/EntryList';
import { FormSheet } from '@/components/patterns/FormSheet';
import { CityField } from '@/features/places/components/CityField';
import { PositionField } from '@/features/places/components/PositionField';
import { atCentreOf, placeLabel } from '@/features/places/place.logic';
import { useSchemaForm, type FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { fold } from '@/utils/fold';
import { publicTextSchema, reason } from '@/utils/schemas';

import { firstSiteAt, MAX_SITES, SITE_LIMITS, siteFormSchema, siteTitle, type SiteForm } from '../site.logic';
import { newSiteId } from '../studio-source';

/** With several sites, only their names tell them apart. */
const namedSiteSchema = (others: SiteForm[]) =>
  siteFormSchema.extend({
    name: publicTextSchema(1, SITE_LIMITS.name).refine(
      (name) => others.every((other) => fold(other.name) !== fold(name)),
      reason('nameInUse'),
    ),
  });

function SiteSheet({ entry, others, onSave, onClose }: EntryEditorProps<SiteForm>) {
  const [id] = useState(newSiteId);
  const form = useSchemaForm<z.input<typeof siteFormSchema>>(
    entry ?? { id, name: '', address: '', place: null, arrivalNotes: '' },
  );
  const { place } = form.values;

  return (
    <FormSheet
      title={text.sites.site}
      form={form}
      schema={others.length > 0 ? namedSiteSchema(others) : siteFormSchema}
      saveLabel={text.common.done}
      onSave={onSave}
      onClose={onClose}
    >
      <TextField
        label={text.sites.name}
        hint={text.sites.nameHint}
        limit={SITE_LIMITS.name}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <CityField
        label={text.places.city}
        {...form.field('place')}
        onChange={(city) => form.set({ place: atCentreOf(city) })}
      />
      <TextField
        label={text.sites.address}
        limit={SITE_LIMITS.address}
        autoComplete="street-address"
        {...form.field('address')}
      />
      {place && (
        <PositionField
          label={text.sites.position}
          hint={text.sites.positionHint}
          value={place}
          onChange={(pinned) => form.set({ place: pinned })}
        />
      )}
      <TextField
        label={text.sites.arrivalNotes}
        hint={text.sites.arrivalNotesHint}
        limit={SITE_LIMITS.arrivalNotes}
        multiline
        {...form.field('arrivalNotes')}
      />
    </FormSheet>
  );
}

function describeSite(site: SiteForm) {
  const { name, address, place } = site;
  const where = [name && address, placeLabel(place)].filter(Boolean).join(', ');
  const position = place.positionFrom === 'centre' && text.sites.atCentre;
  return {
    title: siteTitle(site),
    detail: [where, position, !address && text.sites.incomplete].filter(Boolean).join('\n'),
  };
}

/** A new studio is asked only for its city, which makes its first site. */
export function SitesField({ value, onChange, error }: FieldProps<SiteForm[]>) {
  if (value.length === 0)
    return (
      <CityField
        label={text.places.city}
        value={null}
        error={error}
        onChange={(city) => onChange([firstSiteAt(atCentreOf(city))])}
      />
    );

  return (
    <EntryList
      value={value}
      onChange={onChange}
      error={error}
      max={MAX_SITES}
      addLabel={text.sites.add}
      describe={describeSite}
      Editor={SiteSheet}
    />
  );
}
