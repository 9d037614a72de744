import { Fact } from '@/components/patterns/Fact';
import { SwipeRow } from '@/components/patterns/SwipeRow';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Tappable } from '@/components/primitives/Tappable';
import { Words } from '@/components/primitives/Words';
import type { Tone } from '@/constants/tokens';
import {
  type Application,
  type Stage,
  STUDIO_STAGES,
  type StudioStage,
} from '@/features/applications/application.logic';
import { BookedClasses } from '@/features/bookings/components/BookedClasses';
import { useBookings } from '@/features/bookings/use-bookings';
import { useFormats, useNow } from '@/features/dates/clock-store';
import type { Job } from '@/features/jobs/job.logic';
import { InstructorSummary } from '@/features/resumes/components/InstructorSummary';
import { useApplicantResume } from '@/features/resumes/use-resumes';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { isSubset, subtract } from '@/features/timetable/class-sets.logic';
import { type ClassSet, upcoming } from '@/features/timetable/classes.logic';
import { describeAmount, describeSlots } from '@/features/timetable/slot-groups.logic';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

import { moveStage } from '../hiring-source';

const NEXT_STAGE: Partial<Record<Stage, StudioStage>> = {
  new: 'shortlisted',
  shortlisted: 'interview',
  interview: 'hired',
  declined: 'new',
};

type Props = {
  job: Job;
  application: Application;
  possible: ClassSet | undefined;
  onOpen(): void;
  onHire(name: string): void;
};

function OfferLine({ job, application, possible }: Pick<Props, 'job' | 'application' | 'possible'>) {
  const formats = useFormats();
  const booked = useBookings().data?.find(({ id }) => id === application.id)?.classes ?? [];
  const offered = subtract(upcoming(application.offer, job.zone, useNow()), booked);
  const words = text.hiring;
  if (offered.length === 0)
    return (
      <Fact icon="calendar-outline">
        {job.timetable !== null && booked.length === 0 && words.offersNothing}
      </Fact>
    );

  const whole = possible && isSubset(offered, possible);
  return (
    <Stack gap="small" style={{ alignItems: 'flex-start' }}>
      <Words color="quiet">{`${words.offers(describeAmount(offered))}\n${describeSlots(offered, formats)}`}</Words>
      {application.offerLapsed ? (
        <Tag label={words.lapsed} />
      ) : (
        possible && (
          <Tag
            tone={whole ? 'accent' : 'warning'}
            label={whole ? words.allPossible : words.somePossible(describeAmount(possible))}
          />
        )
      )}
    </Stack>
  );
}

export function ApplicantCard({ job, application, possible, onOpen, onHire }: Props) {
  const hidden = useHiddenUsers().data?.includes(application.instructorId);
  const resume = useApplicantResume(application.instructorId, !hidden);
  const name = resume && !hidden ? resume.displayName : text.hiring.applicant;
  const words = text.hiring;

  const move = useAction(async (stage: StudioStage) => {
    if (stage === 'hired') return onHire(name);
    if (
      application.stage === 'hired' &&
      !(await ask({ ...words.leaveHiredQuestion(name), destructive: true }))
    )
      return;
    await moveStage(application, stage);
    showToast({ message: words.moved(name, text.stages[stage]) });
  });

  const swipeTo = (stage: StudioStage | undefined, tone: Tone) =>
    stage && stage !== application.stage
      ? { label: words.moveTo[stage], tone, run: () => move.run(stage) }
      : null;

  return (
    <SwipeRow
      rightwards={swipeTo(NEXT_STAGE[application.stage], 'accent')}
      leftwards={swipeTo('declined', 'danger')}
    >
      <Card testID="applicant-card">
        {resume && !hidden ? (
          <Tappable onPress={onOpen}>
            <InstructorSummary resume={resume} />
          </Tappable>
        ) : (
          <Words kind="strong" color="quiet">
            {hidden ? words.unavailable : text.common.loading}
          </Words>
        )}
        {application.note && !hidden ? <Words>{application.note}</Words> : null}
        <BookedClasses applicationId={application.id} />
        <OfferLine job={job} application={application} possible={possible} />
        {application.stage === 'hired' && Boolean(possible?.length) && (
          <Button label={words.bookMore} onPress={() => onHire(name)} />
        )}
        <Inline wrap gap="hair">
          {STUDIO_STAGES.filter((stage) => stage !== application.stage).map((stage) => (
            <Chip
              key={stage}
              label={words.moveTo[stage]}
              selected={stage === NEXT_STAGE[application.stage]}
              onPress={() => move.run(stage)}
              disabled={move.busy}
            />
          ))}
        </Inline>
      </Card>
    </SwipeRow>
  );
}
