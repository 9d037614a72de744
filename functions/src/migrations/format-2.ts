import type { DocumentSnapshot, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { intersect } from '@/engine/class-sets';
import { openClassSet } from '@/engine/openings';
import { usersCollection } from '@/features/account/user.collection';
import {
  acceptedConflictsCollection,
  applicationsCollection,
} from '@/features/hiring/application.collection';
import { listingFields, releasedFields } from '@/features/jobs/job-state.logic';
import { jobDraftSchema, jobsCollection } from '@/features/jobs/job.collection';
import { CLOSED } from '@/features/jobs/job.logic';
import {
  messagesCollection,
  sendersCollection,
  threadsCollection,
} from '@/features/messaging/message.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { resumeDraftSchema, resumesCollection } from '@/features/profiles/resume.collection';
import { BLANK_RESUME } from '@/features/profiles/resume.logic';
import type { DocumentSpec } from '@/services/collection.logic';
import { whereEqual } from '@/services/query.logic';

import { eraseAccount } from '../account/erase';
import { db, forEachInTransaction, forEachMatch, matching, refOf } from '../database';
import { recountStages } from '../hiring/application-changed';
import { rateLimitsCollection } from '../rate-limit.collection';
import { parseSnapshot, readerOf, readList } from '../reading';
import { syncStudioAccess } from '../safety/studio-access';

const parentIdOf = (snapshot: DocumentSnapshot) => String(snapshot.ref.parent.parent?.id);

/** What the new release has written meanwhile is newer, and stays. */
const moveAll = (
  oldName: string,
  convert: (old: QueryDocumentSnapshot) => [to: DocumentSpec, data: object],
) =>
  forEachInTransaction(db.collectionGroup(oldName), async (transaction, old) => {
    const [to, data] = convert(old);
    if (!(await transaction.get(refOf(to))).exists) transaction.create(refOf(to), data);
    transaction.delete(old.ref);
  });

async function renameCollections() {
  await moveAll('waivers', (old) => [
    acceptedConflictsCollection.doc({ instructorId: parentIdOf(old), jobId: old.id }),
    old.data(),
  ]);
  await moveAll('allowances', (old) => [
    rateLimitsCollection.doc({ userId: parentIdOf(old), name: old.id }),
    { uses: { ...old.get('times') } },
  ]);
}

const countSentMessages = () =>
  forEachInTransaction(matching(threadsCollection), async (transaction, { id: threadId }) => {
    const senders = threadId.split('_').map(async (userId) => {
      const sent = matching(messagesCollection.under({ threadId }), { senderId: userId });
      return { userId, count: (await transaction.get(sent.count())).data().count };
    });
    for (const { userId, count } of await Promise.all(senders)) {
      if (count > 0)
        transaction.set(refOf(sendersCollection.doc({ threadId, userId })), { count }, { merge: true });
    }
  });

/** The app itself once allowed any words, and any date of work. */
const wasInvalid = (schema: z.ZodType, stored: object) =>
  schema.safeParse(stored).error?.issues.some(({ message }) => !/^(offensive|pastMonth):/.test(message));

/** Format 1's rules let other programs store what the app never would. It leaves the searches, and is otherwise kept. */
async function unlistInvalidDocuments() {
  await forEachInTransaction(matching(jobsCollection, { status: 'open' }), (transaction, job) => {
    if (wasInvalid(jobDraftSchema, { rate: null, ...job.data(), place: job.data() }))
      transaction.update(job.ref, CLOSED);
  });

  await forEachInTransaction(matching(resumesCollection, { status: 'published' }), (transaction, resume) => {
    if (wasInvalid(resumeDraftSchema, { ...BLANK_RESUME, ...resume.data(), place: resume.data() }))
      transaction.update(resume.ref, { status: 'draft' });
  });
}

/** Applies the stricter rules on blocks, withdrawals and deletions to those that happened earlier. */
async function closeLeaks() {
  await forEachMatch(matching(applicationsCollection), (application) =>
    syncStudioAccess(application.get('studioId'), application.get('instructorId')),
  );
  await forEachMatch(matching(usersCollection, { role: null }), (user) => eraseAccount(user.id));
}

/** Format 1 knew of a released class only through its notice. */
const deriveJobFields = () =>
  forEachInTransaction(matching(jobsCollection), async (transaction, snapshot) => {
    const job = parseSnapshot(jobsCollection, snapshot);
    if (!job) return;
    const now = Date.now();
    const where = whereEqual({ jobId: job.id });
    const notices = await readList(
      readerOf(transaction),
      noticesCollection.query({ where, limit: 10_000 }, { userId: job.studioId }),
    );
    const everReleased = notices.flatMap(({ kind, classes = [] }) => (kind === 'released' ? classes : []));
    transaction.update(snapshot.ref, {
      ...listingFields(job, now),
      ...(!snapshot.get('released') && releasedFields(intersect(everReleased, openClassSet(job, now)))),
    });
  });

async function countWithdrawals() {
  const jobIds = new Set<string>();
  await forEachMatch(matching(applicationsCollection, { stage: 'withdrawn' }), (one) =>
    jobIds.add(one.get('jobId')),
  );
  for (const jobId of jobIds) await recountStages(jobId);
}

export async function migrateToFormat2() {
  await closeLeaks();
  await renameCollections();
  await countSentMessages();
  await unlistInvalidDocuments();
  await deriveJobFields();
  await countWithdrawals();
}
