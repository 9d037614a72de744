import type { Availability } from '@/features/availability/availability.logic';
import { changeAvailability } from '@/features/availability/use-availability';
import { useFormats } from '@/features/dates/clock-store';
import { describeAmount, describeClasses } from '@/features/timetable/wording.logic';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

import { releaseClasses } from './booking-source';
import { missedAfterChange } from './missed-classes.logic';
import { useBookings } from './use-bookings';

/** Changes her availability, then asks whether to release the booked classes that she would now miss. */
export function useChangeOverBookings() {
  const formats = useFormats();
  const bookings = useBookings().data ?? [];

  const offerToRelease = useAction(async (before: Availability, after: Availability) => {
    const affected = bookings
      .map((booking) => ({ booking, classes: missedAfterChange(booking, before, after, Date.now()) }))
      .filter(({ classes }) => classes.length > 0);
    if (affected.length === 0) return;
    const amount = describeAmount(affected.flatMap(({ classes }) => classes));
    const details = affected.map(
      ({ booking, classes }) => `${booking.studioName}\n${describeClasses(classes, formats)}`,
    );
    if (!(await ask({ ...text.bookings.awayQuestion(amount, details), destructive: true }))) return;
    await Promise.all(affected.map(({ booking, classes }) => releaseClasses(booking, classes)));
    showToast({ message: text.bookings.released(amount) });
  });

  return (current: Availability, changes: Partial<Availability>) => {
    changeAvailability(current, changes);
    void offerToRelease.run(current, { ...current, ...changes });
  };
}
