import { IconButton } from '@/components/primitives/IconButton';
import { InvitePrompt } from '@/features/links/components/InvitePrompt';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { takesApplications } from '../job-state.logic';
import type { Job } from '../job.collection';
import { useShareJob } from '../use-share-job';

/** Shows nothing for a job that nobody could apply to. */
export function ShareJobButton({ job }: { job: Job }) {
  const share = useShareJob();
  return (
    takesApplications(job, useNow()) && (
      <IconButton icon="share-outline" label={text.sharing.shareJob} onPress={() => share.run(job)} />
    )
  );
}

/** For a job's empty lists. */
export function InviteToJob({ job }: { job: Job }) {
  const share = useShareJob();
  return (
    takesApplications(job, useNow()) && (
      <InvitePrompt
        label={text.sharing.inviteTeachers}
        note={text.sharing.alerts.applicants}
        onPress={() => share.run(job)}
      />
    )
  );
}
