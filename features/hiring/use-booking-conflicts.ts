import { useMemo } from 'react';

import { bookingConflicts, classesInConflict, withoutAccepted } from '@/engine/booking-conflicts';
import { NO_CONFLICTS, type AcceptedConflicts } from '@/engine/offers';
import { useAvailability } from '@/features/availability/use-availability';
import { useNow } from '@/hooks/use-clock';

import type { Booking } from './booking.collection';
import { useAcceptedConflicts } from './use-applications';
import { useBookings } from './use-bookings';

export type BookingConflict = { booking: Booking; conflicts: AcceptedConflicts };

const hasClasses = ({ conflicts }: BookingConflict) => classesInConflict(conflicts).length > 0;

/** Worked out from what is stored, so that it outlasts a restart, a lost connection and a change made elsewhere. */
export function useBookingConflicts(): BookingConflict[] {
  const now = useNow();
  const availability = useAvailability().data;
  const bookings = useBookings().data;
  const all = useMemo(() => {
    if (!availability || !bookings) return [];
    return bookings
      .map((booking) => ({ booking, conflicts: bookingConflicts(booking, availability, now) }))
      .filter(hasClasses);
  }, [availability, bookings, now]);
  const stored = useAcceptedConflicts(all.map(({ booking }) => booking));

  return all
    .flatMap(({ booking, conflicts }, index) => {
      if (stored[index]?.status === 'loading') return [];
      return [{ booking, conflicts: withoutAccepted(conflicts, stored[index]?.data ?? NO_CONFLICTS) }];
    })
    .filter(hasClasses);
}
