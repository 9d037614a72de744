import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import { setOfClass, spanOf, type ClassSet } from '@/engine/classes';
import { journeyMinutes, type TravelMode } from '@/engine/journeys';
import type { PlannedOffer } from '@/engine/planner/plan-offers';
import type { Run } from '@/engine/planner/runs';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import type { Job } from '@/features/jobs/job.collection';
import { describePay } from '@/features/pay/rate.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { OPEN_END } from '@/utils/dates';

import { describeEarnings } from '../plan-summary.logic';

type Props = {
  jobs: [Job, Run<Job>[]][];
  plannedOffers: PlannedOffer<Job>[];
  travel: TravelMode;
  onOpenJob(jobId: string): void;
  onDrop(runId: string): void;
};

/** `later` is what her offer would add after the plan's weeks. */
function PlanRun({
  run: { job, weekday, classes },
  later,
  onDrop,
}: {
  run: Run<Job>;
  later: ClassSet;
  onDrop(): void;
}) {
  const formats = useFormats();
  const { to } = spanOf(later);

  return (
    <Inline gap={null}>
      <Stack gap={null} grow>
        <ClassSummary classes={classes.flatMap(setOfClass)} zone={job.zone} />
        {later.length > 0 && (
          <AppText kind="caption" color="quiet">
            {text.plan.thenCarriesOn(to === OPEN_END ? null : formats.shortDate(to))}
          </AppText>
        )}
      </Stack>
      <IconButton icon="close-circle-outline" label={text.plan.drop(job.title, weekday)} onPress={onDrop} />
    </Inline>
  );
}

/** One studio's part of a plan: each job with its site, rate and times. */
export function PlanStudio({ jobs, plannedOffers, travel, onOpenJob, onDrop }: Props) {
  const formats = useFormats();

  function jobRows([job, runs]: Props['jobs'][number]) {
    const later = plannedOffers.find((offer) => offer.job === job)?.later ?? [];
    const journey = text.plan.journey(
      Math.max(1, Math.ceil(journeyMinutes(runs[0]?.distanceKm ?? 0, travel))),
    );

    return (
      <Stack key={job.id} gap="xs" testID="plan-job">
        <Tappable onPress={() => onOpenJob(job.id)}>
          <AppText kind="strong" color={job.rate ? 'accent' : 'ink'}>
            {describePay(job, formats) || text.pay.notStated}
          </AppText>
          <AppText>{job.title}</AppText>
          <AppText color="quiet">{`${job.siteName || job.city} · ${journey}`}</AppText>
        </Tappable>
        {runs.map((run) => (
          <PlanRun
            key={run.id}
            run={run}
            later={later.filter(({ day }) => day === run.weekday)}
            onDrop={() => onDrop(run.id)}
          />
        ))}
      </Stack>
    );
  }

  return (
    <Section
      title={jobs[0]?.[0].studioName ?? ''}
      hint={describeEarnings(
        jobs.flatMap(([, runs]) => runs),
        formats,
      )}
    >
      {jobs.map(jobRows)}
    </Section>
  );
}
