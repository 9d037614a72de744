import { appendFileSync } from 'node:fs';

import { createApi } from '@/functions/src/api';
import { createLinkPages } from '@/functions/src/links/link-pages';

import { retryClosedTransactions } from './emulator-transactions';
import { storeNamed } from './stores';
import { watchDatabase } from './watch-database';

// What the Functions emulator runs: the whole server, with the test store in place of the real ones.
/* eslint-disable import/export -- The named exports take precedence. */
export * from '@/functions/src';
export const api = createApi(storeNamed);

// A browser has no app to open, so these pages lead to the web build.
export const links = createLinkPages(`${process.env.APP_URL}/`);

retryClosedTransactions();

// For the benchmark, which counts what the triggers use.
const usageLog = process.env.USAGE_LOG;
if (usageLog) watchDatabase((what, amount) => appendFileSync(usageLog, `${what} ${amount}\n`));
