import { expect } from '@playwright/test';

import { CITIES } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { block, classLabel, dayOfWeek, only } from '@/tests/support/dates';
import { addInstructor, addJob, addStudio, stored, storedIn } from '@/tests/support/world';
import { addDays, WEEKDAYS } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { test } from './support/fixtures';
import { pickCalendarDate, sendApplication } from './support/steps';

const today = dateIn('UTC', Date.now());
const NEXT_SUMMER = Number(today.slice(0, 4)) + (today.slice(5) < '06' ? 0 : 1);
const [JULY_FIRST, JULY_LAST] = [`${NEXT_SUMMER}-07-01`, `${NEXT_SUMMER}-07-31`];

test('with split shifts and two outside studios, she finds the noon class and applies', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  for (const at of ['07:30', '12:00', '14:00', '19:00'])
    await addJob(studio, { title: `Class at ${at}`, ...block([2], [at], 4) });
  const phone = await openPhone(await addInstructor('Maya', { availability: null }));
  await expect(phone.cards('job-card', 'Availability unknown')).toHaveCount(4);
  await phone.tab('Schedule');
  await phone.tap(/^Split shifts/, 'Availability');
  for (const [name, at] of [
    ['City gym', '07:00'],
    ['Dance school', '18:00'],
  ]) {
    await phone.tap('Add classes', 'Tue');
    await phone.fill({ 'Studio or client': name, 'Class 1 starts': at });
    await phone.tap('Save');
  }
  await phone.tap('Back');

  await phone.tab('Jobs');
  await expect(phone.cards('job-card')).toHaveText([
    /too little time to travel/,
    /outside your hours/,
    /Fits 4 of 4/,
    /while you are busy/,
  ]);
  await phone.tap('Fits my schedule');
  await expect(phone.cards('job-card')).toHaveText([/Class at 12:00/]);

  await phone.tab('Schedule');
  await pickCalendarDate(phone, dayOfWeek(1, 2));
  await expect(phone.cards('day-entry')).toHaveText([/City gym/, /Class at 12:00/, /Dance school/]);
  await phone.tap(
    'Week',
    /^Opening: Class at 12:00/,
    'Apply',
    'Dates of Tuesdays 12:00',
    classLabel(dayOfWeek(2, 2), '12:00'),
  );
  await sendApplication(phone);
  await phone.sees('You offer 3 classes');
  await phone.tap('Back');
  await expect(phone.control(/^Applied for: Class at 12:00/)).toBeVisible();
});

test('a July trip to Lisbon shows Lisbon’s jobs in July, and home jobs in August', async ({ openPhone }) => {
  const studio = await addStudio();
  for (const place of [CITIES.basel, CITIES.lisbon])
    await addJob(studio, { title: `Job in ${place.city}`, place, timetable: weeklyAt(WEEKDAYS, ['10:00']) });
  const phone = await openPhone(await addInstructor('Annika', { place: CITIES.basel }), {
    timezoneId: 'Europe/Zurich',
  });
  await phone.tab('Schedule');
  await phone.tap('Availability', 'Add trip');
  await phone.pickCity('City', 'lisboa', 'Lisbon');
  await phone.fill({ 'First day': JULY_FIRST, 'Last day': JULY_LAST });
  await phone.tap('Save', 'Back');

  await pickCalendarDate(phone, JULY_LAST);
  await expect(phone.cards('day-entry')).toHaveText([/10:00–10:50 · Lisbon time.*Job in Lisbon/]);
  await pickCalendarDate(phone, addDays(JULY_LAST, 1));
  await expect(phone.cards('day-entry')).toHaveText([/Job in Basel/]);
});

test('Fill my schedule plans, replans, and applies to all, with a retry that duplicates none', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  await addJob(studio, { title: 'Long Mondays', ...block([1], ['09:00', '10:00'], 3) });
  await addJob(studio, { title: 'Short Mondays', ...block([1], ['09:30'], 3) });
  const flaky = await addJob(studio, { title: 'Fridays', ...block([5], ['18:00'], 3) });
  const phone = await openPhone(await addInstructor());
  await phone.tab('Schedule');
  await phone.tap('Fill my schedule');
  await phone.sees('9 classes and 7 h 30 min');
  await phone.tap(/^Weekly cap/);
  await phone.fill({ 'Most hours a week': '2' });
  await phone.tap('Save');
  await phone.sees('6 classes and 5 h');
  await phone.tap('Drop Long Mondays on Mondays');
  await expect(phone.cards('plan-job')).toHaveText([/Short Mondays/, /Fridays/]);

  await phone.page.route('**/documents:commit*', (route) =>
    route.request().postData()?.includes(flaky.id) ? route.abort() : route.continue(),
  );
  await phone.tap('Apply to all');
  await phone.fill({ 'Cover note': 'One note' });
  await phone.tap('Send 2 applications');
  await phone.sees(/1 application could not be sent.*Fridays/);
  await phone.page.unrouteAll();
  await phone.tap('Retry 1 application');
  await expect(phone.cards('application-card')).toHaveText([/Fridays/, /Short Mondays/]);
  expect(await storedIn('applications')).toMatchObject([{ note: 'One note' }, { note: 'One note' }]);
});

test('tapping 1 July in Los Angeles saves 1 July, even offline and through a restart', async ({
  openPhone,
}) => {
  const skye = await addInstructor('Skye', { place: CITIES.losAngeles });
  const phone = await openPhone(skye, { locale: 'en-US', timezoneId: 'America/Los_Angeles' });
  await phone.tab('Schedule');
  await pickCalendarDate(phone, JULY_FIRST);
  await expect.poll(phone.stored).toContain('gapMinutes');
  await phone.setOffline(true);
  await phone.tap('Take this day off');
  await expect(phone.control(/July 1, Time off/)).toBeVisible();
  await phone.restart();
  await phone.setOffline(false);
  await expect.poll(() => stored(`availability/${skye.id}`)).toMatchObject({ timeOff: [only(JULY_FIRST)] });
});

for (const [locale, firstDay] of [
  ['en-GB', 'Monday'],
  ['en-US', 'Sunday'],
]) {
  test(`weeks start on ${firstDay} in ${locale}`, async ({ openPhone }) => {
    const phone = await openPhone(await addInstructor(), { locale });
    await phone.tab('Schedule');
    for (const view of ['Week', 'Month']) {
      await phone.tap(view);
      await expect(phone.control(/^\w+day\b.*\d/).first()).toHaveAccessibleName(new RegExp(`^${firstDay}`));
    }
  });
}
