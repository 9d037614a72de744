import { z } from 'zod';

import { countClasses } from '@/engine/class-sets';
import { text } from '@/localization';
import { idSchema } from '@/utils/ids';

import { noticeKindSchema, noticesCollection, type Notice } from './notice.collection';

/** What a push carries, so that a tap opens the right screen. */
export const pushTargetSchema = z.union([
  z.object({ kind: z.literal('message'), senderId: idSchema }),
  z.object({ kind: noticeKindSchema, jobId: idSchema }),
]);

export type PushTarget = z.infer<typeof pushTargetSchema>;

/** Notices name the job and never a person, so a deleted account leaves no name in them. */
export function noticeText({ kind, stage = 'new', classes = [] }: Notice) {
  const count = countClasses(classes);
  return kind === 'stage'
    ? text.notices.stage(text.stages[stage], stage === 'hired', count)
    : text.notices[kind](count);
}

export const noticesQuery = (userId: string) =>
  noticesCollection.query({ orderBy: [['createdAt', 'desc']] }, { userId });
