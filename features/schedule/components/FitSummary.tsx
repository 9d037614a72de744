import type { ComponentProps } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { COUNTED_WEEKS, type ClassTime } from '@/engine/classes';
import { OBSTACLES, tallyFit, type FitTally } from '@/engine/fit';
import { openClasses } from '@/engine/openings';
import { missingApparatus } from '@/engine/skills';
import { tightJourneyOf } from '@/engine/tight-journeys';
import { describeJourney } from '@/features/availability/journey-labels.logic';
import { underpaidPart } from '@/features/jobs/job-pay.logic';
import { takesApplications } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { useMyResume } from '@/features/profiles/use-resumes';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { distanceKm } from '@/utils/geo';

import type { Week } from '../use-week';

type Props = { job: Job; week: Week | null | undefined };

function firstTightJourney(classes: ClassTime[], job: Job, { fit, schedule }: Week) {
  const judge = fit(job);
  const rushed = classes.find((time) => judge(time) === 'travel');
  return rushed && tightJourneyOf(rushed, job, schedule);
}

function headlineOf(
  tally: FitTally | null,
  hasHours: boolean,
  weeks: number | null,
): ComponentProps<typeof Tag> {
  if (tally?.total === 0) return { label: text.fit.nothingOpen };
  if (!tally || !hasHours) return { icon: 'help-circle-outline', label: text.fit.unknown };
  const label = text.fit.fits(tally.free, tally.total, weeks);
  if (tally.free === 0) return { icon: 'close-circle-outline', label };
  return { tone: 'accent', icon: tally.free === tally.total ? 'checkmark-circle' : 'contrast', label };
}

/** "Fits 28 of 32 classes", and why not the rest. */
export function FitSummary({ job, week }: Props) {
  const now = useNow();
  const resume = useMyResume().data;
  if (!takesApplications(job, now) || week === undefined) return null;

  const missing = resume?.apparatus.length ? missingApparatus(job, resume) : [];
  const underpaid = underpaidPart(job, week?.availability.minimumPay ?? null, now);
  if (!job.timetable && missing.length === 0 && !underpaid) return null;
  const classes = openClasses(job, now);
  const tally = week && tallyFit(classes, week.fit(job));
  const journey = week && tally?.travel ? firstTightJourney(classes, job, week) : null;
  const hasHours = week?.schedule.hasHours ?? false;
  const nearHome = week && distanceKm(week.availability.home, job) <= week.availability.radiusKm;
  const wording = { ...text.fit.reasons, far: text.fit.reasons[nearHome ? 'away' : 'far'] };
  const reasons = OBSTACLES.flatMap((obstacle) =>
    hasHours && tally?.[obstacle] ? wording[obstacle](tally[obstacle]) : [],
  );

  return (
    <Stack gap="xs">
      <Inline wrap>
        {job.timetable && <Tag {...headlineOf(tally, hasHours, job.endDate ? null : COUNTED_WEEKS)} />}
        {missing.length > 0 && <Tag tone="warning" label={text.fit.needs(apparatusLabel(missing))} />}
        {underpaid && <Tag tone="warning" icon="cash-outline" label={text.pay.underpaid[underpaid]} />}
      </Inline>
      {reasons.length > 0 && (
        <AppText kind="caption" color="quiet">
          {reasons.join(' · ')}
        </AppText>
      )}
      {hasHours && journey && (
        <AppText kind="caption" color="warning">
          {describeJourney(journey)}
        </AppText>
      )}
    </Stack>
  );
}
