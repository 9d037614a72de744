import { later, OPEN_END, weeksFrom, type DateRange } from '@/utils/dates';
import type { ZonedPoint } from '@/utils/geo';
import { dateIn } from '@/utils/time-zones';

import { normalize, subtract } from './class-sets';
import { classesIn, COUNTED_WEEKS, hasClass, lastClassOf, spanOf, upcoming, type ClassSet } from './classes';
import type { Rate } from './pay';
import { classSetOf, type Dated } from './timetable';

/** The part of a job that scheduling needs. */
export type Opening = Dated &
  ZonedPoint & { id: string; studioId: string; taken: ClassSet; rate: Rate | null };

/** Classes that start after now, and that nobody is booked for. */
export const openClassSet = (job: Omit<Opening, 'id'>, now: number) =>
  subtract(upcoming(classSetOf(job), job.zone, now), job.taken);

/** The dates over which fit and cover are counted: all of them, or the next eight weeks of an open-ended job. */
export function countedRange(job: Opening, now: number): DateRange {
  const today = dateIn(job.zone, now);
  const from = job.startDate ?? today;
  return job.endDate ? { from, to: job.endDate } : weeksFrom(later(from, today), COUNTED_WEEKS);
}

/** Skips the taken classes one by one, which for a range is far cheaper than subtracting the sets. */
export function openClasses(job: Opening, now: number, range = countedRange(job, now)) {
  const today = dateIn(job.zone, now);
  const set = classSetOf(job);
  return classesIn(range.from > today ? set : upcoming(set, job.zone, now), job.zone, range, job.taken);
}

/** A class that passed with nobody booked can no longer be covered, so it counts on neither side. */
export function coverOf(job: Opening, now: number) {
  const classes = classesIn(classSetOf(job), job.zone, countedRange(job, now));
  const covered = classes.filter((time) => hasClass(job.taken, time)).length;
  return { covered, total: covered + openClasses(job, now).length };
}

/** When the last open class starts. Infinity if there is no last one, and in the past if there is none. */
export function lastOpenStart(job: Omit<Opening, 'id'>, now: number) {
  const open = normalize(openClassSet(job, now));
  if (spanOf(open).to === OPEN_END) return Infinity;
  return lastClassOf(open, job.zone)?.start ?? -Infinity;
}
