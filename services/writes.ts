import { runTransaction, type Transaction } from 'firebase/firestore';

import type { DocumentSpec } from './collection.logic';
import { checkConnection, requireConnection } from './connectivity';
import { withDeadline } from './deadline';
import { documentRef, parseRow, rowOfSnapshot } from './documents';
import { failureReason, Refusal } from './failure.logic';
import { firestore } from './firebase';
import { readFromServer } from './server-reads';

/** How to tell, from one document, that a change has been made. */
type Evidence<Item> = { document: DocumentSpec<Item>; isDone(stored: Item | null): boolean };

/** False also when the server cannot be asked. */
export const isConfirmed = <Item>({ document, isDone }: Evidence<Item>) =>
  readFromServer(document).then(isDone, () => false);

/** Null when the document is missing, or is of a kind that may be hidden and is. */
export async function readInTransaction<Item>(transaction: Transaction, document: DocumentSpec<Item>) {
  try {
    return parseRow(document.schema, rowOfSnapshot(await transaction.get(documentRef(document))));
  } catch (error) {
    if (document.mayBeHidden && failureReason(error) === 'denied') return null;
    throw error;
  }
}

/**
 * Makes a change unless it is made already, and finds out whether it was if the answer is lost. Unlike a plain
 * write, a transaction fails when offline instead of waiting in a queue that closing the app would lose.
 */
export async function writeOnce<Item>(
  evidence: Evidence<Item>,
  write: (transaction: Transaction, stored: Item | null) => unknown,
) {
  const { document, isDone } = evidence;
  await requireConnection();

  async function attempt(transaction: Transaction) {
    const stored = await readInTransaction(transaction, document);
    if (!isDone(stored)) await write(transaction, stored);
  }

  try {
    await withDeadline(runTransaction(firestore, attempt, { maxAttempts: 3 }));
  } catch (error) {
    if (failureReason(error) !== 'unreachable') throw error;
    void checkConnection();
    if (!(await isConfirmed(evidence))) throw new Refusal('unconfirmed');
  }
}
