import { jobsCollection } from '@/features/jobs/job.collection';
import { isFeatured, isOpen } from '@/features/jobs/job.logic';
import { purchasesCollection } from '@/features/purchases/purchase.collection';
import {
  FEATURE_LENGTHS,
  FEATURE_PRODUCT_ID,
  verifyPurchaseCall,
  type Verification,
} from '@/features/purchases/purchase.logic';

import { handler } from '../calls';
import { inTransaction, refOf } from '../database';
import { readerOf, readMany, readOne } from '../reading';
import { sha256 } from '../sha256';
import type { Stores } from './store';

/** Asks the store every time, so that a purchase refunded while it waited cannot be used. */
export const purchaseVerifier = (storeNamed: Stores) =>
  handler(verifyPurchaseCall, ['studio'], async ({ jobId, ...receipt }, caller) => {
    const store = storeNamed(receipt.store);
    const sale = await store.lookUp(receipt.storeTransactionId);
    if (sale.state === 'pending') return 'pending';
    const purchase = purchasesCollection.doc({
      store: receipt.store,
      transactionHash: sha256(receipt.storeTransactionId),
    });

    const outcome = await inTransaction(async (transaction): Promise<Verification> => {
      const reader = readerOf(transaction);
      const now = Date.now();
      const known = await readOne(reader, purchase);
      if (sale.state !== 'paid') {
        if (known?.userId === caller.id && !known.jobId)
          transaction.update(refOf(purchase), { status: 'failed' });
        return 'refused';
      }
      if (
        sale.productId !== FEATURE_PRODUCT_ID ||
        sale.buyerToken !== caller.purchaseToken ||
        (sale.consumed && !known)
      )
        return 'refused';
      if (known?.jobId) return jobId === null || known.jobId === jobId ? 'featured' : 'refused';

      const [job] = await readMany(reader, jobId ? [jobsCollection.doc({ jobId })] : []);
      const usable = job?.studioId === caller.id && job.listed && isOpen(job, now) && !isFeatured(job, now);
      const featuredUntil = usable ? new Date(now + FEATURE_LENGTHS[sale.environment]) : null;
      if (usable)
        transaction.update(refOf(jobsCollection.doc({ jobId: job.id })), { featured: true, featuredUntil });
      transaction.set(refOf(purchase), {
        ...receipt,
        userId: caller.id,
        jobId: usable ? jobId : null,
        productId: sale.productId,
        purchasedAt: new Date(sale.purchasedAt),
        environment: sale.environment,
        featuredUntil,
        status: 'verified',
      });
      return usable ? 'featured' : 'saved';
    });

    if (outcome !== 'refused' && sale.state === 'paid' && !sale.consumed)
      await store.consume?.(receipt.storeTransactionId);
    return outcome;
  });
