import { Fact } from '@/components/patterns/Fact';
import { SwipeRow } from '@/components/patterns/SwipeRow';
import { AppText } from '@/components/primitives/AppText';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline } from '@/components/primitives/Layout';
import { Tappable } from '@/components/primitives/Tappable';
import type { Tone } from '@/constants/tokens';
import type { Job } from '@/features/jobs/job.collection';
import { InstructorSummary } from '@/features/profiles/components/InstructorSummary';
import { Papers } from '@/features/profiles/components/Papers';
import { useApplicantResume } from '@/features/profiles/use-resumes';
import { RegularStatus } from '@/features/regulars/components/RegularStatus';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask, showToast } from '@/services/overlay-store';

import type { Application, Stage, StudioStage } from '../application.collection';
import { moveStage } from '../hiring-source';
import { useBookableClasses } from '../use-hiring';
import { useStanding } from '../use-standing';
import { ApplicantActions } from './ApplicantActions';
import type { Candidate } from './HireSheet';
import { StandingDetails } from './StandingDetails';

const NEXT_STAGE: Partial<Record<Stage, StudioStage>> = {
  new: 'shortlisted',
  shortlisted: 'interview',
  interview: 'hired',
  declined: 'new',
};

export type ApplicantLinks = {
  onOpenResume(instructorId: string): void;
  onMessage(instructorId: string, name: string): void;
};

type Props = ApplicantLinks & { job: Job; application: Application; onHire(candidate: Candidate): void };

export function ApplicantCard({ job, application, onHire, ...links }: Props) {
  const { instructorId, stage: current } = application;
  const withdrawn = current === 'withdrawn';
  const resume = useApplicantResume(instructorId, !withdrawn);
  const standing = useStanding(application, job, useBookableClasses(job, application).data);
  const words = text.hiring;
  const name = resume?.displayName || application.instructorName || words.applicant;

  const move = useAction(async (stage: StudioStage) => {
    if (stage === 'hired') return onHire({ application, name });
    if (current === 'hired' && !(await ask({ ...words.leaveHiredQuestion(name), destructive: true }))) return;
    await moveStage(application, stage);
    showToast({ message: words.moved(name, text.stages[stage]) });
  });

  const swipeTo = (stage: StudioStage | undefined, tone: Tone) =>
    stage && stage !== current && !withdrawn
      ? { label: words.moveTo[stage], tone, run: () => move.run(stage) }
      : null;

  return (
    <SwipeRow rightwards={swipeTo(NEXT_STAGE[current], 'accent')} leftwards={swipeTo('declined', 'danger')}>
      <Card testID="applicant-card">
        {resume ? (
          <Inline gap={null} style={{ alignItems: 'flex-start' }}>
            <Tappable onPress={() => links.onOpenResume(instructorId)} style={{ flex: 1 }}>
              <InstructorSummary resume={resume} />
            </Tappable>
            <IconButton
              icon="chatbubble-outline"
              label={words.message(name)}
              onPress={() => links.onMessage(instructorId, name)}
            />
          </Inline>
        ) : (
          <Inline>
            <Caption title={name} detail={resume === null ? words.noResume : text.common.loading} />
          </Inline>
        )}
        {resume && <Papers resume={resume} />}
        <Fact icon="airplane-outline">
          {application.relocates && !withdrawn && text.relocation.wouldRelocate}
        </Fact>
        {application.note ? <AppText>{application.note}</AppText> : null}
        {standing && <StandingDetails standing={standing} zone={job.zone} />}
        {standing && !withdrawn && (
          <ApplicantActions
            application={application}
            next={standing.next.studio}
            onMove={move.run}
            busy={move.busy}
          />
        )}
        {resume && !withdrawn && current !== 'declined' && (
          <RegularStatus otherId={instructorId} name={name} />
        )}
      </Card>
    </SwipeRow>
  );
}
