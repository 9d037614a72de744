import { describe, expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { applicationRecord, availabilityRecord, resumeRecord } from '@/dev/sample/records';
import type { Availability } from '@/features/availability/availability.collection';
import { HOUR_PRESETS, withWindows } from '@/features/availability/hours.logic';
import { applicationSchema, type Application } from '@/features/hiring/application.collection';
import { standingOffer } from '@/features/hiring/standing.logic';
import type { Job } from '@/features/jobs/job.collection';
import { resumeSchema } from '@/features/profiles/resume.collection';
import { block, MONDAY } from '@/tests/support/dates';
import { parsedJob, pounds } from '@/tests/support/jobs';
import { weeksFrom } from '@/utils/dates';
import { runAtOnce } from '@/utils/generators';

import { createSchedule } from '../schedule';
import { planInSteps } from './plan';
import { planInputs, planObstacle } from './plan-inputs';

const resume = resumeSchema.parse({ ...resumeRecord('maya'), id: 'maya' });
const noon = parsedJob('noon', { ...block([2], ['12:00'], 4), rate: pounds(38) });

function planFor(
  jobs: Job[],
  changes: Partial<Availability> = {},
  applications: Application[] = [],
  wish = { goal: 'hours', currency: 'GBP', classesAWeek: 1 },
) {
  const offers = applications.map((application) => ({
    ...noon,
    classes: standingOffer(application, noon, Date.now()),
  }));
  const sources = {
    schedule: createSchedule(availabilityRecord(changes), []),
    offers,
    jobs,
    applications,
    minimumPay: changes.minimumPay ?? null,
  };
  const { candidates, setting } = planInputs(
    sources,
    resume,
    { range: weeksFrom(MONDAY, 8), wish },
    Date.now(),
  );
  const runs = runAtOnce(planInSteps(candidates, setting));
  return runs.length > 0 ? runs.map(({ id }) => id) : planObstacle(candidates, jobs, setting);
}

describe('Fill my schedule', () => {
  it.each<[string, Partial<Availability>]>([
    ['hours', { hours: withWindows([], [2], HOUR_PRESETS.evenings) }],
    ['underpaid', { minimumPay: pounds(40) }],
    ['radius', { home: CITIES.basel }],
    ['busy', { timeOff: [weeksFrom(MONDAY, 8)] }],
    ['cap', { weeklyCapMinutes: 60, commitments: [{ label: '', ...block([1], ['07:00']) }] }],
  ])('says when %s stands in the way', (obstacle, changes) =>
    expect(planFor([noon], changes)).toBe(obstacle),
  );

  it('says when she asked for fewer classes than any opening has in a day', () => {
    const double = parsedJob('double', block([2], ['12:00', '13:00']));
    expect(planFor([double], {}, [], { goal: 'classes', currency: 'GBP', classesAWeek: 1 })).toBe(
      'classLimit',
    );
  });

  it('leaves out a job whose apparatus she does not teach', () => {
    expect(planFor([{ ...noon, apparatus: ['cadillac'] }])).toBe('unsuited');
  });

  it.each([
    ['shortlisted', 'busy'],
    ['hired', 'busy'],
    ['declined', ['rival/2']],
  ])('treats a %s offer accordingly', (stage, outcome) => {
    const application = applicationSchema.parse({
      ...applicationRecord(noon, 'maya'),
      id: 'one',
      offeredAt: 1,
      createdAt: 1,
      stage,
    });
    expect(planFor([noon, parsedJob('rival', block([2], ['12:30'], 4))], {}, [application])).toEqual(outcome);
  });

  it('prefers fewer studios among plans of equal length', () => {
    const thursday = block([4], ['12:00'], 4);
    const jobs = [
      noon,
      parsedJob('another', thursday),
      parsedJob('same', thursday, { studioId: noon.studioId }),
    ];
    expect(planFor(jobs)).toEqual(['noon/2', 'same/4']);
  });
});
