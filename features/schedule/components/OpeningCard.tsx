import { StatusTag } from '@/features/hiring/components/StatusTag';
import { useApplicationsToOpenJobs } from '@/features/hiring/use-applications';
import { JobCard } from '@/features/jobs/components/JobCard';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';

import type { Week } from '../use-week';
import { FitSummary } from './FitSummary';

type Props = { job: Job; week: Week | null | undefined; where?: string; onPress(): void };

/** A job as an instructor sees it in a list. */
export function OpeningCard({ week, ...card }: Props) {
  const { job } = card;
  const application = useApplicationsToOpenJobs().data?.find(({ jobId }) => jobId === job.id);
  const status = application && (
    <StatusTag application={application} job={job} newLabel={text.applications.applied} />
  );
  return (
    <JobCard {...card} tags={status}>
      {!application && <FitSummary job={job} week={week} />}
    </JobCard>
  );
}
