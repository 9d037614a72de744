import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

import { loadSampleData } from '@/dev/local/emulator-data';
import { CITIES, SAMPLE_PASSWORD, SAMPLE_SIGN_INS } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { block, british, dayOfWeek, MONDAY } from '@/tests/support/dates';
import { addHire, addInstructor, addJob, addStudio, freshId, stored } from '@/tests/support/world';
import { addDays, addMonths, monthOf } from '@/utils/dates';

import { test } from './support/fixtures';
import { Phone } from './support/phone';
import { publishJob, sendApplication, startJob } from './support/steps';

const HOBART = { city: 'Hobart', country: 'AU', lat: -42.879, lng: 147.329, zone: 'Australia/Hobart' };
const MYKONOS = { city: 'Mykonos', country: 'GR', lat: 37.445, lng: 25.329, zone: 'Europe/Athens' };
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const copied = async ({ page }: Phone) => {
  await expect(page.getByRole('alert').filter({ hasText: 'Copied' })).toBeVisible();
  return page.evaluate<string>('navigator.clipboard.readText()');
};

test('lists start near, offer the world, and find a name anywhere', async ({ openPhone }) => {
  await addInstructor('Chloé O’Marchand', { relocate: true });
  await addInstructor('Chloe Price');
  await addStudio('The Spring Room');
  await addStudio('aura pilates');
  const phone = await openPhone(await addStudio('Harbour Pilates', { place: HOBART }));

  await phone.tab('Talent');
  await phone.sees(/Nothing was found within 50 km of Hobart.*Invite your teachers/);
  await phone.fill({ 'Search by name': ' MARCH chloe' });
  await expect(phone.cards('talent-card')).toHaveText([/Chloé O’Marchand/]);
  await phone.fill({ 'Search by name': 'chloe z' });
  await phone.sees('Nobody here has that name');
  await phone.tap('Clear the search', 'Search worldwide');
  await expect(phone.cards('talent-card')).toHaveCount(2);
  await phone.tap(/^Filters/, '50 km', 'Willing to relocate', 'Show results');
  await expect(phone.cards('talent-card')).toHaveText([/Chloé O’Marchand/]);

  await phone.tab('Jobs');
  await phone.tap('Studios');
  await phone.sees(/aura pilates.*Harbour Pilates.*The Spring Room/);
  await phone.fill({ 'Search by name': 'spr' });
  await expect(phone.front).not.toContainText('aura pilates');
  await phone.sees('The Spring Room');
});

test('jobs are found by title, month, typed country and any city, and she can go back to home', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  const later = addMonths(monthOf(MONDAY).from, 5);
  await addJob(studio, { title: 'Évening reformer', ...block([2], ['18:00'], 2) });
  await addJob(studio, {
    title: 'Summer mornings',
    ...block([2], ['08:00']),
    startDate: later,
    endDate: addDays(later, 20),
  });
  await addJob(studio, { title: 'Evening mat', place: CITIES.lisbon });
  const phone = await openPhone(await addInstructor(), {
    permissions: ['geolocation'],
    geolocation: { latitude: 48.85, longitude: 2.35 },
  });
  const titles = phone.cards('job-card');

  await phone.sees(/No jobs match these filters.*within 50 km of your location.*You will get an alert/);
  await phone.tap(/^Filters/, 'Home', 'Show results');
  await expect(titles).toHaveCount(2);
  await phone.fill({ 'Search job titles': 'ref EVEN' });
  await expect(titles).toHaveText([/Évening reformer/]);
  await phone.tap('Clear the search', /^Filters/, british.month(later), 'Show results');
  await expect(titles).toHaveText([/Summer mornings/]);

  await phone.tap(/^Filters/, 'Any month');
  await phone.fill({ Country: 'united' });
  await phone.tap('Show results');
  await phone.sees('That could be several countries');
  await phone.fill({ Country: 'portugal ' });
  await phone.tap('Show results');
  await expect(titles).toHaveText([/Evening mat/]);

  await phone.tap(/^Filters/, 'Another city');
  await phone.fill({ 'Search for a city': 'Lisboa' });
  await phone.tapFirst(/^Lisbon/);
  await phone.tap('Show results');
  await phone.sees(/50 km · Distances from Lisbon.*Evening mat.*Lisbon · \d\.\d km/);
});

test('three job cards fit a screen, each with a logo', async ({ openPhone }) => {
  await loadSampleData();
  const phone = await openPhone(SAMPLE_SIGN_INS.instructor);
  const third = phone.cards('job-card').nth(2);
  await expect(third.locator('img')).toHaveAttribute('src', /^data:image/);
  await expect(third).toBeInViewport({ ratio: 1 });
});

