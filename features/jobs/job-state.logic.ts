import { intersect, normalize } from '@/engine/class-sets';
import { spanOf, upcoming, type ClassSet } from '@/engine/classes';
import { lastOpenStart, openClassSet, type Opening } from '@/engine/openings';
import { workTypeOf } from '@/engine/skills';
import { classSetOf } from '@/engine/timetable';

import type { Job } from './job.collection';
import { closingTime, isOpen } from './job.logic';

/** Only `open` takes applications. A release or an edit can make a `filled` or `ended` job open again. */
export type JobState = 'draft' | 'open' | 'filled' | 'ended' | 'closed';

export function jobStateOf(job: Job, now: number): JobState {
  if (job.status === 'draft') return 'draft';
  if (!isOpen(job, now)) return 'closed';
  if (!job.timetable || openClassSet(job, now).length > 0) return 'open';
  return upcoming(classSetOf(job), job.zone, now).length > 0 ? 'filled' : 'ended';
}

export const takesApplications = (job: Job, now: number) =>
  !job.regularsOnly && jobStateOf(job, now) === 'open';

const REFUSALS = { draft: 'jobClosed', filled: 'jobFilled', ended: 'jobEnded', closed: 'jobClosed' } as const;

/** Why a job takes no application, or null if it does. */
export function refusalToApply(job: Job, now: number) {
  const state = jobStateOf(job, now);
  if (state !== 'open') return REFUSALS[state];
  return job.regularsOnly ? 'regularsOnly' : null;
}

/** `takesApplications` as stored fields, for queries and the rules. `listedUntil` is null when time does not end it. */
export function listingFields(
  job: Omit<Opening, 'id'> & { status: string; type: string; released: ClassSet; regularsOnly?: boolean },
  now: number,
) {
  const until = job.timetable ? lastOpenStart(job, now) : closingTime(job);
  const listed = job.status === 'open' && !job.regularsOnly && now < until;
  return {
    listed,
    listedUntil: listed && until < Infinity ? new Date(until) : null,
    listedAs: workTypeOf(job, now),
  };
}

/** `releasedUntil` lets the cover calendar find closed jobs without reading them all. */
export const releasedFields = (released: ClassSet) => ({
  released,
  releasedUntil: released.length > 0 ? spanOf(released).to : null,
});

/** What a job stores of its classes once some are taken, released or cancelled. */
export function classFieldsOf(
  job: Job,
  changes: Partial<Pick<Job, 'taken' | 'released' | 'cancelled'>>,
  now: number,
) {
  const changed = { ...job, ...changes };
  const toCome = (classes: ClassSet) => normalize(upcoming(classes, job.zone, now));
  return {
    taken: changed.taken,
    cancelled: toCome(changed.cancelled),
    ...releasedFields(toCome(changed.released)),
    ...listingFields(changed, now),
  };
}

/** What the studio needs an instructor for: every open class, or once it has closed the job, the released ones. */
export const uncoveredClasses = (job: Job, now: number) =>
  isOpen(job, now) ? openClassSet(job, now) : intersect(openClassSet(job, now), job.released);
