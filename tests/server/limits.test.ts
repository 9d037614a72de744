import { beforeEach, describe, expect, it, vi } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { applicationRecord, jobRecord, sampleJobForm, weeklyAt } from '@/dev/sample/records';
import { normalize, subtract } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { eraseAccount } from '@/functions/src/account/erase';
import { saveAvailability } from '@/functions/src/availability/save-availability';
import { routeTo } from '@/functions/src/calls';
import { db } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { reviewOffers } from '@/functions/src/hiring/bookable';
import { whoIsFree } from '@/functions/src/hiring/who-is-free';
import { JOB_COUNT_LIMITS, PUBLISHING_LIMIT, saveJob } from '@/functions/src/jobs/save-job';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { block, dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import {
  addApplication,
  addBlock,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  bookingOf,
  noticesOf,
  releaseFrom,
  setAvailability,
  stored,
  type Person,
} from '@/tests/support/world';
import { timeOfMinute, weeksFrom } from '@/utils/dates';

import { editAndFollow } from './triggers';

let maya: Person, studio: Person;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor(), await addStudio()];
});

const range = (count: number) => [...Array(count).keys()];
const HUNDRED_SLOTS = weeklyAt(
  [1, 2, 3, 4, 5],
  range(20).map((index) => timeOfMinute(7 * 60 + 30 * index)),
  25,
);

async function storeAll(documents: [string, object][]) {
  const batch = db.batch();
  for (const [path, data] of documents) batch.set(db.doc(path), data);
  await batch.commit();
}

it('goes on matching when someone’s stored availability is malformed and claims the world', async () => {
  const job = await addJob(studio, block([2], ['18:00']));
  const commitments = [{ label: '', ...block([2], ['18:00']), startDate: '+275760-09-13' }];
  const pest = await addInstructor('Pest');
  await db.doc(`availability/${pest.id}`).update({ reach: ['world'], commitments });
  await refreshMatching(pest.id);

  await alertPublished(job.id);
  expect(await noticesOf(maya)).toHaveLength(1);
  expect((await whoIsFree.run({ jobId: job.id }, studio)).instructors).toMatchObject([{ id: maya.id }]);
});

describe.each([{ title: '    ' }, { title: 7, zone: 'Mars/Olympus', timetable: 'any' }])(
  'with a booked job stored as %j',
  (damage) => {
    it.each<[string, (job: Job) => Promise<unknown>]>([
      ['her release', (job) => releaseFrom(job, maya, classSetOf(job))],
      ['a block', () => addBlock(maya, studio)],
      ['the studio’s deletion', () => eraseAccount(studio.id)],
    ])('%s frees her', async (_name, free) => {
      const job = await addJob(studio, block([2], ['18:00']));
      await addHire(job, maya);
      await db.doc(`jobs/${job.id}`).update(damage);
      await free(job);
      expect([await bookingOf(job, maya), (await stored(`jobs/${job.id}`))?.taken]).toEqual([null, []]);
    });
  },
);

it('releases, and erases, a teacher who covers five terms of a job that two others share', async () => {
  const job = await addJob(studio, { startDate: MONDAY, timetable: HUNDRED_SLOTS });
  const all = classSetOf(job);
  const terms = range(5).flatMap((term) => within(all, weeksFrom(dayOfWeek(5 + 20 * term, 1), 10)));
  const rest = subtract(all, terms);
  const outcomes = [
    await addHire(job, maya, terms),
    await addHire(
      job,
      await addInstructor('Hannah'),
      rest.filter(({ day }) => day <= 2),
    ),
    await addHire(
      job,
      await addInstructor('Priya'),
      rest.filter(({ day }) => day > 2),
    ),
  ];
  expect(outcomes).toEqual(Array(3).fill({ outcome: 'hired' }));

  await eraseAccount(maya.id);
  expect((await readJob(job.id)).taken).toEqual(rest);
  expect(await stored(`resumes/${maya.id}`)).toBeUndefined();
});

it('skips 200 dates of a job with 100 slots and 300 applicants', async () => {
  const job = await addJob(studio, { startDate: MONDAY, timetable: HUNDRED_SLOTS });
  await storeAll(
    range(299).map((index) => [`applications/${job.id}_p${index}`, applicationRecord(job, `p${index}`)]),
  );
  await addApplication(job, maya);

  const skip = range(200).map((index) => dayOfWeek(2 + 2 * Math.floor(index / 5), 1 + (index % 5)));
  await editAndFollow(job, { timetable: { ...HUNDRED_SLOTS, skip } });

  expect((await stored(`applications/${job.id}_p99`))?.offer).toEqual(
    normalize(classSetOf(await readJob(job.id))),
  );
  expect(await noticesOf(maya)).toEqual([expect.stringContaining('Your offer no longer has 4000 classes')]);
});

describe('classes elsewhere', () => {
  const commitments = (count: number) =>
    range(count).map((index) => ({
      label: `Gym ${index}`,
      startDate: null,
      endDate: null,
      timetable: HUNDRED_SLOTS,
    }));
  const save = (edited: object) =>
    saveAvailability.run({ edit: { base: {}, edited }, home: CITIES.london }, maya);

  it('are limited in total, and at the limit a distant day off is still judged', async () => {
    await expect(save({ commitments: commitments(100) })).rejects.toThrow('availabilityFull');
    await save({ commitments: commitments(10), timeOff: [only(dayOfWeek(255, 6))] });

    const job = await addJob(studio, { startDate: MONDAY, timetable: weeklyAt([2, 6], ['09:00']) });
    await addApplication(job, maya);
    expect(await reviewOffers.run({ jobId: job.id, instructorIds: [maya.id] }, studio)).toMatchObject({
      [maya.id]: [{ day: 6, to: null, except: [dayOfWeek(255, 6)] }],
    });
  });

  it('can be cut down by someone who is already over the limit', async () => {
    await setAvailability(maya, { commitments: commitments(20) });
    expect((await save({ commitments: commitments(19) })).commitments).toHaveLength(19);
  });
});

describe('a studio’s jobs', () => {
  const save = (jobId: string, publish: boolean) =>
    saveJob.run({ jobId, edit: { base: {}, edited: sampleJobForm() }, publish }, studio);

  it.each(Object.entries(JOB_COUNT_LIMITS))(
    'that are %s stop at the limit, even in a race',
    async (status, { max, refusal }) => {
      await storeAll(range(max - 1).map((index) => [`jobs/old${index}`, { ...jobRecord(studio), status }]));
      const outcomes = await Promise.allSettled(['one', 'two'].map((id) => save(id, status === 'open')));
      expect(outcomes.filter((outcome) => outcome.status === 'rejected')).toMatchObject([
        { reason: { reason: refusal } },
      ]);
    },
  );

  it('are published only so often', async () => {
    const uses = { ...range(PUBLISHING_LIMIT.uses - 1).map(() => Date.now()) };
    await db.doc(`users/${studio.id}/rateLimits/publishing`).set({ uses });
    await save('one', true);
    await expect(save('two', true)).rejects.toThrow('tooManyPublished');
  });
});

it('refuses an oversized request without reading it', async () => {
  const run = vi.fn();
  const request = { data: { name: 'any' }, rawRequest: { rawBody: Buffer.alloc(2_000_000) } };
  await expect(routeTo([{ name: 'any', run }])(request)).rejects.toThrow('badRequest');
  expect(run).not.toHaveBeenCalled();
});
