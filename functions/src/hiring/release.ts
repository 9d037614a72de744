import type { Transaction } from 'firebase-admin/firestore';

import { intersect, subtract } from '@/engine/class-sets';
import { type ClassSet, upcoming } from '@/engine/classes';
import { type Role, ROLES } from '@/features/account/account.logic';
import { releaseCall } from '@/features/hiring/booking.logic';

import { handler } from '../calls';
import { forEachMatch, inTransaction, matching } from '../database';
import { notify } from '../notifications/notify';
import { type Candidacy, ownCandidacy, readCandidacy, setBooked } from './candidacy';

function release(transaction: Transaction, candidacy: Candidacy, classes: ClassSet, by: Role) {
  const { job, application, booked, applicationRef } = candidacy;
  const freed = intersect(upcoming(booked, job.zone, Date.now()), classes);
  if (freed.length === 0) return;
  setBooked(transaction, candidacy, subtract(booked, freed));
  if (by === 'instructor') transaction.update(applicationRef, { offer: subtract(application.offer, freed) });
  notify(transaction, by === 'instructor' ? job.studioId : application.instructorId, job, {
    kind: 'released',
    classes: freed,
  });
}

export const releaseClasses = handler(releaseCall, ROLES, (input, caller) =>
  inTransaction(async (transaction, reader) =>
    release(transaction, await ownCandidacy(reader, input, caller.id), input.classes, caller.role),
  ),
);

/** Releases the future classes of every booking with these fields, as blocking and deletion do. */
export const releaseEverything = (fields: Record<string, string>, by: Role) =>
  forEachMatch(matching('bookings', fields), (booking) =>
    inTransaction(async (transaction, reader) => {
      const candidacy = await readCandidacy(reader, {
        jobId: booking.get('jobId'),
        instructorId: booking.get('instructorId'),
      });
      if (candidacy) release(transaction, candidacy, candidacy.booked, by);
    }),
  );
