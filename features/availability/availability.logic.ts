import { z } from 'zod';

import { circlesOfReach } from '@/engine/schedule';
import { datesOf } from '@/engine/timetable';
import { checkTimetable, datedSchema } from '@/features/jobs/timetable.logic';
import { cellsCovering } from '@/features/places/cells.logic';
import { chosenPlaceSchema, type Place, placeSchema } from '@/features/places/place.logic';
import { dateSchema, endTimeSchema, timeSchema, weekdaySchema } from '@/utils/date-schemas';
import { type DateRange, rangesOverlap } from '@/utils/dates';
import { listSchema, reason, textSchema, wholeNumberSchema } from '@/utils/schemas';

export const DEFAULT_RADIUS_KM = 25;
const DEFAULT_GAP_MINUTES = 30;
export const MAX_WINDOWS_A_DAY = 10;
const MAX_TRIPS = 50;
const MAX_DATED_ENTRIES = 1000;

const timeOrder = [
  (window: DateRange) => window.from < window.to,
  { path: ['to'], error: reason('endTimeBeforeStart') },
] satisfies [unknown, unknown];
const dateOrder = [
  (range: DateRange) => range.from <= range.to,
  { path: ['to'], error: reason('endBeforeStart') },
] satisfies [unknown, unknown];

const windowFields = { from: timeSchema, to: endTimeSchema };
const rangeFields = { from: dateSchema, to: dateSchema };

export const windowsSchema = listSchema(z.object(windowFields).refine(...timeOrder), MAX_WINDOWS_A_DAY);
export const timeOffSchema = z.object(rangeFields).refine(...dateOrder);
export const commitmentSchema = datedSchema.extend({ label: textSchema(0, 60) }).superRefine(checkTimetable);

export const tripFormSchema = (otherTrips: DateRange[]) =>
  z
    .object({ ...rangeFields, place: chosenPlaceSchema })
    .refine(...dateOrder)
    .refine((trip) => !otherTrips.some((other) => rangesOverlap(trip, other)), {
      path: ['to'],
      error: reason('tripsOverlap'),
    });

const areApart = (ranges: DateRange[]) =>
  ranges.every((range, index) => !ranges.slice(0, index).some((other) => rangesOverlap(range, other)));

export const availabilitySchema = z
  .object({
    home: placeSchema,
    radiusKm: wholeNumberSchema(1, 100),
    gapMinutes: wholeNumberSchema(0, 240),
    weeklyCapMinutes: wholeNumberSchema(60, 6000).nullable(),
    /** Whether studios may find her through Who is free. */
    discoverable: z.boolean(),
    hours: listSchema(
      z.object({ day: weekdaySchema, ...windowFields }).refine(...timeOrder),
      7 * MAX_WINDOWS_A_DAY,
    ),
    overrides: listSchema(z.object({ date: dateSchema, windows: windowsSchema }), MAX_DATED_ENTRIES),
    timeOff: listSchema(timeOffSchema, MAX_DATED_ENTRIES),
    trips: listSchema(
      z.object({ ...rangeFields, place: placeSchema }).refine(...dateOrder),
      MAX_TRIPS,
    ).refine(areApart, reason('tripsOverlap')),
    commitments: listSchema(commitmentSchema, MAX_DATED_ENTRIES),
  })
  .refine(
    ({ overrides, timeOff, trips, commitments }) =>
      overrides.length + timeOff.length + trips.length + commitments.length <= MAX_DATED_ENTRIES,
    reason('tooMany', MAX_DATED_ENTRIES),
  );

export type Availability = z.infer<typeof availabilitySchema>;
export type Trip = Availability['trips'][number];
export type Commitment = z.infer<typeof commitmentSchema>;

export const blankAvailability = (home: Place): Availability => ({
  home,
  radiusKm: DEFAULT_RADIUS_KM,
  gapMinutes: DEFAULT_GAP_MINUTES,
  weeklyCapMinutes: null,
  discoverable: true,
  hours: [],
  overrides: [],
  timeOff: [],
  trips: [],
  commitments: [],
});

/** Makes room, when she is at a limit, by dropping entries that are over. */
export const withoutPastEntries = (availability: Availability, today: string): Availability => ({
  ...availability,
  overrides: availability.overrides.filter(({ date }) => date >= today),
  timeOff: availability.timeOff.filter(({ to }) => to >= today),
  trips: availability.trips.filter(({ to }) => to >= today),
  commitments: availability.commitments.filter((commitment) => datesOf(commitment).to >= today),
});

/** `reach` holds the cells within her radius, at home and on trips, so that a job finds her in one query. */
export function storedAvailability(availability: Availability, today: string) {
  const cells = circlesOfReach(availability, today).flatMap((circle) => cellsCovering([circle]));
  return { ...availability, reach: [...new Set(cells)] };
}
