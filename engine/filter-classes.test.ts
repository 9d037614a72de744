import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { availabilityRecord } from '@/dev/sample/records';
import { addDays, lastAllowedDate } from '@/utils/dates';
import { unique } from '@/utils/lists';

import { classesIn, type ClassSet, type ClassTime } from './classes';
import { filterClasses } from './filter-classes';
import { createFit } from './fit';
import { bookableClasses, freeClasses, NO_CONFLICTS } from './offers';
import { createSchedule } from './schedule';

const NOW = Date.parse('2027-01-04T00:00Z');
const ALLOWED = { from: '2027-01-04', to: lastAllowedDate(NOW) };
const ZONES = [
  'Europe/London',
  'America/New_York',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Africa/Cairo',
];

const endless = (day: number, at: string): ClassSet => [
  { day, at, minutes: 50, from: ALLOWED.from, to: null, except: [] },
];
const venueIn = (zone: string) => ({ ...CITIES.london, zone, studioId: 'studio' });
const startsOf = (classes: ClassTime[]) => unique(classes.map(({ date, at }) => `${date} ${at}`)).sort();

const date = fc.nat(1800).map((offset) => addDays(ALLOWED.from, offset));
const range = fc.tuple(date, fc.nat(30)).map(([from, days]) => ({ from, to: addDays(from, days) }));
const zone = fc.constantFrom(...ZONES);
const slot = {
  day: fc.constantFrom(7, 1),
  at: fc.constantFrom('01:30', '09:00', '14:30', '23:30'),
  minutes: fc.constant(50),
};
const classes = fc.array(
  fc.record({
    ...slot,
    from: date,
    to: fc.option(date, { freq: 2 }),
    except: fc.array(date, { maxLength: 20 }),
  }),
  { minLength: 1, maxLength: 4 },
);
const anySchedule = fc
  .record({
    timeOff: fc.array(range, { maxLength: 3 }),
    trips: fc.array(
      fc.tuple(range, zone).map(([dates, name]) => ({ ...dates, place: venueIn(name) })),
      { maxLength: 2 },
    ),
    overrides: fc.array(fc.record({ date, windows: fc.constant([]) }), { maxLength: 8 }),
    commitments: fc.array(
      fc.record({
        startDate: date,
        endDate: fc.option(date),
        timetable: fc.record({ weekly: fc.array(fc.record(slot), { maxLength: 2 }), skip: fc.array(date) }),
      }),
      { maxLength: 2 },
    ),
    bookings: fc.array(fc.record({ studioId: fc.constant('rival'), zone, classes }), { maxLength: 3 }),
  })
  .map(({ bookings, ...changes }) => createSchedule(availabilityRecord(changes), bookings));

it('finds the same free classes as judging every one of five years, across zones', () => {
  fc.assert(
    fc.property(classes, zone, anySchedule, (set, name, schedule) => {
      const judge = createFit(schedule)(venueIn(name));
      expect(startsOf(classesIn(freeClasses(set, venueIn(name), schedule, NOW), name, ALLOWED))).toEqual(
        startsOf(classesIn(set, name, ALLOWED).filter((time) => judge(time) === 'free')),
      );
    }),
  );
});

it('finds the Monday, almost four years on, when Jerusalem has changed its clocks and Cairo has not', () => {
  const jerusalem = { studioId: 'rival', zone: 'Asia/Jerusalem', classes: endless(1, '09:00') };
  const schedule = createSchedule(availabilityRecord({ gapMinutes: 0 }), [jerusalem]);
  const possible = bookableClasses(endless(1, '10:30'), venueIn('Africa/Cairo'), schedule, NO_CONFLICTS, NOW);
  expect(possible).toMatchObject([
    { except: expect.arrayContaining(['2030-10-28']), to: expect.stringMatching(/^2032-01/) },
  ]);
});

it('keeps a slot endless around a day off 1,800 days ahead, without testing every week up to it', () => {
  const off = addDays(ALLOWED.from, 1799);
  const passes = vi.fn((time: ClassTime) => time.date !== off);
  const kept = filterClasses(endless(1, '09:00'), 'Europe/London', NOW, {
    changeDates: [off],
    zones: [],
    passes,
  });
  expect(kept).toMatchObject([{ to: null, except: [off] }]);
  expect(passes.mock.calls.length).toBeLessThan(30);
});
