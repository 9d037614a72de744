import { later } from '@/utils/dates';
import { distanceKm } from '@/utils/geo';

import { filterClasses } from './class-sets';
import { type ClassTime, upcoming } from './classes';
import { createFit, type Venue } from './fit';
import { type BookingTimes, createSchedule, type ScheduleAvailability } from './schedule';

type BookedAt = BookingTimes & Venue;

function circumstances(availability: ScheduleAvailability, booking: BookedAt) {
  const schedule = createSchedule(availability, []);
  const judge = createFit(schedule)(booking);
  const at = (time: ClassTime) => ({
    off: schedule.on(time.date).off,
    km: distanceKm(schedule.on(time.date).place, booking),
    clash: judge(time, ['off', 'far']) === 'clash',
  });
  return { at, settledDate: schedule.settledDate };
}

/** The booked classes that a change newly puts in her time off, out of her reach, or under a class elsewhere. */
export function missedAfterChange(
  booking: BookedAt,
  before: ScheduleAvailability,
  after: ScheduleAvailability,
  now: number,
) {
  const [old, next] = [circumstances(before, booking), circumstances(after, booking)];
  const future = upcoming(booking.classes, booking.zone, now);
  return filterClasses(future, booking.zone, later(old.settledDate, next.settledDate), (time) => {
    const [was, is] = [old.at(time), next.at(time)];
    return (is.off && !was.off) || (is.clash && !was.clash) || is.km > Math.max(was.km, after.radiusKm);
  });
}
