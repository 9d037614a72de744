import type { TimeWindow } from '@/engine/schedule';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';
import { addDays, inRange, minuteOfDay, timeOfMinute, type DateRange } from '@/utils/dates';
import { joinIntervals } from '@/utils/intervals';

import type { Availability } from './availability.collection';

const MORNING = { from: '06:00', to: '13:00' };
const EVENING = { from: '16:00', to: '21:30' };

export const HOUR_PRESETS = {
  allDay: [{ from: MORNING.from, to: EVENING.to }],
  split: [MORNING, EVENING],
  mornings: [MORNING],
  evenings: [EVENING],
};

export const PRESET_NAMES = Object.keys(HOUR_PRESETS) as (keyof typeof HOUR_PRESETS)[];

export const weeklyWindows = (hours: Availability['hours'], weekday: number): TimeWindow[] =>
  hours.filter(({ day }) => day === weekday).map(({ from, to }) => ({ from, to }));

export const withWindows = (hours: Availability['hours'], weekdays: number[], windows: TimeWindow[]) => [
  ...hours.filter(({ day }) => !weekdays.includes(day)),
  ...weekdays.flatMap((day) => windows.map((window) => ({ day, ...window }))),
];

/** In order, with those that touch or overlap made one. */
export const joinWindows = (windows: TimeWindow[]): TimeWindow[] =>
  joinIntervals(windows.map(({ from, to }) => ({ start: minuteOfDay(from), end: minuteOfDay(to) }))).map(
    ({ start, end }) => ({ from: timeOfMinute(start), to: timeOfMinute(end) }),
  );

/** Takes one date out of her time off, splitting a range around it. */
export const withoutDayOff = (timeOff: DateRange[], date: string) =>
  timeOff
    .flatMap((range) =>
      inRange(date, range)
        ? [
            { ...range, to: addDays(date, -1) },
            { ...range, from: addDays(date, 1) },
          ]
        : range,
    )
    .filter(({ from, to }) => from <= to);

export const describeWindows = (windows: TimeWindow[], formats: Formats) =>
  windows.map(({ from, to }) => `${formats.time(from)}–${formats.time(to)}`).join(', ') ||
  text.availability.noHours;
