import { classesInConflict, withoutAccepted } from '@/engine/booking-conflicts';
import { union } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { conflictsBy, NO_CONFLICTS, type AcceptedConflicts } from '@/engine/offers';
import { documentRef } from '@/services/documents';
import { callServer } from '@/services/server-calls';
import { writeOnce } from '@/services/writes';

import { acceptedConflictsCollection } from './application.collection';
import type { Booking } from './booking.collection';
import { releaseCall, type Afterwards } from './booking.logic';

export const releaseClasses = (
  { jobId, instructorId }: Booking,
  classes: ClassSet,
  options: { note?: string; afterwards?: Afterwards } = {},
) => callServer(releaseCall, { jobId, instructorId, classes, ...options });

/** Records that she stays booked for these classes, so that none of her phones asks again. */
export function acceptConflicts(booking: Booking, conflicts: AcceptedConflicts) {
  const document = acceptedConflictsCollection.doc(booking);

  const isDone = (stored: AcceptedConflicts | null) =>
    classesInConflict(withoutAccepted(conflicts, stored ?? NO_CONFLICTS)).length === 0;

  return writeOnce({ document, isDone }, (transaction, stored) => {
    const accepted = conflictsBy((obstacle) => union(stored?.[obstacle] ?? [], conflicts[obstacle]));
    transaction.set(documentRef(document), accepted, { merge: true });
  });
}
