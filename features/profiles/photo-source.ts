import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { Refusal } from '@/services/failure.logic';

import { fullPhotoSchema, imagePrefix, thumbnailSchema } from './photo.collection';
import { PHOTO_SIDE, sizeWithin, THUMBNAIL_SIDE, type PickedPhoto } from './photo.logic';
import { usePickedPhoto } from './picked-photo-store';

/** The lower ones are for very detailed pictures. */
const QUALITIES = [0.7, 0.45, 0.2];

/** Always re-encoded, which leaves the camera's location data behind. A logo is not cropped, and a portrait is. */
export async function pickPhoto(isLogo: boolean): Promise<PickedPhoto | null> {
  const picked = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: !isLogo,
    aspect: [1, 1],
  });
  const [asset] = picked.assets ?? [];
  if (!asset) return null;
  // JPEG turns whatever is transparent black, so it is only for what a camera makes.
  const format = /jpe?g|hei[cf]/.test(asset.mimeType ?? '') ? SaveFormat.JPEG : SaveFormat.WEBP;

  const original = await ImageManipulator.manipulate(asset.uri)
    .renderAsync()
    .catch(() => Promise.reject(new Refusal('badPhoto')));
  async function encode(side: number, compress: number) {
    const resized = await ImageManipulator.manipulate(original)
      .resize(sizeWithin(side, original))
      .renderAsync();
    return imagePrefix(format) + (await resized.saveAsync({ format, compress, base64: true })).base64;
  }

  for (const quality of QUALITIES) {
    const [image, thumbnail] = [await encode(PHOTO_SIDE, quality), await encode(THUMBNAIL_SIDE, quality)];
    if (fullPhotoSchema.safeParse(image).success && thumbnailSchema.safeParse(thumbnail).success)
      return { image, thumbnail };
  }
  throw new Refusal('badPhoto');
}

/** The full picture behind a thumbnail that was picked on this phone. */
export function fullPhotoFor(thumbnail: string | null | undefined) {
  const { picked } = usePickedPhoto.getState();
  return picked && picked.thumbnail === thumbnail ? picked.image : null;
}
