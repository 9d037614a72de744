import { missedAfterChange } from '@/engine/missed-classes';
import type { Availability } from '@/features/availability/availability.collection';
import { changeAvailability } from '@/features/availability/use-availability';
import { releaseClasses } from '@/features/hiring/booking-source';
import { useBookings } from '@/features/hiring/use-bookings';
import { describeAmount, describeClasses } from '@/features/jobs/class-labels.logic';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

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
