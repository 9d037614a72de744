import { expect } from '@playwright/test';

import { readJob } from '@/dev/sample/documents';
import { CITIES, SAMPLE_PASSWORD } from '@/dev/sample/people';
import { CLOSED } from '@/features/jobs/job.logic';
import { dayOfWeek, MONDAY } from '@/tests/support/dates';
import {
  addApplication,
  addInstructor,
  addJob,
  addMessage,
  addStudio,
  freshId,
  pushesTo,
  stored,
  storedIn,
} from '@/tests/support/world';
import { DAY } from '@/utils/dates';

import { iconBadge, test } from './support/fixtures';
import { openThread, publishJob, sendApplication, startJob } from './support/steps';

test('acceptance 1: a new instructor sees the empty Jobs list with Reset', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signUp(`${freshId('new')}@example.com`, 'Instructor');
  await phone.tap('Back');
  await phone.sees('No jobs match these filters');
  await expect(phone.control('Reset')).toBeVisible();
});

test('acceptance 2: a résumé with no apparatus is not published', async ({ openPhone }) => {
  const maya = await addInstructor('Maya', { status: 'draft', apparatus: [] });
  const phone = await openPhone(maya);
  await phone.tab('Profile');
  await phone.tap('Edit résumé', 'Publish');
  await expect(phone.front.getByRole('alert')).toHaveText('Choose at least one.');
  await expect(phone.front.getByRole('alert')).toBeInViewport();
  expect(await stored(`resumes/${maya.id}`)).toMatchObject({ status: 'draft' });
});

test('acceptance 3: a seasonal job appears under the seasonal filter', async ({ openPhone }) => {
  const owner = await addStudio();
  await addJob(owner, { title: 'Permanent post' });
  const studio = await openPhone(owner);
  await startJob(studio, 'Summer reformer', 'Seasonal');
  await studio.fill({ 'Start date': MONDAY, 'End date': dayOfWeek(6, 5) });
  await publishJob(studio);

  const phone = await openPhone(await addInstructor());
  await expect(phone.cards('job-card')).toHaveCount(2);
  await phone.tap(/^Filters/, 'Seasonal', 'Show results');
  await expect(phone.cards('job-card')).toHaveText([/Summer reformer/]);
});

test('acceptance 4: a job that ends before it starts is rejected', async ({ openPhone }) => {
  const studio = await openPhone(await addStudio());
  await startJob(studio, 'Backwards cover', 'Temporary');
  await studio.fill({ 'Start date': dayOfWeek(2, 1), 'End date': MONDAY });
  await studio.tap('Publish');
  await studio.sees('The end date is before the start date.');
  await expect(studio.field('Title')).toHaveValue('Backwards cover');
  expect(await storedIn('jobs')).toEqual([]);
});

test('acceptance 5: a second application says "You already applied"', async ({ openPhone }) => {
  const maya = await addInstructor();
  await addJob(await addStudio());
  const [phone, tablet] = [await openPhone(maya), await openPhone(maya)];
  for (const device of [phone, tablet]) {
    await device.cards('job-card').click();
    await device.tap('Apply');
  }
  await phone.fill({ 'Cover note': 'First note' });
  await sendApplication(phone);
  await phone.sees('You already applied');
  await tablet.tap('Send application');
  await tablet.toast('You already applied');
  expect(await storedIn('applications')).toMatchObject([{ stage: 'new', note: 'First note' }]);
});

test('acceptance 6: shortlisting shows at once, with a notice and a push', async ({ openPhone }) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await addApplication(await addJob(owner), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await phone.tab('Applications');
  await expect.poll(() => storedIn('pushTokens')).toHaveLength(2);
  await studio.cards('job-card', '1 new').click();
  await studio.tap('Shortlist');

  await expect(phone.cards('application-card')).toContainText('Shortlisted');
  await phone.tap('Notifications, 1 new');
  await phone.sees('Northlight Pilates moved your application to Shortlisted.');
  await expect
    .poll(() => pushesTo(maya))
    .toMatchObject([{ body: 'Northlight Pilates moved your application to Shortlisted.' }]);
});

test('acceptance 7: Clear all badges clears the threads, the tab and the icon', async ({ openPhone }) => {
  const [maya, first, second] = [await addInstructor(), await addStudio(), await addStudio('Canal Street')];
  for (const sender of [first, first, second]) await addMessage(sender, maya);
  const phone = await openPhone(maya);
  await phone.tab('Messages');
  const badges = phone.front.getByRole('img', { name: /unread/ });
  await expect(badges).toHaveText(['1', '2']);
  await iconBadge(phone).toBe(3);

  await phone.tap('Clear all badges');
  await expect(badges).toHaveCount(0);
  await expect(phone.page.getByTestId('tab-Messages')).toHaveAccessibleName('Messages');
  await iconBadge(phone).toBe(0);
  await expect.poll(async () => (await stored(`users/${maya.id}/state/unread`))?.threads).toEqual({});
});

