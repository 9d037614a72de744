import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { hasClass } from '@/engine/classes';
import { useAccount } from '@/features/account/use-account';
import { BookingConflicts } from '@/features/hiring/components/BookingConflicts';
import { useBookings } from '@/features/hiring/use-bookings';
import { heldClasses } from '@/features/jobs/job-copies.logic';
import { useJob, usePostings } from '@/features/jobs/use-jobs';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';
import { BookedClass } from './BookedClass';
import { UnbookedClass } from './UnbookedClass';

/** One day's classes of a job: who teaches them, or that nobody does. For either side. */
export function ClassScreen({ route }: ScreenProps<'Class'>) {
  const { jobId, ...time } = route.params;
  const { role } = useAccount();
  const now = useNow();
  const hidden = useHiddenUsers().data;
  const linked = mapLoaded(useJob(jobId), (job) => (job && hidden?.includes(job.studioId) ? null : job));
  const bookings = useBookings(time.date);

  // A class released from a closed job may since have been posted again.
  const postings = usePostings(role === 'studio' ? linked.data : null);
  const job = postings.find((posting) => hasClass(heldClasses(posting, now), time)) ?? linked.data;
  const booking = bookings.data?.find(
    (one) => one.jobId === (job?.id ?? jobId) && hasClass(one.classes, time),
  );

  return (
    <Screen title={text.bookings.class} banner={role === 'instructor' && <BookingConflicts />}>
      {booking ? (
        <BookedClass booking={booking} job={job} date={time.date} />
      ) : (
        <Loaded from={mapLoaded(allLoaded(bookings, linked), () => job)}>
          {(found) => <UnbookedClass job={found} time={time} />}
        </Loaded>
      )}
    </Screen>
  );
}
