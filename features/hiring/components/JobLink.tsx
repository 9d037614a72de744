import type { ReactNode } from 'react';

import { LinkRow } from '@/components/patterns/LinkRow';
import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { describeJob } from '@/features/jobs/components/JobCaption';
import { shownTitle } from '@/features/jobs/job-labels.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useJob } from '@/features/jobs/use-jobs';
import { ReportButton } from '@/features/safety/components/ReportButton';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { failureText } from '@/services/failure.logic';

import type { Invitation } from '../application.collection';

type Props = { about: Invitation; onOpen(): void; children(job: Job | null): ReactNode };

/** A card that names the job of an application or invitation, and leads to it. */
export function JobLink({ about: { jobId, studioId }, onOpen, children }: Props) {
  const formats = useFormats();
  const hidden = useHiddenUsers().data?.includes(studioId);
  const loaded = useJob(hidden ? null : jobId);
  const job = loaded.data;
  const whileAbsent = loaded.status === 'failed' ? failureText(loaded.error) : text.common.loading;
  return (
    <Card testID="application-card">
      {job ? (
        <LinkRow title={shownTitle(job.title)} detail={describeJob(job, formats)} onPress={onOpen} />
      ) : (
        <AppText kind="strong" color="quiet">
          {job === null ? text.applications.jobGone : whileAbsent}
        </AppText>
      )}
      {job !== undefined && children(job)}
      {hidden && <ReportButton otherId={studioId} />}
    </Card>
  );
}
