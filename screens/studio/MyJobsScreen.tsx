import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { ActionBar } from '@/components/patterns/ActionBar';
import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Segments } from '@/components/patterns/Segments';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { intersect } from '@/engine/class-sets';
import { useAccount } from '@/features/account/use-account';
import { needingAttention, type Uncovered } from '@/features/cover/attention.logic';
import { NeedsAttention } from '@/features/cover/components/NeedsAttention';
import { useOpenRequests } from '@/features/cover/use-requests';
import { STUDIO_STAGES } from '@/features/hiring/application.collection';
import { CoverMeter } from '@/features/jobs/components/CoverMeter';
import { JobCard } from '@/features/jobs/components/JobCard';
import { useHasLocalChanges, useLocalDrafts } from '@/features/jobs/job-drafts-store';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useJobsToCover, useStudioJobs } from '@/features/jobs/use-jobs';
import { useRegulars } from '@/features/regulars/use-regulars';
import { MARK_LOOKS } from '@/features/schedule/components/Marks';
import { allLoaded, mapList, mapLoaded } from '@/hooks/loadable.logic';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { openClass, useRoutes, type TabRoutes } from '../routes';
import { TabScreen } from '../shared/TabScreen';
import { NeedCoverButton } from './NeedCoverButton';

function StageCounts({ job }: { job: Job }) {
  const counts = STUDIO_STAGES.flatMap((stage) =>
    job.counts[stage] ? text.hiring.stageCounts[stage](job.counts[stage]) : [],
  );
  return (
    job.status !== 'draft' && (
      <AppText kind="strong" color={counts.length > 0 ? 'accent' : 'quiet'}>
        {counts.join(' · ') || text.hiring.noApplicants}
      </AppText>
    )
  );
}

function OwnJobCard({ job }: { job: Job }) {
  const navigation = useRoutes();
  const now = useNow();
  const hasLocalChanges = useHasLocalChanges(job.id) && job.status !== 'closed';
  const lostAnInstructor = intersect(uncoveredClasses(job, now), job.released).length > 0;
  const tags = (
    <>
      {lostAnInstructor && <Tag {...MARK_LOOKS.uncovered} label={text.calendar.kinds.uncovered} />}
      {hasLocalChanges && <Tag icon="phone-portrait-outline" label={text.jobs.changedOnThisPhone} />}
    </>
  );
  const open = () =>
    navigation.navigate(job.status === 'draft' ? 'JobEditor' : 'Applicants', { jobId: job.id });

  return (
    <JobCard job={job} showStudio={false} tags={tags} onPress={open}>
      <CoverMeter job={job} />
      <StageCounts job={job} />
    </JobCard>
  );
}

function LocalDrafts() {
  const navigation = useRoutes();
  return (
    <Stack>
      {useLocalDrafts().map(({ key, title }) => (
        <Card key={key} testID="job-card" onPress={() => navigation.navigate('JobEditor', { draftKey: key })}>
          <AppText kind="heading">{title || text.jobs.job}</AppText>
          <Inline wrap>
            <Tag tone="warning" label={text.jobs.states.draft} />
            <Tag icon="phone-portrait-outline" label={text.jobs.onThisPhone} />
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

function Shortcuts() {
  const navigation = useRoutes();
  const asking = useRegulars('asked').data?.length ?? 0;
  return (
    <Inline wrap>
      <Chip
        icon="heart-outline"
        label={text.regulars.withAsking(asking)}
        selected={asking > 0}
        onPress={() => navigation.navigate('Regulars')}
      />
      <Chip
        icon="calendar-outline"
        label={text.hiring.coverCalendar}
        onPress={() => navigation.navigate('Cover')}
      />
    </Inline>
  );
}

export function MyJobsScreen({ route, navigation: tabs }: BottomTabScreenProps<TabRoutes, 'MyJobs'>) {
  const navigation = useRoutes();
  const status = route.params?.status ?? 'open';
  const now = useNow();
  const uncovered = mapLoaded(allLoaded(useJobsToCover(), useOpenRequests()), (loaded) =>
    needingAttention(...loaded, now),
  );
  // A job that was made for a request is the same thing twice while that request heads the list.
  const headsList = ({ id, isCover }: Job) => isCover && uncovered.data?.some(({ job }) => job.id === id);
  const jobs = mapList(useStudioJobs(useAccount().userId, status), (all) =>
    all.filter((job) => !headsList(job)),
  );
  const needsAttention = status === 'open' && Boolean(uncovered.data?.length);
  const hasLocalDrafts = useLocalDrafts().length > 0 && status === 'draft';

  function openUncovered({ request, job, first }: Uncovered) {
    if (request) navigation.navigate('CoverRequest', { requestId: request.id });
    else openClass(navigation, job.id, first);
  }

  const header = (
    <Stack>
      <Shortcuts />
      {status === 'open' && <NeedsAttention uncovered={uncovered} onOpen={openUncovered} />}
      {needsAttention && Boolean(jobs.data?.length) && (
        <AppText kind="heading" role="heading">
          {text.studios.openJobs}
        </AppText>
      )}
      {hasLocalDrafts && <LocalDrafts />}
    </Stack>
  );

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
        header={header}
        empty={
          !hasLocalDrafts &&
          !needsAttention && <EmptyState icon="briefcase-outline" {...text.jobs.noneOfStatus[status]} />
        }
        renderItem={(job) => <OwnJobCard job={job} />}
      />
      <ActionBar>
        <Button
          look="tinted"
          icon="add"
          label={text.jobs.post}
          onPress={() => navigation.navigate('JobEditor')}
          grow
        />
        <NeedCoverButton />
      </ActionBar>
    </TabScreen>
  );
}
