import { applyAvailabilityEdit } from '@/features/availability/availability-edits.logic';
import { fitWithinLimits } from '@/features/availability/availability-limits.logic';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { blankAvailability, saveAvailabilityCall } from '@/features/availability/availability.logic';

import { transactionHandler } from '../calls';
import { readForEdit } from '../editing';
import { hideAtOnce } from '../matching/refresh';

export const saveAvailability = transactionHandler(
  saveAvailabilityCall,
  ['instructor'],
  async ({ edit, home }, caller, transaction) => {
    const now = Date.now();
    const { raw, preview, save } = await readForEdit(
      transaction,
      availabilityCollection.doc({ userId: caller.id }),
    );

    const before = { ...blankAvailability(home), ...raw };
    const after = fitWithinLimits(applyAvailabilityEdit(before, edit), before, now);
    if (before.discoverable && !after.discoverable) await hideAtOnce(transaction, caller.id, 'discoverable');
    save(after);
    return preview(after);
  },
);
