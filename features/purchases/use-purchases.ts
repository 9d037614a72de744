import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useNow } from '@/hooks/use-clock';
import { useLiveItems } from '@/hooks/use-live';
import { useInForeground } from '@/hooks/use-online';
import { text } from '@/localization';
import { reportProblem } from '@/services/crash-reports';
import { showToast } from '@/services/overlay-store';
import { DAY } from '@/utils/dates';

import { createBilling } from './purchase-source';
import { useAwaitedPayment, usePendingPurchases } from './purchase-store';
import { FEATURE_PRODUCT_ID, unusedPurchasesQuery } from './purchase.logic';
import { storeAdapter } from './store-adapter';

/** Null in a build with no store adapter. */
export function useBilling() {
  const { purchaseToken } = useAccount();
  return storeAdapter && createBilling(storeAdapter, purchaseToken);
}

export const useFeaturePrice = () =>
  useQuery({ queryKey: ['price'], queryFn: () => storeAdapter?.priceOf(FEATURE_PRODUCT_ID) ?? null }).data;

export const useUnusedPurchases = () => useLiveItems(unusedPurchasesQuery(useAccount().userId));

/** Google Play gives up on a pending payment after three days. */
const LONGEST_PAYMENT = 3 * DAY;
const ASK_STORE_EVERY = 5000;

export function useAwaitedJobId() {
  const { jobId, since } = useAwaitedPayment();
  return useNow() < since + LONGEST_PAYMENT ? jobId : null;
}

/** Takes every paid purchase to the server: a new one, and any that closing the app or an outage left waiting. */
export function usePurchaseSync() {
  const billing = useBilling();
  const isAwaiting = useAwaitedJobId() !== null;
  const inForeground = useInForeground();
  const collect = useEffectEvent(() => billing?.collectAwaited().catch(reportProblem));

  useEffect(() => {
    if (!isAwaiting || !inForeground) return;
    const timer = setInterval(() => void collect(), ASK_STORE_EVERY);
    return () => clearInterval(timer);
  }, [isAwaiting, inForeground]);

  useBackgroundTask(async () => {
    if (isAwaiting) await billing?.collectAwaited();
    const expected = Object.keys(usePendingPurchases.getState()).length > 0;
    for (const outcome of (await billing?.settleAll()) ?? []) {
      if (expected || outcome === 'saved')
        showToast({ message: text.purchases.outcomes[outcome], failed: outcome === 'refused' });
    }
  }, usePendingPurchases());
}
