import { getAuth } from 'firebase-admin/auth';

import type { Role } from '@/features/account/account.logic';
import { usersCollection } from '@/features/account/user.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { messagesCollection } from '@/features/messaging/message.collection';
import { reportsCollection } from '@/features/safety/safety.collection';
import { configCollection, versionSchema } from '@/services/config.collection';

import { activeUser } from './account/active-user';
import { eraseAccount, eraseProfile } from './account/erase';
import { refOf } from './database';
import { removeJob } from './jobs/remove-job';
import { storesCollection } from './links/stores.collection';
import { readerOf, readList, readMany } from './reading';

export async function newestReports() {
  const reader = readerOf();
  const reports = await readList(
    reader,
    reportsCollection.query({ orderBy: [['createdAt', 'desc']], limit: 200 }),
  );
  return Promise.all(
    reports.map(async (report) => {
      const [, threadId, clientId] = /^([a-z\d][\w-]*)\/([a-z\d-]+)$/i.exec(report.targetId) ?? [];
      const [message] = await readMany(
        reader,
        threadId && clientId ? [messagesCollection.doc({ threadId, clientId })] : [],
      );
      return {
        ...report,
        createdAt: new Date(report.createdAt),
        senderId: message?.senderId,
        text: message?.text,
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
  await refOf(usersCollection.doc({ userId: uid })).update({ role });
}

export async function takeDownJob(jobId: string) {
  if (!(await refOf(jobsCollection.doc({ jobId })).get()).exists) throw new Error('No job has that id.');
  await removeJob(jobId);
}

/** Disabled and not deleted, so that the address cannot sign up again. */
export async function takeDownAccount(userId: string) {
  await getAuth().updateUser(userId, { disabled: true });
  await eraseAccount(userId);
}

export async function setMinVersion(minVersion: string, updateUrl: string | null) {
  if (!versionSchema.safeParse(minVersion).success)
    throw new Error('Give the version as three numbers, such as 2.0.0.');
  if (updateUrl && !updateUrl.startsWith('https://'))
    throw new Error('The address must start with https://.');
  await refOf(configCollection.doc({})).set({ minVersion, updateUrl });
}

export async function setStoreLinks(urls: string[]) {
  const at = (host: string) => urls.find((url) => url.startsWith(`https://${host}/`)) ?? null;
  const stores = { appStore: at('apps.apple.com'), googlePlay: at('play.google.com') };
  if (Object.values(stores).filter(Boolean).length !== urls.length)
    throw new Error('Give one address at https://apps.apple.com/, one at https://play.google.com/, or both.');
  await refOf(storesCollection.doc({})).set(stores);
}
