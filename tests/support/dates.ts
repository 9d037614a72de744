import { weeklyAt } from '@/dev/sample/records';
import { createFormats } from '@/utils/date-formats';
import { addDays, timeOfMinute, weekOf } from '@/utils/dates';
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

const TWENTY_HOURS = Array.from({ length: 20 }, (_, index) => timeOfMinute(60 * (3 + index)));

/** The largest has the most weekly classes allowed, for a year. */
export const JOB_SIZES = {
  usual: block([2, 4], ['18:00', '19:00']),
  largest: block([1, 2, 3, 4, 5], TWENTY_HOURS, 52),
};

export const only = (date: string) => ({ from: date, to: date });

export const british = createFormats({
  locale: 'en-GB',
  firstWeekday: 1,
  uses24Hours: true,
  zone: 'Europe/London',
});

/** As in "Tue 19 Jan, 18:00". */
export const classLabel = (date: string, at: string) => `${british.day(date)}, ${at}`;
