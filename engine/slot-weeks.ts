import { addDays, dateOfDay, dayNumber, firstDayOn, weekdayOf } from '@/utils/dates';
import { type Interval, joinIntervals, subtractIntervals } from '@/utils/intervals';

import type { Series, Slot } from './classes';

/** A longer break starts a new series, so that exceptions never outgrow the classes. */
const LONGEST_BREAK_DAYS = 8 * 7;

/**
 * One slot's classes as intervals of day numbers, in which a class stands for the seven days from its date.
 * An unbroken run of weeks is then one interval, however long, and an endless one ends at Infinity.
 */
export function weeksOf(seriesOfOneSlot: Series[]): Interval[] {
  return joinIntervals(seriesOfOneSlot.flatMap(weeksOfSeries));
}

function weeksOfSeries({ day, from, to, except }: Series) {
  const start = firstDayOn(day, from);
  const end = to === null ? Infinity : firstDayOn(day, addDays(to, 1));
  const skipped = except
    .filter((date) => weekdayOf(date) === day)
    .map((date) => ({ start: dayNumber(date), end: dayNumber(date) + 7 }));
  return subtractIntervals([{ start, end }], joinIntervals(skipped));
}

/** The reverse of `weeksOf`. The same weeks always give the same series. */
export function seriesOf({ day, at, minutes }: Slot, weeks: Interval[]): Series[] {
  const list: Series[] = [];
  let previousEnd = -Infinity;
  for (const { start, end } of weeks) {
    const to = end === Infinity ? null : dateOfDay(end - 7);
    const current = list.at(-1);
    if (current && start - previousEnd < LONGEST_BREAK_DAYS) {
      for (let missed = previousEnd; missed < start; missed += 7) current.except.push(dateOfDay(missed));
      current.to = to;
    } else {
      list.push({ day, at, minutes, from: dateOfDay(start), to, except: [] });
    }
    previousEnd = end;
  }
  return list;
}
