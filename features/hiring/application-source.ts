import { serverTimestamp, type Transaction } from 'firebase/firestore';

import { intersect, isSubset, sameClasses, union } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import type { AcceptedConflicts } from '@/engine/offers';
import { openClassSet } from '@/engine/openings';
import { changesBetween, hasChanges } from '@/features/jobs/job-changes.logic';
import { refusalToApply } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import type { FailureReason } from '@/localization/en/failures';
import { documentRef } from '@/services/documents';
import { Refusal } from '@/services/failure.logic';
import { readInTransaction, writeOnce } from '@/services/writes';

import {
  acceptedConflictsCollection,
  applicationsCollection,
  type Application,
} from './application.collection';
import { newApplication } from './application.logic';
import { refusalToAmend } from './standing.logic';

type Proposal = { offer: ClassSet; acceptedConflicts: AcceptedConflicts; relocates?: boolean };

/** The rules would refuse some of these too, but without a reason. */
async function requireJobAsSeen(
  transaction: Transaction,
  seen: Job,
  classes: ClassSet,
  refusalFor: (job: Job, now: number) => FailureReason | null,
) {
  const job = await readInTransaction(transaction, jobsCollection.doc({ jobId: seen.id }));
  if (!job) throw new Refusal('jobGone');
  const now = Date.now();
  const refusal = refusalFor(job, now);
  if (refusal) throw new Refusal(refusal);
  const stillOpen = isSubset(intersect(classes, openClassSet(seen, now)), openClassSet(job, now));
  if (!stillOpen || hasChanges(changesBetween(seen, job))) throw new Refusal('jobChanged');
}

/** An application that is there already counts as this one if it says the same, as after a lost answer. */
export function applyTo(
  job: Job,
  instructorId: string,
  { note, offer, acceptedConflicts, relocates }: Proposal & { note: string },
) {
  const ids = { jobId: job.id, instructorId };
  const document = applicationsCollection.doc(ids);
  const isDone = (stored: Application | null) =>
    stored !== null &&
    stored.stage !== 'withdrawn' &&
    stored.note === note &&
    sameClasses(stored.offer, offer);

  return writeOnce({ document, isDone }, async (transaction, stored) => {
    if (stored) throw new Refusal('alreadyApplied');
    await requireJobAsSeen(transaction, job, offer, refusalToApply);
    transaction.set(documentRef(document), {
      ...newApplication(job, instructorId, { note, offer, relocates }),
      createdAt: serverTimestamp(),
      stageChangedAt: serverTimestamp(),
      offeredAt: serverTimestamp(),
    });
    transaction.set(documentRef(acceptedConflictsCollection.doc(ids)), acceptedConflicts);
  });
}

export function amendOffer(
  job: Job,
  application: Application,
  { offer, acceptedConflicts, relocates = false }: Proposal,
) {
  const document = applicationsCollection.doc(application);
  const isDone = (stored: Application | null) =>
    stored !== null &&
    stored.offeredAt > application.offeredAt &&
    !stored.offerLapsed &&
    sameClasses(stored.offer, offer);

  return writeOnce({ document, isDone }, async (transaction, stored) => {
    // The old offer too, since she may just have been booked for a class that she is taking out.
    await requireJobAsSeen(transaction, job, union(offer, application.offer), (latest, now) =>
      refusalToAmend(stored ?? application, latest, now),
    );
    transaction.update(documentRef(document), {
      offer,
      relocates,
      rate: job.rate,
      offerLapsed: false,
      offeredAt: serverTimestamp(),
    });
    transaction.set(documentRef(acceptedConflictsCollection.doc(application)), acceptedConflicts, {
      merge: true,
    });
  });
}

export function withdraw(application: Application) {
  const document = applicationsCollection.doc(application);
  return writeOnce({ document, isDone: (stored) => stored?.stage === 'withdrawn' }, (transaction, stored) => {
    if (stored?.stage === 'hired') throw new Refusal('alreadyHired');
    transaction.update(documentRef(document), { stage: 'withdrawn', stageChangedAt: serverTimestamp() });
  });
}
