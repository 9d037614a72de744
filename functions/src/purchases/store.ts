import type { Receipt } from '@/features/purchases/purchase.collection';
import { FEATURE_LENGTHS } from '@/features/purchases/purchase.logic';

/** What a store says of a transaction. A store that cannot be reached throws instead. */
export type Finding =
  | { state: 'invalid' | 'refunded' | 'pending' }
  | {
      state: 'paid';
      productId: string;
      buyerToken: string | undefined;
      purchasedAt: number;
      environment: keyof typeof FEATURE_LENGTHS;
      consumed: boolean;
    };

export type Store = {
  lookUp(transactionId: string): Promise<Finding>;
  refundedAmong(
    transactionIds: string[],
  ): Promise<
    string[]
  >; /** Tells the store that the purchase was delivered, where that is the server's task. */
  consume?(transactionId: string): Promise<void>;
};

export type Stores = (name: Receipt['store']) => Store;

const STORE_TIMEOUT = 15_000;

export const askStore = (url: string, bearer: string, method = 'GET') =>
  fetch(url, {
    method,
    headers: { authorization: `Bearer ${bearer}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT),
  });
