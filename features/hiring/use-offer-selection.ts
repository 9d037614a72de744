import { useMemo, useState } from 'react';

import { intersect, subtract, union } from '@/engine/class-sets';
import { upcoming, type ClassSet } from '@/engine/classes';
import { freeClasses } from '@/engine/offers';
import { openClassSet } from '@/engine/openings';
import type { Schedule } from '@/engine/schedule';
import { changesBetween } from '@/features/jobs/job-changes.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useNow } from '@/hooks/use-clock';

/** The classes that she has ticked, and what the job has done since she last saw it. */
export function useOfferSelection(
  job: Job,
  schedule: Schedule,
  initial: (open: ClassSet, free: ClassSet) => ClassSet,
) {
  const now = useNow();
  const open = useMemo(() => openClassSet(job, now), [job, now]);
  const free = useMemo(() => freeClasses(open, job, schedule, now), [open, job, schedule, now]);
  const [chosen, setChosen] = useState(() => initial(open, free));
  const [seen, setSeen] = useState(job);
  const ticked = intersect(chosen, open);

  return {
    open,
    free,
    ticked,
    setTicked: setChosen,
    changes: changesBetween(seen, job),
    /** Ticked, but since moved, removed or taken. */
    lost: subtract(upcoming(chosen, job.zone, now), open),
    /** Takes the job as it is now, and ticks what is new and fits. */
    acceptChanges() {
      setChosen(union(ticked, subtract(free, openClassSet(seen, now))));
      setSeen(job);
    },
  };
}
