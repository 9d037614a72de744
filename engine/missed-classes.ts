import { distanceKm } from '@/utils/geo';

import { type ClassTime, upcoming } from './classes';
import { filterClasses } from './filter-classes';
import { createFit, type Venue } from './fit';
import { type BookingTimes, createSchedule, type Schedule, type ScheduleAvailability } from './schedule';

function circumstancesAt(venue: Venue, schedule: Schedule) {
  const judge = createFit(schedule)(venue);
  return (time: ClassTime) => ({
    off: schedule.on(time.date).off,
    km: distanceKm(schedule.on(time.date).place, venue),
    clash: judge(time, ['off', 'far']) === 'clash',
  });
}

/** The booked classes that a change newly puts in her time off, out of her reach, or under a class elsewhere. */
export function missedAfterChange(
  booking: BookingTimes & Venue,
  before: ScheduleAvailability,
  after: ScheduleAvailability,
  now: number,
) {
  const [oldSchedule, newSchedule] = [createSchedule(before, []), createSchedule(after, [])];
  const [earlierAt, laterAt] = [circumstancesAt(booking, oldSchedule), circumstancesAt(booking, newSchedule)];
  return filterClasses(upcoming(booking.classes, booking.zone, now), booking.zone, now, {
    changeDates: [...oldSchedule.changeDates, ...newSchedule.changeDates],
    zones: [...oldSchedule.zones, ...newSchedule.zones],
    passes(time) {
      const [was, is] = [earlierAt(time), laterAt(time)];
      return (is.off && !was.off) || (is.clash && !was.clash) || is.km > Math.max(was.km, after.radiusKm);
    },
  });
}
