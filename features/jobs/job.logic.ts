import { z } from 'zod';

import { upcoming } from '@/engine/classes';
import { classSetOf, datesOf } from '@/engine/timetable';
import { listingCells, wordCells } from '@/features/places/cells.logic';
import { sitePlaceOf } from '@/features/profiles/site.logic';
import { defineCall } from '@/services/call.logic';
import { dayNumber } from '@/utils/dates';
import { mergeList, sameValue, type Mergers } from '@/utils/edits';
import type { Point } from '@/utils/geo';
import { idSchema } from '@/utils/ids';
import { editSchema, publicTextSchema, refuseField } from '@/utils/schemas';
import { clockIn } from '@/utils/time-zones';

import { classSetSchema } from './class-set.logic';
import { JOB_LIMITS, jobDraftSchema, type Job, type JobForm } from './job.collection';
import { checkTimetable } from './timetable.logic';

function checkDates(job: JobForm, context: z.RefinementCtx) {
  if (job.type !== 'permanent') {
    if (!job.startDate) refuseField(context, ['startDate'], 'chooseDate');
    if (!job.endDate) refuseField(context, ['endDate'], 'chooseDate');
  }
  checkTimetable(job, context);
}

export const jobFormSchema = jobDraftSchema
  .extend({ description: publicTextSchema(20, JOB_LIMITS.description) })
  .superRefine(checkDates)
  .superRefine((job, context) => {
    if (closingTime({ ...job, ...job.place }) <= Date.now()) refuseField(context, ['endDate'], 'alreadyOver');
  });

/** A job that is already running may have taught its last class, but a new one must have one ahead. */
export const newJobSchema = jobFormSchema.superRefine((job, context) => {
  if (
    context.issues.length === 0 &&
    job.timetable &&
    upcoming(classSetOf(job), job.place.zone, Date.now()).length === 0
  ) {
    refuseField(context, ['timetable'], 'classesOver');
  }
});

export const CLOSED = { status: 'closed', listed: false };

/** What only the server changes, as every job starts. */
export const UNTOUCHED_BY_SERVER = {
  featured: false,
  featuredUntil: null,
  counts: {},
  taken: [],
  released: [],
};

export function jobFormOf(job: Job): JobForm {
  const { title, type, description, payText, rate, apparatus, startDate, endDate, timetable } = job;
  return {
    title,
    type,
    description,
    payText,
    rate,
    apparatus,
    startDate,
    endDate,
    timetable,
    place: sitePlaceOf(job),
  };
}

/** The weekly classes change as a whole, since two phones' new times for one class must not both stay. */
export const JOB_MERGERS: Mergers<JobForm> = {
  timetable(stored, base, edited) {
    if (!stored || !base || !edited) return edited;
    const weekly = sameValue(base.weekly, edited.weekly) ? stored.weekly : edited.weekly;
    return { ...stored, weekly, skip: mergeList(stored.skip, base.skip, edited.skip).sort() };
  },
};

export const jobCells = (place: Point, { apparatus, title }: Pick<JobForm, 'apparatus' | 'title'>) => ({
  cells: listingCells(place, apparatus),
  titleCells: wordCells(place, title),
});

export function storedJobFields({ place, ...terms }: JobForm) {
  const { from, to } = datesOf(terms);
  return {
    ...terms,
    ...sitePlaceOf(place),
    firstDate: from,
    lastDate: to,
    ...jobCells(place, terms),
  };
}

/** 00:00 on the day after its end, in the job's zone. */
export const closingTime = ({ endDate, zone }: { endDate: string | null; zone: string }) =>
  endDate ? clockIn(zone).instant(dayNumber(endDate) + 1, 0) : Infinity;

// The server's sweeps can run late, so these two also look at the time.
export const isOpen = (job: Pick<Job, 'status' | 'endDate' | 'zone'>, now: number) =>
  job.status === 'open' && now < closingTime(job);
export const isFeatured = (job: Job, now: number) => job.featured && (job.featuredUntil ?? 0) > now;

const oneJob = z.object({ jobId: idSchema });
const jobEdit = oneJob.extend({ edit: editSchema(jobDraftSchema) });

/**
 * For a new job or a draft. The id is chosen before the first try, so that a retry cannot make a second job.
 * If that id is published already, and not as asked, nothing is written and the answer gives its title.
 */
export const saveJobCall = defineCall(
  'saveJob',
  jobEdit.extend({ publish: z.boolean(), copyOf: idSchema.nullish() }),
)<{
  publishedAs: string;
} | null>();

export const editJobCall = defineCall('editJob', jobEdit)<void>();
export const closeJobCall = defineCall('closeJob', oneJob)<void>();
export const deleteDraftCall = defineCall('deleteDraft', oneJob)<void>();

export const dismissReleasedCall = defineCall(
  'dismissReleased',
  oneJob.extend({ classes: classSetSchema }),
)<void>();
