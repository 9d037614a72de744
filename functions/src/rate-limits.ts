import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { refOf } from './database';
import { rateLimitsCollection } from './rate-limit.collection';
import { readerOf, readOne } from './reading';

export type RateLimit = { name: string; uses: number; period: number };

/**
 * Counts one use, or returns false if the period's uses are spent. A repeat with the same `key` counts once.
 * It writes, so call it after other reads.
 */
export async function consumeRateLimit(
  transaction: Transaction,
  userId: string,
  limit: RateLimit,
  key: string = randomUUID(),
) {
  const spec = rateLimitsCollection.doc({ userId, name: limit.name });
  const now = Date.now();
  const earlier = (await readOne(readerOf(transaction), spec))?.uses ?? {};
  if (Object.hasOwn(earlier, key)) return true;

  const recent = Object.entries(earlier).filter(([, time]) => time > now - limit.period);
  if (recent.length >= limit.uses) return false;
  transaction.set(refOf(spec), { uses: { ...Object.fromEntries(recent), [key]: now } });
  return true;
}
