import { expect } from '@playwright/test';

import { weeklyAt } from '@/dev/sample/records';
import { withWindows } from '@/features/availability/hours.logic';
import { placeAtSite } from '@/features/profiles/site.logic';
import { addRegulars, addRequest, standingAlone } from '@/tests/support/cover';
import { block, british, classLabel, dayOfWeek } from '@/tests/support/dates';
import { pounds } from '@/tests/support/jobs';
import { SOHO } from '@/tests/support/sites';
import {
  addHire,
  addInstructor,
  addJob,
  addStudio,
  noticesOf,
  pushesTo,
  stored,
  storedIn,
  type Person,
} from '@/tests/support/world';
import { addDays, weekdayOf, WEEKDAYS } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { effortOf } from './support/effort';
import { test } from './support/fixtures';
import { loseAnswers, sendApplication } from './support/steps';

const tomorrow = addDays(dateIn('Europe/London', Date.now()), 1);
const ANY_HOUR = { availability: { hours: withWindows([], WEEKDAYS, [{ from: '05:00', to: '22:00' }]) } };

async function withRegulars(...names: string[]) {
  const owner = await addStudio('Northlight Pilates', { sites: [SOHO] });
  const regulars = await Promise.all(names.map((name) => addInstructor(name, ANY_HOUR)));
  await addRegulars(owner, ...regulars);
  return [owner, ...regulars];
}

test('a first request takes 4 taps, the next 3 with no typing, and a regular is booked in 1', async ({
  openPhone,
}) => {
  const [owner, maya, hannah] = await withRegulars('Maya', 'Hannah');
  const [studio, phone, other] = [await openPhone(owner), await openPhone(maya), await openPhone(hannah)];

  const first = await effortOf(studio, async () => {
    await studio.tap('Need cover', '06:00');
    await studio.sees('2 of 2 regulars are free.');
    await studio.field('Rate').click();
    await studio.fill({ Rate: '45' });
    await studio.tap('Ask for cover');
    await studio.sees('Asked, no answer: Hannah, Maya');
  });
  expect(first).toEqual({ taps: 4, typedFields: 1 });

  await expect
    .poll(async () => (await pushesTo(maya)).map(({ body }) => body))
    .toContain(
      `Northlight Pilates needs cover at Soho, London. Can you take ${classLabel(tomorrow, '06:00')}? Rate: £45 per class.`,
    );
  await phone.tap(/^Notifications/, /needs cover/);
  await other.tab('Schedule');
  await other.tap(/needs cover/);
  await other.sees(/06:00–06:50.*Soho.*£45 per class.*Your day/);

  const taking = await effortOf(phone, async () => {
    await phone.tap('I’ll take it');
    await phone.sees('You are booked for 1 class');
  });
  expect(taking).toEqual({ taps: 1, typedFields: 0 });
  await other.sees('Already covered');
  await studio.sees(/Covered.*Maya teaches 1 class/);

  // Another room, at the same hour.
  await studio.tap('Back');
  const next = await effortOf(studio, async () => {
    await studio.tap('Need cover', '06:00');
    await studio.sees(/Soho · Reformer · 50 min · £45 per class.*1 of 2 regulars is free/);
    await studio.tap('Ask for cover');
    await studio.sees('Asked, no answer: Hannah');
  });
  expect(next).toEqual({ taps: 3, typedFields: 0 });
  await other.tap('Back', /needs cover/, 'I’ll take it');
  await studio.sees('Hannah teaches 1 class');
});

test('a sick call takes 3 taps from Schedule, and ends with a regular booked and all three told', async ({
  openPhone,
}) => {
  const [owner, maya, hannah] = await withRegulars('Maya', 'Hannah');
  const weekly = {
    startDate: tomorrow,
    timetable: weeklyAt([weekdayOf(tomorrow)], ['06:00']),
    rate: pounds(45),
  };
  await addHire(await addJob(owner, { ...weekly, place: placeAtSite(SOHO) }), maya);
  const [studio, sick, regular] = [await openPhone(owner), await openPhone(maya), await openPhone(hannah)];
  const when = classLabel(tomorrow, '06:00');

  await sick.tab('Schedule');
  const effort = await effortOf(sick, async () => {
    await sick.tap(/^06:00.*Booked/, 'I can’t teach this', 'Release 1 class');
    await sick.sees('You are not booked for this class');
  });
  expect(effort).toEqual({ taps: 3, typedFields: 0 });

  await expect(studio.cards('uncovered')).toHaveText([/06:00–06:50.*Soho.*£45.*Asked, no answer: Hannah/]);
  await regular.tab('Schedule');
  await regular.tap(/needs cover/, 'I’ll take it');
  await expect(studio.cards('uncovered')).toHaveCount(0);

  const pushes = (person: Person) =>
    expect.poll(async () => (await pushesTo(person)).map(({ body }) => body).join('\n'));
  await pushes(owner).toContain(`Maya can’t teach ${when}.`);
  await pushes(owner).toContain(`Hannah took ${when}`);
  await pushes(maya).toContain(`has found cover for ${when}`);
  await regular.tap('Back', /^Notifications/);
  await regular.sees(`You are booked with Northlight Pilates at Soho, London for ${when}`);
});

