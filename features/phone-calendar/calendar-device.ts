import {
  AlarmMethod,
  Availability,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';
import { runInSlices } from '@/utils/generators';
import type { Interval } from '@/utils/intervals';
import { sumOf } from '@/utils/lists';

import { keyIn, notesFor, type BookingEvent, type FoundEvent } from './booking-events.logic';
import { MAX_EVENTS, phoneEventOf, type PhoneEvent } from './events.logic';

const ALARM_MINUTES = 60;

type OwnEvent = FoundEvent & { event: ExpoCalendarEvent };

/** Android lists no events of a hidden calendar, which must not pass for an empty one. */
async function usableCalendars() {
  if (!(await getCalendarPermissions()).granted) throw new Refusal('calendarDenied');
  return (await getCalendars(EntityTypes.EVENT)).filter(({ isVisible }) => isVisible !== false);
}

export function calendarWithId(calendars: ExpoCalendar[], id: string) {
  const calendar = calendars.find((one) => one.id === id);
  if (!calendar) throw new Refusal('calendarGone');
  return calendar;
}

/** The only place that asks for permission. */
export async function askForCalendars() {
  await requestCalendarPermissions();
  return (await usableCalendars()).map(({ id, title, source, allowsModifications, isPrimary }) => ({
    id,
    title,
    account: source.name,
    isWritable: allowsModifications,
    isPrimary: Boolean(isPrimary),
  }));
}
export type CalendarOption = Awaited<ReturnType<typeof askForCalendars>>[number];

/** Each property is a call into native code, so this pauses between events. */
function* sortOut(
  lists: { id: string; events: ExpoCalendarEvent[] }[],
  userId: string,
  countedIds: string[],
  zone: string,
) {
  const own: OwnEvent[] = [];
  const hers: PhoneEvent[] = [];
  for (const { id: calendarId, events } of lists) {
    const counts = countedIds.includes(calendarId);
    for (const event of events) {
      const key = keyIn(event.notes, userId);
      if (key) {
        const [start, end] = [new Date(event.startDate).getTime(), new Date(event.endDate).getTime()];
        own.push({ key, calendarId, event, start, end, title: event.title, location: event.location ?? '' });
      } else if (counts) {
        const read = phoneEventOf(event, Platform.OS, zone);
        if (read) hers.push(read);
      }
      yield;
    }
  }
  return { own, hers };
}

/** Her events in the calendars that count, and the app's own in any that it could ever have written to. */
export async function readCalendars(userId: string, countedIds: string[], window: Interval, zone: string) {
  const calendars = await usableCalendars();
  // A day more on each side, since Android matches all-day events by their UTC dates.
  const [from, to] = [new Date(window.start - DAY), new Date(window.end + DAY)];
  const lists = await Promise.all(
    calendars
      .filter(({ id, allowsModifications }) => allowsModifications || countedIds.includes(id))
      .map(async (calendar) => ({ id: calendar.id, events: await calendar.listEvents(from, to) })),
  );
  const counted = lists.filter(({ id }) => countedIds.includes(id));
  if (sumOf(counted, ({ events }) => events.length) > MAX_EVENTS) throw new Refusal('calendarTooFull');

  const sorted = await runInSlices(sortOut(lists, userId, countedIds, zone));
  if (!sorted) throw new Refusal('calendarUnreadable');
  return { calendars, ...sorted };
}

const detailsOf = ({ title, location, start, end, zone }: BookingEvent) => ({
  title,
  location,
  startDate: new Date(start),
  endDate: new Date(end),
  timeZone: zone,
});

export const updateEvent = ({ event }: OwnEvent, wanted: BookingEvent) => event.update(detailsOf(wanted));

export const createEvent = (calendar: ExpoCalendar, wanted: BookingEvent, userId: string) =>
  calendar.createEvent({
    ...detailsOf(wanted),
    notes: notesFor(userId, wanted.key),
    availability: Availability.BUSY,
    alarms: [{ relativeOffset: -ALARM_MINUTES, method: AlarmMethod.ALERT }],
  });
