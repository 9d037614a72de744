import { dayNumber, weekOf, type DateRange } from '@/utils/dates';
import { distanceKm } from '@/utils/geo';
import { byStart } from '@/utils/intervals';
import { groupBy } from '@/utils/lists';
import { memo } from '@/utils/memo';

import { totalMinutes, type ClassTime } from '../classes';
import type { Fit } from '../fit';
import { openClasses, type Opening } from '../openings';
import { isUnderpaid, type Rate } from '../pay';
import type { Schedule } from '../schedule';
import { classLimitOf, type PlanWish } from './goals';

/** One job's free classes on one weekday, less the underpaid: what a plan takes or leaves as a whole. */
export type Run<Job extends Opening = Opening> = {
  id: string;
  job: Job;
  weekday: number;
  classes: ClassTime[];
  minutes: number;
  distanceKm: number;
};

export type PlanSetting = {
  schedule: Schedule;
  fit: Fit;
  range: DateRange;
  now: number;
  minimumPay: Rate | null;
  wish: PlanWish;
};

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

export function runsOf<Job extends Opening>(
  job: Job,
  { schedule, fit, range, now, minimumPay, wish }: PlanSetting,
  roomOn: (date: string) => number,
) {
  const judge = fit(job);
  const free = openClasses(job, now, range)
    .filter((time) => !isUnderpaid(job.rate, time.minutes, minimumPay) && judge(time) === 'free')
    .sort(byStart);
  const possible = [...groupBy(free, ({ date }) => date)].flatMap(([date, classes]) =>
    totalMinutes(classes) <= roomOn(date) && classes.length <= classLimitOf(wish) ? classes : [],
  );

  const runs: Run<Job>[] = [];
  for (const [weekday, classes] of groupBy(possible, ({ day }) => day)) {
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
