import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { weeklyAt } from '@/dev/sample/records';
import { firstClassOf, within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { eraseAccount } from '@/functions/src/account/erase';
import { deleteAll, matching } from '@/functions/src/database';
import { invite } from '@/functions/src/hiring/invite';
import { closeJob, sweepJobs } from '@/functions/src/jobs/closing';
import { registerDevice } from '@/functions/src/notifications/devices';
import { block, british, classLabel, dayOfWeek, MONDAY } from '@/tests/support/dates';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  everythingStored,
  hireInto,
  moveTo,
  noticesOf,
  pushesTo,
  releaseFrom,
  storedIn,
  type Person,
} from '@/tests/support/world';
import { timeOfMinute, weeksFrom } from '@/utils/dates';
import { unique } from '@/utils/lists';

import { changeAndFollow, changeAndFollowJob, editAndFollow, pushAllNotices } from './triggers';

let maya: Person, hannah: Person, studio: Person, job: Job;
const TUESDAY = dayOfWeek(1, 2);
const THE_CLASS = classLabel(TUESDAY, '18:00');

beforeEach(async () => {
  await clearDatabase();
  [maya, hannah, studio] = [
    await addInstructor('Maya'),
    await addInstructor('Hannah'),
    await addStudio('Northlight'),
  ];
  job = await addJob(studio, { ...block([2], ['18:00'], 1), payText: '£45' });
  await changeAndFollow(job, maya, () => addApplication(job, maya));
});

const lastNoticeOf = async (person: Person) => (await noticesOf(person)).at(-1);
const inviteHannah = () => invite.run({ jobId: job.id, instructorId: hannah.id }, studio);
const register = (person: Person, calendar?: object) =>
  registerDevice.run({ token: `ExponentPushToken[${randomUUID()}]`, calendar }, person);

describe('applicants and invitees are told once', () => {
  beforeEach(inviteHannah);

  it('when the job closes', async () => {
    await changeAndFollowJob(job, () => closeJob.run({ jobId: job.id }, studio));
    expect(await noticesOf(maya)).toEqual([
      `This job at Northlight has closed. You can no longer be booked for ${THE_CLASS}.`,
    ]);
    expect(await noticesOf(hannah)).toEqual([
      `Northlight invited you to apply for ${THE_CLASS}.`,
      'This job at Northlight has closed.',
    ]);
  });

  it('when it fills, unless they filled it', async () => {
    const priya = await addInstructor('Priya');
    await changeAndFollowJob(job, () => addHire(job, priya));
    expect(await Promise.all([maya, hannah, priya].map(lastNoticeOf))).toEqual([
      `Northlight filled this job. Someone else teaches ${THE_CLASS}.`,
      'Northlight filled this job.',
      `Northlight hired you for ${THE_CLASS}.`,
    ]);
    await expect(
      invite.run({ jobId: job.id, instructorId: (await addInstructor()).id }, studio),
    ).rejects.toThrow('jobFilled');
  });

  it('when its last class starts', async () => {
    const { start } = firstClassOf(classSetOf(job), job.zone);
    await sweepJobs(start - 1);
    expect((await readJob(job.id)).listed).toBe(true);
    vi.setSystemTime(start);
    await changeAndFollowJob(job, () => sweepJobs(start)).finally(vi.useRealTimers);
    expect(await readJob(job.id)).toMatchObject({ status: 'open', listed: false });
    expect(await noticesOf(maya)).toEqual(['This job at Northlight has no open class left.']);
  });
});

