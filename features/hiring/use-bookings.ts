import { useAccount } from '@/features/account/use-account';
import { useToday } from '@/hooks/use-clock';
import { useLiveItems } from '@/hooks/use-live';
import { listSubscription } from '@/services/subscriptions';
import { addDays, earlier, monthOf, OPEN_END } from '@/utils/dates';

import { bookingSchema, bookingsQuery } from './booking.logic';

/** From this month's grid on, unless an earlier date is asked for, so that most screens share one listener. */
export function useBookings(from = OPEN_END) {
  const { role, userId } = useAccount();
  const usualFrom = addDays(monthOf(useToday()).from, -14);
  return useLiveItems([
    listSubscription(bookingsQuery(role, userId, earlier(from, usualFrom)), bookingSchema),
  ]);
}
