import { expect } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';

import { SAMPLE_PASSWORD } from '@/dev/sample/people';
import { JPEG_PREFIX } from '@/features/profiles/photo.collection';
import { addInstructor, addMessage, addStudio, pushesTo, stored, storedIn } from '@/tests/support/world';

import { test } from './support/fixtures';
import { openThread } from './support/steps';

test('signing in forgives case and spaces, keeps the form after a refusal, and survives a restart', async ({
  openPhone,
}) => {
  const typed = ` ${(await addInstructor()).email.toUpperCase()} `;
  const phone = await openPhone();
  await phone.tap('Sign in');
  await phone.fill({ 'E-mail address': typed, Password: 'wrong password' });
  await phone.tap('Sign in');
  await phone.sees('The e-mail address or password is wrong.');
  await phone.tap('Forgot your password?', 'Send reset link');
  await phone.sees(`If ${typed.trim().toLowerCase()} has an account`);
  await phone.tap('Back');
  await phone.fill({ Password: SAMPLE_PASSWORD });
  await phone.tap('Sign in');
  await phone.sees('No jobs match');
  await phone.restart();
  await phone.sees('No jobs match');
});

test('an unfinished résumé edit survives going offline and closing the app, and leaves the published one alone', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  const phone = await openPhone(maya);
  await phone.tab('Profile');
  await phone.tap('Edit résumé');
  await expect.poll(phone.stored).toContain('Reformer and mat teacher');
  await phone.setOffline(true);
  await phone.fill({ Headline: '', Bio: 'Half a thought' });
  await expect(phone.control('Publish changes')).toBeDisabled();
  await phone.restart();
  await phone.tab('Profile');
  await phone.tap('Edit résumé');
  await expect(phone.field('Bio')).toHaveValue('Half a thought');

  await phone.setOffline(false);
  await phone.tap('Save draft');
  await phone.toast('Draft saved');
  expect(await stored(`resumes/${maya.id}`)).toMatchObject({
    status: 'published',
    headline: 'Reformer and mat teacher',
  });
});

test('a large photo is stored as a JPEG of 1080 pixels', async ({ openPhone }) => {
  const maya = await addInstructor();
  const phone = await openPhone(maya, { deviceScaleFactor: 3 });
  await phone.tab('Profile');
  await phone.tap('Edit résumé');
  const buffer = await phone.page.screenshot({ type: 'jpeg' });
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Add photo')]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(phone.control('Remove picture')).toBeVisible();
  await phone.tap('Publish changes');
  await phone.toast('Résumé published');

  const { image } = (await stored(`photos/${maya.id}`))!;
  const height = await phone.page.evaluate(
    async (url) => (await createImageBitmap(await (await fetch(url)).blob())).height,
    image,
  );
  expect([image.startsWith(JPEG_PREFIX), height]).toEqual([true, 1080]);
});

test('signing out warns of unsent work, leaves nothing behind, and takes the pushes away', async ({
  openPhone,
}) => {
  const [maya, hannah, studio] = [await addInstructor(), await addInstructor('Hannah'), await addStudio()];
  await addMessage(maya, studio, 'A private word');
  const phone = await openPhone(maya);
  await expect.poll(() => storedIn('pushTokens')).toMatchObject([{ userId: maya.id }]);
  await openThread(phone);
  await phone.setOffline(true);
  await phone.say('A private afterthought');
  await phone.tap('Back');
  await phone.tab('Profile');
  await phone.tap('Sign out');
  await phone.sees('1 unsent message');
  await phone.tap('Sign out anyway');
  await phone.sees('Pilates work that fits your week');
  await phone.setOffline(false);
  await expect.poll(() => storedIn('pushTokens')).toEqual([]);

  await phone.signIn(hannah.email);
  await expect.poll(() => storedIn('pushTokens')).toMatchObject([{ userId: hannah.id }]);
  await addMessage(studio, maya);
  await addMessage(studio, hannah);
  await expect.poll(() => pushesTo(hannah)).toHaveLength(1);
  expect(await pushesTo(maya)).toEqual([]);
  expect(await phone.stored()).not.toMatch(new RegExp(`${maya.id}|A private`));
});

test('a phone that was offline when its account was deleted forgets the saved lists', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  const phone = await openPhone(maya);
  await expect.poll(phone.stored).toContain(maya.name);
  await phone.page.goto('about:blank');
  await getAuth().deleteUser(maya.id);
  await phone.page.goto('/');
  await phone.sees('Pilates work that fits your week');
  await expect.poll(phone.stored).not.toContain(maya.name);
});

test('a website of javascript: is neither saved nor offered as a link', async ({ openPhone }) => {
  const owner = await addStudio('Northlight Pilates', {
    website: 'javascript:alert(1)',
    about: 'Eight reformers',
  });
  const phone = await openPhone(await addInstructor());
  await phone.tap('Studios', /Northlight/);
  await phone.sees('Eight reformers');
  await expect(phone.control(/javascript/)).toHaveCount(0);

  const studio = await openPhone(owner);
  await studio.tab('Profile');
  await studio.tap('Edit studio profile', 'Save profile');
  await studio.sees('Enter a web address');
});
