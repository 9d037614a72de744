import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { union } from '@/engine/class-sets';
import {
  coverAsksCollection,
  coverRequestsCollection,
  type CoverRequest,
  type CoverTask,
} from '@/features/cover/cover.collection';
import {
  nextDueAt,
  nextWarning,
  openClassesOf,
  requestStateOf,
  WAITING_STATES,
} from '@/features/cover/request-state.logic';
import { listingFields } from '@/features/jobs/job-state.logic';
import { jobsCollection, type Job } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';

import { forEachMatch, inTransaction, matching, refOf, serverTime } from '../database';
import { alertNearby } from '../hiring/alerts';
import { readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';
import { announceEnd } from './announce-end';
import { askRegulars } from './ask-regulars';
import { moveToCoverJob } from './cover-job';

const TASKS: Record<CoverTask, (request: CoverRequest, job: Job) => Promise<void>> = {
  askRegulars,
  alertNearby,
  announceEnd,
};

type Work = { task: CoverTask; request: CoverRequest; job: Job } | null;

const refOfRequest = ({ id }: CoverRequest) => refOf(coverRequestsCollection.doc({ requestId: id }));

async function isDueToOpen(
  transaction: Transaction,
  { id: requestId, isOpenToAll, opensAt }: CoverRequest,
  now: number,
) {
  if (isOpenToAll || opensAt === null) return false;
  if (opensAt <= now) return true;
  const waiting = matching(coverAsksCollection, { requestId }).where('state', 'in', WAITING_STATES);
  return (await transaction.get(waiting.limit(1))).empty;
}

function openToAll(transaction: Transaction, request: CoverRequest, job: Job, now: number): Work {
  const listed = { ...job, regularsOnly: false };
  transaction.update(refOfRequest(request), { isOpenToAll: true });
  if (job.regularsOnly)
    transaction.update(refOf(jobsCollection.doc({ jobId: job.id })), {
      regularsOnly: false,
      publishedAt: serverTime,
      ...listingFields(listed, now),
    });
  return { task: 'alertNearby', request, job: listed };
}

/** Gives the warning if it is due, and sets when to look again. */
async function waitForNextStep(transaction: Transaction, request: CoverRequest, job: Job, now: number) {
  const open = openClassesOf(request, job, now);
  const warning = nextWarning(open, request.warned, job.zone);
  let { warned } = request;

  if (warning && warning.dueAt <= now) {
    const contact = await openContact(transaction, job.studioId, job.studioId);
    contact.notify({
      ...aboutJob(job),
      kind: 'coverWarning',
      requestId: request.id,
      classes: warning.classes,
    });
    warned = union(warned, warning.classes);
  }
  const dueAt = new Date(nextDueAt({ ...request, warned }, open, job.zone));
  transaction.update(refOfRequest(request), { wanted: open, warned, dueAt });
}

/** Makes the next change that the stored request, its job and the time call for, and names the work that follows it. */
async function takeStep(transaction: Transaction, requestId: string, now: number): Promise<Work> {
  const reader = readerOf(transaction);
  const [request] = await readMany(reader, [coverRequestsCollection.doc({ requestId })]);
  if (!request) return null;
  const [job] = await readMany(reader, [jobsCollection.doc(request)]);
  if (!job || request.done.includes('announceEnd')) {
    transaction.update(refOfRequest(request), { dueAt: null });
    return null;
  }

  const status = requestStateOf(request, job, now);
  if (status !== 'open') {
    transaction.update(refOfRequest(request), { status });
    return { task: 'announceEnd', request: { ...request, status }, job };
  }

  if (!request.done.includes('askRegulars')) {
    const open = openClassesOf(request, job, now);
    const ownJob = isOpen(job, now) ? job : moveToCoverJob(transaction, request, job, open);
    return { task: 'askRegulars', request, job: ownJob };
  }

  if (await isDueToOpen(transaction, request, now)) return openToAll(transaction, request, job, now);
  if (request.isOpenToAll && !request.done.includes('alertNearby'))
    return { task: 'alertNearby', request, job };

  await waitForNextStep(transaction, request, job, now);
  return null;
}

/** Brings a request up to date. It stays due until all is done, so a late, repeated or broken-off run loses nothing. */
export async function advanceRequest(requestId: string, clock = Date.now) {
  for (;;) {
    const work = await inTransaction((transaction) => takeStep(transaction, requestId, clock()));
    if (!work) return;
    await TASKS[work.task](work.request, work.job);
    await inTransaction(async (transaction) => {
      const stored = await transaction.get(refOfRequest(work.request));
      if (stored.exists) transaction.update(stored.ref, { done: FieldValue.arrayUnion(work.task) });
    });
  }
}

export const sweepRequests = (clock = Date.now) =>
  forEachMatch(matching(coverRequestsCollection).where('dueAt', '<=', new Date(clock())), ({ id }) =>
    advanceRequest(id, clock),
  );
