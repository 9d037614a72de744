import { serverTimestamp } from 'firebase/firestore';

import { documentRef, newDocumentId } from '@/services/documents';
import { writeOnce } from '@/services/writes';

import {
  blocksCollection,
  MAX_BLOCKED_NAME_LENGTH,
  reportsCollection,
  type Block,
  type ReportTarget,
} from './safety.collection';

export function blockUser(blockerId: string, blockedId: string, name: string) {
  const document = blocksCollection.doc({ blockerId, blockedId });
  // Whatever someone is called, blocking them is never refused.
  const blockedName = name.slice(0, MAX_BLOCKED_NAME_LENGTH);
  return writeOnce({ document, isDone: (block) => block !== null }, (transaction) =>
    transaction.set(documentRef(document), {
      blockerId,
      blockedId,
      blockedName,
      createdAt: serverTimestamp(),
    }),
  );
}

export function unblockUser(block: Block) {
  const document = blocksCollection.doc(block);
  return writeOnce({ document, isDone: (stored) => stored === null }, (transaction) =>
    transaction.delete(documentRef(document)),
  );
}

/** Chosen before the first try, so that a retry cannot make a second report. */
export const newReportId = newDocumentId;

export function sendReport(reportId: string, report: ReportTarget & { reporterId: string; reason: string }) {
  const document = reportsCollection.doc({ reportId });
  return writeOnce({ document, isDone: (stored) => stored !== null }, (transaction) =>
    transaction.set(documentRef(document), { ...report, createdAt: serverTimestamp() }),
  );
}
