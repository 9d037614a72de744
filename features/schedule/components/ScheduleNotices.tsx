import { Callout } from '@/components/patterns/Callout';
import { UnreadableNotice } from '@/components/patterns/UnreadableNotice';
import { Button } from '@/components/primitives/Button';
import { useUnreadableBookings } from '@/features/hiring/use-bookings';
import type { Loadable } from '@/hooks/loadable.logic';
import { text } from '@/localization';

import type { Openings } from '../use-openings';

type Props = { openings: Loadable<Openings>; from: string; nothingFits: boolean };

/** Whatever the schedule is missing, and why. */
export function ScheduleNotices({ openings, from, nothingFits }: Props) {
  const unreadableBookings = useUnreadableBookings(from);
  return (
    <>
      {openings.status === 'failed' && (
        <Callout tone="warning" message={text.schedule.openingsFailed}>
          <Button look="bare" label={text.common.retry} onPress={openings.retry} />
        </Callout>
      )}
      {nothingFits && <Callout message={text.schedule.nothingFits} />}
      <UnreadableNotice count={unreadableBookings} of="bookings" />
      <UnreadableNotice count={openings.data?.unreadable} />
      {openings.data?.cutShort && <Callout tone="warning" message={text.schedule.tooManyOpenings} />}
    </>
  );
}
