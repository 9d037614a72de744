import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import type { Origin } from '@/features/places/use-origin';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { useFilters } from '@/features/search/filters-store';
import { useLiveDocument } from '@/hooks/use-live';
import { useSearch } from '@/hooks/use-search';
import { liveQuery } from '@/services/live-query';
import { documentSubscription } from '@/services/subscriptions';

import { resumesCollection } from './resume.collection';
import { talentNameSearch, talentSearch } from './talent-search.logic';

export const useResume = (instructorId: string | null) =>
  useLiveDocument(instructorId ? resumesCollection.doc({ userId: instructorId }) : null);

export const useMyResume = () => useResume(useAccount().userId);

/** The server opens a hidden résumé to a studio a moment after she applies, so a refusal is tried again. */
export const useApplicantResume = (instructorId: string, expectsAccess: boolean) =>
  useQuery({
    ...liveQuery(documentSubscription(resumesCollection.doc({ userId: instructorId }))),

    refetchInterval: ({ state }) => expectsAccess && state.data === null && 3000,
  }).data;

export function useTalentSearch(origin: Origin, words: string[]) {
  const { radiusKm, apparatus, type, certification, relocates } = useFilters();
  const filters = { apparatus, type, certification, relocates };
  const byName = words.length > 0;
  const list = useSearch(
    byName ? ['talent', words] : ['talent', origin.key(radiusKm), filters],
    () => (byName ? talentNameSearch(words) : talentSearch({ ...filters, circle: origin.circle(radiusKm) })),
    origin.settled,
  );
  return useWithoutHidden(list, (resume) => resume.id);
}
