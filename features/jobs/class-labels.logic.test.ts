import fc from 'fast-check';
import { expect, it } from 'vitest';

import { normalize, subtract, union } from '@/engine/class-sets';
import { only } from '@/tests/support/dates';
import { createFormats } from '@/utils/date-formats';
import { addDays, weeksFrom } from '@/utils/dates';

import { classesOfGroup, groupsOfClasses } from './class-groups.logic';
import { BRIEF, describeAmount, describeClasses } from './class-labels.logic';

const calendar = { locale: 'en-GB', firstWeekday: 1, uses24Hours: true, zone: 'UTC' };
const formats = createFormats(calendar, Date.parse('2027-01-07'));
const tuesdays = { day: 2, at: '18:00', minutes: 50, from: '2027-01-11', to: null, except: [] };
const thursdays = { ...tuesdays, day: 4 };
const february = ['2027-02-02', '2027-02-09', '2027-02-16', '2027-02-23'];

it.each([
  [[{ ...tuesdays, to: '2027-01-17' }], '1 class', ['Tue 12 Jan, 18:00–18:50']],
  [[tuesdays, thursdays], '2 classes a week', ['Tue, Thu 18:00–18:50 (from 12 Jan, no end)']],
  [
    [{ ...tuesdays, except: february }],
    '1 class a week',
    ['Tue 18:00–18:50 (from 12 Jan, no end, except 2 Feb, 9 Feb, 16 Feb, 23 Feb)'],
  ],
  [
    [tuesdays, { ...thursdays, ...only('2027-01-21') }],
    '1 class a week and 1 more',
    ['Tue 18:00–18:50 (from 12 Jan, no end)', 'Thu 21 Jan, 18:00–18:50'],
  ],
  [
    [{ ...tuesdays, from: '2027-01-26', to: '2027-03-02', except: february }],
    '2 classes',
    ['Tue 18:00–18:50 (26 Jan, 2 Mar)'],
  ],
  [
    [{ ...tuesdays, from: '2027-12-28', to: '2028-01-04' }],
    '2 classes',
    ['Tue 18:00–18:50 (28 Dec 2027 – 4 Jan 2028)'],
  ],
  [[{ ...tuesdays, ...only('2028-01-04') }], '1 class', ['Tue 4 Jan 2028, 18:00–18:50']],
])('describes set %# exactly', (set, amount, lines) => {
  expect([describeAmount(set), describeClasses(set, formats)]).toEqual([amount, lines]);
});

const date = fc.nat(120).map((offset) => addDays('2027-11-01', offset));
const slot = {
  day: fc.constantFrom(1, 2, 7),
  at: fc.constantFrom('09:00', '18:00'),
  minutes: fc.constantFrom(50, 60),
};
const span = fc.record({
  from: date,
  to: fc.option(date, { freq: 3 }),
  except: fc.array(date, { maxLength: 40, size: 'max' }),
});
/** Slots mostly share their dates, as a job's do. */
const anySet = fc
  .array(fc.tuple(span, fc.array(fc.record(slot), { maxLength: 5 })), { minLength: 1, maxLength: 3 })
  .map((blocks) => blocks.flatMap(([dates, slots]) => slots.map((one) => ({ ...one, ...dates }))));

it('groups any set without gaining or losing a class', () => {
  fc.assert(
    fc.property(anySet, (set) => {
      expect(normalize(groupsOfClasses(set).flatMap(classesOfGroup))).toEqual(normalize(set));
    }),
  );
});

it('never reads the same after one class is added or taken out', () => {
  fc.assert(
    fc.property(anySet, fc.record(slot), date, (set, changed, from) => {
      const one = [{ ...changed, ...weeksFrom(from, 1), except: [] }];
      expect(describeClasses(union(set, one), formats)).not.toEqual(
        describeClasses(subtract(set, one), formats),
      );
    }),
  );
});

it('says how much a short description leaves out', () => {
  const singles = ['07:00', '08:00', '09:00', '10:00'].map((at, week) => ({
    ...thursdays,
    at,
    ...weeksFrom(addDays('2027-03-01', 7 * week), 1),
  }));
  const lines = describeClasses(
    [{ ...tuesdays, except: [...february, '2027-03-09'] }, ...singles],
    formats,
    BRIEF,
  );
  expect([lines[0], lines.at(-1)]).toEqual([
    expect.stringContaining('23 Feb and 1 more date)'),
    'and 2 classes besides',
  ]);
});
