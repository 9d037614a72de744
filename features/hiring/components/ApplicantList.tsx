import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Segments } from '@/components/patterns/Segments';
import { Stack } from '@/components/primitives/Layout';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';

import { STUDIO_STAGES, type Application } from '../application.collection';
import { useApplicants } from '../use-applications';
import { ApplicantCard } from './ApplicantCard';
import { HireSheet } from './HireSheet';

type Props = { job: Job; header: ReactNode; onOpenResume(instructorId: string): void };

export function ApplicantList({ job, header, onOpenResume }: Props) {
  const [stage, setStage] = useState(() => STUDIO_STAGES.find((option) => job.counts[option]) ?? 'new');
  const [hiring, setHiring] = useState<{ application: Application; name: string } | null>(null);
  const applicants = useApplicants(job.id, stage);

  return (
    <>
      <ItemList
        list={applicants}
        header={
          <Stack>
            {header}
            <Segments
              options={STUDIO_STAGES}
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
        renderItem={(application) => (
          <ApplicantCard
            job={job}
            application={application}
            onOpen={() => onOpenResume(application.instructorId)}
            onHire={(name) => setHiring({ application, name })}
          />
        )}
      />
      {hiring && <HireSheet job={job} {...hiring} onClose={() => setHiring(null)} />}
    </>
  );
}
