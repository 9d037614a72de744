import { useState } from 'react';
import { z } from 'zod';

import { OptionalNumberField } from '@/components/fields/ParsedField';
import { FormSheet } from '@/components/patterns/FormSheet';
import { LinkRow } from '@/components/patterns/LinkRow';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { wholeNumberSchema } from '@/utils/schemas';

import type { Availability } from '../availability.collection';
import { changeAvailability } from '../use-availability';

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
      <OptionalNumberField
        label={text.availability.capHours}
        hint={text.availability.capHint}
        {...form.field('hours')}
      />
    </FormSheet>
  );
}

export function WeeklyCap({ availability }: { availability: Availability }) {
  const [editing, setEditing] = useState(false);
  const cap = availability.weeklyCapMinutes;
  return (
    <>
      <LinkRow
        title={text.availability.cap}
        detail={cap ? text.common.duration(cap) : text.common.none}
        onPress={() => setEditing(true)}
      />
      {editing && <CapSheet availability={availability} onClose={() => setEditing(false)} />}
    </>
  );
}
