import { expect } from '@playwright/test';

import {
  allDayEvent,
  calendarWith,
  timedEvent,
  type CalendarState,
  type StoredEvent,
} from '@/dev/sample/calendar';
import { SAMPLE_PASSWORD } from '@/dev/sample/people';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { MAX_EVENTS } from '@/features/phone-calendar/events.logic';
import { placeAtSite } from '@/features/profiles/site.logic';
import { block, dayOfWeek, only } from '@/tests/support/dates';
import { SOHO } from '@/tests/support/sites';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  everythingStored,
  releaseFrom,
  stored,
  type Person,
} from '@/tests/support/world';
import { addDays } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { calendarOf, changeCalendar, leaveAndReturn, setCalendar } from './support/calendar';
import { effortOf } from './support/effort';
import { test } from './support/fixtures';
import { Phone } from './support/phone';
import { pickCalendarDate } from './support/steps';

const TUESDAYS = [1, 2, 3].map((week) => dayOfWeek(week, 2));
const DENTIST = timedEvent('Dentist', TUESDAYS[0], '18:30');

const ownEvents = async (phone: Phone) =>
  (await calendarOf(phone)).events.filter(({ title }) => title.startsWith('Northlight'));
const busyOf = async ({ id }: Person) => (await stored(`availability/${id}`))?.busy;

async function connect(phone: Phone, events: StoredEvent[], button = 'Connect my calendar') {
  await setCalendar(phone, calendarWith(events));
  await phone.tap(button, 'Allow', 'Connect');
  await phone.sees('Calendar last read');
}

test('a teacher whose classes are in her calendar gets from an empty Schedule to a right plan in 5 taps', async ({
  openPhone,
}) => {
  const studio = await addStudio();
  await addJob(studio, { title: 'Over her own class', ...block([2], ['18:00', '19:00'], 3) });
  await addJob(studio, { title: 'Straight after it', ...block([2], ['20:00'], 3) });
  await addJob(studio, { title: 'Thursday mornings', ...block([4], ['09:00'], 3) });
  const phone = await openPhone(await addInstructor('Maya', { availability: null }));
  await setCalendar(
    phone,
    calendarWith(TUESDAYS.map((date) => timedEvent('City gym', date, '18:00', { minutes: 110 }))),
  );
  await phone.tab('Schedule');

  const effort = await effortOf(phone, async () => {
    await phone.tap('Connect my calendar', 'Allow', 'Connect', /^Split shifts/, 'Fill my schedule');
    await expect(phone.cards('plan-job')).toHaveText([/Thursday mornings/]);
  });
  expect(effort).toEqual({ taps: 5, typedFields: 0 });
});

test('a studio cannot book over an event, a booking reaches her calendar once, and a release takes it out', async ({
  openPhone,
}) => {
  const [maya, owner] = [
    await addInstructor('Maya'),
    await addStudio('Northlight Pilates', { sites: [SOHO] }),
  ];
  const job = await addJob(owner, { ...block([2], ['18:00'], 3), place: placeAtSite(SOHO) });
  await addApplication(job, maya);
  const [phone, studio] = [await openPhone(maya), await openPhone(owner)];

  await studio.tap(/^Reformer teacher/, 'Hire');
  await expect(studio.control('Book 3 classes')).toBeEnabled();
  await phone.tab('Schedule');
  await connect(phone, [DENTIST]);
  await studio.tap('Book 3 classes');
  await studio.toast('nothing was booked');
  await studio.tap('Book 2 classes');

  const booked = {
    title: 'Northlight Pilates: Reformer teacher',
    location: 'Soho, 1 Dean Street, London',
    alarms: [{ relativeOffset: -60 }],
  };
  await expect.poll(() => ownEvents(phone)).toMatchObject([booked, booked]);
  expect(await everythingStored()).not.toContain('Dentist');

  const before = [await calendarOf(phone), await stored(`availability/${maya.id}`)];
  await phone.restart();
  await phone.tab('Schedule');
  await phone.sees('Calendar last read');
  await pickCalendarDate(phone, TUESDAYS[0]);
  await expect(phone.cards('day-entry')).toHaveText([/18:30–19:20.*Calendar.*Dentist/]);
  expect([await calendarOf(phone), await stored(`availability/${maya.id}`)]).toEqual(before);

  await releaseFrom(job, maya, within(classSetOf(job), only(TUESDAYS[1])), owner);
  await expect.poll(() => ownEvents(phone)).toHaveLength(1);

  const { events } = await calendarOf(phone);
  await changeCalendar(phone, { events: [...events, timedEvent('School play', TUESDAYS[2], '18:00')] });
  await leaveAndReturn(phone);
  await phone.sees('You are still booked for 1 class');
});

