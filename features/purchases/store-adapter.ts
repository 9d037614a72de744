import { requireOptionalNativeModule } from 'expo';

import type { Receipt } from './purchase.collection';

type PurchaseResult =
  { status: 'purchased'; transactionId: string } | { status: 'pending' | 'cancelled' | 'failed' };

/** The contract for the native module `StoreBilling`. docs/purchases.md describes each member. */
export type StoreAdapter = {
  store: Receipt['store'];
  priceOf(productId: string): Promise<string>;
  purchase(productId: string, accountToken: string): Promise<PurchaseResult>;
  unfinished(accountToken: string): Promise<string[]>;
  finish(transactionId: string): Promise<void>;
};

export const storeAdapter = requireOptionalNativeModule<StoreAdapter>('StoreBilling');
