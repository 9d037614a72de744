import { useMemo } from 'react';

import { createFit, type Fit, type Judge } from '@/engine/fit';
import { scheduleIfSheGoes } from '@/engine/relocation';
import { createSchedule, type Schedule } from '@/engine/schedule';
import { useAccount } from '@/features/account/use-account';
import type { Availability } from '@/features/availability/availability.collection';
import { useAvailability } from '@/features/availability/use-availability';
import type { Booking } from '@/features/hiring/booking.collection';
import { wouldRelocate } from '@/features/hiring/relocation.logic';
import { useBookings } from '@/features/hiring/use-bookings';
import type { Job } from '@/features/jobs/job.collection';
import { useResume } from '@/features/profiles/use-resumes';
import { allLoaded, mapLoaded, type Loadable } from '@/hooks/loadable.logic';

export type Week = {
  availability: Availability;
  bookings: Booking[];
  schedule: Schedule;
  fit: Fit;
  isWillingToRelocate: boolean;
  /** Her week as a job is judged against it: as it is or, if she would relocate for that job, as it would be there. */
  at(job: Job): { relocates: boolean; schedule: Schedule; judge: Judge };
};

function weekOfInstructor(availability: Availability, bookings: Booking[], relocate: boolean): Week {
  const schedule = createSchedule(availability, bookings);
  const fit = createFit(schedule);

  function at(job: Job) {
    const now = Date.now();
    if (!wouldRelocate(job, { relocate }, availability, now))
      return { relocates: false, schedule, judge: fit(job) };
    const there = scheduleIfSheGoes(schedule, job, now);
    return { relocates: true, schedule: there, judge: createFit(there)(job) };
  }
  return { availability, bookings, schedule, fit, isWillingToRelocate: relocate, at };
}

/** Her availability and bookings, ready to judge fit. Null until she has a home city. */
export function useWeek(from?: string): Loadable<Week | null> {
  const { role, userId } = useAccount();
  const stored = useAvailability();
  const booked = useBookings(from);
  const relocate = useResume(role === 'instructor' ? userId : null).data?.relocate ?? false;

  return useMemo(
    () =>
      mapLoaded(
        allLoaded(stored, booked),
        ([availability, bookings]) => availability && weekOfInstructor(availability, bookings, relocate),
      ),
    [stored, booked, relocate],
  );
}
