import { useMemo } from 'react';

import type { Availability } from '@/features/availability/availability.logic';
import { createDiary, type Diary } from '@/features/availability/diary.logic';
import { createFit, type Fit } from '@/features/availability/fit.logic';
import { useAvailability } from '@/features/availability/use-availability';
import type { Booking } from '@/features/bookings/booking.logic';
import { useBookings } from '@/features/bookings/use-bookings';
import { allLoaded, type Loadable, mapLoaded } from '@/hooks/loadable.logic';

export type Week = { availability: Availability; bookings: Booking[]; diary: Diary; fit: Fit };

/** Her availability and bookings, ready to judge fit. Null until she has a home city. */
export function useWeek(from?: string): Loadable<Week | null> {
  const stored = useAvailability();
  const booked = useBookings(from);
  return useMemo(
    () =>
      mapLoaded(allLoaded(stored, booked), ([availability, bookings]) => {
        if (!availability) return null;
        const diary = createDiary(availability, bookings);
        return { availability, bookings, diary, fit: createFit(diary) };
      }),
    [stored, booked],
  );
}
