import { useAccount } from '@/features/account/use-account';
import { useAvailability } from '@/features/availability/use-availability';
import { useOrigin } from '@/features/places/use-origin';
import { useResume } from '@/features/profiles/use-resumes';
import { useStudio } from '@/features/profiles/use-studios';
import { allLoaded, mapLoaded } from '@/hooks/loadable.logic';

/** Where this account's distances are measured from. */
export function useMyOrigin() {
  const { role, userId } = useAccount();
  const studio = useStudio(role === 'studio' ? userId : null);
  const resume = useResume(role === 'instructor' ? userId : null);
  return useOrigin(
    mapLoaded(
      allLoaded(studio, resume, useAvailability()),
      ([own, written, availability]) => own ?? written?.place ?? availability?.home ?? null,
    ),
  );
}
