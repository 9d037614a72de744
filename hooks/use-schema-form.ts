import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { z } from 'zod';
import { create } from 'zustand';

import type { FailureReason } from '@/localization/en/failures';
import { failureReason, failureText } from '@/services/failure.logic';
import { memo } from '@/utils/memo';
import { describeReason } from '@/utils/schemas';

export type FieldProps<Value> = { value: Value; onChange(value: Value): void; error?: string };

/** Counts refused submissions, which is each field's cue to scroll its error into view. */
export const useFailedSubmits = create(() => 0);

/** Each field's first problem, however deep in it. `zodResolver` would make Metro bundle react-hook-form twice. */
function fieldErrors<Values extends FieldValues>(schema: z.ZodType | null, values: Values) {
  const errors: Record<PropertyKey, unknown> = {};
  for (const { path, code, message } of schema?.safeParse(values).error?.issues ?? []) {
    errors[path[0] ?? 'root'] ??= { type: code, message };
  }
  return errors as FieldErrors<Values>;
}

/** Makes a function that hands back its last answer, or the parts of it, wherever the new value is equal. */
function keepUnchanged<Value>() {
  let last: Value | undefined;
  return (value: Value) => (last = replaceEqualDeep(last, value));
}

/** A form whose schema is chosen when it is submitted, since Save draft asks for less than Publish. */
export function useSchemaForm<Values extends FieldValues>(
  initial: Values,
  onEdit?: (values: Values) => void,
) {
  'use no memo'; // react-hook-form keeps one object and changes it in place.
  const lastSchema = useRef<z.ZodType>(null);
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: (values) => ({ values: {}, errors: fieldErrors(lastSchema.current, values) }),
  });
  // useWatch copies every value at each change, which would redraw all the fields that hold a list or an object.
  const [keepValues] = useState(keepUnchanged<Values>);
  const values = keepValues(useWatch({ control: form.control }) as Values);
  const { errors, isDirty } = form.formState;

  function applyChanges(changes: Partial<Values>) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    }
    onEdit?.(form.getValues());
    if (lastSchema.current) void form.trigger();
  }

  const latestApply = useRef(applyChanges);
  useEffect(() => {
    latestApply.current = applyChanges;
  });
  const set = useCallback((changes: Partial<Values>) => latestApply.current(changes), []);

  // The React Compiler redraws a field when the object spread into it is new, so an unchanged field keeps its own.
  const [propsOf] = useState(() =>
    memo((name: keyof Values) => {
      const keep = keepUnchanged<FieldProps<unknown>>();
      const onChange = (value: unknown) => set({ [name]: value } as Partial<Values>);
      return (value: unknown, error?: string) => keep({ value, onChange, error });
    }),
  );

  function errorOf(name: keyof Values) {
    const message = errors[name]?.message as string | undefined;
    return message && errors[name]?.type !== 'refusal' ? describeReason(message) : message;
  }

  return {
    values,
    isDirty,
    set,
    errorOf,
    reset(to: Values) {
      lastSchema.current = null;
      form.reset(to);
    },
    /** Makes a handler that shows these refusals beside the field at fault, and passes any other failure on. */
    catchFieldErrors: (fields: Partial<Record<FailureReason, Path<Values>>>) => (error: unknown) => {
      const field = fields[failureReason(error)];
      if (!field) throw error;
      form.setError(field, { type: 'refusal', message: failureText(error) });
    },
    field: <Name extends keyof Values>(name: Name) =>
      propsOf(name)(values[name], errorOf(name)) as FieldProps<Values[Name]>,
    /** The cleaned values, or null after showing each error beside its field. */
    async validate<Clean extends FieldValues>(schema: z.ZodType<Clean, FieldValues>) {
      lastSchema.current = schema;
      if (await form.trigger()) return schema.parse(form.getValues());
      useFailedSubmits.setState((count) => count + 1);
      return null;
    },
  };
}

export type SchemaForm<Values extends FieldValues> = ReturnType<typeof useSchemaForm<Values>>;
