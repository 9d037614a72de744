import { useState } from 'react';

import { Banner } from '@/components/patterns/Banner';
import { OfflineNote } from '@/components/patterns/OfflineNote';
import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { classesInConflict } from '@/engine/booking-conflicts';
import { describeJourney } from '@/features/availability/journey-labels.logic';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { acceptConflicts, releaseClasses } from '../booking-source';
import { useBookingConflicts, type BookingConflict } from '../use-booking-conflicts';
import { useTripOffer, workOfBooking } from '../use-trip-offer';
import { TripOffer } from './TripOffer';

const farWorkOf = ({ booking, conflicts }: Pick<BookingConflict, 'booking' | 'conflicts'>, now: number) =>
  conflicts.far.length > 0 ? workOfBooking(booking, now) : null;

function ConflictCard({ booking, conflicts, journeys }: BookingConflict) {
  const now = useNow();
  const online = useOnline();
  const classes = classesInConflict(conflicts);
  const stay = useAction(() => acceptConflicts(booking, conflicts));
  const release = useAction(async () => {
    await releaseClasses(booking, classes);
    showToast({ message: text.bookings.released(describeAmount(classes)) });
  });
  const disabled = !online || stay.busy || release.busy;

  return (
    <Card testID="booking-conflict">
      <Inline>
        <Caption
          title={booking.studioName}
          detail={[booking.jobTitle, booking.siteName].filter(Boolean).join(' · ')}
        />
      </Inline>
      <TripOffer work={farWorkOf({ booking, conflicts }, now)} />
      {(['off', 'far', 'clash'] as const).map(
        (obstacle) =>
          conflicts[obstacle].length > 0 && (
            <ClassSummary
              key={obstacle}
              title={text.bookings.conflicts[obstacle]}
              classes={conflicts[obstacle]}
              zone={booking.zone}
              color="warning"
            />
          ),
      )}
      {journeys.map(({ journey, classes: spoiled }, index) => (
        <ClassSummary
          key={index}
          title={describeJourney(journey)}
          classes={spoiled}
          zone={booking.zone}
          color="warning"
        />
      ))}
      <Inline wrap>
        <Button
          look="tinted"
          label={text.bookings.stayBooked}
          onPress={stay.run}
          busy={stay.busy}
          disabled={disabled}
          grow
        />
        <Button
          look="danger"
          label={text.bookings.releaseAmount(describeAmount(classes))}
          onPress={release.run}
          busy={release.busy}
          disabled={disabled}
          grow
        />
      </Inline>
    </Card>
  );
}

type BannerProps = { found: BookingConflict[]; open: boolean; setOpen(open: boolean): void };

function ConflictBanner({ found, open, setOpen }: BannerProps) {
  const now = useNow();
  const [farWork = null] = found.flatMap((conflict) => farWorkOf(conflict, now) ?? []);
  const lacksTrip = useTripOffer(farWork) !== null;
  const amount = describeAmount(found.flatMap(({ conflicts }) => classesInConflict(conflicts)));
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={
        farWork && lacksTrip
          ? text.relocation.lacksTrip(farWork.place.city)
          : text.bookings.stillBooked(amount)
      }
    >
      <Button look="bare" label={text.bookings.settle} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={text.bookings.conflictTitle} onClose={() => setOpen(false)}>
          <AppText color="quiet">{text.bookings.conflictHint}</AppText>
          {found.map((conflict) => (
            <ConflictCard key={conflict.booking.id} {...conflict} />
          ))}
          <OfflineNote note={text.bookings.conflictOffline} />
        </Sheet>
      )}
    </Banner>
  );
}

/** Stays in view for as long as she is booked for a class that her availability rules out. */
export function BookingConflicts() {
  const found = useBookingConflicts();
  // Kept here, since settling one conflict can bring up another, which has to load.
  const [open, setOpen] = useState(false);
  if (open && found?.length === 0) setOpen(false);

  return found && found.length > 0 && <ConflictBanner found={found} open={open} setOpen={setOpen} />;
}
