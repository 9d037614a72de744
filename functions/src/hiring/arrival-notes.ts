import { bookingsCollection } from '@/features/hiring/booking.collection';
import { arrivalNotesCall, isCurrent } from '@/features/hiring/booking.logic';
import { arrivalNotesCollection } from '@/features/profiles/studio.collection';
import { blocksCollection } from '@/features/safety/safety.collection';
import { Refusal } from '@/services/failure.logic';

import { handler } from '../calls';
import { readerOf, readOne } from '../reading';

/** Rules cannot search her bookings or work out when a class ends, so the notes are given out here. */
export const readArrivalNotes = handler(arrivalNotesCall, ['instructor'], async ({ jobId }, caller) => {
  const reader = readerOf();
  const booking = await readOne(reader, bookingsCollection.doc({ jobId, instructorId: caller.id }));
  if (!booking?.siteId || !isCurrent(booking, Date.now())) throw new Refusal('denied');

  const { studioId, siteId } = booking;
  const [notes, blocks] = await Promise.all([
    readOne(reader, arrivalNotesCollection.doc({ userId: studioId })),
    // A block releases her future classes, but not at once, nor one that has begun.
    reader.get([
      blocksCollection.doc({ blockerId: studioId, blockedId: caller.id }),
      blocksCollection.doc({ blockerId: caller.id, blockedId: studioId }),
    ]),
  ]);
  if (blocks.some(Boolean)) throw new Refusal('denied');
  return notes?.bySite[siteId] ?? '';
});
