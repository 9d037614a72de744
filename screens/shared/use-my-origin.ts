import { useAccount } from '@/features/account/use-account';
import { useAvailability } from '@/features/availability/use-availability';
import type { Booking } from '@/features/hiring/booking.collection';
import type { Job } from '@/features/jobs/job.collection';
import { useOrigin } from '@/features/places/use-origin';
import { sitePlaceLabel } from '@/features/profiles/site.logic';
import { useResume } from '@/features/profiles/use-resumes';
import { useStudio } from '@/features/profiles/use-studios';
import { useFilters } from '@/features/search/filters-store';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';

function useHome() {
  const { role, userId } = useAccount();
  const studio = useStudio(role === 'studio' ? userId : null);
  const resume = useResume(role === 'instructor' ? userId : null);
  return mapLoaded(
    allLoaded(studio, resume, useAvailability()),
    ([own, written, availability]) => own ?? availability?.home ?? written?.place ?? null,
  );
}

/** Where a search is centred. */
export const useSearchOrigin = () => useOrigin(useHome(), useFilters().around);

/** Where other distances are measured from. Never a searched city, since no other screen says that it is. */
export const useMyOrigin = () => useOrigin(useHome(), useFilters().around === 'home' ? 'home' : 'phone');

/** The place of a job or booking, and its distance. A deleted studio's position is erased, so that cannot be told. */
export function useWorkPlace(work: Job | Booking | null | undefined) {
  const { userId } = useAccount();
  const origin = useMyOrigin();
  if (!work?.city) return undefined;
  return work.studioName && work.studioId !== userId ? origin.describe(work) : sitePlaceLabel(work);
}
