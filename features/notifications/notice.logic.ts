import { z } from 'zod';

import { firstClassOf, upcoming } from '@/engine/classes';
import { storedSlotSchema } from '@/features/jobs/class-set.logic';
import { storedDateSchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';

import { noticeKindSchema, noticesCollection, type Notice } from './notice.collection';

/** What a push carries, so that a tap opens the right screen. */
export const pushTargetSchema = z.union([
  z.object({ kind: z.literal('message'), senderId: idSchema }),
  z.object({
    kind: noticeKindSchema,
    jobId: idSchema,
    senderId: idSchema.optional(),
    /** For news of a booking. */
    firstClass: storedSlotSchema.extend({ date: storedDateSchema }).optional(),
  }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;

export const changesBookings = ({ kind, classes = [] }: Notice) =>
  classes.length > 0 && (kind === 'stage' || kind === 'booked' || kind === 'released');

/** The first of its classes that is still to come or, if none is, the first of all. */
export function targetOfNotice(notice: Notice, now: number): PushTarget {
  const { kind, jobId, senderId, classes = [], zone = 'UTC' } = notice;
  const first = firstClassOf(upcoming(classes, zone, now), zone) ?? firstClassOf(classes, zone);
  return { kind, jobId, senderId, firstClass: changesBookings(notice) ? first : undefined };
}

export const noticesQuery = (userId: string) =>
  noticesCollection.query({ orderBy: [['createdAt', 'desc']] }, { userId });

/** Enough for a badge, which stops at "99+". */
export const unreadNoticesQuery = (userId: string, readAt: number) =>
  noticesCollection.query({ where: [['createdAt', '>=', new Date(readAt + 1)]], limit: 100 }, { userId });
