import { defineCall } from '@/services/call.logic';
import { idSchema } from '@/utils/ids';

import { purchasesCollection, receiptSchema } from './purchase.collection';

export const FEATURE_PRODUCT_ID = 'feature_job_7_days';
export const FEATURE_DAYS = 7;

export type Verification = 'featured' | 'saved' | 'pending' | 'refused';

export const verifyPurchaseCall = defineCall(
  'verifyPurchase',
  receiptSchema.extend({ jobId: idSchema.nullable() }),
)<Verification>();

export const unusedPurchasesQuery = (userId: string) =>
  purchasesCollection.query({
    where: [
      ['userId', '==', userId],
      ['jobId', '==', null],
      ['status', '==', 'verified'],
    ],
  });
