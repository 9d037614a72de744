import { useAccount } from '@/features/account/use-account';
import type { Origin } from '@/features/places/use-origin';
import { useWithoutHidden } from '@/features/safety/use-blocks';
import { useFilters } from '@/features/search/filters-store';
import { useLiveDocument } from '@/hooks/use-live';
import { useSearch } from '@/hooks/use-search';

import { arrivalNotesCollection, studiosCollection } from './studio.collection';
import { studioSearch } from './studio.logic';

export const useStudio = (studioId: string | null) =>
  useLiveDocument(studioId ? studiosCollection.doc({ userId: studioId }) : null);

export const useMyStudio = () => useStudio(useAccount().userId);

export const useMyArrivalNotes = () => useLiveDocument(arrivalNotesCollection.doc(useAccount()));

export function useStudioSearch(origin: Origin) {
  const { radiusKm, country, apparatus } = useFilters();
  const list = useSearch(
    ['studios', origin.key(radiusKm), country, apparatus],
    () => studioSearch({ circle: origin.circle(radiusKm), country, apparatus }),
    origin.settled,
  );
  return useWithoutHidden(list, (studio) => studio.id);
}
