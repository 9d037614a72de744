import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { loadableOf } from '@/hooks/query-result';
import { MINUTE } from '@/utils/dates';
import { fold } from '@/utils/fold';
import { samePoint } from '@/utils/geo';

import { findCentre, searchAllCities, searchLargeCities } from './city-source';
import { placeOf, type PinnedPlace, type PositionSource } from './place.logic';

const TYPING_PAUSE = 250;

/** Large cities are found on the phone at once. `smallPlaces` says whether the server has added the rest. */
export function useCitySearch(typed: string) {
  const wanted = useDeferredValue(fold(typed));
  const [asked] = useDebounce(wanted, TYPING_PAUSE);
  const large = useMemo(() => searchLargeCities(wanted), [wanted]);
  const whole = useQuery({
    queryKey: ['cities', wanted],
    queryFn: () => searchAllCities(wanted),
    enabled: wanted !== '' && asked === wanted,
    staleTime: Infinity,
    gcTime: MINUTE,
    meta: { persist: false },
  });

  return { cities: whole.data ?? large, smallPlaces: wanted ? loadableOf(whole) : null };
}

/** Before positions had a source, a phone was the only way to leave the centre. Undefined until that is known. */
export function usePositionSource(place: PinnedPlace): PositionSource | undefined {
  const centre = useQuery({
    queryKey: ['centre', placeOf(place)],
    queryFn: () => findCentre(place),
    enabled: !place.positionFrom,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
  if (place.positionFrom || centre === undefined) return place.positionFrom ?? undefined;
  return samePoint(centre ?? place, place) ? 'centre' : 'phone';
}
