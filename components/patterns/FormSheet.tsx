import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from '@/hooks/use-action';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { Button } from '../primitives/Button';
import { Sheet } from './Sheet';

type Props<Clean> = PropsWithChildren<{
  title: string;
  form: Pick<SchemaForm<FieldValues>, 'validate' | 'isDirty'>;
  schema: z.ZodType<Clean, FieldValues>;
  onSave(values: Clean): unknown;
  onClose(): void;
  saveLabel?: string;
}>;

export function FormSheet<Clean extends FieldValues>({
  form,
  schema,
  onSave,
  saveLabel = text.common.save,
  ...sheet
}: Props<Clean>) {
  const save = useAction(async () => {
    const values = await form.validate(schema);
    if (values) await onSave(values);
  });
  return (
    <Sheet
      {...sheet}
      unsaved={form.isDirty}
      actions={<Button label={saveLabel} onPress={save.run} busy={save.busy} grow />}
    />
  );
}
