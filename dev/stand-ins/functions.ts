import { createApi } from '@/functions/src/api';

import { retryClosedTransactions } from './emulator-transactions';
import { storeNamed } from './stores';

// What the Functions emulator runs: the whole server, with the test store in place of the real ones.
/* eslint-disable import/export -- The named export takes precedence. */
export * from '@/functions/src';
export const api = createApi(storeNamed);

retryClosedTransactions();
