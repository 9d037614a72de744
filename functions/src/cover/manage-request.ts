import type { Transaction } from 'firebase-admin/firestore';

import { coverRequestsCollection } from '@/features/cover/cover.collection';
import { cancelCoverCall, setCoverAudienceCall } from '@/features/cover/cover.logic';
import { openClassesOf, REFUSALS_OF_ENDED, requestStateOf } from '@/features/cover/request-state.logic';
import { Refusal } from '@/services/failure.logic';

import { transactionHandler } from '../calls';
import { cancelClasses } from '../jobs/closing';
import { ownJob } from '../jobs/own-job';
import { readerOf, readOne } from '../reading';
import { updateRequest } from './requests';

async function readOwnRequest(transaction: Transaction, requestId: string, studioId: string) {
  const reader = readerOf(transaction);
  const request = await readOne(reader, coverRequestsCollection.doc({ requestId }));
  if (request?.studioId !== studioId) throw new Refusal('denied');
  const job = await ownJob(reader, request.jobId, studioId);
  return { request, job, state: requestStateOf(request, job, Date.now()) };
}

export const setCoverAudience = transactionHandler(
  setCoverAudienceCall,
  ['studio'],
  async ({ requestId, audience }, caller, transaction) => {
    const { request, state } = await readOwnRequest(transaction, requestId, caller.id);
    if (state !== 'open') throw new Refusal(REFUSALS_OF_ENDED[state]);
    if (request.isOpenToAll && audience === 'regulars') throw new Refusal('openedAlready');
    updateRequest(transaction, request, { opensAt: audience === 'everyone' ? new Date() : null });
  },
);

/** A job that was made for the request loses its open classes with it. Any other job keeps them. */
export const cancelCover = transactionHandler(
  cancelCoverCall,
  ['studio'],
  async ({ requestId }, caller, transaction) => {
    const { request, job, state } = await readOwnRequest(transaction, requestId, caller.id);
    if (state === 'cancelled') return;
    if (state !== 'open') throw new Refusal(REFUSALS_OF_ENDED[state]);

    updateRequest(transaction, request, { status: 'cancelled' });
    if (job.isCover) cancelClasses(transaction, job, openClassesOf(request, job, Date.now()));
  },
);
