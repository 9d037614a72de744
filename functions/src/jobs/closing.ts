import { applicationsCollection, invitationsCollection } from '@/features/hiring/application.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { CLOSED, closeJobCall, closingTime } from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';
import { dateIn, isKnownZone } from '@/utils/time-zones';

import { transactionHandler } from '../calls';
import { forEachInTransaction, matching, refOf, updateAll } from '../database';

export const closeJob = transactionHandler(
  closeJobCall,
  ['studio'],
  async ({ jobId }, caller, transaction) => {
    const job = await transaction.get(refOf(jobsCollection.doc({ jobId })));
    if (job.get('studioId') !== caller.id) throw new Refusal('denied');
    if (job.get('status') === 'open') transaction.update(job.ref, CLOSED);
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

  const featuredTooLong = matching(jobsCollection, { featured: true }).where(
    'featuredUntil',
    '<=',
    new Date(now),
  );
  await forEachInTransaction(featuredTooLong, (transaction, job) => {
    if (job.get('featuredUntil').toMillis() <= now) transaction.update(job.ref, { featured: false });
  });
}

export async function retireJob(jobId: string) {
  for (const collection of [applicationsCollection, invitationsCollection]) {
    await updateAll(matching(collection, { jobId, jobOpen: true }), { jobOpen: false });
  }
}
