import { expect, it } from 'vitest';

import { MONDAY } from '@/tests/support/dates';

import { destinationOf, isOpenTo, pathOf, type Destination } from './routes.logic';

const DESTINATIONS: Destination[] = [
  { name: 'JobDetail', params: { jobId: 'a1' } },
  { name: 'StudioDetail', params: { studioId: 'b-2' } },
  { name: 'Class', params: { jobId: 'a1', date: MONDAY, day: 1, at: '07:00', minutes: 50 } },
  { name: 'Applicants', params: { jobId: 'a1' } },
  { name: 'Applicant', params: { jobId: 'a1', instructorId: 'c' } },
  { name: 'CoverRequest', params: { requestId: 'd' } },
  { name: 'Thread', params: { otherId: 'e' } },
  { name: 'Regulars', params: undefined },
];

it.each(DESTINATIONS)('reads a link to $name back', (destination) => {
  const path = pathOf(destination);
  for (const link of [path, `pilatesjobs://${path}`, `http://127.0.0.1:8081/${path}/?from=chat#top`])
    expect(destinationOf(link)).toEqual(destination);
});

it.each([
  '',
  'pilatesjobs://',
  'job',
  'job/a_b',
  'job/a/b',
  'job/%2F',
  'class/a/today/1/07:00/50',
  'constructor',
])('leads nowhere from "%s"', (link) => expect(destinationOf(link)).toBeNull());

it('keeps an instructor off a studio’s screens', () => {
  expect(DESTINATIONS.filter((one) => !isOpenTo('instructor', one)).map(({ name }) => name)).toEqual([
    'Applicants',
    'Applicant',
  ]);
});
