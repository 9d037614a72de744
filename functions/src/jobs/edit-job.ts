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
import { sameCity } from '@/features/places/place.logic';
import { sameSite } from '@/features/profiles/site.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { Refusal } from '@/services/failure.logic';
import { applyEdit } from '@/utils/edits';

import { transactionHandler } from '../calls';
import { serverTime } from '../database';
import { readForEdit, requireValid } from '../editing';
import { readerOf, readOne } from '../reading';
import { atStoredSite } from './job-site';
import { shareClasses } from './postings';

/** Writes the job alone, however many have applied. Its trigger then brings their offers into line. */
export const editJob = transactionHandler(
  editJobCall,
  ['studio'],
  async ({ jobId, edit }, caller, transaction) => {
    const now = Date.now();
    const [{ raw, stored: job, preview, save }, studio] = await Promise.all([
      readForEdit(transaction, jobsCollection.doc({ jobId })),
      readOne(readerOf(transaction), studiosCollection.doc({ userId: caller.id })),
    ]);
    if (job?.studioId !== caller.id) throw new Refusal('denied');
    if (!isOpen(job, now)) throw new Refusal('jobClosed');
    if (job.isCover) throw new Refusal('coverNotEditable');

    const form = applyEdit({ ...jobFormOf(job), ...raw }, edit, JOB_MERGERS);
    const fields = storedJobFields(edit.edited.place ? atStoredSite(form, studio) : form);
    const edited = preview(fields);
    requireValid(jobFormSchema, jobFormOf(edited));

    const share = await shareClasses(transaction, edited, job);

    // A class at another place is another class. A job at no site only gains an address from one in its city.
    const gainsSite = !job.siteId && edited.siteId !== null;
    const moved = !sameCity(job, edited) || !(gainsSite || sameSite(job, edited));
    const kept = moved ? [] : classSetOf({ ...edited, ...share.fields });
    if (!isSubset(upcoming(job.taken, job.zone, now), kept)) throw new Refusal('releaseFirst');

    share.save();
    save({ ...fields, ...share.fields, ...(moved && { movedAt: serverTime }) });
  },
);
