import { useEffect, useState } from 'react';

import { NO_CONFLICTS } from '@/engine/offers';
import { planInSteps } from '@/engine/planner/plan';
import { planInputs, planObstacle } from '@/engine/planner/plan-inputs';
import { offersFromPlan, type PlannedOffer } from '@/engine/planner/plan-offers';
import type { PlanSetting, Run } from '@/engine/planner/runs';
import { useAccount } from '@/features/account/use-account';
import { applyTo } from '@/features/hiring/application-source';
import { noteFormSchema } from '@/features/hiring/application.collection';
import type { Job } from '@/features/jobs/job.collection';
import type { Resume } from '@/features/profiles/resume.collection';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { failureReason, failureText } from '@/services/failure.logic';
import { showToast } from '@/services/overlay-store';
import type { DateRange } from '@/utils/dates';
import { runInSlices } from '@/utils/generators';

import type { Openings } from './use-openings';
import type { Week } from './use-week';

type Proposed = { runs: Run<Job>[]; setting: PlanSetting; obstacle: keyof typeof text.plan.obstacles | null };

/** The best plan for a range. It is worked out again when a run is dropped or the openings change. */
export function useProposal(
  week: Week,
  openings: Openings,
  resume: Resume | null,
  range: DateRange,
  dropped: string[],
) {
  const [proposed, setProposed] = useState<(Proposed & { dropped: string[] }) | null>(null);
  const { from, to } = range;

  useEffect(() => {
    let wanted = true;
    const { candidates, setting } = planInputs({ ...week, ...openings }, resume, { from, to }, Date.now());
    void runInSlices(planInSteps(candidates, setting, dropped), () => wanted).then((runs) => {
      if (!runs || !wanted) return;
      const explain = () =>
        dropped.length > 0 ? 'dropped' : planObstacle(candidates, openings.jobs, setting);
      setProposed({ runs, setting, dropped, obstacle: runs.length === 0 ? explain() : null });
    });
    return () => {
      wanted = false;
    };
  }, [week, openings, resume, from, to, dropped]);

  return (
    proposed && { ...proposed, outdated: proposed.dropped !== dropped || proposed.setting.range.to !== to }
  );
}

/** Applies to every job of a plan. Those that fail stay in `unsent`, and a retry sends only them. */
export function useApplyToAll({ runs, setting }: Pick<Proposed, 'runs' | 'setting'>, onSent: () => void) {
  const { userId } = useAccount();
  const form = useSchemaForm({ note: '' });
  const [unsent, setUnsent] = useState<(PlannedOffer<Job> & { problem: string })[] | null>(null);

  const send = useAction(async () => {
    const written = await form.validate(noteFormSchema);
    if (!written) return;
    const offers = unsent ?? (await runInSlices(offersFromPlan(runs, setting))) ?? [];
    const outcomes = await Promise.all(
      offers.map(({ job, offer }) =>
        applyTo(job, userId, { ...written, offer, acceptedConflicts: NO_CONFLICTS }).then(
          () => [],
          (error: unknown) =>
            failureReason(error) === 'alreadyApplied' ? [] : [{ job, offer, problem: failureText(error) }],
        ),
      ),
    );
    if (outcomes.flat().length > 0) return setUnsent(outcomes.flat());
    onSent();
    showToast({ message: text.plan.sent });
  });

  return { form, send, unsent };
}