test('a request opens to all when its regular can’t, and a stranger applies and is hired', async ({
  openPhone,
}) => {
  const [owner, maya] = await withRegulars('Maya');
  const stranger = await addInstructor('Priya');
  await addRequest(owner, standingAlone(), 'Jo is sick');
  const [studio, phone, outsider] = [
    await openPhone(owner),
    await openPhone(maya),
    await openPhone(stranger),
  ];

  await outsider.sees('No jobs match these filters');
  await phone.tab('Schedule');
  await phone.tap(/needs cover/);
  await phone.sees('Jo is sick');
  await phone.tap('Can’t');
  await studio.sees(/Can’t: Maya.*Everyone nearby has been asked/);

  await outsider.tap(/Reformer cover/, 'Apply');
  await sendApplication(outsider);
  await studio.tap(/1 applicant waiting/, /1 applicant waiting/, 'Hire', 'Book 1 class');
  await phone.sees('Already covered');
});

test('offline, sending and taking wait with a message, and a lost answer makes one request', async ({
  openPhone,
}) => {
  const [owner, maya] = await withRegulars('Maya');
  const [studio, phone] = [await openPhone(owner), await openPhone(maya)];

  await studio.tap('Need cover', 'Ask for cover');
  await studio.sees(/Choose a time\..*Enter a rate/);
  await studio.tap('07:00');
  await studio.fill({ Rate: '45', Note: 'Jo is sick' });
  await studio.setOffline(true);
  await studio.sees('Asking for cover needs a connection');
  await expect(studio.control('Ask for cover')).toBeDisabled();
  await studio.tap('Close', 'Need cover');
  await expect(studio.field('Note')).toHaveValue('Jo is sick');

  await studio.setOffline(false);
  await loseAnswers(studio, '**/api');
  await studio.tap('Ask for cover');
  await studio.toast('may or may not have gone through');
  await studio.page.unrouteAll({ behavior: 'wait' });
  await studio.restart();
  await studio.tap('Need cover', 'Ask for cover');
  await studio.sees('Asked, no answer: Maya');
  expect(await storedIn('coverRequests')).toHaveLength(1);

  await phone.tab('Schedule');
  await phone.tap(/needs cover/);
  await phone.sees('Your day');
  await phone.setOffline(true);
  await phone.sees('Answering needs a connection');
  await expect(phone.control('I’ll take it')).toBeDisabled();

  await studio.tap('Cancel request', 'Cancel request');
  await studio.sees('Cancelled');
  await phone.setOffline(false);
  await phone.sees('The studio has cancelled this request');
});

test('a studio that confirms each yes books her itself, and can later cancel the class', async ({
  openPhone,
}) => {
  const [owner, maya] = await withRegulars('Maya');
  const [studio, phone] = [await openPhone(owner), await openPhone(maya)];
  await studio.tap('Regulars', 'How cover works', 'Confirm each yes myself');
  await expect.poll(() => stored(`settings/${owner.id}`)).toMatchObject({ coverNeedsConfirming: true });
  await studio.tap('Close', 'Back');
  await addRequest(owner);

  await phone.tab('Schedule');
  await phone.tap(/needs cover/, 'I’ll take it');
  await phone.sees('You are not booked until the studio confirms');
  await studio.tap(/Said yes/, 'Confirm Maya', 'Hire', 'Book 1 class');
  await phone.tap('Open the class');

  await studio.tap('Release classes', /18:00$/, 'Cancel the class');
  await phone.sees('Cancelled');
  await studio.tap('Back', 'Back');
  await expect(studio.cards('uncovered')).toHaveCount(0);
});

test('a studio fills its list of regulars, who come first in Who is free, and invites two at once', async ({
  openPhone,
}) => {
  const owner = await addStudio();
  const maya = await addInstructor('Maya', { visible: false });
  const [hannah, priya] = [
    await addInstructor('Hannah', { yearsTeaching: 20 }),
    await addInstructor('Priya'),
  ];
  await addJob(owner, block([2], ['18:00'], 3));
  const [studio, phone] = [await openPhone(owner), await openPhone(maya)];

  await studio.tap('Regulars');
  await studio.sees(/No regulars yet.*from a résumé, an applicant or a booked class/);
  await studio.tap('Browse talent', /Priya/, 'Add to regulars');
  await studio.sees('One of your regulars');

  await phone.tap(/Reformer teacher/, /View studio/, 'Ask to be a regular');
  await phone.sees('Waiting for the studio to answer');
  await studio.tap('Back');
  await studio.tab('MyJobs');
  await studio.tap('Regulars · 1 asking', 'Approve as a regular');
  await phone.sees('You are a regular here');

  await studio.tap('Back', /^Reformer teacher/, 'Who is free', british.day(dayOfWeek(2, 2)));
  await expect(studio.cards('free-instructor')).toHaveText([
    /Maya.*Regular.*Free for 1 of 1/,
    /Priya.*Regular/,
    /Hannah/,
  ]);
  await studio.tap('Select Hannah', 'Select Priya', 'Invite 2 instructors');
  await studio.toast('2 instructors invited');
  for (const invited of [hannah, priya])
    expect(await noticesOf(invited)).toContain(
      `Northlight Pilates invited you to apply for ${classLabel(dayOfWeek(2, 2), '18:00')}.`,
    );

  await phone.tap('Leave', 'Leave');
  await studio.tap('Back', 'Back', 'Regulars');
  await expect(studio.cards('regular')).toHaveText([/Priya/]);
});
