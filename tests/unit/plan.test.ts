import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planInSteps } from '@/engine/planner/plan';
import { answerPlan, caseSchema, openingsOf, settingOf, type ScheduleCase } from '@/scripts/cases/answers';
import { runInSlices } from '@/utils/generators';
import { sumOf } from '@/utils/lists';

import marketOptima from '../cases/market-optima.json';
import cases from '../cases/plan.json';
import { FIRST_SEED, marketCase } from './plan-markets';
import { anyCase } from './schedule-arbitraries';
import { refereeFor } from './schedule-referee';

const shareOf = (input: ScheduleCase, optimum: number) =>
  (refereeFor(input).score(answerPlan(input)) ?? 0) / optimum;

describe.each(['hours', 'pay'])('a plan for the most %s', (goal) => {
  const reference = cases.map((raw) => [caseSchema.parse(raw), raw.bestPay ?? raw.bestMinutes] as const);
  const generated = marketOptima.map((optimum, index) => [marketCase(FIRST_SEED + index), optimum] as const);

  it.each([
    ['reference cases', reference],
    ['generated markets', generated],
  ])('averages 99.5 percent of the proven optimum on the %s, with none under 98', (_name, all) => {
    const shares = all
      .filter(([input]) => (input.instructor.goal ?? 'hours') === goal)
      .map(([input, optimum]) => shareOf(input, optimum));

    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.98);
    expect(Math.max(...shares)).toBe(1);
    expect(sumOf(shares, Number) / shares.length).toBeGreaterThanOrEqual(0.995);
  });
});

describe('the planner', () => {
  it('keeps every rule, and gives the same plan whatever order the jobs arrive in', () => {
    fc.assert(
      fc.property(anyCase({ crowded: true, maxJobs: 25 }), (input) => {
        const plan = answerPlan(input);
        expect(refereeFor(input).score(plan)).not.toBeNull();
        expect(answerPlan({ ...input, jobs: [...input.jobs].reverse() })).toEqual(plan);
      }),
    );
  });

  it('finds what brute force finds on small inputs, down to the tie-break and the fewest studios', () => {
    fc.assert(
      fc.property(anyCase({ crowded: true }), (input) => {
        const referee = refereeFor(input);
        expect(referee.merits(answerPlan(input))).toEqual(referee.bestByBruteForce());
      }),
    );
  });

  it('lets the screen draw before it works, and stops when no longer wanted', async () => {
    const input = caseSchema.parse(cases[0]);
    let wanted = true;
    setTimeout(() => (wanted = false));
    expect(await runInSlices(planInSteps(openingsOf(input), settingOf(input)), () => wanted)).toBeNull();
  });
});
