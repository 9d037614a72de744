import { jobsCollection } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';

import { readOne, type Reader } from '../reading';

export async function ownJob(reader: Reader, jobId: string, studioId: string) {
  const job = await readOne(reader, jobsCollection.doc({ jobId }));
  if (job?.studioId !== studioId) throw new Refusal('denied');
  return job;
}

export async function ownOpenJob(reader: Reader, jobId: string, studioId: string) {
  const job = await ownJob(reader, jobId, studioId);
  if (!isOpen(job, Date.now())) throw new Refusal('jobClosed');
  return job;
}
