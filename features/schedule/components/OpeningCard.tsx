import { Tag } from '@/components/primitives/Tag';
import { useApplicationsToOpenJobs } from '@/features/hiring/use-applications';
import { JobCard } from '@/features/jobs/components/JobCard';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';

import type { Week } from '../use-week';
import { FitSummary } from './FitSummary';

type Props = { job: Job; week: Week | null | undefined; where?: string; onPress(): void };

/** A job as an instructor sees it in a list. */
export function OpeningCard({ week, ...card }: Props) {
  const applied = useApplicationsToOpenJobs().data?.some(({ jobId }) => jobId === card.job.id);
  return (
    <JobCard
      {...card}
      tags={applied && <Tag tone="info" icon="paper-plane-outline" label={text.applications.applied} />}
    >
      <FitSummary job={card.job} week={week} />
    </JobCard>
  );
}
