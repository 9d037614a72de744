import moment from 'moment-timezone';

import type { ScheduleCase } from '@/scripts/cases/answers';
import type { DateRange } from '@/utils/dates';
import { distanceKm, type Point } from '@/utils/geo';
import { memo } from '@/utils/memo';

// The rules of docs/scheduling.md, written the slow and obvious way, to check the app's logic against.

type Pattern = ScheduleCase['instructor']['commitments'][number];

const shift = (date: string, days: number) => moment.utc(date).add(days, 'days').format('YYYY-MM-DD');
const weekday = memo((date: string) => moment.utc(date).isoWeekday());
const monday = memo((date: string) => shift(date, 1 - weekday(date)));
const covers = (date: string) => (range: DateRange) => range.from <= date && date <= range.to;
const sum = (classes: { minutes: number }[]) => classes.reduce((total, one) => total + one.minutes, 0);

const instantsIn = memo((zone: string) => memo((wallTime: string) => +moment.tz(wallTime, zone)));
const instant = (date: string, time: string, zone: string) => instantsIn(zone)(`${date}T${time}`);

const datesBetween = memo((ends: string) => {
  const [from, to] = ends.split(' ');
  return Array.from({ length: moment.utc(to).diff(moment.utc(from), 'days') + 1 }, (_, index) =>
    shift(from, index),
  );
});
const datesAround = ({ from, to }: DateRange, margin: number) =>
  datesBetween(`${shift(from, -margin)} ${shift(to, margin)}`);

function lesson(
  date: string,
  { at, minutes }: { at: string; minutes: number },
  zone: string,
  { studio = null, place, pay },
) {
  const start = instant(date, at, zone);
  return { date, minutes, studio, place, pay, start, end: start + minutes * 60_000 };
}
type Lesson = ReturnType<typeof lesson>;

const lessonsOf = (pattern: Pattern, dates: string[], zone: string) =>
  dates
    .filter(
      (date) =>
        covers(date)({ from: pattern.startDate ?? '0', to: pattern.endDate ?? '9' }) &&
        !pattern.skip.includes(date),
    )
    .flatMap((date) =>
      pattern.weekly
        .filter(({ day }) => day === weekday(date))
        .map((slot) => lesson(date, slot, zone, pattern)),
    );

const minutesApart = (a: Lesson, b: Lesson) => Math.max(a.start - b.end, b.start - a.end) / 60_000;

const PACES = { walk: [15, 15], bike: [5, 5], transit: [4, 1.5], drive: [3, 1] };

