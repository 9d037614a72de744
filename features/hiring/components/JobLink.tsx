import type { ReactNode } from 'react';

import { LinkRow } from '@/components/patterns/LinkRow';
import { Card } from '@/components/primitives/Card';
import { AppText } from '@/components/primitives/AppText';
import type { Job } from '@/features/jobs/job.logic';
import { useJob } from '@/features/jobs/use-jobs';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { text } from '@/localization';

import type { Invitation } from '../application.logic';

type Props = { about: Invitation; onOpen(): void; children(job: Job | null | undefined): ReactNode };

/** A card that names the job of an application or invitation, and leads to it. */
export function JobLink({ about: { jobId, studioId }, onOpen, children }: Props) {
  const hidden = useHiddenUsers().data?.includes(studioId);
  const job = useJob(hidden ? null : jobId).data;
  return (
    <Card testID="application-card">
      {job ? (
        <LinkRow
          title={job.title}
          detail={`${job.studioName || text.common.deletedUser} · ${job.city}`}
          onPress={onOpen}
        />
      ) : (
        <AppText kind="strong" color="quiet">
          {job === null ? text.applications.jobGone : text.common.loading}
        </AppText>
      )}
      {children(job)}
    </Card>
  );
}
