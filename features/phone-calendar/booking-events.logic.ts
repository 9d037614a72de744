import { classesIn } from '@/engine/classes';
import { otherSideOf } from '@/features/account/other-side.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { fullAddress } from '@/features/jobs/job-changes.logic';
import { text } from '@/localization';
import type { Interval } from '@/utils/intervals';
import { groupBy } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import type { ReadingWindow } from './events.logic';

/** One booked class as it should stand in her calendar. `key` names it on any phone, and after a reinstall. */
export type BookingEvent = Interval & { key: string; title: string; location: string; zone: string };

/** One of the app's own events, as it was found. */
export type FoundEvent = Omit<BookingEvent, 'zone'> & { calendarId: string };

const markerStart = (userId: string) => `[pilates-jobs:${userId}:`;

/** In the notes, since they are the one free field that both platforms keep and share between phones. */
export const notesFor = (userId: string, key: string) =>
  `${text.phoneCalendar.eventNote}\n\n${markerStart(userId)}${key}]`;

/** Null for any event that this account's app did not write. */
export function keyIn(notes: string | null | undefined, userId: string) {
  const [, afterMarker] = notes?.split(markerStart(userId)) ?? [];
  return afterMarker?.match(/^([\w:.-]+)\]/)?.[1] ?? null;
}

export const bookingEventsOf = (bookings: Booking[], window: ReadingWindow, now: number): BookingEvent[] =>
  bookings.flatMap((booking) => {
    const { zone } = booking;
    const dates = { from: dateIn(zone, now), to: dateIn(zone, window.end) };
    return classesIn(booking.classes, zone, dates)
      .filter(({ start }) => start > now && start < window.end)
      .map(({ date, at, start, end }) => ({
        key: `${booking.jobId}.${date}T${at}`,
        title: text.phoneCalendar.eventTitle(otherSideOf(booking, 'instructor').name, booking.jobTitle),
        location: fullAddress(booking),
        zone,
        start,
        end,
      }));
  });

const FIELDS = ['title', 'location', 'start', 'end'] as const;

type Setting = {
  targetId: string | null;
  /** False once another phone has taken over. Two writers of one shared calendar would double its events. */
  isWriter: boolean;
  now: number;
};

/** The fewest changes that leave one event for each class to come. Classes that have started stay as they are. */
export function changesToCalendar<Found extends FoundEvent>(
  wanted: BookingEvent[],
  found: Found[],
  { targetId, isWriter, now }: Setting,
) {
  const copiesOf = groupBy(found, ({ key }) => key);
  const kept = new Set<Found>();
  const create: BookingEvent[] = [];
  const update: [Found, BookingEvent][] = [];

  for (const event of wanted) {
    const copies = copiesOf.get(event.key) ?? [];
    const inTarget = copies.filter(({ calendarId }) => calendarId === targetId);

    if (!isWriter) {
      const ofTheWriter = copies.filter((copy) => !inTarget.includes(copy));
      for (const copy of ofTheWriter.length > 0 ? ofTheWriter : inTarget) kept.add(copy);
    } else if (inTarget[0]) {
      kept.add(inTarget[0]);
      if (FIELDS.some((field) => inTarget[0]?.[field] !== event[field])) update.push([inTarget[0], event]);
    } else if (targetId) {
      create.push(event);
    }
  }
  return { create, update, remove: found.filter((event) => !kept.has(event) && event.start > now) };
}
