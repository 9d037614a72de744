import { classesIn, firstClassOf } from '@/engine/classes';
import type { Booking } from '@/features/hiring/booking.collection';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { datesIn, type DateRange } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

import { bookedEntries, entriesByDate, type CalendarDay, type Entry } from './calendar.logic';

/** A studio's classes: who teaches each, and which are still open. */
export function coverDays(jobs: Job[], bookings: Booking[], range: DateRange, now: number): CalendarDay[] {
  const byDate = entriesByDate([
    ...bookedEntries(bookings, range, 'studio'),
    ...jobs.flatMap((job) =>
      classesIn(uncoveredClasses(job, now), job.zone, range).map((time): Entry => ({
        kind: 'uncovered',
        time,
        zone: job.zone,
        jobId: job.id,
        title: job.title,

        terms: job,
      })),
    ),
  ]);
  return datesIn(range).map((date) => ({
    date,
    off: false,
    zone: null,
    windows: [],
    entries: byDate[date] ?? [],
  }));
}

/** Each job's next open class, the soonest first. */
export const nextUncovered = (jobs: Job[], now: number) =>
  jobs
    .flatMap((job) => {
      const open = uncoveredClasses(job, now);
      const next = firstClassOf(open, job.zone);
      return next ? [{ job, next, open }] : [];
    })
    .sort((a, b) => byStart(a.next, b.next));
