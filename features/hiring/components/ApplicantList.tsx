import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Segments } from '@/components/patterns/Segments';
import { AppText } from '@/components/primitives/AppText';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { CoverMeter } from '@/features/jobs/components/CoverMeter';
import { JobStateTag } from '@/features/jobs/components/JobTags';
import { InviteToJob } from '@/features/jobs/components/ShareJobButton';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';

import { STUDIO_STAGES, type Stage } from '../application.collection';
import { useApplicants } from '../use-applications';
import { ApplicantCard, type ApplicantLinks } from './ApplicantCard';
import { HireSheet, type Candidate } from './HireSheet';

type Props = ApplicantLinks & { job: Job; aboveStages: ReactNode };

export function ApplicantList({ job, aboveStages, ...links }: Props) {
  const [stage, setStage] = useState<Stage>(
    () => STUDIO_STAGES.find((option) => job.counts[option]) ?? 'new',
  );
  // Kept above the cards, since hers leaves this list as soon as she is hired.
  const [hiring, setHiring] = useState<Candidate | null>(null);
  const applicants = useApplicants(job.id, stage);
  const withdrawn = job.counts.withdrawn ?? 0;

  const header = (
    <Stack gap="sm">
      <Inline>
        <AppText kind="strong" numberOfLines={2} grow>
          {shownTitle(job.title)}
        </AppText>
        <JobStateTag job={job} />
        {/* A sixth tab would not fit a phone's width. */}
        {withdrawn > 0 && (
          <Chip
            role="radio"
            label={`${text.stages.withdrawn} ${withdrawn}`}
            selected={stage === 'withdrawn'}
            onPress={() => setStage('withdrawn')}
          />
        )}
      </Inline>
      <CoverMeter job={job} />
      {aboveStages}
      <Segments<Stage>
        options={STUDIO_STAGES}
        value={stage}
        onChange={setStage}
        labelOf={(option) => text.stages[option]}
        countOf={(option) => job.counts[option] ?? 0}
      />
    </Stack>
  );

  return (
    <>
      <ItemList
        list={applicants}
        header={header}
        empty={
          <EmptyState
            icon="people-outline"
            title={text.hiring.nobodyIn(text.stages[stage])}
            body={stage === 'new' ? text.hiring.noNewBody : text.hiring.swipeHint}
          >
            {stage === 'new' && <InviteToJob job={job} />}
          </EmptyState>
        }
        renderItem={(application) => (
          <ApplicantCard job={job} application={application} onHire={setHiring} {...links} />
        )}
      />
      {hiring && <HireSheet job={job} candidate={hiring} onClose={() => setHiring(null)} />}
    </>
  );
}
