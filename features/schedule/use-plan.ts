import { useEffect, useState } from 'react';

import { planInputs, planObstacle } from '@/engine/planner/plan-inputs';
import { planWithOffers, type PlannedOffer } from '@/engine/planner/plan-offers';
import type { PlanSetting, Run } from '@/engine/planner/runs';
import type { Offer } from '@/features/hiring/standing.logic';
import type { Job } from '@/features/jobs/job.collection';
import type { Resume } from '@/features/profiles/resume.collection';
import { text } from '@/localization';
import type { DateRange } from '@/utils/dates';
import { runInSlices } from '@/utils/generators';

import type { Openings } from './use-openings';
import type { Week } from './use-week';

type Proposed = {
  runs: Run<Job>[];
  plannedOffers: PlannedOffer<Job>[];
  setting: PlanSetting;
  obstacle: keyof typeof text.plan.obstacles | null;
};

/** The best plan for a range. It is worked out again when a run is dropped or the openings change. */
export function useProposal(
  week: Week,
  openings: Openings,
  offers: Offer[],
  resume: Resume | null,
  range: DateRange,
  dropped: string[],
) {
  const [proposed, setProposed] = useState<(Proposed & { dropped: string[] }) | null>(null);
  const { from, to } = range;

  useEffect(() => {
    let wanted = true;
    const { candidates, setting } = planInputs(
      { ...week, ...openings, offers },
      resume,
      { from, to },
      Date.now(),
    );
    void runInSlices(planWithOffers(candidates, setting, dropped), () => wanted).then((plan) => {
      if (!plan || !wanted) return;
      const explain = () =>
        dropped.length > 0 ? 'dropped' : planObstacle(candidates, openings.jobs, setting);
      setProposed({ ...plan, setting, dropped, obstacle: plan.runs.length === 0 ? explain() : null });
    });
    return () => {
      wanted = false;
    };
  }, [week, openings, offers, resume, from, to, dropped]);

  return (
    proposed && { ...proposed, outdated: proposed.dropped !== dropped || proposed.setting.range.to !== to }
  );
}
