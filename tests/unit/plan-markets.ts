import { weeklyAt } from '@/dev/sample/records';
import { TRAVEL_MODES } from '@/engine/journeys';
import { PAY_UNITS } from '@/engine/pay';
import { HOUR_PRESETS } from '@/features/availability/hours.logic';
import { caseSchema, type ScheduleCase } from '@/scripts/cases/answers';
import { addDays, timeOfMinute, weekdayOf, WEEKDAYS, weeksFrom } from '@/utils/dates';
import { unique } from '@/utils/lists';
import { pickerFrom, seededRandom } from '@/utils/seeded-random';

/** The search was tuned on seeds up to 400, and is tested on these. */
export const FIRST_SEED = 1001;
export const MARKET_COUNT = 60;

const CLASS_LENGTHS = [45, 50, 55, 60];

/** A seeded city of up to 120 jobs, as an instructor would meet it: one-offs, blocks and endless classes. */
export function marketCase(seed: number): ScheduleCase {
  const random = seededRandom(seed);
  const pick = pickerFrom(random);
  const upTo = (limit: number) => Math.floor(random() * limit);
  const range = weeksFrom(addDays('2027-02-01', upTo(300)), pick([4, 8, 8, 12]));
  const near = () => ({ lat: 51.44 + random() / 7, lng: -0.24 + random() / 5, zone: 'Europe/London' });
  const jobCount = pick([15, 30, 60, 100, 120]);
  const studios = Array.from({ length: Math.ceil(jobCount / 2) }, (_, index) => ({
    studio: `s${index}`,
    place: near(),
  }));
  const rate = (amount: number, currency = 'EUR') => ({ amount, currency, per: pick(PAY_UNITS) });

  function job(_: unknown, index: number) {
    const kind = pick(['once', 'block', 'block', 'endless']);
    const startDate = addDays(range.from, upTo(45) - 10);
    const endDate = { once: startDate, block: addDays(startDate, 14 + upTo(56)), endless: null }[kind];
    const days =
      kind === 'once'
        ? [weekdayOf(startDate)]
        : unique(WEEKDAYS.slice(0, 1 + upTo(3)).map(() => pick(WEEKDAYS)));
    const first = 15 * (pick([24, 64]) + upTo(18));
    const times = Array.from({ length: 1 + upTo(3) }, (_, position) => timeOfMinute(first + 60 * position));
    const pay = random() < 0.15 ? null : rate(3000 + 125 * upTo(28), random() < 0.1 ? 'USD' : 'EUR');
    return {
      id: `j${index}`,
      ...pick(studios),
      startDate,
      endDate,
      ...weeklyAt(days, times, pick(CLASS_LENGTHS)),
      pay,
    };
  }

  const dayOff = addDays(range.from, upTo(28));
  return caseSchema.parse({
    now: `${range.from}T09:00Z`,
    range,
    jobs: Array.from({ length: jobCount }, job),
    instructor: {
      home: near(),
      radiusKm: 25,
      gapMinutes: pick([15, 30, 45]),
      travel: pick(TRAVEL_MODES),
      weeklyCapMinutes: pick([720, 720, 1080, 1500, 1800, null]),
      minimumPay: pick([null, null, rate(4000)]),
      goal: pick(['hours', 'pay']),
      currency: 'EUR',
      hours: HOUR_PRESETS.split.flatMap((window) =>
        WEEKDAYS.filter(() => random() < 0.8).map((day) => ({ day, ...window })),
      ),
      timeOff: [{ from: dayOff, to: addDays(dayOff, 2) }],
      commitments: [{ ...weeklyAt([pick(WEEKDAYS)], ['07:00', '08:00']), place: near() }],
      bookings: WEEKDAYS.slice(0, 4).map(() => ({
        date: addDays(range.from, upTo(28)),
        at: '17:00',
        minutes: 50,
        zone: 'Europe/London',
        ...studios[0],
      })),
    },
  });
}
