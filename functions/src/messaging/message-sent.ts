import {
  type Message,
  messageSchema,
  messagesQuery,
  otherMember,
  previewOf,
} from '@/features/messaging/message.logic';
import { text } from '@/localization';

import { publicFace } from '../account/name-copies';
import { inTransaction, db, readList } from '../database';
import { pushTo } from '../notifications/push';
import { recountUnread } from './unread';

/** The first message is what creates a thread, so that one written offline needs nothing else. */
const refreshThread = (threadId: string) =>
  inTransaction(async (transaction, reader) => {
    const memberIds = threadId.split('_');
    const [[newest], faces] = await Promise.all([
      readList(reader, { ...messagesQuery(threadId), limit: 1 }, messageSchema),
      Promise.all(memberIds.map(async (id) => [id, await publicFace(reader, id)] as const)),
    ]);
    const members = Object.fromEntries(faces);
    if (newest) {
      transaction.set(db.doc(`threads/${threadId}`), {
        memberIds,
        members,
        lastMessageAt: new Date(newest.sentAt),
        lastText: previewOf(newest.text),
      });
    }
    return members;
  });

export async function announceMessage({ id, threadId, senderId, text: body }: Message) {
  const recipientId = otherMember(threadId, senderId);
  const members = await refreshThread(threadId);
  if ((await recountUnread(threadId, recipientId)) === 0) return;
  await pushTo(recipientId, {
    key: `${threadId}_${id}`,
    title: members[senderId]?.name || text.messages.newMessage,
    body: previewOf(body),
    target: { kind: 'message', senderId },
  });
}
