import { type DateRange, dayNumber, MINUTE, weekOf } from '@/utils/dates';
import { distanceKm } from '@/utils/geo';
import { byStart, overlaps } from '@/utils/intervals';
import { memo } from '@/utils/memo';

import { type ClassTime, totalMinutes } from '../classes';
import type { Fit } from '../fit';
import { openClasses, type Opening } from '../openings';
import type { Schedule } from '../schedule';

/** One job's free classes on one weekday: what a plan takes or leaves as a whole. */
export type Run<Job extends Opening = Opening> = {
  id: string;
  job: Job;
  weekday: number;
  classes: ClassTime[];
  minutes: number;
  distanceKm: number;
};

export type PlanSetting = { schedule: Schedule; fit: Fit; range: DateRange; now: number };

/** Monday-to-Sunday weeks, counted from 1970, which began on a Thursday. */
export const weekNumber = (date: string) => Math.floor((dayNumber(date) + 3) / 7);

/** The Monday of the first week that shows a plan at its fullest. */
export function fullestWeek(runs: Run[]) {
  const minutesFrom = new Map<string, number>();
  for (const { date, minutes } of runs.flatMap((run) => run.classes).sort(byStart)) {
    minutesFrom.set(weekOf(date).from, (minutesFrom.get(weekOf(date).from) ?? 0) + minutes);
  }
  return [...minutesFrom].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** The minutes left under her cap in a date's week. */
export function roomUnderCap(schedule: Schedule) {
  const cap = schedule.availability.weeklyCapMinutes;
  const roomFrom = memo((monday: string) =>
    cap === null ? Infinity : cap - schedule.minutesInWeekOf(monday),
  );
  return memo((date: string) => roomFrom(weekOf(date).from));
}

/** Whether she could not teach both: they overlap, or leave too little time between two studios. */
export const collide = (a: ClassTime, b: ClassTime, sameStudio: boolean, schedule: Schedule) =>
  overlaps(a, b, sameStudio ? 0 : schedule.availability.gapMinutes * MINUTE);

export function runsOf<Job extends Opening>(
  job: Job,
  { schedule, fit, range, now }: PlanSetting,
  roomOn: (date: string) => number,
) {
  const judge = fit(job);
  const free = openClasses(job, now, range)
    .filter((time) => judge(time) === 'free')
    .sort(byStart);
  const minutesOn = new Map<string, number>();
  for (const { date, minutes } of free) minutesOn.set(date, (minutesOn.get(date) ?? 0) + minutes);

  const byWeekday = new Map<number, ClassTime[]>();
  for (const time of free) {
    if ((minutesOn.get(time.date) ?? 0) > roomOn(time.date)) continue;
    if (!byWeekday.get(time.day)?.push(time)) byWeekday.set(time.day, [time]);
  }

  const runs: Run<Job>[] = [];
  for (const [weekday, classes] of byWeekday) {
    // A clock change can push one of a job's classes onto the next.
    if (!classes[0] || classes.some((time, index) => time.end > (classes[index + 1]?.start ?? Infinity)))
      continue;
    const km = distanceKm(schedule.on(classes[0].date).place, job);
    runs.push({
      id: `${job.id}/${weekday}`,
      job,
      weekday,
      classes,
      minutes: totalMinutes(classes),
      distanceKm: km,
    });
  }
  return runs;
}
