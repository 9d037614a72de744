import { spawnSync } from 'node:child_process';
import fc from 'fast-check';
import moment from 'moment';
import { expect, it } from 'vitest';

import cases from '@/tests/cases/busy.json';
import { addDays, DAY, HOUR } from '@/utils/dates';

import { differFromStored, phoneEventOf, readingWindow, spansWithin } from './events.logic';

it.each(['UTC', 'Pacific/Auckland'])('answers every reference case with the process in %s', (TZ) => {
  const args = ['--import', 'tsx', 'scripts/cases/run.ts', 'busy', 'tests/cases/busy.json'];
  const { stdout } = spawnSync('node', args, { encoding: 'utf8', env: { ...process.env, TZ } });
  expect(JSON.parse(stdout)).toEqual(cases.map(({ expected }) => expected));
});

it('gives an all-day event the same whole days on both platforms, across clock changes', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Los_Angeles',
    'America/Santiago',
    'Pacific/Kiritimati',
    'Asia/Kolkata',
  );
  fc.assert(
    fc.property(zones, fc.nat(365), fc.nat(20), (zone, offset, length) => {
      const [first, after] = [offset, offset + length + 1].map((days) => addDays('2027-01-01', days));
      const [start, end] = [first, after].map((date) => moment.tz(date, zone).valueOf());
      const read = (platform: string, from: number, to: number) =>
        phoneEventOf(
          { startDate: new Date(from), endDate: new Date(to), allDay: true, availability: 'busy' },
          platform,
          zone,
        );

      expect(read('android', Date.parse(first), Date.parse(after))).toMatchObject({ start, end });
      expect(read('ios', start, end - 1000)).toMatchObject({
        start,
        end,
        days: { from: first, to: addDays(after, -1) },
      });
    }),
  );
});

it('fails on an event without dates, rather than leave it out', () => {
  expect(() => phoneEventOf({ startDate: '', endDate: '', allDay: false }, 'ios', 'UTC')).toThrow(
    'calendarUnreadable',
  );
});

it('sees no change in days that have passed, and any change in those to come', () => {
  const now = Date.parse('2027-03-03T12:00Z');
  const stored = [
    { start: now - 2 * DAY, end: now + HOUR },
    { start: now + DAY, end: now + DAY + HOUR },
  ];
  const window = readingWindow('Europe/London', now);
  expect(differFromStored(spansWithin(stored, window), stored, window)).toBe(false);
  expect(differFromStored(spansWithin(stored.slice(1), window), stored, window)).toBe(true);
});
