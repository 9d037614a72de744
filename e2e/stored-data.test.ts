import { expect } from '@playwright/test';

import { withoutTriggers } from '@/dev/local/emulator-data';
import { jobRecord } from '@/dev/sample/records';
import { db } from '@/functions/src/database';
import { closeJob } from '@/functions/src/jobs/closing';
import { setMinVersion } from '@/functions/src/support';
import { block } from '@/tests/support/dates';
import { addHire, addInstructor, addJob, addMessage, addStudio, stored } from '@/tests/support/world';

import { test } from './support/fixtures';
import { Phone } from './support/phone';
import { openThread } from './support/steps';

const openResume = async (phone: Phone) => {
  await phone.tab('Profile');
  await phone.tap('Edit résumé');
};

test('an old headline draft changes only the headline', async ({ openPhone }) => {
  const maya = await addInstructor();
  const [first, second] = [await openPhone(maya), await openPhone(maya)];
  await openResume(first);
  await first.fill({ Headline: 'From the first phone' });
  await first.tap('Back');

  await openResume(second);
  await second.tap('Add certification');
  await second.fill({ 'Name of certification': 'Mat', 'Awarded by': 'BASI', Year: '2020' });
  await second.tap('Save', 'Visible to studios', 'Publish changes');
  await second.toast('Résumé published');

  await first.tap('Edit résumé');
  await first.sees('BASI');
  await first.tap('Publish changes');
  await first.toast('Résumé published');
  expect(await stored(`resumes/${maya.id}`)).toMatchObject({
    headline: 'From the first phone',
    certifications: [{ body: 'BASI' }],
    visible: false,
  });
});

test('hiding acts at once, takes her out of open lists, and says so when it has to wait', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  await addJob(owner, block([2], ['18:00']));
  const [maya, studio] = [await openPhone(await addInstructor()), await openPhone(owner)];
  await studio.tab('Talent');
  await studio.sees('Maya Okafor');

  await openResume(maya);
  await maya.tap('Visible to studios');
  await studio.sees('No instructors match');
  await maya.tap('Visible to studios');
  await studio.sees('Maya Okafor');

  await studio.tab('MyJobs');
  await studio.tap(/^Reformer teacher/, 'Who is free');
  await studio.sees('Free for 8 of 8');
  await maya.setOffline(true);
  await maya.tap('Visible to studios');
  await maya.sees('Not changed yet');
  await maya.restart();
  await maya.setOffline(false);
  await studio.sees('Nobody is free yet');
});

test('the Jobs list gains new jobs and loses closed ones while it is open', async ({ openPhone }) => {
  const studio = await addStudio();
  const first = await addJob(studio, { title: 'First job' });
  const phone = await openPhone(await addInstructor());
  await phone.sees('First job');

  await addJob(studio, { title: 'Second job' });
  await closeJob.run({ jobId: first.id }, studio);
  await expect(phone.cards('job-card', /First job|Second job/)).toHaveText([/Second job/]);
});

test('what a newer build stored is kept, and is never shown as blank', async ({ openPhone }) => {
  const maya = await addInstructor();
  await db.doc(`resumes/${maya.id}`).update({ apparatus: ['mat', 'springboard'] });
  const phone = await openPhone(maya);
  await openResume(phone);
  await expect(phone.field('Name')).toHaveValue('Maya Okafor');
  await phone.tap('Tower', 'Publish changes');
  await phone.toast('Résumé published');
  expect((await stored(`resumes/${maya.id}`))?.apparatus).toEqual(['mat', 'tower', 'springboard']);

  await phone.tap('Availability');
  await db.doc(`availability/${maya.id}`).update({ 'home.zone': 'Mars/Olympus' });
  await phone.sees('This version of the app cannot open this');
  await expect(phone.control('50 km')).toHaveCount(0);
});

test('the Jobs list and the calendar say what they could not read', async ({ openPhone }) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  const booked = await addJob(studio, block([2], ['18:00']));
  await addHire(booked, maya);
  await db.doc(`bookings/${booked.id}_${maya.id}`).update({ zone: 'Mars/Olympus' });
  await db.doc('jobs/junk').set(jobRecord(studio, { endDate: '2999-01-01' }));

  const phone = await openPhone(maya);
  await phone.sees('1 entry cannot be shown');
  await phone.tab('Schedule');
  await phone.sees(/This calendar is missing 1 booking.*1 entry cannot be shown/);
});

test('a thread that was scrolled back reopens offline with its newest messages', async ({ openPhone }) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  await withoutTriggers(async () => {
    for (let number = 1; number < 42; number++) await addMessage(studio, maya, `Old ${number}.`);
  });
  await addMessage(studio, maya, 'Old 42.');
  const phone = await openPhone(maya);
  await openThread(phone);
  await expect(async () => {
    await phone.cards('message').last().scrollIntoViewIfNeeded();
    expect(await phone.cards('message').last().innerText()).toContain('Old 1.');
  }).toPass({ intervals: [100] });

  for (const words of ['New one', 'New two', 'New three']) await addMessage(studio, maya, words);
  await expect.poll(phone.stored).toContain('New three');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.restart();
  await openThread(phone);
  await phone.sees(/New three.*New two.*New one/);
});

test('below the least version the app asks to be updated, and keeps its unsent work', async ({
  openPhone,
}) => {
  const phone = await openPhone(await addInstructor());
  await openResume(phone);
  await phone.fill({ Headline: 'Half written' });

  await setMinVersion('99.0.0', null);
  await phone.sees('Update the app');
  await phone.restart();
  await phone.sees('Update the app');

  await setMinVersion('2.0.0', null);
  await openResume(phone);
  await expect(phone.field('Headline')).toHaveValue('Half written');
});
