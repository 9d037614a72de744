import { expect } from '@playwright/test';

import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { serverTime } from '@/functions/src/database';
import { invite } from '@/functions/src/hiring/invite';
import { closeJob } from '@/functions/src/jobs/closing';
import { block, british, classLabel, dayOfWeek, only } from '@/tests/support/dates';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  applicationOf,
  changeJob,
  hireInto,
  moveTo,
  noticesOf,
  releaseFrom,
} from '@/tests/support/world';

import { test } from './support/fixtures';
import { Phone } from './support/phone';

test('an applicant and an invitee see a job fill, open again and close', async ({ openPhone }) => {
  const [maya, hannah, priya] = [
    await addInstructor(),
    await addInstructor('Hannah'),
    await addInstructor('Priya'),
  ];
  const owner = await addStudio();
  const job = await addJob(owner, block([2], ['18:00'], 2));
  await addApplication(job, maya);
  await invite.run({ jobId: job.id, instructorId: hannah.id }, owner);
  const [applicant, invitee] = [await openPhone(maya), await openPhone(hannah)];
  for (const phone of [applicant, invitee]) await phone.tab('Applications');

  await addHire(job, priya);
  await applicant.sees(/Job filled.*Every class of this job has an instructor/);
  await invitee.sees('takes no applications');
  await invitee.tap(/^Reformer teacher/);
  await expect(invitee.control('Apply')).toHaveCount(0);
  await invitee.tap(/View studio/);
  await invitee.sees('No open jobs right now');
  await expect.poll(() => noticesOf(hannah)).toContain('Northlight Pilates filled this job.');

  await releaseFrom(job, priya, classSetOf(job));
  await applicant.sees(/New.*You offer 2 classes/);
  await closeJob.run({ jobId: job.id }, owner);
  await applicant.sees(/Job closed.*you cannot be booked for it/);
  await expect.poll(() => noticesOf(hannah)).toContain('This job at Northlight Pilates has closed.');

  const studio = await openPhone(owner);
  await studio.tap('Closed', /^Reformer teacher/, 'Hire');
  await studio.sees('This job is closed, so no class can be booked.');
});

test('a declined applicant is asked to confirm her offer only when the studio thinks again', async ({
  openPhone,
}) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await addApplication(await addJob(owner, block([2], ['18:00'], 2)), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await phone.tap(/Reformer teacher/);

  await studio.tap(/^Reformer teacher/, 'Decline');
  await phone.sees('The studio declined your application');
  await expect(phone.control(/offer/)).toHaveCount(0);

  await studio.tap('Declined 1', 'Shortlist', 'Shortlisted 1');
  await studio.sees('until they confirm their offer');
  await phone.tap('Confirm my offer', 'Confirm offer');
  await studio.sees(/Offers 2 classes.*can be booked now/);
});

test('withdrawn, declined and hired are told apart, and a withdrawn applicant can be found', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  const job = await addJob(owner, block([2, 4], ['18:00'], 2));
  const [maya, hannah, priya] = [
    await addInstructor('Maya'),
    await addInstructor('Hannah'),
    await addInstructor('Priya'),
  ];
  await Promise.all([addApplication(job, maya), addApplication(job, hannah)]);
  await moveTo(job, hannah, 'declined');
  await addHire(job, priya, classSetOf(job).slice(0, 1));
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];

  await phone.tap(/Applied/, 'Withdraw', 'Withdraw', 'Back');
  await expect(phone.cards('job-card')).toHaveText([/Withdrawn/]);
  await studio.tap(/^Reformer teacher/, 'Withdrawn 1');
  await expect(studio.cards('applicant-card')).toHaveText([/Maya.*Withdrew/]);
  await studio.tap('Who is free');
  for (const [name, status] of Object.entries({ Maya: 'Withdrawn', Hannah: 'Declined', Priya: 'Hired' }))
    await expect(studio.cards('free-instructor', name)).toContainText(status);
});

test('each notice opens its person, class or job', async ({ openPhone }) => {
  const [maya, hannah, owner] = [
    await addInstructor('Maya'),
    await addInstructor('Hannah'),
    await addStudio(),
  ];
  const job = await addJob(owner, block([2], ['18:00'], 3));
  const week = (number: number) => within(classSetOf(job), only(dayOfWeek(number, 2)));
  const longDay = (number: number) => british.longDay(dayOfWeek(number, 2));
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  for (const side of [phone, studio]) await side.tap(/^Notifications/);

  async function leads(side: Phone, notice: string, destination: RegExp) {
    await side.cards('notice', notice).getByRole('button').first().click();
    await side.sees(destination);
    await side.tap('Back');
  }

  await leads(phone, 'You are free for 3 classes', /Fits 3 of 3/);
  await invite.run({ jobId: job.id, instructorId: maya.id }, owner);
  await leads(phone, 'invited you to apply for 3 classes', /invited you to apply\..*Fits/);

  await addApplication(job, hannah);
  await addApplication(job, maya);
  await moveTo(job, maya, 'interview');
  await leads(studio, 'Maya applied for 3 classes', /Interview.*Maya.*Offers 3 classes/);
  await leads(phone, 'moved your application to Interview', /Interview.*You offer 3 classes/);
  await applicationOf(job, hannah).update({ offer: week(3), offeredAt: serverTime });
  await leads(studio, `Hannah now offers ${classLabel(dayOfWeek(3, 2), '18:00')}`, /Hannah.*Offers 1 class/);
  await applicationOf(job, hannah).update({ stage: 'withdrawn' });
  await leads(studio, 'Hannah withdrew', /Withdrawn.*Hannah/);

  await hireInto(job, maya, week(1));
  await leads(phone, 'hired you for', new RegExp(`${longDay(1)}.*Booked.*Northlight`));
  await hireInto(job, maya, week(2));
  await leads(phone, 'also booked you for', new RegExp(`${longDay(2)}.*Booked`));
  await releaseFrom(job, maya, week(2));
  await expect(studio.cards('notice', 'Needs cover')).toHaveText([/Maya can’t teach/]);
  await leads(
    studio,
    `Maya can’t teach ${classLabel(dayOfWeek(2, 2), '18:00')}`,
    new RegExp(`${longDay(2)}.*Needs cover`),
  );
  await addHire(job, await addInstructor('Priya'), week(2));
  await expect(studio.cards('notice', 'Needs cover')).toHaveCount(0);
  await leads(studio, 'Maya can’t teach', /Booked.*Priya/);
  await releaseFrom(job, maya, week(1), owner);
  await leads(phone, 'cancelled your booking', new RegExp(`${longDay(1)}.*You are not booked`));

  await changeJob(job, { payText: '£60' });
  await leads(phone, 'Pay: £60 (was not stated)', /Your application.*£60/);
  await closeJob.run({ jobId: job.id }, owner);
  await leads(phone, 'has closed', /you cannot be booked for it/);
});
