import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { FEATURE_PRODUCT_ID } from '@/features/purchases/purchase.logic';

import type { ServiceKeys } from '../settings';
import { askStore, type Store } from './store';

const [BOUGHT, PENDING, CONSUMED] = [0, 2, 1];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const productPurchaseSchema = z.object({
  purchaseState: z.number(),
  consumptionState: z.number().optional(),
  purchaseTimeMillis: z.coerce.number().default(0),
  productId: z.string().default(FEATURE_PRODUCT_ID),
  obfuscatedExternalAccountId: z.string().optional(),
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
  const urlOf = (token: string) =>
    `${service.url}/androidpublisher/v3/applications/${keys.packageName}/purchases/products/${FEATURE_PRODUCT_ID}/tokens/${encodeURIComponent(token)}`;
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
        consumed: sale.consumptionState === CONSUMED,
      };
    },
    async consume(token) {
      const response = await askStore(`${urlOf(token)}:consume`, await service.accessToken(), 'POST');
      if (!response.ok) throw new Error(`Google Play answered ${response.status} to consuming a purchase.`);
    },
  };
}
