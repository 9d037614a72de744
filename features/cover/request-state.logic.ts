import { intersect, normalize, subtract } from '@/engine/class-sets';
import { countedSpan, firstClassOf, lastClassOf, upcoming, within, type ClassSet } from '@/engine/classes';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { DAY, HOUR } from '@/utils/dates';

import type { CoverAsk, CoverRequest } from './cover.collection';

const LONGEST_HEAD_START = DAY;
const WARNING_HOURS = 3;

/** The classes that a yes can still get. Worked out from the job, so that no screen waits for the server's next step. */
export function openClassesOf(request: CoverRequest, job: Job, now: number) {
  // A request for a closed job's classes is given a job of its own before anyone is asked.
  const hasJob = isOpen(job, now) || !request.done.includes('askRegulars');
  const isLive = request.status === 'open' && hasJob && job.movedAt <= request.createdAt;
  return isLive ? intersect(request.wanted, uncoveredClasses(job, now)) : [];
}

export function requestStateOf(request: CoverRequest, job: Job, now: number): CoverRequest['status'] {
  if (request.status !== 'open' || openClassesOf(request, job, now).length > 0) return request.status;
  const left = subtract(request.wanted, job.taken);
  if (left.length === 0) return 'covered';
  return upcoming(left, job.zone, now).length > 0 ? 'cancelled' : 'missed';
}

/** Cover is for particular dates. Of classes with no end, a request takes the first weeks. */
export const coverableOf = (classes: ClassSet) => normalize(within(classes, countedSpan(classes)));

/** Regulars have a quarter of the time until the first class to themselves. */
export function endOfHeadStart(classes: ClassSet, zone: string, now: number) {
  const untilFirst = (firstClassOf(classes, zone)?.start ?? now) - now;
  return now + Math.min(LONGEST_HEAD_START, Math.round(untilFirst / 4));
}

/** A studio that asks this late needs no warning that it is late. */
export const tooLateToWarnOf = (classes: ClassSet, zone: string, now: number) =>
  subtract(classes, upcoming(classes, zone, now + WARNING_HOURS * HOUR));

/** One warning names all of a day's open classes, and is due before the first of them. */
export function nextWarning(open: ClassSet, warned: ClassSet, zone: string) {
  const unwarned = subtract(open, warned);
  const first = firstClassOf(unwarned, zone);
  if (!first) return null;
  const classes = within(unwarned, { from: first.date, to: first.date });
  return { classes, dueAt: first.start - WARNING_HOURS * HOUR };
}

/** When time alone next changes an open request. */
export function nextDueAt(request: CoverRequest, open: ClassSet, zone: string) {
  const opening = request.isOpenToAll ? null : request.opensAt;
  const warning = nextWarning(open, request.warned, zone)?.dueAt;
  return Math.min(opening ?? Infinity, warning ?? Infinity, lastClassOf(open, zone)?.start ?? 0);
}

/** While a regular is in one of these, their head start still has a point. */
export const WAITING_STATES: CoverAsk['state'][] = ['asked', 'offered'];

export const REFUSALS_OF_ENDED = {
  covered: 'alreadyCovered',
  cancelled: 'requestCancelled',
  missed: 'classStarted',
} as const;
