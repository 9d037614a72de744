import { addDays } from '@/utils/dates';
import { overlaps } from '@/utils/intervals';
import { memo } from '@/utils/memo';

import { classLookup, intersect } from './class-sets';
import { changeDatesOf, classesIn, slotKey, type ClassSet, type ClassTime } from './classes';
import { filterClasses } from './filter-classes';
import { createFit, type Obstacle, type Venue, type Verdict } from './fit';
import { openClassSet, type Opening } from './openings';
import type { Schedule } from './schedule';

const ACCEPTABLE = ['off', 'far', 'travel'] as const;

/** The part of an application that scheduling needs. */
export type JobOffer = { jobId: string; stage: string; offer: ClassSet; offerLapsed: boolean };

/** The classes that she offered in spite of an obstacle. */
export type AcceptedConflicts = Record<(typeof ACCEPTABLE)[number], ClassSet>;

export const NO_CONFLICTS: AcceptedConflicts = { off: [], far: [], travel: [] };

export const isPending = ({ stage }: JobOffer) =>
  stage === 'new' || stage === 'shortlisted' || stage === 'interview';

function classesWithVerdict(classes: ClassSet, venue: Venue, schedule: Schedule, now: number) {
  const judge = createFit(schedule)(venue);
  const { changeDates, zones } = schedule;
  return (verdict: Verdict, overlooked: Obstacle[]) =>
    filterClasses(classes, venue.zone, now, {
      changeDates,
      zones,
      passes: (time) => judge(time, overlooked) === verdict,
    });
}

/** With no hours set, any class counts that nothing else rules out. */
export const freeClasses = (classes: ClassSet, venue: Venue, schedule: Schedule, now: number) =>
  classesWithVerdict(classes, venue, schedule, now)('free', schedule.hasHours ? [] : ['hours']);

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
    travel: judged('travel', ['off', 'far', 'clash']),
  };
}

/** The classes that do not clash, and have met no obstacle that is new since she offered them. */
export function stillPossible(
  classes: ClassSet,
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
  return filterClasses(classes, venue.zone, now, {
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
}

/** What she has offered and could yet be booked for. */
export const standingOffer = (application: JobOffer, job: Opening, now: number) =>
  application.offerLapsed || !(isPending(application) || application.stage === 'hired')
    ? []
    : intersect(application.offer, openClassSet(job, now));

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

export function bookableClasses(
  job: Opening,
  application: JobOffer,
  schedule: Schedule,
  accepted: AcceptedConflicts,
  now: number,
): ClassSet {
  if (application.offerLapsed || application.stage === 'withdrawn') return [];
  const offeredAndOpen = intersect(application.offer, openClassSet(job, now));
  return withoutOverlaps(stillPossible(offeredAndOpen, job, schedule, accepted, now), job.zone, now);
}
