import { getAuth } from 'firebase-admin/auth';
import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import type { Job } from '@/features/jobs/job.collection';
import { JPEG_PREFIX } from '@/features/profiles/photo.collection';
import { chooseRole } from '@/functions/src/account/choose-role';
import { eraseAccount } from '@/functions/src/account/erase';
import { db, serverTime } from '@/functions/src/database';
import { reviewOffers } from '@/functions/src/hiring/bookable';
import { hire } from '@/functions/src/hiring/hire';
import { invite } from '@/functions/src/hiring/invite';
import { moveStage } from '@/functions/src/hiring/move-stage';
import { releaseClasses } from '@/functions/src/hiring/release';
import { whoIsFree } from '@/functions/src/hiring/who-is-free';
import { closeJob, dismissReleased } from '@/functions/src/jobs/closing';
import { editJob } from '@/functions/src/jobs/edit-job';
import { announceMessage } from '@/functions/src/messaging/message-sent';
import { registerDevice } from '@/functions/src/notifications/devices';
import { changeRole, newestReports, takeDownAccount, takeDownJob } from '@/functions/src/support';
import { block } from '@/tests/support/dates';
import {
  addBlock,
  addHire,
  addInstructor,
  addJob,
  addMessage,
  addStudio,
  everythingStored,
  hireInto,
  stored,
  storedIn,
  type Person,
} from '@/tests/support/world';

let maya: Person, studio: Person, job: Job;

beforeEach(async () => {
  await clearDatabase();
  maya = await addInstructor('Maya Okafor', { photoUrl: `${JPEG_PREFIX}HERFACE` });
  studio = await addStudio('Northlight Pilates', { logoUrl: `${JPEG_PREFIX}ITSLOGO` });
  job = await addJob(studio, block([2], ['18:00']));
  await addHire(job, maya);
  await announceMessage(await addMessage(maya, studio, 'See you on Tuesday'));
  const stranger = await addStudio('Stranger');
  for (const person of [maya, studio]) {
    await addBlock(stranger, person);
    await registerDevice.run({ token: `ExponentPushToken[${person.email}]` }, person);
  }
});

describe('deleting an account', () => {
  it.each([
    ['instructor', 'HERFACE'],
    ['studio', 'ITSLOGO'],
  ])('erases every trace of the %s but the messages, and is safe to repeat', async (role, picture) => {
    const person = role === 'studio' ? studio : maya;
    await eraseAccount(person.id);
    const left = await everythingStored();
    expect([person.name, person.email, picture].filter((trace) => left.includes(trace))).toEqual([]);
    expect(left).toContain('See you on Tuesday');
    expect(await readJob(job.id)).toMatchObject({ taken: [], status: role === 'studio' ? 'closed' : 'open' });
    expect(await stored(`availability/${person.id}`)).toBeUndefined();

    await eraseAccount(person.id);
    expect(await everythingStored()).toBe(left);
  });

  it('leaves a surviving token unable to start again', async () => {
    await eraseAccount(maya.id);
    await expect(chooseRole.run({ role: 'studio' }, maya)).rejects.toThrow('denied');
    await expect(registerDevice.run({ token: 'ExponentPushToken[x]' }, maya)).rejects.toThrow('denied');
  });
});

it('sets a role once', async () => {
  const newcomer = { uid: 'newcomer', token: { email: 'new@example.com' } };
  await chooseRole.run({ role: 'studio' }, newcomer);
  await chooseRole.run({ role: 'studio' }, newcomer);
  await expect(chooseRole.run({ role: 'instructor' }, newcomer)).rejects.toThrow('roleFixed');
  expect(await stored('users/newcomer')).toMatchObject({ role: 'studio', email: 'new@example.com' });
});

it.each([
  editJob,
  closeJob,
  dismissReleased,
  moveStage,
  hire,
  reviewOffers,
  releaseClasses,
  invite,
  whoIsFree,
])('answers $name only for the job’s own studio', async (handler) => {
  const input = {
    jobId: job.id,
    instructorId: maya.id,
    instructorIds: [maya.id],
    classes: [],
    stage: 'declined',
    edit: { base: {}, edited: { title: 'Reworded' } },
  };
  const outsiders = [
    undefined,
    await addStudio('Rival'),
    await addInstructor('Hannah'),
    ...(handler === releaseClasses ? [] : [maya]),
  ];
  await expect(handler.run({ ...input, jobId: '../users' }, studio)).rejects.toThrow('badRequest');
  await db.doc(`users/${studio.id}`).update({ deletedAt: serverTime });
  for (const caller of [...outsiders, studio])
    await expect(handler.run(input, caller)).rejects.toThrow('denied');
});

describe('support', () => {
  it('changes a role, taking the old role’s profile and classes with it', async () => {
    await changeRole(` ${maya.email.toUpperCase()} `, 'studio');
    expect(await stored(`users/${maya.id}`)).toMatchObject({ role: 'studio' });
    expect([await storedIn('resumes'), await storedIn('bookings')]).toEqual([[], []]);
  });

  it('lists a reported message with its text', async () => {
    const { threadId, id } = await addMessage(studio, maya, 'Buy followers');
    await db.collection('reports').add({
      reporterId: maya.id,
      reason: 'Spam',
      targetType: 'message',
      targetId: `${threadId}/${id}`,
      createdAt: serverTime,
    });
    expect(await newestReports()).toMatchObject([{ text: 'Buy followers', senderId: studio.id }]);
  });

  it('takes down a job, and an account', async () => {
    await takeDownJob(job.id);
    expect(await readJob(job.id)).toMatchObject({
      status: 'closed',
      title: 'Removed job',
      description: '',
      taken: [],
    });
    expect(await hireInto(job, maya)).toEqual({ outcome: 'impossible', possible: [] });
    await takeDownAccount(studio.id);
    expect([(await getAuth().getUser(studio.id)).disabled, await stored(`studios/${studio.id}`)]).toEqual([
      true,
      undefined,
    ]);
  });
});
