import { expect } from '@playwright/test';

import { MAX_UNANSWERED_MESSAGES } from '@/features/messaging/message.collection';
import { block } from '@/tests/support/dates';
import {
  addApplication,
  addInstructor,
  addJob,
  addMessage,
  addStudio,
  stored,
  storedIn,
} from '@/tests/support/world';

import { test } from './support/fixtures';
import { openThread, sendReport } from './support/steps';

test('after a block her application leaves the studio’s list, and each side can still report the other', async ({
  openPhone,
}) => {
  const [instructor, owner] = [await addInstructor(), await addStudio()];
  await addApplication(await addJob(owner, block([2], ['18:00'])), instructor);
  await addMessage(instructor, owner, 'Something rude');
  const [maya, studio] = [await openPhone(instructor), await openPhone(owner)];
  await studio.tap(/^Reformer teacher/);
  await studio.sees('Offers 8 classes');

  await maya.tap(/Reformer teacher/, 'Report or block', 'Block Northlight Pilates', 'Block');
  await studio.sees('Nobody in New');

  await maya.tab('Profile');
  await maya.tap('Blocked users', 'Report this user');
  await sendReport(maya);

  await studio.tap('Back');
  await studio.tab('Messages');
  await studio.tap('Closed conversations', /Something rude/, 'Report this user');
  await sendReport(studio);

  expect(
    (await storedIn('reports')).map(({ reporterId, targetId }) => [reporterId, targetId]).sort(),
  ).toEqual([
    [instructor.id, owner.id],
    [owner.id, instructor.id],
  ]);
});

test('a 21st unanswered message says why it was not sent, and goes after an answer', async ({
  openPhone,
}) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  for (let count = 0; count < MAX_UNANSWERED_MESSAGES; count++) await addMessage(owner, maya);
  const studio = await openPhone(owner);
  await openThread(studio);
  await studio.say('One more');
  await studio.sees('You can send 20 messages before they first answer.');

  const { threadId } = await addMessage(maya, owner, 'Yes?');
  await studio.tap('Retry');
  await expect.poll(() => stored(`threads/${threadId}`)).toMatchObject({ lastText: 'One more' });
});
