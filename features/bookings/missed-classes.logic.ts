import { createDiary, type Routine } from '@/features/availability/diary.logic';
import { createFit } from '@/features/availability/fit.logic';
import { later } from '@/features/dates/days.logic';
import { distanceKm } from '@/features/places/place.logic';
import { keepClasses } from '@/features/timetable/class-sets.logic';
import { type ClassTime, upcoming } from '@/features/timetable/classes.logic';

import type { Booking } from './booking.logic';

function circumstances(routine: Routine, booking: Booking) {
  const diary = createDiary(routine, []);
  const judge = createFit(diary)(booking);
  const at = (time: ClassTime) => ({
    off: diary.on(time.date).off,
    km: distanceKm(diary.on(time.date).place, booking),
    clash: judge(time, ['off', 'far']) === 'clash',
  });
  return { at, settledDate: diary.settledDate };
}

/** The booked classes that a change newly puts in her time off, out of her reach, or under a class elsewhere. */
export function missedAfterChange(booking: Booking, before: Routine, after: Routine, now: number) {
  const [old, next] = [circumstances(before, booking), circumstances(after, booking)];
  const future = upcoming(booking.classes, booking.zone, now);
  return keepClasses(future, booking.zone, later(old.settledDate, next.settledDate), (time) => {
    const [was, is] = [old.at(time), next.at(time)];
    return (is.off && !was.off) || (is.clash && !was.clash) || is.km > Math.max(was.km, after.radiusKm);
  });
}
