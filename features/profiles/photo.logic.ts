import { z } from 'zod';

export const PHOTO_SIDE = 1080;
export const THUMBNAIL_SIDE = 144;
export const MAX_PHOTO_CHARACTERS = 700_000;
const MAX_THUMBNAIL_CHARACTERS = 30_000;

export const JPEG_PREFIX = 'data:image/jpeg;base64,';

export const thumbnailSchema = z.string().max(MAX_THUMBNAIL_CHARACTERS).startsWith(JPEG_PREFIX).nullable();
export const photoSchema = z.object({ image: z.string().max(MAX_PHOTO_CHARACTERS).startsWith(JPEG_PREFIX) });

export type PickedPhoto = { image: string; thumbnail: string };

/** Keeps the shape, and never enlarges. */
export function sizeWithin(side: number, { width, height }: { width: number; height: number }) {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
