import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { classesIn, totalMinutes } from '@/engine/classes';
import { planInSteps } from '@/engine/planner/plan';
import { offersFromPlan } from '@/engine/planner/plan-offers';
import { collide, roomUnderCap, weekNumber } from '@/engine/planner/runs';
import { answerPlan, caseSchema, openingsOf, settingOf } from '@/scripts/cases/answers';
import { weeksFrom } from '@/utils/dates';
import { runAtOnce, runInSlices } from '@/utils/generators';
import { byStart } from '@/utils/intervals';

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

  it('turns a plan into offers that all fit together for a year', () => {
    fc.assert(
      fc.property(anyCase({ crowded: true }), (input) => {
        const setting = settingOf(input);
        const { schedule, fit, range } = setting;
        const runs = runAtOnce(planInSteps(openingsOf(input), setting));
        const offered = runAtOnce(offersFromPlan(runs, setting))
          .flatMap(({ job, offer }) =>
            classesIn(offer, job.zone, weeksFrom(range.from, 53)).map((time) => ({ ...time, job })),
          )
          .sort(byStart);
        const breaksRule = (time: (typeof offered)[number], index: number) =>
          fit(time.job)(time) !== 'free' ||
          offered
            .slice(index + 1, index + 3)
            .some((next) => collide(time, next, time.job.studioId === next.job.studioId, schedule)) ||
          totalMinutes(offered.filter(({ date }) => weekNumber(date) === weekNumber(time.date))) >
            roomUnderCap(schedule)(time.date);

        expect(totalMinutes(offered.filter(({ date }) => date <= range.to))).toBe(totalMinutes(runs));
        expect(offered.filter(breaksRule)).toEqual([]);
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
