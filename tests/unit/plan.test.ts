import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planInSteps } from '@/engine/planner/plan';
import { answerPlan, caseSchema, openingsOf, settingOf } from '@/scripts/cases/answers';
import { runInSlices } from '@/utils/generators';

import cases from '../cases/plan.json';
import { anyCase } from './schedule-arbitraries';
import { refereeFor } from './schedule-referee';

describe('the planner', () => {
  it('averages 99% of the proven optimum on the reference cases, and never falls under 95%', () => {
    const shares = cases.map((raw) => {
      const input = caseSchema.parse(raw);
      return (refereeFor(input).score(answerPlan(input)) ?? 0) / raw.bestMinutes;
    });
    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.95);
    expect(Math.max(...shares)).toBe(1);
    expect(shares.reduce((sum, share) => sum + share) / shares.length).toBeGreaterThanOrEqual(0.99);
  });

  it('keeps every rule, and gives the same plan whatever order the jobs arrive in', () => {
    fc.assert(
      fc.property(anyCase({ crowded: true, maxJobs: 25 }), (input) => {
        const plan = answerPlan(input);
        expect(refereeFor(input).score(plan)).not.toBeNull();
        expect(answerPlan({ ...input, jobs: [...input.jobs].reverse() })).toEqual(plan);
      }),
    );
  });

  it('finds the optimum that brute force finds on small inputs', () => {
    fc.assert(
      fc.property(anyCase({ crowded: true }), (input) => {
        const referee = refereeFor(input);
        expect(referee.score(answerPlan(input))).toBe(referee.bestByBruteForce());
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
