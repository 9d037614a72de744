import fc from 'fast-check';
import { expect, it } from 'vitest';

import { APPARATUS } from '@/constants/teaching';
import { CITIES } from '@/dev/sample/people';
import { resumeRecord, sampleJobForm, studioRecord } from '@/dev/sample/records';
import { CLOSED, storedJobFields } from '@/features/jobs/job.logic';
import { block } from '@/tests/support/dates';
import { WEEKDAYS } from '@/utils/dates';

import { JPEG, may, NOW, startOver, store, WRITTEN } from './setting';

const APPLICATION = 'applications/open_maya';
const MESSAGE = 'threads/maya_north/messages/one';

const apply = () => may('maya').set(APPLICATION, WRITTEN[APPLICATION]);
const withdraw = () => may('maya').update(APPLICATION, { stage: 'withdrawn', stageChangedAt: NOW });
const amend = () => may('maya').update(APPLICATION, { offer: [], offeredAt: NOW });
const write = (senderId: string) => () => may(senderId).set(MESSAGE, { ...WRITTEN[MESSAGE], senderId });
const read = (visitor: string, path: string) => () => may(visitor).get(path);

const [UNAPPLIED, UNSENT] = [{ [APPLICATION]: null }, { [MESSAGE]: null }];
const HIDDEN = { 'resumes/maya': { visible: false } };
const UNPUBLISHED = { 'resumes/maya': { status: 'draft' } };
const [SHE_BLOCKED, THEY_BLOCKED] = [{ 'blocks/maya_north': {} }, { 'blocks/north_maya': {} }];
const VIEWER = 'resumes/maya/viewers/north';

it.each<[string, () => Promise<boolean>, object, object]>([
  ['applying twice', apply, UNAPPLIED, { [APPLICATION]: WRITTEN[APPLICATION] }],
  ['applying to a closed job', apply, UNAPPLIED, { 'jobs/open': CLOSED }],
  ['applying with a draft résumé', apply, UNAPPLIED, UNPUBLISHED],
  ['applying to a studio that she blocked', apply, UNAPPLIED, SHE_BLOCKED],
  ['applying to a studio that blocked her', apply, UNAPPLIED, THEY_BLOCKED],
  ['withdrawing once hired', withdraw, {}, { [APPLICATION]: { stage: 'hired' } }],
  [
    'amending a withdrawn offer',
    amend,
    { [APPLICATION]: { stage: 'hired' } },
    { [APPLICATION]: { stage: 'withdrawn' } },
  ],
  [
    'reopening a closed job',
    () => may('north').update('jobs/open', { status: 'open', listed: true }),
    {},
    { 'jobs/open': CLOSED },
  ],
  ['reading a draft résumé', read('north', 'resumes/maya'), { [VIEWER]: {} }, UNPUBLISHED],
  [
    'reading a hidden résumé without her application',
    read('north', 'resumes/maya'),
    { ...HIDDEN, [VIEWER]: {} },
    { [VIEWER]: null },
  ],
  ['reading a hidden résumé’s photo', read('rival', 'photos/maya'), {}, HIDDEN],
  ['reading the résumé of a blocker', read('north', 'resumes/maya'), {}, SHE_BLOCKED],
  ['opening the job of a blocker', read('maya', 'jobs/open'), {}, THEY_BLOCKED],
  ['opening the studio of a blocker', read('maya', 'studios/north'), {}, THEY_BLOCKED],
  [
    'writing to a hidden instructor who has not applied',
    write('north'),
    { ...UNSENT, ...HIDDEN, [VIEWER]: {} },
    { [VIEWER]: null },
  ],
  [
    'writing to a hidden instructor who has not written',
    write('north'),
    { ...UNSENT, ...HIDDEN, 'threads/maya_north': {} },
    { 'threads/maya_north': null },
  ],
  ['writing to a blocker', write('maya'), { ...UNSENT, 'threads/maya_north': {} }, THEY_BLOCKED],
  ['writing to someone blocked', write('north'), UNSENT, THEY_BLOCKED],
  ['writing to a deleted account', write('maya'), UNSENT, { 'users/north': { deletedAt: NOW } }],
])('refuses %s, and allows the same act otherwise', async (_name, attempt, setting, difference) => {
  const outcomes = [];
  for (const documents of [{ ...setting, ...difference }, setting]) {
    await startOver();
    await store(documents);
    outcomes.push(await attempt());
  }
  expect(outcomes).toEqual([false, true]);
});

it('accepts the app’s cells for any place on Earth', async () => {
  await startOver();
  const degrees = (limit: number) =>
    fc.oneof(
      fc.integer({ min: -limit, max: limit }),
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000),
    );
  await fc.assert(
    fc.asyncProperty(
      degrees(90),
      degrees(180),
      fc.shuffledSubarray([...APPARATUS]),
      async (lat, lng, apparatus) => {
        const studio = studioRecord('north', { apparatus, place: { ...CITIES.london, lat, lng } });
        expect(await may('north').set('studios/north', studio)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

it('accepts the largest job and résumé that the forms allow, within the rules’ own work limit', async () => {
  await startOver();
  const apparatus = [...APPARATUS];
  const job = storedJobFields(
    sampleJobForm({ ...block(WEEKDAYS, ['07:00', '08:00']), apparatus, description: 'x'.repeat(4000) }),
  );
  expect(
    await may('north').update('jobs/draft', { ...job, status: 'open', listed: true, publishedAt: NOW }),
  ).toBe(true);
  expect(
    await may('maya').set('resumes/maya', {
      ...resumeRecord('maya', { apparatus, photoUrl: JPEG }),
      updatedAt: NOW,
    }),
  ).toBe(true);
});
