// Stands in for expo-calendar 57 in the web build and the tests. Its calendars are kept on the "device".

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { phoneZone } from '@/hooks/use-clock';
import { newDocumentId } from '@/services/documents';
import { ask } from '@/services/overlay-store';
import { dayNumber } from '@/utils/dates';
import { clockIn, dateIn } from '@/utils/time-zones';

import { CALENDAR_KEY, sampleCalendar, type CalendarState, type StoredEvent } from '../sample/calendar';

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };
export const Availability = { BUSY: 'busy', FREE: 'free' };
export const AlarmMethod = { ALERT: 'alert' };

const PROMPT = {
  title: 'Test calendar',
  body: 'This stands in for the phone’s own question. Allow full access to a sample calendar?',
  confirm: 'Allow',
  cancel: 'Don’t allow',
};

const isAndroid = () => Platform.OS === 'android';

export async function readState(): Promise<CalendarState> {
  const stored = await AsyncStorage.getItem(CALENDAR_KEY);
  return stored ? JSON.parse(stored) : sampleCalendar(dateIn(phoneZone(), Date.now()), phoneZone());
}

export async function changeState(change: (state: CalendarState) => void) {
  const state = await readState();
  change(state);
  await AsyncStorage.setItem(CALENDAR_KEY, JSON.stringify(state));
}

async function readWithPermission() {
  // A native call answers in a later turn, which lets the screen draw.
  await new Promise((resume) => setTimeout(resume, 0));
  const state = await readState();
  if (state.permission !== 'granted')
    throw new Error('CALENDAR permission is required to do this operation.');
  return state;
}

async function write(change: (state: CalendarState) => void) {
  await readWithPermission();
  await changeState((state) => {
    change(state);
    state.writes++;
  });
}

export async function getCalendarPermissions() {
  const { permission } = await readState();
  return { status: permission, granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

export async function requestCalendarPermissions() {
  if ((await readState()).permission === 'undetermined') {
    const isAllowed = await ask(PROMPT);
    await changeState((state) => void (state.permission = isAllowed ? 'granted' : 'denied'));
  }
  return getCalendarPermissions();
}

/** An all-day event is stored by its dates, and given out as each platform does. */
function instantsOf({ allDay, startDate, endDate }: StoredEvent) {
  if (!allDay) return { startDate, endDate };
  const midnight = (day: number) => clockIn(isAndroid() ? 'UTC' : phoneZone()).instant(day, 0);
  return {
    startDate: new Date(midnight(dayNumber(startDate))).toISOString(),
    endDate: new Date(midnight(dayNumber(endDate) + 1) - (isAndroid() ? 0 : 1000)).toISOString(),
  };
}

const asStored = (details: object): StoredEvent => JSON.parse(JSON.stringify(details));

const eventObject = (event: StoredEvent) => ({
  notes: null,
  location: null,
  status: 'confirmed',
  ...event,
  ...instantsOf(event),
  update: (details: object) =>
    write(({ events }) => Object.assign(events.find(({ id }) => id === event.id) ?? {}, asStored(details))),
  delete: () => write((state) => (state.events = state.events.filter(({ id }) => id !== event.id))),
});

const calendarObject = (calendar: CalendarState['calendars'][number]) => ({
  source: { name: 'Sample account' },
  ...calendar,
  async listEvents(from: Date, to: Date) {
    const { events, readsFail } = await readWithPermission();
    if (readsFail) throw new Error('The calendar could not be queried.');
    if (calendar.isVisible === false) return [];
    const [first, last] = [from.toISOString(), to.toISOString()];
    return events
      .filter(({ calendarId }) => calendarId === calendar.id)
      .map(eventObject)
      .filter(({ startDate, endDate }) => startDate <= last && endDate >= first);
  },
  async createEvent(details: { timeZone?: string }) {
    if (!calendar.allowsModifications || (isAndroid() && !details.timeZone))
      throw new Error('Event could not be created');
    const event = { ...asStored(details), allDay: false, id: newDocumentId(), calendarId: calendar.id };
    await write(({ events }) => events.push(event));
    return eventObject(event);
  },
});

export async function getCalendars(entityType?: string) {
  if (!isAndroid() && entityType !== EntityTypes.EVENT)
    throw new Error('REMINDERS permission is required to do this operation.');
  return (await readWithPermission()).calendars.map(calendarObject);
}
