import { isSubset } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { jobsCollection } from '@/features/jobs/job.collection';
import {
  editJobCall,
  isOpen,
  JOB_MERGERS,
  jobFormOf,
  jobFormSchema,
  storedJobFields,
} from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';
import { applyEdit } from '@/utils/edits';
import { samePoint } from '@/utils/geo';

import { transactionHandler } from '../calls';
import { serverTime } from '../database';
import { readForEdit, requireValid } from '../editing';
import { shareClasses } from './postings';

/** Writes the job alone, however many have applied. Its trigger then brings their offers into line. */
export const editJob = transactionHandler(
  editJobCall,
  ['studio'],
  async ({ jobId, edit }, caller, transaction) => {
    const now = Date.now();
    const { raw, stored: job, preview, save } = await readForEdit(transaction, jobsCollection.doc({ jobId }));
    if (job?.studioId !== caller.id) throw new Refusal('denied');
    if (!isOpen(job, now)) throw new Refusal('jobClosed');

    const fields = storedJobFields(applyEdit({ ...jobFormOf(job), ...raw }, edit, JOB_MERGERS));
    const edited = preview(fields);
    requireValid(jobFormSchema, jobFormOf(edited));

    const share = await shareClasses(transaction, edited, job);

    // A class at another place is another class.
    const moved = !samePoint(job, edited) || job.zone !== edited.zone;
    const kept = moved ? [] : classSetOf({ ...edited, ...share.fields });
    if (!isSubset(upcoming(job.taken, job.zone, now), kept)) throw new Refusal('releaseFirst');

    share.save();
    save({ ...fields, ...share.fields, ...(moved && { movedAt: serverTime }) });
  },
);
