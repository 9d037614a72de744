import { normalize } from '@/engine/class-sets';
import { setOfClass, type ClassSet, type ClassTime } from '@/engine/classes';
import { freeClasses } from '@/engine/offers';
import { createSchedule } from '@/engine/schedule';
import { classesOfWantedType } from '@/engine/skills';
import { blankAvailability } from '@/features/availability/availability.logic';
import { scheduleBehind } from '@/features/hiring/relocation.logic';
import type { Job } from '@/features/jobs/job.collection';
import { placeOf } from '@/features/places/place.logic';

import { readFreed } from '../hiring/freed';
import type { Reader } from '../reading';
import { hasSetHours, type Candidate } from './candidates';

/** Those of the classes that a candidate could teach. With no hours set, any that nothing else rules out. */
export function classesFreeFor(
  { availability, bookings, relocates = false }: Candidate,
  job: Job,
  classes: ClassSet,
) {
  const now = Date.now();
  const schedule = createSchedule(availability ?? blankAvailability(placeOf(job)), bookings);
  return freeClasses(classes, job, scheduleBehind({ relocates }, job, schedule, now), now);
}

/** Makes a function that gives the classes that someone is free for, and wants. Null when she has set no hours, or there is no class to count. */
export async function freeClassesJudge(reader: Reader, job: Job, times: ClassTime[]) {
  const classes = normalize(times.flatMap(setOfClass));
  const withoutFreed = await readFreed(reader, job);

  return (candidate: Candidate) => {
    if (classes.length === 0) return null;
    const { id, profile, isRegular } = candidate;
    const wanted = withoutFreed(id, isRegular ? classes : classesOfWantedType(classes, job, profile));
    if (wanted.length === 0) return wanted;
    return hasSetHours(candidate) ? classesFreeFor(candidate, job, wanted) : null;
  };
}
