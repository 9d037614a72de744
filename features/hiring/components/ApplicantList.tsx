import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Segments } from '@/components/patterns/Segments';
import { Stack } from '@/components/primitives/Layout';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';

import { STAGES, STUDIO_STAGES, type Stage } from '../application.collection';
import { useApplicants } from '../use-applications';
import { ApplicantCard, type ApplicantLinks } from './ApplicantCard';

type Props = ApplicantLinks & { job: Job; header: ReactNode };

export function ApplicantList({ job, header, ...links }: Props) {
  const [stage, setStage] = useState<Stage>(
    () => STUDIO_STAGES.find((option) => job.counts[option]) ?? 'new',
  );
  const applicants = useApplicants(job.id, stage);
  const withdrawn = job.counts.withdrawn ?? 0;

  return (
    <ItemList
      list={applicants}
      header={
        <Stack gap="sm">
          {header}
          <Segments<Stage>
            options={withdrawn > 0 ? STAGES : STUDIO_STAGES}
            value={stage}
            onChange={setStage}
            labelOf={(option) => text.stages[option]}
            countOf={(option) => job.counts[option] ?? 0}
          />
        </Stack>
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={text.hiring.nobodyIn(text.stages[stage])}
          body={stage === 'new' ? text.hiring.noNewBody : text.hiring.swipeHint}
        />
      }
      renderItem={(application) => <ApplicantCard job={job} application={application} {...links} />}
    />
  );
}