test('a second phone on the same calendar doubles nothing, and disconnecting erases the times and the app’s events', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  await addHire(await addJob(await addStudio(), block([4], ['09:00'], 2)), maya);
  const [first, second] = [await openPhone(maya), await openPhone(maya)];
  await first.tab('Schedule');
  await connect(first, [DENTIST]);
  await expect.poll(() => ownEvents(first)).toHaveLength(2);

  await second.tab('Schedule');
  await second.sees('Your busy times come from another phone');
  await pickCalendarDate(second, TUESDAYS[0]);
  await expect(second.cards('day-entry')).toHaveText([/18:30–19:20.*Busy/]);
  await second.tap('Availability');
  await connect(second, (await calendarOf(first)).events, 'Use this phone’s calendar');
  await first.sees('Your busy times come from another phone');
  expect([(await calendarOf(second)).writes, await busyOf(maya)]).toMatchObject([0, [{}]]);

  await second.tap('Disconnect', 'Disconnect');
  await second.toast('Calendar disconnected');
  expect([(await calendarOf(second)).events, await busyOf(maya)]).toEqual([[DENTIST], undefined]);
  await first.sees('Connect my calendar');
});

test('no fault counts as an empty calendar, and each says what it is', async ({ openPhone }) => {
  const maya = await addInstructor();
  const phone = await openPhone(maya);
  await phone.tab('Schedule');
  await phone.tap('Connect my calendar', 'Don’t allow');
  await phone.sees('This app may not read your calendar');
  await connect(phone, [DENTIST]);

  const working = await calendarOf(phone);
  const flood = Array.from({ length: MAX_EVENTS + 1 }, () => ({ ...DENTIST, id: '', title: '' }));
  const faults: [Partial<CalendarState>, string][] = [
    [{ permission: 'denied' }, 'may not read your calendar'],
    [{ readsFail: true }, 'could not be read'],
    [{ calendars: working.calendars.slice(1) }, 'deleted or hidden'],
    [{ events: flood }, 'over 10,000 events'],
    [
      { calendars: working.calendars.map((calendar) => ({ ...calendar, isVisible: false })) },
      'deleted or hidden',
    ],
  ];
  for (const [fault, message] of faults) {
    await setCalendar(phone, { ...working, ...fault });
    await leaveAndReturn(phone);
    await phone.sees(new RegExp(`${message}.*still count`));
    expect(await busyOf(maya)).toHaveLength(1);
  }

  await phone.setOffline(true);
  await setCalendar(phone, { ...working, events: [] });
  await leaveAndReturn(phone);
  await phone.sees('until this phone has sent them');
  await phone.setOffline(false);
  await expect.poll(() => busyOf(maya)).toEqual([]);
});

test('a holiday that is not marked busy is one tap from time off, and deleting the account clears her calendar', async ({
  openPhone,
}) => {
  const maya = await addInstructor();
  await addHire(await addJob(await addStudio(), block([4], ['09:00'], 1)), maya);
  const phone = await openPhone(maya);
  const today = dateIn('Europe/London', Date.now());
  const days = { from: addDays(today, 2), to: addDays(today, 4) };
  await phone.tab('Schedule');
  await connect(phone, [allDayEvent('Crete', days)]);

  await expect(phone.cards('all-day-note')).toHaveText([/Crete.*does not count this as busy/]);
  await phone.tap('Take these days off');
  await expect(phone.cards('agenda-day', 'Time off')).toHaveCount(3);
  await expect.poll(() => stored(`availability/${maya.id}`)).toMatchObject({ timeOff: [days], busy: [] });

  await expect.poll(() => ownEvents(phone)).toHaveLength(1);
  await phone.tab('Profile');
  await phone.tap('Delete account');
  await phone.fill({ Password: SAMPLE_PASSWORD });
  await phone.tap('Delete my account');
  await expect.poll(async () => (await calendarOf(phone)).events).toMatchObject([{ title: 'Crete' }]);
});
