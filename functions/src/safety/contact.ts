import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { usersCollection } from '@/features/account/user.collection';
import { applicationsCollection, type StudioStage } from '@/features/hiring/application.collection';
import { noticesCollection, type Notice } from '@/features/notifications/notice.collection';
import type { PushTarget } from '@/features/notifications/notice.logic';
import { blocksCollection } from '@/features/safety/safety.collection';
import { Refusal } from '@/services/failure.logic';

import { activeUserOf } from '../account/active-user';
import { refOf, serverTime } from '../database';
import { readerOf } from '../reading';

type NewNotice = Pick<Notice, 'kind' | 'jobId' | 'jobTitle' | 'stage' | 'classes'> & {
  /** Triggers repeat, so theirs is made from the event. */
  id?: string;
};

/**
 * The one door from one person to another. Every notice, push and change of stage goes through it, in the
 * transaction that makes the change, so none can slip past a block or a deletion.
 */
export async function openContact(transaction: Transaction, senderId: string, recipientId: string) {
  const [senderRow, recipientRow, blockBySender, blockByRecipient] = await readerOf(transaction).get([
    usersCollection.doc({ userId: senderId }),
    usersCollection.doc({ userId: recipientId }),
    blocksCollection.doc({ blockerId: senderId, blockedId: recipientId }),
    blocksCollection.doc({ blockerId: recipientId, blockedId: senderId }),
  ]);
  const [sender, recipient] = [activeUserOf(senderRow), activeUserOf(recipientRow)];
  const isBlocked = Boolean(blockBySender ?? blockByRecipient);
  const isOpen = sender !== null && recipient !== null && !isBlocked;

  /** Blocking someone or leaving frees classes that the other still expects, so that news alone gets through. */
  const allows = (kind: PushTarget['kind']) =>
    isOpen || (kind === 'released' && recipient !== null && !blockByRecipient);

  const noticeRef = (noticeId: string) => refOf(noticesCollection.doc({ userId: recipientId, noticeId }));

  function requireOpen() {
    if (!isOpen) throw new Refusal('personUnavailable');
  }

  return {
    sender,
    recipient,
    isBlocked,
    isOpen,
    allows,
    requireOpen,

    hasNotified: async (noticeId: string) => (await transaction.get(noticeRef(noticeId))).exists,

    notify({ id = randomUUID(), ...notice }: NewNotice) {
      if (allows(notice.kind))
        transaction.create(noticeRef(id), { ...notice, senderId, createdAt: serverTime });
    },

    /** Moves the recipient's application to one of the sender's jobs. */
    setStage(jobId: string, stage: StudioStage) {
      requireOpen();
      transaction.update(refOf(applicationsCollection.doc({ jobId, instructorId: recipientId })), {
        stage,
        stageChangedAt: serverTime,
        ...(stage === 'declined' && { offerLapsed: true }),
      });
    },
  };
}
