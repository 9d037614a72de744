import { listingFields } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { defineCall } from '@/services/call.logic';
import { DAY, HOUR } from '@/utils/dates';
import { idSchema } from '@/utils/ids';

import { purchasesCollection, receiptSchema } from './purchase.collection';

export const FEATURE_PRODUCT_ID = 'feature_job_7_days';
export const FEATURE_DAYS = 7;

/** A sandbox purchase is free. An hour is enough for a store's reviewer to see it work. */
export const FEATURE_LENGTHS = { production: FEATURE_DAYS * DAY, sandbox: HOUR };

/** When a job leaves the list, if that would cut a feature short. */
export function earlyEndOf(job: Job, now: number) {
  const end = listingFields(job, now).listedUntil?.getTime();
  return end && end < now + FEATURE_LENGTHS.production ? end : null;
}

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
