import type { ComponentProps } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { SPACE } from '@/constants/tokens';
import { COUNTED_WEEKS } from '@/engine/classes';
import { OBSTACLES, tallyFit, type FitTally } from '@/engine/fit';
import { openClasses } from '@/engine/openings';
import { datesWithoutTrip, displacedBy } from '@/engine/relocation';
import { missingApparatus } from '@/engine/skills';
import { tightJourneyOf } from '@/engine/tight-journeys';
import { describeJourney } from '@/features/availability/journey-labels.logic';
import { datesAhead } from '@/features/hiring/relocation.logic';
import { describeAmount } from '@/features/jobs/class-labels.logic';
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

function headlineOf(
  tally: FitTally | null,
  job: Job,
  hasHours: boolean,
  relocates: boolean,
): ComponentProps<typeof Tag> {
  if (tally?.total === 0) return { label: text.fit.nothingOpen };
  if (!tally || !hasHours) return { icon: 'help-circle-outline', label: text.fit.unknown };

  const label = text.fit[relocates ? 'fitsIfYouGo' : 'fits'](
    tally.free,
    tally.total,
    job.endDate ? null : COUNTED_WEEKS,
  );
  if (tally.free === 0) return { icon: 'close-circle-outline', label };
  if (relocates) return { tone: 'accent', icon: 'airplane', label };
  return { tone: 'accent', icon: tally.free === tally.total ? 'checkmark-circle' : 'contrast', label };
}

function describeDisplaced(job: Job, { schedule }: Week, now: number) {
  const { booked } = displacedBy(
    datesWithoutTrip(datesAhead(job, now), schedule.availability),
    job,
    schedule,
    now,
  );
  return booked.length > 0
    ? text.relocation.wouldDisplace(describeAmount(booked.flatMap(({ classes }) => classes)))
    : null;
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
  const there = week?.at(job);
  const tally = there ? tallyFit(classes, there.judge) : null;
  const relocates = there?.relocates ?? false;
  const hasHours = week?.schedule.hasHours ?? false;

  const rushed =
    hasHours && tally?.travel ? classes.find((time) => there?.judge(time) === 'travel') : undefined;
  const journey = there && rushed && tightJourneyOf(rushed, job, there.schedule);
  const warning = [
    journey && describeJourney(journey),
    week && relocates && describeDisplaced(job, week, now),
  ]
    .filter(Boolean)
    .join('\n');

  const nearHome = week && distanceKm(week.availability.home, job) <= week.availability.radiusKm;
  const wording = { ...text.fit.reasons, far: text.fit.reasons[nearHome || relocates ? 'away' : 'far'] };
  const reasons = OBSTACLES.flatMap((obstacle) =>
    hasHours && tally?.[obstacle] ? wording[obstacle](tally[obstacle]) : [],
  );

  return (
    <Inline wrap gap="xs" style={{ columnGap: SPACE.sm }}>
      {job.timetable && <Tag {...headlineOf(tally, job, hasHours, relocates)} />}
      {missing.length > 0 && <Tag tone="warning" label={text.fit.needs(apparatusLabel(missing))} />}
      {underpaid && <Tag tone="warning" icon="cash-outline" label={text.pay.underpaid[underpaid]} />}
      {reasons.length > 0 && (
        <AppText kind="caption" color="quiet">
          {reasons.join(' · ')}
        </AppText>
      )}
      {warning ? (
        <AppText kind="caption" color="warning">
          {warning}
        </AppText>
      ) : null}
    </Inline>
  );
}
