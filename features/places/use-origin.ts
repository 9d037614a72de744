import { useQuery } from '@tanstack/react-query';

import type { Loadable } from '@/hooks/loadable.logic';
import { text } from '@/localization';
import { queryClient } from '@/services/query-cache';
import { MINUTE } from '@/utils/dates';
import { distanceKm, type Circle } from '@/utils/geo';

import { distanceLabel, isPinned, placeLabel, type PinnedPlace, type Place } from './place.logic';
import { readPosition, requirePosition } from './position-source';

/** Where distances are measured from: the phone's position, else the home city, else nowhere. */
export function useOrigin(home: Loadable<PinnedPlace | null>) {
  const position = useQuery({
    queryKey: ['position'],
    queryFn: readPosition,
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? 10 * MINUTE : 0),
  });
  const point = position.data ?? (home.data ? { lat: home.data.lat, lng: home.data.lng } : null);
  const homeNote = home.data
    ? text.places[isPinned(home.data) ? 'fromHome' : 'fromCity'](home.data.city)
    : text.places.noOrigin;
  return {
    settled: !position.isPending && home.status !== 'loading',
    point,
    usesPosition: Boolean(position.data),
    note: position.data ? text.places.fromPosition : homeNote,
    circle: (radiusKm: number | null): Circle | null =>
      point && radiusKm ? { centre: point, radiusKm } : null,
    /** Names a search's area. Coarser than the position, so that a saved list is found again from across the street. */
    key: (radiusKm: number | null) =>
      point && radiusKm ? [point.lat.toFixed(2), point.lng.toFixed(2), radiusKm] : null,
    describe: (place: Place & { siteName?: string }) =>
      [place.siteName, placeLabel(place), point && distanceLabel(distanceKm(point, place))]
        .filter(Boolean)
        .join(' · '),
    async locate() {
      queryClient.setQueryData(['position'], await requirePosition());
    },
  };
}

export type Origin = ReturnType<typeof useOrigin>;
