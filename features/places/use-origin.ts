import { useQuery } from '@tanstack/react-query';

import { COMMUTING_KM } from '@/engine/relocation';
import type { Loadable } from '@/hooks/loadable.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { queryClient } from '@/services/query-cache';
import { MINUTE } from '@/utils/dates';
import { distanceKm, type Circle } from '@/utils/geo';

import { distanceLabel, isPinned, placeLabel, type PinnedPlace, type Place } from './place.logic';
import { readPosition, requirePosition } from './position-source';

/** What she has asked to measure from. */
export type Around = 'phone' | 'home' | Place;

/** Where distances are measured from: the chosen city, else the phone's position or her home, whichever is known. */
export function useOrigin(home: Loadable<PinnedPlace | null>, chosen: Around) {
  const formats = useFormats();
  const position = useQuery({
    queryKey: ['position'],
    queryFn: () => readPosition(),
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? 10 * MINUTE : 0),
  });

  function sourceFor(around: Around) {
    const words = text.places;
    if (typeof around === 'object')
      return {
        kind: 'city',
        from: around,
        city: around.city,
        note: words.fromChosenCity(around.city),
      } as const;
    if (position.data && (around === 'phone' || !home.data))
      return { kind: 'phone', from: position.data, city: null, note: words.fromPosition } as const;
    if (!home.data) return { kind: null, from: null, city: null, note: words.noOrigin };
    const { city } = home.data;
    return {
      kind: 'home',
      from: home.data,
      city,
      note: words[isPinned(home.data) ? 'fromHome' : 'fromCity'](city),
    } as const;
  }

  const { from, city, note } = sourceFor(chosen);
  const point = from && { lat: from.lat, lng: from.lng };

  return {
    settled: !position.isPending && home.status !== 'loading',
    point,
    city,
    note,
    hasHome: Boolean(home.data),
    sourceFor,
    circle: (radiusKm: number | null): Circle | null =>
      point && radiusKm ? { centre: point, radiusKm } : null,
    /** Names a search's area. Coarser than the position, so that a saved list is found again from across the street. */
    key: (radiusKm: number | null) =>
      point && radiusKm ? [point.lat.toFixed(2), point.lng.toFixed(2), radiusKm] : null,
    describe: (place: Place & { siteName?: string }) =>
      [place.siteName, placeLabel(place), point && distanceLabel(distanceKm(point, place), formats)]
        .filter(Boolean)
        .join(' · '),
    /** For a card, where the country of somewhere near goes without saying. */
    describeBriefly(place: Place & { siteName?: string }) {
      const km = point && distanceKm(point, place);
      const city = km !== null && km < COMMUTING_KM ? place.city : placeLabel(place);
      return [place.siteName, city, km !== null && distanceLabel(km, formats)].filter(Boolean).join(' · ');
    },
    async locate() {
      queryClient.setQueryData(['position'], await requirePosition());
    },
  };
}

export type Origin = ReturnType<typeof useOrigin>;
