import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';

import { usersCollection } from '@/features/account/user.collection';
import { applicationsCollection, type StudioStage } from '@/features/hiring/application.collection';
import type { Job } from '@/features/jobs/job.collection';
import { noticesCollection, type Notice } from '@/features/notifications/notice.collection';
import type { PushTarget } from '@/features/notifications/notice.logic';
import { payOf } from '@/features/pay/rate.logic';
import { siteLabel } from '@/features/profiles/site.logic';
import { blocksCollection } from '@/features/safety/safety.collection';
import { Refusal } from '@/services/failure.logic';

import { activeUser, activeUserOf } from '../account/active-user';
import { matching, refOf, serverTime } from '../database';
import { readerOf } from '../reading';

type NewNotice = Omit<Notice, 'id' | 'senderId' | 'createdAt'> & {
  senderName: string;

  /** Triggers repeat, so theirs is made from the event. */
  id?: string;
};

/** What every notice says of its job. The name is the studio's, for a notice that it sends. */
export const aboutJob = ({ id, title, zone, studioName }: Job) => ({
  jobId: id,
  jobTitle: title,
  zone,
  senderName: studioName,
});

/** The same with where and for how much, for a notice that is enough to decide on. */
export const aboutWork = (job: Job) => ({ ...aboutJob(job), ...payOf(job), site: siteLabel(job) });

const noticeRef = (userId: string, noticeId: string) => refOf(noticesCollection.doc({ userId, noticeId }));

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

  /** Blocking someone frees classes that the other still expects, and leaving also closes jobs. That news gets through. */
  function allows(kind: PushTarget['kind']) {
    if (recipient === null || blockByRecipient) return false;
    return isOpen || kind === 'released' || (kind === 'jobClosed' && !isBlocked);
  }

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

    hasNotified: async (noticeId: string) => (await transaction.get(noticeRef(recipientId, noticeId))).exists,

    /** Under an id that was used before, it replaces that notice and makes no push. */
    notify({ id = randomUUID(), ...notice }: NewNotice) {
      const senderName = sender ? notice.senderName : '';
      if (allows(notice.kind))
        transaction.set(noticeRef(recipientId, id), {
          ...notice,
          senderId,
          senderName,
          createdAt: serverTime,
        });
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

/** The most ids that one query can name. */
export const MAX_CONTACTS_AT_ONCE = 30;

/** The same door for a group, in three reads. The caller must know from this transaction that they have not left. */
export async function openContacts(transaction: Transaction, senderId: string, recipientIds: string[]) {
  const [sender, blocked, blocking] = await Promise.all([
    activeUser(readerOf(transaction), senderId),
    transaction.get(
      matching(blocksCollection, { blockerId: senderId }).where('blockedId', 'in', recipientIds),
    ),
    transaction.get(
      matching(blocksCollection, { blockedId: senderId }).where('blockerId', 'in', recipientIds),
    ),
  ]);
  const closedIds = [
    ...blocked.docs.map((block) => block.get('blockedId')),
    ...blocking.docs.map((block) => block.get('blockerId')),
  ];
  const isOpen = (recipientId: string) => sender !== null && !closedIds.includes(recipientId);

  return {
    isOpen,
    notify(recipientId: string, { id, ...notice }: NewNotice & { id: string }) {
      if (isOpen(recipientId))
        transaction.set(noticeRef(recipientId, id), { ...notice, senderId, createdAt: serverTime });
    },
  };
}
