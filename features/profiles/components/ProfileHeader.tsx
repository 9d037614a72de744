import { useQuery } from '@tanstack/react-query';

import { AppText } from '@/components/primitives/AppText';
import { Avatar } from '@/components/primitives/Avatar';
import { Stack } from '@/components/primitives/Layout';
import { liveQuery } from '@/services/live-query';
import { documentSubscription } from '@/services/subscriptions';
import { MINUTE } from '@/utils/dates';

import { photosCollection } from '../photo.collection';

type Props = { userId: string; name: string; thumbnail: string | null; tagline: string; isLogo?: boolean };

/** Shows the thumbnail until the full picture arrives. */
export function ProfileHeader({ userId, name, thumbnail, tagline, isLogo }: Props) {
  const photo = useQuery({
    ...liveQuery(documentSubscription(photosCollection.doc({ userId }))),
    enabled: thumbnail !== null,
    gcTime: MINUTE,
    meta: { persist: false },
  });
  return (
    <Stack gap="sm" style={{ alignItems: 'center' }}>
      <Avatar name={name} image={thumbnail && (photo.data?.image ?? thumbnail)} size={104} isLogo={isLogo} />
      <AppText kind="title" role="heading" centred>
        {name}
      </AppText>
      <AppText color="quiet" centred>
        {tagline}
      </AppText>
    </Stack>
  );
}
