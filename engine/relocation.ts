import { addDays, dateOfDay, dayNumber, earlier, later, type DateRange } from '@/utils/dates';
import { distanceKm, type Point, type ZonedPoint } from '@/utils/geo';
import { joinIntervals, subtractIntervals } from '@/utils/intervals';
import { dateIn } from '@/utils/time-zones';

import { subtract } from './class-sets';
import { upcoming, within, type ClassSet } from './classes';
import type { Opening } from './openings';
import { createSchedule, whereaboutsOn, type Schedule, type ScheduleAvailability } from './schedule';
import { workTypeOf } from './skills';
import { classSetOf, datesOf } from './timetable';

/** The widest radius that she can set. Nearer than this, she would travel each day and not move. */
export const COMMUTING_KM = 100;

type Destination = ZonedPoint;
type Work = Omit<Opening, 'id'> & { type: string; released?: ClassSet };

/** Whether taking a job means going to stay there. */
export const needsRelocation = (job: Work, { home }: ScheduleAvailability, now: number) =>
  distanceKm(home, job) > COMMUTING_KM && workTypeOf(job, now) !== 'temporary';

const daysOf = ({ from, to }: DateRange) => ({ start: dayNumber(from), end: dayNumber(to) + 1 });

/** The parts of a range that none of her trips has claimed. */
export const datesWithoutTrip = (range: DateRange, { trips }: ScheduleAvailability): DateRange[] =>
  range.from > range.to
    ? []
    : subtractIntervals([daysOf(range)], joinIntervals(trips.map(daysOf))).map(({ start, end }) => ({
        from: dateOfDay(start),
        to: dateOfDay(end - 1),
      }));

export const isAlreadyThere = (date: string, place: Destination, availability: ScheduleAvailability) =>
  distanceKm(whereaboutsOn(date, availability).place, place) <= availability.radiusKm;

function movedForGood(
  availability: ScheduleAvailability,
  home: Destination,
  from: string,
): ScheduleAvailability {
  const endsBefore = (commitment: ScheduleAvailability['commitments'][number]) =>
    commitment.place && distanceKm(commitment.place, home) <= COMMUTING_KM
      ? commitment
      : { ...commitment, endDate: earlier(datesOf(commitment).to, addDays(from, -1)) };
  return { ...availability, home, commitments: availability.commitments.map(endsBefore) };
}

/**
 * Her schedule if she went to stay at a job: for its dates or, if it has no end, for good.
 * Her classes at home stop meanwhile. Her bookings, time off, calendar events and other trips all stand.
 */
export function scheduleIfSheGoes({ availability, bookings }: Schedule, job: Work, now: number) {
  const place = { lat: job.lat, lng: job.lng, zone: job.zone };
  const from = later(datesOf(job).from, dateIn(job.zone, now));
  if (!job.endDate) return createSchedule(movedForGood(availability, place, from), bookings);

  const stays = datesWithoutTrip({ from, to: job.endDate }, availability).map((range) => ({
    ...range,
    place,
  }));
  return createSchedule({ ...availability, trips: [...availability.trips, ...stays] }, bookings);
}

/** What she teaches in these dates that is too far from a place for her to teach from there. */
export function displacedBy(
  ranges: DateRange[],
  place: Destination,
  { availability, bookings }: Schedule,
  now: number,
) {
  const isFar = (point: Point) => distanceKm(point, place) > availability.radiusKm;
  const during = (classes: ClassSet, dates: DateRange[]) => dates.flatMap((range) => within(classes, range));
  const { home, timeOff } = availability;

  const booked = bookings
    .filter(({ lat, lng }) => lat === undefined || lng === undefined || isFar({ lat, lng }))
    .map(({ studioName = '', zone, classes }) => ({
      label: studioName,
      zone,
      classes: during(upcoming(classes, zone, now), ranges),
    }));
  const elsewhere = availability.commitments
    .filter((commitment) => isFar(commitment.place ?? home))
    .map((commitment) => {
      const { zone } = commitment.place ?? home;
      const classes = during(upcoming(classSetOf(commitment), zone, now), ranges);
      return { label: commitment.label, zone, classes: subtract(classes, during(classes, timeOff)) };
    });

  const hasClasses = ({ classes }: { classes: ClassSet }) => classes.length > 0;
  return { booked: booked.filter(hasClasses), elsewhere: elsewhere.filter(hasClasses) };
}
