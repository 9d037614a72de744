import { initializeApp } from 'firebase-admin/app';
import {
  type DocumentSnapshot,
  FieldValue,
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';

import {
  cursorValues,
  fullOrder,
  type QuerySpec,
  type Reader,
  rowOf,
  rowParser,
} from '@/services/query.logic';

export const db = getFirestore(initializeApp());
export const serverTime = FieldValue.serverTimestamp();

const BATCH_SIZE = 100;

export const parseRow = rowParser((problem) => warn(problem.message));

function rowOfSnapshot(snapshot: DocumentSnapshot | undefined) {
  const data = snapshot?.data();
  return snapshot && data ? rowOf(snapshot.id, data) : null;
}

export const parseSnapshot = <Item>(schema: z.ZodType<Item>, snapshot: DocumentSnapshot | undefined) =>
  parseRow(schema, rowOfSnapshot(snapshot));

function queryOf(spec: QuerySpec) {
  let query: Query = db.collection(spec.path).limit(spec.limit);
  for (const filter of spec.where) query = query.where(...filter);
  for (const [field, direction] of fullOrder(spec)) query = query.orderBy(field, direction);
  return spec.after ? query.startAfter(...cursorValues(spec, spec.after)) : query;
}

/** Reads inside a transaction when given one. */
export const readerOf = (transaction?: Transaction): Reader => ({
  async list(spec) {
    const { docs } = await (transaction ? transaction.get(queryOf(spec)) : queryOf(spec).get());
    return docs.map((snapshot) => rowOf(snapshot.id, snapshot.data()));
  },
  async get(paths) {
    if (paths.length === 0) return [];
    return (await (transaction ?? db).getAll(...paths.map((path) => db.doc(path)))).map(rowOfSnapshot);
  },
});

export async function readOne<Item>(reader: Reader, path: string, schema: z.ZodType<Item>) {
  const [row] = await reader.get([path]);
  return parseRow(schema, row);
}

export async function readList<Item>(reader: Reader, spec: QuerySpec, schema: z.ZodType<Item>) {
  return (await reader.list(spec)).map((row) => parseRow(schema, row)).filter((item) => item !== null);
}

/** Twenty studios may race for one instructor, so this tries more often than the SDK's five times. */
export const inTransaction = <Result>(work: (transaction: Transaction, reader: Reader) => Promise<Result>) =>
  db.runTransaction((transaction) => work(transaction, readerOf(transaction)), { maxAttempts: 12 });

export const matching = (collection: string, fields: Record<string, unknown>) =>
  Object.entries(fields).reduce<Query>(
    (query, [field, value]) => query.where(field, '==', value),
    db.collection(collection),
  );

/** Visits every match, a batch at a time. */
export async function forEachMatch(query: Query, visit: (snapshot: QueryDocumentSnapshot) => unknown) {
  let last: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).limit(BATCH_SIZE).get();
    await Promise.all(docs.map(visit));
    last = docs[BATCH_SIZE - 1];
  } while (last);
}

export const updateAll = (query: Query, fields: Record<string, unknown>) =>
  forEachMatch(query, ({ ref }) => ref.update(fields));

export const deleteAll = (query: Query) => forEachMatch(query, ({ ref }) => ref.delete());
