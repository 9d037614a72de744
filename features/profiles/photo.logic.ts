export const PHOTO_SIDE = 1080;
export const THUMBNAIL_SIDE = 144;

export type PickedPhoto = { image: string; thumbnail: string };

/** Keeps the shape, and never enlarges. */
export function sizeWithin(side: number, { width, height }: { width: number; height: number }) {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
