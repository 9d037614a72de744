import { z } from 'zod';

import { APPARATUS, type Apparatus } from '@/constants/teaching';
import { listingCells, searchCells } from '@/features/places/cells.logic';
import { chosenPlaceSchema, placeOf, placeSchema } from '@/features/places/place.logic';
import { filterIf, PAGE_SIZE, type Search } from '@/services/query.logic';
import { type Circle, isInside } from '@/utils/geo';
import { idSchema } from '@/utils/ids';
import { choicesSchema, reason, textSchema } from '@/utils/schemas';

import { thumbnailSchema } from './photo.logic';

export const STUDIO_LIMITS = { name: 80, about: 2000, website: 200 };

/** The address to open for a typed website, or null if it is anything but a plain web address. */
export function websiteUrl(typed: string) {
  const match = /^(https?:\/\/)?((?:[^\s/:@?#.\\]+\.)+[^\s/:@?#.\\]{2,}(?::\d+)?(?:[/?#]\S*)?)$/i.exec(
    typed.trim(),
  );
  return match ? `${(match[1] ?? 'https://').toLowerCase()}${match[2]}` : null;
}

const profileSchema = z.object({
  name: textSchema(2, STUDIO_LIMITS.name),
  logoUrl: thumbnailSchema,
  about: textSchema(0, STUDIO_LIMITS.about),
  apparatus: choicesSchema(APPARATUS),
  website: textSchema(0, STUDIO_LIMITS.website),
});

export const studioFormSchema = profileSchema.extend({
  place: chosenPlaceSchema,
  website: profileSchema.shape.website.refine(
    (typed) => !typed || websiteUrl(typed) !== null,
    reason('website'),
  ),
});

export const studioSchema = profileSchema.extend({ ...placeSchema.shape, id: idSchema });

export type Studio = z.infer<typeof studioSchema>;
type StudioForm = z.input<typeof studioFormSchema>;

export function studioFormOf(studio: Studio | null): StudioForm {
  if (!studio) return { name: '', logoUrl: null, about: '', apparatus: [], website: '', place: null };
  return { ...profileSchema.parse(studio), place: placeOf(studio) };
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
  query: {
    path: 'studios',
    where: [
      ['cells', 'array-contains-any', searchCells(filters.circle, filters.apparatus)],
      ...filterIf('country', filters.country),
    ],
    orderBy: [['name', 'asc']],
    limit: PAGE_SIZE,
  },
  schema: studioSchema,
  keep: (studio) => isInside(studio, filters.circle),
  readBudget: 300,
});
