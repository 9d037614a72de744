import { FieldValue } from 'firebase-admin/firestore';

import { availabilityCollection } from '@/features/availability/availability.collection';
import { blankAvailability } from '@/features/availability/availability.logic';
import {
  eraseBusyTimesCall,
  saveBusyTimesCall,
  storedBusyTimesSchema,
} from '@/features/availability/busy-times.logic';
import { joinIntervals } from '@/utils/intervals';

import { transactionHandler } from '../calls';
import { refOf, serverTime } from '../database';
import { readForEdit } from '../editing';

export const saveBusyTimes = transactionHandler(
  saveBusyTimesCall,
  ['instructor'],
  async ({ phoneId, connects, busy, busyUntil, home }, caller, transaction) => {
    const { stored, save } = await readForEdit(
      transaction,
      availabilityCollection.doc({ userId: caller.id }),
    );
    if (!connects && stored?.busyPhoneId !== phoneId) return;

    const firstFields = stored ? {} : blankAvailability(home);
    save({
      ...firstFields,
      busy: joinIntervals(busy),
      busyUntil,
      busyPhoneId: phoneId,
      busyChangedAt: serverTime,
    });
  },
);

/** From any of her phones, and whatever state the document is in. */
export const eraseBusyTimes = transactionHandler(
  eraseBusyTimesCall,
  ['instructor'],
  async (_input, caller, transaction) => {
    const availability = await transaction.get(refOf(availabilityCollection.doc({ userId: caller.id })));
    const erased = Object.keys(storedBusyTimesSchema.shape).map((field) => [field, FieldValue.delete()]);
    if (availability.exists) transaction.update(availability.ref, Object.fromEntries(erased));
  },
);
