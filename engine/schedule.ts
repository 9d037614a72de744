import {
  dateOfDay,
  type DateRange,
  dayNumber,
  inRange,
  later,
  minuteOfDay,
  weekdayOfDay,
  weekOf,
} from '@/utils/dates';
import type { ZonedPoint } from '@/utils/geo';
import { memo } from '@/utils/memo';
import { clockIn } from '@/utils/time-zones';

import { classesIn, type ClassSet, type ClassTime, settledDate, totalMinutes } from './classes';
import { classSetOf, type Dated } from './timetable';

/** The part of her availability that decides fit. */
export type ScheduleAvailability = {
  home: ZonedPoint;
  radiusKm: number;
  gapMinutes: number;
  weeklyCapMinutes: number | null;
  hours: (TimeWindow & { day: number })[];
  overrides: { date: string; windows: TimeWindow[] }[];
  timeOff: DateRange[];
  trips: (DateRange & { place: ZonedPoint })[];
  commitments: (Dated & { label: string })[];
};

export type TimeWindow = { from: string; to: string };

/** Classes that she owes a studio: a booking or, for the planner, a pending offer. */
export type BookingTimes = { studioId: string; zone: string; classes: ClassSet };

/** A class that she teaches. Outside the app, it has no studio. */
type BusyTime = ClassTime & { studioId: string | null };

/** Reads her availability and bookings date by date. Each date is worked out once, when first asked for. */
export function createSchedule(availability: ScheduleAvailability, bookings: BookingTimes[]) {
  const overrides = new Map(availability.overrides.map(({ date, windows }) => [date, windows]));
  const commitments = availability.commitments.map((commitment) => ({
    label: commitment.label,
    classes: classSetOf(commitment),
  }));

  const dayAt = memo((day: number) => {
    const date = dateOfDay(day);
    const only = { from: date, to: date };
    const off = availability.timeOff.some((range) => inRange(date, range));
    const trip = availability.trips.find((range) => inRange(date, range));
    const place = trip?.place ?? availability.home;
    const { instant } = clockIn(place.zone);
    const hours = off
      ? []
      : (overrides.get(date) ?? availability.hours.filter((window) => window.day === weekdayOfDay(day)));
    const outside = (off || trip ? [] : commitments).flatMap(({ label, classes }) =>
      classesIn(classes, availability.home.zone, only).map((time) => ({ ...time, label, studioId: null })),
    );
    const booked = bookings.flatMap(({ studioId, zone, classes }) =>
      classesIn(classes, zone, only).map((time) => ({ ...time, studioId })),
    );
    const windows = hours.map(({ from, to }) => ({
      from,
      to,
      start: instant(day, minuteOfDay(from)),
      end: instant(day, minuteOfDay(to)),
    }));
    const busy: BusyTime[] = [...outside, ...booked];
    return { off, place, windows, outside, busy };
  });

  const lastDates = [
    ...[...availability.timeOff, ...availability.trips].map((range) => range.to),
    ...overrides.keys(),
  ];

  return {
    availability,
    dayAt,
    on: (date: string) => dayAt(dayNumber(date)),
    hasHours:
      availability.hours.length > 0 || availability.overrides.some(({ windows }) => windows.length > 0),
    /** After this date, all her weeks are the same. */
    settledDate: lastDates.reduce(
      later,
      settledDate([...commitments, ...bookings].flatMap(({ classes }) => classes)),
    ),
    /** What counts against her cap in a date's Monday-to-Sunday week. */
    minutesInWeekOf(date: string) {
      const monday = dayNumber(weekOf(date).from);
      return totalMinutes([0, 1, 2, 3, 4, 5, 6].flatMap((offset) => dayAt(monday + offset).busy));
    },
  };
}

export type Schedule = ReturnType<typeof createSchedule>;

/** Her radius around home, and around each trip that is not over. */
export const circlesOfReach = ({ home, trips, radiusKm }: ScheduleAvailability, today: string) =>
  [home, ...trips.filter((trip) => trip.to >= today).map((trip) => trip.place)].map((centre) => ({
    centre,
    radiusKm,
  }));
