import { normalize, subtract } from './class-sets';
import { upcoming } from './classes';
import type { Venue } from './fit';
import { classesWithVerdict, conflictsBy, type AcceptedConflicts } from './offers';
import { createSchedule, type BookingTimes, type Schedule, type ScheduleAvailability } from './schedule';
import { tightJourneysIn } from './tight-journeys';

/**
 * Makes a function that gives the classes of a booking that are in her time off, out of her reach, under a
 * class elsewhere or a calendar event, or too near another class of `schedule` to get there.
 */
export function bookingConflictsIn(schedule: Schedule, now: number) {
  const withoutBookings = createSchedule(schedule.availability, []);

  return (booking: BookingTimes & Venue): AcceptedConflicts => {
    const future = upcoming(booking.classes, booking.zone, now);
    const judged = classesWithVerdict(future, booking, withoutBookings, now);
    return {
      off: judged('off'),
      far: judged('far', ['off']),
      clash: judged('clash', ['off', 'far']),
      travel: classesWithVerdict(future, booking, schedule, now)('travel', ['off', 'far', 'clash']),
    };
  };
}

export const classesInConflict = (conflicts: AcceptedConflicts) => normalize(Object.values(conflicts).flat());

export const withoutAccepted = (conflicts: AcceptedConflicts, accepted: AcceptedConflicts) =>
  conflictsBy((obstacle) => subtract(conflicts[obstacle], accepted[obstacle]));

/** What she has still to settle. A tight journey joins two classes, and accepting it for either settles both. */
export function unsettledConflicts<Booking extends BookingTimes & Venue>(
  bookings: { booking: Booking; accepted: AcceptedConflicts }[],
  availability: ScheduleAvailability,
  now: number,
) {
  const schedule = createSchedule(
    availability,
    bookings.map(({ booking, accepted }) => ({
      ...booking,
      classes: subtract(booking.classes, accepted.travel),
    })),
  );
  const conflictsOf = bookingConflictsIn(schedule, now);

  return bookings
    .map(({ booking, accepted }) => {
      const conflicts = withoutAccepted(conflictsOf(booking), accepted);
      return { booking, conflicts, journeys: tightJourneysIn(conflicts.travel, booking, schedule, now) };
    })
    .filter(({ conflicts }) => classesInConflict(conflicts).length > 0);
}
