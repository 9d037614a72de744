import { beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { CITIES } from '@/dev/sample/people';
import { openClasses } from '@/engine/openings';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { JPEG_PREFIX } from '@/features/profiles/photo.collection';
import { eraseAccount } from '@/functions/src/account/erase';
import { saveAvailability } from '@/functions/src/availability/save-availability';
import { db } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { findFreeInstructors, whoIsFree } from '@/functions/src/hiring/who-is-free';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { registerDevice } from '@/functions/src/notifications/devices';
import { saveResume, setVisibility } from '@/functions/src/profiles/save-resume';
import { saveStudio } from '@/functions/src/profiles/save-studio';
import { streamingReader } from '@/functions/src/reading';

import { block, MONDAY, only } from '../support/dates';
import {
  addApplication,
  addInstructor,
  addJob,
  addStudio,
  changeJob,
  hireInto,
  noticesOf,
  pushesTo,
  stored,
  type Person,
} from '../support/world';
import { pushAllNotices } from './triggers';

let maya: Person, studio: Person;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor('Maya', { photoUrl: `${JPEG_PREFIX}FACE` }), await addStudio()];
});

const recordOf = ({ id }: Person) => stored(`matching/${id}`);

it('holds no picture, and is gone with the account for good', async () => {
  expect(JSON.stringify(await recordOf(maya))).not.toContain('FACE');
  await eraseAccount(maya.id);
  await refreshMatching(maya.id);
  expect(await recordOf(maya)).toBeUndefined();
});

it('keeps her daily limit when it is derived again, and when jobs are published at once', async () => {
  const jobs = await Promise.all(
    Array.from({ length: DAILY_ALERT_LIMIT + 2 }, () => addJob(studio, block([1], ['09:00']))),
  );
  await Promise.all(jobs.slice(1).map(({ id }) => alertPublished(id)));
  await refreshMatching(maya.id);
  await alertPublished(jobs[0].id);
  expect(await noticesOf(maya)).toHaveLength(DAILY_ALERT_LIMIT);
});

it('pushes an alert once, at high priority, and not again from its notice', async () => {
  await registerDevice.run({ token: `ExponentPushToken[${maya.id}]` }, maya);
  await refreshMatching(maya.id);
  const job = await addJob(studio, block([1], ['09:00']));
  await alertPublished(job.id);
  await alertPublished(job.id);
  await pushAllNotices(maya);
  expect(await pushesTo(maya)).toMatchObject([
    { priority: 'high', data: { target: { kind: 'opening', jobId: job.id } } },
  ]);
});

it('alerts nobody across a block, in either direction, before any trigger has run', async () => {
  const hannah = await addInstructor('Hannah');
  await db.doc(`blocks/${maya.id}_${studio.id}`).set({ blockerId: maya.id, blockedId: studio.id });
  await db.doc(`blocks/${studio.id}_${hannah.id}`).set({ blockerId: studio.id, blockedId: hannah.id });
  await alertPublished((await addJob(studio, block([1], ['09:00']))).id);
  expect([await noticesOf(maya), await noticesOf(hannah)]).toEqual([[], []]);
});

it('goes through hundreds of records', async () => {
  const [record, batch] = [await recordOf(maya), db.batch()];
  for (let index = 0; index < 450; index++) batch.set(db.doc(`matching/copy${index}`), record);
  await batch.commit();
  const job = await addJob(studio, block([1], ['09:00'], 1));
  expect(await findFreeInstructors(streamingReader, job, openClasses(job, Date.now()))).toHaveLength(451);
});

it('drops her from Who is free as soon as she hides or opts out', async () => {
  const [hannah, job] = [await addInstructor('Hannah'), await addJob(studio)];
  await setVisibility.run({ visible: false }, maya);
  await saveAvailability.run(
    { edit: { base: {}, edited: { discoverable: false } }, home: CITIES.london },
    hannah,
  );
  expect((await whoIsFree.run({ jobId: job.id }, studio)).instructors).toEqual([]);
});

it('is not what a hire goes by', async () => {
  const job = await addJob(studio, block([1], ['09:00'], 1));
  await addApplication(job, maya);
  await db.doc(`availability/${maya.id}`).update({ timeOff: [only(MONDAY)] });
  expect((await whoIsFree.run({ jobId: job.id }, studio)).instructors).toMatchObject([{ free: 1 }]);
  expect(await hireInto(job, maya)).toEqual({ outcome: 'impossible', possible: [] });
});

it('refuses offensive words in what others will read, whatever the phone sent', async () => {
  const saving = (edited: object) => ({ edit: { base: {}, edited }, publish: true, photo: null });
  await expect(saveResume.run(saving({ bio: 'Fuck off' }), maya)).rejects.toThrow('badRequest');
  await expect(saveStudio.run(saving({ about: 'Que merda' }), studio)).rejects.toThrow('badRequest');
  await expect(changeJob(await addJob(studio), { title: 'Vete a la mierda' })).rejects.toThrow('badRequest');
  expect(await saveResume.run(saving({ bio: 'Pelvic floor, vulva pain and breast surgery' }), maya)).toBe(
    true,
  );
});
