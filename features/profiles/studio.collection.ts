import { z } from 'zod';

import { APPARATUS } from '@/constants/teaching';
import { chosenPlaceSchema, storedPlaceSchema } from '@/features/places/place.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { choicesSchema, knownEntries, reason, textSchema } from '@/utils/schemas';

import { storedImageSchema, thumbnailSchema } from './photo.collection';
import { websiteUrl } from './website.logic';

export const STUDIO_LIMITS = { name: 80, about: 2000, website: 200 };

export const studioFormSchema = z.object({
  name: textSchema(2, STUDIO_LIMITS.name),
  logoUrl: thumbnailSchema,
  about: textSchema(0, STUDIO_LIMITS.about),
  apparatus: choicesSchema(APPARATUS),
  website: textSchema(0, STUDIO_LIMITS.website).refine(
    (typed) => !typed || websiteUrl(typed) !== null,
    reason('website'),
  ),
  place: chosenPlaceSchema,
});
export type StudioForm = z.input<typeof studioFormSchema>;

const studioSchema = storedPlaceSchema.extend({
  id: idSchema,
  name: z.string(),
  logoUrl: storedImageSchema,
  about: z.string(),
  apparatus: knownEntries(z.enum(APPARATUS)),
  website: z.string(),
});
export type Studio = z.infer<typeof studioSchema>;

export const studiosCollection = defineCollection({
  path: 'studios',
  id: '{userId}',
  reader: studioSchema,
  writable: { checkedBy: 'server', schema: studioFormSchema },
  mayBeHidden: true,
});
