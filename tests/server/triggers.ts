import type { DocumentReference } from 'firebase-admin/firestore';

import type { Job } from '@/features/jobs/job.collection';
import { noticesQuery } from '@/features/notifications/notice.logic';
import { followApplication } from '@/functions/src/hiring/application-changed';
import { pushNotice } from '@/functions/src/notifications/push';
import { readerOf, readList } from '@/functions/src/reading';
import { applicationOf, type Person } from '@/tests/support/world';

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
