import { createAccountStore } from '@/services/account-storage';

/** Paid for, but not yet verified: each transaction id with the job that it was bought for. */
export const usePendingPurchases = createAccountStore<Record<string, string | null>>('purchases', {});
