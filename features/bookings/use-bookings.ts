import { useAccount } from '@/features/account/use-account';
import { useToday } from '@/features/dates/clock-store';
import { addDays, earlier, monthOf, OPEN_END } from '@/features/dates/days.logic';
import { useLiveItems } from '@/hooks/use-live';
import { listFeed } from '@/services/feeds';

import { bookingSchema, bookingsQuery } from './booking.logic';

/** From this month's grid on, unless an earlier date is asked for, so that most screens share one listener. */
export function useBookings(from = OPEN_END) {
  const { role, userId } = useAccount();
  const usualFrom = addDays(monthOf(useToday()).from, -14);
  return useLiveItems([listFeed(bookingsQuery(role, userId, earlier(from, usualFrom)), bookingSchema)]);
}
