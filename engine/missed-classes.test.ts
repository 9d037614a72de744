import { expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { availabilityRecord } from '@/dev/sample/records';
import { block, MONDAY } from '@/tests/support/dates';
import { weeksFrom } from '@/utils/dates';

import { countClasses } from './class-sets';
import { missedAfterChange } from './missed-classes';
import { classSetOf } from './timetable';

const { london, lisbon } = CITIES;
const beyondHerRadius = { ...london, lat: london.lat + 0.4 };
const weekOff = { timeOff: [weeksFrom(MONDAY, 1)] };
const inLisbon = (weeks: number) => ({ trips: [{ ...weeksFrom(MONDAY, weeks), place: lisbon }] });
const elsewhere = { commitments: [{ ...block([2], ['18:30']), label: '' }] };

it.each([
  ['a week off', london, {}, weekOff, 1],
  ['a week off that she had already', london, weekOff, weekOff, 0],
  ['a trip away from the studio', london, {}, inLisbon(2), 2],
  ['a trip away from a studio beyond her radius', beyondHerRadius, {}, inLisbon(2), 2],
  ['a trip to the studio’s city', lisbon, {}, inLisbon(4), 0],
  ['cutting that trip short', lisbon, inLisbon(4), inLisbon(1), 3],
  ['a class elsewhere', london, {}, elsewhere, 4],
  ['ending the time off that paused a class elsewhere', london, { ...elsewhere, ...weekOff }, elsewhere, 1],
])('counts the booked Tuesdays missed through %s', (_change, place, before, after, count) => {
  const booking = { ...place, studioId: 'studio', classes: classSetOf(block([2], ['18:00'], 4)) };
  const missed = missedAfterChange(
    booking,
    availabilityRecord(before),
    availabilityRecord(after),
    Date.now(),
  );
  expect(countClasses(missed)).toBe(count);
});
