import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/features/account/use-account';
import { useBackgroundTask } from '@/hooks/use-background-task';
import { useLiveItems } from '@/hooks/use-live';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { createBilling } from './purchase-source';
import { usePendingPurchases } from './purchase-store';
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

/** Takes every paid purchase to the server: a new one, and any that closing the app or an outage left waiting. */
export function usePurchaseSync() {
  const billing = useBilling();
  useBackgroundTask(async () => {
    const expected = Object.keys(usePendingPurchases.getState()).length > 0;
    for (const outcome of (await billing?.settleAll()) ?? []) {
      if (expected || outcome === 'saved')
        showToast({ message: text.purchases.outcomes[outcome], failed: outcome === 'refused' });
    }
  }, usePendingPurchases());
}
