import type { Transaction } from 'firebase-admin/firestore';

import { ROLES } from '@/features/account/account.logic';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { resumesCollection, viewersCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';
import {
  addRegularCall,
  askToBeRegularCall,
  MAX_REGULARS,
  regularIdsOf,
  removeRegularCall,
  type RegularIds,
} from '@/features/regulars/regular.logic';
import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';

import { handler, transactionHandler } from '../calls';
import { matching, refOf } from '../database';
import { consumeRateLimit } from '../rate-limits';
import { readerOf, readOne } from '../reading';
import { openContact } from '../safety/contact';

const JOINING_LIMITS = {
  studio: { name: 'regulars', uses: 2 * MAX_REGULARS, period: DAY },
  instructor: { name: 'regulars', uses: 20, period: DAY },
};

async function readPair(transaction: Transaction, ids: RegularIds) {
  const reader = readerOf(transaction);
  const [regular, studio, resume] = await Promise.all([
    readOne(reader, regularsCollection.doc(ids)),
    readOne(reader, studiosCollection.doc({ userId: ids.studioId })),
    readOne(reader, resumesCollection.doc({ userId: ids.instructorId })),
  ]);
  return { regular, studio, resume: resume?.status === 'published' ? resume : null };
}

/** A hidden instructor can be added only by a studio that she applied to, asked or taught for. */
async function hasMet(transaction: Transaction, ids: RegularIds) {
  const [[viewer], bookings] = await Promise.all([
    readerOf(transaction).get([viewersCollection.doc(ids)]),
    transaction.get(matching(bookingsCollection, ids).limit(1)),
  ]);
  return viewer !== null || !bookings.empty;
}

export const addRegular = transactionHandler(
  addRegularCall,
  ['studio'],
  async ({ instructorId }, { id: studioId }, transaction) => {
    const ids = { studioId, instructorId };
    const [contact, { regular, studio, resume }, listed] = await Promise.all([
      openContact(transaction, studioId, instructorId),
      readPair(transaction, ids),
      transaction.get(matching(regularsCollection, { studioId, status: 'regular' }).count()),
    ]);
    contact.requireOpen();
    if (regular?.status === 'regular') return;
    if (!studio) throw new Refusal('studioProfileFirst');
    if (!resume || !(regular || resume.visible || (await hasMet(transaction, ids))))
      throw new Refusal('personUnavailable');
    if (listed.data().count >= MAX_REGULARS) throw new Refusal('tooManyRegulars');
    if (!(await consumeRateLimit(transaction, studioId, JOINING_LIMITS.studio)))
      throw new Refusal('tooOften');

    transaction.set(refOf(regularsCollection.doc(ids)), {
      ...ids,
      studioName: studio.name,
      instructorName: resume.displayName,
      status: 'regular',
      sheAsked: regular?.sheAsked ?? false,
    });
    contact.notify({ id: `regularAdded_${studioId}`, kind: 'regularAdded', senderName: studio.name });
  },
);

export const askToBeRegular = transactionHandler(
  askToBeRegularCall,
  ['instructor'],
  async ({ studioId }, { id: instructorId }, transaction) => {
    const ids = { studioId, instructorId };
    const [contact, { regular, studio, resume }] = await Promise.all([
      openContact(transaction, instructorId, studioId),
      readPair(transaction, ids),
    ]);
    contact.requireOpen();
    if (regular) return;
    if (!studio) throw new Refusal('personUnavailable');
    if (!resume) throw new Refusal('resumeFirst');
    if (!(await consumeRateLimit(transaction, instructorId, JOINING_LIMITS.instructor)))
      throw new Refusal('tooOften');

    transaction.create(refOf(regularsCollection.doc(ids)), {
      ...ids,
      studioName: studio.name,
      instructorName: resume.displayName,
      status: 'asked',
      sheAsked: true,
    });
    // Under one id, so that asking again makes no second push.
    contact.notify({
      id: `regularAsked_${instructorId}`,
      kind: 'regularAsked',
      senderName: resume.displayName,
    });
  },
);

export const removeRegular = handler(removeRegularCall, ROLES, async ({ otherId }, { id, role }) => {
  await refOf(regularsCollection.doc(regularIdsOf(role, id, otherId))).delete();
});
