import type { Transaction } from 'firebase-admin/firestore';

import { intersect, normalize, subtract, union } from '@/engine/class-sets';
import { spanOf, upcoming, type ClassSet } from '@/engine/classes';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { listingFields, releasedFields } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { Refusal } from '@/services/failure.logic';

import { refOf } from '../database';
import type { Applicant } from './applicant';

// The only writer of bookings and of a job's taken classes, which therefore always agree.

/** Half of a document, which leaves room for every later release to cut the sets further. */
const MAX_TAKEN_BYTES = 500_000;

function setTaken(
  transaction: Transaction,
  { jobId, job, zone }: Applicant,
  taken: ClassSet,
  released: ClassSet,
) {
  const now = Date.now();
  transaction.update(refOf(jobsCollection.doc({ jobId })), {
    taken,
    ...releasedFields(normalize(upcoming(released, zone, now))),
    ...(job && listingFields({ ...job, taken }, now)),
  });
}

const classFields = (classes: ClassSet) => ({ classes, lastDate: spanOf(classes).to });

export function addToBooking(
  transaction: Transaction,
  applicant: Applicant & { job: Job },
  classes: ClassSet,
  instructorName: string,
) {
  const { jobId, jobTitle, studioId, instructorId, job } = applicant;
  const taken = union(job.taken, classes);
  if (JSON.stringify(taken).length > MAX_TAKEN_BYTES) throw new Refusal('tooIntricate');
  setTaken(transaction, applicant, taken, subtract(job.released, classes));

  const { studioName, lat, lng, zone } = job;
  const about = { jobId, jobTitle, studioId, studioName, instructorId, instructorName, lat, lng, zone };
  transaction.set(
    refOf(bookingsCollection.doc(applicant)),
    { ...about, ...classFields(union(applicant.booked, classes)) },
    { merge: true },
  );
}

/** Frees those of the classes that she is booked for and that have not started, and returns them. */
export function removeFromBooking(transaction: Transaction, applicant: Applicant, classes: ClassSet) {
  const freed = intersect(upcoming(applicant.booked, applicant.zone, Date.now()), classes);
  if (freed.length === 0) return freed;
  if (applicant.taken)
    setTaken(transaction, applicant, subtract(applicant.taken, freed), union(applicant.released, freed));

  const booking = refOf(bookingsCollection.doc(applicant));
  const remaining = subtract(applicant.booked, freed);
  if (remaining.length > 0) transaction.update(booking, classFields(remaining));
  else transaction.delete(booking);
  return freed;
}
