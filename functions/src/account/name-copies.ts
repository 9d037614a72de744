import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { threadsCollection } from '@/features/messaging/message.collection';
import { otherMember } from '@/features/messaging/message.logic';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';

import { forEachInTransaction, matching } from '../database';
import { readerOf, readMany, type Reader } from '../reading';
import { openContact } from '../safety/contact';
import { activeUser } from './active-user';

/** The name and picture that others see, or null for a deleted account. A draft résumé shows neither. */
export async function readPublicProfile(reader: Reader, userId: string) {
  const user = await activeUser(reader, userId);
  if (!user) return null;
  if (user.role === 'studio') {
    const [studio] = await readMany(reader, [studiosCollection.doc({ userId })]);
    return { name: studio?.name ?? '', photoUrl: studio?.logoUrl ?? null };
  }
  const [resume] = await readMany(reader, [resumesCollection.doc({ userId })]);
  return resume?.status === 'published'
    ? { name: resume.displayName, photoUrl: resume.photoUrl }
    : { name: '', photoUrl: null };
}

type Copies = {
  query: Query;
  fieldsOf(profile: Awaited<ReturnType<typeof readPublicProfile>>): Record<string, unknown>;
  /** The one other person who reads this copy, if it is not public. */
  readerIdOf?(snapshot: DocumentSnapshot): string;
};

const copiesOf = (userId: string): Copies[] => [
  {
    query: matching(jobsCollection, { studioId: userId }),
    fieldsOf: (profile) => ({ studioName: profile?.name ?? '' }),
  },
  ...[bookingsCollection, regularsCollection].flatMap((collection): Copies[] => [
    {
      query: matching(collection, { studioId: userId }),
      fieldsOf: (profile) => ({ studioName: profile?.name ?? '' }),
      readerIdOf: (copy) => copy.get('instructorId'),
    },
    {
      query: matching(collection, { instructorId: userId }),
      fieldsOf: (profile) => ({ instructorName: profile?.name ?? '' }),
      readerIdOf: (copy) => copy.get('studioId'),
    },
  ]),
  {
    query: matching(threadsCollection).where('memberIds', 'array-contains', userId),
    fieldsOf: (profile) => ({ [`members.${userId}`]: profile }),
    readerIdOf: (thread) => otherMember(thread.id, userId),
  },
];

/** Brings every copy of a name and picture up to date. A new name does not cross a block, but erasing one does. */
export async function refreshNameCopies(userId: string) {
  for (const { query, fieldsOf, readerIdOf } of copiesOf(userId)) {
    // Read with each write, so that a slow rename cannot put back a name that deletion has erased.
    await forEachInTransaction(query, async (transaction, snapshot) => {
      const [profile, contact] = await Promise.all([
        readPublicProfile(readerOf(transaction), userId),
        readerIdOf && openContact(transaction, userId, readerIdOf(snapshot)),
      ]);
      if (!profile?.name || !contact?.isBlocked) transaction.update(snapshot.ref, fieldsOf(profile));
    });
  }
}
