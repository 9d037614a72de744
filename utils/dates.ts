import moment from 'moment';

import { memo } from './memo';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** A year, in whole weeks. */
export const YEAR_DAYS = 53 * 7;
export const MAX_YEARS_AHEAD = 5;
export const DATE_FORMAT = 'YYYY-MM-DD';

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Stored in place of a missing start or end, so that range queries find undated jobs. */
export const OPEN_START = '2000-01-01';
export const OPEN_END = '9999-12-31';

/** Both ends are included. */
export type DateRange = { from: string; to: string };

/** Days since 1970. Loops over many dates count in these, which is far cheaper than a moment each. */
export const dayNumber = memo((date: string) => Date.parse(date) / DAY);
export const dateOfDay = memo((day: number) => new Date(day * DAY).toISOString().slice(0, 10));
export const weekdayOfDay = (day: number) => ((day + 3) % 7) + 1;

export const addDays = (date: string, days: number) => dateOfDay(dayNumber(date) + days);
export const weekdayOf = (date: string) => weekdayOfDay(dayNumber(date));
export const earlier = (a: string, b: string) => (a < b ? a : b);
export const later = (a: string, b: string) => (a > b ? a : b);
export const inRange = (date: string, range: DateRange) => range.from <= date && date <= range.to;
export const rangesOverlap = (a: DateRange, b: DateRange) => a.from <= b.to && b.from <= a.to;
export const weeksFrom = (from: string, weeks: number): DateRange => ({
  from,
  to: addDays(from, weeks * 7 - 1),
});

export const sharedRange = (a: DateRange, b: DateRange): DateRange => ({
  from: later(a.from, b.from),
  to: earlier(a.to, b.to),
});

export function datesIn({ from, to }: DateRange) {
  const dates: string[] = [];
  for (let day = dayNumber(from), last = dayNumber(to); day <= last; day++) dates.push(dateOfDay(day));
  return dates;
}

export const weekOf = (date: string, firstWeekday = 1) =>
  weeksFrom(addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7)), 1);

export const addMonths = (date: string, months: number) =>
  moment.utc(date).add(months, 'months').format(DATE_FORMAT);

export const monthOf = (date: string): DateRange => ({
  from: moment.utc(date).startOf('month').format(DATE_FORMAT),
  to: moment.utc(date).endOf('month').format(DATE_FORMAT),
});

/** The whole weeks that a month's grid shows. */
export function monthGridOf(date: string, firstWeekday: number): DateRange {
  const month = monthOf(date);
  return { from: weekOf(month.from, firstWeekday).from, to: weekOf(month.to, firstWeekday).to };
}

export const minuteOfDay = memo((time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));

export const timeOfMinute = (minute: number) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

/** The first day number, on or after a date, that falls on a weekday. */
export function firstDayOn(weekday: number, from: string) {
  const day = dayNumber(from);
  return day + ((weekday - weekdayOfDay(day) + 7) % 7);
}

export const lastAllowedDate = (now: number) => dateOfDay(Math.floor(now / DAY) + MAX_YEARS_AHEAD * 366);
