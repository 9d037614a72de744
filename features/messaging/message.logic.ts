import { z } from 'zod';

import { PAGE_SIZE, type QuerySpec } from '@/services/query.logic';
import { idSchema, pairId } from '@/utils/ids';
import { textSchema } from '@/utils/schemas';

const MAX_MESSAGE_LENGTH = 2000;
const PREVIEW_LENGTH = 160;

export const messageTextSchema = textSchema(1, MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: idSchema,
  text: z.string(),
  sentAt: z.number(),
});

export const threadSchema = z.object({
  id: z.string(),
  /** A deleted member is null. */
  members: z.record(z.string(), z.object({ name: z.string(), photoUrl: z.string().nullable() }).nullable()),
  lastMessageAt: z.number(),
  lastText: z.string(),
});

export type Message = z.infer<typeof messageSchema>;
export type Thread = z.infer<typeof threadSchema>;

export const threadIdOf = (a: string, b: string) => (a < b ? pairId(a, b) : pairId(b, a));
export const otherMember = (threadId: string, userId: string) =>
  threadId.split('_').find((id) => id !== userId) ?? '';

/** Cut between code points, so that no emoji is halved. */
export const previewOf = (text: string) => [...text].slice(0, PREVIEW_LENGTH).join('');

export const threadsQuery = (userId: string): QuerySpec => ({
  path: 'threads',
  where: [['memberIds', 'array-contains', userId]],
  orderBy: [['lastMessageAt', 'desc']],
  limit: PAGE_SIZE,
});

export const messagesQuery = (threadId: string): QuerySpec => ({
  path: `threads/${threadId}/messages`,
  where: [],
  orderBy: [['sentAt', 'desc']],
  limit: 30,
});
