import { expect } from '@playwright/test';

import { withoutTriggers } from '@/dev/local/emulator-data';
import {
  addBlock,
  addInstructor,
  addJob,
  addMessage,
  addNotices,
  addStudio,
  unreadOf,
} from '@/tests/support/world';

import { iconBadge, test } from './support/fixtures';
import { openThread, publishJob, startJob } from './support/steps';

test('job drafts saved offline are under Drafts, through a restart, and can be published', async ({
  openPhone,
}) => {
  const studio = await openPhone(await addStudio());
  const phone = await openPhone(await addInstructor());
  await expect.poll(studio.stored).toContain('Northlight');
  await studio.setOffline(true);
  await studio.sees('Offline');
  for (const title of ['Mornings', 'Evenings']) {
    await startJob(studio, title, 'Permanent');
    await studio.tap('Save draft');
  }
  await studio.restart();
  await studio.tap('Drafts');
  await expect(studio.cards('job-card', 'Only on this phone')).toHaveText([/Evenings/, /Mornings/]);

  await studio.setOffline(false);
  await studio.tap(/^Mornings/);
  await publishJob(studio);
  await expect(phone.cards('job-card')).toHaveText([/Mornings/]);
  await studio.tap('Drafts', /^Evenings/, 'Delete draft', 'Delete');
  await studio.sees('No drafts');
});

test('Messages shows what waits and what was refused, which she can delete after a block', async ({
  openPhone,
}) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  await addMessage(studio, maya);
  const phone = await openPhone(maya);
  await phone.tab('Messages');
  await phone.sees('Hello');
  await phone.setOffline(true);

  await phone.cards('thread-row').click();
  await expect(phone.front.getByRole('heading').first()).toHaveText('Northlight Pilates');
  await phone.say('On my way');
  await phone.tap('Back');
  await expect(phone.cards('thread-row')).toHaveText([/On my way.*Not sent yet/]);

  await addBlock(studio, maya);
  await phone.setOffline(false);
  await expect(phone.cards('thread-row')).toHaveText([/On my way.*Not sent(?! yet)/]);
  await phone.tap(/On my way/, 'Delete', 'Back');
  await phone.sees('No messages yet');
});

test('a scrolled-up thread leaves a new message unread until she goes to it', async ({ openPhone }) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  await withoutTriggers(async () => {
    for (let line = 1; line < 20; line++) await addMessage(studio, maya, `Line ${line}.`);
  });
  await addMessage(studio, maya, 'Line 20.');
  const phone = await openPhone(maya);
  await openThread(phone);
  await expect.poll(() => unreadOf(maya)).toBe(0);
  await phone.cards('message', 'Line 1.').scrollIntoViewIfNeeded();
  await phone.control('Latest').waitFor();

  await addMessage(studio, maya, 'Can you come early?');
  await iconBadge(phone).toBe(1);
  await phone.tap('1 new message');
  await expect(phone.cards('message', 'Can you come early?')).toBeInViewport();
  await expect.poll(() => unreadOf(maya)).toBe(0);
});

test('the bell counts past a page, and goes out when notices are read offline', async ({ openPhone }) => {
  const owner = await addStudio();
  await addNotices(owner, await addJob(owner), 24);
  const [studio, tablet] = [await openPhone(owner), await openPhone(owner)];
  await expect(studio.control('Notifications, 24 new')).toBeVisible();

  await studio.setOffline(true);
  await studio.tap('Notifications, 24 new', 'Back');
  await expect(studio.control('Notifications')).toBeVisible();
  await studio.setOffline(false);
  await expect(tablet.control('Notifications')).toBeVisible();
});

test('a slow save leaves the screen that she has gone on to', async ({ openPhone }) => {
  const studio = await openPhone(await addStudio());
  let letGo: () => void;
  const held = new Promise<void>((resolve) => (letGo = resolve));
  await studio.page.route('**/api', (route) => held.then(() => route.continue()));

  await startJob(studio, 'Slow job', 'Permanent');
  await studio.tap('Publish', 'Back', 'Cover calendar');
  letGo();
  await studio.toast('Job published');
  await studio.sees('Still open, soonest first');
});
