import type { Transaction } from 'firebase-admin/firestore';

import { db } from './database';

type RateLimit = { name: string; uses: number; period: number };

/** Counts one use, or returns false if the period's uses are spent. It writes, so call it after other reads. */
export async function consumeRateLimit(
  transaction: Transaction,
  userId: string,
  { name, uses, period }: RateLimit,
) {
  const reference = db.doc(`users/${userId}/allowances/${name}`);
  const now = Date.now();
  const earlier: number[] = (await transaction.get(reference)).get('times') ?? [];
  const recent = earlier.filter((time) => time > now - period);
  if (recent.length >= uses) return false;
  transaction.set(reference, { times: [...recent, now] });
  return true;
}
