import { countClasses } from '@/engine/class-sets';
import { openClasses } from '@/engine/openings';
import { MAX_FREE_INSTRUCTORS, whoIsFreeCall, type FreeInstructor } from '@/features/hiring/hiring.logic';
import { summaryOf } from '@/features/profiles/resume.logic';
import { hiddenUsersCollection } from '@/features/safety/safety.collection';
import { Refusal } from '@/services/failure.logic';
import { HOUR } from '@/utils/dates';

import { handler } from '../calls';
import { inTransaction } from '../database';
import { ownOpenJob } from '../jobs/own-job';
import { consumeRateLimit } from '../rate-limits';
import { readerOf, readOne } from '../reading';
import { findVisibleCandidates } from './candidates';
import { findFree } from './find-free';

/** Keeps a studio from mapping someone's week by editing a job and asking again. */
export const WHO_IS_FREE_LIMIT = { name: 'whoIsFree', uses: 30, period: HOUR };

const bestFirst = (a: FreeInstructor, b: FreeInstructor) =>
  (b.free ?? 0) - (a.free ?? 0) || b.yearsTeaching - a.yearsTeaching || (a.id < b.id ? -1 : 1);

export const whoIsFree = handler(whoIsFreeCall, ['studio'], async ({ jobId }, caller) => {
  const reader = readerOf();
  const [job, hidden, allowed] = await Promise.all([
    ownOpenJob(reader, jobId, caller.id),
    readOne(reader, hiddenUsersCollection.doc({ userId: caller.id })),
    inTransaction((transaction) => consumeRateLimit(transaction, caller.id, WHO_IS_FREE_LIMIT)),
  ]);
  if (!allowed) throw new Refusal('tooOften');

  const classes = openClasses(job, Date.now());
  const candidates = await findVisibleCandidates(reader, job, classes);
  const instructors = (await findFree(reader, candidates, job, classes))
    .filter(({ resume, free }) => free?.length !== 0 && !hidden?.userIds.includes(resume.id))
    .map(({ resume, free }) => ({ ...summaryOf(resume), free: free && countClasses(free) }));
  return { total: classes.length, instructors: instructors.sort(bestFirst).slice(0, MAX_FREE_INSTRUCTORS) };
});
