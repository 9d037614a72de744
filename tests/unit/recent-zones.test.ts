import moment from 'moment-timezone';
import { expect, it } from 'vitest';

import { addDays, datesIn, OPEN_START, weekdayOf } from '@/features/dates/days.logic';
import recentZones from '@/scripts/recent-zones';
import { MONDAY } from '@/tests/support/dates';

it('ships the same offsets as the whole table, for every zone and every week that the app accepts', () => {
  const { zones, links } = recentZones();
  const shipped = new Map(zones.map((packed: string) => [packed.split('|')[0], new moment.tz.Zone(packed)]));
  for (const [target, alias] of links.map((link: string) => link.split('|')))
    shipped.set(alias, shipped.get(target));

  const weeks = datesIn({ from: OPEN_START, to: addDays(MONDAY, 3650) })
    .filter((date) => weekdayOf(date) === 1)
    .map(Date.parse);
  const differing = moment.tz.names().filter((name) => {
    const [whole, recent] = [moment.tz.zone(name), shipped.get(name)];
    return weeks.some((instant) => recent?.utcOffset(instant) !== whole?.utcOffset(instant));
  });
  expect(differing).toEqual([]);
});
