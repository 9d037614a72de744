import { callServer } from '@/services/server-calls';

import { useAwaitedPayment, usePendingPurchases } from './purchase-store';
import type { Receipt } from './purchase.collection';
import { FEATURE_PRODUCT_ID, verifyPurchaseCall } from './purchase.logic';
import type { StoreAdapter } from './store-adapter';

export function createBilling(adapter: StoreAdapter, accountToken: string) {
  const startPurchase = (productId: string) => adapter.purchase(productId, accountToken);

  const verify = (receipt: Receipt, jobId: string | null) =>
    callServer(verifyPurchaseCall, {
      store: receipt.store,
      storeTransactionId: receipt.storeTransactionId,
      jobId,
    });

  /** The store is told that it may forget a transaction only once the server holds it. */
  async function settle(storeTransactionId: string) {
    const outcome = await verify(
      { store: adapter.store, storeTransactionId },
      usePendingPurchases.getState()[storeTransactionId] ?? null,
    );
    if (outcome === 'pending') return outcome;
    if (outcome !== 'refused') await adapter.finish(storeTransactionId);
    usePendingPurchases.setState(({ [storeTransactionId]: _settled, ...rest }) => rest, true);
    return outcome;
  }

  return {
    verify,
    async buyFeature(jobId: string) {
      const result = await startPurchase(FEATURE_PRODUCT_ID);
      if (result.status === 'pending') useAwaitedPayment.setState({ jobId, since: Date.now() });
      if (result.status !== 'purchased') return result.status;
      usePendingPurchases.setState({ [result.transactionId]: jobId });
      return 'paid';
    },
    /** Ties a payment that has now gone through to the job that it was for. */
    async collectAwaited() {
      const known = usePendingPurchases.getState();
      const paid = (await adapter.unfinished(accountToken)).find((id) => !(id in known));
      const { jobId } = useAwaitedPayment.getState();
      if (!paid || !jobId) return;
      useAwaitedPayment.setState({ jobId: null });
      usePendingPurchases.setState({ [paid]: jobId });
    },

    async settleAll() {
      const ids = new Set([
        ...Object.keys(usePendingPurchases.getState()),
        ...(await adapter.unfinished(accountToken)),
      ]);
      return Promise.all([...ids].map(settle));
    },
  };
}
