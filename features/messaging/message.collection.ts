import { z } from 'zod';

import { storedImageSchema } from '@/features/profiles/photo.collection';
import { defineCollection } from '@/services/collection.logic';
import { pastInstantSchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';
import { publicTextSchema } from '@/utils/schemas';

const MAX_MESSAGE_LENGTH = 2000;
export const MAX_UNANSWERED_MESSAGES = 20;

export const messageTextSchema = publicTextSchema(1, MAX_MESSAGE_LENGTH);

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: idSchema,
  text: z.string(),
  sentAt: z.number(),
});
export type Message = z.infer<typeof messageSchema>;

export const messagesCollection = defineCollection({
  path: 'threads/{threadId}/messages',
  id: '{clientId}',
  reader: messageSchema,
  writable: { checkedBy: 'rules', schema: z.object({ text: messageTextSchema }) },
});

/** How many messages each member has sent. Written with every message, so that the rules can limit them. */
export const sendersCollection = defineCollection({
  path: 'threads/{threadId}/senders',
  id: '{userId}',
  reader: z.object({ count: z.number() }),
  writable: { checkedBy: 'rules', schema: z.object({ lastClientId: idSchema }) },
});

const threadSchema = z.object({
  id: z.string(),
  /** A deleted member is null. */
  members: z.record(z.string(), z.object({ name: z.string(), photoUrl: storedImageSchema }).nullable()),
  lastMessageAt: z.number(),
  lastText: z.string(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadsCollection = defineCollection({
  path: 'threads',
  id: '{threadId}',
  reader: threadSchema,
});

export const readMarkersCollection = defineCollection({
  path: 'readMarkers',
  id: '{threadId}_{userId}',
  reader: z.object({ threadId: z.string(), userId: idSchema, lastReadAt: z.number() }),
  writable: { checkedBy: 'rules', schema: z.object({ lastReadAt: pastInstantSchema }) },
});

const unreadSchema = z.object({
  threads: z.record(z.string(), z.object({ count: z.number(), newestAt: z.number() })).default({}),
});
export type UnreadThreads = z.infer<typeof unreadSchema>['threads'];

/** Only threads with unread messages are listed. `newestAt` is the server's time of the newest. */
export const unreadCollection = defineCollection({
  path: 'users/{userId}/state',
  id: 'unread',
  reader: unreadSchema,
});
