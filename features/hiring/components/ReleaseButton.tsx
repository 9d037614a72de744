import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/primitives/Button';
import { upcoming } from '@/engine/classes';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { ReleaseSheet, type ReleaseProps } from './ReleaseSheet';

/** For either side. Shows nothing once there is nothing left to release. */
export function ReleaseButton({
  booking,
  classes,
  ...button
}: ReleaseProps & Partial<ComponentProps<typeof Button>>) {
  const [releasing, setReleasing] = useState(false);
  if (upcoming(classes ?? booking.classes, booking.zone, useNow()).length === 0 && !releasing) return null;
  return (
    <>
      <Button look="warning" label={text.bookings.release} {...button} onPress={() => setReleasing(true)} />
      {releasing && <ReleaseSheet booking={booking} classes={classes} onClose={() => setReleasing(false)} />}
    </>
  );
}
