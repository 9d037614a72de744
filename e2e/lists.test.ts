import { expect } from '@playwright/test';

import { withoutTriggers } from '@/dev/local/emulator-data';
import { jobRecord } from '@/dev/sample/records';
import { db } from '@/functions/src/database';
import { block, dayOfWeek } from '@/tests/support/dates';
import { addApplication, addInstructor, addJob, addStudio } from '@/tests/support/world';
import { MINUTE } from '@/utils/dates';

import { test } from './support/fixtures';
import { pickCalendarDate } from './support/steps';

test('after a cold start offline, the last lists and the calendar show, and applying is disabled', async ({
  openPhone,
}) => {
  await addJob(await addStudio(), { title: 'Noon class', ...block([2], ['12:00']) });
  const phone = await openPhone(await addInstructor());
  await phone.sees('Noon class');
  await phone.tab('Schedule');
  await pickCalendarDate(phone, dayOfWeek(1, 2));
  await phone.sees('Noon class');
  await phone.tab('Messages');
  await expect.poll(phone.stored).toContain('lastMessageAt');
  await phone.setOffline(true);
  await phone.restart();

  await phone.sees(/Offline.*Noon class.*Fits 8 of 8/);
  await phone.tab('Schedule');
  await pickCalendarDate(phone, dayOfWeek(1, 2));
  await phone.cards('day-entry', 'Noon class').click();
  await phone.sees('Applying needs a connection.');
  await expect(phone.control('Apply')).toBeDisabled();
  await phone.setOffline(false);
  await expect(phone.control('Apply')).toBeEnabled();
});

test('when the server does not answer, a seen list paints from the device and an unseen one offers Retry', async ({
  openPhone,
}) => {
  await addJob(await addStudio(), { title: 'Seen before' });
  const phone = await openPhone(await addInstructor());
  await expect.poll(phone.stored).toContain('Seen before');
  await phone.page.context().route(/google\.firestore/, (route) => route.abort());
  await phone.restart();
  await phone.sees('Seen before');
  await phone.tap('Studios');
  await phone.sees('The server could not be reached');
  await phone.page.context().unrouteAll();
  await phone.tap('Retry');
  await phone.sees('Northlight Pilates');
});

test('Jobs pages to its end in order, draws only what is near the screen, and skips a malformed job', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  const changes = {
    5: { featured: true, featuredUntil: new Date(Date.now() - MINUTE) },
    69: { zone: 'Nowhere' },
  };
  await withoutTriggers(async () => {
    for (let number = 1; number <= 70; number++)
      await db
        .collection('jobs')
        .add({ ...jobRecord(studio, { title: `Job ${number}.` }), ...changes[number] });
  });
  const phone = await openPhone(await addInstructor(), {
    permissions: ['geolocation'],
    geolocation: { latitude: 51.6, longitude: -0.126 },
  });
  await phone.sees('Distances from your location');
  await expect(phone.cards('job-card').first()).toHaveText(/Job 70\..*10 km/);
  await expect(phone.cards('job-card').nth(1)).toContainText('Job 68.');
  await expect(async () => {
    await phone.cards('job-card').last().scrollIntoViewIfNeeded();
    expect(await phone.cards('job-card').last().innerText()).toContain('Job 1.');
  }).toPass({ intervals: [100] });
  await expect(phone.cards('job-card', 'Job 5.')).not.toContainText('Featured');
  expect(await phone.cards('job-card').count()).toBeLessThan(45);
});

test('Who is free says who has applied or been invited, on every page', async ({ openPhone }) => {
  const owner = await addStudio();
  const job = await addJob(owner, block([2], ['18:00'], 3));
  await withoutTriggers(async () => {
    for (let place = 1; place <= 23; place++) {
      const instructor = await addInstructor(`Teacher ${place}.`, { yearsTeaching: 30 - place });
      if (place === 2 || place === 22) await addApplication(job, instructor);
    }
  });
  const studio = await openPhone(owner);
  const card = (place: number) => studio.cards('free-instructor', `Teacher ${place}.`);
  const invite = (place: number) => card(place).getByRole('button', { name: 'Invite' });

  await studio.tap(/^Reformer teacher/, 'Who is free');
  await expect(card(2)).toContainText('Applied');
  await invite(1).click();
  await expect(card(1)).toContainText('Invited');
  await expect(invite(3)).toBeVisible();

  await expect(async () => {
    await studio.cards('free-instructor').last().scrollIntoViewIfNeeded();
    expect(await card(23).count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect(card(22)).toContainText('Applied');
  await invite(23).click();
  await expect(card(23)).toContainText('Invited');
  await expect(invite(21)).toBeVisible();
});
