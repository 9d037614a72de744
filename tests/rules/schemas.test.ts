import { readFileSync } from 'node:fs';

import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';

import { COLLECTIONS, holds } from '@/tests/support/collections';

import { EARLIER, may, startOver, store, WRITTEN } from './setting';

// Made from the declared collections: the rules must accept exactly what each one's schema does.

const checkedBy = (checker: string) =>
  COLLECTIONS.filter(([, { writable }]) => (writable?.checkedBy ?? 'server') === checker);

/** The sizes on both sides of the largest that a schema accepts, and the smallest ones. */
function aroundLimit(schema: z.ZodType, ofSize: (size: number) => unknown) {
  let [accepted, refused] = [0, 10_000];
  while (refused - accepted > 1) {
    const size = Math.floor((accepted + refused) / 2);
    if (schema.safeParse(ofSize(size)).success) accepted = size;
    else refused = size;
  }
  return [0, 1, accepted, refused].map(ofSize);
}

const CHOICES_IN_RULES = [...readFileSync('firestore.rules', 'utf8').matchAll(/ in \[(.*?)\]/g)].flatMap(
  ([, list]) => list.match(/\w+/g)!,
);

function probesFor(schema: z.ZodType, valid: unknown) {
  const ofOtherTypes = [null, true, 7, 'other', [], {}, EARLIER, new Date('2099-01-01')];
  if (schema instanceof z.ZodEnum) return [...ofOtherTypes, ...schema.options, ...CHOICES_IN_RULES];
  if (Array.isArray(valid))
    return [...ofOtherTypes, ...aroundLimit(schema, (size) => Array(size).fill(valid[0]))];
  if (typeof valid !== 'string') return ofOtherTypes;

  const blanks = ['    ', '\n\t\v', '\u00a0\u3000\u2028\ufeff', '\u200b', 'two\nlines'];
  const texts = ['x', 'あ', '🤸'].flatMap((letter) => aroundLimit(schema, (size) => letter.repeat(size)));
  return [...ofOtherTypes, ...blanks, ...texts];
}

describe.each(checkedBy('rules'))('%s', (_name, collection) => {
  const [path, valid] = Object.entries(WRITTEN).find(([one]) => holds(collection, one))!;
  beforeAll(() => startOver());

  it.each(Object.entries<z.ZodType>(collection.writable.schema.shape))(
    'has the limits of its schema for %s',
    async (field, schema) => {
      const disagreements = [];
      for (const probe of probesFor(schema, valid[field])) {
        await store({ [path]: null });
        const allowed = await may('maya').set(path, { ...valid, [field]: probe });
        if (allowed !== schema.safeParse(probe).success)
          disagreements.push({ allowed, probe: JSON.stringify(probe).slice(0, 40) });
      }
      expect(disagreements).toEqual([]);
    },
  );

  it('refuses a field that is not declared', async () => {
    await store({ [path]: null });
    expect(await may('maya').set(path, { ...valid, extra: 1 })).toBe(false);
  });
});

it.each(checkedBy('server'))(
  '%s is closed to direct writes, even by its owner',
  async (_name, collection) => {
    await startOver();
    const data = Object.entries(WRITTEN).find(([path]) => holds(collection, path))?.[1] ?? {};
    for (const owner of ['maya', 'north']) {
      const path = `${collection.path}/${collection.id}`.replace(/\{\w+\}/g, owner);
      await store({ [path]: data });
      expect([await may(owner).set(path, data), await may(owner).delete(path)]).toEqual([false, false]);
      await store({ [path]: null });
      expect(await may(owner).set(path, data)).toBe(false);
    }
  },
);
