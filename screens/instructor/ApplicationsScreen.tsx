import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import type { Application, Invitation } from '@/features/hiring/application.collection';
import { ApplicationStatus } from '@/features/hiring/components/ApplicationStatus';
import { JobLink } from '@/features/hiring/components/JobLink';
import { useInvitations, useMyApplications } from '@/features/hiring/use-applications';
import { mapList } from '@/hooks/loadable.logic';
import { text } from '@/localization';
import { uniqueById } from '@/utils/lists';

import { useRoutes } from '../routes';
import { TabScreen } from '../shared/TabScreen';

export function ApplicationsScreen() {
  const navigation = useRoutes();
  const invitations = useInvitations().data ?? [];
  const list = mapList(useMyApplications(), (applications): (Invitation | Application)[] =>
    uniqueById([...invitations, ...applications]),
  );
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
            {(job) =>
              'stage' in item ? (
                <ApplicationStatus application={item} job={job} />
              ) : (
                <Inline>
                  <Tag tone="info" icon="mail" label={text.applications.invited} />
                </Inline>
              )
            }
          </JobLink>
        )}
      />
    </TabScreen>
  );
}
