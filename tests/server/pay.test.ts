import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { within } from '@/engine/classes';
import type { Rate } from '@/engine/pay';
import { classSetOf } from '@/engine/timetable';
import { paidClassesIn } from '@/features/hiring/agreed-pay.logic';
import type { Job } from '@/features/jobs/job.collection';
import { serverTime } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { whoIsFree } from '@/functions/src/hiring/who-is-free';
import { weeksFrom } from '@/utils/dates';
import { byStart } from '@/utils/intervals';

import { block, dayOfWeek, MONDAY } from '../support/dates';
import { pounds } from '../support/jobs';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  bookingOf,
  changeJob,
  hireInto,
  noticesOf,
  releaseFrom,
  type Person,
} from '../support/world';
import { changeAndFollow, editAndFollow } from './triggers';

let maya: Person, studio: Person, job: Job;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor(), await addStudio()];
  job = await addJob(studio, { ...block([2], ['18:00'], 4), rate: pounds(60) });
});

const weeks = (first: number, last: number) =>
  within(classSetOf(job), { from: dayOfWeek(first, 1), to: dayOfWeek(last, 7) });
const bookedRates = async () =>
  paidClassesIn((await bookingOf(job, maya))!, weeksFrom(MONDAY, 4))
    .sort(byStart)
    .map(({ rate }) => rate && rate.amount / 100);
const agreeTo = (rate: Rate | null) =>
  changeAndFollow(job, maya, (application) => application.update({ rate, offeredAt: serverTime }));

describe('a booking', () => {
  it('keeps its rate through a cut, and takes the new one only for what she then agrees to', async () => {
    await addApplication(job, maya);
    await hireInto(job, maya, weeks(1, 2));
    await editAndFollow(job, { rate: pounds(35) });
    expect(await hireInto(job, maya, weeks(3, 4))).toEqual({ outcome: 'impossible', possible: [] });
    expect(await bookedRates()).toEqual([60, 60]);

    await agreeTo(pounds(35));
    await hireInto(job, maya, weeks(3, 4));
    expect(await bookedRates()).toEqual([60, 60, 35, 35]);
    expect(await noticesOf(maya)).toEqual([
      expect.stringMatching(/hired you.*Rate: £60 per class\.$/),
      'Northlight Pilates changed this job. Rate: £35 per class (was £60 per class). Classes that are already booked keep their pay. You cannot be booked at this rate unless you agree to it.',
      expect.stringMatching(/also booked you.*Rate: £35 per class\.$/),
    ]);
    expect(await noticesOf(studio)).toEqual([expect.stringMatching(/now offers 2 classes.*£35 per class/)]);
  });

  it('cannot be made cheaper by releasing it and booking it again', async () => {
    await addHire(job, maya);
    await changeJob(job, { rate: pounds(35) });
    await releaseFrom(job, maya, weeks(2, 2), studio);

    expect(await hireInto(job, maya, weeks(2, 2))).toMatchObject({ outcome: 'impossible' });
    expect(await bookedRates()).toEqual([60, 60, 60]);
    expect((await bookingOf(job, maya))!.pay).toMatchObject([{ classes: [{ except: [dayOfWeek(2, 2)] }] }]);
  });

  it.each<[string, Rate | null, string]>([
    ['a rise', pounds(70), 'hired'],
    ['the same pay by the hour', { ...pounds(72), per: 'hour' }, 'hired'],
    ['the same figure by the hour', { ...pounds(60), per: 'hour' }, 'impossible'],
    ['another currency', { ...pounds(600), currency: 'SEK' }, 'impossible'],
    ['no rate', null, 'impossible'],
  ])('waits for her only if %s may pay less', async (_name, rate, outcome) => {
    await addApplication(job, maya);
    await changeJob(job, { rate });
    expect(await hireInto(job, maya)).toMatchObject({ outcome });
  });

  it('is not made at a first rate, which may be less than the words that she applied at', async () => {
    const inWords = await addJob(studio, { ...block([4], ['18:00']), payText: '£60' });
    await addApplication(inWords, maya);
    await changeJob(inWords, { payText: '', rate: pounds(35) });
    expect(await hireInto(inWords, maya)).toMatchObject({ outcome: 'impossible' });
  });

  it('can be made once a cut is taken back', async () => {
    await addApplication(job, maya);
    await editAndFollow(job, { rate: pounds(35) });
    await editAndFollow(await readJob(job.id), { rate: pounds(60) });
    expect(await hireInto(job, maya)).toEqual({ outcome: 'hired' });
  });
});

it('alerts nobody to work under her minimum, which Who is free does not give away', async () => {
  const minimums = [pounds(61), pounds(60), { ...pounds(90), currency: 'EUR' }];
  const people = await Promise.all(
    minimums.map((minimumPay) => addInstructor('Ana', { availability: { minimumPay } })),
  );
  await alertPublished(job.id);

  expect((await Promise.all(people.map(noticesOf))).map(({ length }) => length)).toEqual([0, 1, 1]);
  const { instructors } = await whoIsFree.run({ jobId: job.id }, studio);
  expect(instructors.map(({ free }) => free)).toEqual([4, 4, 4, 4]);
});
