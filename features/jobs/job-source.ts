import { getDoc, serverTimestamp } from 'firebase/firestore';

import { documentAt, parseDocument, transact } from '@/services/documents';
import { callServer } from '@/services/server-calls';

import {
  CLOSED,
  editJobCall,
  type JobForm,
  jobSchema,
  storedJobFields,
  UNTOUCHED_BY_SERVER,
} from './job.logic';

/**
 * The id is chosen before the first try, so that a retry cannot make a second job. If that id is published
 * already, this writes nothing and resolves to the published job.
 */
export const saveJob = (jobId: string, studioId: string, form: JobForm, status: 'draft' | 'open') =>
  transact(async (transaction) => {
    const [job, studio] = await Promise.all([
      transaction.get(documentAt(`jobs/${jobId}`)),
      getDoc(documentAt(`studios/${studioId}`)),
    ]);
    if (job.exists() && job.get('status') !== 'draft') return parseDocument(jobSchema, job);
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
    return null;
  });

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
