import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';

import { subtract } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { ROLES, type Role } from '@/features/account/account.logic';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { releaseCall, type Afterwards } from '@/features/hiring/booking.logic';
import { Refusal } from '@/services/failure.logic';

import { transactionHandler } from '../calls';
import { readRequests } from '../cover/requests';
import { forEachMatch, inTransaction, matching, refOf } from '../database';
import { openContact } from '../safety/contact';
import { readApplicant, sentBy, type Applicant, type ApplicantIds } from './applicant';
import { removeFromBooking } from './bookings';

type Release = { by: Role; note?: string; afterwards?: Afterwards | null };

async function release(
  transaction: Transaction,
  applicant: Applicant,
  classes: ClassSet,
  { by, note, afterwards }: Release,
) {
  const { studioId, instructorId, application, job } = applicant;
  const isHers = by === 'instructor';
  const [contact, requests] = await Promise.all([
    isHers
      ? openContact(transaction, instructorId, studioId)
      : openContact(transaction, studioId, instructorId),
    job && readRequests(transaction, job),
  ]);

  const cancels = !isHers && afterwards === 'cancel';
  const freed = removeFromBooking(transaction, applicant, classes, { cancels });
  if (freed.length === 0) return;
  if ((isHers || cancels) && application)
    transaction.update(refOf(applicationsCollection.doc(applicant)), {
      offer: subtract(application.offer, freed),
    });
  contact.notify({ ...sentBy(by, applicant), kind: 'released', classes: freed, ...(note && { note }) });

  const seeksCover = isHers ? contact.recipient && requests?.startsByItself : afterwards === 'findCover';
  if (seeksCover)
    requests?.start(randomUUID(), freed, { gaveUpId: isHers && contact.isOpen ? instructorId : null });
}

export const releaseClasses = transactionHandler(releaseCall, ROLES, async (input, caller, transaction) => {
  const applicant = await readApplicant(transaction, input);
  if (!applicant) return;
  if (![applicant.studioId, applicant.instructorId].includes(caller.id)) throw new Refusal('denied');
  await release(transaction, applicant, input.classes, { ...input, by: caller.role });
});

/** Releases the future classes of every booking with these fields, as blocking and deletion do. */
export const releaseEverything = (fields: Record<string, string>, by: Role) =>
  forEachMatch(matching(bookingsCollection, fields), (booking) =>
    inTransaction(async (transaction) => {
      const applicant = await readApplicant(transaction, booking.data() as ApplicantIds);
      if (applicant) await release(transaction, applicant, applicant.booked, { by });
    }),
  );
