import { z } from 'zod';

import type { Role } from '@/features/account/account.logic';
import type { Entry } from '@/features/calendar/calendar.logic';
import { addDays, type DateRange } from '@/features/dates/days.logic';
import { placeSchema } from '@/features/places/place.logic';
import { classesIn, classSetSchema } from '@/features/timetable/classes.logic';
import { idSchema } from '@/features/validation/rules.logic';
import { text } from '@/localization';
import { defineCall } from '@/services/call.logic';
import type { Filter, QuerySpec } from '@/services/query.logic';

export const MAX_CURRENT_BOOKINGS = 2000;

export const bookingSchema = z.object({
  id: z.string(),
  jobId: idSchema,
  jobTitle: z.string(),
  studioId: idSchema,
  studioName: z.string(),
  instructorId: idSchema,
  instructorName: z.string(),
  ...placeSchema.pick({ lat: true, lng: true, zone: true }).shape,
  classes: classSetSchema,
});

export type Booking = z.infer<typeof bookingSchema>;

/** `otherSide` is the name that goes beside each class. */
export const bookedEntries = (bookings: Booking[], range: DateRange, otherSide: `${Role}Name`) =>
  bookings.flatMap(({ classes, zone, jobId, jobTitle: title, [otherSide]: name }) =>
    classesIn(classes, zone, range).map((time): Entry => ({
      kind: 'booked',
      time,
      zone,
      jobId,
      title,
      detail: name || text.common.deletedUser,
    })),
  );

/** Two days' margin takes in classes that another zone dates earlier, or that run past midnight. */
const bookingsFrom = (from: string, whose: Filter, limit: number): QuerySpec => ({
  path: 'bookings',
  where: [whose, ['lastDate', '>=', addDays(from, -2)]],
  orderBy: [['lastDate', 'desc']],
  limit,
});

export const bookingsQuery = (role: Role, userId: string, from: string) =>
  bookingsFrom(from, [`${role}Id`, '==', userId], MAX_CURRENT_BOOKINGS);

export const bookingsOfManyQuery = (instructorIds: string[], from: string) =>
  bookingsFrom(from, ['instructorId', 'in', instructorIds], MAX_CURRENT_BOOKINGS * instructorIds.length);

export const releaseCall = defineCall(
  'releaseClasses',
  z.object({ jobId: idSchema, instructorId: idSchema, classes: classSetSchema }),
)<void>();
