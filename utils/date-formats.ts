import moment from 'moment';

import { text } from '@/localization';

import { moneyFormat } from './currencies';
import { MINUTE, minuteOfDay, type DateRange } from './dates';
import { memo } from './memo';
import { clockIn, dateIn, guessZone, isKnownZone } from './time-zones';

type DeviceCalendar = { locale: string; firstWeekday: number; uses24Hours: boolean; zone: string };

function putsMonthFirst(locale: string) {
  const options = { day: 'numeric', month: 'numeric' } as const;
  return /11\D+22/.test(new Intl.DateTimeFormat(locale, options).format(new Date(2000, 10, 22)));
}

const datePattern = (pattern: string) => memo((date: string) => moment.utc(date).format(pattern));

/** English names, with the device's date order, clock, week start and money. A day has its year unless it is this one. */
export function createFormats(
  { locale, firstWeekday, uses24Hours, zone: named }: DeviceCalendar,
  createdAt = Date.now(),
) {
  // By name, since Hermes keeps its local time in the zone that the app started in.
  const deviceZone = isKnownZone(named) ? named : guessZone();
  const monthFirst = putsMonthFirst(locale);
  const dayAndMonth = monthFirst ? 'MMM D' : 'D MMM';
  const clock = uses24Hours ? 'HH:mm' : 'h:mm A';
  const minute = memo((minutes: number) => moment.utc(minutes * MINUTE).format(clock));
  const thisYear = dateIn(deviceZone, createdAt).slice(0, 4);
  const withYear = (pattern: string) => datePattern(pattern + (monthFirst ? ', YYYY' : ' YYYY'));

  function withOtherYears(pattern: string) {
    const [plain, full] = [datePattern(pattern), withYear(pattern)];
    return (day: string) => (day.startsWith(thisYear) ? plain(day) : full(day));
  }

  const withoutYear = datePattern(dayAndMonth);
  const shortDate = withOtherYears(dayAndMonth);
  const date = withYear(dayAndMonth);

  const rangeEndingIn =
    (lastDate: typeof date) =>
    ({ from, to }: DateRange) => {
      if (from === to) return lastDate(to);
      return `${from.slice(0, 4) === to.slice(0, 4) ? withoutYear(from) : date(from)} – ${lastDate(to)}`;
    };

  return {
    zone: deviceZone,
    money: moneyFormat(locale),
    firstWeekday,
    weekdays: [0, 1, 2, 3, 4, 5, 6].map((offset) => ((firstWeekday - 1 + offset) % 7) + 1),
    date,
    shortDate,
    day: withOtherYears(`ddd ${dayAndMonth}`),
    longDay: withOtherYears(monthFirst ? 'dddd, MMMM D' : 'dddd D MMMM'),
    month: datePattern('MMMM YYYY'),
    weekday: (weekday: number) => moment.weekdaysShort(weekday % 7),
    longWeekday: (weekday: number) => moment.weekdays(weekday % 7),
    hour: (hour: number) => moment.utc(hour * 60 * MINUTE).format(uses24Hours ? 'HH' : 'ha'),
    time: (time: string) => minute(minuteOfDay(time)),
    span: (at: string, minutes: number) => `${minute(minuteOfDay(at))}–${minute(minuteOfDay(at) + minutes)}`,
    shortRange: rangeEndingIn(shortDate),
    range: rangeEndingIn(date),
    instant(instant: number, now: number) {
      const day = dateIn(deviceZone, instant);
      const time = moment.utc(clockIn(deviceZone).wall(instant)).format(clock);
      return day === dateIn(deviceZone, now) ? time : `${shortDate(day)}, ${time}`;
    },
    /** "Lisbon time", unless the phone's clock reads the same as that zone's at the given instant. */
    zoneNote(zone: string, instant: number) {
      if (clockIn(zone).wall(instant) === clockIn(deviceZone).wall(instant)) return null;
      return text.common.zoneTime(zone.replace(/.*\//, '').replace(/_/g, ' '));
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