describe('a change of terms', () => {
  it('reaches the hired and the waiting, but not the declined', async () => {
    const priya = await addInstructor('Priya');
    await Promise.all([addHire(job, hannah), addApplication(job, priya)]);
    await moveTo(job, priya, 'declined');
    const dates = { from: MONDAY, to: dayOfWeek(2, 7) };
    await editAndFollow(job, { payText: '£35', endDate: dates.to });

    const news = `Northlight changed this job. Pay: £35 (was £45). Dates: ${british.range(dates)}.`;
    expect(await noticesOf(maya)).toEqual([news]);
    expect([await lastNoticeOf(hannah), await lastNoticeOf(priya)]).toEqual([
      news,
      'Northlight declined your application.',
    ]);
  });

  it('is not made of a reworded description', async () => {
    await editAndFollow(job, { description: 'The same job, in other and better words.' });
    expect(await noticesOf(maya)).toEqual([]);
  });

  it('is erased with the studio', async () => {
    await editAndFollow(job, { payText: 'Ring 07700 900123' });
    await eraseAccount(studio.id);
    expect(await everythingStored()).not.toMatch(/07700|Northlight/);
  });
});

it('asks her to confirm her offer only once the studio thinks again', async () => {
  await moveTo(job, maya, 'declined');
  await moveTo(job, maya, 'interview');
  expect(await noticesOf(maya)).toEqual([
    'Northlight declined your application.',
    'Northlight moved your application to Interview. Confirm your offer, so that you can be booked.',
  ]);
});

it('names who applied and withdrew, until her account is deleted', async () => {
  await changeAndFollow(job, maya, (application) => application.update({ stage: 'withdrawn' }));
  expect(await noticesOf(studio)).toEqual([
    `Maya applied for ${THE_CLASS}.`,
    `Maya withdrew, and no longer offers ${THE_CLASS}.`,
  ]);
  expect([(await readJob(job.id)).counts.withdrawn, await storedIn('applications')]).toMatchObject([
    1,
    [{ instructorName: 'Maya' }],
  ]);

  await eraseAccount(maya.id);
  expect((await noticesOf(studio))[0]).toBe(`Deleted user applied for ${THE_CLASS}.`);
});

it('pushes an uncovered class in each phone’s own style, marked, and leading to that class', async () => {
  await hireInto(job, maya);
  await deleteAll(matching(noticesCollection.under({ userId: studio.id })));
  await register(studio, { locale: 'not a locale', firstWeekday: 1, uses24Hours: true, zone: 'Nowhere' });
  await register(studio, { locale: 'en-US', firstWeekday: 7, uses24Hours: false, zone: 'America/New_York' });
  await releaseFrom(job, maya, classSetOf(job));
  await pushAllNotices(studio);

  const pushes = await pushesTo(studio);
  expect(pushes.map(({ body }) => body).sort()).toEqual([
    `Maya can’t teach ${THE_CLASS}.`,
    expect.stringMatching(/^Maya can’t teach Tue [A-Z]\w\w \d+(, \d{4})?, 6:00 PM, London time\.$/),
  ]);
  expect(pushes[0]).toMatchObject({
    title: '⚠️ Needs cover: Reformer teacher',
    data: { target: { jobId: job.id, firstClass: { date: TUESDAY, at: '18:00' } } },
  });
});

it('lets no applicant’s push replace another’s', async () => {
  await register(studio);
  await changeAndFollow(job, hannah, () => addApplication(job, hannah));
  await pushAllNotices(studio);
  expect(unique((await pushesTo(studio)).map(({ collapseId }) => collapseId))).toHaveLength(2);
});

it('fits the most intricate news into a push', async () => {
  const times = Array.from({ length: 100 }, (_, index) => timeOfMinute(300 + 10 * index));
  const packed = await addJob(studio, {
    ...block([2], [], 30),
    timetable: weeklyAt([3], times, 10),
    title: '🤸'.repeat(40),
  });
  await register(hannah, { locale: 'en-US', firstWeekday: 7, uses24Hours: false, zone: 'UTC' });
  await addHire(
    packed,
    hannah,
    [1, 12, 24].flatMap((week) => within(classSetOf(packed), weeksFrom(dayOfWeek(week, 1), 1))),
  );
  await pushAllNotices(hannah);
  expect(await pushesTo(hannah)).toMatchObject([
    { body: expect.stringContaining('hired you for 300 classes') },
  ]);
});
