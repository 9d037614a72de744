import { Callout } from '@/components/patterns/Callout';
import { refusalToApply } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

export function InvitationStatus({ job }: { job: Job }) {
  const refusal = refusalToApply(job, useNow());
  return refusal ? (
    <Callout tone="neutral" message={text.failures[refusal]} />
  ) : (
    <Callout icon="mail-outline" message={text.applications.invitedBy(job.studioName)} />
  );
}
