import { MINUTE } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

import type { ClassTime } from '../classes';
import { stopAt } from '../fit';
import { minutesNeeded, mostMinutesNeeded } from '../journeys';
import type { Opening } from '../openings';
import type { Schedule } from '../schedule';
import type { Budget, Choice } from './choices';
import { classLimitOf, worthOf } from './goals';
import { roomUnderCap, runsOf, weekNumber, type PlanSetting, type Run } from './runs';
import { searchPlan } from './search';

const JOBS_PER_PAUSE = 25;
const COMPARISONS_PER_PAUSE = 5000;

type Candidate<Job extends Opening> = { run: Run<Job>; choice: Choice };

/** One limit on each Monday-to-Sunday week. Makes a function that gives what some classes use of it. */
function weeklyLimit(roomOn: (date: string) => number, amountOf: (time: ClassTime) => number) {
  const budgets: Record<number, Budget> = {};

  return (classes: ClassTime[]) => {
    const uses: Choice['uses'] = [];
    for (const time of classes) {
      const budget = (budgets[weekNumber(time.date)] ??= { room: roomOn(time.date), price: 0 });
      const last = uses.at(-1);
      if (last?.budget === budget) last.amount += amountOf(time);
      else if (budget.room < Infinity) uses.push({ budget, amount: amountOf(time) });
    }
    return uses;
  };
}

/** One sweep through all classes in time order finds the runs that exclude each other. */
function* linkRivals(candidates: Candidate<Opening>[], { availability }: Schedule) {
  const margin = mostMinutesNeeded(availability) * MINUTE;
  const timeline = candidates
    .flatMap(({ run, choice }) => {
      const stop = stopAt(run.job);
      // By other run, the gap that they need. None is needed once they are rivals.
      const gaps = new Map([[choice, -Infinity]]);
      return run.classes.map(({ start, end }) => ({ start, end, choice, stop, gaps }));
    })
    .sort(byStart);

  let comparisons = 0;
  for (let index = 0, entry; (entry = timeline[index]); index++) {
    const { end, choice, stop, gaps } = entry;
    for (let next = index + 1, other; (other = timeline[next]) && other.start < end + margin; next++) {
      if (++comparisons % COMPARISONS_PER_PAUSE === 0) yield;
      let gap = gaps.get(other.choice);
      if (gap === undefined)
        gaps.set(other.choice, (gap = minutesNeeded(stop, other.stop, availability) * MINUTE));
      if (other.start >= end + gap) continue;

      gaps.set(other.choice, -Infinity);
      other.gaps.set(choice, -Infinity);
      choice.rivals.push(other.choice);
      other.choice.rivals.push(choice);
    }
  }
}

/** The runs that best meet her goal. Yields often, so that a screen can draw between steps. */
export function* planInSteps<Job extends Opening>(
  jobs: Job[],
  setting: PlanSetting,
  droppedRunIds: string[] = [],
): Generator<void, Run<Job>[]> {
  const roomOn = roomUnderCap(setting.schedule);
  const minutesUsedBy = weeklyLimit(roomOn, ({ minutes }) => minutes);
  const classesUsedBy = weeklyLimit(
    () => classLimitOf(setting.wish),
    () => 1,
  );

  function choiceOf({ job, classes, distanceKm }: Run): Choice {
    const { value, tieBreak } = worthOf(classes, job.rate, setting.wish);
    const uses = [...classesUsedBy(classes), ...minutesUsedBy(classes)];
    return {
      value,
      tieBreak,
      distanceKm,
      studioId: job.studioId,
      uses,
      rivals: [],
      blockers: 0,
      chosen: false,
    };
  }

  const candidates: Candidate<Job>[] = [];
  // Sorted, so that the order in which jobs arrived cannot change the plan.
  for (const [index, job] of [...jobs].sort((a, b) => (a.id < b.id ? -1 : 1)).entries()) {
    if (index % JOBS_PER_PAUSE === 0) yield;
    for (const run of runsOf(job, setting, roomOn)) {
      if (!droppedRunIds.includes(run.id)) candidates.push({ run, choice: choiceOf(run) });
    }
  }

  yield* linkRivals(candidates, setting.schedule);
  const best = new Set(yield* searchPlan(candidates.map(({ choice }) => choice)));
  return candidates.filter(({ choice }) => best.has(choice)).map(({ run }) => run);
}
