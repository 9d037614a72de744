import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import type { Origin } from '@/features/places/use-origin';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { useFilters } from '@/features/search/filters-store';
import { useLiveDocument } from '@/hooks/use-live';
import { useSearch } from '@/hooks/use-search';
import { readFromServer } from '@/services/server-reads';
import { HOUR } from '@/utils/dates';

import { arrivalNotesCollection, studiosCollection } from './studio.collection';
import { studioNameSearch, studioSearch } from './studio.logic';

export const useStudio = (studioId: string | null) =>
  useLiveDocument(studioId ? studiosCollection.doc({ userId: studioId }) : null);

export const useMyStudio = () => useStudio(useAccount().userId);

export const useMyArrivalNotes = () => useLiveDocument(arrivalNotesCollection.doc(useAccount()));

/** Read once for all of a studio's cards. It is not kept on the phone, where it would crowd out her own data. */
export const useStudioLogo = (studioId: string | null) =>
  useQuery({
    queryKey: ['logo', studioId],
    queryFn: async () =>
      (studioId && (await readFromServer(studiosCollection.doc({ userId: studioId })))?.logoUrl) ?? null,
    staleTime: HOUR,
    gcTime: HOUR,
    meta: { persist: false },
  }).data;

export function useStudioSearch(origin: Origin, words: string[]) {
  const { radiusKm, country, apparatus } = useFilters();
  const byName = words.length > 0;
  const list = useSearch(
    byName ? ['studios', words] : ['studios', origin.key(radiusKm), country, apparatus],
    () =>
      byName
        ? studioNameSearch(words)
        : studioSearch({ circle: origin.circle(radiusKm), country, apparatus }),
    origin.settled,
  );
  return useWithoutHidden(list, (studio) => studio.id);
}
