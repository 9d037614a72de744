import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';

import { usersCollection } from '@/features/account/user.collection';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { coverAsksCollection, coverRequestsCollection } from '@/features/cover/cover.collection';
import { applicationsCollection, invitationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { readMarkersCollection, unreadCollection } from '@/features/messaging/message.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { settingsCollection } from '@/features/notifications/settings.collection';
import { photosCollection } from '@/features/profiles/photo.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';
import { blocksCollection, hiddenUsersCollection } from '@/features/safety/safety.collection';

import { removeAsk } from '../cover/requests';
import {
  db,
  deleteAll,
  everywhere,
  forEachInTransaction,
  forEachMatch,
  inTransaction,
  matching,
  refOf,
  serverTime,
  updateAll,
} from '../database';
import { releaseEverything } from '../hiring/release';
import { removeJob } from '../jobs/remove-job';
import { matchingCollection } from '../matching/record.collection';
import { pushTokensCollection } from '../notifications/push.collection';
import { rateLimitsCollection } from '../rate-limit.collection';
import { applyBlock } from '../safety/apply-block';
import { syncStudioAccess } from '../safety/studio-access';
import { refreshNameCopies } from './name-copies';

/** No address, and whole degrees, which tell less than the city's name does. */
const roughPosition = (snapshot: DocumentSnapshot) => ({
  lat: Math.round(snapshot.get('lat')),
  lng: Math.round(snapshot.get('lng')),
  siteName: '',
  address: '',
});

async function eraseJobs(studioId: string) {
  await deleteAll(matching(jobsCollection, { studioId, status: 'draft' }));
  await forEachMatch(matching(jobsCollection, { studioId }), async (job) => {
    await removeJob(job.id);
    await job.ref.update(roughPosition(job));
  });
  await forEachInTransaction(matching(bookingsCollection, { studioId }), (transaction, booking) =>
    transaction.update(booking.ref, roughPosition(booking)),
  );
  await forEachMatch(matching(applicationsCollection, { studioId }), (application) =>
    syncStudioAccess(studioId, application.get('instructorId')),
  );
}

/** Removes what an account holds as an instructor or a studio, starting with what others can see. Safe to repeat. */
export async function eraseProfile(userId: string) {
  for (const collection of [
    resumesCollection,
    studiosCollection,
    photosCollection,
    availabilityCollection,
    matchingCollection,
  ]) {
    await db.recursiveDelete(refOf(collection.doc({ userId })));
  }
  for (const collection of [regularsCollection, coverAsksCollection]) {
    await deleteAll(matching(collection, { studioId: userId }));
  }
  await deleteAll(matching(coverRequestsCollection, { studioId: userId }));
  await deleteAll(matching(regularsCollection, { instructorId: userId }));
  await forEachInTransaction(matching(coverAsksCollection, { instructorId: userId }), removeAsk);
  await eraseJobs(userId);
  await releaseEverything({ instructorId: userId }, 'instructor');
  await Promise.all([
    deleteAll(matching(applicationsCollection, { instructorId: userId })),
    deleteAll(matching(invitationsCollection, { instructorId: userId })),
    deleteAll(matching(invitationsCollection, { studioId: userId })),
    deleteAll(matching(noticesCollection.under({ userId }))),
  ]);
}

const reapplyBlocks = (fields: Record<string, string>) =>
  forEachMatch(matching(blocksCollection, fields), (block) =>
    applyBlock(block.get('blockerId'), block.get('blockedId')),
  );

/** Safe to repeat. The mark comes first, because it is what stops a surviving token. */
export async function eraseAccount(userId: string) {
  const user = refOf(usersCollection.doc({ userId }));
  await inTransaction(async (transaction) => {
    const deletedAt = (await transaction.get(user)).get('deletedAt') ?? serverTime;
    transaction.set(user, { role: null, purchaseToken: null, deletedAt });
    transaction.delete(refOf(matchingCollection.doc({ userId })));
  });

  await deleteAll(matching(pushTokensCollection, { userId }));
  await eraseProfile(userId);
  await Promise.all([
    refreshNameCopies(userId),
    updateAll(everywhere(noticesCollection).where('senderId', '==', userId), {
      senderName: '',
      note: FieldValue.delete(),
    }),
    ...[settingsCollection, hiddenUsersCollection, unreadCollection].map((collection) =>
      refOf(collection.doc({ userId })).delete(),
    ),
    deleteAll(matching(rateLimitsCollection.under({ userId }))),
    deleteAll(matching(readMarkersCollection, { userId })),
    reapplyBlocks({ blockerId: userId }),
    reapplyBlocks({ blockedId: userId }),
  ]);
}
