import {
  addDays,
  dateOfDay,
  dayNumber,
  earlier,
  firstDayOn,
  later,
  MINUTE,
  minuteOfDay,
  OPEN_END,
  OPEN_START,
  sharedRange,
  weeksFrom,
  type DateRange,
} from '@/utils/dates';
import { byStart } from '@/utils/intervals';
import { clockIn, dateIn } from '@/utils/time-zones';

/** A weekday, a wall-clock start and a length. */
export type Slot = { day: number; at: string; minutes: number };
/** One slot, every week from a date, perhaps without end. */
export type Series = Slot & { from: string; to: string | null; except: string[] };
/** Offers, bookings and a job's taken classes are all stored in this form. */
export type ClassSet = Series[];
/** One class, by its local date. */
export type DatedClass = Slot & { date: string };

/** One class, with its start and end as instants. */
export type ClassTime = DatedClass & { start: number; end: number };

export const slotKey = (slot: Slot) => `${slot.day} ${slot.at} ${slot.minutes}`;

export function classOn(dayNumber: number, { day, at, minutes }: Slot, zone: string): ClassTime {
  const start = clockIn(zone).instant(dayNumber, minuteOfDay(at));
  return { day, at, minutes, date: dateOfDay(dayNumber), start, end: start + minutes * MINUTE };
}

/** The classes whose local date is in the range, series by series, less any that are in `without`. */
export function classesIn(set: ClassSet, zone: string, range: DateRange, without: ClassSet = []) {
  const { instant } = clockIn(zone);
  const classes: ClassTime[] = [];

  for (const series of set) {
    const { day: weekday, at, minutes, from, to, except } = series;
    const minute = minuteOfDay(at);
    const last = dayNumber(to === null || range.to < to ? range.to : to);
    const removed =
      without.length > 0
        ? without.filter((other) => other.at === at && other.day === weekday && other.minutes === minutes)
        : without;

    for (let day = firstDayOn(weekday, later(from, range.from)); day <= last; day += 7) {
      const date = dateOfDay(day);
      if ((except.length > 0 && except.includes(date)) || (removed.length > 0 && anyRunsOn(removed, date)))
        continue;
      const start = instant(day, minute);
      classes.push({ day: weekday, at, minutes, date, start, end: start + minutes * MINUTE });
    }
  }
  return classes;
}

function anyRunsOn(set: ClassSet, date: string) {
  for (let index = 0; index < set.length; index++) {
    const series = set[index] as Series;
    if (series.from <= date && runsOn(series, date)) return true;
  }
  return false;
}

/** For a date that falls on the series' weekday. */
export const runsOn = ({ from, to, except }: Series, date: string) =>
  from <= date && date <= (to ?? OPEN_END) && !except.includes(date);

export const hasClass = (set: ClassSet, time: DatedClass) =>
  set.some(
    (series) =>
      series.day === time.day &&
      series.at === time.at &&
      series.minutes === time.minutes &&
      runsOn(series, time.date),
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

export const startingOn = (set: ClassSet, date: string): ClassSet =>
  set.map((series) => ({ ...series, from: later(series.from, date) })).filter(hasAnyClass);

export const ofSlot = (set: ClassSet, slot: Slot) =>
  set.filter((series) => slotKey(series) === slotKey(slot));

const isOpenEnded = (set: ClassSet) => set.some((series) => series.to === null);

/** From the first class to the last, or to `OPEN_END`. */
export const spanOf = (set: ClassSet): DateRange => ({
  from: set.map(firstDateOf).reduce(earlier, OPEN_END),
  to: set.map((series) => series.to ?? OPEN_END).reduce(later, OPEN_START),
});

/** One date's classes, in order. */
export const classesOnDate = (set: ClassSet, zone: string, date: string) =>
  classesIn(set, zone, { from: date, to: date }).sort(byStart);

export const firstClassOf = (set: ClassSet, zone: string) =>
  classesOnDate(set, zone, spanOf(set.filter(hasAnyClass)).from).at(0);

/** For a normalized set that has an end. */
export const lastClassOf = (set: ClassSet, zone: string) => classesOnDate(set, zone, spanOf(set).to).at(-1);

/** How far ahead open-ended classes are counted. */
export const COUNTED_WEEKS = 8;

export const countedSpan = (set: ClassSet) =>
  isOpenEnded(set) ? weeksFrom(spanOf(set).from, COUNTED_WEEKS) : spanOf(set);

/** Every date on which a series starts, ends or misses a class. */
export const changeDatesOf = (set: ClassSet) =>
  set.flatMap(({ from, to, except }) => [from, to ?? from, ...except]);

/** After this date, every week of the set is the same. */
export const settledDate = (set: ClassSet) => changeDatesOf(set).reduce(later, OPEN_START);

export const setOfClass = ({ day, at, minutes, date }: DatedClass): ClassSet => [
  { day, at, minutes, from: date, to: date, except: [] },
];

export const totalMinutes = (classes: { minutes: number }[]) =>
  classes.reduce((sum, { minutes }) => sum + minutes, 0);
