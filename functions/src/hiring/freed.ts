import { normalize, subtract } from '@/engine/class-sets';
import { spanOf, within, type ClassSet } from '@/engine/classes';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { familyOf } from '@/features/jobs/job-copies.logic';
import type { Job } from '@/features/jobs/job.collection';
import { whereEqual } from '@/services/query.logic';
import { addDays, YEAR_DAYS } from '@/utils/dates';
import { groupBy } from '@/utils/lists';
import { dateIn } from '@/utils/time-zones';

import { readList, type Reader } from '../reading';

const MAX_FREED_INSTRUCTORS = 1000;

/** What her application stores of the classes that she is no longer booked for. A year of them keeps it small. */
export function freedFields(job: Job, classes: ClassSet, now: number) {
  const today = dateIn(job.zone, now);
  const freed = normalize(within(classes, { from: today, to: addDays(today, YEAR_DAYS) }));
  return { freed, freedIn: familyOf(job), freedUntil: spanOf(freed).to };
}

/** Makes a function that takes out the classes that an instructor was freed from. She is never offered those back. */
export async function readFreed(reader: Reader, job: Job) {
  const query = applicationsCollection.query({
    where: whereEqual({ freedIn: familyOf(job) }),
    limit: MAX_FREED_INSTRUCTORS,
  });
  const applications = job.released.length > 0 || job.originId ? await readList(reader, query) : [];
  const byInstructor = groupBy(applications, ({ instructorId }) => instructorId);

  return (instructorId: string, classes: ClassSet) =>
    subtract(classes, byInstructor.get(instructorId)?.flatMap(({ freed }) => freed) ?? []);
}
