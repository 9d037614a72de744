import { z } from 'zod';

import { union } from '@/engine/class-sets';
import { classesIn, classesOnDate, setOfClass } from '@/engine/classes';
import { createFit } from '@/engine/fit';
import { DEFAULT_TRAVEL, TRAVEL_MODES } from '@/engine/journeys';
import { openClasses, type Opening } from '@/engine/openings';
import { PAY_UNITS } from '@/engine/pay';
import { GOALS } from '@/engine/planner/goals';
import { planInSteps } from '@/engine/planner/plan';
import { planWithOffers } from '@/engine/planner/plan-offers';
import { createSchedule } from '@/engine/schedule';
import { classSetOf } from '@/engine/timetable';
import { endTimeSchema, timeSchema, weekdaySchema, zoneSchema } from '@/utils/date-schemas';
import { addDays, addMonths, weekdayOf } from '@/utils/dates';
import { runAtOnce } from '@/utils/generators';
import { dateIn } from '@/utils/time-zones';

const list = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);
const date = z.iso.date();
const instant = z.string().transform(Date.parse).pipe(z.number());
const minutes = z.number().positive();
const place = z.object({ lat: z.number(), lng: z.number(), zone: zoneSchema });
const orNull = <Value extends z.ZodType>(value: Value) => value.nullable().default(null);
const rate = z.object({ amount: z.int().nonnegative(), currency: z.string(), per: z.enum(PAY_UNITS) });
const range = z.object({ from: date, to: date });
const window = z.object({ from: timeSchema, to: endTimeSchema });
const pattern = z.object({
  startDate: orNull(date),
  endDate: orNull(date),
  weekly: list(z.object({ day: weekdaySchema, at: timeSchema, minutes })),
  skip: list(date),
});

export const caseSchema = z.object({
  now: instant,
  range,
  instructor: z.object({
    home: place,
    radiusKm: z.number(),
    gapMinutes: z.number(),
    travel: z
      .enum(TRAVEL_MODES)
      .nullish()
      .transform((mode) => mode ?? DEFAULT_TRAVEL),
    weeklyCapMinutes: orNull(z.number()),
    minimumPay: orNull(rate),
    goal: orNull(z.enum(GOALS)),
    currency: orNull(z.string()),
    classesAWeek: orNull(z.int().positive()),
    hours: list(window.extend({ day: weekdaySchema })),
    overrides: list(z.object({ date, windows: list(window) })),
    timeOff: list(range),
    trips: list(range.extend({ place })),
    commitments: list(pattern.extend({ place: orNull(place) })),
    busy: list(z.object({ start: instant, end: instant })),
    bookings: list(
      z.object({ date, at: timeSchema, minutes, zone: zoneSchema, studio: z.string(), place: orNull(place) }),
    ),
  }),
  jobs: list(
    pattern.extend({ id: z.string(), studio: z.string(), place, pay: orNull(rate), taken: list(instant) }),
  ),
});

export type ScheduleCase = z.infer<typeof caseSchema>;

const datedOf = ({ startDate, endDate, weekly, skip }: z.infer<typeof pattern>) => ({
  startDate,
  endDate,
  timetable: { weekly, skip },
});

export function settingOf({ now, range, instructor }: ScheduleCase) {
  const schedule = createSchedule(
    {
      ...instructor,
      commitments: instructor.commitments.map((commitment) => ({
        ...datedOf(commitment),
        label: '',
        place: commitment.place,
      })),
    },
    instructor.bookings.map(({ date, at, minutes, zone, studio, place }) => ({
      ...place,
      studioId: studio,
      zone,
      classes: [{ day: weekdayOf(date), at, minutes, from: date, to: date, except: [] }],
    })),
  );
  const { minimumPay, goal, currency, classesAWeek } = instructor;
  const wish = {
    goal: goal ?? 'hours',
    currency: currency ?? minimumPay?.currency ?? null,
    classesAWeek: classesAWeek ?? Infinity,
  };
  return { schedule, fit: createFit(schedule), range, now, minimumPay, wish };
}

export const openingsOf = ({ jobs }: ScheduleCase) =>
  jobs.map((job): Opening => {
    const { zone } = job.place;
    const taken = job.taken.flatMap((start) =>
      classesOnDate(classSetOf(datedOf(job)), zone, dateIn(zone, start))
        .filter((time) => time.start === start)
        .flatMap(setOfClass),
    );
    return { id: job.id, studioId: job.studio, ...job.place, ...datedOf(job), taken, rate: job.pay };
  });

export const utc = (start: number) => `${new Date(start).toISOString().slice(0, 16)}Z`;

export function answerFit(input: ScheduleCase) {
  const { fit, now, range } = settingOf(input);
  const verdictsOf = (job: Opening) => {
    const judge = fit(job);
    return Object.fromEntries(
      openClasses(job, now, range)
        .map((time) => [utc(time.start), judge(time)])
        .sort(),
    );
  };
  return Object.fromEntries(openingsOf(input).map((job) => [job.id, verdictsOf(job)]));
}

export const answerPlan = (input: ScheduleCase) =>
  runAtOnce(planInSteps(openingsOf(input), settingOf(input))).map((run) => run.id);

/** What Apply to all sends if she accepts its defaults, over three years. */
export function answerOffers(input: ScheduleCase) {
  const { plannedOffers } = runAtOnce(planWithOffers(openingsOf(input), settingOf(input)));
  const threeYears = { from: input.range.from, to: addDays(addMonths(input.range.from, 36), -1) };
  const entries = plannedOffers.map(({ job, planned, later }) => {
    const classes = classesIn(union(planned, later), job.zone, threeYears);
    return [job.id, classes.map(({ start }) => utc(start)).sort()] as const;
  });
  return Object.fromEntries(entries);
}
