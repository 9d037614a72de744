import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { union } from '@/engine/class-sets';
import { planWithOffers } from '@/engine/planner/plan-offers';
import { HOUR_PRESETS, withWindows } from '@/features/availability/hours.logic';
import {
  answerOffers,
  answerPlan,
  caseSchema,
  openingsOf,
  settingOf,
  type ScheduleCase,
} from '@/scripts/cases/answers';
import { only } from '@/tests/support/dates';
import { WEEKDAYS, weeksFrom } from '@/utils/dates';
import { runAtOnce } from '@/utils/generators';

import cases from '../cases/plan.json';
import { anyCase } from './schedule-arbitraries';
import { refereeFor } from './schedule-referee';

const london = { lat: 51.5, lng: 0, zone: 'Europe/London' };
const lisbon = { lat: 38.7, lng: -9.1, zone: 'Europe/Lisbon' };
const weekly = (day: number) => [{ day, at: '10:00', minutes: 60 }];
const endlessJob = (id: string, day: number, place = london) => ({
  id,
  studio: id,
  place,
  weekly: weekly(day),
});

const caseOf = (instructor: object, jobs: object[]) =>
  caseSchema.parse({
    now: '2027-01-07T00:00Z',
    range: weeksFrom('2027-01-07', 8),
    instructor: {
      home: london,
      radiusKm: 25,
      gapMinutes: 30,
      hours: withWindows([], WEEKDAYS, HOUR_PRESETS.allDay),
      ...instructor,
    },
    jobs,
  });

const offersFor = (input: ScheduleCase) =>
  runAtOnce(planWithOffers(openingsOf(input), settingOf(input))).plannedOffers.flatMap(({ planned, later }) =>
    union(planned, later),
  );

describe('what a plan offers', () => {
  it('is one Friday, for an endless job where she spends four days', () => {
    const trips = [{ from: '2027-02-18', to: '2027-02-21', place: lisbon }];
    expect(offersFor(caseOf({ trips }, [endlessJob('fridays', 5, lisbon)]))).toMatchObject([
      only('2027-02-19'),
    ]);
  });

  it('ends before classes elsewhere that would take her over her cap for good', () => {
    const commitments = [{ startDate: '2028-09-10', weekly: weekly(7) }];
    expect(
      offersFor(caseOf({ weeklyCapMinutes: 60, commitments }, [endlessJob('mondays', 1)])),
    ).toMatchObject([{ from: '2027-01-11', to: '2028-08-28', except: [] }]);
  });

  it('has no end around a day off two years ahead', () => {
    expect(offersFor(caseOf({ timeOff: [only('2029-01-08')] }, [endlessJob('mondays', 1)]))).toMatchObject([
      { to: null, except: ['2029-01-08'] },
    ]);
  });

  it('does not start again after a long break', () => {
    const timeOff = [{ from: '2027-04-01', to: '2028-03-31' }];
    expect(offersFor(caseOf({ timeOff }, [endlessJob('mondays', 1)]))).toMatchObject([{ to: '2027-03-29' }]);
  });

  it('holds the plan, and she could teach all of it over three years', () => {
    let carriedOn = 0;
    fc.assert(
      fc.property(anyCase({ crowded: true, daysAhead: 900 }), (input) => {
        const offers = answerOffers(input);
        const inPlan = refereeFor(input);
        const threeYears = refereeFor({ ...input, range: weeksFrom(input.range.from, 157) });
        const offered = threeYears.lessonsAt(offers);

        expect(offered).toHaveLength(Object.values(offers).flat().length);
        expect(threeYears.couldTeach(offered)).toBe(true);
        expect(inPlan.valueOf(inPlan.lessonsAt(offers))).toBe(inPlan.score(answerPlan(input)));
        if (offered.length > 100) carriedOn++;
      }),
    );
    expect(carriedOn).toBeGreaterThan(10);
  });
});

it('answers reference cases from the command line', () => {
  const output = execFileSync(
    'node',
    ['--import', 'tsx', 'scripts/cases/run.ts', 'offers', 'tests/cases/plan.json'],
    { encoding: 'utf8' },
  );
  expect(JSON.parse(output)).toEqual(cases.map((raw) => answerOffers(caseSchema.parse(raw))));
  expect(output).toMatch(/^\[\{"\w+":\["\d{4}-\d\d-\d\dT\d\d:\d\dZ"/);
});
