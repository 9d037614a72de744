import { addDays, dayNumber, OPEN_START, YEAR_DAYS } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

import { subtract } from '../class-sets';
import { classesIn, type ClassSet, type ClassTime, setOfClass, slotKey, totalMinutes } from '../classes';
import { openClassSet, type Opening } from '../openings';
import { collide, type PlanSetting, roomUnderCap, type Run, weekNumber } from './runs';

export type PlannedOffer<Job> = { job: Job; offer: ClassSet };

/** Takes classes one at a time, refusing any that would break the plan's rules. */
function createLedger({ schedule }: PlanSetting) {
  const roomOn = roomUnderCap(schedule);
  const minutesByWeek: Record<number, number> = {};
  const byDay: Record<number, { time: ClassTime; studioId: string }[]> = {};
  return (time: ClassTime, studioId: string) => {
    const [day, week] = [dayNumber(time.date), weekNumber(time.date)];
    const minutes = (minutesByWeek[week] ?? 0) + time.minutes;
    const neighbours = [-2, -1, 0, 1, 2].flatMap((offset) => byDay[day + offset] ?? []);
    if (
      minutes > roomOn(time.date) ||
      neighbours.some((other) => collide(time, other.time, other.studioId === studioId, schedule))
    )
      return false;
    minutesByWeek[week] = minutes;
    (byDay[day] ??= []).push({ time, studioId });
    return true;
  };
}

/**
 * Offers each job its planned weekly classes to its end, less any within 53 weeks that she is not free for
 * or that would break the plan's rules. Beyond the plan's range, the job with more planned minutes goes first.
 */
export function* offersFromPlan<Job extends Opening>(
  runs: Run<Job>[],
  setting: PlanSetting,
): Generator<void, PlannedOffer<Job>[]> {
  const { fit, range, now } = setting;
  const accept = createLedger(setting);
  for (const { job, classes } of runs) for (const time of classes) accept(time, job.studioId);

  const jobs = [...new Set(runs.map((run) => run.job))]
    .map((job) => ({ job, planned: runs.filter((run) => run.job === job).flatMap((run) => run.classes) }))
    .sort((a, b) => totalMinutes(b.planned) - totalMinutes(a.planned));

  const offers: PlannedOffer<Job>[] = [];
  for (const { job, planned } of jobs) {
    yield;
    const judge = fit(job);
    const [slots, starts] = [new Set(planned.map(slotKey)), new Set(planned.map(({ start }) => start))];
    const weekly = openClassSet(job, now).filter((series) => slots.has(slotKey(series)));
    const holds = (time: ClassTime) =>
      time.date <= range.to ? starts.has(time.start) : judge(time) === 'free' && accept(time, job.studioId);
    const year = classesIn(weekly, job.zone, { from: OPEN_START, to: addDays(range.from, YEAR_DAYS) });
    offers.push({
      job,
      offer: subtract(
        weekly,
        year
          .sort(byStart)
          .filter((time) => !holds(time))
          .flatMap(setOfClass),
      ),
    });
  }
  return offers;
}
