import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { FEATURE_PRODUCT_ID } from '@/features/purchases/purchase.logic';

import type { ServiceKeys } from '../settings';
import { askStore, type Store } from './store';

const [BOUGHT, PENDING, CONSUMED, TEST] = [0, 2, 1, 0];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const productPurchaseSchema = z.object({
  purchaseState: z.number(),
  consumptionState: z.number().optional(),
  purchaseType: z.number().optional(),
  purchaseTimeMillis: z.coerce.number().default(0),
  productId: z.string().default(FEATURE_PRODUCT_ID),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const googlePlay = ({ clientEmail, privateKey }: ServiceKeys['google']) => ({
  url: 'https://androidpublisher.googleapis.com',
  async accessToken() {
    const client = new JWT({
      email: clientEmail,
      key: privateKey,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    });
    return (await client.getAccessToken()).token ?? '';
  },
});

export function googleStore(keys: ServiceKeys['google'], service = googlePlay(keys)): Store {
  const purchasesUrl = `${service.url}/androidpublisher/v3/applications/${keys.packageName}/purchases`;
  const urlOf = (token: string) =>
    `${purchasesUrl}/products/${FEATURE_PRODUCT_ID}/tokens/${encodeURIComponent(token)}`;
  return {
    async lookUp(token) {
      const response = await askStore(urlOf(token), await service.accessToken());
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return { state: 'invalid' };
      if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);
      const sale = productPurchaseSchema.parse(await response.json());
      if (sale.purchaseState !== BOUGHT)
        return { state: sale.purchaseState === PENDING ? 'pending' : 'invalid' };
      return {
        state: 'paid',
        productId: sale.productId,
        buyerToken: sale.obfuscatedExternalAccountId,
        purchasedAt: sale.purchaseTimeMillis,
        environment: sale.purchaseType === TEST ? 'sandbox' : 'production',
        consumed: sale.consumptionState === CONSUMED,
      };
    },
    /** Google lists the last 30 days' refunds and chargebacks, a page at a time. */
    async refundedAmong(tokens) {
      const voided = new Set<string>();
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const response = await askStore(
          `${purchasesUrl}/voidedpurchases${query}`,
          await service.accessToken(),
        );
        if (!response.ok) throw new Error(`Google Play answered ${response.status} to listing refunds.`);
        const page = voidedPageSchema.parse(await response.json());
        for (const { purchaseToken } of page.voidedPurchases) voided.add(purchaseToken);
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return tokens.filter((token) => voided.has(token));
    },

    async consume(token) {
      const response = await askStore(`${urlOf(token)}:consume`, await service.accessToken(), 'POST');
      if (!response.ok) throw new Error(`Google Play answered ${response.status} to consuming a purchase.`);
    },
  };
}
