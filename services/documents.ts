import {
  collection,
  doc,
  type DocumentSnapshot,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  type Transaction,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { requireConnection } from './connectivity';
import { reportProblem } from './crash-reports';
import { withDeadline } from './deadline';
import { firestore } from './firebase';
import { cursorValues, fullOrder, type QuerySpec, rowOf, rowParser } from './query.logic';

export const parseRow = rowParser(reportProblem);

export const documentAt = (path: string) => doc(firestore, path);

export const newDocumentId = () => doc(collection(firestore, 'ids')).id;

export const parseDocument = <Item>(schema: z.ZodType<Item>, snapshot: DocumentSnapshot) =>
  snapshot.exists()
    ? parseRow(schema, rowOf(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' })))
    : null;

export const queryOf = (spec: QuerySpec) =>
  query(
    collection(firestore, spec.path),
    ...spec.where.map((filter) => where(...filter)),
    ...fullOrder(spec).map(([field, direction]) => orderBy(field, direction)),
    ...(spec.after ? [startAfter(...cursorValues(spec, spec.after))] : []),
    limit(spec.limit),
  );

export async function listRows(spec: QuerySpec) {
  const { docs } = await withDeadline(getDocsFromServer(queryOf(spec)));
  return docs.map((snapshot) => rowOf(snapshot.id, snapshot.data()));
}

/** Unlike a plain write, a transaction fails when offline instead of waiting in a queue that closing the app would lose. */
export async function transact<Result>(work: (transaction: Transaction) => Promise<Result>) {
  requireConnection();
  return withDeadline(runTransaction(firestore, work, { maxAttempts: 3 }));
}
