import { z } from 'zod';

import type { Apparatus } from '@/constants/teaching';
import { countryCells, listingCells, searchCells } from '@/features/places/cells.logic';
import { placeOf } from '@/features/places/place.logic';
import { defineCall } from '@/services/call.logic';
import { firstLimit, type Search } from '@/services/search.logic';
import { mergeById, type Mergers } from '@/utils/edits';
import { fold } from '@/utils/fold';
import { isInside, type Circle } from '@/utils/geo';
import { unique } from '@/utils/lists';
import { editSchema } from '@/utils/schemas';

import { exactSearch, nameIndexOf, whereNameHas } from './name-search.logic';
import { fullPhotoSchema } from './photo.collection';
import type { SiteForm } from './site.logic';
import {
  studioFormSchema,
  studiosCollection,
  type NotesBySite,
  type Studio,
  type StudioForm,
} from './studio.collection';

export function studioFormOf(studio: Studio | null, arrivalNotes: NotesBySite | null): StudioForm {
  if (!studio) return { name: '', logoUrl: null, about: '', apparatus: [], website: '', sites: [] };
  const { name, logoUrl, about, apparatus, website } = studio;
  const sites = studio.sites.map((site) => ({ ...site, arrivalNotes: arrivalNotes?.bySite[site.id] ?? '' }));
  return { name, logoUrl, about, apparatus, website, sites };
}

export const STUDIO_MERGERS: Mergers<StudioForm> = { sites: mergeById };

/** Finds a studio near any of its sites, and in any of their countries. */
export const studioCells = ({ sites, apparatus }: Pick<Studio, 'sites' | 'apparatus'>) =>
  unique(
    sites.flatMap(({ place }) => [
      ...listingCells(place, apparatus),
      ...countryCells(place.country, apparatus),
    ]),
  );

export const studioNameFields = (name: string) => ({ sortName: fold(name), nameIndex: nameIndexOf(name) });

/** The studio's own city and position are those of its first site. */
export const storedStudio = (userId: string, { sites, ...profile }: StudioForm) => ({
  ...profile,
  ...(sites[0] && placeOf(sites[0].place)),
  sites: sites.map(({ arrivalNotes, ...site }) => site),
  ...studioNameFields(profile.name),
  userId,
  cells: studioCells({ ...profile, sites }),
});

export const notesOfSites = (sites: SiteForm[]): NotesBySite => ({
  bySite: Object.fromEntries(sites.map(({ id, arrivalNotes }) => [id, arrivalNotes])),
});

type StudioFilters = { circle: Circle | null; country: string | null; apparatus: Apparatus | null };

export const studioSearch = ({ circle, country, apparatus }: StudioFilters): Search<Studio> => ({
  query: studiosCollection.query({
    where: [['cells', 'array-contains-any', searchCells(circle, apparatus, country)]],
    orderBy: [['sortName', 'asc']],
    limit: firstLimit(circle !== null),
  }),
  keep: ({ sites }) =>
    sites.some(({ place }) => isInside(place, circle) && (!country || place.country === country)),
  readBudget: 300,
});

export const studioNameSearch = (words: string[]) =>
  exactSearch(studiosCollection.query({ where: whereNameHas(words) }));

export const saveStudioCall = defineCall(
  'saveStudio',
  z.object({ edit: editSchema<StudioForm>(studioFormSchema), photo: fullPhotoSchema.nullable() }),
)<void>();
