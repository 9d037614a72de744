import { z } from 'zod';

import { APPARATUS, JOB_TYPES } from '@/constants/teaching';
import { upcoming } from '@/engine/classes';
import { classSetOf, datesOf } from '@/engine/timetable';
import { listingCells } from '@/features/places/cells.logic';
import { placeSchema } from '@/features/places/place.logic';
import { defineCall } from '@/services/call.logic';
import { dayNumber } from '@/utils/dates';
import { idSchema } from '@/utils/ids';
import { choicesSchema, refuseField, textSchema } from '@/utils/schemas';
import { clockIn } from '@/utils/time-zones';

import { classSetSchema } from './class-set.logic';
import { checkTimetable, datedSchema } from './timetable.logic';

export const JOB_LIMITS = { title: 80, description: 4000, payText: 120 };

const termsSchema = datedSchema.extend({
  title: textSchema(4, JOB_LIMITS.title),
  type: z.enum(JOB_TYPES),
  description: textSchema(0, JOB_LIMITS.description),
  payText: textSchema(0, JOB_LIMITS.payText),
  apparatus: choicesSchema(APPARATUS),
});

function checkDates(job: z.infer<typeof termsSchema>, context: z.RefinementCtx) {
  if (job.type !== 'permanent') {
    if (!job.startDate) refuseField(context, ['startDate'], 'chooseDate');
    if (!job.endDate) refuseField(context, ['endDate'], 'chooseDate');
  }
  checkTimetable(job, context);
}

export const jobDraftSchema = termsSchema.extend({ place: placeSchema });

export const jobFormSchema = jobDraftSchema
  .extend({ description: textSchema(20, JOB_LIMITS.description) })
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

export const jobSchema = termsSchema
  .extend({
    ...placeSchema.shape,
    id: idSchema,
    studioId: idSchema,
    studioName: z.string(),
    status: z.enum(['draft', 'open', 'closed']),
    /** Open, and not covered: what instructors' lists ask for. */
    listed: z.boolean(),
    createdAt: z.number(),
    publishedAt: z.number().nullable(),
    featured: z.boolean(),
    featuredUntil: z.number().nullable(),
    counts: z.record(z.string(), z.number()),
    taken: classSetSchema,
  })
  .superRefine((job, context) => {
    if (job.status !== 'draft') checkDates(job, context);
  });

export type Job = z.infer<typeof jobSchema>;
export type JobForm = z.infer<typeof jobDraftSchema>;

export const CLOSED = { status: 'closed', listed: false };

/** What only the server changes, as every job starts. */
export const UNTOUCHED_BY_SERVER = { featured: false, featuredUntil: null, counts: {}, taken: [] };

export const jobFormOf = (job: Job): JobForm => jobDraftSchema.parse({ ...job, place: job });

export function storedJobFields({ place, ...terms }: JobForm) {
  const { from, to } = datesOf(terms);
  return { ...terms, ...place, firstDate: from, lastDate: to, cells: listingCells(place, terms.apparatus) };
}

/** 00:00 on the day after its end, in the job's zone. */
export const closingTime = ({ endDate, zone }: { endDate: string | null; zone: string }) =>
  endDate ? clockIn(zone).instant(dayNumber(endDate) + 1, 0) : Infinity;

// The server's sweeps can run late, so these two also look at the time.
export const isOpen = (job: Job, now: number) => job.status === 'open' && now < closingTime(job);
export const isFeatured = (job: Job, now: number) => job.featured && (job.featuredUntil ?? 0) > now;

export const editJobCall = defineCall('editJob', z.object({ jobId: idSchema, job: jobFormSchema }))<void>();