test('a studio in a small resort shares its job, and the link leads through sign-up to it', async ({
  openPhone,
}) => {
  const studio = await openPhone(null, CLIPBOARD);
  await studio.signUp(`${freshId('island')}@example.com`, 'Studio');
  await studio.fill({ 'Studio name': 'Meltemi & Co' });
  await studio.setOffline(true);
  await studio.tap(/^City: /);
  await studio.fill({ 'Search for a city': 'Mykonos' });
  await studio.sees('only large cities are listed');
  await studio.setOffline(false);
  await studio.tapFirst(/^Mykonos/);
  await studio.tap('Save profile');
  await startJob(studio, 'Season <b>teacher</b>', 'Permanent');
  await publishJob(studio);
  await studio.tap(/^Season/, 'Invite your teachers');
  const [line, link] = (await copied(studio)).split('\n');
  expect(line).toBe('Meltemi & Co is hiring: Season <b>teacher</b> · Mykonos · Ongoing');

  const phone = await openPhone();
  await phone.page.goto(link);
  await expect(phone.page.getByRole('main')).toContainText(
    /Season <b>teacher<\/b>\s+Meltemi & Co\s+Mykonos, Greece/,
  );
  await phone.page.getByRole('link', { name: 'Open in the app' }).click();
  await phone.sees('and the link will open');
  await phone.restart();
  await phone.tap('Create account');
  await phone.fill({ 'E-mail address': `${freshId('new')}@example.com`, Password: SAMPLE_PASSWORD });
  await phone.tap(/^I accept/, 'Create account', /^Instructor/, 'Continue');
  await phone.sees(/Season <b>teacher<\/b>.*Publish your résumé to apply/);

  await phone.restart();
  await phone.sees('Openings');
});

test('someone willing to relocate applies as if she were there, and is offered the trip once hired', async ({
  openPhone,
}) => {
  const [island, local] = [await addStudio('Meltemi', { place: MYKONOS }), await addStudio()];
  const gym = { label: 'City gym', startDate: null, endDate: null, timetable: weeklyAt([1], ['07:00']) };
  const maya = await addInstructor('Maya Okafor', { relocate: true, availability: { commitments: [gym] } });
  await addHire(await addJob(local, block([7], ['10:00'], 2)), maya);
  await addJob(island, {
    title: 'Island season',
    ...block([1, 3], ['09:00'], 4),
    type: 'seasonal',
    place: MYKONOS,
  });

  const [phone, studio] = [await openPhone(maya), await openPhone(island)];
  await phone.tap('Search worldwide');
  await phone.sees(/If you go, fits 8 of 8 classes.*Going would displace your bookings: 2 classes/);
  await phone.tap(/Island season/, 'Apply');
  await phone.sees(/as if you stayed in Mykonos.*Selected: 8 classes/);
  await sendApplication(phone);

  await studio.tap(/^Island season/);
  await studio.sees(/Would relocate for this job.*Offers 8 classes/);
  await studio.tap('Hire', 'Book 8 classes');

  await phone.sees(
    /Add a trip to Mykonos.*Too far to teach at Northlight Pilates: 2 classes.*You would miss at City gym: 4 classes/,
  );
  await phone.tap('Back');
  await phone.sees('You are booked in Mykonos, but have no trip there.');
  await phone.tap('Settle', 'Add this trip');
  await phone.sees(/Northlight Pilates.*Too far from where you will be/);
  await expect(phone.cards('booking-conflict')).toHaveCount(1);
  await phone.tap('Close');

  await phone.tab('Profile');
  await phone.tap('Availability');
  await phone.fill({ 'Add a country': 'Deutschland' });
  await phone.tap('Germany');
  await expect
    .poll(() => stored(`availability/${maya.id}`))
    .toMatchObject({
      alertCountries: ['DE'],
      trips: [{ from: MONDAY, to: dayOfWeek(4, 3), place: MYKONOS }],
    });
});

test('a résumé takes no years, and work history by month', async ({ openPhone }) => {
  const maya = await addInstructor('Maya Okafor', { yearsTeaching: 3 });
  const phone = await openPhone(maya);
  await phone.tab('Profile');
  await phone.tap('Edit résumé');
  await phone.fill({ 'Years teaching': '' });
  await phone.tap('Add position');
  await phone.fill({ Studio: 'Arch', Role: 'Teacher', 'Year started': '2202' });
  await phone.tap(/^Month started/, 'March', 'Save');
  await phone.sees('Each month must be between 1950 and now.');
  await phone.fill({ 'Year started': '2019' });
  await phone.tap('Save', 'Publish changes', 'View résumé');
  await phone.sees('March 2019 – now');
  await expect(phone.front).not.toContainText('teaching');
});

test('a transparent logo stays transparent, on white', async ({ openPhone }) => {
  const studio = await addStudio();
  const phone = await openPhone(studio);
  await phone.tab('Profile');
  await phone.tap('Edit studio profile');
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Add logo')]);
  await chooser.setFiles({
    name: 'mark.png',
    mimeType: 'image/png',
    buffer: readFileSync('assets/mark.png'),
  });
  await expect(phone.control('Remove picture')).toBeVisible();
  await phone.tap('Save profile');
  await phone.toast('Profile saved');

  const cornerOpacity = (url: string) =>
    phone.page.evaluate(async (source) => {
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
      canvas.drawImage(await createImageBitmap(await (await fetch(source)).blob()), 0, 0);
      return canvas.getImageData(0, 0, 1, 1).data[3];
    }, url);
  expect(await cornerOpacity((await stored(`studios/${studio.id}`))!.logoUrl)).toBe(0);
  expect(await cornerOpacity((await stored(`photos/${studio.id}`))!.image)).toBe(0);
});
