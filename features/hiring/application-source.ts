import { serverTimestamp } from 'firebase/firestore';

import { sameClasses } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import type { AcceptedConflicts } from '@/engine/offers';
import type { Job } from '@/features/jobs/job.collection';
import { documentRef } from '@/services/documents';
import { Refusal } from '@/services/failure.logic';
import { writeOnce } from '@/services/writes';

import {
  acceptedConflictsCollection,
  applicationsCollection,
  type Application,
} from './application.collection';
import { newApplication } from './application.logic';

type Proposal = { offer: ClassSet; acceptedConflicts: AcceptedConflicts };

/** An application that is there already counts as this one if it says the same, as after a lost answer. */
export function applyTo(
  job: Job,
  instructorId: string,
  { note, offer, acceptedConflicts }: Proposal & { note: string },
) {
  const ids = { jobId: job.id, instructorId };
  const document = applicationsCollection.doc(ids);
  const isDone = (stored: Application | null) =>
    stored !== null &&
    stored.stage !== 'withdrawn' &&
    stored.note === note &&
    sameClasses(stored.offer, offer);

  return writeOnce({ document, isDone }, (transaction, stored) => {
    if (stored) throw new Refusal('alreadyApplied');
    transaction.set(documentRef(document), {
      ...newApplication(job, instructorId, { note, offer }),
      createdAt: serverTimestamp(),
      stageChangedAt: serverTimestamp(),
      offeredAt: serverTimestamp(),
    });
    transaction.set(documentRef(acceptedConflictsCollection.doc(ids)), acceptedConflicts);
  });
}

export function amendOffer(application: Application, { offer, acceptedConflicts }: Proposal) {
  const document = applicationsCollection.doc(application);
  const isDone = (stored: Application | null) =>
    stored !== null &&
    stored.offeredAt > application.offeredAt &&
    !stored.offerLapsed &&
    sameClasses(stored.offer, offer);

  return writeOnce({ document, isDone }, (transaction) => {
    transaction.update(documentRef(document), { offer, offerLapsed: false, offeredAt: serverTimestamp() });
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
