import { addDays, OPEN_START } from '@/utils/dates';
import { memo } from '@/utils/memo';

import { filterClasses, intersect } from './class-sets';
import { classesIn, type ClassSet, type ClassTime, hasClass, overlaps } from './classes';
import { createFit, type Judge, type Obstacle, type Venue } from './fit';
import { openClassSet, type Opening } from './openings';
import type { Schedule } from './schedule';

const ACCEPTABLE = ['off', 'far', 'travel'] as const;

/** The part of an application that scheduling needs. */
export type JobOffer = { jobId: string; stage: string; offer: ClassSet; offerLapsed: boolean };

/** The classes that she offered in spite of an obstacle. */
export type AcceptedConflicts = Record<(typeof ACCEPTABLE)[number], ClassSet>;

export const NO_CONFLICTS: AcceptedConflicts = { off: [], far: [], travel: [] };

function keepJudged(
  classes: ClassSet,
  venue: Venue,
  schedule: Schedule,
  passes: (judge: Judge, time: ClassTime) => boolean,
) {
  const judge = createFit(schedule)(venue);
  return filterClasses(classes, venue.zone, schedule.settledDate, (time) => passes(judge, time));
}

/** With no hours set, any class counts that nothing else rules out. */
export const freeClasses = (classes: ClassSet, venue: Venue, schedule: Schedule) =>
  keepJudged(
    classes,
    venue,
    schedule,
    (judge, time) => judge(time, schedule.hasHours ? [] : ['hours']) === 'free',
  );

export function conflictsIn(offer: ClassSet, venue: Venue, schedule: Schedule): AcceptedConflicts {
  const facing = (obstacle: Obstacle, earlierOnes: Obstacle[]) =>
    keepJudged(offer, venue, schedule, (judge, time) => judge(time, earlierOnes) === obstacle);
  return {
    off: facing('off', []),
    far: facing('far', ['off']),
    travel: facing('travel', ['off', 'far', 'clash']),
  };
}

/** The classes that do not clash, and have met no obstacle that is new since she offered them. */
export const stillPossible = (
  classes: ClassSet,
  venue: Venue,
  schedule: Schedule,
  acceptedConflicts: AcceptedConflicts,
) =>
  keepJudged(classes, venue, schedule, (judge, time) => {
    const accepted = ACCEPTABLE.filter((obstacle) => hasClass(acceptedConflicts[obstacle], time, time.date));
    return judge(time, [...accepted, 'hours']) === 'free';
  });

export const isPending = ({ stage }: JobOffer) =>
  stage === 'new' || stage === 'shortlisted' || stage === 'interview';

/** What she has offered and could yet be booked for. */
export const standingOffer = (application: JobOffer, job: Opening, now: number) =>
  application.offerLapsed || !(isPending(application) || application.stage === 'hired')
    ? []
    : intersect(application.offer, openClassSet(job, now));

/** A clock change can push one of a job's classes onto the next. She cannot teach both, so the later goes. */
function withoutOverlaps(set: ClassSet, zone: string) {
  const upTo = memo((date: string) => classesIn(set, zone, { from: addDays(date, -1), to: date }));
  return filterClasses(set, zone, OPEN_START, (time) =>
    upTo(time.date).every((other) => !overlaps(other, time) || other.date + other.at >= time.date + time.at),
  );
}

export function bookableClasses(
  job: Opening,
  application: JobOffer,
  schedule: Schedule,
  acceptedConflicts: AcceptedConflicts,
  now: number,
): ClassSet {
  if (application.offerLapsed || application.stage === 'withdrawn') return [];
  const offeredAndOpen = intersect(application.offer, openClassSet(job, now));
  return withoutOverlaps(stillPossible(offeredAndOpen, job, schedule, acceptedConflicts), job.zone);
}
