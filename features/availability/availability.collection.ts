import { z } from 'zod';

import { DEFAULT_TRAVEL, TRAVEL_MODES } from '@/engine/journeys';
import { checkTimetable, datedSchema, storedDatedSchema } from '@/features/jobs/timetable.logic';
import { rateSchema, storedRateSchema } from '@/features/pay/rate.logic';
import {
  chosenPlaceSchema,
  pinnedPlaceSchema,
  placeSchema,
  storedPlaceSchema,
  storedPositionSourceSchema,
} from '@/features/places/place.logic';
import { defineCollection } from '@/services/collection.logic';
import {
  dateSchema,
  endTimeSchema,
  storedDateSchema,
  timeSchema,
  weekdaySchema,
  zoneSchema,
} from '@/utils/date-schemas';
import { rangesOverlap, type DateRange } from '@/utils/dates';
import { listSchema, reason, textSchema, wholeNumberSchema } from '@/utils/schemas';

import { storedBusyTimesSchema, type StoredBusyTimes } from './busy-times.logic';

export const MAX_WINDOWS_A_DAY = 10;
export const MAX_TRIPS = 50;
export const MAX_ALERT_COUNTRIES = 20;
export const MAX_DATED_ENTRIES = 1000;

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

const timeOffSchema = z.object(rangeFields).refine(...dateOrder);

/** An entry that is over would be saved, and never be seen again. */
const notOver = (today: string) =>
  [(range: DateRange) => range.to >= today, { path: ['to'], error: reason('alreadyOver') }] satisfies [
    unknown,
    unknown,
  ];

export const timeOffFormSchema = (today: string) => timeOffSchema.refine(...notOver(today));

export const commitmentSchema = datedSchema
  .extend({ label: textSchema(0, 60), place: pinnedPlaceSchema.nullish() })
  .superRefine(checkTimetable);

export const tripFormSchema = (otherTrips: DateRange[], today: string) =>
  z
    .object({ ...rangeFields, place: chosenPlaceSchema })
    .refine(...dateOrder)
    .refine(...notOver(today))
    .refine((trip) => !otherTrips.some((other) => rangesOverlap(trip, other)), {
      path: ['to'],
      error: reason('tripsOverlap'),
    });

const areApart = (ranges: DateRange[]) =>
  ranges.every((range, index) => !ranges.slice(0, index).some((other) => rangesOverlap(range, other)));

export const availabilitySchema = z.object({
  /** Her résumé's city, at the position that she chose. Only she and the server read it. */
  home: pinnedPlaceSchema,
  radiusKm: wholeNumberSchema(1, 100),
  gapMinutes: wholeNumberSchema(0, 240),
  travel: z.enum(TRAVEL_MODES),
  minimumPay: rateSchema.nullable(),
  weeklyCapMinutes: wholeNumberSchema(60, 6000).nullable(),
  /** Whether studios may find her through Who is free. */
  discoverable: z.boolean(),
  /** Where she wants to hear of work that she would relocate for. */
  alertCountries: listSchema(placeSchema.shape.country, MAX_ALERT_COUNTRIES),
  hours: listSchema(
    z.object({ day: weekdaySchema, ...windowFields }).refine(...timeOrder),
    7 * MAX_WINDOWS_A_DAY,
  ),
  overrides: listSchema(z.object({ date: dateSchema, windows: windowsSchema }), MAX_DATED_ENTRIES),
  timeOff: listSchema(timeOffSchema, MAX_DATED_ENTRIES),
  trips: listSchema(z.object({ ...rangeFields, place: placeSchema }).refine(...dateOrder), MAX_TRIPS).refine(
    areApart,
    reason('tripsOverlap'),
  ),
  commitments: listSchema(commitmentSchema, MAX_DATED_ENTRIES),
});

export type Availability = z.infer<typeof availabilitySchema> & StoredBusyTimes;

export type Trip = Availability['trips'][number];

export type Commitment = z.infer<typeof commitmentSchema>;

const storedPinSchema = storedPlaceSchema.extend({
  zone: zoneSchema,
  positionFrom: storedPositionSourceSchema,
});

// No entry is left out, since a week with a part missing would look freer than it is.
const storedAvailabilitySchema = storedBusyTimesSchema.extend({
  home: storedPinSchema,
  radiusKm: z.number().positive(),
  gapMinutes: z.number().nonnegative(),
  travel: z.enum(TRAVEL_MODES).default(DEFAULT_TRAVEL).catch(DEFAULT_TRAVEL),
  minimumPay: storedRateSchema,
  weeklyCapMinutes: z.number().nullable(),
  discoverable: z.boolean(),
  alertCountries: z.array(z.string()).default([]),
  hours: z.array(z.object({ day: weekdaySchema, ...windowFields })),
  overrides: z.array(z.object({ date: storedDateSchema, windows: z.array(z.object(windowFields)) })),
  timeOff: z.array(z.object({ from: storedDateSchema, to: storedDateSchema })),
  trips: z.array(
    z.object({
      from: storedDateSchema,
      to: storedDateSchema,
      place: storedPlaceSchema.extend({ zone: zoneSchema }),
    }),
  ),
  commitments: z.array(storedDatedSchema.extend({ label: z.string(), place: storedPinSchema.nullish() })),
});

export const availabilityCollection = defineCollection({
  path: 'availability',
  id: '{userId}',
  reader: storedAvailabilitySchema,
  writable: { checkedBy: 'server', schema: availabilitySchema },
});
