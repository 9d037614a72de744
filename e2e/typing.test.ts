import { expect } from '@playwright/test';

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
