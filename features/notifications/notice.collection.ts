import { z } from 'zod';

import { stageSchema } from '@/features/hiring/application.collection';
import { storedClassSetSchema } from '@/features/jobs/class-set.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { knownChoice } from '@/utils/schemas';

export const noticeKindSchema = knownChoice([
  'stage',
  'booked',
  'released',
  'timetable',
  'invited',
  'opening',
  'applied',
  'offerChanged',
  'withdrawn',
]);

const noticeSchema = z.object({
  id: z.string(),
  kind: noticeKindSchema,
  /** Notices stored by version 1 have none. */
  senderId: idSchema.optional(),
  jobId: idSchema,
  jobTitle: z.string(),
  stage: stageSchema.optional(),
  /** The classes that were booked, freed or dropped. */
  classes: storedClassSetSchema.optional(),
  createdAt: z.number(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesCollection = defineCollection({
  path: 'users/{userId}/notices',
  id: '{noticeId}',
  reader: noticeSchema,
});
