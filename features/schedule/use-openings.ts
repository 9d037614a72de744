import { useMemo } from 'react';

import type { Availability } from '@/features/availability/availability.collection';
import { withoutFreedElsewhere } from '@/features/hiring/application.logic';
import {
  useApplicationsToOpenJobs,
  useApplicationsWithFreed,
  useInvitations,
} from '@/features/hiring/use-applications';
import { isOpen } from '@/features/jobs/job.logic';
import { useJobsById } from '@/features/jobs/use-jobs';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { useNow, useToday } from '@/hooks/use-clock';
import { useLiveQueries } from '@/hooks/use-live';
import type { DateRange } from '@/utils/dates';
import { uniqueById } from '@/utils/lists';

import { openingsQueries } from './schedule-days.logic';

/** The open jobs in her reach over a range, with those anywhere that she has applied or been invited to. */
export function useOpenings(availability: Availability | undefined, { from, to }: DateRange) {
  const now = useNow();
  const isPast = to < useToday();
  const queries = useMemo(
    () => (availability && !isPast ? openingsQueries(availability, { from, to }) : []),
    [availability, from, to, isPast],
  );
  const nearby = useLiveQueries(queries);
  const applied = useApplicationsToOpenJobs();
  const invited = useInvitations();
  const withFreed = useApplicationsWithFreed();
  const hiddenUsers = useHiddenUsers();

  const nearbyIds = new Set(nearby.data?.flatMap(({ items }) => items.map(({ id }) => id)));
  const followedIds = [...(applied.data ?? []), ...(invited.data ?? [])].map(({ jobId }) => jobId);
  const elsewhere = useJobsById(nearby.data ? followedIds.filter((id) => !nearbyIds.has(id)) : []);

  return useMemo(
    () =>
      mapLoaded(
        allLoaded(nearby, elsewhere, applied, invited, hiddenUsers, withFreed),
        ([near, far, applications, invitations, hidden, freedFrom]) => ({
          jobs: uniqueById([...near.flatMap(({ items }) => items), ...far])
            .filter((job) => isOpen(job, now) && !hidden.includes(job.studioId))
            .map((job) =>
              applications.some(({ jobId }) => jobId === job.id)
                ? job
                : withoutFreedElsewhere(job, freedFrom),
            ),
          applications,
          invitations,
          cutShort: near.some(({ isFull }) => isFull),
          unreadable: near.reduce((sum, { unreadable }) => sum + unreadable, 0),
        }),
      ),
    [nearby, elsewhere, applied, invited, hiddenUsers, withFreed, now],
  );
}

export type Openings = NonNullable<ReturnType<typeof useOpenings>['data']>;
