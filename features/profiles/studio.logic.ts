import { z } from 'zod';

import type { Apparatus } from '@/constants/teaching';
import { listingCells, searchCells } from '@/features/places/cells.logic';
import { placeOf } from '@/features/places/place.logic';
import { defineCall } from '@/services/call.logic';
import { filterIf } from '@/services/query.logic';
import { firstLimit, type Search } from '@/services/search.logic';
import { isInside, type Circle } from '@/utils/geo';
import { editSchema } from '@/utils/schemas';

import { fullPhotoSchema } from './photo.collection';
import { studioFormSchema, studiosCollection, type Studio, type StudioForm } from './studio.collection';

export function studioFormOf(studio: Studio | null): StudioForm {
  if (!studio) return { name: '', logoUrl: null, about: '', apparatus: [], website: '', place: null };
  const { name, logoUrl, about, apparatus, website } = studio;
  return { name, logoUrl, about, apparatus, website, place: placeOf(studio) };
}

export const storedStudio = (userId: string, { place, ...profile }: z.output<typeof studioFormSchema>) => ({
  ...profile,
  ...place,
  userId,
  cells: listingCells(place, profile.apparatus),
});

export const studioSearch = (filters: {
  circle: Circle | null;
  country: string | null;
  apparatus: Apparatus | null;
}): Search<Studio> => ({
  query: studiosCollection.query({
    where: [
      ['cells', 'array-contains-any', searchCells(filters.circle, filters.apparatus)],
      ...filterIf('country', filters.country),
    ],
    orderBy: [['name', 'asc']],
    limit: firstLimit(filters.circle !== null),
  }),
  keep: (studio) => isInside(studio, filters.circle),
  readBudget: 300,
});

export const saveStudioCall = defineCall(
  'saveStudio',
  z.object({ edit: editSchema<StudioForm>(studioFormSchema), photo: fullPhotoSchema.nullable() }),
)<void>();
