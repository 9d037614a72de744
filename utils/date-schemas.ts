import { z } from 'zod';

import { DAY, OPEN_START } from './dates';
import { reason } from './schemas';
import { isKnownZone } from './time-zones';

const MAX_YEARS_AHEAD = 5;

export const dateSchema = z.iso
  .date(reason('chooseDate'))
  .refine((date) => date >= OPEN_START, reason('chooseDate'))
  .refine(
    (date) => Date.parse(date) < Date.now() + MAX_YEARS_AHEAD * 366 * DAY,
    reason('tooFarAhead', MAX_YEARS_AHEAD),
  );

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, reason('chooseTime'));

export const endTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, reason('chooseTime'));

export const weekdaySchema = z.int().min(1).max(7);

export const zoneSchema = z.string().max(60).refine(isKnownZone);
