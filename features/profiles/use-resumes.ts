import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import type { Origin } from '@/features/places/use-origin';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { useFilters } from '@/features/search/filters-store';
import { useLiveDocument } from '@/hooks/use-live';
import { useSearch } from '@/hooks/use-search';
import { liveQuery } from '@/services/query-cache';
import { documentSubscription } from '@/services/subscriptions';

import { resumeSchema } from './resume.logic';
import { talentSearch } from './talent-search.logic';

export const useResume = (instructorId: string | null) =>
  useLiveDocument(instructorId && `resumes/${instructorId}`, resumeSchema);

export const useMyResume = () => useResume(useAccount().userId);

/** The server opens a hidden résumé to a studio a moment after she applies, so a refusal is tried again. */
export const useApplicantResume = (instructorId: string, enabled: boolean) =>
  useQuery({
    ...liveQuery(documentSubscription(`resumes/${instructorId}`, resumeSchema)),
    enabled,
    refetchInterval: ({ state }) => state.data === null && 3000,
  }).data;

export function useTalentSearch(origin: Origin) {
  const { radiusKm, apparatus, type, certification } = useFilters();
  const filters = { apparatus, type, certification };
  const list = useSearch(
    ['talent', origin.key(radiusKm), filters],
    origin.settled ? () => talentSearch({ ...filters, circle: origin.circle(radiusKm) }) : null,
  );
  return useWithoutHidden(list, (resume) => resume.id);
}
