import { expect } from '@playwright/test';

import { SITE_LIMITS } from '@/features/profiles/site.logic';
import { text } from '@/localization';
import { JOB_SIZES } from '@/tests/support/dates';
import { addInstructor, addJob, addStudio } from '@/tests/support/world';

import { test } from './support/fixtures';
import { redrawsPerKey, watchRedraws } from './support/redraws';

test('a key redraws its own field, and neither the rest of the form nor the list behind it', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  await addJob(owner, JOB_SIZES.largest);
  const [studio, phone] = [await openPhone(owner), await openPhone(await addInstructor())];
  await watchRedraws(studio);
  await watchRedraws(phone);

  await studio.tap(/^Reformer teacher/, 'Edit job');
  await phone.tab('Profile');
  await phone.tap('Edit résumé');

  // The field, its frames and the buttons are about 40 components. Each whole form is over 150.
  for (const count of [await redrawsPerKey(studio, 'Description'), await redrawsPerKey(phone, 'Bio')]) {
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThan(50);
  }
});

test('a refused sheet shows the field and its error in the room that a keyboard leaves', async ({
  openPhone,
}) => {
  const studio = await openPhone(await addStudio());
  await studio.tab('Profile');
  await studio.tap(text.profile.editStudio, text.sites.add);
  await studio.fill({ 'Site name': 'Uxbridge', 'Arrival notes': 'x'.repeat(SITE_LIMITS.arrivalNotes + 1) });
  await studio.pickCity('City', 'London');
  await studio.page.setViewportSize({ width: 360, height: 360 });

  await studio.tap('Done');
  await expect(studio.front.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(studio.field('Arrival notes')).toBeInViewport({ ratio: 0.3 });
});

test('a timetable with no day says so beside the days', async ({ openPhone }) => {
  const phone = await openPhone(await addInstructor());
  await phone.tab('Schedule');
  await phone.tap(text.availability.title, text.availability.addCommitment);
  await phone.page.setViewportSize({ width: 360, height: 360 });

  await phone.tap('Save');
  await expect(phone.front.getByRole('alert')).toHaveText('Choose at least one day.');
  await expect(phone.front.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(phone.front.getByRole('checkbox', { name: 'Mon' })).toBeInViewport({ ratio: 1 });
});
