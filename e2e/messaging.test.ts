import { expect } from '@playwright/test';

import { withoutTriggers } from '@/dev/local/emulator-data';
import { threadIdOf } from '@/features/messaging/message.logic';
import { registerDevice } from '@/functions/src/notifications/devices';
import { addInstructor, addMessage, addStudio, pushesTo, storedIn, unreadOf } from '@/tests/support/world';
import { MINUTE } from '@/utils/dates';

import { iconBadge, test } from './support/fixtures';
import { openThread } from './support/steps';

test('a first message, sent offline before closing the app, makes one thread, one message, one unread and one push', async ({
  openPhone,
}) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  await registerDevice.run({ token: 'ExponentPushToken[studio]' }, studio);
  const phone = await openPhone(maya);
  await phone.tap('Studios', /Northlight/);
  await phone.sees('Open jobs');
  await expect.poll(phone.stored).toContain('Northlight');
  await phone.setOffline(true);
  await phone.tap('Message');
  await phone.say('<b>Hello</b> 🤸');
  await phone.restart();
  expect(await storedIn('threads')).toEqual([]);
  await phone.setOffline(false);

  await expect.poll(() => pushesTo(studio)).toMatchObject([{ body: '<b>Hello</b> 🤸' }]);
  await openThread(phone, 'Northlight');
  await expect(phone.cards('message')).toHaveText([/^<b>Hello<\/b> 🤸\d/]);
  expect([
    (await storedIn('threads')).length,
    await unreadOf(studio),
    (await pushesTo(studio)).length,
  ]).toEqual([1, 1, 1]);
});

for (const minutes of [-5, 5]) {
  test(`a phone clock ${minutes} minutes off leaves the counts right`, async ({ openPhone }) => {
    const [maya, studio] = [await addInstructor(), await addStudio()];
    await addMessage(studio, maya);
    const phone = await openPhone(maya, { clockError: minutes * MINUTE });
    await iconBadge(phone).toBe(1);
    await openThread(phone);
    await expect.poll(() => unreadOf(maya)).toBe(0);
    await phone.say('Thanks');
    await phone.tap('Back');
    await addMessage(studio, maya);
    await iconBadge(phone).toBe(1);
    await expect.poll(() => unreadOf(studio)).toBe(1);
  });
}

test('a message that arrives while "Mark read" waits offline stays unread', async ({ openPhone }) => {
  const [maya, studio] = [await addInstructor(), await addStudio()];
  await addMessage(studio, maya, 'Seen');
  const phone = await openPhone(maya);
  await phone.tab('Messages');
  await phone.sees('Seen');
  await iconBadge(phone).toBe(1);
  await phone.setOffline(true);
  await phone.cards('thread-row').click({ delay: 900 });
  await phone.tap('Mark read');
  await iconBadge(phone).toBe(0);

  await addMessage(studio, maya, 'Unseen');
  await expect.poll(() => unreadOf(maya)).toBe(2);
  await phone.setOffline(false);
  await expect.poll(() => unreadOf(maya)).toBe(1);
  await iconBadge(phone).toBe(1);
});

test('a studio finds an instructor by certification, and pages back through their thread', async ({
  openPhone,
}) => {
  const maya = await addInstructor('Maya', {
    certifications: [{ name: 'Reformer', body: 'STOTT PILATES®', year: 2020 }],
  });
  const [owner] = [await addStudio(), await addInstructor('Hannah')];
  const threadId = threadIdOf(maya.id, owner.id);
  await withoutTriggers(async () => {
    for (let line = 1; line <= 45; line++) await addMessage(maya, owner, `Line ${line}.`);
  });
  const studio = await openPhone(owner);
  await studio.tab('Talent');
  await studio.tap(/^Filters/);
  await studio.fill({ Certification: 'stott' });
  await studio.tap('Show results');
  await expect(studio.cards('talent-card')).toHaveText([/Maya/]);
  await studio.tap(/^Maya/, 'Message');
  await expect(async () => {
    await studio.cards('message').last().scrollIntoViewIfNeeded();
    expect(await studio.cards('message', 'Line 1.').count()).toBe(1);
  }).toPass();

  await studio.control('Line 1.').click({ delay: 900 });
  await studio.fill({ 'What is wrong?': 'Spam' });
  await studio.tap('Send report');
  await expect
    .poll(() => storedIn('reports'))
    .toMatchObject([{ targetId: expect.stringContaining(threadId) }]);
});
