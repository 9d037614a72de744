import moment from 'moment-timezone';
import { expect, it } from 'vitest';

import shipped from './data/zones.json';

// The app's own modules are not imported, since they would load the shipped table over the whole one.

const WEEK = 7 * 24 * 60 * 60_000;

it('was built from the installed moment-timezone (if not: npm run build:zones)', () => {
  expect(shipped.version).toBe(moment.tz.dataVersion);
});

it('has the offsets of the whole table, for every zone and every week from 2025 to ten years ahead', () => {
  const zones = new Map(shipped.zones.map((packed) => [packed.split('|')[0], new moment.tz.Zone(packed)]));
  for (const [target, alias] of shipped.links.map((link) => link.split('|')))
    zones.set(alias, zones.get(target));

  const weeks: number[] = [];
  for (let instant = Date.UTC(2025, 0); instant < Date.now() + 522 * WEEK; instant += WEEK)
    weeks.push(instant);
  const differing = moment.tz.names().filter((name) => {
    const [whole, trimmed] = [moment.tz.zone(name), zones.get(name)];
    return weeks.some((instant) => trimmed?.utcOffset(instant) !== whole?.utcOffset(instant));
  });
  expect(differing).toEqual([]);
});
