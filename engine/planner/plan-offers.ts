import { addDays, weekOf } from '@/utils/dates';
import { groupBy } from '@/utils/lists';

import { normalize, slotsOf, union } from '../class-sets';
import { classesIn, ofSlot, setOfClass, startingOn, totalMinutes, type ClassSet } from '../classes';
import { filterClasses } from '../filter-classes';
import { createFit } from '../fit';
import { openClassSet, type Opening } from '../openings';
import { bookingAt, withBookings, type BookingTimes } from '../schedule';
import { classLimitOf } from './goals';
import { planInSteps } from './plan';
import { roomUnderCap, type PlanSetting, type Run } from './runs';

/** `planned` is what the plan shows. `later` carries those weekly classes on past its range. */
export type PlannedOffer<Job> = { job: Job; planned: ClassSet; later: ClassSet };

/** Those of one slot's classes that are free, and keep her under her cap and the number that she asked for. */
function classesWithRoom(classes: ClassSet, job: Opening, promised: BookingTimes[], setting: PlanSetting) {
  const schedule = withBookings(setting.schedule, promised);
  const judge = createFit(schedule)(job);
  const roomOn = roomUnderCap(schedule);
  const classLimit = classLimitOf(setting.wish);
  const isUnderClassLimit = (date: string) =>
    classLimit === Infinity ||
    promised.flatMap((one) => classesIn(one.classes, one.zone, weekOf(date))).length < classLimit;

  return filterClasses(classes, job.zone, setting.now, {
    // Through the cap, a change reaches its whole week.
    changeDates: schedule.changeDates.map((date) => weekOf(date)).flatMap(({ from, to }) => [from, to]),
    zones: schedule.zones,
    passes: (time) =>
      judge(time) === 'free' && time.minutes <= roomOn(time.date) && isUnderClassLimit(time.date),
  });
}

/**
 * Carries each planned weekly class on for as long as it keeps the plan's rules, but not across a break that
 * is long enough to start a new series. Where two compete, the job with more planned minutes goes first.
 */
function* offersFromPlan<Job extends Opening>(
  runs: Run<Job>[],
  setting: PlanSetting,
): Generator<void, PlannedOffer<Job>[]> {
  const { range, now } = setting;
  const offers = [...groupBy(runs, (run) => run.job)]
    .sort(([, a], [, b]) => totalMinutes(b) - totalMinutes(a))
    .map(([job, ofJob]): PlannedOffer<Job> => {
      const planned = normalize(ofJob.flatMap((run) => run.classes).flatMap(setOfClass));
      return { job, planned, later: [] };
    });
  const promised = offers.map(({ job, planned }) => bookingAt(job, planned));
  const afterPlan = addDays(range.to, 1);

  for (const { job, planned, later } of offers) {
    const open = startingOn(openClassSet(job, now), afterPlan);
    for (const slot of slotsOf(planned)) {
      const candidates = ofSlot(open, slot);
      if (candidates.length === 0) continue;
      yield;
      const possible = classesWithRoom(candidates, job, promised, setting);
      const unbroken = union(ofSlot(planned, slot), possible).filter((series) => series.from <= range.to);
      const carried = startingOn(unbroken, afterPlan);
      later.push(...carried);
      promised.push(bookingAt(job, carried));
    }
  }
  return offers;
}

/** The best runs, and what applying for them would offer each studio. */
export function* planWithOffers<Job extends Opening>(
  jobs: Job[],
  setting: PlanSetting,
  droppedRunIds?: string[],
) {
  const runs = yield* planInSteps(jobs, setting, droppedRunIds);
  return { runs, plannedOffers: yield* offersFromPlan(runs, setting) };
}
