import {
  addDays,
  dateOfDay,
  type DateRange,
  dayNumber,
  earlier,
  later,
  MINUTE,
  minuteOfDay,
  OPEN_END,
  OPEN_START,
  sharedRange,
  weekdayOfDay,
  weeksFrom,
} from '@/utils/dates';
import { clockIn, dateIn } from '@/utils/time-zones';

/** A weekday, a wall-clock start and a length. */
export type Slot = { day: number; at: string; minutes: number };
/** One slot, every week from a date, perhaps without end. */
export type Series = Slot & { from: string; to: string | null; except: string[] };
/** Offers, bookings and a job's taken classes are all stored in this form. */
export type ClassSet = Series[];
/** One class: its local date, and its start and end as instants. */
export type ClassTime = Slot & { date: string; start: number; end: number };

export const slotKey = (slot: Slot) => `${slot.day} ${slot.at} ${slot.minutes}`;

/** The first day number, on or after a date, that falls on a weekday. */
export function firstDayOn(weekday: number, from: string) {
  const day = dayNumber(from);
  return day + ((weekday - weekdayOfDay(day) + 7) % 7);
}

export const byStart = (a: { start: number }, b: { start: number }) => a.start - b.start;

/** The classes whose local date is in the range, series by series. */
export function classesIn(set: ClassSet, zone: string, range: DateRange) {
  const { instant } = clockIn(zone);
  const classes: ClassTime[] = [];
  for (const { day: weekday, at, minutes, from, to, except } of set) {
    const minute = minuteOfDay(at);
    const last = dayNumber(earlier(to ?? OPEN_END, range.to));
    for (let day = firstDayOn(weekday, later(from, range.from)); day <= last; day += 7) {
      const date = dateOfDay(day);
      if (except.includes(date)) continue;
      const start = instant(day, minute);
      classes.push({ day: weekday, at, minutes, date, start, end: start + minutes * MINUTE });
    }
  }
  return classes;
}

export const hasClass = (set: ClassSet, slot: Slot, date: string) =>
  set.some(
    (series) =>
      series.day === slot.day &&
      series.at === slot.at &&
      series.minutes === slot.minutes &&
      series.from <= date &&
      date <= (series.to ?? OPEN_END) &&
      !series.except.includes(date),
  );

function firstDateOf(series: Series) {
  let day = firstDayOn(series.day, series.from);
  while (series.except.includes(dateOfDay(day))) day += 7;
  return dateOfDay(day);
}

export const hasAnyClass = (series: Series) => firstDateOf(series) <= (series.to ?? OPEN_END);

/** The classes that start after now. */
export function upcoming(set: ClassSet, zone: string, now: number): ClassSet {
  const today = dateIn(zone, now);
  const clip = (series: Series) => {
    if (series.from > today) return series;
    const started = clockIn(zone).instant(dayNumber(today), minuteOfDay(series.at)) <= now;
    return { ...series, from: started ? addDays(today, 1) : today };
  };
  return set.map(clip).filter(hasAnyClass);
}

export const within = (set: ClassSet, range: DateRange): ClassSet =>
  set
    .map((series) => ({ ...series, ...sharedRange(range, { from: series.from, to: series.to ?? OPEN_END }) }))
    .filter(hasAnyClass);

const isOpenEnded = (set: ClassSet) => set.some((series) => series.to === null);

/** From the first class to the last, or to `OPEN_END`. */
export const spanOf = (set: ClassSet): DateRange => ({
  from: set.map(firstDateOf).reduce(earlier, OPEN_END),
  to: set.map((series) => series.to ?? OPEN_END).reduce(later, OPEN_START),
});

/** How far ahead open-ended classes are counted. */
export const COUNTED_WEEKS = 8;

export const countedSpan = (set: ClassSet) =>
  isOpenEnded(set) ? weeksFrom(spanOf(set).from, COUNTED_WEEKS) : spanOf(set);

/** Null when there is no last class. */
export const countClasses = (set: ClassSet) =>
  isOpenEnded(set) ? null : classesIn(set, 'UTC', spanOf(set)).length;

/** After this date, every week of the set is the same. */
export const settledDate = (set: ClassSet) =>
  set.reduce((date, { from, to, except }) => except.reduce(later, later(date, to ?? from)), OPEN_START);

export const setOfClass = ({ day, at, minutes, date }: ClassTime): ClassSet => [
  { day, at, minutes, from: date, to: date, except: [] },
];

export const totalMinutes = (classes: { minutes: number }[]) =>
  classes.reduce((sum, { minutes }) => sum + minutes, 0);

/** Whether two spans of time come closer than a gap, in milliseconds. With no gap, whether they overlap. */
export const overlaps = (a: { start: number; end: number }, b: { start: number; end: number }, gap = 0) =>
  a.start < b.end + gap && b.start < a.end + gap;
