import { useEffect, useState } from 'react';

import { planInputs, planObstacle } from '@/engine/planner/plan-inputs';
import { planWithOffers, type PlannedOffer } from '@/engine/planner/plan-offers';
import type { PlanSetting, Run } from '@/engine/planner/runs';
import type { Offer } from '@/features/hiring/standing.logic';
import type { Job } from '@/features/jobs/job.collection';
import type { Resume } from '@/features/profiles/resume.collection';
import { text } from '@/localization';
import { runInSlices } from '@/utils/generators';

import type { Openings } from './use-openings';
import type { Week } from './use-week';

/** What she asks for. Keep it the same object for as long as it is unchanged. */
export type PlanRequest = Pick<PlanSetting, 'range' | 'wish'>;

type Proposed = {
  runs: Run<Job>[];
  plannedOffers: PlannedOffer<Job>[];
  setting: PlanSetting;
  obstacle: keyof typeof text.plan.obstacles | null;
  request: PlanRequest;
  dropped: string[];
};

/** The best plan for a request. It is worked out again when a run is dropped or the openings change. */
export function useProposal(
  week: Week,
  openings: Openings,
  offers: Offer[],
  resume: Resume | null,
  request: PlanRequest,
  dropped: string[],
) {
  const [proposed, setProposed] = useState<Proposed | null>(null);

  useEffect(() => {
    let wanted = true;
    const sources = { ...week, ...openings, offers, minimumPay: week.availability.minimumPay };
    const { candidates, setting } = planInputs(sources, resume, request, Date.now());

    void runInSlices(planWithOffers(candidates, setting, dropped), () => wanted).then((plan) => {
      if (!plan || !wanted) return;
      const explain = () =>
        dropped.length > 0 ? 'dropped' : planObstacle(candidates, openings.jobs, setting);
      setProposed({
        ...plan,
        setting,
        request,
        dropped,
        obstacle: plan.runs.length === 0 ? explain() : null,
      });
    });
    return () => {
      wanted = false;
    };
  }, [week, openings, offers, resume, request, dropped]);

  return proposed && { ...proposed, outdated: proposed.dropped !== dropped || proposed.request !== request };
}
