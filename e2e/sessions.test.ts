import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';

import { localPorts, TEST_PORT_OFFSET } from '@/dev/local/addresses';
import { readJob } from '@/dev/sample/documents';
import { SAMPLE_PASSWORD } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { db } from '@/functions/src/database';
import { registerDevice } from '@/functions/src/notifications/devices';
import { setVisibility } from '@/functions/src/profiles/save-resume';
import { block } from '@/tests/support/dates';
import {
  addInstructor,
  addJob,
  addMessage,
  addStudio,
  pushesTo,
  stored,
  storedIn,
  type Person,
} from '@/tests/support/world';
import { addDays, weekdayOf } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { test } from './support/fixtures';
import { openThread, sendReport } from './support/steps';

const AUTH = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

async function resetPassword(email: string, newPassword: string) {
  const oobCode = new URL(await getAuth().generatePasswordResetLink(email)).searchParams.get('oobCode');
  const response = await fetch(`${AUTH}/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=demo`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ oobCode, newPassword }),
  });
  expect(response.ok).toBe(true);
}

test('signing in after a password reset ends the other phone’s session and its pushes', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  const lost = await openPhone(maya);
  await registerDevice.run({ token: 'ExponentPushToken[lost]' }, maya);
  // Sessions are dated to the second.
  await lost.page.waitForTimeout(1500);
  await resetPassword(maya.email, SAMPLE_PASSWORD);

  const own = await openPhone(maya);
  await lost.sees('Pilates work that fits your week');
  expect(JSON.stringify(await storedIn('pushTokens'))).not.toContain('[lost]');
  await expect(
    setVisibility.run({ visible: false }, { uid: maya.id, token: { auth_time: 1 } }),
  ).rejects.toThrow('denied');

  await own.tab('Profile');
  await own.tap('Alerts for jobs that fit');
  await expect.poll(() => stored(`matching/${maya.id}`)).toMatchObject({ wantsAlerts: false });
});

test('a phone that changes hands gets only its new user’s alerts', async ({ openPhone }) => {
  const [maya, hannah, studio] = [await addInstructor(), await addInstructor('Hannah'), await addStudio()];
  const devicesOf = async ({ id }: Person) => (await stored(`matching/${id}`))?.devices;
  const token = `ExponentPushToken[${maya.id}]`;
  await openPhone();
  await registerDevice.run({ token }, maya);
  await expect.poll(() => devicesOf(maya)).toHaveLength(1);
  await registerDevice.run({ token }, hannah);
  await expect.poll(() => Promise.all([maya, hannah].map(devicesOf))).toMatchObject([[], [{ token }]]);

  await addJob(studio, block([2], ['18:00']));
  await expect.poll(() => pushesTo(hannah)).toMatchObject([{ to: token }]);
  expect(await pushesTo(maya)).toEqual([]);
});

test('an offensive message is kept for rewording, and a report is logged without its words', async ({
  openPhone,
}) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  await addMessage(studio, maya);
  const phone = await openPhone(maya);
  await openThread(phone);
  await phone.fill({ Message: 'Fuck this' });
  await phone.tap('Send');
  await phone.sees('Leave out “fuck”, which is not allowed here.');
  await expect(phone.field('Message')).toHaveValue('Fuck this');

  await phone.tap('Report or block', 'Report this user');
  await sendReport(phone);
  const [{ id }] = (await db.collection('reports').get()).docs;
  const log = () => readFileSync(`.build/emulators-${localPorts(TEST_PORT_OFFSET).offset}.log`, 'utf8');
  await expect.poll(log).toContain(`"event":"report","reportId":"${id}"`);
  expect(log()).not.toContain('Abuse');
});

test('a purchase warns of a job that ends first, and can fail, or stay pending and finish by itself', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  const date = addDays(dateIn('Europe/London', Date.now()), 2);
  const job = await addJob(studio, {
    type: 'temporary',
    startDate: date,
    endDate: date,
    timetable: weeklyAt([weekdayOf(date)], ['18:00']),
  });
  const phone = await openPhone(studio);
  const setOutcome = (outcome: string) =>
    phone.page.evaluate(`localStorage['device/testStoreOutcome'] = '${outcome}'`);
  await phone.tap(/^Reformer teacher(?! ·)/, 'Manage job', 'Feature this job');
  await phone.sees('leaves the list before the 7 days are up');

  await setOutcome('failed');
  await phone.tap(/^Feature this job/, 'Buy');
  await phone.toast('did not go through');
  await setOutcome('pending');
  await phone.tap(/^Feature this job/, 'Buy');
  await phone.sees('waiting for your payment');
  expect([(await readJob(job.id)).featured, await storedIn('purchases')]).toEqual([false, []]);

  await setOutcome('');
  await phone.sees('Featured until');
  expect(await storedIn('purchases')).toMatchObject([{ jobId: job.id, environment: 'production' }]);
});
