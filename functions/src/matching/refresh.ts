import type { Transaction } from 'firebase-admin/firestore';

import { availabilityCollection } from '@/features/availability/availability.collection';
import { bookingsQuery } from '@/features/hiring/booking.logic';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { dateIn } from '@/utils/time-zones';

import { activeUser } from '../account/active-user';
import { usableAvailability } from '../availability/usable';
import { inTransaction, refOf } from '../database';
import { devicesOf, MAX_DEVICES } from '../notifications/devices';
import { readPreferences } from '../notifications/preferences';
import { readerOf, readList, readMany, type Reader } from '../reading';
import { matchingFields, type Sources } from './record-fields';
import { matchingCollection } from './record.collection';

/** Null for someone who is not matched: with no published résumé, or with availability that cannot be used. */
async function readSources(reader: Reader, userId: string): Promise<Sources | null> {
  const [resume] = await readMany(reader, [resumesCollection.doc({ userId })]);
  if (resume?.status !== 'published' || !resume.place) return null;

  const [[availabilityRow], bookings, preferences, devices] = await Promise.all([
    reader.get([availabilityCollection.doc({ userId })]),
    readList(reader, bookingsQuery('instructor', userId, dateIn('UTC', Date.now()))),
    readPreferences(reader, userId),
    devicesOf(reader, userId),
  ]);
  const availability = usableAvailability(availabilityRow);
  if (availabilityRow && !availability) return null;
  return {
    resume: { ...resume, place: resume.place },
    availability,
    bookings,
    preferences,
    devices: devices.slice(0, MAX_DEVICES),
  };
}

/** Derives her record afresh from what is stored, so that it is safe to repeat, and in any order. */
export const refreshMatching = (userId: string) =>
  inTransaction(async (transaction) => {
    const reader = readerOf(transaction);
    // Deleting an account, or changing its role, erases the record itself.
    if ((await activeUser(reader, userId))?.role !== 'instructor') return;

    const sources = await readSources(reader, userId);
    const record = refOf(matchingCollection.doc({ userId }));
    if (!sources) return void transaction.delete(record);
    const fields = matchingFields(sources, Date.now());
    transaction.set(record, fields, { mergeFields: Object.keys(fields) });
  });

/** Hiding does not wait for the trigger. It reads, so call it before the transaction's writes. */
export async function hideAtOnce(
  transaction: Transaction,
  userId: string,
  field: 'profile.visible' | 'discoverable',
) {
  const record = await transaction.get(refOf(matchingCollection.doc({ userId })));
  if (record.exists) transaction.update(record.ref, { [field]: false });
}
