import { describe, expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import { problemsWith } from '@/tests/support/jobs';

import { applyEdit } from './availability-edits.logic';
import {
  availabilitySchema,
  blankAvailability,
  timeOffSchema,
  tripFormSchema,
  windowsSchema,
} from './availability.logic';
import { HOUR_PRESETS, withoutDayOff, withWindows } from './hours.logic';

const base = blankAvailability(CITIES.london);
const trip = { from: dayOfWeek(1, 1), to: dayOfWeek(1, 5), place: CITIES.lisbon };

describe('availability', () => {
  it('names each mistake beside its field', () => {
    expect(problemsWith(timeOffSchema, { from: trip.to, to: trip.from })).toEqual({
      to: 'The end date is before the start date.',
    });
    expect(problemsWith(windowsSchema, [{ from: '10:00', to: '09:00' }])).toEqual({
      0: 'The end must be after the start.',
    });
    expect(problemsWith(tripFormSchema([trip]), { ...trip, ...only(trip.to) })).toEqual({
      to: 'These dates overlap another trip.',
    });
  });

  it('holds 1,000 dated entries and no more', () => {
    const full = { ...base, timeOff: Array(1000).fill(only(MONDAY)) };
    expect(problemsWith(availabilitySchema, full)).toEqual({});
    expect(problemsWith(availabilitySchema, { ...full, trips: [trip] })).toEqual({
      form: 'That is more than the limit of 1000.',
    });
  });

  it('splits time off around a day that she takes back', () => {
    expect(withoutDayOff([{ from: MONDAY, to: dayOfWeek(1, 3) }], dayOfWeek(1, 2))).toEqual([
      only(MONDAY),
      only(dayOfWeek(1, 3)),
    ]);
  });
});

describe('an edit made offline', () => {
  const [kept, removed, mine, theirs] = [1, 2, 3, 4].map((day) => only(dayOfWeek(2, day)));
  const before = { ...base, timeOff: [kept, removed] };
  const edit = {
    base: before,
    edited: {
      ...before,
      radiusKm: 50,
      timeOff: [kept, mine],
      hours: withWindows([], [1], HOUR_PRESETS.mornings),
    },
  };
  const stored = {
    ...before,
    gapMinutes: 60,
    timeOff: [kept, removed, theirs],
    hours: withWindows([], [2], HOUR_PRESETS.evenings),
  };

  it('keeps what another device stored meanwhile', () => {
    expect(applyEdit(stored, edit)).toMatchObject({
      radiusKm: 50,
      gapMinutes: 60,
      timeOff: [kept, mine, theirs],
      hours: [{ day: 1 }, { day: 2 }],
    });
  });

  it('changes nothing more when it is sent twice', () => {
    expect(applyEdit(applyEdit(stored, edit), edit)).toEqual(applyEdit(stored, edit));
  });
});
