import { z } from 'zod';

import { APPARATUS } from '@/constants/teaching';
import { placeOf, storedPlaceSchema } from '@/features/places/place.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { choicesSchema, knownEntries, publicTextSchema, reason } from '@/utils/schemas';

import { storedImageSchema, thumbnailSchema } from './photo.collection';
import { FIRST_SITE_ID, sitesSchema, storedSiteSchema, type Site } from './site.logic';
import { websiteUrl } from './website.logic';

export const STUDIO_LIMITS = { name: 80, about: 2000, website: 200 };

export const studioFormSchema = z.object({
  name: publicTextSchema(2, STUDIO_LIMITS.name),
  logoUrl: thumbnailSchema,
  about: publicTextSchema(0, STUDIO_LIMITS.about),
  apparatus: choicesSchema(APPARATUS),
  website: publicTextSchema(0, STUDIO_LIMITS.website).refine(
    (typed) => !typed || websiteUrl(typed) !== null,
    reason('website'),
  ),
  sites: sitesSchema,
});
export type StudioForm = z.infer<typeof studioFormSchema>;

const storedStudioSchema = storedPlaceSchema.extend({
  id: idSchema,
  name: z.string(),
  logoUrl: storedImageSchema,
  about: z.string(),
  apparatus: knownEntries(z.enum(APPARATUS)),
  website: z.string(),
  sites: z.array(storedSiteSchema).default([]),
});

/** A studio stored with no sites has one, at its own place. */
const studioSchema = storedStudioSchema.transform((studio) => {
  const only = { id: FIRST_SITE_ID, name: '', address: '', place: placeOf(studio) };
  return { ...studio, sites: studio.sites.length > 0 ? studio.sites : ([only] as Site[]) };
});
export type Studio = z.infer<typeof studioSchema>;

export const studiosCollection = defineCollection({
  path: 'studios',
  id: '{userId}',
  reader: studioSchema,
  writable: { checkedBy: 'server', schema: studioFormSchema },
  mayBeHidden: true,
});

const arrivalNotesSchema = z.object({ bySite: z.record(idSchema, z.string()) });
export type NotesBySite = z.infer<typeof arrivalNotesSchema>;

/** Saved with the profile. Only the studio reads this: an instructor asks the server for her own site's. */
export const arrivalNotesCollection = defineCollection({
  path: 'studios/{userId}/private',
  id: 'arrivalNotes',
  reader: arrivalNotesSchema,
});
