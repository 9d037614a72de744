import { threadsCollection, type Message } from '@/features/messaging/message.collection';
import { messagesQuery, otherMember, previewOf } from '@/features/messaging/message.logic';
import { text } from '@/localization';
import { MINUTE } from '@/utils/dates';

import { readPublicProfile } from '../account/name-copies';
import { inTransaction, refOf } from '../database';
import { pushTo } from '../notifications/push';
import { readerOf, readList } from '../reading';
import { recountUnread } from './unread';

/** The first message is what creates a thread, so that one written offline needs nothing else. */
const refreshThread = (threadId: string) =>
  inTransaction(async (transaction) => {
    const reader = readerOf(transaction);
    const memberIds = threadId.split('_');
    const [[newest], profiles] = await Promise.all([
      readList(reader, { ...messagesQuery(threadId), limit: 1 }),
      Promise.all(memberIds.map(async (id) => [id, await readPublicProfile(reader, id)] as const)),
    ]);

    const members = Object.fromEntries(profiles);
    if (newest) {
      const thread = {
        memberIds,
        members,
        lastMessageAt: new Date(newest.sentAt),
        lastText: previewOf(newest.text),
      };
      transaction.set(refOf(threadsCollection.doc({ threadId })), thread, {
        mergeFields: Object.keys(thread),
      });
    }
    return members;
  });

export async function announceMessage({ id, threadId, senderId, text: body }: Message) {
  const recipientId = otherMember(threadId, senderId);
  const members = await refreshThread(threadId);
  if ((await recountUnread(threadId, recipientId)) === 0) return;

  await pushTo(recipientId, {
    senderId,
    key: `${threadId}_${id}`,
    group: threadId,
    rateLimit: { name: `messagePushes_${senderId}`, uses: 10, period: MINUTE },
    wordsFor: () => ({ title: members[senderId]?.name || text.messages.newMessage, body: previewOf(body) }),
    target: { kind: 'message', senderId },
  });
}
