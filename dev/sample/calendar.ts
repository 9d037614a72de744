import {
  addDays,
  datesIn,
  dayNumber,
  MINUTE,
  minuteOfDay,
  weekdayOf,
  weeksFrom,
  type DateRange,
} from '@/utils/dates';
import { clockIn } from '@/utils/time-zones';

export const CALENDAR_KEY = 'device/standInCalendar';

/** Instants in ISO form or, for an all-day event, its first and last dates. */
export type StoredEvent = {
  id: string;
  calendarId: string;
  title: string;
  startDate: string;
  endDate: string;
  allDay: boolean;
  availability: string;
};

/** All that the stand-in calendar holds. */
export type CalendarState = {
  permission: 'undetermined' | 'granted' | 'denied';
  calendars: {
    id: string;
    title: string;
    allowsModifications: boolean;
    isPrimary?: boolean;
    isVisible?: boolean;
  }[];
  events: StoredEvent[];
  readsFail: boolean;
  /** How many events the app has added, changed or removed. */
  writes: number;
};

export const calendarWith = (events: StoredEvent[]): CalendarState => ({
  permission: 'undetermined',
  calendars: [
    { id: 'home', title: 'Personal', allowsModifications: true, isPrimary: true },
    { id: 'work', title: 'Teaching', allowsModifications: true },
    { id: 'holidays', title: 'Public holidays', allowsModifications: false },
  ],
  events,
  readsFail: false,
  writes: 0,
});

export function timedEvent(
  title: string,
  date: string,
  at: string,
  { minutes = 50, zone = 'Europe/London', calendarId = 'home' } = {},
): StoredEvent {
  const start = clockIn(zone).instant(dayNumber(date), minuteOfDay(at));
  const [startDate, endDate] = [
    new Date(start).toISOString(),
    new Date(start + minutes * MINUTE).toISOString(),
  ];
  return {
    id: `${title} ${date} ${at}`,
    calendarId,
    title,
    startDate,
    endDate,
    allDay: false,
    availability: 'busy',
  };
}

export const allDayEvent = (title: string, { from, to }: DateRange, availability = 'free'): StoredEvent => ({
  id: title,
  calendarId: 'home',
  title,
  startDate: from,
  endDate: to,
  allDay: true,
  availability,
});

/** Two weekly classes, an appointment, and a weekend away that is not marked busy. */
export function sampleCalendar(today: string, zone: string) {
  const dates = datesIn(weeksFrom(today, 40));
  const on = (weekday: number) => dates.filter((date) => weekdayOf(date) === weekday);
  const saturday = on(6)[1] ?? today;

  return calendarWith([
    ...on(3).map((date) => timedEvent('Barre at the Y', date, '17:30', { zone, calendarId: 'work' })),
    ...on(5).map((date) =>
      timedEvent('Duet, the Harts', date, '10:00', { zone, calendarId: 'work', minutes: 60 }),
    ),
    timedEvent('Dentist', on(1)[0] ?? today, '14:00', { zone, minutes: 45 }),
    allDayEvent('Weekend in Bath', { from: saturday, to: addDays(saturday, 1) }),
  ]);
}
