import { isOpen, jobSchema } from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';
import type { Reader } from '@/services/query.logic';

import { readOne } from '../database';

export async function ownJob(reader: Reader, jobId: string, studioId: string) {
  const job = await readOne(reader, `jobs/${jobId}`, jobSchema);
  if (job?.studioId !== studioId) throw new Refusal('denied');
  return job;
}

export async function ownOpenJob(reader: Reader, jobId: string, studioId: string) {
  const job = await ownJob(reader, jobId, studioId);
  if (!isOpen(job, Date.now())) throw new Refusal('jobClosed');
  return job;
}
