import { z } from 'zod';

import { intersect, subtract, union } from '@/engine/class-sets';
import { classesIn, within, type ClassSet } from '@/engine/classes';
import { storedClassSetSchema } from '@/features/jobs/class-set.logic';
import { payOf, storedRateSchema, type Pay } from '@/features/pay/rate.logic';
import type { DateRange } from '@/utils/dates';
import { sameValue } from '@/utils/edits';
import { knownEntries } from '@/utils/schemas';

/** The pay at which some of a booking's classes were booked. No later edit of the job changes it. */
export type AgreedPay = Pay & { classes: ClassSet };

export const agreedPaySchema = knownEntries(
  z.object({ rate: storedRateSchema, payText: z.string(), classes: storedClassSetSchema }),
)
  .default([])
  .catch([]);

const NOT_STATED: Pay = { rate: null, payText: '' };

export const withoutClasses = (parts: AgreedPay[], classes: ClassSet) =>
  parts
    .map((part) => ({ ...part, classes: subtract(part.classes, classes) }))
    .filter((part) => part.classes.length > 0);

export function withClasses(parts: AgreedPay[], pay: Pay, classes: ClassSet): AgreedPay[] {
  const isSame = (part: AgreedPay) => sameValue(payOf(part), payOf(pay));
  const others = withoutClasses(
    parts.filter((part) => !isSame(part)),
    classes,
  );
  return [...others, { ...payOf(pay), classes: union(parts.find(isSame)?.classes ?? [], classes) }];
}

/** Shares out some of a booking's classes by the pay that was agreed for them. */
export function splitByPay({ pay }: { pay: AgreedPay[] }, classes: ClassSet): AgreedPay[] {
  const unpriced = subtract(
    classes,
    pay.flatMap((part) => part.classes),
  );
  return [...pay, { ...NOT_STATED, classes: unpriced }]
    .map((part) => ({ ...part, classes: intersect(part.classes, classes) }))
    .filter((part) => part.classes.length > 0);
}

/** A booking's classes in a range, each with its agreed pay. */
export const paidClassesIn = (
  booking: { pay: AgreedPay[]; classes: ClassSet; zone: string },
  range: DateRange,
) =>
  splitByPay(booking, within(booking.classes, range)).flatMap((part) =>
    classesIn(part.classes, booking.zone, range).map((time) => ({ ...time, ...payOf(part) })),
  );
