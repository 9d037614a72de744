import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Button } from '@/components/primitives/Button';
import type { Application, Invitation } from '@/features/hiring/application.collection';
import { ApplicationStatus, WithdrawButton } from '@/features/hiring/components/ApplicationStatus';
import { InvitationStatus } from '@/features/hiring/components/InvitationStatus';
import { JobLink } from '@/features/hiring/components/JobLink';
import { useInvitations, useMyApplications } from '@/features/hiring/use-applications';
import type { Job } from '@/features/jobs/job.collection';
import { useWeek } from '@/features/schedule/use-week';
import { mapList } from '@/hooks/loadable.logic';
import { text } from '@/localization';
import { uniqueById } from '@/utils/lists';

import { useRoutes } from '../routes';
import { TabScreen } from '../shared/TabScreen';

export function ApplicationsScreen() {
  const navigation = useRoutes();
  const schedule = useWeek().data?.schedule;
  const invitations = useInvitations().data ?? [];
  const list = mapList(useMyApplications(), (applications): (Invitation | Application)[] =>
    uniqueById([...invitations, ...applications]),
  );

  function statusOf(item: Invitation | Application, job: Job | null) {
    if (!('stage' in item)) return job && <InvitationStatus job={job} />;
    return job ? (
      <ApplicationStatus application={item} job={job} schedule={schedule} />
    ) : (
      <WithdrawButton application={item} />
    );
  }

  return (
    <TabScreen title={text.tabs.Applications}>
      <ItemList
        list={list}
        empty={
          <EmptyState icon="paper-plane-outline" {...text.applications.none}>
            <Button
              label={text.applications.findJobs}
              onPress={() => navigation.navigate('Home', { screen: 'Jobs' })}
            />
          </EmptyState>
        }
        renderItem={(item) => (
          <JobLink about={item} onOpen={() => navigation.navigate('JobDetail', { jobId: item.jobId })}>
            {(job) => statusOf(item, job)}
          </JobLink>
        )}
      />
    </TabScreen>
  );
}
