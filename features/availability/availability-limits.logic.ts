import { datesOf } from '@/engine/timetable';
import { Refusal } from '@/services/failure.logic';
import { DAY, weekOf } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { MAX_DATED_ENTRIES, MAX_TRIPS, type Availability } from './availability.collection';

const MAX_CLASSES_ELSEWHERE = 1000;
const MAX_SKIPS_ELSEWHERE = 1000;

const LIMITS: { max: number; count(availability: Availability): number }[] = [
  { max: MAX_TRIPS, count: ({ trips }) => trips.length },
  {
    max: MAX_DATED_ENTRIES,
    count: ({ overrides, timeOff, trips, commitments }) =>
      [overrides, timeOff, trips, commitments].flat().length,
  },
  {
    max: MAX_CLASSES_ELSEWHERE,
    count: ({ commitments }) => commitments.flatMap(({ timetable }) => timetable?.weekly ?? []).length,
  },
  {
    max: MAX_SKIPS_ELSEWHERE,
    count: ({ commitments }) => commitments.flatMap(({ timetable }) => timetable?.skip ?? []).length,
  },
];

export const isWithinLimits = (availability: Availability) =>
  LIMITS.every(({ max, count }) => count(availability) <= max);

const withoutPastEntries = (availability: Availability, today: string): Availability => ({
  ...availability,
  overrides: availability.overrides.filter(({ date }) => date >= today),
  timeOff: availability.timeOff.filter(({ to }) => to >= today),
  trips: availability.trips.filter(({ to }) => to >= today),
  commitments: availability.commitments.filter((commitment) => datesOf(commitment).to >= today),
});

/** At a limit, drops entries that ended before this week, and refuses if that is not enough. Shrinking is always allowed. */
export function fitWithinLimits(wanted: Availability, before: Availability, now: number) {
  const fits = (after: Availability) =>
    LIMITS.every(({ max, count }) => count(after) <= Math.max(max, count(before)));
  if (fits(wanted)) return wanted;

  const trimmed = withoutPastEntries(wanted, weekOf(dateIn(wanted.home.zone, now - DAY)).from);
  if (!fits(trimmed)) throw new Refusal('availabilityFull');
  return trimmed;
}
