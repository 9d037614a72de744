import { expect } from '@playwright/test';

import { withoutTriggers } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CLOSED } from '@/features/jobs/job.logic';
import { db } from '@/functions/src/database';
import { block, classLabel, dayOfWeek, MONDAY } from '@/tests/support/dates';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  freshId,
  noticesOf,
  storedIn,
} from '@/tests/support/world';

import { test } from './support/fixtures';
import { pickCalendarDate, publishJob, sendApplication, startJob, swipeRight } from './support/steps';

test('from two sign-ups to Hired, through the screens alone', async ({ openPhone }) => {
  const [studio, phone] = [await openPhone(), await openPhone()];
  await studio.signUp(`${freshId('studio')}@example.com`, 'Studio');
  await studio.fill({ 'Studio name': 'Isar Pilates' });
  await studio.pickCity('City', 'munchen', 'Munich');
  await studio.tap('Save profile');
  await startJob(studio, 'Cover tomorrow', 'Temporary');
  await studio.tap('One day');
  await studio.fill({ 'Class 1 starts': '07:00' });
  await studio.control('Publish').dblclick();
  await expect(studio.cards('job-card')).toHaveText([/0 of 1 covered/]);

  await phone.signUp(`${freshId('lena')}@example.com`, 'Instructor');
  await phone.fill({ Name: 'Lena Vogt', Headline: 'Reformer teacher' });
  await phone.pickCity('Home city', 'München', 'Munich');
  await phone.tap('Reformer', 'Temporary', 'Publish');
  await phone.cards('job-card', 'Cover tomorrow').click();
  await phone.tap('Apply');
  await phone.control('Send application').dblclick();

  await studio.cards('job-card', '1 new').click();
  await swipeRight(studio, studio.cards('applicant-card', 'Lena Vogt'));
  await studio.tap('Shortlisted 1', 'Interview', 'Interview 1');
  await swipeRight(studio, studio.cards('applicant-card', 'Lena Vogt'));
  await studio.tap('Book 1 class');
  await studio.sees('1 of 1 covered');
  await phone.sees('Booked for 1 class');
  expect([await storedIn('jobs'), await storedIn('applications')]).toMatchObject([
    [{ listed: false }],
    [{ stage: 'hired' }],
  ]);
});

test('two instructors split a 32-class block, and one takes over a date that the other releases', async ({
  openPhone,
}) => {
  const [maya, hannah] = [
    await openPhone(await addInstructor()),
    await openPhone(await addInstructor('Hannah')),
  ];
  const studio = await openPhone(await addStudio());
  await startJob(studio, 'Leave cover', 'Temporary');
  await studio.tap('Every week');
  await studio.fill({ 'Start date': MONDAY, 'Class 1 starts': '18:00' });
  await studio.tap('8 weeks', 'Tue', 'Thu', 'Add a class time');
  await studio.sees('32 classes');
  await publishJob(studio);

  await studio.cards('job-card').click();
  await studio.tap('Who is free');
  await expect(studio.cards('free-instructor', 'Free for 32 of 32')).toHaveCount(2);
  for (const [name, phone, otherDays] of [
    ['Maya', maya, 'Thursdays'],
    ['Hannah', hannah, 'Tuesdays'],
  ] as const) {
    await studio.control('Invite to apply', studio.cards('free-instructor', name)).click();
    await phone.tab('Applications');
    await phone.sees('invited you to apply');
    await phone.tap(/^Leave cover/, 'Apply', `${otherDays} 18:00`, `${otherDays} 19:00`);
    await sendApplication(phone);
    await expect(studio.cards('free-instructor', name)).toContainText('Applied');
  }

  await studio.tap('Back');
  for (const name of ['Maya', 'Hannah']) {
    await studio.control('Hire', studio.cards('applicant-card', name)).click();
    await studio.tap('Book 16 classes');
  }
  await studio.sees('32 of 32 covered');

  const date = dayOfWeek(2, 2);
  const itsClasses = ['18:00', '19:00'].map((at) => classLabel(date, at));
  await maya.tap(
    'Release classes',
    'Dates of Tuesdays 18:00',
    'Dates of Tuesdays 19:00',
    ...itsClasses,
    'Release 2 classes',
  );
  await studio.sees('30 of 32 covered');
  await maya.tap('Back');
  await maya.tab('Schedule');
  await pickCalendarDate(maya, date);
  // They are open, but not offered back to her.
  await maya.loaded();
  await maya.sees('No classes on this day');

  await hannah.tap('Change my offer', ...itsClasses, 'Confirm offer');
  await studio.tap('Hired 2', 'Book more classes', 'Book 2 classes');
  await studio.sees('32 of 32 covered');
  await hannah.sees('Booked for 18 classes');
  expect(await storedIn('applications')).toHaveLength(2);

  await studio.tap('Back', 'Cover calendar');
  await pickCalendarDate(studio, date);
  await expect(studio.cards('day-entry')).toHaveText([/Booked.*Hannah/]);
});

