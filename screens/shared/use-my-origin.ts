import { useAccount } from '@/features/account/use-account';
import { useAvailability } from '@/features/availability/use-availability';
import type { Job } from '@/features/jobs/job.collection';
import { placeLabel } from '@/features/places/place.logic';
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

/** A job's place and distance. A deleted studio's position is erased, so its distance cannot be told. */
export function useJobPlace(job: Job | null | undefined) {
  const { userId } = useAccount();
  const origin = useMyOrigin();
  if (!job) return undefined;
  return job.studioName && job.studioId !== userId ? origin.describe(job) : placeLabel(job);
}
