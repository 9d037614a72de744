import { Linking } from 'react-native';

import { ActionBar } from '@/components/patterns/ActionBar';
import { Fact } from '@/components/patterns/Fact';
import { ItemList } from '@/components/patterns/ItemList';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { IconButton } from '@/components/primitives/IconButton';
import { Stack } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { JobCard } from '@/features/jobs/components/JobCard';
import { takesApplications } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { useListedJobs } from '@/features/jobs/use-jobs';
import { shareLink } from '@/features/links/share-source';
import { AddressLink } from '@/features/places/components/AddressLink';
import { placeLabel } from '@/features/places/place.logic';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { ProfileHeader } from '@/features/profiles/components/ProfileHeader';
import { nearestSite, placeAtSite } from '@/features/profiles/site.logic';
import type { Studio } from '@/features/profiles/studio.collection';
import { useStudio } from '@/features/profiles/use-studios';
import { websiteUrl } from '@/features/profiles/website.logic';
import { RegularStatus } from '@/features/regulars/components/RegularStatus';
import { SafetyMenu } from '@/features/safety/components/SafetyMenu';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { OpeningCard } from '@/features/schedule/components/OpeningCard';
import { useWeek } from '@/features/schedule/use-week';
import { mapList } from '@/hooks/loadable.logic';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { ifStillHere, type ScreenProps } from '../routes';
import { useMyOrigin } from './use-my-origin';

function About({ studio }: { studio: Studio }) {
  const origin = useMyOrigin();
  const { role } = useAccount();
  const listsSites = studio.sites.length > 1 || studio.sites.some(({ address }) => address);
  const url = websiteUrl(studio.website);
  const visit = useAction((address: string) => Linking.openURL(address));
  return (
    <Stack gap="lg">
      <ProfileHeader
        isLogo
        userId={studio.id}
        name={studio.name}
        thumbnail={studio.logoUrl}
        tagline={origin.describe(placeAtSite(nearestSite(studio.sites, origin.point)))}
      />
      {role === 'instructor' && <RegularStatus otherId={studio.id} name={studio.name} />}
      {(studio.about || url || studio.apparatus.length > 0) && (
        <Card>
          {studio.about ? <AppText selectable>{studio.about}</AppText> : null}
          <Fact icon="barbell-outline">{apparatusLabel(studio.apparatus)}</Fact>
          {url !== null && (
            <LinkRow icon="globe-outline" title={studio.website} onPress={() => visit.run(url)} />
          )}
        </Card>
      )}
      {listsSites && (
        <Section title={studio.sites.length > 1 ? text.sites.title : text.sites.address}>
          {studio.sites.map(placeAtSite).map((place) => (
            <Stack key={place.siteId} gap={null}>
              <AppText color="quiet">{origin.describe(place)}</AppText>
              <AddressLink {...place} />
            </Stack>
          ))}
        </Section>
      )}
      <AppText kind="heading" role="heading">
        {text.studios.openJobs}
      </AppText>
    </Stack>
  );
}

export function StudioDetailScreen({ route, navigation }: ScreenProps<'StudioDetail'>) {
  const { studioId } = route.params;
  const teaches = useAccount().role === 'instructor';
  const now = useNow();
  const week = useWeek().data;
  const studio = useStudio(useHiddenUsers().data?.includes(studioId) ? null : studioId);
  const jobs = mapList(useListedJobs(studioId), (all) => all.filter((job) => takesApplications(job, now)));

  const share = useAction(({ name, ...place }: Studio) =>
    shareLink(text.sharing.studio(name, placeLabel(place)), { name: 'StudioDetail', params: { studioId } }),
  );

  function card(job: Job) {
    const onPress = () => navigation.push('JobDetail', { jobId: job.id });
    return teaches ? (
      <OpeningCard job={job} week={week} onPress={onPress} />
    ) : (
      <JobCard job={job} onPress={onPress} />
    );
  }

  return (
    <Screen
      title={text.account.roles.studio.title}
      actions={
        studio.data && (
          <>
            <IconButton
              icon="share-outline"
              label={text.sharing.shareStudio}
              onPress={() => studio.data && share.run(studio.data)}
            />
            <SafetyMenu
              otherId={studioId}
              name={studio.data.name}
              onBlocked={ifStillHere(navigation, navigation.popToTop)}
            />
          </>
        )
      }
    >
      <Loaded from={studio}>
        {(found) => (
          <>
            <ItemList
              list={jobs}
              header={<About studio={found} />}
              empty={<AppText color="quiet">{text.studios.noOpenJobs}</AppText>}
              renderItem={card}
            />
            {teaches && (
              <ActionBar>
                <Button
                  icon="chatbubble-outline"
                  label={text.messages.message}
                  onPress={() => navigation.navigate('Thread', { otherId: studioId })}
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
