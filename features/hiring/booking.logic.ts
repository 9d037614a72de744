import { z } from 'zod';

import { upcoming } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import { classSetSchema } from '@/features/jobs/class-set.logic';
import { defineCall } from '@/services/call.logic';
import type { Filter } from '@/services/query.logic';
import { addDays, MINUTE } from '@/utils/dates';
import { idSchema } from '@/utils/ids';
import { textSchema } from '@/utils/schemas';

import { bookingsCollection, type Booking } from './booking.collection';

export const MAX_CURRENT_BOOKINGS = 2000;
export const MAX_COVER_NOTE_LENGTH = 500;

export const coverNoteSchema = textSchema(0, MAX_COVER_NOTE_LENGTH);
export const coverNoteFormSchema = z.object({ note: coverNoteSchema });

/** Two days' margin takes in classes that another zone dates earlier, or that run past midnight. */
const bookingsFrom = (from: string, whose: Filter, limit: number) =>
  bookingsCollection.query({
    where: [whose, ['lastDate', '>=', addDays(from, -2)]],
    orderBy: [['lastDate', 'desc']],
    limit,
  });

export const bookingsQuery = (role: Role, userId: string, from: string) =>
  bookingsFrom(from, [`${role}Id`, '==', userId], MAX_CURRENT_BOOKINGS);

export const bookingsOfManyQuery = (instructorIds: string[], from: string) =>
  bookingsFrom(from, ['instructorId', 'in', instructorIds], MAX_CURRENT_BOOKINGS * instructorIds.length);

/** The studio's choice. After her own release, its settings decide. */
const afterwardsSchema = z.enum(['findCover', 'cancel']);
export type Afterwards = z.infer<typeof afterwardsSchema>;

export const releaseCall = defineCall(
  'releaseClasses',
  z.object({
    jobId: idSchema,
    instructorId: idSchema,
    classes: classSetSchema,
    note: coverNoteSchema.optional(),
    afterwards: afterwardsSchema.nullish(),
  }),
)<void>();

export const arrivalNotesCall = defineCall('arrivalNotes', z.object({ jobId: idSchema }))<string>();

/** Whether it has a class that has not ended. */
export const isCurrent = ({ classes, zone }: Booking, now: number) =>
  classes.some((series) => upcoming([series], zone, now - series.minutes * MINUTE).length > 0);
