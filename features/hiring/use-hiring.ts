import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { classSetOf } from '@/engine/timetable';
import { useAccount } from '@/features/account/use-account';
import type { Job } from '@/features/jobs/job.logic';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { loadableOf, mapLoaded, type PagedList } from '@/hooks/loadable.logic';
import { useLiveItems } from '@/hooks/use-live';
import { refetchNow } from '@/services/query-cache';
import type { Filter } from '@/services/query.logic';
import { callServer } from '@/services/server-calls';
import { listSubscription } from '@/services/subscriptions';
import { MINUTE } from '@/utils/dates';

import { type Application, invitationSchema } from './application.logic';
import { reviewOffer } from './hiring-source';
import { type FreeInstructor, whoIsFreeCall } from './hiring.logic';

/** What the server could book of an offer now. Each caller asks afresh, and again when the offer or the cover changes. */
export function usePossibleClasses(job: Job, application: Application) {
  const result = useQuery({
    queryKey: ['possible', useId(), job.taken, application.offer, application.offerLapsed],
    queryFn: async () => (application.offer.length > 0 ? reviewOffer(application) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
  return loadableOf(result);
}

export function useWhoIsFree(job: Job) {
  const result = useQuery({
    queryKey: ['whoIsFree', job.id, job.taken, classSetOf(job), job.type, job.apparatus, job.city],
    queryFn: () => callServer(whoIsFreeCall, { jobId: job.id }),
    staleTime: MINUTE,
  });
  const list: PagedList<FreeInstructor> = {
    ...mapLoaded(loadableOf(result), ({ instructors }) => instructors),
    more: 'none',
    loadMore: () => {},
    refresh: () => refetchNow(result),
  };
  return { list: useWithoutHidden(list, ({ id }) => id), total: result.data?.total ?? 0 };
}

/** Whether she has an application or an invitation for this studio's job. A query, since the rules hide a missing document. */
export function useHasContact(path: 'applications' | 'invitations', jobId: string, instructorId: string) {
  const where: Filter[] = [
    ['studioId', '==', useAccount().userId],
    ['jobId', '==', jobId],
    ['instructorId', '==', instructorId],
  ];
  return Boolean(useLiveItems([listSubscription({ path, where, limit: 1 }, invitationSchema)]).data?.length);
}
