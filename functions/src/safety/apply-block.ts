import { FieldValue } from 'firebase-admin/firestore';

import { ROLES } from '@/features/account/account.logic';
import { usersCollection } from '@/features/account/user.collection';
import { threadIdOf } from '@/features/messaging/message.logic';
import { blocksCollection, hiddenUsersCollection } from '@/features/safety/safety.collection';

import { inTransaction, refOf } from '../database';
import { releaseEverything } from '../hiring/release';
import { recountUnread } from '../messaging/unread';
import { openContact } from './contact';
import { syncStudioAccess } from './studio-access';

const updateHiddenUsers = (blockerId: string, blockedId: string) =>
  inTransaction(async (transaction) => {
    const [contact, block, blockedUser] = await Promise.all([
      openContact(transaction, blockerId, blockedId),
      transaction.get(refOf(blocksCollection.doc({ blockerId, blockedId }))),
      transaction.get(refOf(usersCollection.doc({ userId: blockedId }))),
    ]);

    // Made-up ids could otherwise fill a list until no block involving its owner could be applied.
    if (!blockedUser.exists) return false;

    const change = contact.isBlocked ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    const update = (userId: string, otherId: string) =>
      transaction.set(
        refOf(hiddenUsersCollection.doc({ userId })),
        { userIds: change(otherId) },
        { merge: true },
      );
    if (contact.sender) update(blockerId, blockedId);
    if (contact.recipient) update(blockedId, blockerId);

    // A block outlives either account, so that their thread stays hidden, but the name in it does not.
    const eitherDeleted = !contact.sender || !contact.recipient;
    if (eitherDeleted && block.get('blockedName')) transaction.update(block.ref, { blockedName: '' });

    return block.exists;
  });

/** Works from what is stored now, since a block's and an unblock's events can arrive in either order. */
export async function applyBlock(blockerId: string, blockedId: string) {
  const stands = await updateHiddenUsers(blockerId, blockedId);

  const pairIfBlockerIs = {
    studio: { studioId: blockerId, instructorId: blockedId },
    instructor: { studioId: blockedId, instructorId: blockerId },
  };
  for (const role of ROLES) {
    const pair = pairIfBlockerIs[role];
    await syncStudioAccess(pair.studioId, pair.instructorId);
    if (stands) await releaseEverything(pair, role);
  }

  for (const userId of [blockerId, blockedId]) await recountUnread(threadIdOf(blockerId, blockedId), userId);
}
