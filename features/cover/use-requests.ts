import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import { useJob } from '@/features/jobs/use-jobs';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { loadableOf } from '@/hooks/query-result';
import { useLiveDocument, useLiveItems } from '@/hooks/use-live';

import { countRegulars } from './cover-source';
import { coverRequestsCollection } from './cover.collection';
import { asksQuery, openRequestsQuery, type CoverTarget } from './cover.logic';

/** A request with its job. Null if this user may not see it. */
export function useRequest(requestId: string) {
  const request = useLiveDocument(coverRequestsCollection.doc({ requestId }));
  const job = useJob(request.data?.jobId ?? null);
  return mapLoaded(allLoaded(request, job, useHiddenUsers()), ([found, itsJob, hidden]) =>
    found && itsJob && !hidden.includes(found.studioId) ? { request: found, job: itsJob } : null,
  );
}

export const useOpenRequests = () => useLiveItems(openRequestsQuery(useAccount().userId));

export const useAsks = (requestId: string) =>
  useLiveItems(asksQuery({ studioId: useAccount().userId, requestId }));

// A query, since the rules hide a missing document.
export const useMyAsk = (requestId: string) =>
  mapLoaded(
    useLiveItems(asksQuery({ instructorId: useAccount().userId, requestId })),
    ([ask]) => ask ?? null,
  );

export const useMyLiveAsks = () => useLiveItems(asksQuery({ instructorId: useAccount().userId, live: true }));

/** Null while there is nothing to count. */
export function useRegularsCount(target: CoverTarget | null) {
  const result = useQuery({
    queryKey: ['regularsCount', target],
    queryFn: target ? () => countRegulars(target) : skipToken,
    // One yes changes the answer, so none is kept.
    gcTime: 0,
    meta: { persist: false },
  });
  return target && loadableOf(result);
}
