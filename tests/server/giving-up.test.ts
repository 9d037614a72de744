import { beforeEach, describe, expect, it } from 'vitest';

import type { JobType } from '@/constants/teaching';
import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { countClasses, isSubset, normalize, union } from '@/engine/class-sets';
import { within, type ClassSet } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import { classSetOf } from '@/engine/timetable';
import { asksQuery, openRequestsQuery } from '@/features/cover/cover.logic';
import { freedFromQuery, withoutFreedElsewhere } from '@/features/hiring/application.logic';
import { classesHeldAt } from '@/features/jobs/job-copies.logic';
import { jobListQuery } from '@/features/jobs/job-queries.logic';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { sweepRequests } from '@/functions/src/cover/advance';
import { db } from '@/functions/src/database';
import { alertFreed, alertPublished } from '@/functions/src/hiring/alerts';
import { releaseClasses } from '@/functions/src/hiring/release';
import { whoIsFree } from '@/functions/src/hiring/who-is-free';
import { closeJob } from '@/functions/src/jobs/closing';
import { readerOf, readList } from '@/functions/src/reading';

import { addRegulars, addRequest, decline, readRequest, take } from '../support/cover';
import { block, classLabel, dayOfWeek, MONDAY, only } from '../support/dates';
import { pounds } from '../support/jobs';
import {
  addHire,
  addInstructor,
  addJob,
  addStudio,
  bookingOf,
  changeJob,
  freshId,
  noticesOf,
  releaseFrom,
  storedIn,
  type Person,
} from '../support/world';

let studio: Person, maya: Person, hannah: Person, temp: Person, job: Job;

const week = (number: number) => normalize(within(classSetOf(job), only(dayOfWeek(number, 2))));
const lastNewsOf = async (person: Person) => (await noticesOf(person)).at(-1);
const TUESDAY = classLabel(dayOfWeek(1, 2), '18:00');

// Maya teaches a permanent job's one weekly class. She and Hannah are regulars.
beforeEach(async () => {
  await clearDatabase();
  [studio, maya, hannah] = [await addStudio(), await addInstructor('Maya'), await addInstructor('Hannah')];
  temp = await addInstructor('Temp', { jobTypesWanted: ['temporary'] });
  job = await addJob(studio, {
    ...block([2], ['18:00']),
    type: 'permanent',
    endDate: null,
    rate: pounds(45),
  });
  await addRegulars(studio, maya, hannah);
  await addHire(job, maya);
});

/** With all that the triggers and the sweep then do. */
async function release(classes: ClassSet, options: object = {}, by = maya) {
  const before = await bookingOf(job, maya);
  await releaseClasses.run({ jobId: job.id, instructorId: maya.id, classes, ...options }, by);
  await alertFreed(before, await bookingOf(job, maya), freshId('event'));
  await sweepRequests();
  const [request] = await readList(readerOf(), openRequestsQuery(studio.id));
  return request && readRequest(request.id);
}