test('acceptance 8: a message sent offline waits, then goes exactly once', async ({ openPhone }) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  const { threadId } = await addMessage(studio, maya);
  const phone = await openPhone(maya);
  await openThread(phone);
  await phone.setOffline(true);
  await phone.say('From the tunnel');
  await expect(phone.cards('message', 'From the tunnel')).toContainText('Waiting for connection');
  await phone.setOffline(false);
  await expect(phone.cards('message', 'From the tunnel')).toHaveText([/\d\d:\d\d/]);
  expect(await storedIn(`threads/${threadId}/messages`)).toHaveLength(2);
});

test('acceptance 9: with location denied, 25 km is measured from the home city', async ({ openPhone }) => {
  const studio = await addStudio();
  await addJob(studio, {
    title: 'Across the border',
    place: { ...CITIES.basel, city: 'Lörrach', country: 'DE', lat: 47.615, lng: 7.661 },
  });
  await addJob(studio, { title: 'In London' });
  const phone = await openPhone(await addInstructor('Annika', { place: CITIES.basel }), { permissions: [] });
  await phone.tap(/^Filters/, 'Use my location');
  await phone.toast('Location is turned off');
  await phone.tap('25 km', 'Show results');
  await phone.sees('Distances from Basel');
  await expect(phone.cards('job-card')).toHaveText([/Across the border.*9\.2 km/]);
});

test('acceptance 10: a blocked instructor neither sees nor messages the studio', async ({ openPhone }) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await addJob(owner, { title: 'Northlight job' });
  await addJob(await addStudio('Canal Street'), { title: 'Another job' });
  const { threadId } = await addMessage(maya, owner);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await expect(phone.cards('job-card')).toHaveCount(2);
  await openThread(phone);
  await phone.setOffline(true);
  await phone.say('Let me in');

  await openThread(studio);
  await studio.tap('Report or block', 'Block Maya Okafor', 'Block');
  await studio.toast('is blocked');
  await phone.setOffline(false);
  await expect(phone.cards('message', 'Let me in')).toContainText('Not sent');
  await phone.sees('You can no longer message this person.');
  expect(await storedIn(`threads/${threadId}/messages`)).toHaveLength(1);
  await phone.tap('Back');
  await phone.tab('Jobs');
  await expect(phone.cards('job-card')).toHaveText([/Another job/]);

  await studio.tab('Profile');
  await studio.tap('Blocked users', 'Unblock');
  await expect(phone.cards('job-card')).toHaveCount(2);
});

test('acceptance 11: a verified purchase puts the job first for seven days', async ({ openPhone }) => {
  const owner = await addStudio();
  const older = await addJob(owner, { title: 'Older job' });
  await addJob(owner, { title: 'Newer job' });
  const studio = await openPhone(owner);
  await studio.cards('job-card', 'Older job').click();
  await studio.tap(
    'Manage job',
    'Feature this job',
    /^Feature this job/,
    'Cancel',
    /^Feature this job/,
    'Buy',
  );
  await studio.sees('Featured until');
  expect(await storedIn('purchases')).toMatchObject([{ status: 'verified', jobId: older.id }]);
  expect(((await readJob(older.id)).featuredUntil! - Date.now()) / DAY).toBeCloseTo(7);

  const phone = await openPhone(await addInstructor());
  await expect(phone.cards('job-card')).toHaveText([/Older job.*Featured/, /Newer job/]);
});

test('acceptance 12: deleting a studio closes its jobs, and threads show "Deleted user"', async ({
  openPhone,
}) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await Promise.all([addJob(owner), addJob(owner), addMessage(owner, maya)]);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await studio.tab('Profile');
  await studio.tap('Delete account');
  await studio.fill({ Password: 'not my password' });
  await studio.tap('Delete my account');
  await studio.sees('The password is wrong.');
  await studio.fill({ Password: SAMPLE_PASSWORD });
  await studio.tap('Delete my account');
  await studio.sees('Pilates work that fits your week');

  await expect.poll(() => storedIn('jobs')).toMatchObject([CLOSED, CLOSED]);
  await phone.tab('Messages');
  await expect(phone.cards('thread-row')).toContainText('Deleted user');
  expect(await studio.stored()).not.toContain(owner.id);
});
