import { createHash } from 'node:crypto';

import { isFeatured, isOpen, jobSchema } from '@/features/jobs/job.logic';
import {
  FEATURE_DAYS,
  FEATURE_PRODUCT_ID,
  purchaseSchema,
  type Verification,
  verifyPurchaseCall,
} from '@/features/purchases/purchase.logic';
import { DAY } from '@/utils/dates';

import { handler } from '../calls';
import { db, inTransaction, readOne } from '../database';
import type { Stores } from './store';

/** Asks the store every time, so that a purchase refunded while it waited cannot be used. */
export const purchaseVerifier = (storeNamed: Stores) =>
  handler(verifyPurchaseCall, ['studio'], async ({ jobId, ...receipt }, caller) => {
    const store = storeNamed(receipt.store);
    const sale = await store.lookUp(receipt.storeTransactionId);
    if (sale.state === 'pending') return 'pending';
    const path = `purchases/${receipt.store}_${createHash('sha256').update(receipt.storeTransactionId).digest('hex')}`;

    const outcome = await inTransaction(async (transaction, reader): Promise<Verification> => {
      const now = Date.now();
      const known = await readOne(reader, path, purchaseSchema);
      if (sale.state !== 'paid') {
        if (known?.userId === caller.id && !known.jobId)
          transaction.update(db.doc(path), { status: 'failed' });
        return 'refused';
      }
      if (
        sale.productId !== FEATURE_PRODUCT_ID ||
        sale.buyerToken !== caller.purchaseToken ||
        (sale.consumed && !known)
      )
        return 'refused';
      if (known?.jobId) return jobId === null || known.jobId === jobId ? 'featured' : 'refused';

      const job = jobId ? await readOne(reader, `jobs/${jobId}`, jobSchema) : null;
      const usable = job?.studioId === caller.id && job.listed && isOpen(job, now) && !isFeatured(job, now);
      if (usable)
        transaction.update(db.doc(`jobs/${jobId}`), {
          featured: true,
          featuredUntil: new Date(now + FEATURE_DAYS * DAY),
        });
      transaction.set(db.doc(path), {
        ...receipt,
        userId: caller.id,
        jobId: usable ? jobId : null,
        productId: sale.productId,
        purchasedAt: new Date(sale.purchasedAt),
        status: 'verified',
      });
      return usable ? 'featured' : 'saved';
    });

    if (outcome !== 'refused' && sale.state === 'paid' && !sale.consumed)
      await store.consume?.(receipt.storeTransactionId);
    return outcome;
  });
