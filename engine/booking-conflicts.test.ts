import { expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { availabilityRecord } from '@/dev/sample/records';
import { block, dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import { weeksFrom } from '@/utils/dates';

import { bookingConflictsIn, classesInConflict, withoutAccepted } from './booking-conflicts';
import { countClasses } from './class-sets';
import { createSchedule } from './schedule';
import { classSetOf } from './timetable';

const { london, lisbon } = CITIES;
const weekOff = { timeOff: [weeksFrom(MONDAY, 1)] };
const inLisbon = (weeks: number) => ({ trips: [{ ...weeksFrom(MONDAY, weeks), place: lisbon }] });
const elsewhere = (weeks: number) => ({ commitments: [{ ...block([2], ['18:30'], weeks), label: '' }] });

const conflictsAt = (place, changes) =>
  bookingConflictsIn(
    createSchedule(availabilityRecord(changes), []),
    Date.now(),
  )({ ...place, studioId: 'studio', classes: classSetOf(block([2], ['18:00'], 4)) });

it.each([
  ['nothing', london, {}, [0, 0, 0]],
  ['a week off', london, weekOff, [1, 0, 0]],
  ['a trip away from the studio', london, inLisbon(2), [0, 2, 0]],
  ['a trip to the studio’s city', lisbon, inLisbon(4), [0, 0, 0]],
  ['that trip cut short', lisbon, inLisbon(1), [0, 3, 0]],
  ['weekly classes elsewhere, which time off pauses', london, { ...elsewhere(8), ...weekOff }, [1, 0, 3]],
  ['weekly classes elsewhere, which a trip pauses', lisbon, { ...elsewhere(8), ...inLisbon(4) }, [0, 0, 0]],
  ['a class elsewhere dated inside the trip', lisbon, { ...elsewhere(1), ...inLisbon(4) }, [0, 0, 1]],
])(
  'counts the booked Tuesdays that are off, far and clashing through %s',
  (_cause, place, changes, counts) => {
    const { off, far, clash } = conflictsAt(place, changes);
    expect([off, far, clash].map(countClasses)).toEqual(counts);
  },
);

it('asks again only about what she has not accepted', () => {
  const accepted = conflictsAt(london, weekOff);
  const later = conflictsAt(london, { timeOff: [weeksFrom(MONDAY, 2)] });
  expect(classesInConflict(withoutAccepted(later, accepted))).toMatchObject([only(dayOfWeek(2, 2))]);
});
