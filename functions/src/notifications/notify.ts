import type { Transaction } from 'firebase-admin/firestore';

import type { Notice } from '@/features/notifications/notice.logic';

import { db, serverTime } from '../database';

/** Written with the change that it reports, so that neither happens without the other. */
export function notify(
  transaction: Transaction,
  userId: string,
  job: { id: string; title: string },
  { id, ...notice }: Pick<Notice, 'kind' | 'stage' | 'classes'> & { id?: string },
) {
  const notices = db.collection(`users/${userId}/notices`);
  transaction.create(id ? notices.doc(id) : notices.doc(), {
    ...notice,
    jobId: job.id,
    jobTitle: job.title,
    createdAt: serverTime,
  });
}

/** Triggers repeat, so theirs carry an id made from the event. */
export const wasNotified = async (transaction: Transaction, userId: string, id: string) =>
  (await transaction.get(db.doc(`users/${userId}/notices/${id}`))).exists;
