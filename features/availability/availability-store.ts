import { createAccountStore } from '@/services/account-storage';

import type { AvailabilityEdit } from './availability-edits.logic';

/** Edits wait here, on the device, until the server holds them. */
export const useUnsentAvailability = createAccountStore('availability', {
  edit: null as AvailabilityEdit | null,
});
