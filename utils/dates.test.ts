import fc from 'fast-check';
import moment from 'moment-timezone';
import { afterEach, expect, it, vi } from 'vitest';

import { describeDates } from '@/features/jobs/class-labels.logic';

import { createFormats } from './date-formats';
import { dateOfDay, DAY, timeOfMinute } from './dates';
import { clockIn, dateIn } from './time-zones';

afterEach(() => vi.unstubAllEnvs());

const BRITISH = { locale: 'en-GB', firstWeekday: 1, uses24Hours: true, zone: 'Europe/London' };

it('turns wall-clock times into the instants that moment-timezone gives, also on the day of a clock change', () => {
  const changes = moment.tz.names().flatMap((zone) =>
    moment.tz
      .zone(zone)!
      .untils.filter((until) => until > Date.UTC(2026) && until < Date.UTC(2030))
      .map((until) => ({ zone, until })),
  );
  fc.assert(
    fc.property(fc.constantFrom(...changes), fc.integer({ min: -1, max: 1 }), ({ zone, until }, shift) => {
      const day = Math.floor(until / DAY) + shift;
      for (let minute = 0; minute < 1440; minute += 30) {
        const expected = moment.tz(`${dateOfDay(day)} ${timeOfMinute(minute)}`, zone);
        expect(clockIn(zone).instant(day, minute)).toBe(+expected);
        expect(dateIn(zone, +expected)).toBe(expected.format('YYYY-MM-DD'));
      }
    }),
  );
});

it.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'shows a job’s dates the same on a phone in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const dates = { startDate: '2027-06-01', endDate: '2027-06-30' };
    expect(describeDates(dates, createFormats({ ...BRITISH, zone }))).toBe('1 Jun – 30 Jun 2027');
  },
);

it('follows the device’s date order, clock and week start', () => {
  const formats = createFormats({ ...BRITISH, locale: 'en-US', firstWeekday: 7, uses24Hours: false });
  expect([formats.date('2027-07-01'), formats.time('18:00'), formats.weekdays[0]]).toEqual([
    'Jul 1, 2027',
    '6:00 PM',
    7,
  ]);
});

it('follows the phone to a new zone, though the engine’s local time stays behind', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const [sent, now] = [Date.parse('2027-01-05T23:30Z'), Date.parse('2027-01-06T01:00Z')];
  expect(createFormats(BRITISH).instant(sent, now)).toBe('5 Jan, 23:30');
});

it('names a studio’s zone only when its clock differs from the phone’s', () => {
  const notes = ['Europe/Lisbon', 'America/New_York'].map((zone) =>
    createFormats(BRITISH).zoneNote(zone, Date.now()),
  );
  expect(notes).toEqual([null, 'New York time']);
});
