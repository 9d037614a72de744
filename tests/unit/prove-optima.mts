import loadHighs from 'highs';
import type { ScheduleCase } from '@/scripts/cases/answers';
import { FIRST_SEED, MARKET_COUNT, marketCase } from './plan-markets';
import { refereeFor } from './schedule-referee';

// Prints tests/cases/market-optima.json. It takes minutes, so the tests read its answers.

const highs = await loadHighs();

/** The most that any plan gives towards her goal, from the referee's rules and an integer-programming solver. */
function provenOptimum(input: ScheduleCase): number {
  const { runs, valueOf, rushes, weekLimits } = refereeFor(input);
  const all = [...runs.values()];
  if (all.length === 0) return 0;

  const sumOf = (weigh) => all.map((lessons, index) => `${weigh(lessons)} x${index}`).join(' + ');
  const exclusions = all.flatMap((lessons, index) =>
    all
      .slice(0, index)
      .flatMap((others, other) =>
        lessons.some((a) => others.some((b) => rushes(a, b))) ? `x${index} + x${other} <= 1` : [],
      ),
  );
  const caps = weekLimits(all.flat()).map(({ used, room }) => `${sumOf(used)} <= ${room}`);
  const names = all.map((_, index) => `x${index}`);
  const model = ['Maximize', sumOf(valueOf), 'Subject To', ...exclusions, ...caps, 'Binary', ...names, 'End'];

  const { Status, ObjectiveValue } = highs.solve(model.join('\n'), { mip_rel_gap: 0 });
  if (Status !== 'Optimal') throw new Error(`The solver answered ${Status}.`);
  return Math.round(ObjectiveValue);
}

const optima = Array.from({ length: MARKET_COUNT }, (_, index) =>
  provenOptimum(marketCase(FIRST_SEED + index)),
);
console.log(JSON.stringify(optima));
