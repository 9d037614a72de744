import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoreAdapter } from '@/features/purchases/store-adapter';
import { newDocumentId } from '@/services/documents';
import { ask } from '@/services/overlay-store';

const QUESTION = {
  title: 'Test store',
  body: 'This stands in for the app store. No money is taken.',
  confirm: 'Buy',
};

/** Set to "failed" or "pending" to make purchases end that way. A pending one is paid once this is removed. */
const OUTCOME_KEY = 'device/testStoreOutcome';
const UNFINISHED_KEY = 'device/testStoreUnfinished';

/** The phone's half of the test store. Only `stores.ts`, beside this file, knows its transactions. */
export const storeAdapter: StoreAdapter = {
  store: 'google',
  priceOf: async () => '£0.00',

  async purchase(productId, accountToken) {
    if (!(await ask(QUESTION))) return { status: 'cancelled' };
    const outcome = await AsyncStorage.getItem(OUTCOME_KEY);
    if (outcome === 'failed') return { status: 'failed' };

    const transactionId = [productId, accountToken, newDocumentId()].join('.');
    await AsyncStorage.setItem(UNFINISHED_KEY, transactionId);
    return outcome === 'pending' ? { status: 'pending' } : { status: 'purchased', transactionId };
  },

  async unfinished(accountToken) {
    const id = await AsyncStorage.getItem(UNFINISHED_KEY);
    return id?.includes(accountToken) && !(await AsyncStorage.getItem(OUTCOME_KEY)) ? [id] : [];
  },

  finish: () => AsyncStorage.removeItem(UNFINISHED_KEY),
};
