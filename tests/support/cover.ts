import { readJob } from '@/dev/sample/documents';
import { NO_CONFLICTS } from '@/engine/offers';
import { coverRequestsCollection } from '@/features/cover/cover.collection';
import type { CoverTarget, StandingAlone } from '@/features/cover/cover.logic';
import { FIRST_SITE_ID } from '@/features/profiles/site.logic';
import { advanceRequest } from '@/functions/src/cover/advance';
import { declineCover, takeCover } from '@/functions/src/cover/answer';
import { requestCover } from '@/functions/src/cover/request-cover';
import { readerOf, readOne } from '@/functions/src/reading';
import { addRegular } from '@/functions/src/regulars/membership';

import { dayOfWeek } from './dates';
import { pounds } from './jobs';
import { freshId, type Person } from './world';

export async function addRegulars(studio: Person, ...instructors: Person[]) {
  for (const { id } of instructors) await addRegular.run({ instructorId: id }, studio);
}

/** One class on the first Tuesday of the tests' dates, unless changed. */
export const standingAlone = (changes: Partial<StandingAlone> = {}): StandingAlone => ({
  siteId: FIRST_SITE_ID,
  date: dayOfWeek(1, 2),
  times: ['18:00'],
  minutes: 50,
  apparatus: ['reformer'],
  rate: pounds(45),
  ...changes,
});

export async function readRequest(requestId: string) {
  const request = (await readOne(readerOf(), coverRequestsCollection.doc({ requestId })))!;
  return { request, job: await readJob(request.jobId) };
}

export type Requested = Awaited<ReturnType<typeof readRequest>>;

/** Sends a request, and asks its regulars without waiting for the trigger. */
export async function addRequest(studio: Person, target: CoverTarget = standingAlone(), note = '') {
  const requestId = await requestCover.run({ requestId: freshId('request'), target, note }, studio);
  await advanceRequest(requestId);
  return readRequest(requestId);
}

export const take = ({ request, job }: Requested, instructor: Person, changes: object = {}) =>
  takeCover.run(
    {
      requestId: request.id,
      classes: request.classes,
      rate: job.rate,
      acceptedConflicts: NO_CONFLICTS,
      ...changes,
    },
    instructor,
  );

export const decline = ({ request }: Requested, instructor: Person) =>
  declineCover.run({ requestId: request.id }, instructor);
