import { useCallback, useEffect, useMemo } from 'react';

import { useAccount } from '@/features/account/use-account';
import { sendBusyTimes } from '@/features/availability/availability-source';
import { useAvailability } from '@/features/availability/use-availability';
import { useBookings } from '@/features/hiring/use-bookings';
import { placeOf } from '@/features/places/place.logic';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useToday } from '@/hooks/use-clock';
import { useInForeground, useOnline } from '@/hooks/use-online';

import { refreshCalendar } from './calendar-source';
import { useCalendarChoices, useLastReading } from './calendar-store';
import { differFromStored, type PhoneEvent } from './events.logic';

const NO_EVENTS: PhoneEvent[] = [];

/** Where her busy times come from, and whether the server has the latest. */
export function useCalendarLink() {
  const availability = useAvailability().data;
  const phoneId = useCalendarChoices((choices) => choices.phoneId);
  const { reading, problem } = useLastReading();
  const isHere = phoneId !== null && availability?.busyPhoneId === phoneId;
  const stored = availability?.busy;

  const unsent = useMemo(
    () =>
      isHere && reading && differFromStored(reading.busy, stored ?? [], reading.window) ? reading : null,
    [isHere, reading, stored],
  );
  const elsewhere = availability?.busyPhoneId ? ('elsewhere' as const) : null;
  return { availability, phoneId, source: isHere ? ('here' as const) : elsewhere, reading, problem, unsent };
}

/** Her events with their titles or, where this phone has not read them, the stored times without. */
export function usePhoneEvents() {
  const { availability, source, reading } = useCalendarLink();
  const stored = availability?.busy;
  const untitled = useMemo(
    () => stored?.map((span): PhoneEvent => ({ ...span, title: '', isBusy: true, days: null })) ?? NO_EVENTS,
    [stored],
  );
  return source === 'here' && reading ? reading.events : untitled;
}

/** Makes a function that reads the calendar again, and brings her bookings in it up to date. */
export function useRefreshCalendar() {
  const { userId } = useAccount();
  const isWriter = useCalendarLink().source === 'here';
  const bookings = useBookings().data;
  return useCallback(
    () => refreshCalendar(userId, bookings && { bookings, isWriter }),
    [userId, bookings, isWriter],
  );
}

/** Keeps both directions up to date, whichever screen is open. */
export function useCalendarSync() {
  const { availability, phoneId, unsent } = useCalendarLink();
  const { countedIds, targetId } = useCalendarChoices();
  const inForeground = useInForeground();
  const today = useToday();
  const online = useOnline();
  const refresh = useRefreshCalendar();

  useEffect(() => {
    if (inForeground) void refresh();
  }, [refresh, inForeground, online, today, countedIds, targetId]);
  useEffect(() => () => useLastReading.setState(useLastReading.getInitialState()), []);

  useBackgroundTask(async () => {
    if (!unsent || !phoneId || !availability) return;
    const { busy, window } = unsent;
    await sendBusyTimes({
      phoneId,
      connects: false,
      busy,
      busyUntil: window.lastDate,
      home: placeOf(availability.home),
    });
  }, unsent);
}
