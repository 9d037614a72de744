import { addDays } from '@/utils/dates';
import { overlaps } from '@/utils/intervals';
import { memo } from '@/utils/memo';

import { classLookup, slotsOf, subtract } from './class-sets';
import {
  changeDatesOf,
  classesIn,
  ofSlot,
  slotKey,
  startingOn,
  within,
  type ClassSet,
  type ClassTime,
} from './classes';
import { filterClasses } from './filter-classes';
import { createFit, type Obstacle, type Venue, type Verdict } from './fit';
import { createSchedule, type BookingTimes, type Schedule, type ScheduleAvailability } from './schedule';

const ACCEPTABLE = ['off', 'far', 'travel'] as const;

/** The classes that she offered, or stayed booked for, in spite of an obstacle. A clash is never booked anew. */
export type AcceptedConflicts = Record<(typeof ACCEPTABLE)[number] | 'clash', ClassSet>;

export const conflictsBy = (
  classesOf: (obstacle: keyof AcceptedConflicts) => ClassSet,
): AcceptedConflicts => ({
  off: classesOf('off'),
  far: classesOf('far'),
  clash: classesOf('clash'),
  travel: classesOf('travel'),
});

export const NO_CONFLICTS = conflictsBy(() => []);

/** Makes a function that gives those of the classes that get a verdict. */
export function classesWithVerdict(classes: ClassSet, venue: Venue, schedule: Schedule, now: number) {
  const judge = createFit(schedule)(venue);
  const { changeDates, zones } = schedule;
  return (verdict: Verdict, overlooked: Obstacle[] = []) =>
    filterClasses(classes, venue.zone, now, {
      changeDates,
      zones,
      passes: (time) => judge(time, overlooked) === verdict,
    });
}

/** An event in the last week that her calendar was read for probably repeats, so that slot is not free afterwards. */
function probablyTaken(classes: ClassSet, venue: Venue, { availability }: Schedule, now: number) {
  const { busyUntil } = availability;
  const lastWeek = busyUntil ? within(classes, { from: addDays(busyUntil, -6), to: busyUntil }) : [];
  if (!busyUntil || lastWeek.length === 0) return [];

  const eventsAlone = createSchedule({ ...availability, commitments: [] }, []);
  const clear = classesWithVerdict(lastWeek, venue, eventsAlone, now)('free', ['off', 'far', 'hours']);
  const slots = slotsOf(subtract(lastWeek, clear));
  return startingOn(
    slots.flatMap((slot) => ofSlot(classes, slot)),
    addDays(busyUntil, 1),
  );
}

/** With no hours set, any class counts that nothing else rules out. */
export function freeClasses(classes: ClassSet, venue: Venue, schedule: Schedule, now: number) {
  const free = classesWithVerdict(classes, venue, schedule, now)('free', schedule.hasHours ? [] : ['hours']);
  return subtract(free, probablyTaken(classes, venue, schedule, now));
}

export function conflictsIn(
  offer: ClassSet,
  venue: Venue,
  schedule: Schedule,
  now: number,
): AcceptedConflicts {
  const judged = classesWithVerdict(offer, venue, schedule, now);
  return {
    off: judged('off', []),
    far: judged('far', ['off']),
    clash: [],
    travel: judged('travel', ['off', 'far', 'clash']),
  };
}

/** A clock change can push one of a job's classes onto the next. She cannot teach both, so the later goes. */
function withoutOverlaps(set: ClassSet, zone: string, now: number) {
  const upTo = memo((date: string) => classesIn(set, zone, { from: addDays(date, -1), to: date }));
  const comesFirst = (a: ClassTime, b: ClassTime) => a.date + slotKey(a) < b.date + slotKey(b);
  return filterClasses(set, zone, now, {
    changeDates: changeDatesOf(set),
    zones: [],
    passes: (time) => !upTo(time.date).some((other) => overlaps(other, time) && comesFirst(other, time)),
  });
}

/** The offered classes that do not clash, and have met no obstacle that is new since she offered them. */
export function bookableClasses(
  offered: ClassSet,
  venue: Venue,
  schedule: Schedule,
  accepted: AcceptedConflicts,
  now: number,
) {
  const judge = createFit(schedule)(venue);
  const isAccepted = {
    off: classLookup(accepted.off),
    far: classLookup(accepted.far),
    travel: classLookup(accepted.travel),
  };
  const possible = filterClasses(offered, venue.zone, now, {
    changeDates: [
      ...schedule.changeDates,
      ...ACCEPTABLE.flatMap((obstacle) => changeDatesOf(accepted[obstacle])),
    ],
    zones: schedule.zones,
    passes(time) {
      const overlooked = ACCEPTABLE.filter((obstacle) => isAccepted[obstacle](time));
      return judge(time, [...overlooked, 'hours']) === 'free';
    },
  });
  return withoutOverlaps(possible, venue.zone, now);
}

/** The classes that she could no longer be booked for if another offer of hers were taken up. */
export function classesRuledOutBy(
  other: BookingTimes,
  classes: ClassSet,
  venue: Venue,
  availability: ScheduleAvailability,
  now: number,
) {
  const nothingElse = { ...availability, overrides: [], timeOff: [], trips: [], commitments: [], busy: [] };
  const judged = classesWithVerdict(classes, venue, createSchedule(nothingElse, [other]), now);
  return subtract(classes, judged('free', ['far', 'hours']));
}
