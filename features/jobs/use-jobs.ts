import { useAccount } from '@/features/account/use-account';
import { useLiveDocument, useLiveItems, useLiveList } from '@/hooks/use-live';
import { queryClient } from '@/services/query-cache';
import { documentKey, documentSubscription, listSubscription } from '@/services/subscriptions';

import { studioJobsQuery } from './job-queries.logic';
import { type Job, jobSchema } from './job.logic';

const MAX_OPEN_JOBS = 500;

export const useJob = (jobId: string | null) => useLiveDocument(jobId && `jobs/${jobId}`, jobSchema);

export const useJobsById = (ids: string[]) =>
  useLiveItems([...new Set(ids)].map((id) => documentSubscription(`jobs/${id}`, jobSchema)));

export const useStudioJobs = (studioId: string, status: Job['status']) =>
  useLiveList(studioJobsQuery(studioId, status), jobSchema);

export const useAllMyOpenJobs = () =>
  useLiveItems([
    listSubscription({ ...studioJobsQuery(useAccount().userId, 'open'), limit: MAX_OPEN_JOBS }, jobSchema),
  ]);

/** Lets a job's own screen paint at once, and offline, from the list that it was tapped in. */
export function rememberJob(job: Job) {
  const queryKey = documentKey(`jobs/${job.id}`);
  const isLive = queryClient.getQueryCache().find({ queryKey, type: 'active' });
  if (!isLive) queryClient.setQueryData(queryKey, job);
}
