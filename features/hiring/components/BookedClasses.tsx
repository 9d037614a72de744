import { useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { type ClassSet, upcoming } from '@/engine/classes';
import { describeAmount, describeClasses } from '@/features/jobs/class-labels.logic';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { releaseClasses } from '../booking-source';
import type { Booking } from '../booking.logic';
import { useBookings } from '../use-bookings';

function ReleaseSheet({ booking, future, onClose }: { booking: Booking; future: ClassSet; onClose(): void }) {
  const online = useOnline();
  const [ticked, setTicked] = useState<ClassSet>([]);
  const release = useAction(async () => {
    await releaseClasses(booking, ticked);
    onClose();
    showToast({ message: text.bookings.released(describeAmount(ticked)) });
  });
  return (
    <Sheet
      title={text.bookings.release}
      onClose={onClose}
      offlineNote={text.common.needsConnection}
      actions={
        <Button
          look="danger"
          label={text.bookings.releaseAmount(describeAmount(ticked))}
          onPress={release.run}
          busy={release.busy}
          disabled={ticked.length === 0 || !online}
          grow
        />
      }
    >
      <AppText color="quiet">{text.bookings.releaseHint}</AppText>
      <ClassPicker available={future} zone={booking.zone} value={ticked} onChange={setTicked} />
    </Sheet>
  );
}

/** What is still to be taught under an application, with the way to release it. For either side. */
export function BookedClasses({ applicationId }: { applicationId: string }) {
  const formats = useFormats();
  const now = useNow();
  const [releasing, setReleasing] = useState(false);
  const booking = useBookings().data?.find(({ id }) => id === applicationId);
  const future = booking ? upcoming(booking.classes, booking.zone, now) : [];
  if (!booking || future.length === 0) return null;
  return (
    <Callout
      tone="accent"
      icon="checkmark-circle"
      message={`${text.bookings.bookedFor(describeAmount(future))}\n${describeClasses(future, formats)}`}
    >
      <Button look="bare" label={text.bookings.release} onPress={() => setReleasing(true)} />
      {releasing && <ReleaseSheet booking={booking} future={future} onClose={() => setReleasing(false)} />}
    </Callout>
  );
}
