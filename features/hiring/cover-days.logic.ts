import { bookedEntries, type Booking } from '@/features/bookings/booking.logic';
import { type CalendarDay, entriesByDate, type Entry } from '@/features/calendar/calendar.logic';
import { type DateRange, datesIn } from '@/features/dates/days.logic';
import { openClasses, openClassSet } from '@/features/jobs/job-classes.logic';
import type { Job } from '@/features/jobs/job.logic';
import { byStart, classesIn, spanOf } from '@/features/timetable/classes.logic';

/** A studio's classes: who teaches each, and which are still open. */
export function coverDays(jobs: Job[], bookings: Booking[], range: DateRange, now: number): CalendarDay[] {
  const byDate = entriesByDate([
    ...bookedEntries(bookings, range, 'instructorName'),
    ...jobs.flatMap((job) =>
      openClasses(job, now, range).map((time): Entry => ({
        kind: 'uncovered',
        time,
        zone: job.zone,
        jobId: job.id,
        title: job.title,
        detail: '',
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
      const open = openClassSet(job, now);
      const { from } = spanOf(open);
      const [next] = classesIn(open, job.zone, { from, to: from }).sort(byStart);
      return next ? [{ job, next, open }] : [];
    })
    .sort((a, b) => byStart(a.next, b.next));
