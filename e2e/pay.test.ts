import { expect } from '@playwright/test';

import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { block, british, classLabel, MONDAY } from '@/tests/support/dates';
import { pounds } from '@/tests/support/jobs';
import { addApplication, addInstructor, addJob, addStudio, hireInto, storedIn } from '@/tests/support/world';
import { addMonths, dateOfDay, firstDayOn, monthOf } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { test } from './support/fixtures';

test('a plan by pay takes the better rate, leaves out what is under her minimum, and starts when she says', async ({
  openPhone,
}) => {
  const [northlight, teaser] = [await addStudio(), await addStudio('Studio Teaser')];
  await addJob(northlight, {
    title: 'Long and cheap',
    ...block([1], ['09:00', '10:00', '11:00']),
    rate: pounds(40),
  });
  await addJob(teaser, { title: 'Short and dear', ...block([1], ['09:30', '10:30']), rate: pounds(70) });
  await addJob(northlight, { title: 'Underpaid', ...block([5], ['18:00']), rate: pounds(38) });
  const phone = await openPhone(await addInstructor());
  const headline = (words: RegExp) => expect(phone.cards('plan-headline')).toHaveText(words);

  await phone.tab('Schedule');
  await phone.tap('Fill my schedule', /^From .* 8 weeks$/, '4 weeks');
  await phone.fill({ Starting: MONDAY });
  await phone.tap('Done');
  await headline(/\+4 classes a week.*About £158 a week.*16 classes/);

  await phone.tap(/^Minimum pay/);
  await phone.fill({ 'At least': '£40' });
  await phone.tap('Save', 'A set number', 'Fewer classes', 'Fewer classes', 'Fewer classes');
  await phone.sees('3 more classes a week');
  await headline(/\+3 classes a week.*About £120 a week/);

  await phone.tap('Most pay');
  await headline(/\+2 classes a week.*About £140 a week/);
  await expect(phone.cards('plan-job')).toHaveText([
    /£70 per class.*Short and dear.*Mon 09:30–10:20, 10:30–11:20/,
  ]);
  await expect(phone.cards('plan-job')).toBeInViewport({ ratio: 1 });
  await phone.tap('Apply to all', 'Send 1 application');
  await phone.toast('Applications sent');
  expect(await storedIn('applications')).toMatchObject([{ rate: pounds(70) }]);

  await phone.tab('Jobs');
  await expect(phone.cards('job-card', 'Below your minimum')).toHaveText([/Underpaid/]);
  await phone.tap('Hide underpaid');
  await expect(phone.cards('job-card')).toHaveText([/Short and dear/, /Long and cheap/]);
});

test('both statements keep the agreed rate after a cut and a release', async ({ openPhone }) => {
  const [owner, maya] = [await addStudio(), await addInstructor()];
  const month = monthOf(addMonths(dateIn('Europe/London', Date.now()), 1));
  const tuesday = (week: number) => dateOfDay(firstDayOn(2, month.from) + 7 * (week - 1));
  const dates = { startDate: tuesday(1), endDate: tuesday(4) };
  const job = await addJob(owner, { ...block([2], ['18:00']), ...dates, rate: pounds(60) });
  await addApplication(job, maya);
  await hireInto(job, maya, within(classSetOf(job), { from: tuesday(1), to: tuesday(3) }));
  const permissions = ['clipboard-read', 'clipboard-write'];
  const [phone, studio] = [await openPhone(maya, { permissions }), await openPhone(owner)];

  await studio.tap(/^Reformer teacher/, 'Edit job');
  await studio.fill({ Rate: '35' });
  await studio.sees('Booked classes keep their pay');
  await studio.tap('Save changes', /^Reformer teacher/);
  await studio.sees(
    /Agreed pay: £60 per class.*Applied at £60 per class\. Cannot be booked at £35 per class/,
  );
  await expect(studio.control('Book more classes')).toHaveCount(0);

  await phone.tap(/Reformer teacher/, 'Review the new rate');
  await phone.sees('You applied at £60 per class, and this job now pays £35 per class');
  await phone.tap('Agree and confirm offer');
  await studio.tap('Book more classes', 'Book 1 class');
  await phone.sees('Agreed pay for 1 class: £35 per class');
  await phone.tap('Release classes', /^Dates of/, classLabel(tuesday(2), '18:00'), 'Release 1 class');
  await phone.toast('Released 1 class');

  for (const [reader, other] of [
    [phone, owner],
    [studio, maya],
  ] as const) {
    await reader.tap('Back');
    await reader.tab('Profile');
    await reader.tap(/^Monthly statement/);
    await reader.sees('No classes this month');
    await reader.tap('Next month');
    await expect(reader.cards('statement-part', other.name)).toHaveText(
      /£155.*3 classes · 2 h 30 min.*2 classes at £60 per class: £120.*1 class at £35 per class: £35/,
    );
  }

  await phone.tap('Share the statement for Northlight Pilates');
  await phone.toast('Copied');
  expect(await phone.page.evaluate('navigator.clipboard.readText()')).toMatch(
    new RegExp(
      `^Maya Okafor: classes in ${british.month(month.from)}\n[^]*\nTotal: 3 classes · 2 h 30 min · £155\n`,
    ),
  );
});
