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
import { findVisibleRegulars } from '../regulars/regular-candidates';
import { findVisibleCandidates } from './candidates';
import { findFree } from './find-free';

/** Keeps a studio from mapping someone's week by editing a job and asking again. */
export const WHO_IS_FREE_LIMIT = { name: 'whoIsFree', uses: 30, period: HOUR };

const bestFirst = (a: FreeInstructor, b: FreeInstructor) =>
  Number(b.isRegular) - Number(a.isRegular) ||
  (b.free ?? 0) - (a.free ?? 0) ||
  (b.yearsTeaching ?? 0) - (a.yearsTeaching ?? 0) ||
  (a.id < b.id ? -1 : 1);

export const whoIsFree = handler(whoIsFreeCall, ['studio'], async ({ jobId, date }, caller) => {
  const reader = readerOf();
  const [job, hidden, allowed] = await Promise.all([
    ownOpenJob(reader, jobId, caller.id),
    readOne(reader, hiddenUsersCollection.doc({ userId: caller.id })),
    inTransaction((transaction) => consumeRateLimit(transaction, caller.id, WHO_IS_FREE_LIMIT)),
  ]);
  if (!allowed) throw new Refusal('tooOften');

  const classes = openClasses(job, Date.now(), date ? { from: date, to: date } : undefined);
  const [regulars, nearby] = await Promise.all([
    findVisibleRegulars(reader, job),
    findVisibleCandidates(reader, job, classes),
  ]);
  const regularIds = new Set(regulars.map(({ resume }) => resume.id));
  const candidates = [...regulars, ...nearby.filter(({ resume }) => !regularIds.has(resume.id))];
  const instructors = (await findFree(reader, candidates, job, classes))
    .filter(({ resume, free }) => free?.length !== 0 && !hidden?.userIds.includes(resume.id))
    .map(({ resume, free }) => ({
      ...summaryOf(resume),
      free: free && countClasses(free),
      isRegular: regularIds.has(resume.id),
    }));
  return { total: classes.length, instructors: instructors.sort(bestFirst).slice(0, MAX_FREE_INSTRUCTORS) };
});
