import { useMemo } from 'react';

import type { ClassSet } from '@/engine/classes';
import { bookableClasses } from '@/engine/offers';
import { bookingAt, type Schedule } from '@/engine/schedule';
import type { Job } from '@/features/jobs/job.collection';
import { useJobsById } from '@/features/jobs/use-jobs';
import { useNow } from '@/hooks/use-clock';

import type { Application } from './application.collection';
import { scheduleBehind } from './relocation.logic';
import { isInvolved, standingOf, standingOffer, type Offer } from './standing.logic';
import { useAcceptedConflicts, useApplicationsToOpenJobs } from './use-applications';
import { useBooking } from './use-bookings';

/** For either side. Undefined until the bookings are known, without which her classes would read as someone else's. */
export function useStanding(application: Application, job: Job, bookable: ClassSet | undefined) {
  const now = useNow();
  const booking = useBooking(application).data;
  return useMemo(
    () => (booking === undefined ? undefined : standingOf({ application, job, booking, bookable }, now)),
    [application, job, booking, bookable, now],
  );
}

/** Her own phone checks her offer against her week, as the server would. */
export function useMyStanding(application: Application, job: Job, schedule: Schedule | undefined) {
  const now = useNow();
  const offered = useMemo(() => standingOffer(application, job, now), [application, job, now]);
  const accepted = useAcceptedConflicts(offered.length > 0 ? [application] : [])[0]?.data;
  const bookable = useMemo(
    () =>
      schedule &&
      accepted &&
      bookableClasses(offered, job, scheduleBehind(application, job, schedule, now), accepted, now),
    [application, offered, job, schedule, accepted, now],
  );
  return useStanding(application, job, bookable);
}

/** Her offers to these jobs. One that cannot be checked yet counts whole. */
export function useOffers(
  schedule: Schedule | undefined,
  applications?: Application[],
  jobs?: Job[],
): Offer[] {
  const now = useNow();
  const standing = useMemo(() => {
    const jobsById = new Map(jobs?.map((job) => [job.id, job]));
    return (applications ?? []).flatMap((application) => {
      const job = jobsById.get(application.jobId);
      const offered = job ? standingOffer(application, job, now) : [];
      return job && offered.length > 0 ? [{ application, job, offered }] : [];
    });
  }, [applications, jobs, now]);
  const conflicts = useAcceptedConflicts(standing.map(({ application }) => application));

  return useMemo(
    () =>
      standing.map(({ application, job, offered }, index) => {
        const accepted = conflicts[index]?.data;
        const classes =
          schedule && accepted
            ? bookableClasses(offered, job, scheduleBehind(application, job, schedule, now), accepted, now)
            : offered;
        return { job, ...bookingAt(job, classes) };
      }),
    [standing, conflicts, schedule, now],
  );
}

export function useAllMyOffers(schedule: Schedule) {
  const applications = useApplicationsToOpenJobs().data;
  const jobs = useJobsById((applications ?? []).filter(isInvolved).map(({ jobId }) => jobId)).data;
  return useOffers(schedule, applications, jobs);
}
