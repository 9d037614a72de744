import moment from 'moment';

import { text } from '@/localization';

import { moneyFormat } from './currencies';
import { MINUTE, minuteOfDay, type DateRange } from './dates';
import { memo } from './memo';
import { numberFormat } from './numbers';
import { clockIn, dateIn, guessZone, isKnownZone } from './time-zones';

import 'moment/locale/es.js';
import 'moment/locale/pt-br.js';

// Loading a locale also makes it the default.
moment.locale('en');

type DeviceCalendar = { locale: string; firstWeekday: number; uses24Hours: boolean; zone: string };

function putsMonthFirst(locale: string) {
  const options = { day: 'numeric', month: 'numeric' } as const;
  return /11\D+22/.test(new Intl.DateTimeFormat(locale, options).format(new Date(2000, 10, 22)));
}

const capitalised = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

/**
 * Names in the current language, with the device's date order, clock, week start, numbers and money.
 * A day has its year unless it is this one.
 */
export function createFormats(
  { locale: deviceLocale, firstWeekday, uses24Hours, zone: named }: DeviceCalendar,
  createdAt = Date.now(),
) {
  // By name, since Hermes keeps its local time in the zone that the app started in.
  const deviceZone = isKnownZone(named) ? named : guessZone();
  const { language, dates, common } = text;
  // English also serves phones in languages that the app lacks, whose own way with numbers then holds.
  const locale = language === 'en' || deviceLocale.startsWith(language) ? deviceLocale : dates.locale;
  const names = moment.localeData(dates.locale);
  const patterns = dates.patterns(putsMonthFirst(locale));
  const clock = uses24Hours ? 'HH:mm' : 'h:mm A';
  const minute = memo((minutes: number) => moment.utc(minutes * MINUTE).format(clock));

  const datePattern = (pattern: string) =>
    memo((date: string) => moment.utc(date).locale(dates.locale).format(pattern));
  const thisYear = dateIn(deviceZone, createdAt).slice(0, 4);

  function withOtherYears(pattern: string, year = patterns.year) {
    const [plain, full] = [datePattern(pattern), datePattern(pattern + year)];
    return (day: string) => (day.startsWith(thisYear) ? plain(day) : full(day));
  }

  const withoutYear = datePattern(patterns.date);
  const shortDate = withOtherYears(patterns.date);
  const date = datePattern(patterns.date + patterns.year);
  const longDay = withOtherYears(patterns.longDay, patterns.longYear);
  const month = datePattern(patterns.month);

  const rangeEndingIn =
    (lastDate: typeof date) =>
    ({ from, to }: DateRange) => {
      if (from === to) return lastDate(to);
      return `${from.slice(0, 4) === to.slice(0, 4) ? withoutYear(from) : date(from)} – ${lastDate(to)}`;
    };

  return {
    zone: deviceZone,
    money: moneyFormat(locale),
    number: numberFormat(locale),
    firstWeekday,
    weekdays: [0, 1, 2, 3, 4, 5, 6].map((offset) => ((firstWeekday - 1 + offset) % 7) + 1),
    date,
    shortDate,
    day: withOtherYears(`ddd ${patterns.date}`),
    longDay: (day: string) => capitalised(longDay(day)),
    month: (day: string) => capitalised(month(day)),
    /** January is 1. */
    monthName: (number: number) => capitalised(names.months(moment.utc([2000, number - 1]))),
    weekday: (weekday: number) => names.weekdaysShort()[weekday % 7] ?? '',
    longWeekday: (weekday: number) => capitalised(names.weekdays()[weekday % 7] ?? ''),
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
      return common.zoneTime(zone.replace(/.*\//, '').replace(/_/g, ' '));
    },
  };
}

export type Formats = ReturnType<typeof createFormats>;
