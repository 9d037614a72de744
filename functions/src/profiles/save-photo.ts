import type { Transaction } from 'firebase-admin/firestore';

import { photosCollection } from '@/features/profiles/photo.collection';

import { refOf } from '../database';

/** Keeps the full picture in step with a profile's thumbnail. Without one, the thumbnail is shown enlarged. */
export function savePhoto(
  transaction: Transaction,
  userId: string,
  thumbnails: { before: string | null; after: string | null },
  image: string | null,
) {
  if (thumbnails.after === thumbnails.before) return;
  const photo = refOf(photosCollection.doc({ userId }));
  if (thumbnails.after && image) transaction.set(photo, { image });
  else transaction.delete(photo);
}
