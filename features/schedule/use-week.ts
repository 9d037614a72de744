import { useMemo } from 'react';

import { createFit, type Fit } from '@/engine/fit';
import { createSchedule, type Schedule } from '@/engine/schedule';
import type { Availability } from '@/features/availability/availability.collection';
import { useAvailability } from '@/features/availability/use-availability';
import type { Booking } from '@/features/hiring/booking.collection';
import { useBookings } from '@/features/hiring/use-bookings';
import { allLoaded, mapLoaded, type Loadable } from '@/hooks/loadable.logic';

export type Week = { availability: Availability; bookings: Booking[]; schedule: Schedule; fit: Fit };

/** Her availability and bookings, ready to judge fit. Null until she has a home city. */
export function useWeek(from?: string): Loadable<Week | null> {
  const stored = useAvailability();
  const booked = useBookings(from);
  return useMemo(
    () =>
      mapLoaded(allLoaded(stored, booked), ([availability, bookings]) => {
        if (!availability) return null;
        const schedule = createSchedule(availability, bookings);
        return { availability, bookings, schedule, fit: createFit(schedule) };
      }),
    [stored, booked],
  );
}
