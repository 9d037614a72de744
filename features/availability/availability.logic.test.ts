import { describe, expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import { problemsWith } from '@/tests/support/jobs';
import { editBetween } from '@/utils/edits';

import { applyAvailabilityEdit, withoutRepeats } from './availability-edits.logic';
import { fitWithinLimits } from './availability-limits.logic';
import { timeOffFormSchema, tripFormSchema, windowsSchema } from './availability.collection';
import { blankAvailability } from './availability.logic';
import { HOUR_PRESETS, withoutDayOff, withWindows } from './hours.logic';

const base = blankAvailability(CITIES.london);
const trip = { from: dayOfWeek(1, 1), to: dayOfWeek(1, 5), place: CITIES.lisbon };

describe('availability', () => {
  it('names each mistake beside its field', () => {
    expect(problemsWith(timeOffFormSchema(MONDAY), { from: trip.to, to: trip.from })).toEqual({
      to: 'The end date is before the start date.',
    });
    expect(problemsWith(windowsSchema, [{ from: '10:00', to: '09:00' }])).toEqual({
      0: 'The end must be after the start.',
    });
    expect(problemsWith(tripFormSchema([trip], MONDAY), { ...trip, ...only(trip.to) })).toEqual({
      to: 'These dates overlap another trip.',
    });
  });

  it('refuses time off and a trip that are over, and keeps what is entered twice once', () => {
    const today = dayOfWeek(2, 1);
    for (const schema of [timeOffFormSchema(today), tripFormSchema([], today)])
      expect(problemsWith(schema, trip)).toEqual({ to: 'This date has passed.' });

    const hours = [
      { day: 1, from: '16:00', to: '24:00' },
      { day: 1, from: '15:00', to: '17:00' },
      { day: 1, from: '16:00', to: '24:00' },
    ];
    expect(withoutRepeats({ hours, timeOff: [only(today), only(today)] })).toEqual({
      hours: [{ day: 1, from: '15:00', to: '24:00' }],
      timeOff: [only(today)],
    });
  });

  it('holds 1,000 dated entries and no more', () => {
    const full = { ...base, timeOff: Array(1000).fill(only(MONDAY)) };
    expect(fitWithinLimits(full, base, Date.now())).toBe(full);
    expect(() => fitWithinLimits({ ...full, trips: [trip] }, full, Date.now())).toThrow('availabilityFull');
  });

  it('makes room at the limit by dropping what is over', () => {
    const full = { ...base, timeOff: Array(1000).fill(only('2020-01-01')) };
    expect(fitWithinLimits({ ...full, trips: [trip] }, full, Date.now())).toEqual({ ...base, trips: [trip] });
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
  const edit = editBetween(before, {
    ...before,
    radiusKm: 50,
    timeOff: [kept, mine],
    hours: withWindows([], [1], HOUR_PRESETS.mornings),
  });
  const stored = {
    ...before,
    gapMinutes: 60,
    timeOff: [kept, removed, theirs],
    hours: withWindows([], [2], HOUR_PRESETS.evenings),
  };

  it('keeps what another device stored meanwhile', () => {
    expect(applyAvailabilityEdit(stored, edit)).toMatchObject({
      radiusKm: 50,
      gapMinutes: 60,
      timeOff: [kept, mine, theirs],
      hours: [{ day: 1 }, { day: 2 }],
    });
  });

  it('changes nothing more when it is sent twice', () => {
    expect(applyAvailabilityEdit(applyAvailabilityEdit(stored, edit), edit)).toEqual(
      applyAvailabilityEdit(stored, edit),
    );
  });
});
