import moment from 'moment-timezone';

import type { ScheduleCase } from '@/scripts/cases/answers';
import type { DateRange } from '@/utils/dates';
import { distanceKm, type Point } from '@/utils/geo';
import { memo } from '@/utils/memo';

// The rules of docs/scheduling.md, written the slow and obvious way, to check the app's logic against.

type Pattern = ScheduleCase['instructor']['commitments'][number];

const shift = (date: string, days: number) => moment.utc(date).add(days, 'days').format('YYYY-MM-DD');
const weekday = memo((date: string) => moment.utc(date).isoWeekday());
const monday = (date: string) => shift(date, 1 - weekday(date));
const covers = (date: string) => (range: DateRange) => range.from <= date && date <= range.to;
const sum = (classes: { minutes: number }[]) => classes.reduce((total, one) => total + one.minutes, 0);

const instantsIn = memo((zone: string) => memo((wallTime: string) => +moment.tz(wallTime, zone)));
const instant = (date: string, time: string, zone: string) => instantsIn(zone)(`${date}T${time}`);

const datesAround = ({ from, to }: DateRange, margin: number) =>
  Array.from({ length: moment.utc(to).diff(moment.utc(from), 'days') + 1 + 2 * margin }, (_, index) =>
    shift(from, index - margin),
  );

function lesson(
  date: string,
  { at, minutes }: { at: string; minutes: number },
  zone: string,
  studio: string | null,
) {
  const start = instant(date, at, zone);
  return { date, minutes, studio, start, end: start + minutes * 60_000 };
}
type Lesson = ReturnType<typeof lesson>;

const lessonsOf = (pattern: Pattern, dates: string[], zone: string, studio: string | null) =>
  dates
    .filter(
      (date) =>
        covers(date)({ from: pattern.startDate ?? '0', to: pattern.endDate ?? '9' }) &&
        !pattern.skip.includes(date),
    )
    .flatMap((date) =>
      pattern.weekly
        .filter(({ day }) => day === weekday(date))
        .map((slot) => lesson(date, slot, zone, studio)),
    );

const minutesApart = (a: Lesson, b: Lesson) => Math.max(a.start - b.end, b.start - a.end) / 60_000;

export function refereeFor({ now, range, instructor: her, jobs }: ScheduleCase) {
  const isOff = (date: string) => her.timeOff.some(covers(date));
  const placeOn = (date: string) => her.trips.find(covers(date))?.place ?? her.home;
  const workDates = datesAround(range, 8).filter((date) => !isOff(date));
  const homeDates = workDates.filter((date) => !her.trips.some(covers(date)));

  function lessonsElsewhere(pattern: Pattern) {
    const holdsIt = (span: DateRange) =>
      [pattern.startDate ?? '0', pattern.endDate ?? '9'].every((date) => covers(date)(span));
    const trip = her.trips.find(holdsIt);
    const dates = trip || her.timeOff.some(holdsIt) ? datesAround(range, 8) : homeDates;
    return lessonsOf(pattern, dates, (trip?.place ?? her.home).zone, null);
  }

  const busy = [
    ...her.commitments.flatMap(lessonsElsewhere),
    ...her.bookings.map((booking) => lesson(booking.date, booking, booking.zone, booking.studio)),
  ];
  const windows = workDates.flatMap((date) =>
    (
      her.overrides.find((one) => one.date === date)?.windows ??
      her.hours.filter(({ day }) => day === weekday(date))
    ).map(({ from, to }) => ({
      start: instant(date, from, placeOn(date).zone),
      end: instant(date, to, placeOn(date).zone),
    })),
  );

  function isInHours(start: number, end: number): boolean {
    const window = windows.find((one) => one.start <= start && start < one.end);
    return window !== undefined && (end <= window.end || isInHours(window.end, end));
  }
  const rushes = (a: Lesson, b: Lesson) => minutesApart(a, b) < (a.studio === b.studio ? 0 : her.gapMinutes);

  function verdictOf(one: Lesson, place: Point) {
    if (isOff(one.date)) return 'off';
    if (distanceKm(placeOn(one.date), place) > her.radiusKm) return 'far';
    if (busy.some((other) => minutesApart(one, other) < 0)) return 'clash';
    if (busy.some((other) => rushes(one, other))) return 'travel';
    return isInHours(one.start, one.end) ? 'free' : 'hours';
  }

  const judged = jobs.map((job) => ({
    id: job.id,
    open: lessonsOf(job, datesAround(range, 0), job.place.zone, job.studio)
      .filter(({ start }) => start > now && !job.taken.includes(start))
      .map((one) => ({ ...one, verdict: verdictOf(one, job.place) })),
  }));

  const isUnderCap = (added: Lesson[]) =>
    [...new Set(added.map(({ date }) => monday(date)))].every((from) => {
      const week = { from, to: shift(from, 6) };
      return (
        sum([...busy, ...added].filter(({ date }) => covers(date)(week))) <=
        (her.weeklyCapMinutes ?? Infinity)
      );
    });

  const runs = new Map<string, Lesson[]>();
  for (const { id, open } of judged) {
    const free = open.filter(({ verdict }) => verdict === 'free');
    for (const one of free) {
      const key = `${id}/${weekday(one.date)}`;
      if (isUnderCap(free.filter(({ date }) => date === one.date)))
        runs.set(key, [...(runs.get(key) ?? []), one]);
    }
  }

  const couldTeach = (lessons) =>
    lessons.every(
      (one, index) => one.verdict === 'free' && !lessons.slice(0, index).some((other) => rushes(one, other)),
    ) && isUnderCap(lessons);

  /** A plan's minutes, or null if it breaks a rule. */
  function score(runIds: string[]) {
    const all = runIds.flatMap((id) => runs.get(id) ?? []);
    return runIds.every((id) => runs.has(id)) && couldTeach(all) ? sum(all) : null;
  }

  function bestFrom(chosen: string[], [next, ...rest]: string[]): number {
    if (!next) return score(chosen) ?? 0;
    const withNext = [...chosen, next];
    return Math.max(bestFrom(chosen, rest), score(withNext) === null ? 0 : bestFrom(withNext, rest));
  }

  const utc = (start: number) => moment.utc(start).format('YYYY-MM-DDTHH:mm[Z]');
  const verdicts = judged.map(({ id, open }) => [
    id,
    Object.fromEntries(open.map((one) => [utc(one.start), one.verdict])),
  ]);
  return {
    verdicts: Object.fromEntries(verdicts),
    score,
    couldTeach,
    /** The open classes that start at these instants, given by job. */
    lessonsAt: (starts: Record<string, string[]>) =>
      judged.flatMap(({ id, open }) => open.filter(({ start }) => starts[id]?.includes(utc(start)))),
    bestByBruteForce: () => bestFrom([], [...runs.keys()]),
  };
}
