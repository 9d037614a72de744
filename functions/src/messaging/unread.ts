import { FieldValue } from 'firebase-admin/firestore';

import {
  messagesCollection,
  readMarkersCollection,
  unreadCollection,
} from '@/features/messaging/message.collection';
import { otherMember } from '@/features/messaging/message.logic';

import { inTransaction, matching, refOf } from '../database';
import { openContact } from '../safety/contact';

/** Counts afresh and never adds, so a repeated or late trigger does no harm. */
export const recountUnread = (threadId: string, userId: string) =>
  inTransaction(async (transaction) => {
    const senderId = otherMember(threadId, userId);
    const [contact, marker] = await Promise.all([
      openContact(transaction, senderId, userId),
      transaction.get(refOf(readMarkersCollection.doc({ threadId, userId }))),
    ]);
    if (!contact.recipient) return 0;

    const unread = matching(messagesCollection.under({ threadId }), { senderId })
      .where('sentAt', '>', marker.get('lastReadAt') ?? new Date(0))
      .orderBy('sentAt', 'desc');
    const [tally, newest] = await Promise.all([
      transaction.get(unread.count()),
      transaction.get(unread.limit(1)),
    ]);
    const count = contact.isBlocked ? 0 : tally.data().count;
    const entry =
      count > 0 ? { count, newestAt: newest.docs[0]?.get('sentAt').toMillis() } : FieldValue.delete();
    transaction.set(
      refOf(unreadCollection.doc({ userId })),
      { threads: { [threadId]: entry } },
      { merge: true },
    );
    return count;
  });
