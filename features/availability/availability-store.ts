import { DEFAULT_TRAVEL } from '@/engine/journeys';
import { createAccountStore } from '@/services/account-storage';

import type { Availability } from './availability.collection';

type Unsent = { base: Availability; edited: Availability } | null;

/** Version 1 had no way of travelling and no minimum. */
function addTravelAndPay({ edit }: { edit: Unsent }) {
  const added = { travel: DEFAULT_TRAVEL, minimumPay: null };
  return { edit: edit && { base: { ...edit.base, ...added }, edited: { ...edit.edited, ...added } } };
}

/** Her availability as she last edited it, and as it stood before. It waits here until the server holds it. */
export const useUnsentAvailability = createAccountStore('availability', { edit: null as Unsent }, [
  addTravelAndPay,
]);
