import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { textSchema } from '@/utils/schemas';

export const MAX_REPORT_LENGTH = 1000;
export const MAX_BLOCKED_NAME_LENGTH = 80;

const blockSchema = z.object({
  id: z.string(),
  blockerId: idSchema,
  blockedId: idSchema,
  /** Empty once that account is deleted. */
  blockedName: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

export const blocksCollection = defineCollection({
  path: 'blocks',
  id: '{blockerId}_{blockedId}',
  reader: blockSchema,
  writable: { checkedBy: 'rules', schema: z.object({ blockedName: textSchema(0, MAX_BLOCKED_NAME_LENGTH) }) },
});

/** Everyone that a user has blocked, or been blocked by. */
export const hiddenUsersCollection = defineCollection({
  path: 'users/{userId}/state',
  id: 'hidden',
  reader: z.object({ userIds: z.array(z.string()) }),
});

const newReportSchema = z.object({
  targetType: z.enum(['user', 'job', 'message']),
  /** For a message, its thread's id and its own, with a slash between. */
  targetId: textSchema(1, 400),
  reason: textSchema(1, MAX_REPORT_LENGTH),
});
export const reportFormSchema = newReportSchema.pick({ reason: true });
export type ReportTarget = Omit<z.infer<typeof newReportSchema>, 'reason'>;

export const reportsCollection = defineCollection({
  path: 'reports',
  id: '{reportId}',
  reader: z.object({
    id: z.string(),
    reporterId: idSchema,
    targetType: z.string(),
    targetId: z.string(),
    reason: z.string(),
    createdAt: z.number(),
  }),
  writable: { checkedBy: 'rules', schema: newReportSchema },
});
