import type { Transaction } from 'firebase-admin/firestore';

import { intersect, subtract, union } from '@/engine/class-sets';
import { hasAnyClass, type ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { classFieldsOf } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { CLOSED, closeJobCall, closingTime, dismissReleasedCall } from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';
import { dateIn, isKnownZone } from '@/utils/time-zones';

import { transactionHandler } from '../calls';
import { forEachInTransaction, matching, refOf } from '../database';
import { readerOf } from '../reading';
import { ownJob } from './own-job';

export const closeJob = transactionHandler(
  closeJobCall,
  ['studio'],
  async ({ jobId }, caller, transaction) => {
    const job = await transaction.get(refOf(jobsCollection.doc({ jobId })));
    if (job.get('studioId') !== caller.id) throw new Refusal('denied');
    if (job.get('status') === 'open') transaction.update(job.ref, CLOSED);
  },
);

/** For classes that nobody is booked for. A cover job that is left with nothing to teach closes. */
export function cancelClasses(transaction: Transaction, job: Job, classes: ClassSet) {
  const changes = { cancelled: union(job.cancelled, classes), released: subtract(job.released, classes) };
  const isEmptied = job.isCover && !classSetOf({ ...job, ...changes }).some(hasAnyClass);
  transaction.update(refOf(jobsCollection.doc({ jobId: job.id })), {
    ...classFieldsOf(job, changes, Date.now()),
    ...(isEmptied && CLOSED),
  });
}

/** For released classes that the studio has called off, or covered some other way. */
export const dismissReleased = transactionHandler(
  dismissReleasedCall,
  ['studio'],
  async ({ jobId, classes }, caller, transaction) => {
    const job = await ownJob(readerOf(transaction), jobId, caller.id);
    if (intersect(classes, job.taken).length > 0) throw new Refusal('alreadyCovered');
    cancelClasses(transaction, job, intersect(job.released, classes));
  },
);

/** Each job is checked again, in case it was extended or featured anew since the query. */
export async function sweepJobs(now: number) {
  const latestEnded = dateIn('Pacific/Kiritimati', now - DAY);
  const mayHaveEnded = matching(jobsCollection, { status: 'open' }).where('lastDate', '<=', latestEnded);
  await forEachInTransaction(mayHaveEnded, (transaction, job) => {
    const zone = isKnownZone(job.get('zone')) ? job.get('zone') : 'UTC';
    if (closingTime({ endDate: job.get('endDate'), zone }) <= now) transaction.update(job.ref, CLOSED);
  });

  const listedTooLong = matching(jobsCollection).where('listedUntil', '<=', new Date(now));
  await forEachInTransaction(listedTooLong, (transaction, job) => {
    if (job.get('listedUntil')?.toMillis() <= now)
      transaction.update(job.ref, { listed: false, listedUntil: null });
  });

  const featuredTooLong = matching(jobsCollection, { featured: true }).where(
    'featuredUntil',
    '<=',
    new Date(now),
  );
  await forEachInTransaction(featuredTooLong, (transaction, job) => {
    if (job.get('featuredUntil').toMillis() <= now) transaction.update(job.ref, { featured: false });
  });
}
