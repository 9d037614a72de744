import { z } from 'zod';

import { dateSchema } from '@/features/dates/date-schemas.logic';
import { type DateRange, minuteOfDay, OPEN_END, OPEN_START } from '@/features/dates/days.logic';
import { listSchema, refuseField } from '@/features/validation/rules.logic';

import { type ClassSet, hasAnyClass, type Slot, slotSchema } from './classes.logic';

export const DEFAULT_CLASS_MINUTES = 50;
const MAX_WEEKLY_SLOTS = 100;
const MAX_SKIPPED_DATES = 200;
const WEEK_MINUTES = 7 * 24 * 60;

/** When a job's classes are, or the classes that an instructor teaches elsewhere. */
export const datedSchema = z.object({
  startDate: dateSchema.nullable(),
  endDate: dateSchema.nullable(),
  /** Null means "times to be agreed". */
  timetable: z
    .object({
      weekly: listSchema(slotSchema, MAX_WEEKLY_SLOTS),
      skip: listSchema(dateSchema, MAX_SKIPPED_DATES),
    })
    .nullable(),
});

export type Dated = z.infer<typeof datedSchema>;

export const datesOf = ({ startDate, endDate }: Pick<Dated, 'startDate' | 'endDate'>): DateRange => ({
  from: startDate ?? OPEN_START,
  to: endDate ?? OPEN_END,
});

export function classSetOf({ startDate, endDate, timetable }: Dated): ClassSet {
  if (!timetable) return [];
  const from = startDate ?? OPEN_START;
  return timetable.weekly.map(({ day, at, minutes }) => ({
    day,
    at,
    minutes,
    from,
    to: endDate,
    except: timetable.skip,
  }));
}

function slotsOverlap(weekly: Slot[]) {
  const spans = weekly
    .map((slot) => ({ start: slot.day * 24 * 60 + minuteOfDay(slot.at), minutes: slot.minutes }))
    .sort((a, b) => a.start - b.start);
  // Sunday's last class can run into Monday's first.
  const nextWeek = (spans[0]?.start ?? 0) + WEEK_MINUTES;
  return spans.some((span, index) => span.start + span.minutes > (spans[index + 1]?.start ?? nextWeek));
}

export function checkTimetable(dated: Dated, context: z.RefinementCtx) {
  const { from, to } = datesOf(dated);
  if (Number.isNaN(Date.parse(from))) return;
  if (to < from) return refuseField(context, ['endDate'], 'endBeforeStart');
  if (!dated.timetable) return;
  if (dated.timetable.weekly.length === 0) return refuseField(context, ['timetable'], 'noSlots');
  if (slotsOverlap(dated.timetable.weekly)) return refuseField(context, ['timetable'], 'classesOverlap');
  if (!classSetOf(dated).some(hasAnyClass)) refuseField(context, ['timetable'], 'noClassInDates');
}
