import { z } from 'zod';

import { defineCall } from '@/services/call.logic';
import { PAGE_SIZE, type QuerySpec } from '@/services/query.logic';
import { idSchema } from '@/utils/ids';

export const FEATURE_PRODUCT_ID = 'feature_job_7_days';
export const FEATURE_DAYS = 7;

/** For Google Play, the transaction id is the purchase token. */
const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  storeTransactionId: z.string().regex(/^\w[\w.:-]{0,2000}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** A purchase with no job is paid for, and waits to be used. */
export const purchaseSchema = receiptSchema.extend({
  id: z.string(),
  userId: idSchema,
  jobId: idSchema.nullable(),
});

export type Verification = 'featured' | 'saved' | 'pending' | 'refused';

export const verifyPurchaseCall = defineCall(
  'verifyPurchase',
  receiptSchema.extend({ jobId: idSchema.nullable() }),
)<Verification>();

export const unusedPurchasesQuery = (userId: string): QuerySpec => ({
  path: 'purchases',
  where: [
    ['userId', '==', userId],
    ['jobId', '==', null],
    ['status', '==', 'verified'],
  ],
  limit: PAGE_SIZE,
});
