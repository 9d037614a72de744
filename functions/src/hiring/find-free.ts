import { normalize } from '@/engine/class-sets';
import { setOfClass, spanOf, type ClassTime } from '@/engine/classes';
import { freeClasses } from '@/engine/offers';
import { createSchedule, hasHours } from '@/engine/schedule';
import { bookingsOfManyQuery } from '@/features/hiring/booking.logic';
import type { Job } from '@/features/jobs/job.collection';
import { chunksOf, groupBy } from '@/utils/lists';

import { readList, type Reader } from '../reading';
import type { Candidate } from './candidates';

const IDS_PER_QUERY = 30;

async function readBookingsByInstructor(reader: Reader, instructorIds: string[], from: string) {
  const lists = await Promise.all(
    chunksOf(instructorIds, IDS_PER_QUERY).map((ids) => readList(reader, bookingsOfManyQuery(ids, from))),
  );
  return groupBy(lists.flat(), ({ instructorId }) => instructorId);
}

/** Which of the classes each is free for. Null when she has set no hours, or there is no class to count. */
export async function findFree(reader: Reader, candidates: Candidate[], job: Job, classes: ClassTime[]) {
  if (classes.length === 0) return candidates.map((candidate) => ({ ...candidate, free: null }));

  const wanted = normalize(classes.flatMap(setOfClass));
  const withHours = candidates.filter(({ availability }) => availability && hasHours(availability));
  const bookings = await readBookingsByInstructor(
    reader,
    withHours.map(({ resume }) => resume.id),
    spanOf(wanted).from,
  );

  return candidates.map(({ resume, availability }) => {
    if (!availability || !hasHours(availability)) return { resume, availability, free: null };
    const schedule = createSchedule(availability, bookings.get(resume.id) ?? []);
    return { resume, availability, free: freeClasses(wanted, job, schedule, Date.now()) };
  });
}
