import { createAccountStore } from '@/services/account-storage';

/** Paid for, but not yet verified: each transaction id with the job that it was bought for. */
export const usePendingPurchases = createAccountStore<Record<string, string | null>>('purchases', {});

/** The job of a payment that the store has yet to take, and when that was asked for. It has no transaction id until then. */
export const useAwaitedPayment = createAccountStore('awaitedPayment', {
  jobId: null as string | null,
  since: 0,
});
