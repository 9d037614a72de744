import { expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { availabilityRecord, weeklyAt } from '@/dev/sample/records';
import { freeClasses } from '@/engine/offers';
import { openClassSet } from '@/engine/openings';
import { scheduleIfSheGoes } from '@/engine/relocation';
import { createSchedule } from '@/engine/schedule';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { block, dayOfWeek, MONDAY } from '@/tests/support/dates';
import { parsedJob } from '@/tests/support/jobs';
import { addDays, addMonths, OPEN_END, weeksFrom } from '@/utils/dates';

import { tripsFor, wouldRelocate } from './relocation.logic';

const NOW = Date.now();
const gym = { label: 'Gym', startDate: null, endDate: null, timetable: weeklyAt([1], ['09:00']) };
const season = { ...block([1], ['09:00'], 4), type: 'seasonal' as const, place: CITIES.lisbon };
const home = availabilityRecord({ commitments: [gym] });

const freeIfSheGoes = (job: Job, availability = home) =>
  describeAmount(
    freeClasses(
      openClassSet(job, NOW),
      job,
      scheduleIfSheGoes(createSchedule(availability, []), job, NOW),
      NOW,
    ),
  );

it.each([
  ['a far seasonal job', season, true],
  ['a far permanent job', { ...season, type: 'permanent', endDate: null }, true],
  ['far cover', { ...season, type: 'temporary' }, false],
  ['a job that she could travel to each day', { ...season, place: { ...CITIES.london, lat: 52.2 } }, false],
])('knows whether she would relocate for %s', (_name, form, relocates) => {
  expect(wouldRelocate(parsedJob('job', form), { relocate: true }, home, NOW)).toBe(relocates);
  expect(wouldRelocate(parsedJob('job', form), { relocate: false }, home, NOW)).toBe(false);
});

it('stops her classes at home, for a season or for good', () => {
  expect(freeIfSheGoes(parsedJob('job', season))).toBe('4 classes');
  expect(freeIfSheGoes(parsedJob('job', { ...season, type: 'permanent', endDate: null }))).toBe(
    '1 class a week',
  );
});

it('leaves her other trips standing, and offers the dates around them', () => {
  const away = { ...home, trips: [{ from: dayOfWeek(2, 1), to: dayOfWeek(2, 7), place: CITIES.basel }] };
  expect(freeIfSheGoes(parsedJob('job', season), away)).toBe('3 classes');
  expect(tripsFor(CITIES.lisbon, weeksFrom(MONDAY, 4), away, NOW)).toEqual([
    { ...weeksFrom(MONDAY, 1), place: CITIES.lisbon },
    { ...weeksFrom(dayOfWeek(3, 1), 2), place: CITIES.lisbon },
  ]);
});

it('offers work with no end one year, and not again while she is there', () => {
  const trips = tripsFor(CITIES.lisbon, { from: MONDAY, to: OPEN_END }, home, NOW);
  expect(trips).toMatchObject([{ from: MONDAY, to: addDays(addMonths(MONDAY, 12), -1) }]);
  expect(tripsFor(CITIES.lisbon, { from: dayOfWeek(9, 1), to: OPEN_END }, { ...home, trips }, NOW)).toEqual(
    [],
  );
});
