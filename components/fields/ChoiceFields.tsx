import type { ComponentProps } from 'react';

import type { FieldProps } from '@/hooks/use-schema-form';

import { Chip } from '../primitives/Chip';
import { Inline } from '../primitives/Layout';
import { FieldFrame } from './FieldFrame';

type Options<Option> = {
  label: string;
  hint?: string | null;
  options: readonly Option[];
  labelOf(option: NoInfer<Option>): string;
};

function ChipGroup({
  role,
  children,
  ...frame
}: ComponentProps<typeof FieldFrame> & { role: 'radiogroup' | 'group' }) {
  return (
    <FieldFrame {...frame}>
      <Inline wrap role={role} aria-label={frame.label}>
        {children}
      </Inline>
    </FieldFrame>
  );
}

export function OneOfField<Option>({
  options,
  labelOf,
  value,
  onChange,
  ...frame
}: Options<Option> & FieldProps<Option>) {
  return (
    <ChipGroup {...frame} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

export function AnyOfField<Option>({
  options,
  labelOf,
  value,
  onChange,
  ...frame
}: Options<Option> & FieldProps<Option[]>) {
  const toggle = (toggled: Option) =>
    onChange(options.filter((option) => value.includes(option) !== (option === toggled)));
  return (
    <ChipGroup {...frame} role="group">
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="checkbox"
          label={labelOf(option)}
          selected={value.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </ChipGroup>
  );
}
