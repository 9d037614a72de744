import { expect } from '@playwright/test';

import { readJob } from '@/dev/sample/documents';
import { countClasses } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { db } from '@/functions/src/database';
import { closeJob } from '@/functions/src/jobs/closing';
import { block, british, classLabel, dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import {
  addHire,
  addInstructor,
  addJob,
  addNotices,
  addStudio,
  releaseFrom,
  storedIn,
} from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';

import { test } from './support/fixtures';
import { Phone } from './support/phone';
import { pickCalendarDate, publishJob, sendApplication } from './support/steps';

async function openClassOn(phone: Phone, date: string) {
  await pickCalendarDate(phone, date);
  await phone.cards('day-entry').click();
}

test('a booked class has its own page, for both sides, from which she gives it up', async ({ openPhone }) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await addHire(await addJob(owner, { ...block([2], ['18:00'], 3), payText: '£45' }), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  const date = dayOfWeek(2, 2);

  await phone.tab('Schedule');
  await studio.tap('Cover calendar');
  for (const [side, other] of [
    [phone, owner],
    [studio, maya],
  ] as const) {
    await openClassOn(side, date);
    await side.sees(new RegExp(`${british.longDay(date)}18:00–18:50.*Booked.*London.*£45.*${other.name}`));
    await side.tap('Message');
    await side.sees(new RegExp(`${other.name}.*No messages yet`));
    await side.tap('Back');
  }

  await phone.tap('I can’t teach this', 'Release 1 class');
  await phone.sees('You are not booked for this class');
  await studio.sees(/Needs cover.*Who is free/);
  await phone.tap(/^Reformer teacher/);
  await phone.sees(new RegExp(`Booked for 2 classes.*except ${british.shortDate(date)}`));
});

test('a day off taken offline over a booking stays in view until she releases it', async ({ openPhone }) => {
  const [maya, owner] = [await addInstructor('Maya'), await addStudio()];
  await addHire(await addJob(owner, block([2], ['18:00'], 4)), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await phone.tab('Schedule');
  await pickCalendarDate(phone, dayOfWeek(1, 2));
  await expect.poll(phone.stored).toContain('instructorName');

  await phone.setOffline(true);
  await phone.tap('Take this day off', 'Settle');
  await expect(phone.control('Release 1 class')).toBeDisabled();
  await phone.restart();
  await phone.sees('You are still booked for 1 class');

  await phone.setOffline(false);
  await phone.tap('Settle', 'Release 1 class');
  await expect(phone.front).not.toContainText(/still booked/i);
  await studio.tap(/^Notifications/);
  await studio.sees(`Maya can’t teach ${classLabel(dayOfWeek(1, 2), '18:00')}.`);
});

test('staying booked under a class elsewhere settles it on every phone, until the next conflict', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  const job = await addJob(await addStudio(), block([2], ['18:00'], 4));
  await addHire(job, maya);
  const [phone, tablet] = [await openPhone(maya), await openPhone(maya)];

  await phone.tab('Schedule');
  await phone.tap('Availability', 'Add classes', 'Tue');
  await phone.fill({ 'Class 1 starts': '18:30' });
  await phone.tap('Save');
  await tablet.sees('You are still booked for 4 classes');
  await phone.tap('Settle', 'Stay booked');
  await expect(tablet.front).not.toContainText('still booked');

  await phone.tap('Add time off');
  await phone.fill({ 'First day': MONDAY, 'Last day': dayOfWeek(1, 7) });
  await phone.tap('Save');
  await phone.sees('You are still booked for 1 class');
  expect(countClasses((await readJob(job.id)).taken)).toBe(4);
});

test('a job posted again leaves out what its two teachers have', async ({ openPhone }) => {
  const owner = await addStudio();
  const job = await addJob(owner, block([1, 3], ['18:00'], 4));
  const [mondays, wednesdays] = classSetOf(job);
  await addHire(job, await addInstructor('Hannah'), [mondays]);
  await addHire(job, await addInstructor('Priya'), within([wednesdays], weeksFrom(dayOfWeek(2, 1), 2)));
  const [phone, studio] = [await openPhone(await addInstructor()), await openPhone(owner)];

  await studio.tap(/^Reformer teacher/, 'Edit job', 'Close job', 'Close job');
  await studio.cards('job-card', 'Closed').click();
  await studio.tap('Manage job', 'Post again');
  await studio.sees('Leaves out 2 classes');
  await publishJob(studio);
  await phone.tap(/Fits 2 of 2/, 'Apply');
  await sendApplication(phone);
  await studio.tap(/1 new/, 'Hire', 'Book 2 classes');
  await studio.sees('2 of 2 covered');

  const booked = (await storedIn('bookings')).map(({ classes }) => classes);
  expect([booked.map(countClasses).sort(), countClasses(booked.flat())]).toEqual([[2, 2, 4], 8]);
});

test('a class released from a closed job needs cover, under any number of notices, until it has it', async ({
  openPhone,
}) => {
  const [maya, hannah, owner] = [await addInstructor(), await addInstructor('Hannah'), await addStudio()];
  const job = await addJob(owner, block([2], ['18:00'], 4));
  const date = dayOfWeek(2, 2);
  await addHire(job, maya);
  await closeJob.run({ jobId: job.id }, owner);
  await db.doc(`settings/${owner.id}`).set({ coverStartsByItself: false });
  await releaseFrom(job, maya, within(classSetOf(job), only(date)));
  await addNotices(owner, job, 24);
  const [phone, studio] = [await openPhone(hannah), await openPhone(owner)];

  await studio.tap('Closed', /Needs cover/);
  await studio.sees('Released and without an instructor: 1 class');
  await studio.tap('Back', 'Cover calendar');
  await openClassOn(studio, date);
  await studio.tap('Post a temporary job');
  await publishJob(studio);
  await phone.tap(/Fits 1 of 1/, 'Apply');
  await sendApplication(phone);
  await studio.tap(/1 new/, 'Hire', 'Book 1 class', 'Back', 'Closed');

  await expect(studio.cards('job-card', 'Closed')).not.toContainText('Needs cover');
  await studio.tap('Cover calendar');
  await pickCalendarDate(studio, date);
  await expect(studio.cards('day-entry')).toHaveText([/Booked.*Hannah/]);
});
