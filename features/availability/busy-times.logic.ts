import { z } from 'zod';

import { placeSchema } from '@/features/places/place.logic';
import { defineCall } from '@/services/call.logic';
import { dateSchema, storedDateSchema } from '@/utils/date-schemas';
import { DAY, YEAR_DAYS } from '@/utils/dates';
import { idSchema } from '@/utils/ids';
import { listSchema } from '@/utils/schemas';

export const BUSY_MONTHS = 6;
export const MAX_BUSY_SPANS = 5000;

const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** No span is longer than a year, which bounds the work of spreading them over days. */
const spanSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine(({ start, end }) => start < end && end - start <= YEAR_DAYS * DAY);

/** Stored with her availability, so that matching reads nothing more. One phone at a time keeps them up to date. */
export const storedBusyTimesSchema = z.object({
  busy: z.array(spanSchema).optional(),
  /** The last date that her calendar was read for. */
  busyUntil: storedDateSchema.optional(),
  busyPhoneId: idSchema.optional(),
  busyChangedAt: z.number().optional(),
});
export type StoredBusyTimes = z.infer<typeof storedBusyTimesSchema>;

export function splitBusyTimes<Whole extends StoredBusyTimes>(whole: Whole) {
  const { busy, busyUntil, busyPhoneId, busyChangedAt, ...rest } = whole;
  return { rest, busyTimes: { busy, busyUntil, busyPhoneId, busyChangedAt } };
}

/** Unless it `connects`, a phone that is not the one that keeps them changes nothing. */
export const saveBusyTimesCall = defineCall(
  'saveBusyTimes',
  z.object({
    phoneId: idSchema,
    connects: z.boolean(),
    busy: listSchema(spanSchema, MAX_BUSY_SPANS),
    busyUntil: dateSchema,
    home: placeSchema,
  }),
)<void>();

export const eraseBusyTimesCall = defineCall('eraseBusyTimes', z.object({}))<void>();
