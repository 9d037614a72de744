import { expect, it } from 'vitest';

import { studioRecord, weeklyAt } from '@/dev/sample/records';
import { classSetOf } from '@/engine/timetable';
import { placeAtSite } from '@/features/profiles/site.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { block, dayOfWeek, MONDAY } from '@/tests/support/dates';
import { parsedJob, pounds, problemsWith } from '@/tests/support/jobs';
import { SOHO, UXBRIDGE } from '@/tests/support/sites';

import { coverDefaults, usualTimes } from './cover-defaults.logic';
import { coverFormSchema } from './cover.logic';

const studio = studiosCollection.reader.parse({
  ...studioRecord('north', { sites: [SOHO, UXBRIDGE] }),
  id: 'north',
});

it('starts tomorrow, on the last request’s terms and not a newer job’s', () => {
  const terms = { place: placeAtSite(UXBRIDGE), apparatus: ['mat'], rate: pounds(38) };
  const jobs = [
    parsedJob('job', { ...block([1], ['09:00']), rate: pounds(50) }),
    parsedJob(
      'last',
      { ...block([], []), ...terms, timetable: weeklyAt([2], ['06:00'], 45) },
      { isCover: true },
    ),
  ];
  // Already the 2nd in London.
  const now = Date.parse('2027-07-01T23:30Z');
  expect(coverDefaults(studio, jobs, now)).toEqual({
    siteId: 'uxbridge',
    date: '2027-07-03',
    times: [],
    minutes: 45,
    apparatus: ['mat'],
    rate: pounds(38),
  });
  expect(coverDefaults(studio, [], now)).toMatchObject({
    siteId: 'main',
    apparatus: ['reformer'],
    rate: null,
  });
});

it('offers that weekday’s class times before the studio’s others, and common ones to a new studio', () => {
  const hours = (from: number) => Array.from({ length: 12 }, (_, index) => `${from + index}:15`);
  const jobs = [parsedJob('busy', block([1, 3], hours(10))), parsedJob('early', block([2], ['06:45']))];
  expect(usualTimes(jobs.flatMap(classSetOf), dayOfWeek(1, 2))).toEqual(['06:45', ...hours(10).slice(0, 11)]);
  expect(usualTimes([], MONDAY)).toContain('06:00');
});

it.each([
  [{ times: [] }, { times: 'Choose a time.' }],
  [{ times: ['06:00', '06:30'] }, { times: expect.stringContaining('send a request for each') }],
  [{ date: '2025-01-06' }, { times: expect.stringContaining('already started') }],
  [{ rate: null }, { rate: expect.stringContaining('Enter a rate') }],
  [{ note: 'Jo is sick' }, {}],
])('checks the form (%#)', (change, problems) => {
  const form = {
    siteId: 'main',
    date: MONDAY,
    times: ['06:00'],
    minutes: 50,
    apparatus: ['mat'],
    rate: pounds(45),
    note: '',
  };
  expect(problemsWith(coverFormSchema('Europe/London'), { ...form, ...change })).toEqual(problems);
});
