import { useState, type ComponentProps } from 'react';

import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { intersect } from '@/engine/class-sets';
import { upcoming, type ClassSet } from '@/engine/classes';
import { useAccount } from '@/features/account/use-account';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { releaseClasses } from '../booking-source';
import type { Booking } from '../booking.collection';
import { otherSideOf } from '../booking.logic';

type Props = {
  booking: Booking;
  /** Offers just these, already ticked. Without them, the whole booking is offered, and nothing is ticked. */
  classes?: ClassSet;
};

function ReleaseSheet({ booking, classes, onClose }: Props & { onClose(): void }) {
  const { role } = useAccount();
  const online = useOnline();
  const now = useNow();
  const [chosen, setChosen] = useState(classes ?? []);
  const available = intersect(upcoming(booking.classes, booking.zone, now), classes ?? booking.classes);
  const ticked = intersect(chosen, available);
  const words = text.bookings;

  const release = useAction(async () => {
    await releaseClasses(booking, ticked);
    onClose();
    showToast({ message: words.released(describeAmount(ticked)) });
  });

  return (
    <Sheet
      title={words.release}
      onClose={onClose}
      offlineNote={text.common.needsConnection}
      actions={
        <Button
          look="danger"
          label={words.releaseAmount(describeAmount(release.busy ? chosen : ticked))}
          onPress={release.run}
          busy={release.busy}
          disabled={ticked.length === 0 || !online}
          grow
        />
      }
    >
      <AppText color="quiet">{words.releaseHint(otherSideOf(booking, role).name)}</AppText>
      <ClassPicker available={available} zone={booking.zone} value={ticked} onChange={setChosen} />
    </Sheet>
  );
}

/** For either side. Shows nothing once there is nothing left to release. */
export function ReleaseButton({
  booking,
  classes,
  ...button
}: Props & Partial<ComponentProps<typeof Button>>) {
  const [releasing, setReleasing] = useState(false);
  if (upcoming(classes ?? booking.classes, booking.zone, useNow()).length === 0 && !releasing) return null;
  return (
    <>
      <Button look="warning" label={text.bookings.release} {...button} onPress={() => setReleasing(true)} />
      {releasing && <ReleaseSheet booking={booking} classes={classes} onClose={() => setReleasing(false)} />}
    </>
  );
}
