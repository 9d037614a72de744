import { Tag } from '@/components/primitives/Tag';
import { jobStateOf } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useNow } from '@/hooks/use-clock';

import type { Application } from '../application.collection';
import { statusLabel } from '../standing-labels.logic';

type Props = { application: Application; job: Job; newLabel?: string };

export function StatusTag({ application, job, newLabel }: Props) {
  return <Tag {...statusLabel(application, jobStateOf(job, useNow()), newLabel)} />;
}
