import type { Store } from '@/functions/src/purchases/store';

/** The server's half of the test store, whose transaction ids read `product.buyer-token.serial`. */
export const storeNamed = (): Store => ({
  async lookUp(transactionId) {
    const [productId = '', buyerToken] = transactionId.split('.');
    return {
      state: 'paid',
      productId,
      buyerToken,
      purchasedAt: Date.now(),
      environment: 'production',
      consumed: false,
    };
  },
  refundedAmong: async () => [],
});
