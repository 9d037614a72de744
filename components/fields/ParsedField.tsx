import { type ComponentProps, useState } from 'react';

import type { FieldProps } from '@/hooks/use-schema-form';

import { TextField } from './TextField';
import { parseWholeNumber } from './whole-number.logic';

type TextFieldProps = Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'>;
type Props<Value> = FieldProps<Value> &
  TextFieldProps & { parse(typed: string): Value; print(value: Value): string };

/** Shows the text as typed, while the form holds what it means. */
export function ParsedField<Value>({ value, onChange, parse, print, ...field }: Props<Value>) {
  const [typed, setTyped] = useState(() => print(value));
  function type(next: string) {
    setTyped(next);
    onChange(parse(next));
  }
  return (
    <TextField
      {...field}
      value={print(parse(typed)) === print(value) ? typed : print(value)}
      onChange={type}
    />
  );
}

export function NumberField(props: FieldProps<number> & TextFieldProps) {
  return (
    <ParsedField
      {...props}
      inputMode="numeric"
      selectTextOnFocus
      parse={parseWholeNumber}
      print={(value) => (Number.isFinite(value) ? String(value) : '')}
    />
  );
}

/** Null while it is empty. */
export function OptionalNumberField(props: FieldProps<number | null> & TextFieldProps) {
  return (
    <ParsedField
      {...props}
      inputMode="numeric"
      parse={(typed) => (typed.trim() ? parseWholeNumber(typed) : null)}
      print={(value) => String(value ?? '')}
    />
  );
}
