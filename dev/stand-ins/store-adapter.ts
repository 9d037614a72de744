import type { StoreAdapter } from '@/features/purchases/store-adapter';
import { newDocumentId } from '@/services/documents';
import { ask } from '@/services/overlay-store';

const QUESTION = {
  title: 'Test store',
  body: 'This stands in for the app store. No money is taken.',
  confirm: 'Buy',
};

/** The phone's half of the test store. Only `stores.ts`, beside this file, knows its transactions. */
export const storeAdapter: StoreAdapter = {
  store: 'google',
  priceOf: async () => '£0.00',
  async purchase(productId, accountToken) {
    if (!(await ask(QUESTION))) return { status: 'cancelled' };
    return { status: 'purchased', transactionId: [productId, accountToken, newDocumentId()].join('.') };
  },
  unfinished: async () => [],
  finish: async () => {},
};
