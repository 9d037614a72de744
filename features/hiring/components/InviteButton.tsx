import type { PropsWithChildren } from 'react';

import { Button } from '@/components/primitives/Button';
import { Tag } from '@/components/primitives/Tag';
import { JobStateTag } from '@/features/jobs/components/JobTags';
import { takesApplications } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { inviteTo } from '../hiring-source';
import { useApplicant, useIsInvited } from '../use-hiring';
import { StatusTag } from './StatusTag';

type Props = PropsWithChildren<{
  job: Job;
  instructorId: string;
  /** Her page of a list, which is asked about at once. */
  among?: string[];
  date?: string | null;
}>;

/** The children show beside the button, for as long as she can be invited. */
export function InviteButton({ job, instructorId, among, date = null, children }: Props) {
  const application = useApplicant(job.id, instructorId, among).data;
  const invited = useIsInvited(job.id, instructorId, among);
  const now = useNow();
  const invitation = useAction(() => inviteTo(job.id, instructorId, date));

  if (application)
    return <StatusTag application={application} job={job} newLabel={text.applications.applied} />;
  if (!takesApplications(job, now)) return <JobStateTag job={job} />;
  if (invited) return <Tag tone="info" icon="mail-outline" label={text.hiring.invited} />;
  return (
    <>
      {children}
      <Button look="tinted" label={text.hiring.invite} onPress={invitation.run} busy={invitation.busy} />
    </>
  );
}
