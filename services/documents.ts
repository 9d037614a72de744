import { collection, doc, limit, orderBy, query, where, type DocumentSnapshot } from 'firebase/firestore';

import type { DocumentSpec } from './collection.logic';
import { reportProblem } from './crash-reports';
import { firestore } from './firebase';
import type { QuerySpec } from './query.logic';
import { createRowParsers, rowOf } from './row.logic';

export const { parseOrSkip, parseRow } = createRowParsers(reportProblem);

export const documentRef = ({ path }: DocumentSpec) => doc(firestore, path);

export const newDocumentId = () => doc(collection(firestore, 'ids')).id;

export const rowOfSnapshot = (snapshot: DocumentSnapshot) =>
  snapshot.exists() ? rowOf(snapshot.id, snapshot.data({ serverTimestamps: 'estimate' })) : null;

export const queryOf = (spec: QuerySpec) =>
  query(
    collection(firestore, spec.path),
    ...spec.where.map((filter) => where(...filter)),
    ...spec.orderBy.map((order) => orderBy(...order)),
    limit(spec.limit),
  );
