import { z } from 'zod';

import { PAGE_SIZE, type QuerySpec } from '@/services/query.logic';
import { idSchema } from '@/utils/ids';
import { textSchema } from '@/utils/schemas';

export const MAX_REPORT_LENGTH = 1000;

export const blockSchema = z.object({
  id: z.string(),
  blockerId: idSchema,
  blockedId: idSchema,
  blockedName: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

/** Everyone that a user has blocked, or been blocked by. */
export const hiddenSchema = z.object({ userIds: z.array(z.string()) });
export const hiddenPath = (userId: string) => `users/${userId}/state/hidden`;

export const reportFormSchema = z.object({ reason: textSchema(1, MAX_REPORT_LENGTH) });
export type ReportTarget = { targetType: 'user' | 'job' | 'message'; targetId: string };

export const blocksQuery = (userId: string): QuerySpec => ({
  path: 'blocks',
  where: [['blockerId', '==', userId]],
  orderBy: [['createdAt', 'desc']],
  limit: PAGE_SIZE,
});
