import { z } from 'zod';

import { upcoming } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import { classSetSchema } from '@/features/jobs/class-set.logic';
import { defineCall } from '@/services/call.logic';
import { addDays, MINUTE } from '@/utils/dates';
import { idSchema } from '@/utils/ids';
import { publicTextSchema } from '@/utils/schemas';

import { bookingsCollection, type Booking } from './booking.collection';

export const MAX_CURRENT_BOOKINGS = 2000;
export const MAX_COVER_NOTE_LENGTH = 500;

export const coverNoteSchema = publicTextSchema(0, MAX_COVER_NOTE_LENGTH);
export const coverNoteFormSchema = z.object({ note: coverNoteSchema });

/** Two days' margin takes in classes that another zone dates earlier, or that run past midnight. */
export const bookingsQuery = (role: Role, userId: string, from: string) =>
  bookingsCollection.query({
    where: [
      [`${role}Id`, '==', userId],
      ['lastDate', '>=', addDays(from, -2)],
    ],
    orderBy: [['lastDate', 'desc']],
    limit: MAX_CURRENT_BOOKINGS,
  });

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
