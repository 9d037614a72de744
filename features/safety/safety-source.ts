import { serverTimestamp } from 'firebase/firestore';

import { documentAt, newDocumentId, transact } from '@/services/documents';
import { pairId } from '@/utils/ids';

import type { Block, ReportTarget } from './safety.logic';

const blockAt = (blockerId: string, blockedId: string) =>
  documentAt(`blocks/${pairId(blockerId, blockedId)}`);

export const blockUser = (blockerId: string, blockedId: string, blockedName: string) =>
  transact(async (transaction) =>
    transaction.set(blockAt(blockerId, blockedId), {
      blockerId,
      blockedId,
      blockedName,
      createdAt: serverTimestamp(),
    }),
  );

export const unblockUser = ({ blockerId, blockedId }: Block) =>
  transact(async (transaction) => transaction.delete(blockAt(blockerId, blockedId)));

export const sendReport = (reporterId: string, target: ReportTarget, reason: string) =>
  transact(async (transaction) =>
    transaction.set(documentAt(`reports/${newDocumentId()}`), {
      reporterId,
      ...target,
      reason,
      createdAt: serverTimestamp(),
    }),
  );
