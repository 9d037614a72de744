import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';

export const MAX_PHOTO_CHARACTERS = 700_000;
const MAX_THUMBNAIL_CHARACTERS = 30_000;
export const JPEG_PREFIX = 'data:image/jpeg;base64,';

const jpegSchema = (maxCharacters: number) =>
  z
    .string()
    .max(maxCharacters)
    .regex(new RegExp(`^${JPEG_PREFIX}[A-Za-z0-9+/=]+$`));

export const thumbnailSchema = jpegSchema(MAX_THUMBNAIL_CHARACTERS).nullable();
export const fullPhotoSchema = jpegSchema(MAX_PHOTO_CHARACTERS);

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
