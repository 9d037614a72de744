import type { Transaction } from 'firebase-admin/firestore';

import { blankJob } from '@/features/jobs/job-copies.logic';
import { jobDraftSchema, jobsCollection } from '@/features/jobs/job.collection';
import {
  deleteDraftCall,
  JOB_MERGERS,
  jobFormOf,
  newJobSchema,
  saveJobCall,
  storedJobFields,
  UNTOUCHED_BY_SERVER,
} from '@/features/jobs/job.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';
import { applyEdit, sameValue } from '@/utils/edits';

import { transactionHandler } from '../calls';
import { matching, refOf, serverTime } from '../database';
import { readForEdit, requireValid } from '../editing';
import { consumeRateLimit } from '../rate-limits';
import { readerOf, readOne } from '../reading';
import { atStoredSite } from './job-site';
import { ownJob } from './own-job';
import { shareClasses } from './postings';

export const JOB_COUNT_LIMITS = {
  open: { max: 200, refusal: 'tooManyOpenJobs' },
  draft: { max: 100, refusal: 'tooManyDrafts' },
} as const;

export const PUBLISHING_LIMIT = { name: 'publishing', uses: 100, period: DAY };

export async function requireRoomForJob(
  transaction: Transaction,
  studioId: string,
  status: 'open' | 'draft',
) {
  const { max, refusal } = JOB_COUNT_LIMITS[status];
  const counted = await transaction.get(matching(jobsCollection, { studioId, status }).count());
  if (counted.data().count >= max) throw new Refusal(refusal);
}

export const saveJob = transactionHandler(
  saveJobCall,
  ['studio'],
  async ({ jobId, edit, publish, copyOf }, caller, transaction) => {
    const [{ raw, stored, preview, save }, studio] = await Promise.all([
      readForEdit(transaction, jobsCollection.doc({ jobId })),
      readOne(readerOf(transaction), studiosCollection.doc({ userId: caller.id })),
    ]);
    if (stored && stored.studioId !== caller.id) throw new Refusal('denied');
    if (!studio) throw new Refusal('studioProfileFirst');

    const before = { ...blankJob(stored ?? studio), ...raw };
    const after = atStoredSite(applyEdit(before, edit, JOB_MERGERS), studio);
    const status = publish ? 'open' : 'draft';
    if (stored && stored.status !== 'draft') {
      const isRepeat = stored.status === status && sameValue(before, after);
      return isRepeat ? null : { publishedAs: stored.title };
    }

    const fields = {
      ...UNTOUCHED_BY_SERVER,
      ...storedJobFields(after),
      studioId: caller.id,
      studioName: studio.name,
      status,
      listed: publish,
    };
    const job = preview({ ...fields, createdAt: Date.now(), publishedAt: null });
    requireValid(publish ? newJobSchema : jobDraftSchema, jobFormOf(job));

    const source = copyOf ? await ownJob(readerOf(transaction), copyOf, caller.id) : stored;
    const share = await shareClasses(transaction, job, source);
    if (publish && !share.fields.listed) throw new Refusal('nothingLeftToPost');
    if (stored?.status !== status) await requireRoomForJob(transaction, caller.id, status);
    if (publish && !(await consumeRateLimit(transaction, caller.id, PUBLISHING_LIMIT)))
      throw new Refusal('tooManyPublished');
    share.save();
    save({
      ...fields,
      ...share.fields,
      createdAt: raw.createdAt ?? serverTime,
      publishedAt: publish ? serverTime : null,
    });
    return null;
  },
);

export const deleteDraft = transactionHandler(
  deleteDraftCall,
  ['studio'],
  async ({ jobId }, caller, transaction) => {
    const job = await transaction.get(refOf(jobsCollection.doc({ jobId })));
    if (!job.exists) return;
    if (job.get('studioId') !== caller.id || job.get('status') !== 'draft') throw new Refusal('denied');
    transaction.delete(job.ref);
  },
);
