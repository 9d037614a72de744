import { Callout } from '@/components/patterns/Callout';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import { useAction } from '@/hooks/use-action';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { useTripOffer, type FarWork } from '../use-trip-offer';

/** Offers the trip that puts her where she was hired. Shows nothing if she will be there anyway. */
export function TripOffer({ work }: { work: FarWork | null }) {
  const formats = useFormats();
  const offer = useTripOffer(work);
  const words = text.relocation;
  const add = useAction(async () => {
    await offer?.add();
    showToast({ message: words.tripAdded });
  });
  if (!work || !offer) return null;

  const { booked, elsewhere } = offer.displaced;
  const dates = offer.trips.map(formats.range).join(', ');

  return (
    <Callout icon="airplane-outline" message={words.offerTrip(work.place.city, dates)}>
      {offer.hasNoEnd && <AppText color="quiet">{words.noEnd}</AppText>}
      {booked.length + elsewhere.length === 0 && <AppText color="quiet">{words.displacesNothing}</AppText>}
      {booked.map(({ label, ...set }, index) => (
        <ClassSummary
          key={index}
          {...set}
          title={words.displacesBooking(label, describeAmount(set.classes))}
          color="warning"
        />
      ))}
      {booked.length > 0 && <AppText color="quiet">{words.bookingsStay}</AppText>}
      {elsewhere.map(({ label, ...set }, index) => (
        <ClassSummary
          key={index}
          {...set}
          title={words.displacesElsewhere(label || text.calendar.kinds.outside, describeAmount(set.classes))}
        />
      ))}
      <Button icon="airplane" label={words.addTrip} onPress={add.run} busy={add.busy} />
    </Callout>
  );
}
