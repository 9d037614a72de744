import { expect } from '@playwright/test';

import { CITIES } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { countClasses, normalize } from '@/engine/class-sets';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { closeJob } from '@/functions/src/jobs/closing';
import { block, british, classLabel, dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  changeJob,
  hireInto,
  releaseFrom,
  setAvailability,
  stored,
  storedIn,
} from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';

import { test } from './support/fixtures';
import { sendApplication } from './support/steps';

const storedOffers = async () => (await storedIn('applications')).map(({ offer }) => normalize(offer));
const onDay = (job: Job, weekday: number) => classSetOf(job).filter(({ day }) => day === weekday);

test('Apply to all sends what it lists: one Friday on a trip, and no more than the plan if she says so', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  const friday = dayOfWeek(1, 5);
  await addJob(studio, { title: 'In Lisbon', place: CITIES.lisbon, timetable: weeklyAt([5], ['10:00']) });
  await addJob(studio, { title: 'At home', startDate: MONDAY, timetable: weeklyAt([1], ['10:00']) });
  const trips = [{ from: dayOfWeek(1, 4), to: dayOfWeek(1, 7), place: CITIES.lisbon }];
  const phone = await openPhone(await addInstructor('Maya', { availability: { trips } }));

  await phone.tab('Schedule');
  await phone.tap('Fill my schedule');
  await expect(phone.cards('plan-job')).toHaveText([/At home.*Then on with no end/, /In Lisbon.*away[^T]*$/]);
  await phone.tap('Apply to all');
  await expect(phone.cards('planned-offer')).toHaveText([/1 class a week.*no end/, /You offer 1 classFri/]);
  await phone.tap(/^Carry on after/);
  const listed = Number(
    /You offer (\d+) classes/.exec(await phone.cards('planned-offer').first().innerText())[1],
  );
  await phone.tap('Send 2 applications');
  await phone.toast('Applications sent');

  const offers = (await storedOffers()).sort((a, b) => a[0].day - b[0].day);
  expect([countClasses(offers[0]), offers[1]]).toMatchObject([listed, [only(friday)]]);
});

test('she drops a weekly slot in one tap, and both sides read the dates that she takes out', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  await addJob(owner, { startDate: MONDAY, timetable: weeklyAt([2], ['06:00', '18:00']) });
  const [phone, studio] = [await openPhone(await addInstructor()), await openPhone(owner)];
  const skipped = [2, 3, 4, 5, 7].map((week) => dayOfWeek(week, 2));

  await phone.tap(/Reformer teacher/, 'Apply');
  await expect(phone.cards('slot')).toHaveText([/Tuesdays 06:00.*Fits/, /Tuesdays 18:00.*Fits/]);
  await phone.tap(
    'Tuesdays 06:00',
    'Dates of Tuesdays 18:00',
    ...skipped.map((date) => classLabel(date, '18:00')),
  );
  await phone.fill({ 'Cover note': 'Away in spring' });
  await sendApplication(phone);
  await phone.sees('Your note: Away in spring');
  await studio.tap(/^Reformer teacher/);

  for (const side of [phone, studio]) {
    await side.sees('and 1 more date');
    await side.tap('Show all dates');
    await side.sees(`no end, except ${skipped.map(british.shortDate).join(', ')})`);
  }
  expect(await storedOffers()).toMatchObject([[{ at: '18:00', to: null, except: skipped }]]);

  await studio.tap('Back', /^Notifications/);
  await studio.sees('and 2 more dates');
  await studio.tap('Show all dates');
  await studio.sees(skipped.map(british.shortDate).join(', '));
});

test('a changed offer is all that she offers, even if a colleague’s classes open again', async ({
  openPhone,
}) => {
  const [maya, hannah, owner] = [await addInstructor(), await addInstructor('Hannah'), await addStudio()];
  const job = await addJob(owner, block([3, 5], ['18:00'], 4));
  await addApplication(job, maya);
  await addHire(job, hannah, onDay(job, 3));
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];

  await phone.tap(/Reformer teacher/);
  await phone.sees(/You offer 4 classesFri.*4 classes.*someone else/);
  await phone.tap(
    'Change my offer',
    'Dates of Fridays 18:00',
    classLabel(dayOfWeek(4, 5), '18:00'),
    'Confirm offer',
  );
  await phone.sees('You offer 3 classes');
  await releaseFrom(job, hannah, classSetOf(job));

  await studio.tap(/^Reformer teacher/);
  await studio.sees('Offers 3 classes');
  await studio.tap('Hire', 'Book 3 classes');
  await phone.sees('Booked for 3 classes');
});

