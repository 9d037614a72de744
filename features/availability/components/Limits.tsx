import { useState } from 'react';
import { z } from 'zod';

import { OneOfField } from '@/components/fields/ChoiceFields';
import { ParsedField } from '@/components/fields/ParsedField';
import { SwitchField } from '@/components/fields/SwitchField';
import { parseWholeNumber } from '@/components/fields/whole-number.logic';
import { FormSheet } from '@/components/patterns/FormSheet';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { RADII_KM } from '@/features/places/place.logic';
import { wholeNumberSchema } from '@/features/validation/rules.logic';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import type { Availability } from '../availability.logic';
import { changeAvailability } from '../use-availability';

const GAPS = [0, 15, 30, 45, 60, 90];

const capFormSchema = z.object({ hours: wholeNumberSchema(1, 100).nullable() });

function CapSheet({ availability, onClose }: { availability: Availability; onClose(): void }) {
  const form = useSchemaForm({ hours: availability.weeklyCapMinutes && availability.weeklyCapMinutes / 60 });
  function save({ hours }: typeof form.values) {
    changeAvailability(availability, { weeklyCapMinutes: hours && hours * 60 });
    onClose();
  }
  return (
    <FormSheet
      title={text.availability.cap}
      form={form}
      schema={capFormSchema}
      onSave={save}
      onClose={onClose}
    >
      <ParsedField
        label={text.availability.capHours}
        hint={text.availability.capHint}
        inputMode="numeric"
        parse={(typed) => (typed.trim() ? parseWholeNumber(typed) : null)}
        print={(hours) => String(hours ?? '')}
        {...form.field('hours')}
      />
    </FormSheet>
  );
}

export function Limits({ availability }: { availability: Availability }) {
  const [editingCap, setEditingCap] = useState(false);
  const { home, radiusKm, gapMinutes, weeklyCapMinutes, discoverable } = availability;
  const words = text.availability;
  const change = (changes: Partial<Availability>) => changeAvailability(availability, changes);
  return (
    <Section title={words.limits}>
      <OneOfField
        label={words.radius}
        hint={words.radiusHint(home.city)}
        options={RADII_KM}
        labelOf={text.places.km}
        value={radiusKm}
        onChange={(km) => change({ radiusKm: km })}
      />
      <OneOfField
        label={words.gap}
        options={GAPS}
        labelOf={text.common.minutes}
        value={gapMinutes}
        onChange={(minutes) => change({ gapMinutes: minutes })}
      />
      <LinkRow
        title={words.cap}
        detail={weeklyCapMinutes ? text.common.duration(weeklyCapMinutes) : text.common.none}
        onPress={() => setEditingCap(true)}
      />
      <SwitchField
        label={words.discoverable}
        hint={words.discoverableHint}
        value={discoverable}
        onChange={(on) => change({ discoverable: on })}
      />
      {editingCap && <CapSheet availability={availability} onClose={() => setEditingCap(false)} />}
    </Section>
  );
}
