import { minuteOfDay, OPEN_END, OPEN_START, weekdayOf, type DateRange } from '@/utils/dates';

import { subtract } from './class-sets';
import type { ClassSet, Slot } from './classes';

const WEEK_MINUTES = 7 * 24 * 60;

/** When a job's classes are, or the classes that an instructor teaches elsewhere. */
export type Dated = {
  startDate: string | null;
  endDate: string | null;
  /** Null means "times to be agreed". */
  timetable: { weekly: Slot[]; skip: string[] } | null;
  /** Classes of the timetable that belong to another posting of the same job. */
  leftOut?: ClassSet;
  /** Classes of the timetable that will not take place. */
  cancelled?: ClassSet;
};

export const datesOf = ({ startDate, endDate }: Pick<Dated, 'startDate' | 'endDate'>): DateRange => ({
  from: startDate ?? OPEN_START,
  to: endDate ?? OPEN_END,
});

export function classSetOf({ startDate, endDate, timetable, leftOut = [], cancelled = [] }: Dated): ClassSet {
  if (!timetable) return [];
  const classes = timetable.weekly.map(({ day, at, minutes }) => ({
    day,
    at,
    minutes,
    from: startDate ?? OPEN_START,
    to: endDate,
    except: timetable.skip.filter((date) => weekdayOf(date) === day),
  }));
  const removed = [...leftOut, ...cancelled];
  return removed.length > 0 ? subtract(classes, removed) : classes;
}

export function slotsOverlap(weekly: Slot[]) {
  const spans = weekly
    .map((slot) => ({ start: slot.day * 24 * 60 + minuteOfDay(slot.at), minutes: slot.minutes }))
    .sort((a, b) => a.start - b.start);
  // Sunday's last class can run into Monday's first.
  const nextWeek = (spans[0]?.start ?? 0) + WEEK_MINUTES;
  return spans.some((span, index) => span.start + span.minutes > (spans[index + 1]?.start ?? nextWeek));
}
