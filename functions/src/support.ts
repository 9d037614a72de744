import { getAuth } from 'firebase-admin/auth';

import type { Role } from '@/features/account/account.logic';
import { CLOSED } from '@/features/jobs/job.logic';
import { text } from '@/localization';

import { eraseAccount, eraseProfile } from './account/erase';
import { activeUser } from './calls';
import { db, matching, readerOf, updateAll } from './database';
import { releaseEverything } from './hiring/release';

export async function newestReports() {
  const reports = await readerOf().list({
    path: 'reports',
    where: [],
    orderBy: [['createdAt', 'desc']],
    limit: 200,
  });
  return Promise.all(
    reports.map(async (report) => {
      const [, threadId, messageId] = /^([\w-]+)\/([\w-]+)$/.exec(String(report.targetId)) ?? [];
      const message = messageId ? await db.doc(`threads/${threadId}/messages/${messageId}`).get() : undefined;
      return {
        ...report,
        createdAt: new Date(report.createdAt as number),
        senderId: message?.get('senderId'),
        text: message?.get('text'),
      };
    }),
  );
}

export async function changeRole(email: string, role: Role) {
  const { uid } = await getAuth().getUserByEmail(email.trim().toLowerCase());
  const user = await activeUser(readerOf(), uid);
  if (!user) throw new Error('That account has no role to change.');
  if (user.role === role) return;
  await eraseProfile(uid);
  await db.doc(`users/${uid}`).update({ role });
}

export async function takeDownJob(jobId: string) {
  const job = db.doc(`jobs/${jobId}`);
  if (!(await job.get()).exists) throw new Error('No job has that id.');
  const title = text.jobs.removed;
  await job.update({ ...CLOSED, title, description: '', payText: '' });
  await updateAll(matching('bookings', { jobId }), { jobTitle: title });
  await updateAll(matching('applications', { jobId }), { offer: [] });
  await releaseEverything({ jobId }, 'studio');
}

/** Disabled and not deleted, so that the address cannot sign up again. */
export async function takeDownAccount(userId: string) {
  await getAuth().updateUser(userId, { disabled: true });
  await eraseAccount(userId);
}
