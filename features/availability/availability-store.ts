import { DEFAULT_TRAVEL } from '@/engine/journeys';
import { createAccountStore } from '@/services/account-storage';

import type { Availability } from './availability.collection';

type Unsent = { base: Availability; edited: Availability } | null;

const adding =
  (fields: Partial<Availability>) =>
  ({ edit }: { edit: Unsent }) => ({
    edit: edit && { base: { ...edit.base, ...fields }, edited: { ...edit.edited, ...fields } },
  });

/** Her availability as she last edited it, and as it stood before. It waits here until the server holds it. */
export const useUnsentAvailability = createAccountStore('availability', { edit: null as Unsent }, [
  adding({ travel: DEFAULT_TRAVEL, minimumPay: null }),
  adding({ alertCountries: [] }),
]);
