import { shortened } from '@/utils/shortened';

import { messagesCollection, threadsCollection } from './message.collection';

const PREVIEW_LENGTH = 160;

export const threadIdOf = (a: string, b: string) => [a, b].sort().join('_');
export const otherMember = (threadId: string, userId: string) =>
  threadId.split('_').find((id) => id !== userId) ?? '';

export const previewOf = (text: string) => shortened(text, PREVIEW_LENGTH);

export const threadsQuery = (userId: string) =>
  threadsCollection.query({
    where: [['memberIds', 'array-contains', userId]],
    orderBy: [['lastMessageAt', 'desc']],
  });

export const messagesQuery = (threadId: string) =>
  messagesCollection.query({ orderBy: [['sentAt', 'desc']], limit: 30 }, { threadId });
