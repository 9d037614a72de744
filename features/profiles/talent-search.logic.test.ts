import { describe, expect, it, vi } from 'vitest';

import { createMemoryStore } from '@/bench/memory-store';
import { resumeRecord } from '@/dev/sample/records';
import { type Cursor, type Reader, rowParser, searchPage } from '@/services/query.logic';

import { talentSearch } from './talent-search.logic';

const holder = (id: string, body: string, updatedAt: number) => ({
  ...resumeRecord(id, { certifications: [{ name: 'Mat', body, year: 2020 }] }),
  id,
  updatedAt,
});

const searchFor = (store: Reader, certification: string, after: Cursor | null = null) =>
  searchPage(
    store.list,
    rowParser(vi.fn()),
    talentSearch({ circle: null, apparatus: null, type: null, certification }),
    after,
  );

describe('searching talent', () => {
  it.each(['stott', ' Stott  pilates ', 'STOTT PILATES®'])(
    'finds "STOTT PILATES®" by "%s"',
    async (typed) => {
      const store = createMemoryStore({
        resumes: [holder('a', 'STOTT PILATES®', 1), holder('b', 'BASI Pilates', 2)],
      });
      expect((await searchFor(store, typed)).items).toMatchObject([{ id: 'a' }]);
    },
  );

  it('reads a bounded number of résumés for a rare filter, and can search further', async () => {
    const common = Array.from({ length: 250 }, (_, index) => holder(`c${index}`, 'BASI', 2));
    const store = createMemoryStore({ resumes: [...common, holder('rare', 'Polestar', 1)] });
    const first = await store.costOf(() => searchFor(store, 'polestar'));
    expect(first).toMatchObject({ reads: 150, result: { items: [] } });
    expect(await searchFor(store, 'polestar', first.result.next)).toMatchObject({
      items: [{ id: 'rare' }],
      next: null,
    });
  });
});
