import { openClassSet } from '@/engine/openings';
import { isUnderpaid, type Rate } from '@/engine/pay';

import type { Job } from './job.collection';
import { DEFAULT_CLASS_MINUTES } from './timetable.logic';

/** How many of a job's open classes pay less than her minimum. With no class times, only like rates compare. */
export function underpaidPart(job: Job, minimum: Rate | null, now: number): 'all' | 'some' | null {
  if (!job.rate || !minimum) return null;
  const ifUntimed = job.rate.per === minimum.per ? [DEFAULT_CLASS_MINUTES] : [];
  const lengths = job.timetable ? openClassSet(job, now).map(({ minutes }) => minutes) : ifUntimed;
  const underpaid = lengths.filter((minutes) => isUnderpaid(job.rate, minutes, minimum));

  if (underpaid.length === 0) return null;
  return underpaid.length === lengths.length ? 'all' : 'some';
}
