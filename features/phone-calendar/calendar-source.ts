import pLimit from 'p-limit';

import { eraseBusyTimes, sendBusyTimes } from '@/features/availability/availability-source';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { MAX_BUSY_SPANS } from '@/features/availability/busy-times.logic';
import type { Booking } from '@/features/hiring/booking.collection';
import { bookingsQuery } from '@/features/hiring/booking.logic';
import type { Place } from '@/features/places/place.logic';
import { phoneZone } from '@/hooks/use-clock';
import type { FailureReason } from '@/localization/en/failures';
import { checkConnection } from '@/services/connectivity';
import { reportProblem } from '@/services/crash-reports';
import { newDocumentId } from '@/services/documents';
import { failureReason, Refusal } from '@/services/failure.logic';
import { listFromServer, readFromServer } from '@/services/server-reads';
import { dateIn } from '@/utils/time-zones';

import { bookingEventsOf, changesToCalendar } from './booking-events.logic';
import { calendarWithId, createEvent, readCalendars, updateEvent } from './calendar-device';
import {
  NOT_CONNECTED,
  useCalendarChoices,
  useLastReading,
  type CalendarChoices,
  type Reading,
} from './calendar-store';
import { busySpansOf, readingWindow, spansWithin } from './events.logic';

// Two runs at once would each find a class missing, and each add it.
const oneAtATime = pLimit(1);

async function readPhone(userId: string, countedIds: string[]) {
  const zone = phoneZone();
  const window = readingWindow(zone, Date.now());
  return { window, ...(await readCalendars(userId, countedIds, window, zone)) };
}
type Phone = Awaited<ReturnType<typeof readPhone>>;

/** Fails if a calendar that counts is missing, since its events would otherwise read as free time. */
function readingOf({ calendars, hers, window }: Phone, countedIds: string[]): Reading {
  for (const id of countedIds) calendarWithId(calendars, id);
  const busy = spansWithin(busySpansOf(hers), window);
  if (busy.length > MAX_BUSY_SPANS) throw new Refusal('calendarTooFull');
  return { events: hers, busy, window };
}

/** Her bookings, and whether this is the phone that adds them. */
type Mirrored = { bookings: Booking[]; isWriter: boolean };

function changesFor(phone: Phone, { bookings, isWriter }: Mirrored, targetId: string | null) {
  const now = Date.now();
  return changesToCalendar(bookingEventsOf(bookings, phone.window, now), phone.own, {
    targetId,
    isWriter,
    now,
  });
}

async function writeBookings(phone: Phone, userId: string, mirrored: Mirrored, targetId: string | null) {
  const target = mirrored.isWriter && targetId ? calendarWithId(phone.calendars, targetId) : null;
  const { remove, update, create } = changesFor(phone, mirrored, targetId);
  for (const { event } of remove) await event.delete();
  for (const [found, event] of update) await updateEvent(found, event);
  if (target) for (const event of create) await createEvent(target, event, userId);
}

/** What is on screen may be a copy from days ago, so her calendar changes only on what the server says now. */
async function mirrorBookings(
  phone: Phone,
  userId: string,
  shown: Mirrored,
  { phoneId, targetId }: CalendarChoices,
) {
  const isUpToDate = Object.values(changesFor(phone, shown, targetId)).flat().length === 0;
  if (isUpToDate || !(await checkConnection())) return;

  const [bookings, availability] = await Promise.all([
    listFromServer(bookingsQuery('instructor', userId, dateIn('UTC', Date.now()))),
    readFromServer(availabilityCollection.doc({ userId })),
  ]);
  await writeBookings(phone, userId, { bookings, isWriter: availability?.busyPhoneId === phoneId }, targetId);
}

/** The library's own errors have no cause that she could act on. */
function problemOf(error: unknown, otherwise: FailureReason) {
  if (failureReason(error) !== 'unexpected') return failureReason(error);
  reportProblem(error);
  return otherwise;
}

/** Reads her events, and brings the app's own into line with her bookings if those are known. Neither stops the other. */
export const refreshCalendar = (userId: string, shown: Mirrored | undefined) =>
  oneAtATime(async () => {
    const choices = useCalendarChoices.getState();
    const { phoneId, countedIds } = choices;
    if (!phoneId) return;
    const isStillConnected = () => useCalendarChoices.getState().phoneId === phoneId;
    const problems: FailureReason[] = [];
    let phone: Phone | null = null;
    let reading: Reading | null = null;

    try {
      phone = await readPhone(userId, countedIds);
      reading = readingOf(phone, countedIds);
    } catch (error) {
      problems.push(problemOf(error, 'calendarUnreadable'));
    }
    if (!isStillConnected()) return;
    // What has not changed keeps its identity, so that nothing is worked out or drawn again.
    if (JSON.stringify(useLastReading.getState().reading) !== JSON.stringify(reading))
      useLastReading.setState({ reading });
    if (reading) useCalendarChoices.setState({ readAt: Date.now() });

    if (phone && shown)
      await mirrorBookings(phone, userId, shown, choices).catch((error: unknown) =>
        problems.push(problemOf(error, 'calendarUnwritable')),
      );
    if (isStillConnected()) useLastReading.setState({ problem: problems[0] ?? null });
  });

/** Makes this the phone that keeps her busy times. Nothing changes unless they can be read. */
export const connectCalendar = (userId: string, home: Place, choices: Omit<CalendarChoices, 'phoneId'>) =>
  oneAtATime(async () => {
    const phoneId = useCalendarChoices.getState().phoneId ?? newDocumentId();
    const phone = await readPhone(userId, choices.countedIds).catch((error: unknown) => {
      throw new Refusal(problemOf(error, 'calendarUnreadable'));
    });
    const reading = readingOf(phone, choices.countedIds);

    // Kept first, so that the phone knows the stored times for its own even if the answer is lost.
    useLastReading.setState({ reading, problem: null });
    useCalendarChoices.setState({ ...choices, phoneId, readAt: Date.now() });
    await sendBusyTimes({
      phoneId,
      connects: true,
      busy: reading.busy,
      busyUntil: reading.window.lastDate,
      home,
    });
  });

/** Takes the account's coming classes out of this phone's calendars. False if that could not be done. */
export const removeBookingEvents = (userId: string) =>
  oneAtATime(async () =>
    writeBookings(await readPhone(userId, []), userId, { bookings: [], isWriter: true }, null),
  ).then(
    () => true,
    () => false,
  );

/** False if the app's events are left in this phone's calendar. */
export async function disconnectCalendar(userId: string) {
  await eraseBusyTimes();
  const wasConnected = useCalendarChoices.getState().phoneId !== null;
  useCalendarChoices.setState(NOT_CONNECTED);
  useLastReading.setState(useLastReading.getInitialState());
  return !wasConnected || removeBookingEvents(userId);
}