test('a hire that has become impossible books nothing, and shows what is left', async ({ openPhone }) => {
  const [maya, owner] = [await addInstructor('Maya', { visible: false }), await addStudio()];
  const job = await addJob(owner, block([2], ['18:00'], 4));
  await addApplication(job, maya);
  const studio = await openPhone(owner);
  await studio.cards('job-card').click();
  await studio.control('Hire', studio.cards('applicant-card', 'Maya')).click();
  await studio.sees('Selected: 4 classes');

  await studio.page.route('**/api', async (route) => {
    if (route.request().postData()?.includes('"hire"'))
      await addHire(await addJob(await addStudio('Rival'), block([2], ['18:00'], 1)), maya);
    await route.continue();
  });
  await studio.tap('Book 4 classes');
  await studio.toast('nothing was booked');
  expect((await readJob(job.id)).taken).toEqual([]);
  await studio.tap('Book 3 classes');
  await studio.sees('3 of 4 covered');
});

test('a job goes from draft to published, edited, closed and posted again', async ({ openPhone }) => {
  const maya = await addInstructor();
  const studio = await openPhone(await addStudio());
  await startJob(studio, 'Weekend teacher', 'Permanent');
  await studio.tap('Every week', 'Sat', 'Save draft');
  await studio.cards('job-card', 'Draft').click();
  await publishJob(studio);

  const phone = await openPhone(maya);
  await phone.tap('Notifications, 1 new', /fit your schedule/, 'Apply');
  await sendApplication(phone);
  await studio.cards('job-card', '1 new').click();
  await studio.tap('Edit job');
  await studio.fill({ 'Pay in words': '£45 per class' });
  await studio.tap('Save changes');
  await phone.sees('£45 per class');
  await phone.tap('Withdraw', 'Withdraw');
  await phone.sees('Withdrawn');

  await studio.cards('job-card', 'No applicants yet').click();
  await studio.tap('Edit job', 'Close job', 'Close job');
  await phone.sees('Closed');
  await studio.cards('job-card', 'Closed').click();
  await studio.tap('Manage job', 'Post again');
  await publishJob(studio);
  await expect
    .poll(() => noticesOf(maya))
    .toEqual(
      ['fit your schedule', 'Pay: £45 per class', 'fit your schedule'].map((words) =>
        expect.stringContaining(words),
      ),
    );
});

test('a paid purchase outlasts a server outage, closing the app and closing the job', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  const first = await addJob(owner, { title: 'First job' });
  await addJob(owner, { title: 'Second job' });
  const studio = await openPhone(owner);
  await studio.page.context().route('**/api', (route) => route.abort());
  await studio.cards('job-card', 'First job').click();
  await studio.tap('Manage job', 'Feature this job', /^Feature this job/, 'Buy');
  await studio.sees('Paid, and waiting to be verified');
  await db.doc(`jobs/${first.id}`).update(CLOSED);
  await studio.restart();
  await studio.page.context().unrouteAll();

  await studio.cards('job-card', 'Second job').click();
  await studio.tap('Manage job', 'Feature this job', 'Use my saved purchase');
  await studio.sees('Featured until');
});

test('moving one of sixty applicants asks the server about none of those on screen again', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  const job = await addJob(owner, block([2], ['18:00']));
  await withoutTriggers(() =>
    Promise.all(
      Array.from({ length: 60 }, async (_, index) =>
        addApplication(job, await addInstructor(`Teacher ${index}`)),
      ),
    ),
  );
  const studio = await openPhone(owner);
  const reviews: string[][] = [];
  studio.page.on('request', (request) => {
    if (request.postData()?.includes('reviewOffers'))
      reviews.push(request.postDataJSON().data.input.instructorIds);
  });
  await studio.cards('job-card').click();
  await studio.sees('can be booked now');
  await studio.tapFirst('Shortlist');
  await studio.control('New 59').waitFor();
  // Cards far down the list may be drawn twice, as the list measures itself.
  const [onScreen, ...later] = reviews;
  expect(onScreen.length).toBeGreaterThan(1);
  expect(later.flat().filter((id) => onScreen.includes(id))).toEqual([]);
});
