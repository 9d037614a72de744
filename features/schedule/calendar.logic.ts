import type { ClassTime } from '@/engine/classes';
import { stopAt } from '@/engine/fit';
import type { Stop } from '@/engine/journeys';
import type { Role } from '@/features/account/account.logic';
import { otherSideOf } from '@/features/account/other-side.logic';
import { paidClassesIn } from '@/features/hiring/agreed-pay.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import type { Pay } from '@/features/pay/rate.logic';
import type { PhoneEvent } from '@/features/phone-calendar/events.logic';
import { text } from '@/localization';
import { DAY, dayNumber, MINUTE, timeOfMinute, weekdayOf, type DateRange } from '@/utils/dates';
import { overlaps } from '@/utils/intervals';
import { clockIn } from '@/utils/time-zones';

/** In the order in which they are listed. */
export const ENTRY_KINDS = [
  'booked',
  'outside',
  'event',
  'planned',
  'offered',
  'invited',
  'uncovered',
  'opening',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type Mark = EntryKind | 'off' | 'trip';

export type Entry = {
  kind: EntryKind;
  time: ClassTime;
  zone: string;
  title: string;
  /** The studio or, for a studio, the instructor. */
  party?: { id: string; name: string };
  jobId: string | null;
  /** For a class of a job: where it is, and what it pays. */
  terms?: Pay & { siteName: string };
  stop?: Stop;
  /** From where she lives that day. */
  km?: number;
  isAllDay?: boolean;
  isUnderpaid?: boolean;
  /** Why she could not teach a class that she is invited to. */
  obstacle?: string;
};

/** What decides where a tap on an entry leads. */
export type EntryLink = Pick<Entry, 'kind' | 'time'> & { jobId: string };

export type CalendarDay = {
  date: string;
  off: boolean;
  /** The city of the trip that she is on. */
  trip?: string;
  /** The zone of the time axis. Without one, each class is drawn at its own wall-clock time. */
  zone: string | null;
  windows: { from: string; to: string }[];
  entries: Entry[];
};

export function entriesByDate(entries: Entry[]) {
  const byDate: Record<string, Entry[]> = {};
  for (const entry of [...entries].sort((a, b) => a.time.start - b.time.start))
    (byDate[entry.time.date] ??= []).push(entry);
  return byDate;
}

export const marksOf = ({ off, trip, entries }: CalendarDay): Mark[] => [
  ...(off ? (['off'] as const) : []),
  ...(trip ? (['trip'] as const) : []),
  ...ENTRY_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind && !entry.obstacle)),
];

/** One of a job's classes, as an instructor sees it. */
export const jobEntry = (kind: EntryKind, job: Job, time: ClassTime): Entry => ({
  kind,
  time,
  zone: job.zone,
  jobId: job.id,
  title: job.title,
  party: { id: job.studioId, name: job.studioName },
  terms: job,
});

/** Each with the side that is not reading. */
export const bookedEntries = (bookings: Booking[], range: DateRange, reader: Role) =>
  bookings.flatMap((booking) => {
    const { zone, jobId, siteName } = booking;
    const title = shownTitle(booking.jobTitle);
    const about = { zone, jobId, title, party: otherSideOf(booking, reader), stop: stopAt(booking) };
    return paidClassesIn(booking, range).map(({ rate, payText, ...time }): Entry => ({
      ...about,
      kind: 'booked',
      time,
      terms: { rate, payText, siteName },
    }));
  });

/** The part of each busy event that falls on a date, by the clock of `zone`. */
export function eventEntriesOn(date: string, zone: string, events: PhoneEvent[]): Entry[] {
  const clock = clockIn(zone);
  const day = dayNumber(date);
  const whole = { start: clock.instant(day, 0), end: clock.instant(day + 1, 0) };

  return events
    .filter((event) => event.isBusy && overlaps(event, whole))
    .map((event) => {
      const [start, end] = [Math.max(event.start, whole.start), Math.min(event.end, whole.end)];
      const at = timeOfMinute((clock.wall(start) - day * DAY) / MINUTE);
      return {
        kind: 'event',
        time: { date, day: weekdayOf(date), at, minutes: (end - start) / MINUTE, start, end },
        zone,
        jobId: null,
        title: event.title || text.phoneCalendar.busy,
        isAllDay: start === whole.start && end === whole.end,
      };
    });
}
