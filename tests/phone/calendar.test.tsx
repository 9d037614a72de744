import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { clearDatabase } from '@/dev/local/emulator-data';
import { allDayEvent, calendarWith, timedEvent } from '@/dev/sample/calendar';
import { changeState, readState } from '@/dev/stand-ins/expo-calendar';
import { useCalendarChoices } from '@/features/phone-calendar/calendar-store';

import { block, dayOfWeek, only } from '../support/dates';
import {
  addApplication,
  addInstructor,
  addJob,
  addStudio,
  hireInto,
  releaseFrom,
  stored,
} from '../support/world';
import { phone } from './driver';

const [FIRST, SECOND] = [dayOfWeek(1, 2), dayOfWeek(2, 2)];
const ownEvents = async () =>
  (await readState()).events.filter(({ title }) => title.startsWith('Northlight'));
const until = (check: () => Promise<unknown>) => waitFor(check, { interval: 300 });

async function leaveAndReturn() {
  const before = useCalendarChoices.getState().readAt;
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await until(async () => expect(useCalendarChoices.getState().readAt).toBeGreaterThan(before));
}

it('connects, keeps a studio off her events, mirrors a booking and its release, and changes nothing twice', async () => {
  await clearDatabase();
  const [maya, studio] = [await addInstructor(), await addStudio()];
  const job = await addJob(studio, block([2], ['18:00'], 3));
  await addApplication(job, maya);
  const hers = [timedEvent('Dentist', FIRST, '18:30'), allDayEvent('Course', only(dayOfWeek(3, 2)), 'busy')];
  await changeState((state) => Object.assign(state, calendarWith(hers)));
  const availability = () => stored(`availability/${maya.id}`);

  phone.start();
  await phone.signIn(maya.email);
  await phone.tab('Schedule');
  expect((await readState()).permission).toBe('undetermined');
  await phone.tap('Connect my calendar', 'Allow', 'Connect');
  await phone.sees('Calendar last read');

  const { possible } = await hireInto(job, maya);
  expect(possible).toMatchObject([{ from: SECOND, to: SECOND }]);
  await hireInto(job, maya, possible);
  await until(async () =>
    expect(await ownEvents()).toMatchObject([
      { title: 'Northlight Pilates: Reformer teacher', alarms: [{ relativeOffset: -60 }] },
    ]),
  );

  const before = [await readState(), await availability()];
  await leaveAndReturn();
  await leaveAndReturn();
  expect([await readState(), await availability()]).toEqual(before);

  await releaseFrom(job, maya, possible, studio);
  await until(async () => expect((await readState()).events).toEqual(hers));

  await changeState(({ events }) => events.shift());
  await leaveAndReturn();
  await until(async () => expect((await availability()).busy).toHaveLength(1));
  await phone.signOut();
});