const priceOf = (rate, minutes: number) =>
  rate.per === 'class' ? rate.amount : Math.floor((rate.amount * minutes + 30) / 60);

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
    return lessonsOf(pattern, dates, (pattern.place ?? trip?.place ?? her.home).zone);
  }

  const busy = [
    ...her.commitments.flatMap(lessonsElsewhere),
    ...her.bookings.map((booking) => lesson(booking.date, booking, booking.zone, booking)),
  ];
  const engaged = [...busy, ...her.busy];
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
  function rushes(a: Lesson, b: Lesson) {
    if (minutesApart(a, b) >= 240) return false;
    const km = a.place && b.place ? distanceKm(a.place, b.place) : 0;
    if (a.studio === b.studio && km <= 0.2) return minutesApart(a, b) < 0;
    const [first, further] = PACES[her.travel];
    return (
      minutesApart(a, b) < Math.max(her.gapMinutes, km <= 10 ? km * first : 10 * first + (km - 10) * further)
    );
  }

  function verdictOf(one: Lesson, place: Point) {
    if (isOff(one.date)) return 'off';
    if (distanceKm(placeOn(one.date), place) > her.radiusKm) return 'far';
    if (engaged.some((other) => minutesApart(one, other) < 0)) return 'clash';
    if (engaged.some((other) => rushes(one, other))) return 'travel';
    return isInHours(one.start, one.end) ? 'free' : 'hours';
  }

  const judged = jobs.map((job) => ({
    id: job.id,
    open: lessonsOf(job, datesAround(range, 0), job.place.zone)
      .filter(({ start }) => start > now && !job.taken.includes(start))
      .map((one) => ({ ...one, verdict: verdictOf(one, job.place) })),
  }));

  /** For each week that these touch, the room under each limit and how much of it some classes use. */
  const weekLimits = (added: Lesson[]) =>
    [...new Set(added.map(({ date }) => monday(date)))].flatMap((from) => {
      const inWeek = (lessons: Lesson[]) => lessons.filter(({ date }) => monday(date) === from);
      return [
        {
          room: (her.weeklyCapMinutes ?? Infinity) - sum(inWeek(busy)),
          used: (lessons) => sum(inWeek(lessons)),
        },
        {
          room: (her.goal === 'classes' && her.classesAWeek) || Infinity,
          used: (lessons) => inWeek(lessons).length,
        },
      ].filter(({ room }) => room < Infinity);
    });
  const isUnderCap = (added: Lesson[]) => weekLimits(added).every(({ room, used }) => used(added) <= room);

  const isUnderpaid = ({ pay, minutes }: Lesson) =>
    pay &&
    pay.currency === her.minimumPay?.currency &&
    priceOf(pay, minutes) < priceOf(her.minimumPay, minutes);
  const payOf = (lessons: Lesson[]) =>
    lessons.reduce(
      (total, { pay, minutes }) => total + (pay && pay.currency === her.currency ? priceOf(pay, minutes) : 0),
      0,
    );
  const [valueOf, tieBreakOf] = {
    hours: [sum, payOf],
    pay: [payOf, sum],
    classes: [(lessons) => lessons.length, payOf],
  }[her.goal ?? 'hours'];

  const runs = new Map<string, Lesson[]>();
  for (const { id, open } of judged) {
    const free = open.filter((one) => one.verdict === 'free' && !isUnderpaid(one));
    for (const one of free) {
      const key = `${id}/${weekday(one.date)}`;
      if (isUnderCap(free.filter(({ date }) => date === one.date)))
        runs.set(key, [...(runs.get(key) ?? []), one]);
    }
  }

  const couldTeach = (lessons) =>
    lessons.every(
      (one, index) =>
        one.verdict === 'free' &&
        !isUnderpaid(one) &&
        !lessons.slice(0, index).some((other) => rushes(one, other)),
    ) && isUnderCap(lessons);

  /** A plan's merits, the weightiest first, or null if it breaks a rule. */
  function merits(runIds: string[]) {
    const all = runIds.flatMap((id) => runs.get(id) ?? []);
    if (!runIds.every((id) => runs.has(id)) || !couldTeach(all)) return null;
    return [valueOf(all), tieBreakOf(all), -new Set(all.map(({ studio }) => studio)).size];
  }

  function bestFrom(chosen: string[], [next, ...rest]: string[]): number[] {
    if (!next) return merits(chosen)!;
    const withNext = [...chosen, next];
    const options = [bestFrom(chosen, rest), ...(merits(withNext) ? [bestFrom(withNext, rest)] : [])];
    return options.sort((a, b) => b[0] - a[0] || b[1] - a[1] || b[2] - a[2])[0];
  }

  const utc = (start: number) => `${new Date(start).toISOString().slice(0, 16)}Z`;
  const verdicts = judged.map(({ id, open }) => [
    id,
    Object.fromEntries(open.map((one) => [utc(one.start), one.verdict])),
  ]);
  return {
    verdicts: Object.fromEntries(verdicts),
    runs,
    rushes,
    weekLimits,
    valueOf,
    merits,
    score: (runIds: string[]) => merits(runIds)?.[0] ?? null,
    couldTeach,
    /** The open classes that start at these instants, given by job. */
    lessonsAt: (starts: Record<string, string[]>) =>
      judged.flatMap(({ id, open }) => open.filter(({ start }) => starts[id]?.includes(utc(start)))),
    bestByBruteForce: () => bestFrom([], [...runs.keys()]),
  };
}
