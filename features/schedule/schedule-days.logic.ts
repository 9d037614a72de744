import { firstClassOf, hasClass, startingOn } from '@/engine/classes';
import type { Fit } from '@/engine/fit';
import { openClasses } from '@/engine/openings';
import { isUnderpaid } from '@/engine/pay';
import type { Schedule, ScheduleAvailability } from '@/engine/schedule';
import { missingApparatus, type Skills } from '@/engine/skills';
import { datesOf } from '@/engine/timetable';
import type { Availability } from '@/features/availability/availability.collection';
import type { Application, Invitation } from '@/features/hiring/application.collection';
import type { Booking } from '@/features/hiring/booking.collection';
import { isInvolved, type Offer } from '@/features/hiring/standing.logic';
import { calendarJobsQuery } from '@/features/jobs/job-queries.logic';
import type { Job } from '@/features/jobs/job.collection';
import type { PhoneEvent } from '@/features/phone-calendar/events.logic';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { text } from '@/localization';
import { datesIn, DAY, dayNumber, inRange, rangesOverlap, sharedRange, type DateRange } from '@/utils/dates';
import { distanceKm, isInside } from '@/utils/geo';
import { byStart, overlaps } from '@/utils/intervals';

import {
  bookedEntries,
  entriesByDate,
  eventEntriesOn,
  jobEntry,
  type CalendarDay,
  type Entry,
  type EntryKind,
} from './calendar.logic';

type Sources = {
  availability: Availability;
  events: PhoneEvent[];
  resume?: Skills | null;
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

/** A résumé that names no apparatus yet rules out nothing. */
const apparatusLacked = (job: Job, resume: Sources['resume']) =>
  resume?.apparatus.length ? missingApparatus(job, resume) : [];

/** A job's open classes that she has offered, is invited to or could teach. */
function jobEntries(job: Job, sources: Sources, range: DateRange, now: number): Entry[] {
  const { availability, schedule, fit, applications, offers, invitations, resume } = sources;
  const application = applications.find(({ jobId }) => jobId === job.id);
  if (application && !isInvolved(application)) return [];

  const offer = offers.find((one) => one.job.id === job.id)?.classes ?? [];
  const isInvited = invitations.some(({ jobId }) => jobId === job.id);
  const lacked = apparatusLacked(job, resume);
  const judge = fit(job);

  return openClasses(job, now, range).flatMap((time) => {
    const entry = (kind: EntryKind): Entry => ({
      ...jobEntry(kind, job, time),
      km: distanceKm(schedule.on(time.date).place, job),
      isUnderpaid: isUnderpaid(job.rate, time.minutes, availability.minimumPay),
    });
    if (hasClass(offer, time)) return entry('offered');
    if (hasClass(application?.freed ?? [], time)) return [];
    if (!isInvited) return lacked.length === 0 && judge(time) === 'free' ? entry('opening') : [];

    const verdict = judge(time, schedule.hasHours ? [] : ['hours']);
    const needs = lacked.length > 0 ? text.fit.needs(apparatusLabel(lacked)) : undefined;
    return { ...entry('invited'), obstacle: verdict === 'free' ? needs : text.fit.short[verdict] };
  });
}

export function scheduleDays(sources: Sources, range: DateRange, now: number): CalendarDay[] {
  const { availability, schedule, bookings, jobs } = sources;
  const dates = datesIn(range);
  const aroundRange = { start: (dayNumber(range.from) - 1) * DAY, end: (dayNumber(range.to) + 2) * DAY };
  const events = sources.events.filter((event) => overlaps(event, aroundRange));

  const byDate = entriesByDate([
    ...bookedEntries(bookings, range, 'instructor'),
    ...dates
      .flatMap((date) => schedule.on(date).busy)
      .filter(({ stop }) => stop.studioId === null)
      .map((time): Entry => ({
        kind: 'outside',
        time,
        zone: time.zone,
        stop: time.stop,
        jobId: null,
        title: time.label || text.calendar.kinds.outside,
      })),
    ...dates.flatMap((date) => eventEntriesOn(date, schedule.on(date).place.zone, events)),
    ...jobs.flatMap((job) => jobEntries(job, sources, range, now)),
  ]);

  return dates.map((date) => {
    const { off, place, windows } = schedule.on(date);
    const trip = availability.trips.find((one) => inRange(date, one))?.place.city;
    return { date, off, trip, zone: place.zone, windows, entries: byDate[date] ?? [] };
  });
}

/** Jobs with times to be agreed that she could teach, and reach on one of these dates. */
export function untimedJobsIn(range: DateRange, jobs: Job[], schedule: Schedule, resume: Sources['resume']) {
  const isInReachOn = (date: string, job: Job) => {
    const { off, place } = schedule.on(date);
    return (
      !off &&
      inRange(date, datesOf(job)) &&
      isInside(job, { centre: place, radiusKm: schedule.availability.radiusKm })
    );
  };
  return jobs.filter(
    (job) =>
      !job.timetable &&
      apparatusLacked(job, resume).length === 0 &&
      datesIn(range).some((date) => isInReachOn(date, job)),
  );
}

/** Her next booked class, if none falls in these dates. */
export function firstBookedAfter(range: DateRange, bookings: Booking[]) {
  const [first] = bookings
    .flatMap((booking) => {
      const time = firstClassOf(startingOn(booking.classes, range.from), booking.zone);
      return time ? [{ booking, time }] : [];
    })
    .sort((a, b) => byStart(a.time, b.time));
  return first && first.time.date > range.to ? first : undefined;
}
