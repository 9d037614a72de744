import { ROLES } from '@/features/account/account.logic';
import { CLOSED } from '@/features/jobs/job.logic';

import { inTransaction, db, deleteAll, matching, serverTime, updateAll } from '../database';
import { releaseEverything } from '../hiring/release';
import { refreshNameCopies } from './name-copies';

/** Removes what an account holds as an instructor or a studio. Safe to repeat. */
export async function eraseProfile(userId: string) {
  await deleteAll(matching('jobs', { studioId: userId, status: 'draft' }));
  await updateAll(matching('jobs', { studioId: userId }), { ...CLOSED, description: '', payText: '' });
  for (const role of ROLES) {
    await releaseEverything({ [`${role}Id`]: userId }, role);
    await deleteAll(matching('invitations', { [`${role}Id`]: userId }));
  }
  await deleteAll(matching('applications', { instructorId: userId }));
  for (const collection of ['resumes', 'studios', 'photos', 'availability']) {
    await db.recursiveDelete(db.doc(`${collection}/${userId}`));
  }
  await db.recursiveDelete(db.collection(`users/${userId}/notices`));
}

/** Safe to repeat. The mark comes first, because it is what stops a surviving token. */
export async function eraseAccount(userId: string) {
  const user = db.doc(`users/${userId}`);
  await inTransaction(async (transaction) => {
    const deletedAt = (await transaction.get(user)).get('deletedAt') ?? serverTime;
    transaction.set(user, { role: null, purchaseToken: null, deletedAt });
  });
  await deleteAll(matching('pushTokens', { userId }));
  await eraseProfile(userId);
  await Promise.all([
    refreshNameCopies(userId),
    db.doc(`settings/${userId}`).delete(),
    deleteAll(user.collection('state')),
    deleteAll(user.collection('allowances')),
    deleteAll(matching('readMarkers', { userId })),
    deleteAll(matching('blocks', { blockerId: userId })),
    deleteAll(matching('blocks', { blockedId: userId })),
  ]);
}
