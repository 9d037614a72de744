import { z } from 'zod';

import { stageSchema } from '@/features/hiring/application.collection';
import { storedClassSetSchema } from '@/features/jobs/class-set.logic';
import { jobChangesSchema } from '@/features/jobs/job-changes.logic';
import { storedRateSchema } from '@/features/pay/rate.logic';
import { defineCollection } from '@/services/collection.logic';
import { zoneSchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';
import { knownChoice } from '@/utils/schemas';

export const noticeKindSchema = knownChoice([
  'stage',
  'booked',
  'released',
  'jobChanged',
  // What version 1 called a changed job.
  'timetable',
  'jobFilled',
  'jobEnded',
  'jobClosed',
  'invited',
  'opening',
  'openingAway',
  'applied',
  'offerChanged',
  'withdrawn',
  'regularAdded',
  'regularAsked',
  'coverAsked',
  'coverOpening',
  'coverTaken',
  'coverBooked',
  'coverFound',
  'coverWarning',
  'coverFilled',
  'coverCancelled',
  'coverMissed',
]);

const noticeSchema = z.object({
  id: z.string(),
  kind: noticeKindSchema,
  /** Notices stored by version 1 have no sender and no zone. */
  senderId: idSchema.optional(),
  /** Empty once the sender's account is deleted. */
  senderName: z.string().optional(),
  zone: zoneSchema.optional().catch(undefined),
  /** News of regulars is about no job. */
  jobId: idSchema.optional(),
  jobTitle: z.string().optional(),
  requestId: idSchema.optional(),
  /** Where the classes are. */
  site: z.string().optional(),
  /** In the sender's own words. */
  note: z.string().optional(),
  stage: stageSchema.optional(),
  /** The classes that were offered, opened, booked, freed or dropped. */
  classes: storedClassSetSchema.optional(),
  changes: jobChangesSchema.optional(),
  /** What those classes pay. */
  rate: storedRateSchema.optional(),
  payText: z.string().optional(),
  /** With a new stage or rate: that she must confirm her offer before she can be booked. */
  offerLapsed: z.boolean().optional(),
  createdAt: z.number(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesCollection = defineCollection({
  path: 'users/{userId}/notices',
  id: '{noticeId}',
  reader: noticeSchema,
});
