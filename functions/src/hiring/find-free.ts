import { normalize } from '@/engine/class-sets';
import { setOfClass, spanOf, type ClassSet, type ClassTime } from '@/engine/classes';
import { freeClasses } from '@/engine/offers';
import { createSchedule, hasHours } from '@/engine/schedule';
import { classesOfWantedType } from '@/engine/skills';
import { blankAvailability } from '@/features/availability/availability.logic';
import { bookingsOfManyQuery } from '@/features/hiring/booking.logic';
import { scheduleBehind } from '@/features/hiring/relocation.logic';
import type { Job } from '@/features/jobs/job.collection';
import { placeOf } from '@/features/places/place.logic';
import { chunksOf, groupBy } from '@/utils/lists';

import { readList, type Reader } from '../reading';
import type { Candidate } from './candidates';
import { readFreed } from './freed';

const IDS_PER_QUERY = 30;

/** Makes a function that gives those of the classes that one of these candidates could teach. */
export async function readWeeks(reader: Reader, candidates: Candidate[], job: Job, classes: ClassSet) {
  const ids = candidates.map(({ resume }) => resume.id);
  const lists = await Promise.all(
    chunksOf(ids, IDS_PER_QUERY).map((some) =>
      readList(reader, bookingsOfManyQuery(some, spanOf(classes).from)),
    ),
  );
  const bookings = groupBy(lists.flat(), ({ instructorId }) => instructorId);

  return ({ resume, availability, relocates = false }: Candidate, wanted: ClassSet) => {
    const schedule = createSchedule(
      availability ?? blankAvailability(placeOf(job)),
      bookings.get(resume.id) ?? [],
    );
    return freeClasses(wanted, job, scheduleBehind({ relocates }, job, schedule, Date.now()), Date.now());
  };
}

export const hasSetHours = ({ availability }: Candidate) => availability !== null && hasHours(availability);

/** Which of the classes each is free for, and wants. Null when she has set no hours, or there is no class to count. */
export async function findFree(reader: Reader, candidates: Candidate[], job: Job, times: ClassTime[]) {
  if (times.length === 0) return candidates.map((candidate) => ({ ...candidate, free: null }));

  const classes = normalize(times.flatMap(setOfClass));
  const [freeOf, withoutFreed] = await Promise.all([
    readWeeks(reader, candidates.filter(hasSetHours), job, classes),
    readFreed(reader, job),
  ]);

  return candidates.map((candidate) => {
    const { resume, isRegular } = candidate;
    const wanted = withoutFreed(resume.id, isRegular ? classes : classesOfWantedType(classes, job, resume));
    if (wanted.length === 0) return { ...candidate, free: wanted };
    return { ...candidate, free: hasSetHours(candidate) ? freeOf(candidate, wanted) : null };
  });
}
