import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign, jwtVerify } from 'jose';
import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';

import { FEATURE_PRODUCT_ID } from '@/features/purchases/purchase.logic';
import { appleStore } from '@/functions/src/purchases/apple-store';
import { googleStore } from '@/functions/src/purchases/google-store';
import { LOOPBACK } from '@/dev/local/addresses';

// Loopback stand-ins for the App Store Server API and Google Play's, built from their documentation.

async function serve(answer: (request: IncomingMessage) => Promise<[status: number, body?: object]>) {
  const server = createServer(async (request, response) => {
    const [status, body = {}] = await answer(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK).unref(), 'listening');
  return `http://${LOOPBACK}:${server.address().port}`;
}

/** A root, an intermediate and a leaf, with the extensions that mark Apple's. */
export async function certificateChain({
  leafMark = '1.2.840.113635.100.6.11.1',
  intermediateIsCa = true,
} = {}) {
  const mark = (id: string) => new Extension(id, false, Uint8Array.of(5, 0));
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const links = {
    'CN=root': [new BasicConstraintsExtension(true)],
    'CN=intermediate': [new BasicConstraintsExtension(intermediateIsCa), mark('1.2.840.113635.100.6.2.1')],
    'CN=leaf': [mark(leafMark)],
  };
  const chain = [];
  for (const [subject, extensions] of Object.entries(links)) {
    const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
    const issuer = chain[0] ?? { subject, privateKey };
    const { rawData } = await X509CertificateGenerator.create({
      subject,
      extensions,
      publicKey,
      issuer: issuer.subject,
      signingKey: issuer.privateKey,
      signingAlgorithm: algorithm,
    });
    chain.unshift({ subject, privateKey, der: Buffer.from(rawData) });
  }
  return {
    key: chain[0].privateKey,
    rootFingerprint: new X509Certificate(chain[2].der).fingerprint256,
    x5c: chain.map(({ der }) => der.toString('base64')),
  };
}

export async function appStoreStandIn() {
  const chain = await certificateChain();
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keys = {
    bundleId: 'com.example.app',
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
  };
  const signed = new Map<string, string>();
  const state = { down: false, released: true };

  const url = await serve(async ({ url: path = '', headers }) => {
    const bearer = await jwtVerify(headers.authorization!.slice(7), publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1h',
    }).catch(() => null);
    if (state.down) return [500, { errorCode: 5000001 }];
    if (bearer?.payload.bid !== keys.bundleId || (!state.released && path.startsWith('/Production')))
      return [401];
    return signed.has(path)
      ? [200, { signedTransactionInfo: signed.get(path) }]
      : [404, { errorCode: 4040010 }];
  });

  async function sell(appAccountToken: string, changes = {}, { key, x5c } = chain) {
    const transactionId = String(2_000_000_000 + signed.size);
    const sale = {
      transactionId,
      appAccountToken,
      bundleId: keys.bundleId,
      productId: FEATURE_PRODUCT_ID,
      type: 'Consumable',
      environment: 'Production',
      purchaseDate: Date.now(),
      signedDate: Date.now(),
      ...changes,
    };
    const jws = await new CompactSign(Buffer.from(JSON.stringify(sale)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(key);
    signed.set(`/${sale.environment}/inApps/v1/transactions/${sale.transactionId}`, jws);
    return transactionId;
  }

  const store = appleStore(keys, {
    Production: `${url}/Production`,
    Sandbox: `${url}/Sandbox`,
    rootFingerprint: chain.rootFingerprint,
  });
  const refund = (transactionId: string) => sell('', { transactionId, revocationDate: 1 });
  return {
    store,
    sell,
    refund,
    state,
    chain,
    refunded: { revocationDate: 1 },
    sandbox: { environment: 'Sandbox' },
  };
}

export async function googlePlayStandIn() {
  const sales = new Map<string, { productId: string; purchaseState: number; consumptionState: number }>();
  const state = { down: false };
  const voided = [{ purchaseToken: 'earlier' }];
  const route =
    /^\/androidpublisher\/v3\/applications\/com\.example\.app\/purchases\/products\/(\w+)\/tokens\/([^:]+)(:consume)?$/;

  const url = await serve(async ({ url: path = '', method, headers }) => {
    const [, productId, token, consume] = route.exec(path) ?? [];
    const sale = sales.get(token);
    if (state.down) return [503];
    if (headers.authorization !== 'Bearer access') return [401];
    // One refund to a page, so that paging is tried.
    const [, page] =
      /\/voidedpurchases(?:\?token=(\d+))?$/.exec(`${path}${path.includes('?') ? '' : '?token=0'}`) ?? [];
    if (page) {
      const nextPageToken = Number(page) + 1 < voided.length ? String(Number(page) + 1) : undefined;
      return [
        200,
        { voidedPurchases: voided.slice(Number(page), Number(page) + 1), tokenPagination: { nextPageToken } },
      ];
    }
    if (!sale || sale.productId !== productId) return [400];
    if (consume && method === 'POST') sale.consumptionState = 1;
    return [200, consume ? {} : sale];
  });

  async function sell(obfuscatedExternalAccountId: string, changes = {}) {
    const token = `token.AO-J1O_${sales.size}`;
    const sale = {
      obfuscatedExternalAccountId,
      productId: FEATURE_PRODUCT_ID,
      purchaseState: 0,
      consumptionState: 0,
      purchaseTimeMillis: String(Date.now()),
    };
    sales.set(token, { ...sale, ...changes });
    return token;
  }

  const store = googleStore(
    { packageName: 'com.example.app', clientEmail: '', privateKey: '' },
    { url, accessToken: async () => 'access' },
  );
  const refund = (purchaseToken: string) => voided.push({ purchaseToken });
  return { store, sell, refund, state, sales, refunded: { purchaseState: 1 }, sandbox: { purchaseType: 0 } };
}
