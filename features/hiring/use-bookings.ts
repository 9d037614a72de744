import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import { mapLoaded } from '@/hooks/loadable.logic';
import { loadableOf } from '@/hooks/query-result';
import { useToday } from '@/hooks/use-clock';
import { useLiveItems, useLiveQueries } from '@/hooks/use-live';
import { askServer } from '@/services/server-calls';
import { addDays, earlier, monthOf, OPEN_END } from '@/utils/dates';

import type { Booking } from './booking.collection';
import { arrivalNotesCall, bookingsQuery } from './booking.logic';

/** From this month's grid on, unless an earlier date is asked for, so that most screens share one listener. */
function useBookingsQuery(from: string) {
  const { role, userId } = useAccount();
  const usualFrom = addDays(monthOf(useToday()).from, -14);
  return bookingsQuery(role, userId, earlier(from, usualFrom));
}

export const useBookings = (from = OPEN_END) => useLiveItems(useBookingsQuery(from));

/** How many `useBookings` had to leave out. */
export const useUnreadableBookings = (from: string) =>
  useLiveQueries([useBookingsQuery(from)]).data?.[0]?.unreadable ?? 0;

/** Null when none is current. */
export const useBooking = ({ jobId, instructorId }: { jobId: string; instructorId: string }) =>
  mapLoaded(
    useBookings(),
    (bookings) => bookings.find((one) => one.jobId === jobId && one.instructorId === instructorId) ?? null,
  );

/** Asked for afresh on each visit. The last answer stays for a doorway with no signal. */
export function useArrivalNotes({ jobId, siteId }: Booking) {
  const result = useQuery({
    queryKey: ['arrivalNotes', jobId, siteId],
    queryFn: () => askServer(arrivalNotesCall, { jobId }),
  });
  return loadableOf(result);
}
