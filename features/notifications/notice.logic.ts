import { z } from 'zod';

import { countClasses } from '@/engine/class-sets';
import { stageSchema } from '@/features/hiring/application.logic';
import { classSetSchema } from '@/features/jobs/class-set.logic';
import { text } from '@/localization';
import { PAGE_SIZE, type QuerySpec } from '@/services/query.logic';
import { idSchema } from '@/utils/ids';

const kindSchema = z.enum([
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

export const noticeSchema = z.object({
  id: z.string(),
  kind: kindSchema,
  jobId: idSchema,
  jobTitle: z.string(),
  stage: stageSchema.optional(),
  /** The classes that were booked, freed or dropped. */
  classes: classSetSchema.optional(),
  createdAt: z.number(),
});

export type Notice = z.infer<typeof noticeSchema>;

/** What a push carries, so that a tap opens the right screen. */
export const pushTargetSchema = z.union([
  z.object({ kind: z.literal('message'), senderId: idSchema }),
  z.object({ kind: kindSchema, jobId: idSchema }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;

/** Notices name the job and never a person, so a deleted account leaves no name in them. */
export function noticeText({ kind, stage = 'new', classes = [] }: Notice) {
  const count = countClasses(classes);
  return kind === 'stage'
    ? text.notices.stage(text.stages[stage], stage === 'hired', count)
    : text.notices[kind](count);
}

export const noticesQuery = (userId: string): QuerySpec => ({
  path: `users/${userId}/notices`,
  where: [],
  orderBy: [['createdAt', 'desc']],
  limit: PAGE_SIZE,
});
