import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { ActionBar } from '@/components/patterns/ActionBar';
import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Segments } from '@/components/patterns/Segments';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { useAccount } from '@/features/account/use-account';
import { STUDIO_STAGES } from '@/features/hiring/application.collection';
import { CoverMeter } from '@/features/jobs/components/CoverMeter';
import { JobCard } from '@/features/jobs/components/JobCard';
import type { Job } from '@/features/jobs/job.collection';
import { useStudioJobs } from '@/features/jobs/use-jobs';
import { text } from '@/localization';

import { useRoutes, type TabRoutes } from '../routes';
import { TabScreen } from '../shared/TabScreen';

function StageCounts({ job }: { job: Job }) {
  const counts = STUDIO_STAGES.flatMap((stage) =>
    job.counts[stage] ? `${job.counts[stage]} ${text.stages[stage].toLowerCase()}` : [],
  );
  return (
    job.status !== 'draft' && (
      <AppText kind="strong" color={counts.length > 0 ? 'accent' : 'quiet'}>
        {counts.join(' · ') || text.hiring.noApplicants}
      </AppText>
    )
  );
}

export function MyJobsScreen({ route, navigation: tabs }: BottomTabScreenProps<TabRoutes, 'MyJobs'>) {
  const navigation = useRoutes();
  const status = route.params?.status ?? 'open';
  const jobs = useStudioJobs(useAccount().userId, status);
  return (
    <TabScreen
      title={text.tabs.MyJobs}
      toolbar={
        <Segments
          options={['open', 'draft', 'closed']}
          value={status}
          onChange={(chosen) => tabs.setParams({ status: chosen })}
          labelOf={(option) => text.jobs.statuses[option]}
        />
      }
    >
      <ItemList
        list={jobs}
        empty={<EmptyState icon="briefcase-outline" {...text.jobs.noneOfStatus[status]} />}
        renderItem={(job) => (
          <JobCard
            job={job}
            showStudio={false}
            onPress={() =>
              navigation.navigate(job.status === 'draft' ? 'JobEditor' : 'Applicants', { jobId: job.id })
            }
          >
            <CoverMeter job={job} />
            <StageCounts job={job} />
          </JobCard>
        )}
      />
      <ActionBar>
        <Button
          look="tinted"
          icon="calendar-outline"
          label={text.hiring.coverCalendar}
          onPress={() => navigation.navigate('Cover')}
          grow
        />
        <Button icon="add" label={text.jobs.post} onPress={() => navigation.navigate('JobEditor')} grow />
      </ActionBar>
    </TabScreen>
  );
}
