import { beforeEach, expect, it } from 'vitest';

import { applicationRecord } from '@/dev/sample/records';
import { listedJobsQuery } from '@/features/jobs/job-queries.logic';
import { whereEqual } from '@/services/query.logic';

import { may, NOW, startOver, store, WRITTEN } from './setting';

const REQUEST = 'coverRequests/cover';
const JOB = 'jobs/cover';
const HANNAH = { studioId: 'north', instructorId: 'hannah' };
const job = { ...WRITTEN['jobs/open'], listed: false, isCover: true, regularsOnly: true };

// Maya is one of Northlight's regulars, and Hannah is a stranger.
beforeEach(() =>
  startOver({
    [JOB]: job,
    [REQUEST]: { studioId: 'north', jobId: 'cover', status: 'open' },
    'regulars/north_maya': { studioId: 'north', instructorId: 'maya', status: 'regular' },
    'coverAsks/cover_maya': { studioId: 'north', instructorId: 'maya', requestId: 'cover' },
  }),
);

const opens = (visitor: string) => Promise.all([REQUEST, JOB].map(may(visitor).get));
const apply = (visitor: string, changes = {}) =>
  may(visitor).set(`applications/cover_${visitor}`, {
    ...applicationRecord({ ...job, id: 'cover' }, visitor),
    createdAt: NOW,
    stageChangedAt: NOW,
    offeredAt: NOW,
    ...changes,
  });

it('opens a regulars-only request to its studio and regulars alone', async () => {
  expect([await opens('north'), await opens('maya')].flat()).toEqual([true, true, true, true]);
  await store({ 'regulars/rival_hannah': { studioId: 'rival', instructorId: 'hannah', status: 'regular' } });
  for (const stranger of ['hannah', 'rival', 'signed-out'])
    expect(await opens(stranger)).toEqual([false, false]);
});

it.each([
  ['has only asked', { 'regulars/north_maya': { status: 'asked' } }],
  ['was removed', { 'regulars/north_maya': null }],
  ['was just blocked', { 'blocks/north_maya': {} }],
])('closes it to someone who %s', async (_case, change) => {
  await store(change);
  expect(await opens('maya')).toEqual([false, false]);
});

it('keeps its job from a stranger after it has closed, but not from the one who taught it', async () => {
  await store({ [JOB]: { status: 'closed' }, 'regulars/north_maya': null, 'applications/cover_maya': {} });
  expect([await may('hannah').get(JOB), await may('maya').get(JOB)]).toEqual([false, true]);
});

it('lets a stranger list neither it, nor who is asked, nor who the regulars are', async () => {
  const filters = [
    {},
    { studioId: 'north' },
    { status: 'open' },
    { studioId: 'north', status: 'open' },
    { isCover: true },
    { listed: false },
  ];
  for (const path of ['jobs', 'coverRequests', 'coverAsks', 'regulars'])
    for (const fields of filters)
      for (const visitor of ['hannah', 'rival', 'maya'])
        expect(await may(visitor).list(path, whereEqual(fields))).toBe(false);
  expect(await may('hannah').list('jobs', listedJobsQuery('north').where)).toBe(true);
});

it('lets nobody take it but through the server, and anyone apply once it is open to all', async () => {
  for (const visitor of ['hannah', 'maya']) {
    const hers = { studioId: 'north', instructorId: visitor, jobId: 'cover' };
    const attempts = [
      await apply(visitor),
      await apply(visitor, { stage: 'hired' }),
      await may(visitor).set(`bookings/cover_${visitor}`, hers),
      await may(visitor).set(`coverAsks/cover_${visitor}`, { ...hers, state: 'booked' }),
      await may(visitor).update(REQUEST, { isOpenToAll: true }),
      await may(visitor).update(JOB, { regularsOnly: false }),
    ];
    expect(attempts).not.toContain(true);
  }
  await store({ [JOB]: { listed: true, regularsOnly: false } });
  expect([await may('hannah').get(JOB), await apply('hannah')]).toEqual([true, true]);
});

it('lets her neither make herself a regular nor approve her own asking', async () => {
  expect(await may('hannah').set('regulars/north_hannah', { ...HANNAH, status: 'regular' })).toBe(false);
  await store({ 'regulars/north_hannah': { ...HANNAH, status: 'asked' } });
  expect(await may('hannah').update('regulars/north_hannah', { status: 'regular' })).toBe(false);
});

it('keeps her from changing what the server records on her application', async () => {
  for (const change of [{ freed: [] }, { tookCoverAt: NOW }])
    expect(await may('maya').update('applications/open_maya', { ...change, offeredAt: NOW })).toBe(false);
});
