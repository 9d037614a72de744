import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Inline, Stack } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { describeRate } from '@/features/pay/rate.logic';
import { StudioLogo } from '@/features/profiles/components/StudioLogo';
import { sitePlaceLabel } from '@/features/profiles/site.logic';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { describeJobTimes, shownTitle } from '../job-labels.logic';
import type { Job } from '../job.collection';
import { rememberJob } from '../use-jobs';
import { JobTags } from './JobTags';

type Props = PropsWithChildren<{
  job: Job;
  onPress(): void;
  where?: string;
  tags?: ReactNode;
  showStudio?: boolean;
}>;

/** Low enough that three fit a screen: who and where, the pay, the times, and then the children. */
export function JobCard({
  job,
  onPress,
  where = sitePlaceLabel(job),
  tags,
  showStudio = true,
  children,
}: Props) {
  const formats = useFormats();
  const { dates, times } = describeJobTimes(job, formats, useNow());
  const studioName = job.studioName || text.common.deletedUser;

  function open() {
    rememberJob(job);
    onPress();
  }

  return (
    <Card onPress={open} testID="job-card" style={{ gap: SPACE.xs, padding: SPACE.md }}>
      <Inline gap="md">
        {showStudio && <StudioLogo studioId={job.studioId} name={job.studioName} size={44} />}
        <Stack gap={null} grow>
          <AppText kind="strong">{shownTitle(job.title)}</AppText>
          <AppText kind="caption" color="quiet">
            {showStudio ? `${studioName} · ${where}` : where}
          </AppText>
        </Stack>
      </Inline>
      <Inline wrap gap="xs" style={{ justifyContent: 'space-between' }}>
        <AppText kind={job.rate ? 'heading' : 'body'} color={job.rate ? 'ink' : 'quiet'}>
          {job.rate ? describeRate(job.rate, formats) : job.payText || text.pay.notStated}
        </AppText>
        <JobTags job={job}>{tags}</JobTags>
      </Inline>
      {job.rate && job.payText ? (
        <AppText kind="caption" color="quiet">
          {job.payText}
        </AppText>
      ) : null}
      <Inline wrap gap={null} style={{ columnGap: SPACE.sm }}>
        <AppText>{times}</AppText>
        {dates && (
          <AppText kind="caption" color="quiet">
            {dates}
          </AppText>
        )}
      </Inline>
      {children}
    </Card>
  );
}
