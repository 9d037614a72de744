import type { DocumentSnapshot, Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';

import type { DocumentSpec } from '@/services/collection.logic';
import type { QuerySpec } from '@/services/query.logic';
import { createRowParsers, rowOf, type Row } from '@/services/row.logic';

import { db, refOf } from './database';

/** Where rows come from: the database, a transaction, or the benchmark's store. */
export type Reader = {
  list(spec: QuerySpec): Promise<Row[]>;
  get(specs: DocumentSpec[]): Promise<(Row | null)[]>;
};

/** Also gives a query's rows one by one as they arrive, for a list too large to hold. */
export type StreamingReader = Reader & { stream(spec: QuerySpec): AsyncIterable<Row> };

export const { parseOrSkip, parseRow } = createRowParsers((problem) => warn(problem.message));

export function rowOfSnapshot(snapshot: DocumentSnapshot | undefined) {
  const data = snapshot?.data();
  return snapshot && data ? rowOf(snapshot.id, data) : null;
}

/** For triggers, which would be retried for a week if they failed on an unreadable document. */
export const parseSnapshot = <Item>(
  collection: { reader: z.ZodType<Item> },
  snapshot: DocumentSnapshot | undefined,
) => parseOrSkip(collection.reader, rowOfSnapshot(snapshot));

function queryOf(spec: QuerySpec) {
  let query: Query = db.collection(spec.path).limit(spec.limit);
  for (const filter of spec.where) query = query.where(...filter);
  for (const order of spec.orderBy) query = query.orderBy(...order);
  return query;
}

/** Reads inside a transaction when given one. */
export const readerOf = (transaction?: Transaction): Reader => ({
  async list(spec) {
    const { docs } = await (transaction ? transaction.get(queryOf(spec)) : queryOf(spec).get());
    return docs.map((snapshot) => rowOf(snapshot.id, snapshot.data()));
  },
  async get(specs) {
    if (specs.length === 0) return [];
    return (await (transaction ?? db).getAll(...specs.map(refOf))).map(rowOfSnapshot);
  },
});

export const streamingReader: StreamingReader = {
  ...readerOf(),
  async *stream(spec) {
    // The SDK types this as a stream of bytes.
    const snapshots = queryOf(
      spec,
    ).stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>;
    for await (const snapshot of snapshots) yield rowOf(snapshot.id, snapshot.data());
  },
};

/** Null when the document is missing. An unreadable one is refused. */
export async function readOne<Item>(reader: Reader, spec: DocumentSpec<Item>) {
  const [row] = await reader.get([spec]);
  return parseRow(spec.schema, row);
}

/** Those that exist and can be read. */
export async function readMany<Item>(reader: Reader, specs: DocumentSpec<Item>[]) {
  const rows = await reader.get(specs);
  return specs.map(({ schema }, index) => parseOrSkip(schema, rows[index])).filter((item) => item !== null);
}

/** Leaves out what cannot be read. */
export async function readList<Item>(reader: Reader, spec: QuerySpec<Item>) {
  return (await reader.list(spec))
    .map((row) => parseOrSkip(spec.schema, row))
    .filter((item) => item !== null);
}
