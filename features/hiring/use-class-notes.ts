import { useMemo } from 'react';

import type { ClassSet } from '@/engine/classes';
import { OBSTACLES } from '@/engine/fit';
import { classesRuledOutBy, classesWithVerdict } from '@/engine/offers';
import type { Schedule } from '@/engine/schedule';
import type { Job } from '@/features/jobs/job.collection';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useAllMyOffers } from './use-standing';

/** What speaks against each of a job's open classes: her week, and her offers to other jobs. */
export function useClassNotes(job: Job, open: ClassSet, schedule: Schedule) {
  const now = useNow();
  const offers = useAllMyOffers(schedule);

  return useMemo(() => {
    const judged = classesWithVerdict(open, job, schedule, now);
    const obstacles = OBSTACLES.filter((obstacle) => obstacle !== 'hours' || schedule.hasHours).map(
      (obstacle) => ({
        label: text.fit.short[obstacle],
        classes: judged(obstacle),
      }),
    );
    const otherOffers = offers
      .filter((offer) => offer.job.id !== job.id)
      .map((offer) => ({
        label: text.fit.alsoOffered(offer.job.studioName),
        classes: classesRuledOutBy(offer, open, job, schedule.availability, now),
      }));
    return [...obstacles, ...otherOffers];
  }, [job, open, schedule, offers, now]);
}
