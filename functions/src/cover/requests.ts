import { Timestamp } from 'firebase-admin/firestore';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { subtract } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { coverAsksCollection, coverRequestsCollection } from '@/features/cover/cover.collection';
import { openRequestsQuery } from '@/features/cover/cover.logic';
import { coverableOf, endOfHeadStart, tooLateToWarnOf } from '@/features/cover/request-state.logic';
import type { Job } from '@/features/jobs/job.collection';

import { matching, refOf, serverTime, updateAll } from '../database';
import { readPreferences } from '../notifications/preferences';
import { readerOf, readList } from '../reading';
import { changed } from '../triggers';

/** One fixed time, so that several changes in a row start one run of the trigger. */
const DUE_NOW = Timestamp.fromMillis(0);

/** Changes a request, and has the server take its next step: at once by trigger, or else in the next sweep. */
export const updateRequest = (transaction: Transaction, { id }: { id: string }, fields: object = {}) =>
  void transaction.update(refOf(coverRequestsCollection.doc({ requestId: id })), {
    ...fields,
    dueAt: DUE_NOW,
  });

export const isNewlyDue = (change: { before?: DocumentSnapshot; after?: DocumentSnapshot } | undefined) =>
  changed(change, 'dueAt') && DUE_NOW.isEqual(change?.after?.get('dueAt'));

export const wakeRequestsOf = (jobId: string) =>
  updateAll(matching(coverRequestsCollection, { jobId, status: 'open' }), { dueAt: DUE_NOW });

/** Takes an instructor out of a request, which may then have nobody left to wait for. */
export async function removeAsk(transaction: Transaction, ask: DocumentSnapshot) {
  const request = await transaction.get(
    refOf(coverRequestsCollection.doc({ requestId: ask.get('requestId') })),
  );
  transaction.delete(ask.ref);
  if (request.get('status') === 'open') updateRequest(transaction, request);
}

/** A job's open requests, and the one way to start another. Call `start` after the transaction's other reads. */
export async function readRequests(transaction: Transaction, { id: jobId, studioId, zone }: Job) {
  const [open, preferences] = await Promise.all([
    readList(readerOf(transaction), openRequestsQuery(studioId, jobId)),
    readPreferences(readerOf(transaction), studioId),
  ]);
  const unrequested = (classes: ClassSet) =>
    subtract(
      coverableOf(classes),
      open.flatMap(({ wanted }) => wanted),
    );

  /** Leaves out what an open request looks for already, so that no class is in two. */
  function start(requestId: string, asked: ClassSet, { note = '', gaveUpId = null as string | null }) {
    const now = Date.now();
    const classes = unrequested(asked);
    if (classes.length === 0) return;

    transaction.create(refOf(coverRequestsCollection.doc({ requestId })), {
      studioId,
      jobId,
      classes,
      wanted: classes,
      note,
      status: 'open',
      needsConfirming: preferences.coverNeedsConfirming,
      opensAt: preferences.coverOpensToAll ? new Date(endOfHeadStart(classes, zone, now)) : null,
      isOpenToAll: false,
      warned: tooLateToWarnOf(classes, zone, now),
      done: [],
      dueAt: DUE_NOW,
      createdAt: serverTime,
    });
    if (gaveUpId) {
      const ids = { requestId, instructorId: gaveUpId };
      const ask = { ...ids, jobId, studioId, state: 'gaveUp', classes: [], live: true };
      transaction.create(refOf(coverAsksCollection.doc(ids)), ask);
    }
  }

  return { open, unrequested, start, startsByItself: preferences.coverStartsByItself };
}
