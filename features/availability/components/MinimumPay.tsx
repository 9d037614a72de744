import { useState } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/patterns/FormSheet';
import { LinkRow } from '@/components/patterns/LinkRow';
import { AppText } from '@/components/primitives/AppText';
import { RateField } from '@/features/pay/components/RateField';
import { describeRate, rateSchema } from '@/features/pay/rate.logic';
import { useFormats } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import type { Availability } from '../availability.collection';
import { ownCurrency } from '../availability.logic';
import { changeAvailability } from '../use-availability';

const minimumFormSchema = z.object({ minimumPay: rateSchema.nullable() });

function MinimumSheet({ availability, onClose }: { availability: Availability; onClose(): void }) {
  const form = useSchemaForm({ minimumPay: availability.minimumPay });

  function save(changes: typeof form.values) {
    changeAvailability(availability, changes);
    onClose();
  }

  return (
    <FormSheet
      title={text.availability.minimum}
      form={form}
      schema={minimumFormSchema}
      onSave={save}
      onClose={onClose}
    >
      <AppText color="quiet">{text.availability.minimumHint}</AppText>
      <RateField
        label={text.availability.minimumAmount}
        hint={text.availability.noMinimumHint}
        defaultCurrency={ownCurrency(availability)}
        {...form.field('minimumPay')}
      />
    </FormSheet>
  );
}

export function MinimumPay({ availability }: { availability: Availability }) {
  const formats = useFormats();
  const [editing, setEditing] = useState(false);
  const { minimumPay } = availability;

  return (
    <>
      <LinkRow
        title={text.availability.minimum}
        detail={minimumPay ? describeRate(minimumPay, formats) : text.common.none}
        onPress={() => setEditing(true)}
      />
      {editing && <MinimumSheet availability={availability} onClose={() => setEditing(false)} />}
    </>
  );
}
