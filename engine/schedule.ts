import {
  dateOfDay,
  DAY,
  dayNumber,
  inRange,
  minuteOfDay,
  weekdayOfDay,
  weekOf,
  type DateRange,
} from '@/utils/dates';
import type { Point, ZonedPoint } from '@/utils/geo';
import type { Interval } from '@/utils/intervals';
import { groupBy, unique } from '@/utils/lists';
import { memo } from '@/utils/memo';
import { clockIn } from '@/utils/time-zones';

import { changeDatesOf, classOn, runsOn, totalMinutes, type ClassSet, type ClassTime } from './classes';
import type { Stop, TravelMode } from './journeys';
import { classSetOf, datesOf, type Dated } from './timetable';

export type TimeWindow = { from: string; to: string };

/** The part of her availability that decides fit. */
export type ScheduleAvailability = {
  home: ZonedPoint;
  radiusKm: number;
  gapMinutes: number;
  travel: TravelMode;
  weeklyCapMinutes: number | null;
  hours: (TimeWindow & { day: number })[];
  overrides: { date: string; windows: TimeWindow[] }[];
  timeOff: DateRange[];
  trips: (DateRange & { place: ZonedPoint })[];
  commitments: (Dated & { label: string; place?: ZonedPoint | null })[];
  /** Other engagements, as instants. They never pause, and do not count towards her cap. */
  busy?: Interval[];
  /** The last date that those are known for. */
  busyUntil?: string;
};

/** Classes that she owes a studio: a booking or, for the planner, a standing offer. */
export type BookingTimes = Partial<Point> & {
  studioId: string;
  zone: string;
  classes: ClassSet;
  studioName?: string;
  siteName?: string;
};

/** The booking that she would have if she were hired for these classes of a job. */
export const bookingAt = (
  { studioId, lat, lng, zone }: ZonedPoint & { studioId: string },
  classes: ClassSet,
): BookingTimes => ({ studioId, lat, lng, zone, classes });

/** A class or an event that takes up her time. */
export type BusySpan = Interval & { stop: Stop; label: string };

/** A class that she teaches. Outside the app, its stop has no studio. */
type BusyTime = ClassTime & BusySpan & { zone: string };

const NOWHERE: Stop = { studioId: null, point: null };

export const hasHours = ({ hours, overrides }: ScheduleAvailability) =>
  hours.length > 0 || overrides.some(({ windows }) => windows.length > 0);

export function whereaboutsOn(date: string, { home, timeOff, trips }: ScheduleAvailability) {
  const trip = trips.find((range) => inRange(date, range));
  return {
    off: timeOff.some((range) => inRange(date, range)),
    away: Boolean(trip),
    place: trip?.place ?? home,
  };
}

/** Her radius around home, and around each trip that is not over. */
export function circlesOfReach({ home, trips, radiusKm }: ScheduleAvailability, today: string) {
  const destinations = trips.filter((trip) => trip.to >= today).map((trip) => trip.place);
  return [home, ...destinations].map((centre) => ({ centre, radiusKm }));
}

/** Classes elsewhere pause during time off and trips, unless she dated them inside one. */
function seriesElsewhere(
  commitment: ScheduleAvailability['commitments'][number],
  { home, timeOff, trips }: ScheduleAvailability,
) {
  const { from, to } = datesOf(commitment);
  const holdsIt = (range: DateRange) => inRange(from, range) && inRange(to, range);
  const trip = trips.find(holdsIt);
  const pauses = !trip && !timeOff.some(holdsIt);
  const { label, place = null } = commitment;
  const { zone } = place ?? trip?.place ?? home;
  const stop: Stop = { studioId: null, point: place };
  return classSetOf(commitment).map((series) => ({ series, zone, stop, label, pauses }));
}

function seriesBooked({ classes, zone, studioId, lat, lng, siteName, studioName }: BookingTimes) {
  const stop: Stop = { studioId, point: lat === undefined || lng === undefined ? null : { lat, lng } };
  const label = siteName || studioName || '';
  return classes.map((series) => ({ series, zone, stop, label, pauses: false }));
}

function busySeriesOf(availability: ScheduleAvailability, bookings: BookingTimes[]) {
  const outside = availability.commitments.flatMap((commitment) => seriesElsewhere(commitment, availability));
  return [...outside, ...bookings.flatMap(seriesBooked)];
}

/** Under each UTC day that it touches, so that a date's few are found among thousands. */
function eventsByDay(spans: Interval[]) {
  const byDay = new Map<number, BusySpan[]>();
  for (const { start, end } of spans) {
    const event = { start, end, stop: NOWHERE, label: '' };
    for (let day = Math.floor(start / DAY); day * DAY < end; day++) {
      if (!byDay.get(day)?.push(event)) byDay.set(day, [event]);
    }
  }
  return byDay;
}

/** Reads her availability and bookings date by date. Each date is worked out once, when first asked for. */
export function createSchedule(availability: ScheduleAvailability, bookings: BookingTimes[]) {
  const { home, hours, timeOff, trips } = availability;
  const overrides = new Map(availability.overrides.map(({ date, windows }) => [date, windows]));
  const busySeries = busySeriesOf(availability, bookings);
  const events = eventsByDay(availability.busy ?? []);
  const busyByWeekday = groupBy(busySeries, ({ series }) => series.day);

  const dayAt = memo((day: number) => {
    const [date, weekday] = [dateOfDay(day), weekdayOfDay(day)];
    const { off, away, place } = whereaboutsOn(date, availability);

    const { instant } = clockIn(place.zone);
    const wanted = off ? [] : (overrides.get(date) ?? hours.filter((window) => window.day === weekday));
    const windows = wanted.map(({ from, to }) => ({
      from,
      to,
      start: instant(day, minuteOfDay(from)),
      end: instant(day, minuteOfDay(to)),
    }));

    const busy: BusyTime[] = [];
    for (const { series, zone, stop, label, pauses } of busyByWeekday.get(weekday) ?? []) {
      const paused = pauses && (off || away);
      if (!paused && runsOn(series, date))
        busy.push(Object.assign(classOn(day, series, zone), { zone, stop, label }));
    }
    return { off, place, windows, busy };
  });

  return {
    availability,
    bookings,
    eventsOn: (utcDay: number) => events.get(utcDay) ?? [],
    dayAt,
    on: (date: string) => dayAt(dayNumber(date)),
    hasHours: hasHours(availability),
    /** Between these dates all her weeks are the same, until the clocks change in one of `zones`. */
    changeDates: unique([
      ...[...timeOff, ...trips].flatMap(({ from, to }) => [from, to]),
      ...overrides.keys(),
      ...[...events.keys()].map(dateOfDay),
      ...changeDatesOf(busySeries.map(({ series }) => series)),
    ]),
    zones: unique([home, ...trips.map(({ place }) => place), ...busySeries].map(({ zone }) => zone)),
    /** What counts against her cap in a date's Monday-to-Sunday week. */
    minutesInWeekOf(date: string) {
      const monday = dayNumber(weekOf(date).from);
      return totalMinutes([0, 1, 2, 3, 4, 5, 6].flatMap((offset) => dayAt(monday + offset).busy));
    },
  };
}

export type Schedule = ReturnType<typeof createSchedule>;

/** Her schedule if she were booked for these too. */
export const withBookings = ({ availability, bookings }: Schedule, more: BookingTimes[]) =>
  createSchedule(availability, [...bookings, ...more]);
