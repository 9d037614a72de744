import { FieldValue } from 'firebase-admin/firestore';

import { otherMember } from '@/features/messaging/message.logic';
import { unreadPath } from '@/features/messaging/unread.logic';
import { pairId } from '@/utils/ids';

import { activeUser } from '../calls';
import { db, inTransaction, matching } from '../database';
import { areBlocked } from '../safety/blocked';

/** Counts afresh and never adds, so a repeated or late trigger does no harm. */
export const recountUnread = (threadId: string, userId: string) =>
  inTransaction(async (transaction, reader) => {
    const senderId = otherMember(threadId, userId);
    const [user, blocked, marker] = await Promise.all([
      activeUser(reader, userId),
      areBlocked(reader, userId, senderId),
      transaction.get(db.doc(`readMarkers/${pairId(threadId, userId)}`)),
    ]);
    if (!user) return 0;

    const unread = matching(`threads/${threadId}/messages`, { senderId })
      .where('sentAt', '>', marker.get('lastReadAt') ?? new Date(0))
      .orderBy('sentAt', 'desc');
    const [tally, newest] = await Promise.all([
      transaction.get(unread.count()),
      transaction.get(unread.limit(1)),
    ]);
    const count = blocked ? 0 : tally.data().count;
    const entry =
      count > 0 ? { count, newestAt: newest.docs[0]?.get('sentAt').toMillis() } : FieldValue.delete();
    transaction.set(db.doc(unreadPath(userId)), { threads: { [threadId]: entry } }, { merge: true });
    return count;
  });
