import { normalize, subtract } from './class-sets';
import { upcoming } from './classes';
import type { Venue } from './fit';
import { classesWithVerdict, conflictsBy, type AcceptedConflicts } from './offers';
import { createSchedule, type BookingTimes, type ScheduleAvailability } from './schedule';

/** The classes of a booking that are in her time off, out of her reach or under a class elsewhere. */
export function bookingConflicts(
  booking: BookingTimes & Venue,
  availability: ScheduleAvailability,
  now: number,
): AcceptedConflicts {
  const future = upcoming(booking.classes, booking.zone, now);
  const judged = classesWithVerdict(future, booking, createSchedule(availability, []), now);
  return {
    off: judged('off'),
    far: judged('far', ['off']),
    clash: judged('clash', ['off', 'far']),
    travel: [],
  };
}

export const classesInConflict = (conflicts: AcceptedConflicts) => normalize(Object.values(conflicts).flat());

export const withoutAccepted = (conflicts: AcceptedConflicts, accepted: AcceptedConflicts) =>
  conflictsBy((obstacle) => subtract(conflicts[obstacle], accepted[obstacle]));
