import { z } from 'zod';

import { LANGUAGES, text } from '@/localization';
import type { Reason } from '@/localization/en/validation';

import type { Edit } from './edits';
import { offensiveWordIn } from './offensive-words';

/** Schemas give reason codes, with a limit after a colon; the catalogue turns them into sentences. */
export const reason = (code: Reason, limit?: number | string) =>
  limit === undefined ? code : `${code}:${limit}`;

export function describeReason(message: string) {
  const [code, limit = ''] = message.split(':');
  return (
    Object.entries(text.validation).find(([name]) => name === code)?.[1](limit) ?? text.validation.invalid()
  );
}

export const textSchema = (min: number, max: number) =>
  z
    .string()
    .trim()
    .min(min, min > 1 ? reason('tooShort', min) : reason('required'))
    // The rules count UTF-16 units, where zod's own `max` would count an emoji as one.
    .refine((typed) => typed.length <= max, reason('tooLong', max));

/** For text that other users will read. */
export const publicTextSchema = (min: number, max: number) =>
  textSchema(min, max).superRefine((typed, context) => {
    const word = typed.length <= max && offensiveWordIn(typed);
    if (word) context.addIssue({ code: 'custom', message: reason('offensive', word) });
  });

export const wholeNumberSchema = (min: number, max: number) =>
  z.int(reason('wholeNumber')).min(min, reason('tooSmall', min)).max(max, reason('tooLarge', max));

/** The length is checked first, so that an oversized list is refused before its items are read. */
export const listSchema = <Item>(item: z.ZodType<Item, Item>, max: number) =>
  z
    .custom<Item[]>((value) => Array.isArray(value) && value.length <= max, reason('tooMany', max))
    .pipe(z.array(item));

export const choicesSchema = <const Options extends readonly string[]>(options: Options) =>
  z.array(z.enum(options)).max(options.length);

export function refuseField(context: z.RefinementCtx, path: (string | number)[], code: Reason) {
  context.addIssue({ code: 'custom', path, message: reason(code) });
}

/** For readers: a list without the entries that this build does not understand. */
export const knownEntries = <Entry>(entry: z.ZodType<Entry>) =>
  z
    .array(entry.optional().catch(undefined))
    .transform((entries) => entries.filter((one) => one !== undefined));

/** For readers: one of the options, or 'other' for a choice that a newer build added. */
export const knownChoice = <const Options extends readonly string[]>(options: Options) =>
  z.string().transform((value): Options[number] | 'other' => (options.includes(value) ? value : 'other'));

/** An edit as a call receives it. With a base that is not valid, the edited fields replace what is stored. */
export function editSchema<Values>(writable: z.ZodObject & z.ZodType<Values>) {
  const fields = writable.partial();
  return z.object({ base: fields.catch({}), edited: fields }) as z.ZodType<Edit<Values>>;
}

/** English for a phone that names none, or one that only a newer build has. */
export const languageSchema = z.enum(LANGUAGES).default('en').catch('en');
