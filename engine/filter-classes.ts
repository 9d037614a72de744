import { addDays, dayNumber, firstDayOn, lastAllowedDate, later, YEAR_DAYS } from '@/utils/dates';
import { type Interval, joinIntervals, subtractIntervals } from '@/utils/intervals';
import { unique } from '@/utils/lists';
import { clockChangeDays } from '@/utils/time-zones';

import { slotsOf, weeksBySlot } from './class-sets';
import { classOn, type ClassSet, type ClassTime, settledDate, type Slot } from './classes';
import { seriesOf } from './slot-weeks';

/** A class is judged by the two days on either side of it, and a clock change is dated to within one more. */
const INFLUENCE_DAYS = 3;

/** A test of classes that answers alike every week, but for changes on these dates and in these zones' clocks. */
type WeeklyTest = { passes(time: ClassTime): boolean; changeDates: string[]; zones: string[] };

/** The first class after this one that a change could set apart from it. */
function nextDayToTest(day: number, changeDay = Infinity) {
  return day + 7 * Math.max(1, Math.ceil((changeDay - INFLUENCE_DAYS - day) / 7));
}

/** Tests one class of each run of weeks in which nothing changes. */
function weeksThatPass(weeks: Interval[], changeDays: number[], passesOn: (day: number) => boolean) {
  const passed: Interval[] = [];
  let changeIndex = 0;
  for (const { start, end } of weeks) {
    let day = start;
    while (day < end) {
      while ((changeDays[changeIndex] ?? Infinity) < day - INFLUENCE_DAYS) changeIndex++;
      const next = Math.min(end, nextDayToTest(day, changeDays[changeIndex]));
      if (passesOn(day)) passed.push({ start: day, end: next });
      day = next;
    }
  }
  return joinIntervals(passed);
}

const weeksUpTo = (weeks: Interval[], slot: Slot, lastDate: string) =>
  subtractIntervals(weeks, [{ start: firstDayOn(slot.day, addDays(lastDate, 1)), end: Infinity }]);

/**
 * The classes that pass a test, as far ahead as dates are allowed. An endless slot stays endless only if it
 * never fails after the last dated change, since what a clock change breaks once it will break again.
 */
export function filterClasses(set: ClassSet, zone: string, now: number, test: WeeklyTest): ClassSet {
  const lastDate = lastAllowedDate(now);
  // A further year shows the clock changes that follow even the latest dated change.
  const lastTestedDate = addDays(lastDate, YEAR_DAYS);
  const settledDay = dayNumber(test.changeDates.reduce(later, settledDate(set))) + INFLUENCE_DAYS;
  const changeDays = unique([
    ...test.changeDates.map(dayNumber),
    ...unique([zone, ...test.zones]).flatMap(clockChangeDays),
  ]).sort((a, b) => a - b);
  const weeksIn = weeksBySlot(set);

  return slotsOf(set).flatMap((slot) => {
    const weeks = weeksIn(slot);
    const tested = weeksUpTo(weeks, slot, lastTestedDate);
    const passed = weeksThatPass(tested, changeDays, (day) => test.passes(classOn(day, slot, zone)));
    const failed = subtractIntervals(tested, passed);
    const lastFailedDay = (failed.at(-1)?.end ?? -Infinity) - 7;
    const staysEndless =
      weeks.at(-1)?.end === Infinity && lastFailedDay <= Math.min(settledDay, dayNumber(lastDate));
    return seriesOf(
      slot,
      staysEndless ? subtractIntervals(weeks, failed) : weeksUpTo(passed, slot, lastDate),
    );
  });
}
