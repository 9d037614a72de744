import { type Application, type Invitation, isPending } from '@/features/applications/application.logic';
import type { Diary, Routine } from '@/features/availability/diary.logic';
import type { Fit } from '@/features/availability/fit.logic';
import { bookedEntries, type Booking } from '@/features/bookings/booking.logic';
import { type CalendarDay, entriesByDate, type Entry } from '@/features/calendar/calendar.logic';
import { type DateRange, datesIn, inRange, rangesOverlap, sharedRange } from '@/features/dates/days.logic';
import { openClasses, openClassSet } from '@/features/jobs/job-classes.logic';
import { calendarJobsQuery } from '@/features/jobs/job-queries.logic';
import type { Job } from '@/features/jobs/job.logic';
import { isInside } from '@/features/places/cells.logic';
import { intersect } from '@/features/timetable/class-sets.logic';
import { type ClassTime, hasClass } from '@/features/timetable/classes.logic';
import { datesOf } from '@/features/timetable/timetable.logic';
import { text } from '@/localization';

type Sources = {
  diary: Diary;
  fit: Fit;
  bookings: Booking[];
  jobs: Job[];
  applications: Application[];
  invitations: Invitation[];
};

/** One search for home, and one for each trip, over just the dates that she spends there. */
export function openingsQueries({ home, trips, radiusKm }: Routine, range: DateRange) {
  const away = trips.filter((trip) => rangesOverlap(trip, range));
  const atHome = datesIn(range).filter((date) => !away.some((trip) => inRange(date, trip)));
  const [from, to] = [atHome[0], atHome.at(-1)];
  const stays = [...(from && to ? [{ from, to, place: home }] : []), ...away];
  return stays.map((stay) => calendarJobsQuery({ centre: stay.place, radiusKm }, sharedRange(stay, range)));
}

/** What she has offered and could yet be booked for. */
export const standingOffer = (application: Application, job: Job, now: number) =>
  application.offerLapsed || !(isPending(application) || application.stage === 'hired')
    ? []
    : intersect(application.offer, openClassSet(job, now));

export function scheduleDays(
  { diary, fit, bookings, jobs, applications, invitations }: Sources,
  range: DateRange,
  now: number,
): CalendarDay[] {
  const applicationTo = new Map(applications.map((application) => [application.jobId, application]));
  const invited = new Set(invitations.map(({ jobId }) => jobId));

  function entriesOf(job: Job) {
    const application = applicationTo.get(job.id);
    if (application?.stage === 'withdrawn' || application?.stage === 'declined') return [];
    const offer = application ? standingOffer(application, job, now) : [];
    const judge = fit(job);
    const kindOf = (time: ClassTime) => {
      if (hasClass(offer, time, time.date)) return 'offered';
      if (invited.has(job.id)) return 'invited';
      return judge(time) === 'free' ? 'opening' : null;
    };
    return openClasses(job, now, range).flatMap((time): Entry[] => {
      const kind = kindOf(time);
      return kind
        ? [{ kind, time, zone: job.zone, jobId: job.id, title: job.title, detail: job.studioName }]
        : [];
    });
  }

  const dates = datesIn(range);
  const byDate = entriesByDate([
    ...bookedEntries(bookings, range, 'studioName'),
    ...dates
      .flatMap((date) => diary.on(date).outside)
      .map((time): Entry => ({
        kind: 'outside',
        time,
        zone: diary.routine.home.zone,
        jobId: null,
        title: time.label || text.calendar.kinds.outside,
        detail: '',
      })),
    ...jobs.flatMap(entriesOf),
  ]);
  return dates.map((date) => {
    const { off, place, windows } = diary.on(date);
    return { date, off, zone: place.zone, windows, entries: byDate[date] ?? [] };
  });
}

/** Jobs with times to be agreed that run on a date, within her reach. */
export function untimedJobsOn(date: string, jobs: Job[], diary: Diary) {
  const { off, place } = diary.on(date);
  const reach = { centre: place, radiusKm: diary.routine.radiusKm };
  return off
    ? []
    : jobs.filter((job) => !job.timetable && inRange(date, datesOf(job)) && isInside(job, reach));
}
