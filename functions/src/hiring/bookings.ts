import type { Transaction } from 'firebase-admin/firestore';

import { intersect, subtract, union } from '@/engine/class-sets';
import { spanOf, upcoming, type ClassSet } from '@/engine/classes';
import { withClasses, withoutClasses, type AgreedPay } from '@/features/hiring/agreed-pay.logic';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { classFieldsOf, releasedFields } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { sitePlaceOf } from '@/features/profiles/site.logic';
import { Refusal } from '@/services/failure.logic';

import { refOf } from '../database';
import type { Applicant } from './applicant';
import { freedFields } from './freed';

// The only writer of bookings and of a job's taken classes, which therefore always agree.

/** Half of a document, which leaves room for every later release to cut the sets further. */
const MAX_CLASS_BYTES = 500_000;

/** Of a job that cannot be read, only the taken and released classes are written. */
function setTaken(
  transaction: Transaction,
  { jobId, job }: Applicant,
  changes: Pick<Job, 'taken' | 'released'> & { cancelled?: ClassSet },
) {
  const fields = job
    ? classFieldsOf(job, changes, Date.now())
    : { taken: changes.taken, ...releasedFields(changes.released) };
  transaction.update(refOf(jobsCollection.doc({ jobId })), fields);
}

const classFields = (classes: ClassSet, pay: AgreedPay[]) => ({ classes, pay, lastDate: spanOf(classes).to });

export function addToBooking(
  transaction: Transaction,
  applicant: Applicant & { job: Job },
  classes: ClassSet,
  instructorName: string,
) {
  const { jobId, jobTitle, studioId, instructorId, job } = applicant;
  const taken = union(job.taken, classes);
  const booked = classFields(union(applicant.booked, classes), withClasses(applicant.pay, job, classes));
  if ([taken, booked].some((stored) => JSON.stringify(stored).length > MAX_CLASS_BYTES))
    throw new Refusal('tooIntricate');
  setTaken(transaction, applicant, { taken, released: subtract(job.released, classes) });

  const about = { jobId, jobTitle, studioId, studioName: job.studioName, instructorId, instructorName };
  transaction.set(
    refOf(bookingsCollection.doc(applicant)),
    { ...about, ...sitePlaceOf(job), ...booked },
    { merge: true },
  );
}

/** Frees those of the classes that she is booked for and that have not started, and returns them. */
export function removeFromBooking(
  transaction: Transaction,
  applicant: Applicant,
  classes: ClassSet,
  { cancels = false } = {},
) {
  const { job, application, released } = applicant;
  const freed = intersect(upcoming(applicant.booked, applicant.zone, Date.now()), classes);
  if (freed.length === 0) return freed;
  if (applicant.taken) {
    const fate = cancels
      ? { released, cancelled: union(job?.cancelled ?? [], freed) }
      : { released: union(released, freed) };
    setTaken(transaction, applicant, { taken: subtract(applicant.taken, freed), ...fate });
  }
  if (job && application)
    transaction.update(
      refOf(applicationsCollection.doc(applicant)),
      freedFields(job, [...application.freed, ...freed], Date.now()),
    );

  const booking = refOf(bookingsCollection.doc(applicant));
  const remaining = subtract(applicant.booked, freed);
  if (remaining.length > 0)
    transaction.update(booking, classFields(remaining, withoutClasses(applicant.pay, freed)));
  else transaction.delete(booking);
  return freed;
}
