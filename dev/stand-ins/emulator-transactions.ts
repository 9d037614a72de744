import pRetry from 'p-retry';

import { db } from '@/functions/src/database';

/**
 * Under contention the emulator closes a transaction with words that the Admin SDK does not retry, where
 * Firestore itself uses words that it does.
 */
export function retryClosedTransactions() {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (work, options) =>
    pRetry(() => runTransaction(work, options), {
      retries: 8,
      minTimeout: 100,
      randomize: true,
      shouldRetry: (error) => error.message.includes('Transaction is invalid or closed'),
    });
}
