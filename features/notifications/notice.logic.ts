import { z } from 'zod';

import { firstClassOf, upcoming } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import { storedSlotSchema } from '@/features/jobs/class-set.logic';
import type { Destination } from '@/features/links/routes.logic';
import { storedDateSchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';

import { noticeKindSchema, noticesCollection, type Notice } from './notice.collection';

/** What a push carries, so that a tap opens the right screen. */
export const pushTargetSchema = z.union([
  z.object({ kind: z.literal('message'), senderId: idSchema }),
  z.object({
    kind: noticeKindSchema,
    jobId: idSchema.optional(),
    requestId: idSchema.optional(),
    senderId: idSchema.optional(),
    /** For news of a booking. */
    firstClass: storedSlotSchema.extend({ date: storedDateSchema }).optional(),
  }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;

const changesBookings = ({ kind, classes = [] }: Notice) =>
  classes.length > 0 && ['stage', 'booked', 'released', 'coverBooked'].includes(kind);

export const ALERT_KINDS = ['opening', 'openingAway', 'coverOpening'] as const;

/** News that must not be held back by a limit on pushes, nor replaced by later news. */
export const isVital = (notice: Notice) =>
  changesBookings(notice) || ['coverAsked', 'coverTaken', 'coverWarning'].includes(notice.kind);

/** Whether it tells of classes that have no instructor, to the one who must find one. */
export const needsCover = ({ kind }: Notice, role: Role) =>
  role === 'studio' && (kind === 'released' || kind === 'coverWarning');

/** The first of its classes that is still to come or, if none is, the first of all. */
export function targetOfNotice(notice: Notice, now: number): PushTarget {
  const { kind, jobId, requestId, senderId, classes = [], zone = 'UTC' } = notice;
  const first = firstClassOf(upcoming(classes, zone, now), zone) ?? firstClassOf(classes, zone);
  return { kind, jobId, requestId, senderId, firstClass: changesBookings(notice) ? first : undefined };
}

/** The class, request, person or job that a notice or a push is about. */
export function destinationOfTarget(target: PushTarget, role: Role): Destination {
  if (target.kind === 'message') return { name: 'Thread', params: { otherId: target.senderId } };

  const { jobId, requestId, senderId, firstClass } = target;
  if (requestId) return { name: 'CoverRequest', params: { requestId } };
  if (!jobId) return { name: 'Regulars', params: undefined };
  if (firstClass) {
    const { date, day, at, minutes } = firstClass;
    return { name: 'Class', params: { jobId, date, day, at, minutes } };
  }
  if (role === 'instructor') return { name: 'JobDetail', params: { jobId } };
  if (senderId) return { name: 'Applicant', params: { jobId, instructorId: senderId } };
  return { name: 'Applicants', params: { jobId } };
}

export const noticesQuery = (userId: string) =>
  noticesCollection.query({ orderBy: [['createdAt', 'desc']] }, { userId });

/** Enough for a badge, which stops at "99+". */
export const unreadNoticesQuery = (userId: string, readAt: number) =>
  noticesCollection.query({ where: [['createdAt', '>=', new Date(readAt + 1)]], limit: 100 }, { userId });
