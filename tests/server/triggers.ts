import { randomUUID } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { jobsCollection, type Job, type JobForm } from '@/features/jobs/job.collection';
import { noticesQuery } from '@/features/notifications/notice.logic';
import { refOf } from '@/functions/src/database';
import { followApplication } from '@/functions/src/hiring/application-changed';
import { followJob } from '@/functions/src/jobs/follow-job';
import { pushNotice } from '@/functions/src/notifications/push';
import { readerOf, readList } from '@/functions/src/reading';
import { applicationOf, changeJob, type Person } from '@/tests/support/world';

// No trigger fires in the server tests, so these do what the deployed ones would.

export async function changeAndFollow(
  job: Job,
  instructor: Person,
  change: (application: DocumentReference) => Promise<unknown>,
) {
  const application = applicationOf(job, instructor);
  const before = await application.get();
  await change(application);
  await followApplication({ before, after: await application.get() });
}

export async function pushAllNotices({ id }: Person) {
  const notices = await readList(readerOf(), { ...noticesQuery(id), limit: 1000 });
  for (const notice of notices.reverse()) await pushNotice(id, notice);
}

/** Twice over, since triggers repeat. */
export async function changeAndFollowJob(job: Job, change: () => Promise<unknown>) {
  const stored = refOf(jobsCollection.doc({ jobId: job.id }));
  const before = await stored.get();
  await change();
  const [after, eventId] = [await stored.get(), randomUUID()];
  await followJob(job.id, { before, after }, eventId);
  await followJob(job.id, { before, after }, eventId);
}

export const editAndFollow = (job: Job, changes: Partial<JobForm>) =>
  changeAndFollowJob(job, () => changeJob(job, changes));
