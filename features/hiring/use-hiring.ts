import { useQueries, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { classSetOf } from '@/engine/timetable';
import { useAccount } from '@/features/account/use-account';
import type { Job } from '@/features/jobs/job.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { mapLoaded, type PagedList } from '@/hooks/loadable.logic';
import { loadableOf } from '@/hooks/query-result';
import { useNow } from '@/hooks/use-clock';
import { useLiveItems } from '@/hooks/use-live';
import { liveQuery } from '@/services/live-query';
import { refetchNow } from '@/services/query-cache';
import { PAGE_SIZE, whereEqual, type Filter } from '@/services/query.logic';
import { askServer } from '@/services/server-calls';
import { documentSubscription } from '@/services/subscriptions';
import { MINUTE } from '@/utils/dates';
import { chunksOf } from '@/utils/lists';

import { applicationsCollection, invitationsCollection, type Application } from './application.collection';
import { reviewOffer } from './hiring-source';
import { whoIsFreeCall, type FreeInstructor } from './hiring.logic';
import { standingOffer } from './standing.logic';

/** What the server could book of an offer now. Each caller asks afresh, and again when the standing offer changes. */
export function useBookableClasses(job: Job, application: Application) {
  const offered = standingOffer(application, job, useNow());
  const result = useQuery({
    queryKey: ['bookable', useId(), offered, application.offeredAt],
    queryFn: async () => (offered.length > 0 ? reviewOffer(application) : []),
    gcTime: 0,
    meta: { persist: false },
  });
  return loadableOf(result);
}

export function useWhoIsFree(job: Job, date: string | null) {
  const result = useQuery({
    queryKey: ['whoIsFree', job.id, date, job.taken, classSetOf(job), job.type, job.apparatus, job.city],
    queryFn: () => askServer(whoIsFreeCall, { jobId: job.id, date }),
    staleTime: MINUTE,
  });
  // The answer is not live, so each résumé is watched, a page at a time, for its photo and for being hidden or deleted since.
  const [length, setLength] = useState(PAGE_SIZE);
  const all = result.data?.instructors ?? [];
  const page = all.slice(0, length);
  const resumes = useQueries({
    queries: page.map(({ id }) => liveQuery(documentSubscription(resumesCollection.doc({ userId: id })))),
  });
  const stillVisible = page.flatMap((instructor, index) => {
    const resume = resumes[index]?.data;
    if (resume === undefined) return [instructor];
    return resume && (resume.visible || instructor.isRegular)
      ? [{ ...instructor, photoUrl: resume.photoUrl }]
      : [];
  });
  const list: PagedList<FreeInstructor> = {
    ...mapLoaded(loadableOf(result), () => stillVisible),
    more: all.length > length ? 'available' : 'none',
    loadMore: () => setLength(length + PAGE_SIZE),
    refresh: () => refetchNow(result),
  };
  const pages = chunksOf(
    all.map(({ id }) => id),
    PAGE_SIZE,
  );
  return {
    list: useWithoutHidden(list, ({ id }) => id),
    total: result.data?.total ?? 0,
    pageOf: (id: string) => pages.find((ids) => ids.includes(id)),
  };
}

/** For up to a page of instructors. A query, since the rules hide a missing document. */
function useFilterFor(jobId: string, instructorIds: string[]): Filter[] {
  const { userId: studioId } = useAccount();
  return [...whereEqual({ studioId, jobId }), ['instructorId', 'in', instructorIds]];
}

/** Callers that name the same instructors in `among` share one listener. */
export function useApplicant(jobId: string, instructorId: string, among = [instructorId]) {
  const where = [...useFilterFor(jobId, among), ...whereEqual({ blocked: false })];
  return mapLoaded(
    useLiveItems(applicationsCollection.query({ where })),
    (applications) => applications.find((one) => one.instructorId === instructorId) ?? null,
  );
}

export function useIsInvited(jobId: string, instructorId: string, among = [instructorId]) {
  const invitations = useLiveItems(invitationsCollection.query({ where: useFilterFor(jobId, among) }));
  return Boolean(invitations.data?.some((one) => one.instructorId === instructorId));
}
