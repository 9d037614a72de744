import { useAccount } from '@/features/account/use-account';
import { mapLoaded } from '@/hooks/loadable.logic';
import { useNow } from '@/hooks/use-clock';
import { useLiveDocument, useLiveDocuments, useLiveQueries } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { queryClient } from '@/services/query-cache';
import { documentKey } from '@/services/subscriptions';
import { unique, uniqueById } from '@/utils/lists';

import {
  closedWithReleasesQuery,
  listedJobsQuery,
  MAX_CALENDAR_JOBS,
  postingsQuery,
  studioJobsQuery,
} from './job-queries.logic';
import { jobsCollection, type Job } from './job.collection';

export const useJob = (jobId: string | null) => useLiveDocument(jobId ? jobsCollection.doc({ jobId }) : null);

export const useJobsById = (ids: string[]) =>
  useLiveDocuments(unique(ids).map((jobId) => jobsCollection.doc({ jobId })));

export const useStudioJobs = (studioId: string, status: Job['status']) =>
  useLiveList(studioJobsQuery(studioId, status));

export const useListedJobs = (studioId: string) => useLiveList(listedJobsQuery(studioId));

/** The jobs that may have a class without an instructor. */
export function useJobsToCover() {
  const { userId } = useAccount();
  const open = { ...studioJobsQuery(userId, 'open'), limit: MAX_CALENDAR_JOBS };
  const lists = useLiveQueries([open, closedWithReleasesQuery(userId, useNow())]);
  return mapLoaded(lists, (results) => uniqueById(results.flatMap(({ items }) => items)));
}

/** A studio's own job, with as many of its other postings as have loaded. */
export function usePostings(job: Job | null | undefined) {
  const now = useNow();
  const others = useLiveQueries(job?.originId ? [postingsQuery(job.studioId, job.originId, now)] : []);
  return job ? uniqueById([...(others.data?.[0]?.items ?? []), job]) : [];
}

/** Lets a job's own screen paint at once, and offline, from the list that it was tapped in. */
export function rememberJob(job: Job) {
  const queryKey = documentKey(jobsCollection.doc({ jobId: job.id }));
  const isLive = queryClient.getQueryCache().find({ queryKey, type: 'active' });
  if (!isLive) queryClient.setQueryData(queryKey, job);
}
