import { MINUTE } from '@/utils/dates';

import type { Opening } from '../openings';
import type { Schedule } from '../schedule';
import { collide, type PlanSetting, roomUnderCap, type Run, runsOf, weekNumber } from './runs';
import { type Choice, searchPlan, type WeekBudget } from './search';

const JOBS_PER_PAUSE = 25;
const COMPARISONS_PER_PAUSE = 10_000;

type Candidate<Job extends Opening> = { run: Run<Job>; choice: Choice };

function choiceOf(run: Run, budgetOn: (date: string) => WeekBudget): Choice {
  const uses: Choice['uses'] = [];
  for (const { date, minutes } of run.classes) {
    const [week, last] = [budgetOn(date), uses.at(-1)];
    if (last?.week === week) last.minutes += minutes;
    else uses.push({ week, minutes });
  }
  const { minutes, distanceKm, job } = run;
  return { minutes, distanceKm, studioId: job.studioId, uses, rivals: [], chosen: false, chosenRivals: 0 };
}

/** One sweep through all classes in time order finds the runs that exclude each other. */
function* linkRivals(candidates: Candidate<Opening>[], schedule: Schedule) {
  const gap = schedule.availability.gapMinutes * MINUTE;
  const timeline = candidates
    .flatMap(({ run, choice }) => {
      const known = new Set([choice]);
      return run.classes.map((time) => ({ time, choice, known }));
    })
    .sort((a, b) => a.time.start - b.time.start);

  let comparisons = 0;
  for (let index = 0, entry; (entry = timeline[index]); index++) {
    const { time, choice, known } = entry;
    const clear = time.end + gap;
    for (let next = index + 1, other; (other = timeline[next]) && other.time.start < clear; next++) {
      if (++comparisons % COMPARISONS_PER_PAUSE === 0) yield;
      if (
        known.has(other.choice) ||
        !collide(time, other.time, choice.studioId === other.choice.studioId, schedule)
      )
        continue;
      known.add(other.choice);
      other.known.add(choice);
      choice.rivals.push(other.choice);
      other.choice.rivals.push(choice);
    }
  }
}

/** The runs that fill the most minutes. Yields often, so that a screen can draw between steps. */
export function* planInSteps<Job extends Opening>(
  jobs: Job[],
  setting: PlanSetting,
  droppedRunIds: string[] = [],
): Generator<void, Run<Job>[]> {
  const roomOn = roomUnderCap(setting.schedule);
  const budgets: Record<number, WeekBudget> = {};
  const budgetOn = (date: string) => (budgets[weekNumber(date)] ??= { room: roomOn(date) });

  const candidates: Candidate<Job>[] = [];
  // Sorted, so that the order in which jobs arrived cannot change the plan.
  for (const [index, job] of [...jobs].sort((a, b) => (a.id < b.id ? -1 : 1)).entries()) {
    if (index % JOBS_PER_PAUSE === 0) yield;
    for (const run of runsOf(job, setting, roomOn)) {
      if (!droppedRunIds.includes(run.id)) candidates.push({ run, choice: choiceOf(run, budgetOn) });
    }
  }
  yield* linkRivals(candidates, setting.schedule);
  const best = new Set(yield* searchPlan(candidates.map(({ choice }) => choice)));
  return candidates.filter(({ choice }) => best.has(choice)).map(({ run }) => run);
}
