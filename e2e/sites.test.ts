import { expect } from '@playwright/test';

import { CITIES } from '@/dev/sample/people';
import { placeAtSite } from '@/features/profiles/site.logic';
import { block, british, classLabel, dayOfWeek } from '@/tests/support/dates';
import { SOHO } from '@/tests/support/sites';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  stored,
  storedIn,
} from '@/tests/support/world';

import { test } from './support/fixtures';
import { publishJob, sendApplication, startJob } from './support/steps';

test('a studio opens a second site, and a teacher hears why she cannot be at both, and how to get in', async ({
  openPhone,
}) => {
  const [owner, maya] = [await addStudio('Northlight Pilates', { sites: [SOHO] }), await addInstructor()];
  await addHire(
    await addJob(owner, { title: 'Soho mornings', ...block([2], ['10:00'], 1), place: placeAtSite(SOHO) }),
    maya,
  );
  const studio = await openPhone(owner, {
    geolocation: { latitude: 38.7, longitude: -9.1 },
    permissions: ['geolocation'],
  });

  await studio.tap('Post a job');
  await studio.sees('Soho, 1 Dean Street, London');
  await expect(studio.control('Soho')).toHaveCount(0);
  await studio.tap('Back');

  await studio.tab('Profile');
  await studio.tap('Edit studio profile', 'Add another site');
  await studio.fill({
    'Site name': 'Uxbridge',
    'Street address': '4 Windsor Street',
    'Arrival notes': 'Door code 2222',
  });
  await studio.pickCity('City', 'london', 'London');
  await studio.sees('The centre of London');
  await studio.tap('Paste coordinates');
  await studio.fill({ Coordinates: '-0.4795, 51.5459' });
  await studio.tap('Use this position');
  await studio.sees('latitude comes first');
  await studio.fill({ Coordinates: '51,5459° N, 0,4795° W' });
  await studio.tap('Use this position', 'Where I am now');
  await studio.toast('the position was not changed');
  await studio.sees('Pasted: 51.5459, -0.4795');
  await studio.tap('Dismiss', 'Done', 'Save profile');
  await studio.toast('Profile saved');

  await studio.tab('MyJobs');
  await startJob(studio, 'Uxbridge cover', 'Temporary');
  await studio.tap('One day', 'Add a class time', 'Uxbridge');
  await studio.fill({
    Date: dayOfWeek(1, 2),
    'Class 1 starts': '11:20',
    'Class 2 starts': '14:00',
    Rate: '1,200',
  });
  await studio.sees('Do you mean £1,200 or £1.20?');
  await studio.fill({ Rate: '45,50' });
  await publishJob(studio);

  const phone = await openPhone(maya);
  await expect(phone.cards('job-card', 'Uxbridge cover')).toHaveText(
    /Uxbridge · London.*£45\.50 per class.*About 45 min from Soho; you have 30/,
  );
  await phone.tap(/Uxbridge cover/);
  await phone.sees('4 Windsor Street');
  await expect(phone.front).not.toContainText('Door code');
  await phone.tap('Apply');
  await expect(phone.cards('slot')).toHaveText([/11:20.*About 45 min from Soho/, /14:00.*Fits/]);
  await sendApplication(phone);

  await studio.tap(/^Uxbridge cover/, 'Hire', 'Book 1 class');
  await expect(phone.cards('arrival-notes')).toHaveText(/Door code 2222/);
  await phone.page.evaluate('window.open = (url) => void (window.opened = url)');
  await phone.tap(/^4 Windsor Street/);
  await expect
    .poll(() => phone.page.evaluate('window.opened'))
    .toContain('q=4%20Windsor%20Street%2C%20London');

  await phone.tap('Back');
  await phone.tab('Schedule');
  await phone.tap('Availability', 'Walk');
  await phone.tap('Settle');
  await phone.sees('About 240 min from Soho; you have 190');
  await phone.tapFirst('Stay booked');
  await expect(phone.control('Settle')).toHaveCount(0);
  expect(await storedIn('bookings')).toHaveLength(2);
});

test('her home can be where she really is, while her résumé keeps the city’s centre', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  const phone = await openPhone(maya, {
    geolocation: { latitude: 51.5459, longitude: -0.4795 },
    permissions: ['geolocation'],
  });
  await phone.tab('Profile');
  await phone.tap('Availability', 'Where I am now');
  const home = { lat: 51.546, positionFrom: 'phone' };
  await expect.poll(() => stored(`availability/${maya.id}`)).toMatchObject({ home });

  await phone.restart();
  await phone.tab('Profile');
  await phone.tap('Availability');
  await phone.sees('From a phone’s location: 51.546');
  expect(await stored(`resumes/${maya.id}`)).toMatchObject(CITIES.london);
  await phone.tap('City centre');
  await expect.poll(() => stored(`availability/${maya.id}`)).toMatchObject({ home: CITIES.london });
});

test('her papers show on her applicant card, and Hire warns of one that ends before the classes', async ({
  openPhone,
}) => {
  const [owner, maya] = [await addStudio(), await addInstructor()];
  await addApplication(await addJob(owner, block([2], ['18:00'], 4)), maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];
  await phone.tab('Profile');
  await phone.tap('Edit résumé');
  await phone.fill({ 'Insurance expires': dayOfWeek(3, 2), 'First aid expires': dayOfWeek(4, 2) });
  await phone.tap('Publish changes');

  const insurance = `Insurance until ${british.date(dayOfWeek(3, 2))}`;
  await studio.tap(/^Reformer teacher/);
  await expect(studio.cards('papers')).toHaveText(new RegExp(`${insurance}.*First aid until.*own statement`));
  await studio.tap('Hire');
  await studio.sees(`as long as this work: ${insurance}.`);
  await studio.tap(/^Dates of/, classLabel(dayOfWeek(4, 2), '18:00'));
  await expect(studio.front).not.toContainText('Insurance');
});
