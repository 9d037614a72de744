import { Callout } from '@/components/patterns/Callout';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Icon } from '@/components/primitives/Icon';
import { Inline } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { failureText } from '@/services/failure.logic';

import type { Booking } from '../booking.collection';
import { isCurrent } from '../booking.logic';
import { useArrivalNotes } from '../use-bookings';

function Notes({ booking }: { booking: Booking }) {
  const notes = useArrivalNotes(booking);
  if (notes.data === '') return null;
  if (notes.status === 'failed')
    return (
      <Callout tone="warning" icon="key-outline" message={text.sites.notesFailed(failureText(notes.error))}>
        <Button look="bare" label={text.common.retry} onPress={notes.retry} />
      </Callout>
    );

  return (
    <Inline gap="md" testID="arrival-notes" style={{ alignItems: 'flex-start' }}>
      <Icon name="key-outline" color="accent" size={22} />
      <Caption title={text.sites.arrivalNotes} detail={notes.data ?? text.common.loading} />
    </Inline>
  );
}

/** How to get in, for an instructor with a class there that is not over. */
export function ArrivalNotes({ booking }: { booking: Booking }) {
  const now = useNow();
  const mayRead = useAccount().role === 'instructor' && booking.siteId !== null && isCurrent(booking, now);
  return mayRead && <Notes booking={booking} />;
}
