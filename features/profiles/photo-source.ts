import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { Refusal } from '@/services/failure.logic';

import { JPEG_PREFIX, MAX_PHOTO_CHARACTERS } from './photo.collection';
import { PHOTO_SIDE, sizeWithin, THUMBNAIL_SIDE, type PickedPhoto } from './photo.logic';
import { usePickedPhoto } from './picked-photo-store';

/** The lower ones are for very detailed pictures. */
const QUALITIES = [0.7, 0.45, 0.2];

/** Always re-encoded, which also turns HEIC into JPEG and leaves the camera's location data behind. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const picked = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const [asset] = picked.assets ?? [];
  if (!asset) return null;

  const original = await ImageManipulator.manipulate(asset.uri)
    .renderAsync()
    .catch(() => Promise.reject(new Refusal('badPhoto')));
  async function encode(side: number, compress = QUALITIES[0]) {
    const resized = await ImageManipulator.manipulate(original)
      .resize(sizeWithin(side, original))
      .renderAsync();
    return (
      JPEG_PREFIX + (await resized.saveAsync({ format: SaveFormat.JPEG, compress, base64: true })).base64
    );
  }

  for (const quality of QUALITIES) {
    const image = await encode(PHOTO_SIDE, quality);
    if (image.length <= MAX_PHOTO_CHARACTERS) return { image, thumbnail: await encode(THUMBNAIL_SIDE) };
  }
  throw new Refusal('badPhoto');
}

/** The full picture behind a thumbnail that was picked on this phone. */
export function fullPhotoFor(thumbnail: string | null | undefined) {
  const { picked } = usePickedPhoto.getState();
  return picked && picked.thumbnail === thumbnail ? picked.image : null;
}
