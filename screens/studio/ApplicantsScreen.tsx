import { ActionBar } from '@/components/patterns/ActionBar';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { ApplicantList } from '@/features/hiring/components/ApplicantList';
import { ShareJobButton } from '@/features/jobs/components/ShareJobButton';
import { takesApplications } from '@/features/jobs/job-state.logic';
import { isOpen } from '@/features/jobs/job.logic';
import { useJob } from '@/features/jobs/use-jobs';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';
import { JobCover } from './JobCover';
import { JobMenu } from './JobMenu';
import { useApplicantLinks } from './use-applicant-links';

export function ApplicantsScreen({ route, navigation }: ScreenProps<'Applicants'>) {
  const { jobId } = route.params;
  const loaded = useJob(jobId);
  const links = useApplicantLinks();
  const now = useNow();

  const actions = loaded.data && (
    <>
      {isOpen(loaded.data, now) && !loaded.data.isCover && (
        <IconButton
          icon="create-outline"
          label={text.jobs.edit}
          onPress={() => navigation.navigate('JobEditor', { jobId })}
        />
      )}
      <ShareJobButton job={loaded.data} />
      <JobMenu job={loaded.data} />
    </>
  );

  return (
    <Screen title={text.hiring.applicants} actions={actions}>
      <Loaded from={loaded}>
        {(job) => (
          <>
            <ApplicantList job={job} aboveStages={<JobCover job={job} />} {...links} />
            {takesApplications(job, now) && (
              <ActionBar>
                <Button
                  look="tinted"
                  icon="search"
                  label={text.hiring.whoIsFree}
                  onPress={() => navigation.navigate('WhoIsFree', { jobId })}
                  grow
                />
              </ActionBar>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
