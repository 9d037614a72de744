import { useMemo } from 'react';

import type { ClassSet } from '@/engine/classes';
import { OBSTACLES } from '@/engine/fit';
import { classesRuledOutBy, classesWithVerdict } from '@/engine/offers';
import { isUnderpaid } from '@/engine/pay';
import type { Schedule } from '@/engine/schedule';
import { tightJourneysIn } from '@/engine/tight-journeys';
import { describeJourney } from '@/features/availability/journey-labels.logic';
import { useAvailability } from '@/features/availability/use-availability';
import type { Job } from '@/features/jobs/job.collection';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useAllMyOffers } from './use-standing';

/** What speaks against each of a job's open classes: her week, her offers to other jobs, and her minimum. */
export function useClassNotes(job: Job, open: ClassSet, schedule: Schedule) {
  const now = useNow();
  const minimum = useAvailability().data?.minimumPay ?? null;
  const offers = useAllMyOffers(schedule);

  return useMemo(() => {
    const judged = classesWithVerdict(open, job, schedule, now);
    const obstacles = OBSTACLES.filter((obstacle) => obstacle !== 'hours' || schedule.hasHours).flatMap(
      (obstacle) =>
        obstacle === 'travel'
          ? tightJourneysIn(judged(obstacle), job, schedule, now).map(({ journey, classes }) => ({
              label: describeJourney(journey),
              classes,
            }))
          : { label: text.fit.short[obstacle], classes: judged(obstacle) },
    );
    const underpaid = {
      label: text.pay.underpaid.all,
      classes: open.filter(({ minutes }) => isUnderpaid(job.rate, minutes, minimum)),
    };
    const otherOffers = offers
      .filter((offer) => offer.job.id !== job.id)
      .map((offer) => ({
        label: text.fit.alsoOffered(offer.job.studioName),
        classes: classesRuledOutBy(offer, open, job, schedule.availability, now),
      }));
    return [...obstacles, ...otherOffers, underpaid];
  }, [job, open, schedule, offers, minimum, now]);
}
