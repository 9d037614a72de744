import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import type { DocumentSpec } from './collection.logic';
import { withDeadline } from './deadline';
import { documentRef, parseRow, queryOf, rowOfSnapshot } from './documents';
import type { QuerySpec } from './query.logic';

// For decisions that the copy on the phone is too old for. Both fail offline, and on anything unreadable.

export const readFromServer = async <Item>(document: DocumentSpec<Item>) =>
  parseRow(document.schema, rowOfSnapshot(await withDeadline(getDocFromServer(documentRef(document)))));

export async function listFromServer<Item>(spec: QuerySpec<Item>) {
  const { docs } = await withDeadline(getDocsFromServer(queryOf(spec)));
  return docs.flatMap((snapshot) => parseRow(spec.schema, rowOfSnapshot(snapshot)) ?? []);
}
