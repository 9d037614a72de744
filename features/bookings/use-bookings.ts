import { useAccount } from '@/features/account/use-account';
import { type Absence, missedDuring } from '@/features/availability/absence.logic';
import { useToday } from '@/features/dates/clock-store';
import { addDays, earlier, monthOf, OPEN_END } from '@/features/dates/days.logic';
import { describeAmount } from '@/features/timetable/wording.logic';
import { useAction } from '@/hooks/use-action';
import { useLiveItems } from '@/hooks/use-live';
import { text } from '@/localization';
import { listFeed } from '@/services/feeds';
import { ask, showToast } from '@/services/overlay-store';

import { releaseClasses } from './booking-source';
import { bookingSchema, bookingsQuery } from './booking.logic';

/** From this month's grid on, unless an earlier date is asked for, so that most screens share one listener. */
export function useBookings(from = OPEN_END) {
  const { role, userId } = useAccount();
  const usualFrom = addDays(monthOf(useToday()).from, -14);
  return useLiveItems([listFeed(bookingsQuery(role, userId, earlier(from, usualFrom)), bookingSchema)]);
}

/** Asks whether to release the booked classes that new time off, a trip or classes elsewhere fall over. */
export function useReleaseWhenAway() {
  const bookings = useBookings().data ?? [];
  return useAction(async (absence: Absence) => {
    const affected = bookings
      .map((booking) => ({ booking, classes: missedDuring(absence, booking, Date.now()) }))
      .filter(({ classes }) => classes.length > 0);
    if (affected.length === 0) return;
    const amount = describeAmount(affected.flatMap(({ classes }) => classes));
    if (!(await ask({ ...text.bookings.awayQuestion(amount), destructive: true }))) return;
    await Promise.all(affected.map(({ booking, classes }) => releaseClasses(booking, classes)));
    showToast({ message: text.bookings.released(amount) });
  }).run;
}
