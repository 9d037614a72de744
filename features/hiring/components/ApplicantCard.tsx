import { SwipeRow } from '@/components/patterns/SwipeRow';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import type { Tone } from '@/constants/tokens';
import type { Job } from '@/features/jobs/job.collection';
import { InstructorSummary } from '@/features/profiles/components/InstructorSummary';
import { useApplicantResume } from '@/features/profiles/use-resumes';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

import { STUDIO_STAGES, type Application, type Stage, type StudioStage } from '../application.collection';
import { moveStage } from '../hiring-source';
import { usePossibleClasses } from '../use-hiring';
import { ApplicantOffer } from './ApplicantOffer';
import { BookedClasses } from './BookedClasses';

const NEXT_STAGE: Partial<Record<Stage, StudioStage>> = {
  new: 'shortlisted',
  shortlisted: 'interview',
  interview: 'hired',
  declined: 'new',
};

type Props = {
  job: Job;
  application: Application;
  onOpen(): void;
  onHire(name: string): void;
};

export function ApplicantCard({ job, application, onOpen, onHire }: Props) {
  const resume = useApplicantResume(application.instructorId);
  const possible = usePossibleClasses(job, application).data;
  const name = resume ? resume.displayName : text.hiring.applicant;
  const words = text.hiring;

  const withoutResume = resume === null ? words.noResume : text.common.loading;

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
        {resume ? (
          <Tappable onPress={onOpen}>
            <InstructorSummary resume={resume} />
          </Tappable>
        ) : (
          <AppText kind="strong" color="quiet">
            {withoutResume}
          </AppText>
        )}
        {application.note ? <AppText>{application.note}</AppText> : null}
        <BookedClasses applicationId={application.id} />
        <ApplicantOffer job={job} application={application} possible={possible} />
        {application.stage === 'hired' && Boolean(possible?.length) && (
          <Button label={words.bookMore} onPress={() => onHire(name)} />
        )}
        <Inline wrap gap="xs">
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
