import {
  dateOfDay,
  type DateRange,
  dayNumber,
  inRange,
  later,
  minuteOfDay,
  weekdayOfDay,
  weekOf,
} from '@/features/dates/days.logic';
import { memo } from '@/features/dates/memo.logic';
import { clockIn } from '@/features/dates/zones.logic';
import type { ZonedPoint } from '@/features/places/place.logic';
import {
  classesIn,
  type ClassSet,
  type ClassTime,
  settledDate,
  totalMinutes,
} from '@/features/timetable/classes.logic';
import { classSetOf } from '@/features/timetable/timetable.logic';

import type { Availability } from './availability.logic';

/** The part of her availability that decides fit. */
export type Routine = Omit<Availability, 'home' | 'trips' | 'discoverable'> & {
  home: ZonedPoint;
  trips: (DateRange & { place: ZonedPoint })[];
};

/** Classes that she owes a studio: a booking or, for the planner, a pending offer. */
export type Engagement = { studioId: string; zone: string; classes: ClassSet };

/** A class that she teaches. Outside the app, it has no studio. */
type BusyTime = ClassTime & { studioId: string | null };

/** Reads her routine and engagements date by date. Each date is worked out once, when first asked for. */
export function createDiary(routine: Routine, engagements: Engagement[]) {
  const overrides = new Map(routine.overrides.map(({ date, windows }) => [date, windows]));
  const commitments = routine.commitments.map((commitment) => ({
    label: commitment.label,
    classes: classSetOf(commitment),
  }));

  const dayAt = memo((day: number) => {
    const date = dateOfDay(day);
    const only = { from: date, to: date };
    const off = routine.timeOff.some((range) => inRange(date, range));
    const trip = routine.trips.find((range) => inRange(date, range));
    const place = trip?.place ?? routine.home;
    const { instant } = clockIn(place.zone);
    const hours = off
      ? []
      : (overrides.get(date) ?? routine.hours.filter((window) => window.day === weekdayOfDay(day)));
    const outside = (off || trip ? [] : commitments).flatMap(({ label, classes }) =>
      classesIn(classes, routine.home.zone, only).map((time) => ({ ...time, label, studioId: null })),
    );
    const booked = engagements.flatMap(({ studioId, zone, classes }) =>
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

  const lastDates = [...[...routine.timeOff, ...routine.trips].map((range) => range.to), ...overrides.keys()];

  return {
    routine,
    dayAt,
    on: (date: string) => dayAt(dayNumber(date)),
    hasHours: routine.hours.length > 0 || routine.overrides.some(({ windows }) => windows.length > 0),
    /** After this date, all her weeks are the same. */
    settledDate: lastDates.reduce(
      later,
      settledDate([...commitments, ...engagements].flatMap(({ classes }) => classes)),
    ),
    /** What counts against her cap in a date's Monday-to-Sunday week. */
    minutesInWeekOf(date: string) {
      const monday = dayNumber(weekOf(date).from);
      return totalMinutes([0, 1, 2, 3, 4, 5, 6].flatMap((offset) => dayAt(monday + offset).busy));
    },
  };
}

export type Diary = ReturnType<typeof createDiary>;
