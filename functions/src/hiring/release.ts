import type { Transaction } from 'firebase-admin/firestore';

import { subtract } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { ROLES, type Role } from '@/features/account/account.logic';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { releaseCall } from '@/features/hiring/booking.logic';
import { Refusal } from '@/services/failure.logic';

import { transactionHandler } from '../calls';
import { forEachMatch, inTransaction, matching, refOf } from '../database';
import { openContact } from '../safety/contact';
import { readApplicant, sentBy, type Applicant, type ApplicantIds } from './applicant';
import { removeFromBooking } from './bookings';

async function release(transaction: Transaction, applicant: Applicant, classes: ClassSet, by: Role) {
  const { studioId, instructorId, application } = applicant;
  const contact = await (by === 'instructor'
    ? openContact(transaction, instructorId, studioId)
    : openContact(transaction, studioId, instructorId));

  const freed = removeFromBooking(transaction, applicant, classes);
  if (freed.length === 0) return;
  if (by === 'instructor' && application)
    transaction.update(refOf(applicationsCollection.doc(applicant)), {
      offer: subtract(application.offer, freed),
    });
  contact.notify({ ...sentBy(by, applicant), kind: 'released', classes: freed });
}

export const releaseClasses = transactionHandler(releaseCall, ROLES, async (input, caller, transaction) => {
  const applicant = await readApplicant(transaction, input);
  if (!applicant) return;
  if (![applicant.studioId, applicant.instructorId].includes(caller.id)) throw new Refusal('denied');
  await release(transaction, applicant, input.classes, caller.role);
});

/** Releases the future classes of every booking with these fields, as blocking and deletion do. */
export const releaseEverything = (fields: Record<string, string>, by: Role) =>
  forEachMatch(matching(bookingsCollection, fields), (booking) =>
    inTransaction(async (transaction) => {
      const applicant = await readApplicant(transaction, booking.data() as ApplicantIds);
      if (applicant) await release(transaction, applicant, applicant.booked, by);
    }),
  );
