import fc from 'fast-check';

import { TRAVEL_MODES } from '@/engine/journeys';
import { PAY_UNITS } from '@/engine/pay';
import { GOALS } from '@/engine/planner/goals';
import type { ScheduleCase } from '@/scripts/cases/answers';
import { addDays, HOUR, timeOfMinute, WEEKDAYS, weeksFrom } from '@/utils/dates';

const ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
];

/** Both ranges hold clock changes in several of the zones. */
const RANGES = [weeksFrom('2027-03-10', 4), weeksFrom('2027-10-15', 4)];

const some = <Item>(item: fc.Arbitrary<Item>, maxLength: number) => fc.array(item, { maxLength });
const day = fc.integer({ min: 1, max: 7 });
const at = fc.nat(47).map((half) => timeOfMinute(half * 30));
const minutes = fc.constantFrom(30, 50, 60, 150);
const studio = fc.constantFrom('a', 'b', 'c');
const rate = fc.option(
  fc.record({
    amount: fc.constantFrom(3333, 4000, 4500),
    currency: fc.constantFrom('EUR', 'EUR', 'GBP'),
    per: fc.constantFrom(...PAY_UNITS),
  }),
);
const window = fc.oneof(
  fc.constant({ from: '00:00', to: '24:00' }),
  fc.uniqueArray(fc.nat(24), { minLength: 2, maxLength: 2 }).map((ends) => ({
    from: timeOfMinute(60 * Math.min(...ends)),
    to: timeOfMinute(60 * Math.max(...ends)),
  })),
);

/** `crowded` packs the jobs into two mornings of open hours, so that a plan has to choose. Half the dates reach `daysAhead`. */
export const anyCase = ({ crowded = false, maxJobs = 6, daysAhead = 30 } = {}) =>
  fc
    .tuple(fc.constantFrom(...RANGES), fc.constantFrom(...ZONES))
    .chain(([range, homeZone]): fc.Arbitrary<ScheduleCase> => {
      const date = fc
        .oneof(fc.integer({ min: -3, max: 30 }), fc.integer({ min: -3, max: daysAhead }))
        .map((offset) => addDays(range.from, offset));
      const dates = fc.tuple(date, fc.nat(8)).map(([from, length]) => ({ from, to: addDays(from, length) }));
      const zone = fc.oneof({ weight: 4, arbitrary: fc.constant(homeZone) }, fc.constantFrom(...ZONES));
      const place = fc.record({
        lat: fc.constantFrom(50, 50.001, 50.05, 50.1, 50.4),
        lng: fc.constant(0),
        zone,
      });
      const slot = crowded
        ? fc.record({
            day: fc.constantFrom(1, 7),
            at: fc.constantFrom('08:00', '09:00', '09:30', '11:00'),
            minutes,
          })
        : fc.record({ day, at, minutes });
      const pattern = {
        startDate: fc.option(date, { freq: 2 }),
        endDate: fc.option(date, { freq: 2 }),
        weekly: fc.uniqueArray(slot, {
          minLength: 1,
          maxLength: crowded ? 2 : 5,
          selector: (one) => one.day,
        }),
        skip: some(date, 3),
      };
      const event = fc.tuple(date, at, fc.constantFrom(1, 3, 300)).map(([when, time, hours]) => {
        const start = Date.parse(`${when}T${time}Z`);
        return { start, end: start + hours * HOUR };
      });
      const job = fc.record({ ...pattern, studio, place, pay: rate, taken: fc.constant([]) });
      return fc.record({
        now: fc.nat(200).map((hours) => Date.parse(range.from) + (hours - 100) * HOUR),
        range: fc.constant(range),
        jobs: fc
          .array(job, { minLength: 3, maxLength: maxJobs, size: 'max' })
          .map((jobs) => jobs.map((one, index) => ({ ...one, id: `j${index}` }))),
        instructor: fc.record({
          home: fc.constant({ lat: 50, lng: 0, zone: homeZone }),
          radiusKm: fc.constantFrom(25, 100),
          gapMinutes: fc.constantFrom(0, 30, 90),
          travel: fc.constantFrom(...TRAVEL_MODES),
          minimumPay: rate,
          goal: fc.constantFrom(...GOALS),
          currency: fc.constant('EUR'),
          classesAWeek: fc.constantFrom(1, 3),
          weeklyCapMinutes: fc.constantFrom(null, 120, 300, 600),
          hours: crowded
            ? fc.constant(WEEKDAYS.map((weekday) => ({ day: weekday, from: '00:00', to: '24:00' })))
            : fc.array(
                fc.tuple(day, window).map(([weekday, times]) => ({ day: weekday, ...times })),
                { maxLength: 14, size: 'max' },
              ),
          overrides: fc.uniqueArray(fc.record({ date, windows: some(window, 2) }), {
            maxLength: 4,
            selector: (one) => one.date,
          }),
          timeOff: some(dates, 2),
          trips: some(
            fc.tuple(dates, place).map(([when, where]) => ({ ...when, place: where })),
            1,
          ),
          commitments: some(fc.record({ ...pattern, place: fc.option(place) }), crowded ? 1 : 4),
          busy: some(event, 4),
          bookings: some(fc.record({ date, at, minutes, zone, studio, place: fc.option(place) }), 10),
        }),
      });
    });
