import { weeklyAt } from '@/dev/sample/records';
import { createFormats } from '@/utils/date-formats';
import { addDays, weekOf } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

/** Tests date everything from a Monday that is at least a week ahead, so that they pass on any day. */
export const MONDAY = weekOf(addDays(dateIn('Europe/London', Date.now()), 14)).from;

export const dayOfWeek = (week: number, weekday: number) => addDays(MONDAY, 7 * (week - 1) + weekday - 1);

/** A temporary job's dates and timetable, from that Monday on. */
export const block = (days: number[], times: string[], weeks = 8) => ({
  type: 'temporary' as const,
  startDate: MONDAY,
  endDate: dayOfWeek(weeks, 7),
  timetable: weeklyAt(days, times),
});

export const only = (date: string) => ({ from: date, to: date });

export const british = createFormats({
  locale: 'en-GB',
  firstWeekday: 1,
  uses24Hours: true,
  zone: 'Europe/London',
});

/** As in "Tue 19 Jan, 18:00". */
export const classLabel = (date: string, at: string) => `${british.day(date)}, ${at}`;