describe('a sick call', () => {
  it('says why to the studio alone, asks regulars first, and tells all three once it is covered', async () => {
    const requested = await release(week(1), { note: ' Migraine ' });
    expect(await lastNewsOf(studio)).toBe(`Maya can’t teach ${TUESDAY}. “Migraine”`);
    expect([requested.request.note, await noticesOf(temp)]).toEqual(['', []]);
    await expect(take(requested, maya)).rejects.toThrow('coverChanged');

    await take(requested, hannah);
    await sweepRequests();
    expect(await lastNewsOf(studio)).toMatch(/^Hannah took/);
    expect(await lastNewsOf(hannah)).toMatch(/^You are booked/);
    expect(await lastNewsOf(maya)).toBe(`Northlight Pilates has found cover for ${TUESDAY}.`);
  });

  it('is temporary work, which is never offered back to her', async () => {
    const permanentOnly = await addInstructor('Permanent', { jobTypesWanted: ['permanent'] });
    await decline(await release(week(1)), hannah);
    await sweepRequests();

    expect(await noticesOf(temp)).toEqual([
      `Northlight Pilates needs temporary cover at London. You are free for ${TUESDAY}. Rate: £45 per class.`,
    ]);
    expect([await noticesOf(permanentOnly), await lastNewsOf(maya)]).toEqual([
      [],
      expect.stringContaining('hired you'),
    ]);
    const { instructors } = await whoIsFree.run({ jobId: job.id }, studio);
    expect(instructors.map(({ displayName }) => displayName)).toEqual(['Hannah', 'Temp']);
    const listedAs = (type: JobType) =>
      readList(readerOf(), jobListQuery({ type, country: null, apparatus: null }, null));
    expect([await listedAs('temporary'), await listedAs('permanent')]).toMatchObject([[{ id: job.id }], []]);
  });

  it('starts no request for a studio that turned that off, and a later one leaves her out', async () => {
    await db.doc(`settings/${studio.id}`).set({ coverStartsByItself: false });
    expect(await release(week(1))).toBeUndefined();
    await addRequest(studio, { jobId: job.id, classes: week(1) });
    expect(await storedIn('coverAsks')).toMatchObject([{ instructorId: hannah.id }]);
  });

  it('on a closed job moves the classes to a cover job, so that none exists twice', async () => {
    await closeJob.run({ jobId: job.id }, studio);
    const freed = union(week(1), week(3));
    const requested = await release(freed);
    expect(normalize(classSetOf(requested.job))).toEqual(freed);
    expect(uncoveredClasses(await readJob(job.id), Date.now())).toEqual([]);

    await decline(requested, hannah);
    await sweepRequests();
    const { instructors } = await whoIsFree.run({ jobId: requested.job.id }, studio);
    expect(instructors.map(({ displayName }) => displayName)).toEqual(['Hannah', 'Temp']);
    const hers = await readList(readerOf(), freedFromQuery(maya.id, MONDAY));
    expect(openClassSet(withoutFreedElsewhere(requested.job, hers), Date.now())).toEqual([]);
    expect(await addHire(requested.job, temp)).toEqual({ outcome: 'hired' });
  });

  it('by the cover teacher starts another request, which asks neither of the two', async () => {
    const priya = await addInstructor('Priya');
    await addRegulars(studio, priya);
    await take(await release(week(1)), hannah);
    await releaseFrom(job, hannah, week(1));
    await sweepRequests();
    const live = await readList(readerOf(), asksQuery({ state: 'asked', live: true }));
    expect(live.map(({ instructorId }) => instructorId)).toEqual([priya.id]);
  });

  it('for good lets a regular book eight weeks, and leaves the rest a permanent job', async () => {
    const permanentOnly = await addInstructor('Permanent', { jobTypesWanted: ['permanent'] });
    const { request } = await release(classSetOf(job));
    expect(countClasses(request.classes)).toBe(8);
    expect([await noticesOf(temp), await lastNewsOf(permanentOnly)]).toEqual([
      [],
      expect.stringContaining('has openings'),
    ]);
  });
});

describe('a studio that takes a class away', () => {
  it('asks its other regulars when it chooses to find someone else', async () => {
    await release(week(1), { afterwards: 'findCover' }, studio);
    expect(await storedIn('coverAsks')).toMatchObject([{ instructorId: hannah.id, state: 'asked' }]);
  });

  it('opens nothing and alerts nobody when it cancels, and the class stays out of an edit and a copy', async () => {
    expect(await release(week(1), { afterwards: 'cancel', note: 'Boiler' }, studio)).toBeUndefined();
    await changeJob(job, { title: 'Reworded' });

    const after = await readJob(job.id);
    expect([after.listed, uncoveredClasses(after, Date.now()), await noticesOf(temp)]).toEqual([
      false,
      [],
      [],
    ]);
    expect(await lastNewsOf(maya)).toBe(`Northlight Pilates cancelled your booking for ${TUESDAY}. “Boiler”`);
    expect(await addHire(job, hannah, week(1))).toMatchObject({ outcome: 'impossible' });
    expect(isSubset(week(1), classesHeldAt(after, [{ ...after, status: 'closed' }], Date.now()))).toBe(true);
  });

  it('cannot be imitated by her', async () => {
    expect(await release(week(1), { afterwards: 'cancel' })).toMatchObject({ job: { cancelled: [] } });
  });
});

it('alerts for freed dates leave her daily alerts to other jobs', async () => {
  await db.doc(`settings/${studio.id}`).set({ coverStartsByItself: false });
  for (let number = 1; number <= DAILY_ALERT_LIMIT + 1; number++) await release(week(number));
  const rival = await addStudio('Rival');
  for (let count = 0; count < DAILY_ALERT_LIMIT; count++)
    await alertPublished((await addJob(rival, block([1], ['09:00']))).id);

  const senders = (await noticesOf(temp)).map((notice) => notice.split(' ')[0]);
  expect(senders).toEqual([
    ...Array(DAILY_ALERT_LIMIT).fill('Northlight'),
    ...Array(DAILY_ALERT_LIMIT).fill('Rival'),
  ]);
});
