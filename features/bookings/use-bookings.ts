import { useAccount } from '@/features/account/use-account';
import { useToday } from '@/features/dates/clock-store';
import { addDays, type DateRange, earlier, monthOf, OPEN_END } from '@/features/dates/days.logic';
import { upcoming, within } from '@/features/timetable/classes.logic';
import { describeAmount } from '@/features/timetable/slot-groups.logic';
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

/** Asks whether to release the classes that new time off or a trip falls over. */
export function useReleaseWhenAway() {
  const bookings = useBookings().data ?? [];
  return useAction(async (range: DateRange) => {
    const affected = bookings
      .map((booking) => ({
        booking,
        classes: within(upcoming(booking.classes, booking.zone, Date.now()), range),
      }))
      .filter(({ classes }) => classes.length > 0);
    if (affected.length === 0) return;
    const amount = describeAmount(affected.flatMap(({ classes }) => classes));
    if (!(await ask({ ...text.bookings.awayQuestion(amount), destructive: true }))) return;
    await Promise.all(affected.map(({ booking, classes }) => releaseClasses(booking, classes)));
    showToast({ message: text.bookings.released(amount) });
  }).run;
}
