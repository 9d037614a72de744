import { randomUUID } from 'node:crypto';
import { CompactSign } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { storeNamed as testStore } from '@/dev/stand-ins/stores';
import type { Job } from '@/features/jobs/job.collection';
import { CLOSED } from '@/features/jobs/job.logic';
import { FEATURE_PRODUCT_ID } from '@/features/purchases/purchase.logic';
import { db } from '@/functions/src/database';
import { openSignedByApple } from '@/functions/src/purchases/apple-signature';
import { endRefundedFeatures } from '@/functions/src/purchases/refunds';
import { purchaseVerifier } from '@/functions/src/purchases/verify-purchase';
import { addJob, addStudio, stored, storedIn, type Person } from '@/tests/support/world';
import { DAY, HOUR } from '@/utils/dates';

import { appStoreStandIn, certificateChain, googlePlayStandIn } from './store-stand-ins';

const standIns = { apple: await appStoreStandIn(), google: await googlePlayStandIn() };
const verifier = purchaseVerifier((name) => standIns[name].store);

let studio: Person, job: Job, buyerToken: string;

beforeEach(async () => {
  standIns.apple.state.released = true;
  await clearDatabase();
  studio = await addStudio();
  job = await addJob(studio);
  buyerToken = (await stored(`users/${studio.id}`))?.purchaseToken;
});

const verify = (store: string, storeTransactionId: string, jobId = job.id) =>
  verifier.run({ store, storeTransactionId, jobId }, studio);

async function expectRefusal(store: string, transactionId: string) {
  expect(await verify(store, transactionId)).toBe('refused');
  expect([await readJob(job.id), await storedIn('purchases')]).toEqual([job, []]);
}

describe.each(Object.entries(standIns))(
  'a purchase from %s',
  (name, { sell, refund, state, refunded, sandbox }) => {
    it('features for an hour if it was made in the sandbox', async () => {
      expect(await verify(name, await sell(buyerToken, sandbox))).toBe('featured');
      expect(((await readJob(job.id)).featuredUntil! - Date.now()) / HOUR).toBeCloseTo(1);
      expect(await storedIn('purchases')).toMatchObject([{ environment: 'sandbox' }]);
    });

    it('ends its own feature when it is refunded, and not while the store is down', async () => {
      const sweep = () => endRefundedFeatures((store) => standIns[store].store, Date.now());
      const [id, other] = [await sell(buyerToken), await addJob(studio)];
      await verify(name, id);
      await verify(name, await sell(buyerToken), other.id);
      await refund(id);

      state.down = true;
      await expect(sweep().finally(() => (state.down = false))).rejects.toThrow(/answered 50/);
      expect((await readJob(job.id)).featured).toBe(true);
      await sweep();
      await verify(name, id);
      expect([await readJob(job.id), await readJob(other.id)]).toMatchObject([
        { featured: false },
        { featured: true },
      ]);
    });

    it('features its job for seven days, once', async () => {
      const [id, other] = [await sell(buyerToken), await addJob(studio)];
      expect(await verify(name, id)).toBe('featured');
      const featured = await readJob(job.id);
      expect((featured.featuredUntil! - Date.now()) / DAY).toBeCloseTo(7);

      expect([await verify(name, id), await verify(name, id, other.id)]).toEqual(['featured', 'refused']);
      expect([await readJob(job.id), await readJob(other.id)]).toEqual([featured, other]);
    });

    it('changes nothing when invented', () => expectRefusal(name, '12345'));
    it('changes nothing when refunded', async () => expectRefusal(name, await sell(buyerToken, refunded)));
    it('changes nothing for another product', async () =>
      expectRefusal(name, await sell(buyerToken, { productId: 'other' })));
    it('changes nothing when it is someone else’s', async () =>
      expectRefusal(name, await sell(randomUUID())));

    it.each<[string, object]>([
      ['has closed', CLOSED],
      ['is featured already', { featured: true, featuredUntil: new Date(Date.now() + DAY) }],
      ['is another studio’s', { studioId: 'rival' }],
    ])('is saved for another job when its own %s', async (_case, change) => {
      const id = await sell(buyerToken);
      await db.doc(`jobs/${job.id}`).update(change);
      expect([await verify(name, id), await verify(name, id, (await addJob(studio)).id)]).toEqual([
        'saved',
        'featured',
      ]);
    });

    it('is not refused while the store is down, and goes through later', async () => {
      const id = await sell(buyerToken);
      state.down = true;
      await expect(verify(name, id).finally(() => (state.down = false))).rejects.toThrow(/answered 50/);
      expect(await verify(name, id)).toBe('featured');
    });
  },
);

describe('the App Store', () => {
  const { sell, state, chain } = standIns.apple;

  it('is not believed under another root', async () =>
    expectRefusal('apple', await sell(buyerToken, {}, await certificateChain())));
  it('is not believed with another signing key', async () =>
    expectRefusal('apple', await sell(buyerToken, {}, { ...chain, key: (await certificateChain()).key })));
  it('is not believed outside its certificates’ dates', async () =>
    expectRefusal('apple', await sell(buyerToken, { signedDate: 1 })));
  it('is not believed for another app', async () =>
    expectRefusal('apple', await sell(buyerToken, { bundleId: 'com.other' })));

  it.each([{ leafMark: '1.2.3.4' }, { intermediateIsCa: false }])(
    'is not believed with a chain of %j',
    async (flaw) => {
      const { key, x5c, rootFingerprint } = await certificateChain(flaw);
      const jws = await new CompactSign(Buffer.from(`{"signedDate":${Date.now()}}`))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(key);
      await expect(openSignedByApple(jws, rootFingerprint)).rejects.toThrow('not Apple’s');
    },
  );

  it.each([true, false])('finds a reviewer’s sandbox purchase (app released: %s)', async (released) => {
    state.released = released;
    expect(await verify('apple', await sell(buyerToken, { environment: 'Sandbox' }))).toBe('featured');
  });
});

it('waits for a pending Google payment, and consumes it only once it is granted', async () => {
  const { sell, sales } = standIns.google;
  const token = await sell(buyerToken, { purchaseState: 2 });
  const sale = sales.get(token)!;
  expect([await verify('google', token), sale.consumptionState]).toEqual(['pending', 0]);
  sale.purchaseState = 0;
  expect([await verify('google', token), sale.consumptionState]).toEqual(['featured', 1]);
});

it('takes the test store’s receipt under the emulators and nowhere else', async () => {
  const storeTransactionId = `${FEATURE_PRODUCT_ID}.${buyerToken}.1`;
  for (const store of Object.keys(standIns)) await expectRefusal(store, storeTransactionId);
  const receipt = { store: 'google', storeTransactionId, jobId: job.id };
  expect(await purchaseVerifier(testStore).run(receipt, studio)).toBe('featured');
});
