import { useAccount } from '@/features/account/use-account';
import { useLiveDocument, useLiveDocuments, useLiveItems } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { queryClient } from '@/services/query-cache';
import { documentKey } from '@/services/subscriptions';
import { unique } from '@/utils/lists';

import { MAX_CALENDAR_JOBS, studioJobsQuery } from './job-queries.logic';
import { jobsCollection, type Job } from './job.collection';

export const useJob = (jobId: string | null) => useLiveDocument(jobId ? jobsCollection.doc({ jobId }) : null);

export const useJobsById = (ids: string[]) =>
  useLiveDocuments(unique(ids).map((jobId) => jobsCollection.doc({ jobId })));

export const useStudioJobs = (studioId: string, status: Job['status']) =>
  useLiveList(studioJobsQuery(studioId, status));

export const useAllMyOpenJobs = () =>
  useLiveItems({ ...studioJobsQuery(useAccount().userId, 'open'), limit: MAX_CALENDAR_JOBS });

/** Lets a job's own screen paint at once, and offline, from the list that it was tapped in. */
export function rememberJob(job: Job) {
  const queryKey = documentKey(jobsCollection.doc({ jobId: job.id }));
  const isLive = queryClient.getQueryCache().find({ queryKey, type: 'active' });
  if (!isLive) queryClient.setQueryData(queryKey, job);
}
