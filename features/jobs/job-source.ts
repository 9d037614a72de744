import { getDoc, serverTimestamp } from 'firebase/firestore';

import { documentAt, transact } from '@/services/documents';
import { Refusal } from '@/services/failure.logic';
import { callServer } from '@/services/server-calls';

import { CLOSED, editJobCall, type JobForm, storedJobFields, UNTOUCHED_BY_SERVER } from './job.logic';

/** The id is chosen before the first try, so that a retry cannot make a second job. */
export async function saveJob(jobId: string, studioId: string, form: JobForm, status: 'draft' | 'open') {
  const alreadyPublished = await transact(async (transaction) => {
    const [job, studio] = await Promise.all([
      transaction.get(documentAt(`jobs/${jobId}`)),
      getDoc(documentAt(`studios/${studioId}`)),
    ]);
    if (job.exists() && job.get('status') !== 'draft') return true;
    transaction.set(job.ref, {
      ...storedJobFields(form),
      ...UNTOUCHED_BY_SERVER,
      studioId,
      studioName: studio.get('name'),
      status,
      listed: status === 'open',
      createdAt: job.get('createdAt') ?? serverTimestamp(),
      publishedAt: status === 'open' ? serverTimestamp() : null,
    });
    return false;
  });
  if (alreadyPublished && status === 'draft') throw new Refusal('alreadyPublished');
  if (alreadyPublished) await editPublishedJob(jobId, form);
}

export const editPublishedJob = (jobId: string, job: JobForm) => callServer(editJobCall, { jobId, job });

export const closeJob = (jobId: string) =>
  transact(async (transaction) => {
    const job = await transaction.get(documentAt(`jobs/${jobId}`));
    if (job.get('status') === 'open') transaction.update(job.ref, CLOSED);
  });

export const deleteDraft = (jobId: string) =>
  transact(async (transaction) => {
    const job = await transaction.get(documentAt(`jobs/${jobId}`));
    if (job.exists()) transaction.delete(job.ref);
  });
