import { ActionBar } from '@/components/patterns/ActionBar';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline } from '@/components/primitives/Layout';
import { ApplicantList } from '@/features/hiring/components/ApplicantList';
import { CoverMeter } from '@/features/jobs/components/CoverMeter';
import { JobStateTag } from '@/features/jobs/components/JobTags';
import { ReleasedClasses } from '@/features/jobs/components/ReleasedClasses';
import { takesApplications } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { useJob } from '@/features/jobs/use-jobs';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { useRoutes, type ScreenProps } from '../routes';
import { JobMenu } from './JobMenu';
import { useApplicantLinks } from './use-applicant-links';

function JobHeader({ job }: { job: Job }) {
  const navigation = useRoutes();
  return (
    <>
      <Inline>
        <AppText kind="strong" numberOfLines={2} grow>
          {job.title}
        </AppText>
        <JobStateTag job={job} />
      </Inline>
      <CoverMeter job={job} />
      <ReleasedClasses
        job={job}
        onPostCover={() => navigation.navigate('JobEditor', { jobId: job.id, copy: 'released' })}
      />
    </>
  );
}

export function ApplicantsScreen({ route, navigation }: ScreenProps<'Applicants'>) {
  const { jobId } = route.params;
  const loaded = useJob(jobId);
  const links = useApplicantLinks();
  const now = useNow();

  const actions = loaded.data && (
    <>
      {isOpen(loaded.data, now) && (
        <IconButton
          icon="create-outline"
          label={text.jobs.edit}
          onPress={() => navigation.navigate('JobEditor', { jobId })}
        />
      )}
      <JobMenu job={loaded.data} />
    </>
  );

  return (
    <Screen title={text.hiring.applicants} actions={actions}>
      <Loaded from={loaded}>
        {(job) => (
          <>
            <ApplicantList job={job} header={<JobHeader job={job} />} {...links} />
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