test('what she still offers after a hire is counted by the plan, the cap meter and Apply', async ({
  openPhone,
}) => {
  const maya = await addInstructor('Maya', { availability: { weeklyCapMinutes: 600 } });
  const job = await addJob(await addStudio(), block([1, 3], ['18:00'], 4));
  await addApplication(job, maya);
  await hireInto(job, maya, onDay(job, 1));
  const rival = await addStudio('Rival');
  await addJob(rival, { title: 'Wednesdays', ...block([3], ['18:30'], 4) });
  await addJob(rival, { title: 'Fridays', ...block([5], ['18:30'], 4) });
  const phone = await openPhone(maya);

  await phone.tap(/^Wednesdays/, 'Apply');
  await expect(phone.cards('slot')).toHaveText([/Also offered to Northlight Pilates/]);
  await phone.tap('Close', 'Back');
  await phone.tab('Schedule');
  await phone.tap('Fill my schedule');
  await expect(phone.cards('plan-job')).toHaveText([/Fridays/]);
  await phone.sees('50 min booked + 50 min offered + 50 min planned of your 10 h cap');
});

test('a new day off comes out of her offer, for both sides', async ({ openPhone }) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await addApplication(await addJob(owner, block([2], ['18:00'], 4)), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await phone.tab('Applications');
  await phone.sees('You offer 4 classes');

  await setAvailability(maya, { timeOff: [only(dayOfWeek(2, 2))] });
  await phone.sees(/You offer 3 classes.*Not free for 1 class/);
  await studio.tap(/^Reformer teacher/);
  await studio.sees(/Offers 3 classes.*Not free for 1 class/);
});

test('a job that changes under her Apply sheet is shown to her before anything is sent', async ({
  openPhone,
}) => {
  const job = await addJob(await addStudio(), { ...block([2], ['18:00'], 4), payText: '£45' });
  const phone = await openPhone(await addInstructor());
  await phone.tap(/Reformer teacher/, 'Apply');
  await phone.sees('Tuesdays 18:00');

  await changeJob(job, { timetable: weeklyAt([2], ['19:00']) });
  await phone.sees(/This job has just changed.*No longer openTue 18:00/);
  await phone.tap('Continue with the changed job');

  // This change arrives after her tap.
  await phone.page.route('**/documents:batchGet*', async (route) => {
    if (route.request().postData()?.includes('applications')) await changeJob(job, { payText: '£30' });
    await route.continue();
  });
  await phone.tap('Send application');
  await phone.toast('so nothing was sent');
  await phone.sees('Pay: £30 (was £45).');
  await phone.tap('Continue with the changed job');
  await sendApplication(phone);
  expect(await storedOffers()).toMatchObject([[{ at: '19:00' }]]);
});

test('a job that closes under her Apply sheet says so, with no Retry', async ({ openPhone }) => {
  const owner = await addStudio();
  const job = await addJob(owner, block([2], ['18:00'], 4));
  const phone = await openPhone(await addInstructor());
  await phone.tap(/Reformer teacher/, 'Apply');
  await phone.page.route('**/documents:batchGet*', async (route) => {
    if (route.request().postData()?.includes('applications')) await closeJob.run({ jobId: job.id }, owner);
    await route.continue();
  });

  await phone.tap('Send application');
  await phone.toast('This job is closed.');
  await expect(phone.control('Send application')).toBeDisabled();
  await expect(phone.control('Retry')).toHaveCount(0);
});

test('a class elsewhere on one day of a trip is not booked over', async ({ openPhone }) => {
  const trips = [{ ...weeksFrom(MONDAY, 1), place: CITIES.basel }];
  const [maya, owner] = [await addInstructor('Maya', { availability: { trips } }), await addStudio()];
  await addApplication(await addJob(owner, { ...block([2], ['09:30'], 1), place: CITIES.basel }), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];

  await phone.tab('Schedule');
  await phone.tap('Availability', 'Add classes');
  await phone.sees('Weekly ones pause during time off and trips');
  await phone.tap('One day');
  await phone.fill({ Date: dayOfWeek(1, 2) });
  await phone.tap('Save');
  await expect.poll(async () => (await stored(`availability/${maya.id}`)).commitments).toHaveLength(1);

  await studio.tap(/^Reformer teacher/, 'Hire');
  await studio.sees('Cannot be booked until they change their offer.');
});
