import { useQueries, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import { type Application, invitationSchema } from '@/features/applications/application.logic';
import { MINUTE } from '@/features/dates/days.logic';
import type { Job } from '@/features/jobs/job.logic';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import type { ClassSet } from '@/features/timetable/classes.logic';
import { classSetOf } from '@/features/timetable/timetable.logic';
import { allLoaded, loadableOf, mapLoaded, type PagedList } from '@/hooks/loadable.logic';
import { useLiveItems } from '@/hooks/use-live';
import { listFeed } from '@/services/feeds';
import { refetchNow } from '@/services/query-cache';
import { chunksOf, type Filter, PAGE_SIZE } from '@/services/query.logic';
import { callServer } from '@/services/server-calls';

import { type FreeInstructor, reviewOffersCall, whoIsFreeCall } from './hiring.logic';

const MAX_CONTACTS = 1000;

/** What the server could book of each offer now, by instructor. Asked again when an offer or the job's cover changes. */
export const usePossibleClasses = (job: Job, applications: Application[]) =>
  useQueries({
    queries: chunksOf(
      applications.filter(({ offer }) => offer.length > 0),
      PAGE_SIZE,
    ).map((page) => ({
      queryKey: ['possible', job.taken, page.map(({ id, offer, offerLapsed }) => [id, offer, offerLapsed])],
      queryFn: () =>
        callServer(reviewOffersCall, {
          jobId: job.id,
          instructorIds: page.map(({ instructorId }) => instructorId),
        }),
      gcTime: 0,
      meta: { fleeting: true },
    })),
    combine: (results) =>
      mapLoaded(allLoaded(...results.map(loadableOf)), (pages): Record<string, ClassSet> =>
        Object.assign({}, ...pages),
      ),
  });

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

/** This studio's invitations and applications, for one job or one instructor. */
export function useContacts(field: 'jobId' | 'instructorId', id: string) {
  const where: Filter[] = [
    ['studioId', '==', useAccount().userId],
    [field, '==', id],
  ];
  const feedOf = (path: string) => [listFeed({ path, where, limit: MAX_CONTACTS }, invitationSchema)];
  return {
    invited: useLiveItems(feedOf('invitations')).data,
    applied: useLiveItems(feedOf('applications')).data,
  };
}

export type Contacts = ReturnType<typeof useContacts>;
