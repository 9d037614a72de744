import { useMemo } from 'react';

import { bookingConflictsIn, classesInConflict, unsettledConflicts } from '@/engine/booking-conflicts';
import { NO_CONFLICTS } from '@/engine/offers';
import { createSchedule } from '@/engine/schedule';
import { useAvailability } from '@/features/availability/use-availability';
import { useNow } from '@/hooks/use-clock';

import type { Booking } from './booking.collection';
import { useAcceptedConflicts } from './use-applications';
import { useBookings } from './use-bookings';

export type BookingConflict = ReturnType<typeof unsettledConflicts<Booking>>[number];

/** Worked out from what is stored, so that it outlasts a restart, a lost connection and a change made elsewhere. Undefined while it loads. */
export function useBookingConflicts(): BookingConflict[] | undefined {
  const now = useNow();
  const availability = useAvailability().data;
  const bookings = useBookings().data;

  // What she has accepted is read only for the bookings that have a conflict.
  const troubled = useMemo(() => {
    if (!availability || !bookings) return [];
    const conflictsOf = bookingConflictsIn(createSchedule(availability, bookings), now);
    return bookings.filter((booking) => classesInConflict(conflictsOf(booking)).length > 0);
  }, [availability, bookings, now]);
  const stored = useAcceptedConflicts(troubled);

  return useMemo(() => {
    if (!availability || stored.some(({ status }) => status === 'loading')) return undefined;
    const withAccepted = troubled.map((booking, index) => ({
      booking,
      accepted: stored[index]?.data ?? NO_CONFLICTS,
    }));
    return unsettledConflicts(withAccepted, availability, now);
  }, [availability, troubled, stored, now]);
}
