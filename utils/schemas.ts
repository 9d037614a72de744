import { z } from 'zod';

import type { Reason } from '@/localization/en/validation';

/** Schemas give reason codes, with a limit after a colon; the catalogue turns them into sentences. */
export const reason = (code: Reason, limit?: number) => (limit === undefined ? code : `${code}:${limit}`);

export const textSchema = (min: number, max: number) =>
  z
    .string()
    .trim()
    .min(min, min > 1 ? reason('tooShort', min) : reason('required'))
    // The rules count UTF-16 units, where zod's own `max` would count an emoji as one.
    .refine((text) => text.length <= max, reason('tooLong', max));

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
