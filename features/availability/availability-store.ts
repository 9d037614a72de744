import { createAccountStore } from '@/services/account-storage';

import type { Availability } from './availability.collection';

/** Her availability as she last edited it, and as it stood before. It waits here until the server holds it. */
export const useUnsentAvailability = createAccountStore('availability', {
  edit: null as { base: Availability; edited: Availability } | null,
});
