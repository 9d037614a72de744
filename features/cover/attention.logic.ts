import { intersect, subtract, union } from '@/engine/class-sets';
import { firstClassOf, within, type ClassSet, type ClassTime } from '@/engine/classes';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { addDays } from '@/utils/dates';
import { byStart } from '@/utils/intervals';
import { dateIn } from '@/utils/time-zones';

import type { CoverRequest } from './cover.collection';
import { openClassesOf } from './request-state.logic';

/** A class that nobody was ever booked for needs attention once it is this near. */
const SOON_DAYS = 7;

export type Uncovered = {
  id: string;
  job: Job;
  request: CoverRequest | null;
  classes: ClassSet;
  first: ClassTime;
};

/** A job's classes that have no instructor and that no request looks for. */
export const unrequestedClasses = (job: Job, requests: CoverRequest[], now: number) =>
  subtract(
    uncoveredClasses(job, now),
    requests.filter(({ jobId }) => jobId === job.id).flatMap((request) => openClassesOf(request, job, now)),
  );

/** Each open request, and each job's other classes that were released or are soon. The soonest comes first. */
export function needingAttention(jobs: Job[], requests: CoverRequest[], now: number): Uncovered[] {
  return jobs
    .flatMap((job) => {
      const today = dateIn(job.zone, now);
      const others = unrequestedClasses(job, requests, now);
      const soon = within(others, { from: today, to: addDays(today, SOON_DAYS - 1) });
      const requested = requests
        .filter(({ jobId }) => jobId === job.id)
        .map((request) => ({ id: request.id, request, classes: openClassesOf(request, job, now) }));
      const unrequested = {
        id: `job ${job.id}`,
        request: null,
        classes: union(soon, intersect(others, job.released)),
      };

      return [...requested, unrequested].flatMap((entry) => {
        const first = firstClassOf(entry.classes, job.zone);
        return first ? [{ ...entry, job, first }] : [];
      });
    })
    .sort((a, b) => byStart(a.first, b.first));
}
