import type { Transaction } from 'firebase-admin/firestore';

import { intersect, subtract } from '@/engine/class-sets';
import { classSetOf } from '@/engine/timetable';
import { classesHeldAt } from '@/features/jobs/job-copies.logic';
import { postingsQuery } from '@/features/jobs/job-queries.logic';
import { listingFields, releasedFields } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { jobFormOf } from '@/features/jobs/job.logic';
import { sameSite } from '@/features/profiles/site.logic';
import { uniqueById } from '@/utils/lists';

import { refOf } from '../database';
import { readerOf, readList } from '../reading';

/**
 * Shares out the classes between a job and its other postings, so that none exists twice. `source` is the job
 * itself, or the one that it is copied from. Call `save` after the transaction's other reads.
 */
export async function shareClasses(transaction: Transaction, job: Job, source: Job | null) {
  const now = Date.now();
  const originId = source && (source.originId ?? (source.id === job.id ? null : source.id));
  const stored = source?.originId
    ? await readList(readerOf(transaction), postingsQuery(job.studioId, source.originId, now))
    : [];
  const others = uniqueById(source ? [source, ...stored] : []).filter(({ id }) => id !== job.id);

  const timetabled = classSetOf(jobFormOf(job));
  const leftOut = intersect(timetabled, classesHeldAt(job, others, now));

  /** Links the source to its copy, and takes over the released classes that this job now looks for. */
  function save() {
    for (const other of others) {
      const ref = refOf(jobsCollection.doc({ jobId: other.id }));
      const takenOver =
        job.status === 'open' && sameSite(job, other)
          ? intersect(other.released, subtract(timetabled, leftOut))
          : [];
      if (other.originId === null) transaction.update(ref, { originId });
      if (takenOver.length > 0) transaction.update(ref, releasedFields(subtract(other.released, takenOver)));
    }
  }

  return { fields: { originId, leftOut, ...listingFields({ ...job, leftOut }, now) }, save };
}
