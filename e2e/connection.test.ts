import { expect } from '@playwright/test';

import { block } from '@/tests/support/dates';
import { addApplication, addInstructor, addJob, addStudio, noticesOf, storedIn } from '@/tests/support/world';

import { test } from './support/fixtures';
import { loseAnswers, sendApplication, sendReport } from './support/steps';

const SERVER = /google\.firestore|\/documents:|\/api$/;

test('on Wi-Fi with no internet the app says that it is offline, and Reconnect really tries', async ({
  openPhone,
}) => {
  await addJob(await addStudio(), { title: 'Seen before' });
  const phone = await openPhone(await addInstructor());
  await expect.poll(phone.stored).toContain('Seen before');

  await phone.page.context().route(SERVER, () => {});
  await phone.restart();
  await phone.sees(/Offline.*Seen before/);

  const asked = phone.page.waitForRequest(/\/documents:/, { timeout: 2000 });
  await phone.tap('Reconnect');
  await asked;
  await phone.page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await addJob(await addStudio(), { title: 'Posted since' });
  await phone.sees('Posted since');
  await expect(phone.front).not.toContainText('Offline');
});

test('Apply, Report and Block find out that they worked when their answers are lost', async ({
  openPhone,
}) => {
  await addJob(await addStudio(), block([2], ['18:00']));
  const phone = await openPhone(await addInstructor());
  await loseAnswers(phone, '**/documents:commit*');

  await phone.tap(/Reformer teacher/, 'Apply');
  await sendApplication(phone);
  await phone.tap('Report or block', 'Report this job');
  await sendReport(phone);
  await phone.tap('Block Northlight Pilates', 'Block');
  await phone.toast('Northlight Pilates is blocked');
  expect(await storedIn('reports')).toHaveLength(1);
});

test('Hire keeps its classes in view while its answer is slow, and finds out when it is lost', async ({
  openPhone,
}) => {
  const [maya, owner] = [await addInstructor(), await addStudio()];
  await addApplication(await addJob(owner, block([2], ['18:00'])), maya);
  const studio = await openPhone(owner);
  await studio.tap(/^Reformer teacher/);
  await studio.sees('Maya Okafor');
  await studio.tap('Hire');
  await studio.sees('Book 8 classes');

  let letGo: () => void;
  const held = new Promise<void>((resolve) => (letGo = resolve));
  await studio.page.route('**/api', async (route) => {
    if (route.request().postDataJSON().data.name !== 'hire') return route.continue();
    await route.fetch();
    await held;
    await route.abort();
  });

  await studio.tap('Book 8 classes');

  for (const behindSheet of ['8 of 8 covered', 'Nobody in New'])
    await expect(studio.page.getByText(behindSheet).last()).toBeAttached();
  await studio.sees('Book 8 classes');

  letGo();
  await studio.toast('Maya Okafor is hired');
  expect((await noticesOf(maya)).filter((notice) => notice.includes('hired'))).toHaveLength(1);
});
