import { z } from 'zod';

import { DAY, MAX_YEARS_AHEAD, OPEN_START } from './dates';
import { reason } from './schemas';
import { isKnownZone } from './time-zones';

/** Class sets are worked out a little past the last date that can be chosen. */
const STORED_YEARS_AHEAD = MAX_YEARS_AHEAD + 2;

// These abort, so that no later check computes with something that is not a date, a time or a zone.
const orAbort = (error: string) => ({ error, abort: true });

export const anyDateSchema = z.iso.date(orAbort(reason('chooseDate')));

const dateWithin = (years: number) =>
  anyDateSchema
    .refine((date) => date >= OPEN_START, orAbort(reason('chooseDate')))
    .refine(
      (date) => Date.parse(date) < Date.now() + years * 366 * DAY,
      orAbort(reason('tooFarAhead', years)),
    );

export const dateSchema = dateWithin(MAX_YEARS_AHEAD);

const checkedStoredDate = dateWithin(STORED_YEARS_AHEAD);
const knownDates = new Set<unknown>();

/** Lists repeat the same few dates, and checking one costs more than anything else in reading a job. */
export const storedDateSchema = z.custom<string>(
  (date) => knownDates.has(date) || (checkedStoredDate.safeParse(date).success && knownDates.add(date)),
  reason('chooseDate'),
);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, orAbort(reason('chooseTime')));
export const endTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, orAbort(reason('chooseTime')));

export const weekdaySchema = z.int().min(1).max(7);

export const zoneSchema = z.string().refine(isKnownZone, orAbort(reason('unknownZone')));

export const pastInstantSchema = z.date().refine((date) => date.getTime() <= Date.now());
