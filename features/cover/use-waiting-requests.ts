import { intersect } from '@/engine/class-sets';
import { firstClassOf } from '@/engine/classes';
import { jobsCollection } from '@/features/jobs/job.collection';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { useNow } from '@/hooks/use-clock';
import { useEachLiveDocument } from '@/hooks/use-live';
import { byStart } from '@/utils/intervals';
import { unique } from '@/utils/lists';

import { coverRequestsCollection } from './cover.collection';
import { openClassesOf } from './request-state.logic';
import { useMyLiveAsks } from './use-requests';

const UNSETTLED = ['asked', 'notAsked', 'offered'] as const;

/** The open requests that she can still take or has said yes to, the soonest first. */
export function useWaitingRequests() {
  const now = useNow();
  const hidden = useHiddenUsers().data ?? [];
  const asks = (useMyLiveAsks().data ?? []).flatMap((ask) => {
    const state = UNSETTLED.find((one) => one === ask.state);
    return state && !hidden.includes(ask.studioId) ? [{ ...ask, state }] : [];
  });
  // Each loads on its own, so that one which cannot hides no other.
  const requests = useEachLiveDocument(asks.map((ask) => coverRequestsCollection.doc(ask)));
  const jobIds = unique(asks.map(({ jobId }) => jobId));
  const jobs = useEachLiveDocument(jobIds.map((jobId) => jobsCollection.doc({ jobId })));

  return asks
    .flatMap((ask, index) => {
      const [request, job] = [requests[index]?.data, jobs[jobIds.indexOf(ask.jobId)]?.data];
      if (!request || !job) return [];
      const classes = intersect(openClassesOf(request, job, now), ask.classes);
      const first = firstClassOf(classes, job.zone);
      return first ? [{ ask, job, classes, first }] : [];
    })
    .sort((a, b) => byStart(a.first, b.first));
}
