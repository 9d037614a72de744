import { z } from 'zod';

import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';

/** For Google Play, the transaction id is the purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  storeTransactionId: z.string().regex(/^\w[\w.:-]{0,2000}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

const purchaseSchema = receiptSchema.extend({
  id: z.string(),
  userId: idSchema,
  jobId: idSchema.nullable(),
  environment: z.string().default('production'),
  /** The end of the feature that it bought. */
  featuredUntil: z.number().nullable().default(null),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** A purchase with no job is paid for, and waits to be used. */
export const purchasesCollection = defineCollection({
  path: 'purchases',
  id: '{store}_{transactionHash}',
  reader: purchaseSchema,
});
