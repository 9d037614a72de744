import { hasClass, type ClassTime } from '@/engine/classes';
import type { Fit } from '@/engine/fit';
import { openClasses } from '@/engine/openings';
import { isUnderpaid, type Rate } from '@/engine/pay';
import type { Schedule, ScheduleAvailability } from '@/engine/schedule';
import { datesOf } from '@/engine/timetable';
import type { Application, Invitation } from '@/features/hiring/application.collection';
import type { Booking } from '@/features/hiring/booking.collection';
import { isInvolved, type Offer } from '@/features/hiring/standing.logic';
import { calendarJobsQuery } from '@/features/jobs/job-queries.logic';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';
import { datesIn, inRange, rangesOverlap, sharedRange, type DateRange } from '@/utils/dates';
import { isInside } from '@/utils/geo';

import { bookedEntries, entriesByDate, jobEntry, type CalendarDay, type Entry } from './calendar.logic';

type Sources = {
  availability: { minimumPay: Rate | null };
  schedule: Schedule;
  fit: Fit;
  bookings: Booking[];
  jobs: Job[];
  applications: Application[];
  offers: Offer[];
  invitations: Invitation[];
};

/** One search for home, and one for each trip, over just the dates that she spends there. */
export function openingsQueries({ home, trips, radiusKm }: ScheduleAvailability, range: DateRange) {
  const away = trips.filter((trip) => rangesOverlap(trip, range));
  const atHome = datesIn(range).filter((date) => !away.some((trip) => inRange(date, trip)));
  const [from, to] = [atHome[0], atHome.at(-1)];
  const stays = [...(from && to ? [{ from, to, place: home }] : []), ...away];
  return stays.map((stay) => calendarJobsQuery({ centre: stay.place, radiusKm }, sharedRange(stay, range)));
}

export function scheduleDays(
  { availability, schedule, fit, bookings, jobs, applications, offers, invitations }: Sources,
  range: DateRange,
  now: number,
): CalendarDay[] {
  const ruledOut = new Set(applications.filter((one) => !isInvolved(one)).map(({ jobId }) => jobId));
  const offerTo = new Map(offers.map(({ job, classes }) => [job.id, classes]));
  const freedFrom = new Map(applications.map(({ jobId, freed }) => [jobId, freed]));
  const invited = new Set(invitations.map(({ jobId }) => jobId));

  function entriesOf(job: Job) {
    if (ruledOut.has(job.id)) return [];
    const offer = offerTo.get(job.id) ?? [];
    const judge = fit(job);
    const kindOf = (time: ClassTime) => {
      if (hasClass(offer, time)) return 'offered';
      if (hasClass(freedFrom.get(job.id) ?? [], time)) return null;
      if (invited.has(job.id)) return 'invited';
      return judge(time) === 'free' ? 'opening' : null;
    };
    return openClasses(job, now, range).flatMap((time): Entry[] => {
      const kind = kindOf(time);
      return kind
        ? [
            {
              ...jobEntry(kind, job, time),
              isUnderpaid: isUnderpaid(job.rate, time.minutes, availability.minimumPay),
            },
          ]
        : [];
    });
  }

  const dates = datesIn(range);
  const byDate = entriesByDate([
    ...bookedEntries(bookings, range, 'instructor'),
    ...dates
      .flatMap((date) => schedule.on(date).busy)
      .filter(({ stop }) => stop.studioId === null)
      .map((time): Entry => ({
        kind: 'outside',
        time,
        zone: time.zone,
        jobId: null,
        title: time.label || text.calendar.kinds.outside,
        detail: '',
      })),
    ...jobs.flatMap(entriesOf),
  ]);
  return dates.map((date) => {
    const { off, place, windows } = schedule.on(date);
    return { date, off, zone: place.zone, windows, entries: byDate[date] ?? [] };
  });
}

/** Jobs with times to be agreed that run on a date, within her reach. */
export function untimedJobsOn(date: string, jobs: Job[], schedule: Schedule) {
  const { off, place } = schedule.on(date);
  const reach = { centre: place, radiusKm: schedule.availability.radiusKm };
  return off
    ? []
    : jobs.filter((job) => !job.timetable && inRange(date, datesOf(job)) && isInside(job, reach));
}
