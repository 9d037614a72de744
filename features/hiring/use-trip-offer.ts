import { spanOf, startingOn, upcoming } from '@/engine/classes';
import { NO_CONFLICTS } from '@/engine/offers';
import { displacedBy } from '@/engine/relocation';
import { createSchedule } from '@/engine/schedule';
import { changeAvailability, useAvailability } from '@/features/availability/use-availability';
import type { Place } from '@/features/places/place.logic';
import { useNow } from '@/hooks/use-clock';
import { addDays, OPEN_END, type DateRange } from '@/utils/dates';

import { acceptConflicts } from './booking-source';
import type { Booking } from './booking.collection';
import { tripsFor } from './relocation.logic';
import { useBookings } from './use-bookings';

export type FarWork = { place: Place; dates: DateRange; booking?: Booking };

export const workOfBooking = (booking: Booking, now: number): FarWork | null => {
  const classes = upcoming(booking.classes, booking.zone, now);
  return classes.length > 0 && booking.city ? { place: booking, dates: spanOf(classes), booking } : null;
};

/** The trips that work which she was hired for still lacks, and what they would displace. Null if it lacks none. */
export function useTripOffer(work: FarWork | null) {
  const now = useNow();
  const availability = useAvailability().data;
  const bookings = useBookings().data;
  if (!work || !availability || !bookings) return null;

  const { place, dates, booking } = work;
  const trips = tripsFor(place, dates, availability, now);
  const lastDay = trips.at(-1)?.to;
  if (!lastDay) return null;

  const add = async () => {
    // A trip must end, and the classes after it are no conflict for someone who is moving.
    if (booking && dates.to === OPEN_END)
      await acceptConflicts(booking, {
        ...NO_CONFLICTS,
        far: startingOn(booking.classes, addDays(lastDay, 1)),
      });
    changeAvailability(availability, { trips: [...availability.trips, ...trips] });
  };

  return {
    trips,
    hasNoEnd: dates.to === OPEN_END,
    displaced: displacedBy(trips, place, createSchedule(availability, bookings), now),
    add,
  };
}
