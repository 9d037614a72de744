import { FieldValue } from 'firebase-admin/firestore';

import { threadIdOf } from '@/features/messaging/message.logic';
import { hiddenPath } from '@/features/safety/safety.logic';

import { activeUser } from '../calls';
import { inTransaction, db } from '../database';
import { releaseEverything } from '../hiring/release';
import { recountUnread } from '../messaging/unread';
import { areBlocked } from './blocked';

/** Works from what is stored now, since a block's and an unblock's events can arrive in either order. */
export async function applyBlock(blockerId: string, blockedId: string) {
  const { blocked, blocker } = await inTransaction(async (transaction, reader) => {
    const [blocked, blocker, other] = await Promise.all([
      areBlocked(reader, blockerId, blockedId),
      activeUser(reader, blockerId),
      activeUser(reader, blockedId),
    ]);
    const change = blocked ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    if (blocker)
      transaction.set(db.doc(hiddenPath(blockerId)), { userIds: change(blockedId) }, { merge: true });
    if (other)
      transaction.set(db.doc(hiddenPath(blockedId)), { userIds: change(blockerId) }, { merge: true });
    return { blocked, blocker };
  });

  if (blocked && blocker) {
    const [studioId, instructorId] =
      blocker.role === 'studio' ? [blockerId, blockedId] : [blockedId, blockerId];
    await releaseEverything({ studioId, instructorId }, blocker.role);
  }
  for (const userId of [blockerId, blockedId]) await recountUnread(threadIdOf(blockerId, blockedId), userId);
}
