import { countClasses } from '@/engine/class-sets';
import type { ClassTime } from '@/engine/classes';
import { openClasses } from '@/engine/openings';
import { MAX_FREE_INSTRUCTORS, whoIsFreeCall, type FreeInstructor } from '@/features/hiring/hiring.logic';
import type { Job } from '@/features/jobs/job.collection';
import { cellsAt } from '@/features/places/cells.logic';
import { hiddenUsersCollection } from '@/features/safety/safety.collection';
import { Refusal } from '@/services/failure.logic';
import { HOUR } from '@/utils/dates';

import { handler } from '../calls';
import { inTransaction } from '../database';
import { ownOpenJob } from '../jobs/own-job';
import { candidateOf, reachTest, suitedRecords } from '../matching/candidates';
import { freeClassesJudge } from '../matching/free-classes';
import type { MatchingRecord } from '../matching/record.collection';
import { consumeRateLimit } from '../rate-limits';
import { readOne, streamingReader, type StreamingReader } from '../reading';
import { visibleRegulars } from '../regulars/regular-candidates';

/** Keeps a studio from mapping someone's week by editing a job and asking again. */
export const WHO_IS_FREE_LIMIT = { name: 'whoIsFree', uses: 30, period: HOUR };

const bestFirst = (a: FreeInstructor, b: FreeInstructor) =>
  Number(b.isRegular) - Number(a.isRegular) ||
  (b.free ?? 0) - (a.free ?? 0) ||
  (b.yearsTeaching ?? 0) - (a.yearsTeaching ?? 0) ||
  (a.id < b.id ? -1 : 1);

/** The studio's regulars, and those in reach who let themselves be found. */
export async function findFreeInstructors(reader: StreamingReader, job: Job, classes: ClassTime[]) {
  const freeOf = await freeClassesJudge(reader, job, classes);
  const isInReach = reachTest(job, classes);
  const found: FreeInstructor[] = [];

  function consider(record: MatchingRecord, isRegular: boolean) {
    const candidate = { ...candidateOf(record), isRegular };
    if (!isRegular && !isInReach(candidate)) return;
    const free = freeOf(candidate);
    const { displayName, headline, place, apparatus, yearsTeaching } = record.profile;
    if (free?.length !== 0)
      found.push({
        id: record.id,
        displayName,
        headline,
        place,
        apparatus,
        yearsTeaching,
        photoUrl: null,
        free: free && countClasses(free),
        isRegular,
      });
  }

  const regularIds = new Set<string>();
  for await (const record of visibleRegulars(reader, job)) {
    regularIds.add(record.id);
    consider(record, true);
  }
  for await (const record of suitedRecords(reader, job, cellsAt(job))) {
    if (record.discoverable && record.profile.visible && !regularIds.has(record.id)) consider(record, false);
  }
  return found.sort(bestFirst);
}

export const whoIsFree = handler(whoIsFreeCall, ['studio'], async ({ jobId, date }, caller) => {
  const reader = streamingReader;
  const [job, hidden, allowed] = await Promise.all([
    ownOpenJob(reader, jobId, caller.id),
    readOne(reader, hiddenUsersCollection.doc({ userId: caller.id })),
    inTransaction((transaction) => consumeRateLimit(transaction, caller.id, WHO_IS_FREE_LIMIT)),
  ]);
  if (!allowed) throw new Refusal('tooOften');

  const classes = openClasses(job, Date.now(), date ? { from: date, to: date } : undefined);
  const hiddenIds = new Set(hidden?.userIds);
  const instructors = (await findFreeInstructors(reader, job, classes)).filter(
    ({ id }) => !hiddenIds.has(id),
  );
  return { total: classes.length, instructors: instructors.slice(0, MAX_FREE_INSTRUCTORS) };
});
