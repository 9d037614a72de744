import { useQuery } from '@tanstack/react-query';

import { Avatar } from '@/components/primitives/Avatar';
import { Stack } from '@/components/primitives/Layout';
import { Words } from '@/components/primitives/Words';
import { MINUTE } from '@/features/dates/days.logic';
import { documentFeed } from '@/services/feeds';
import { liveQuery } from '@/services/query-cache';

import { photoSchema } from '../photo.logic';

type Props = { userId: string; name: string; thumbnail: string | null; tagline: string };

/** Shows the thumbnail until the full picture arrives. */
export function ProfileHeader({ userId, name, thumbnail, tagline }: Props) {
  const photo = useQuery({
    ...liveQuery(documentFeed(`photos/${userId}`, photoSchema)),
    enabled: thumbnail !== null,
    gcTime: MINUTE,
    meta: { fleeting: true },
  });
  return (
    <Stack gap="small" style={{ alignItems: 'center' }}>
      <Avatar name={name} image={thumbnail && (photo.data?.image ?? thumbnail)} size={104} />
      <Words kind="title" role="heading" centred>
        {name}
      </Words>
      <Words color="quiet" centred>
        {tagline}
      </Words>
    </Stack>
  );
}
