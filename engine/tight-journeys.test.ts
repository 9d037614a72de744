import { expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { availabilityRecord } from '@/dev/sample/records';
import { describeJourney } from '@/features/availability/journey-labels.logic';
import { block, MONDAY } from '@/tests/support/dates';
import { weeksFrom } from '@/utils/dates';
import { EARTH_RADIUS_KM, RADIANS } from '@/utils/geo';

import { unsettledConflicts } from './booking-conflicts';
import { countClasses } from './class-sets';
import { within, type ClassSet } from './classes';
import { NO_CONFLICTS } from './offers';
import { createSchedule } from './schedule';
import { tightJourneysIn } from './tight-journeys';
import { classSetOf } from './timetable';

const { london } = CITIES;
const KM_NORTH = 1 / (EARTH_RADIUS_KM * RADIANS);
const siteAt = (km: number, studioId = 'north') => ({ ...london, lat: london.lat + km * KM_NORTH, studioId });
const tuesdays = (at: string) => classSetOf(block([2], [at], 4));
const uxbridge = { ...siteAt(44.9), siteName: 'Uxbridge', classes: tuesdays('10:00') };

const reasonsAt = (at: string, venue, changes = {}) =>
  tightJourneysIn(
    tuesdays(at),
    venue,
    createSchedule(availabilityRecord(changes), [uxbridge]),
    Date.now(),
  ).map(({ journey, classes }) => `${describeJourney(journey)} (${countClasses(classes)})`);

it.each([
  ['11:20', siteAt(0), {}, ['About 65 min from Uxbridge; you have 30 (4)']],
  ['09:00', siteAt(0), {}, ['About 65 min on to Uxbridge; you have 10 (4)']],
  ['11:55', siteAt(0), {}, []],
  ['11:55', siteAt(0), { travel: 'transit' }, ['About 93 min from Uxbridge; you have 65 (4)']],
  ['10:50', siteAt(44.8), {}, []],
  ['11:00', siteAt(44.8, 'rival'), {}, ['You allow 30 min after Uxbridge; you have 10 (4)']],
])('says why a class at %s leaves too little time (%#)', (at, venue, changes, reasons) => {
  expect(reasonsAt(at, venue, changes)).toEqual(reasons);
});

it('shows a tight journey on both bookings, until she accepts it for either', () => {
  const soho = { ...siteAt(0), siteName: 'Soho', classes: tuesdays('11:00') };
  const rushedWith = (travel: ClassSet) =>
    unsettledConflicts(
      [
        { booking: uxbridge, accepted: NO_CONFLICTS },
        { booking: soho, accepted: { ...NO_CONFLICTS, travel } },
      ],
      availabilityRecord({ radiusKm: 50 }),
      Date.now(),
    ).map(({ conflicts }) => countClasses(conflicts.travel));

  expect(rushedWith([])).toEqual([4, 4]);
  expect(rushedWith(within(soho.classes, weeksFrom(MONDAY, 1)))).toEqual([3, 3]);
  expect(rushedWith(soho.classes)).toEqual([]);
});
