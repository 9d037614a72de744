import type { FieldProps } from '@/hooks/use-schema-form';

import { DateTimeField } from './DateTimeField';
import { RemovableRow } from './RemovableRow';

export function OptionalDateField({
  value,
  onChange,
  label,
  error,
}: Omit<FieldProps<string | null>, 'value'> & { label: string; value?: string | null }) {
  return (
    <RemovableRow name={label} onRemove={value ? () => onChange(null) : undefined}>
      <DateTimeField mode="date" label={label} value={value ?? null} onChange={onChange} error={error} />
    </RemovableRow>
  );
}
