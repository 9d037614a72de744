import { basename } from 'node:path/posix';
import { initializeApp } from 'firebase-admin/app';
import {
  FieldValue,
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import type { DocumentSpec } from '@/services/collection.logic';
import { whereEqual } from '@/services/query.logic';
import { chunksOf } from '@/utils/lists';

export const db = getFirestore(initializeApp());
export const serverTime = FieldValue.serverTimestamp();

const BATCH_SIZE = 100;

export const refOf = ({ path }: DocumentSpec) => db.doc(path);

/** Twenty studios may race for one instructor, so this tries more often than the SDK's five times. */
export const inTransaction = <Result>(work: (transaction: Transaction) => Promise<Result>) =>
  db.runTransaction(work, { maxAttempts: 12 });

/** The documents of a collection that have these fields, for work on all of them. */
export const matching = (collection: { path: string }, fields: Record<string, unknown> = {}) =>
  whereEqual(fields).reduce<Query>((query, filter) => query.where(...filter), db.collection(collection.path));

/** A nested collection, under all of its parents at once. */
export const everywhere = (collection: { path: string }) => db.collectionGroup(basename(collection.path));

/** Visits every match, a batch at a time. */
export async function forEachMatch(query: Query, visit: (snapshot: QueryDocumentSnapshot) => unknown) {
  let last: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(BATCH_SIZE).get();
    await forEachPerson(docs, async (snapshot) => visit(snapshot));
    last = docs[BATCH_SIZE - 1];
  } while (last);
}

/** Like `forEachMatch`, with each match read again in a transaction of its own, and skipped if it is gone. */
export const forEachInTransaction = (
  query: Query,
  visit: (transaction: Transaction, snapshot: QueryDocumentSnapshot) => unknown,
) =>
  forEachMatch(query, ({ ref }) =>
    inTransaction(async (transaction) => {
      const snapshot = await transaction.get(ref);
      if (snapshot.exists) await visit(transaction, snapshot as QueryDocumentSnapshot);
    }),
  );

export const updateAll = (query: Query, fields: Record<string, unknown>) =>
  forEachInTransaction(query, (transaction, { ref }) => transaction.update(ref, fields));

export const deleteAll = (query: Query) => forEachMatch(query, ({ ref }) => ref.delete());

/** Works through many people a few at a time, since each takes a transaction of her own. */
export async function forEachPerson<Person>(people: Person[], visit: (person: Person) => Promise<unknown>) {
  for (const group of chunksOf(people, 25)) await Promise.all(group.map(visit));
}
