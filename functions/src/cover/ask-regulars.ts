import type { ClassSet } from '@/engine/classes';
import {
  coverAsksCollection,
  coverRequestsCollection,
  type CoverRequest,
} from '@/features/cover/cover.collection';
import { openClassesOf } from '@/features/cover/request-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { regularsCollection, type Regular } from '@/features/regulars/regular.collection';
import { regularsQuery } from '@/features/regulars/regular.logic';

import { forEachPerson, inTransaction, refOf } from '../database';
import { readFreed } from '../hiring/freed';
import { candidateOf, hasSetHours } from '../matching/candidates';
import { classesFreeFor } from '../matching/free-classes';
import { readerOf, readList } from '../reading';
import { regularsWithRecords } from '../regulars/regular-candidates';
import { aboutWork, openContact } from '../safety/contact';

type Judged = { instructorId: string; classes: ClassSet; free: ClassSet; hasHours: boolean };

/** For each regular, the classes that she may take and those that she is free for. Reads nothing of anyone else. */
export async function judgeRegulars(regulars: Regular[], job: Job, classes: ClassSet) {
  const reader = readerOf();
  const withoutFreed = await readFreed(reader, job);
  const judged: Judged[] = [];

  for await (const { group, records } of regularsWithRecords(reader, regulars, job)) {
    for (const { instructorId } of group) {
      const record = records.find(({ id }) => id === instructorId);
      const candidate = record && candidateOf(record);
      const hers = withoutFreed(instructorId, classes);
      const free = candidate ? classesFreeFor(candidate, job, hers) : [];
      judged.push({
        instructorId,
        classes: hers,
        free,
        hasHours: candidate !== undefined && hasSetHours(candidate),
      });
    }
  }
  return judged;
}

/** The notice that asks her. Later news of the request takes its place, and so makes no second push. */
export const askNoticeId = (requestId: string) => `cover_${requestId}`;

const askOne = (
  { id: requestId, studioId }: CoverRequest,
  job: Job,
  { instructorId, classes, free }: Judged,
) =>
  inTransaction(async (transaction) => {
    const ids = { requestId, studioId, instructorId };
    const [contact, [ask, regular, request]] = await Promise.all([
      openContact(transaction, studioId, instructorId),
      readerOf(transaction).get([
        coverAsksCollection.doc(ids),
        regularsCollection.doc(ids),
        coverRequestsCollection.doc(ids),
      ]),
    ]);
    if (ask || !contact.isOpen || regular?.status !== 'regular' || request?.status !== 'open') return;

    const state = free.length > 0 ? 'asked' : 'notAsked';
    transaction.create(refOf(coverAsksCollection.doc(ids)), {
      ...ids,
      jobId: job.id,
      state,
      classes,
      live: true,
    });
    if (state === 'asked')
      contact.notify({
        ...aboutWork(job),
        id: askNoticeId(requestId),
        kind: 'coverAsked',
        requestId,
        classes: free,
      });
  });

/** Safe to repeat: nobody is asked twice. */
export async function askRegulars(request: CoverRequest, job: Job, only?: Regular[]) {
  const open = openClassesOf(request, job, Date.now());
  if (open.length === 0) return;
  const regulars = only ?? (await readList(readerOf(), regularsQuery('studio', request.studioId)));
  const judged = (await judgeRegulars(regulars, job, open)).filter(({ classes }) => classes.length > 0);
  const freeFirst = judged.sort((a, b) => b.free.length - a.free.length);
  await forEachPerson(freeFirst, (one) => askOne(request, job, one));
}
