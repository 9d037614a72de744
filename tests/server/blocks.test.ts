import { beforeEach, describe, expect, it, vi } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { countClasses } from '@/engine/class-sets';
import type { Job } from '@/features/jobs/job.collection';
import { eraseAccount } from '@/functions/src/account/erase';
import { refreshNameCopies } from '@/functions/src/account/name-copies';
import { db } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { reviewOffers } from '@/functions/src/hiring/bookable';
import { closeJob } from '@/functions/src/jobs/closing';
import { copyTitleToBookings } from '@/functions/src/jobs/job-edited';
import { announceMessage } from '@/functions/src/messaging/message-sent';
import { registerDevice } from '@/functions/src/notifications/devices';
import { applyBlock } from '@/functions/src/safety/apply-block';
import { block, dayOfWeek } from '@/tests/support/dates';
import {
  addApplication,
  addBlock,
  addHire,
  addInstructor,
  addJob,
  addMessage,
  addStudio,
  bookingOf,
  changeJob,
  everythingStored,
  hireInto,
  moveTo,
  noticesOf,
  pushesTo,
  stored,
  storedIn,
  unreadOf,
  type Person,
} from '@/tests/support/world';

import { changeAndFollow, changeAndFollowJob, editAndFollow, pushAllNotices } from './triggers';

let maya: Person, studio: Person, job: Job;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor('Maya', { visible: false }), await addStudio()];
  job = await addJob(studio, block([2], ['18:00']));
  await applyAndFollow(job);
  await registerDevice.run({ token: `ExponentPushToken[${maya.id}]` }, maya);
});

async function applyAndFollow(to: Job) {
  await changeAndFollow(to, maya, () => addApplication(to, maya));
}

const withdrawFrom = (from: Job) =>
  changeAndFollow(from, maya, (application) => application.update({ stage: 'withdrawn' }));
const viewers = () => storedIn(`resumes/${maya.id}/viewers`);

describe('after she blocks a studio', () => {
  it('nothing that it does reaches her, and it cannot see or move her application', async () => {
    await addBlock(maya, studio);
    await editAndFollow(job, {
      title: 'Read this',
      payText: 'And this',
      timetable: weeklyAt([3], ['18:00']),
    });
    await alertPublished(job.id);

    await expect(moveTo(job, maya, 'declined')).rejects.toThrow('personUnavailable');
    expect(await reviewOffers.run({ jobId: job.id, instructorIds: [maya.id] }, studio)).toEqual({});
    await changeAndFollowJob(job, () => closeJob.run({ jobId: job.id }, studio));
    expect(await storedIn('applications')).toMatchObject([{ stage: 'new', blocked: true }]);
    expect([await noticesOf(maya), await viewers()]).toEqual([[], []]);
  });

  it('a push that was still on its way is dropped', async () => {
    await moveTo(job, maya, 'interview');
    await addBlock(maya, studio);
    await pushAllNotices(maya);
    expect(await pushesTo(maya)).toEqual([]);
  });

  it('no new title or name shows in her past bookings or their thread', async () => {
    await hireInto(job, maya);
    await announceMessage(await addMessage(studio, maya));
    vi.setSystemTime(dayOfWeek(3, 1));
    await addBlock(maya, studio).finally(vi.useRealTimers);

    await changeJob(job, { title: 'Read this' });
    await db.doc(`studios/${studio.id}`).update({ name: 'Read this' });
    await Promise.all([copyTitleToBookings(job.id), refreshNameCopies(studio.id)]);
    expect(await bookingOf(job, maya)).toMatchObject({ jobTitle: job.title, studioName: studio.name });
    expect(JSON.stringify(await storedIn('threads'))).not.toContain('Read this');
  });

  it('unblocking brings her application back, with its count', async () => {
    const counts = async () => (await readJob(job.id)).counts.new;
    await changeAndFollow(job, maya, () => addBlock(maya, studio));
    expect(await counts()).toBe(0);

    await db.doc(`blocks/${maya.id}_${studio.id}`).delete();
    await changeAndFollow(job, maya, () => applyBlock(maya.id, studio.id));
    expect([await counts(), (await viewers()).length]).toEqual([1, 1]);
  });

  it('its thread stays hidden and read when it deletes its account', async () => {
    const message = await addMessage(studio, maya);
    await addBlock(maya, studio);
    await eraseAccount(studio.id);
    await applyBlock(maya.id, studio.id);
    await announceMessage(message);
    expect([await unreadOf(maya), await stored(`users/${maya.id}/state/hidden`)]).toEqual([
      0,
      { userIds: [studio.id] },
    ]);
  });
});

it.each([
  ['blocks her', () => addBlock(studio, maya)],
  ['deletes its account', () => eraseAccount(studio.id)],
])('still tells her that her classes are off when the studio %s', async (_name, leave) => {
  await hireInto(job, maya);
  await leave();
  await pushAllNotices(maya);
  expect(await pushesTo(maya)).toMatchObject([
    { body: expect.stringContaining('cancelled your booking for 8 classes') },
  ]);
});

it('closes her hidden résumé to a studio when she withdraws her last application there', async () => {
  const second = await addJob(studio);
  await applyAndFollow(second);
  await withdrawFrom(job);
  expect(await viewers()).toHaveLength(1);
  await withdrawFrom(second);
  expect(await viewers()).toEqual([]);
});

it('erases a deleted studio’s job titles and position, with every copy', async () => {
  const place = { ...CITIES.london, lat: 51.5234 };
  const taught = await addJob(studio, { ...block([4], ['09:00']), title: 'At 12 Mill Lane', place });
  await addHire(taught, maya);
  vi.setSystemTime(dayOfWeek(3, 1));
  await eraseAccount(studio.id).finally(vi.useRealTimers);

  expect(await everythingStored()).not.toMatch(/Mill Lane|51\.5234/);
  expect([countClasses((await bookingOf(taught, maya))!.classes), await viewers()]).toEqual([2, []]);
});

it('keeps made-up accounts out of a hidden list', async () => {
  await addBlock(studio, { ...maya, id: 'nobody' });
  expect(await stored(`users/${studio.id}/state/hidden`)).toBeUndefined();
});
