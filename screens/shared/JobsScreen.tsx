import { useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { ItemList } from '@/components/patterns/ItemList';
import { Segments } from '@/components/patterns/Segments';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { JobCard } from '@/features/jobs/components/JobCard';
import type { Job } from '@/features/jobs/job.collection';
import { useJobSearch } from '@/features/jobs/use-job-search';
import type { Origin } from '@/features/places/use-origin';
import { StudioCard } from '@/features/profiles/components/StudioCard';
import { nearestSite, placeAtSite } from '@/features/profiles/site.logic';
import { useStudioSearch } from '@/features/profiles/use-studios';
import { OpeningCard } from '@/features/schedule/components/OpeningCard';
import { useWeek } from '@/features/schedule/use-week';
import { FilterBar } from '@/features/search/components/FilterBar';
import type { OptionalFilter } from '@/features/search/components/FilterSheet';
import { NoMatches } from '@/features/search/components/NoMatches';
import { useFilters } from '@/features/search/filters-store';
import { useTypedWords, type TypedWords } from '@/features/search/use-typed-words';
import { text } from '@/localization';

import { useRoutes } from '../routes';
import { InviteOthers } from './InviteOthers';
import { TabScreen } from './TabScreen';
import { useSearchOrigin } from './use-my-origin';

type Props = { origin: Origin; search: TypedWords };

function JobResults({ origin, search }: Props) {
  const navigation = useRoutes();
  const teaches = useAccount().role === 'instructor';
  const week = useWeek();
  const jobs = useJobSearch(origin, week, search.words);
  const needsHours = useFilters().fitsOnly && week.status === 'ready' && !week.data?.schedule.hasHours;

  const offered: OptionalFilter[] = ['type', 'country', 'month'];
  if (teaches) offered.push('fitsOnly');
  if (week.data?.availability.minimumPay) offered.push('hideUnderpaid');

  const header = (
    <Stack>
      <FilterBar origin={origin} offered={offered} search={search} searchLabel={text.filters.search.jobs} />
      {teaches && needsHours && (
        <Callout message={text.fit.needsHours}>
          <Button
            look="bare"
            label={text.availability.edit}
            onPress={() => navigation.navigate('Availability')}
          />
        </Callout>
      )}
    </Stack>
  );

  function card(job: Job) {
    const props = {
      job,
      where: origin.describeBriefly(job),
      onPress: () => navigation.navigate('JobDetail', { jobId: job.id }),
    };
    return teaches ? <OpeningCard {...props} week={week.data} /> : <JobCard {...props} />;
  }

  return (
    <ItemList
      list={jobs}
      header={header}
      empty={
        <NoMatches {...text.jobs.noMatches} origin={origin} search={search}>
          {teaches && <InviteOthers />}
        </NoMatches>
      }
      renderItem={card}
    />
  );
}

function StudioResults({ origin, search }: Props) {
  const teaches = useAccount().role === 'instructor';
  const navigation = useRoutes();
  return (
    <ItemList
      list={useStudioSearch(origin, search.words)}
      header={
        <FilterBar
          origin={origin}
          offered={['country']}
          search={search}
          searchLabel={text.filters.search.studios}
          searchesNames
        />
      }
      empty={
        <NoMatches {...text.studios.noMatches} origin={origin} search={search} searchesNames>
          {teaches && <InviteOthers />}
        </NoMatches>
      }
      renderItem={(studio) => (
        <StudioCard
          studio={studio}
          where={origin.describe(placeAtSite(nearestSite(studio.sites, origin.point)))}
          onPress={() => navigation.navigate('StudioDetail', { studioId: studio.id })}
        />
      )}
    />
  );
}

export function JobsScreen() {
  const origin = useSearchOrigin();
  const search = useTypedWords();
  const [shown, setShown] = useState<'jobs' | 'studios'>('jobs');
  return (
    <TabScreen
      title={text.tabs.Jobs}
      toolbar={
        <Segments
          options={['jobs', 'studios']}
          value={shown}
          onChange={setShown}
          labelOf={(option) => text.jobs.lists[option]}
        />
      }
    >
      {shown === 'jobs' ? (
        <JobResults origin={origin} search={search} />
      ) : (
        <StudioResults origin={origin} search={search} />
      )}
    </TabScreen>
  );
}
