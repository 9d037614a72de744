import type { ClassTime } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import { otherSideOf } from '@/features/account/other-side.logic';
import { paidClassesIn } from '@/features/hiring/agreed-pay.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import type { Job } from '@/features/jobs/job.collection';
import type { Pay } from '@/features/pay/rate.logic';
import { DAY, dayNumber, MINUTE, minuteOfDay, type DateRange } from '@/utils/dates';
import { clockIn } from '@/utils/time-zones';

/** In the order in which they are listed. */
export const ENTRY_KINDS = [
  'booked',
  'outside',
  'planned',
  'offered',
  'invited',
  'uncovered',
  'opening',
] as const;
type EntryKind = (typeof ENTRY_KINDS)[number];
export type Mark = EntryKind | 'off';

export type Entry = {
  kind: EntryKind;
  time: ClassTime;
  zone: string;
  title: string;
  detail: string;
  jobId: string | null;
  /** For a class of a job: where it is, and what it pays. */
  terms?: Pay & { siteName: string };
  isUnderpaid?: boolean;
};

/** What decides where a tap on an entry leads. */
export type EntryLink = Pick<Entry, 'kind' | 'time'> & { jobId: string };

export type CalendarDay = {
  date: string;
  off: boolean;
  /** The zone of the time axis. Without one, each class is drawn at its own wall-clock time. */
  zone: string | null;
  windows: { from: string; to: string }[];
  entries: Entry[];
};

/** Classes of one kind that are drawn as one shape. `from` and `to` are minutes of the day. */
export type Stretch = { kind: EntryKind; from: number; to: number; entries: Entry[] };

const DAY_MINUTES = 24 * 60;
const BACK_TO_BACK_MINUTES = 15;
const SHORTEST_AXIS_HOURS = 6;

export function entriesByDate(entries: Entry[]) {
  const byDate: Record<string, Entry[]> = {};
  for (const entry of [...entries].sort((a, b) => a.time.start - b.time.start))
    (byDate[entry.time.date] ??= []).push(entry);
  return byDate;
}

export const marksOf = ({ off, entries }: CalendarDay): Mark[] => [
  ...(off ? (['off'] as const) : []),
  ...ENTRY_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind)),
];

/** Joins the stretches of each group that come nearer than `slack` minutes. */
function joinNear(stretches: Stretch[], groupOf: (stretch: Stretch) => string, slack: number) {
  const latest = new Map<string, Stretch>();
  return stretches
    .sort((a, b) => a.from - b.from)
    .filter((stretch) => {
      const previous = latest.get(groupOf(stretch));
      if (!previous || stretch.from >= previous.to + slack) return latest.set(groupOf(stretch), stretch);
      previous.to = Math.max(previous.to, stretch.to);
      previous.entries.push(...stretch.entries);
      return false;
    });
}

/** One job's back-to-back classes merge, then whatever overlaps within a kind, so that thirty openings stay readable. */
export function stretchesOf({ date, zone, entries }: CalendarDay) {
  const single = entries.map((entry): Stretch => {
    const minute = (clockIn(zone ?? entry.zone).wall(entry.time.start) - dayNumber(date) * DAY) / MINUTE;
    const from = Math.min(Math.max(minute, 0), DAY_MINUTES - 30);
    return { kind: entry.kind, from, to: Math.min(from + entry.time.minutes, DAY_MINUTES), entries: [entry] };
  });
  const blocks = joinNear(
    single,
    (one) => `${one.kind} ${one.entries[0]?.jobId} ${one.entries[0]?.detail}`,
    BACK_TO_BACK_MINUTES + 1,
  );
  return joinNear(blocks, ({ kind }) => kind, 0);
}

/** The whole hours that a week's axis needs. */
export function axisHours(days: CalendarDay[]) {
  const spans = days.flatMap((day) => [
    ...stretchesOf(day),
    ...day.windows.map(({ from, to }) => ({ from: minuteOfDay(from), to: minuteOfDay(to) })),
  ]);
  const first = spans.length > 0 ? Math.floor(Math.min(...spans.map(({ from }) => from)) / 60) : 9;
  const last = Math.ceil(Math.max(0, ...spans.map(({ to }) => to)) / 60);
  const length = Math.max(last - first, SHORTEST_AXIS_HOURS);
  return Array.from({ length }, (_, index) => Math.min(first, 24 - length) + index);
}

/** One row for each job's classes of a kind: what she must teach first, then the rest, each by time. */
export function rowsOfDay({ entries }: CalendarDay) {
  const rows = new Map<string, Entry & { id: string; times: ClassTime[] }>();
  for (const entry of entries) {
    const id = [
      entry.kind,
      entry.jobId,
      entry.title,
      entry.detail,
      entry.isUnderpaid,
      JSON.stringify(entry.terms?.rate),
      entry.terms?.payText,
    ].join('/');
    if (!rows.get(id)?.times.push(entry.time)) rows.set(id, { ...entry, id, times: [entry.time] });
  }
  return [...rows.values()].sort((a, b) => Number(a.kind === 'opening') - Number(b.kind === 'opening'));
}

/** One of a job's classes, as an instructor sees it. */
export const jobEntry = (kind: EntryKind, job: Job, time: ClassTime): Entry => ({
  kind,
  time,
  zone: job.zone,
  jobId: job.id,
  title: job.title,
  detail: job.studioName,
  terms: job,
});

/** Each with the name of the side that is not reading. */
export const bookedEntries = (bookings: Booking[], range: DateRange, reader: Role) =>
  bookings.flatMap((booking) => {
    const { zone, jobId, jobTitle: title, siteName } = booking;
    const detail = otherSideOf(booking, reader).name;
    return paidClassesIn(booking, range).map(({ rate, payText, ...time }): Entry => ({
      kind: 'booked',
      time,
      terms: { rate, payText, siteName },
      zone,
      jobId,
      title,
      detail,
    }));
  });
