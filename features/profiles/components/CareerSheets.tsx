import { MonthField } from '@/components/fields/MonthField';
import { OptionalDateField } from '@/components/fields/OptionalDateField';
import { NumberField } from '@/components/fields/ParsedField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import type { EntryEditorProps } from '@/components/patterns/EntryList';
import { FormSheet } from '@/components/patterns/FormSheet';
import { useToday } from '@/hooks/use-clock';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { monthOf } from '@/utils/dates';

import { certificationSchema, positionSchema, type Certification, type Position } from '../resume.collection';

export const describeCertification = ({ name, body, year }: Certification) => ({
  title: name,
  detail: `${body} · ${year}`,
});

export const describePosition = ({ role, studio, from, to }: Position, formats: Formats) => ({
  title: `${role}, ${studio}`,
  detail: `${formats.month(from)} – ${to ? formats.month(to) : text.resumes.present}`,
});

export function CertificationSheet({ entry, onSave, onClose }: EntryEditorProps<Certification>) {
  const form = useSchemaForm<Certification>(entry ?? { name: '', body: '', year: NaN });
  return (
    <FormSheet
      title={text.resumes.certification}
      form={form}
      schema={certificationSchema}
      onSave={onSave}
      onClose={onClose}
    >
      <TextField label={text.resumes.certificationName} {...form.field('name')} />
      <TextField label={text.resumes.certificationBody} {...form.field('body')} />
      <NumberField label={text.resumes.year} {...form.field('year')} />
      <OptionalDateField label={text.papers.expires} {...form.field('expires')} />
    </FormSheet>
  );
}

export function PositionSheet({ entry, onSave, onClose }: EntryEditorProps<Position>) {
  const today = useToday();
  const form = useSchemaForm<Position>(entry ?? { studio: '', role: '', from: '', to: null });
  const current = form.values.to === null;
  return (
    <FormSheet
      title={text.resumes.position}
      form={form}
      schema={positionSchema}
      onSave={onSave}
      onClose={onClose}
    >
      <TextField label={text.resumes.studio} {...form.field('studio')} />
      <TextField label={text.resumes.role} {...form.field('role')} />
      <MonthField labels={text.resumes.started} {...form.field('from')} />
      <SwitchField
        label={text.resumes.stillThere}
        value={current}
        onChange={(still) => form.set({ to: still ? null : monthOf(today).from })}
      />
      {form.values.to !== null && (
        <MonthField labels={text.resumes.ended} {...form.field('to')} value={form.values.to} />
      )}
    </FormSheet>
  );
}
