import { warn } from 'firebase-functions/logger';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import type { ServiceKeys } from '../settings';
import { openSignedByApple } from './apple-signature';
import { askStore, type Finding, type Store } from './store';

const APP_STORE = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
  /** Apple Root CA G3. */
  rootFingerprint:
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
};

const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  environment: z.string(),
  purchaseDate: z.number(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

export function appleStore(keys: ServiceKeys['apple'], service = APP_STORE): Store {
  const signBearer = async () =>
    new SignJWT({ bid: keys.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keys.keyId, typ: 'JWT' })
      .setIssuer(keys.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(keys.privateKey, 'ES256'));

  async function examine(jws: string, transactionId: string, environment: string): Promise<Finding> {
    const content = await openSignedByApple(jws, service.rootFingerprint).catch((error: Error) =>
      warn(error.message),
    );
    const { data: sale } = transactionSchema.safeParse(content);
    const genuine =
      sale?.transactionId === transactionId &&
      sale.bundleId === keys.bundleId &&
      sale.environment === environment &&
      sale.type === 'Consumable';
    if (!genuine) return { state: 'invalid' };
    if (sale.revocationDate !== undefined) return { state: 'refunded' };
    return {
      state: 'paid',
      productId: sale.productId,
      buyerToken: sale.appAccountToken?.toLowerCase(),
      purchasedAt: sale.purchaseDate,
      environment: environment === 'Sandbox' ? 'sandbox' : 'production',
      consumed: false,
    };
  }

  async function lookUp(transactionId: string): Promise<Finding> {
    const bearer = await signBearer();
    const statuses: number[] = [];
    // Reviewers buy in the sandbox, and production answers 401 until the app's first release.
    for (const environment of ['Production', 'Sandbox'] as const) {
      const response = await askStore(
        `${service[environment]}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`,
        bearer,
      );
      if (response.ok)
        return examine((await response.json()).signedTransactionInfo, transactionId, environment);
      statuses.push(response.status);
      if (response.status !== 404 && response.status !== 401) break;
    }
    if (statuses.every((status) => status === 404 || status === 400)) return { state: 'invalid' };
    throw new Error(`The App Store answered ${statuses.join(', then ')}.`);
  }

  return {
    lookUp,
    async refundedAmong(transactionIds) {
      const refunded = [];
      // One at a time, which keeps within the sandbox's five requests a second.
      for (const id of transactionIds) if ((await lookUp(id)).state === 'refunded') refunded.push(id);
      return refunded;
    },
  };
}
