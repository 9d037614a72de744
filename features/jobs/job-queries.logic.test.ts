import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { createMemoryStore } from '@/bench/memory-store';
import { runSearch } from '@/bench/run-search';
import { CITIES } from '@/dev/sample/people';
import { distanceLabel, RADII_KM } from '@/features/places/place.logic';
import { createRowParsers, type Row } from '@/services/row.logic';
import type { SearchGoal } from '@/services/search.logic';
import { block, british } from '@/tests/support/dates';
import { jobRow, parsedJob } from '@/tests/support/jobs';
import { MINUTE } from '@/utils/dates';
import { distanceKm } from '@/utils/geo';

import { inListOrder, jobSearch, type JobFilters } from './job-queries.logic';
import { jobSchema } from './job.collection';

const at = (lat: number, lng: number, country = 'GB') => ({ ...CITIES.london, lat, lng, country });

async function find(jobs: Row[], filters: Partial<JobFilters>, goal?: SearchGoal) {
  const search = jobSearch({ circle: null, type: null, country: null, apparatus: null, ...filters });
  return (await runSearch(createMemoryStore({ jobs }), search, goal)).items.map(({ id }) => id);
}

const EVERYTHING = { matches: 1000, maxLimit: 1000 };

describe('searching jobs', () => {
  it('finds exactly what brute-force haversine finds, anywhere on Earth', async () => {
    const degrees = (limit: number) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
    const offsets = fc.array(fc.tuple(degrees(1.5), degrees(3)), { minLength: 60, maxLength: 60 });
    await fc.assert(
      fc.asyncProperty(
        degrees(90),
        degrees(180),
        fc.constantFrom(...RADII_KM),
        offsets,
        async (lat, lng, radiusKm, around) => {
          const scale = radiusKm / 111;
          const jobs = around.map(([north, east], index) =>
            jobRow(
              `j${index}`,
              {
                place: at(
                  Math.max(-90, Math.min(90, lat + north * scale)),
                  ((lng + east * scale + 540) % 360) - 180,
                ),
              },
              { publishedAt: -index },
            ),
          );
          const near = jobs.filter((job) => distanceKm({ lat, lng }, job) <= radiusKm);
          expect(await find(jobs, { circle: { centre: { lat, lng }, radiusKm } }, EVERYTHING)).toEqual(
            near.map(({ id }) => id),
          );
        },
      ),
    );
  });

  it('crosses borders: Basel at 25 km finds French and German jobs', async () => {
    const jobs = [
      jobRow('saint-louis', { place: at(47.585, 7.565, 'FR') }),
      jobRow('loerrach', { place: at(47.615, 7.661, 'DE') }),
      jobRow('zurich', { place: at(47.367, 8.55, 'CH') }),
    ];
    expect(await find(jobs, { circle: { centre: CITIES.basel, radiusKm: 25 } })).toEqual([
      'saint-louis',
      'loerrach',
    ]);
  });

  it('crosses the date line', async () => {
    const [centre, place] = [at(-16.8, 179.95), at(-16.8, -179.95)];
    expect(await find([jobRow('east', { place })], { circle: { centre, radiusKm: 25 } })).toEqual(['east']);
    expect(distanceLabel(distanceKm(centre, place), british)).toBe('11 km');
  });

  it.each([0.095, 3])(
    'shows a job 2 km away on the first page, behind 200 newer ones %s° off',
    async (degrees) => {
      const distant = Array.from({ length: 200 }, (_, index) =>
        jobRow(`far${index}`, { place: at(50 + degrees, 0) }, { publishedAt: 2 }),
      );
      const jobs = [...distant, jobRow('near', { place: at(50.018, 0) })];
      expect(await find(jobs, { circle: { centre: at(50, 0), radiusKm: 10 } })).toEqual(['near']);
    },
  );

  it('filters by type, country and apparatus together', async () => {
    const wanted = { ...block([1], ['09:00']), place: CITIES.lisbon, apparatus: ['tower' as const] };
    const jobs = [
      jobRow('all', wanted),
      jobRow('type', { ...wanted, type: 'seasonal' }),
      jobRow('country', { ...wanted, place: CITIES.basel }),
      jobRow('apparatus', { ...wanted, apparatus: ['mat'] }),
    ];
    expect(await find(jobs, { type: 'temporary', country: 'PT', apparatus: 'tower' })).toEqual(['all']);
  });

  it.each([
    { zone: 'Mars/Olympus' },
    { timetable: { weekly: [{ day: 9 }], skip: [] } },
    { endDate: '2027-02-31' },
    { taken: 'all' },
  ])('skips and reports a job stored with %j', async (damage) => {
    const report = vi.fn();
    expect(await find([jobRow('bad', {}, damage), jobRow('good')], {})).toEqual(['good']);
    createRowParsers(report).parseOrSkip(jobSchema, jobRow('bad', {}, damage));
    expect(report).toHaveBeenCalledOnce();
  });

  it('sorts a feature that expired a minute ago like any other job', () => {
    const now = Date.now();
    const jobs = [
      parsedJob('expired', {}, { featured: true, featuredUntil: now - MINUTE, publishedAt: 2 }),
      parsedJob('featured', {}, { featured: true, featuredUntil: now + MINUTE }),
      parsedJob('newest', {}, { publishedAt: 3 }),
    ];
    expect(inListOrder(jobs, now).map(({ id }) => id)).toEqual(['featured', 'newest', 'expired']);
  });
});
