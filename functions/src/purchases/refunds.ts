import { jobsCollection } from '@/features/jobs/job.collection';
import { purchasesCollection, type Purchase } from '@/features/purchases/purchase.collection';
import { groupBy } from '@/utils/lists';

import { inTransaction, refOf } from '../database';
import { readerOf, readList, readMany } from '../reading';
import { sha256 } from '../sha256';
import type { Stores } from './store';

/** Ends each running feature whose purchase has been refunded. One store's outage leaves the other's checks standing. */
export async function endRefundedFeatures(storeNamed: Stores, now: number) {
  const query = purchasesCollection.query({ where: [['featuredUntil', '>=', new Date(now)]], limit: 10_000 });
  const running = await readList(readerOf(), query);

  const outcomes = await Promise.allSettled(
    [...groupBy(running, ({ store }) => store)].map(async ([name, purchases]) => {
      const refunded = await storeNamed(name).refundedAmong(purchases.map((one) => one.storeTransactionId));
      for (const purchase of purchases) {
        if (refunded.includes(purchase.storeTransactionId)) await endFeature(purchase);
      }
    }),
  );
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

const endFeature = ({ store, storeTransactionId, jobId, featuredUntil }: Purchase) =>
  inTransaction(async (transaction) => {
    const [job] = await readMany(readerOf(transaction), jobId ? [jobsCollection.doc({ jobId })] : []);
    if (job && job.featuredUntil === featuredUntil)
      transaction.update(refOf(jobsCollection.doc({ jobId: job.id })), {
        featured: false,
        featuredUntil: null,
      });

    const purchase = purchasesCollection.doc({ store, transactionHash: sha256(storeTransactionId) });
    transaction.update(refOf(purchase), { status: 'failed', featuredUntil: null });
  });
