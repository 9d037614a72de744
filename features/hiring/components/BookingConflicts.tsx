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
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { acceptConflicts, releaseClasses } from '../booking-source';
import { useBookingConflicts, type BookingConflict } from '../use-booking-conflicts';

const words = text.bookings;

function ConflictCard({ booking, conflicts, journeys }: BookingConflict) {
  const online = useOnline();
  const classes = classesInConflict(conflicts);
  const stay = useAction(() => acceptConflicts(booking, conflicts));
  const release = useAction(async () => {
    await releaseClasses(booking, classes);
    showToast({ message: words.released(describeAmount(classes)) });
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
      {(['off', 'far', 'clash'] as const).map(
        (obstacle) =>
          conflicts[obstacle].length > 0 && (
            <ClassSummary
              key={obstacle}
              title={words.conflicts[obstacle]}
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
          label={words.stayBooked}
          onPress={stay.run}
          busy={stay.busy}
          disabled={disabled}
          grow
        />
        <Button
          look="danger"
          label={words.releaseAmount(describeAmount(classes))}
          onPress={release.run}
          busy={release.busy}
          disabled={disabled}
          grow
        />
      </Inline>
    </Card>
  );
}

function ConflictBanner({ found }: { found: BookingConflict[] }) {
  const [open, setOpen] = useState(false);
  const amount = describeAmount(found.flatMap(({ conflicts }) => classesInConflict(conflicts)));
  return (
    <Banner tone="warning" icon="warning" message={words.stillBooked(amount)}>
      <Button look="bare" label={words.settle} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={words.conflictTitle} onClose={() => setOpen(false)}>
          <AppText color="quiet">{words.conflictHint}</AppText>
          {found.map((conflict) => (
            <ConflictCard key={conflict.booking.id} {...conflict} />
          ))}
          <OfflineNote note={words.conflictOffline} />
        </Sheet>
      )}
    </Banner>
  );
}

/** Stays in view for as long as she is booked for a class that her availability rules out. */
export function BookingConflicts() {
  const found = useBookingConflicts();
  return found.length > 0 && <ConflictBanner found={found} />;
}
