import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Stack } from '@/components/primitives/Layout';
import { text } from '@/localization';

import type { Job } from '../job.collection';
import { rememberJob } from '../use-jobs';
import { JobFacts } from './JobFacts';
import { JobTags } from './JobTags';

type Props = PropsWithChildren<{
  job: Job;
  onPress(): void;
  where?: string;
  tags?: ReactNode;
  showStudio?: boolean;
}>;

export function JobCard({ job, onPress, where, tags, showStudio = true, children }: Props) {
  function open() {
    rememberJob(job);
    onPress();
  }
  return (
    <Card onPress={open} testID="job-card">
      <Stack gap={null}>
        <AppText kind="heading">{job.title}</AppText>
        {showStudio && <AppText color="quiet">{job.studioName || text.common.deletedUser}</AppText>}
      </Stack>
      <JobTags job={job}>{tags}</JobTags>
      <JobFacts job={job} where={where} />
      {children}
    </Card>
  );
}
