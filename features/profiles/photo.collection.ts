import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

export const MAX_PHOTO_CHARACTERS = 700_000;
const MAX_THUMBNAIL_CHARACTERS = 30_000;
export const imagePrefix = (format: string) => `data:image/${format};base64,`;
export const JPEG_PREFIX = imagePrefix('jpeg');

const imageSchema = (maxCharacters: number) =>
  z
    .string()
    .max(maxCharacters)
    .regex(/^data:image\/(jpeg|webp);base64,[A-Za-z0-9+/=]+$/);

export const thumbnailSchema = imageSchema(MAX_THUMBNAIL_CHARACTERS).nullable();
export const fullPhotoSchema = imageSchema(MAX_PHOTO_CHARACTERS);

/** Never a web address, which would tell its owner who is looking. */
export const storedImageSchema = z.string().startsWith('data:image/').nullable().catch(null);

/** The full picture behind a profile's thumbnail. */
export const photosCollection = defineCollection({
  path: 'photos',
  id: '{userId}',
  reader: z.object({ image: storedImageSchema }),
  writable: { checkedBy: 'server', schema: z.object({ image: fullPhotoSchema }) },
  mayBeHidden: true,
});
