import { describe, expect, it } from 'vitest';

import { createMemoryStore } from '@/bench/memory-store';
import { runSearch } from '@/bench/run-search';
import { resumeRecord } from '@/dev/sample/records';
import { nextGoal } from '@/services/search.logic';

import { talentSearch } from './talent-search.logic';

const holder = (id: string, body: string, updatedAt: number) => ({
  ...resumeRecord(id, { certifications: [{ name: 'Mat', body, year: 2020 }] }),
  id,
  updatedAt,
});

const searchFor = (certification: string) =>
  talentSearch({ circle: null, apparatus: null, type: null, certification });

describe('searching talent', () => {
  it.each(['stott', ' Stott  pilates ', 'STOTT PILATES®'])(
    'finds "STOTT PILATES®" by "%s"',
    async (typed) => {
      const store = createMemoryStore({
        resumes: [holder('a', 'STOTT PILATES®', 1), holder('b', 'BASI Pilates', 2)],
      });
      expect((await runSearch(store, searchFor(typed))).items).toMatchObject([{ id: 'a' }]);
    },
  );

  it('reads a bounded number of résumés for a rare filter, and can search further', async () => {
    const common = Array.from({ length: 250 }, (_, index) => holder(`c${index}`, 'BASI', 2));
    const store = createMemoryStore({ resumes: [...common, holder('rare', 'Polestar', 1)] });
    const search = searchFor('polestar');
    const first = await runSearch(store, search);
    expect(first).toEqual({ limit: 150, isFull: true, items: [] });
    expect(await runSearch(store, search, nextGoal(search, first.limit, 0))).toMatchObject({
      items: [{ id: 'rare' }],
      isFull: false,
    });
  });
});
