import { FieldValue } from 'firebase-admin/firestore';

import { coverAsksCollection, coverRequestsCollection } from '@/features/cover/cover.collection';
import { agreedPaySchema } from '@/features/hiring/agreed-pay.logic';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { REMOVED_TITLE } from '@/features/jobs/job-labels.logic';
import { releasedFields } from '@/features/jobs/job-state.logic';
import { jobsCollection } from '@/features/jobs/job.collection';
import { CLOSED } from '@/features/jobs/job.logic';
import { noticesCollection } from '@/features/notifications/notice.collection';

import { deleteAll, everywhere, forEachInTransaction, matching, refOf, updateAll } from '../database';
import { releaseEverything } from '../hiring/release';

/** Closes a job for good, frees its classes, and erases its text wherever that was copied. Safe to repeat. */
export async function removeJob(jobId: string) {
  const job = refOf(jobsCollection.doc({ jobId }));
  await job.update(CLOSED);
  await deleteAll(matching(coverAsksCollection, { jobId }));
  await deleteAll(matching(coverRequestsCollection, { jobId }));
  await updateAll(matching(applicationsCollection, { jobId }), { offer: [] });
  // Before the title goes, so that the push can say which job it was.
  await releaseEverything({ jobId }, 'studio');

  const title = REMOVED_TITLE;
  await job.update({
    title,
    description: '',
    payText: '',
    rate: null,
    cells: [],
    titleCells: [],
    ...releasedFields([]),
  });
  // Past classes keep their rate, which statements need.
  await forEachInTransaction(matching(bookingsCollection, { jobId }), (transaction, booking) => {
    const pay = agreedPaySchema.parse(booking.get('pay')).map((part) => ({ ...part, payText: '' }));
    transaction.update(booking.ref, { jobTitle: title, pay });
  });
  await updateAll(everywhere(noticesCollection).where('jobId', '==', jobId), {
    jobTitle: title,
    changes: FieldValue.delete(),
    payText: FieldValue.delete(),
    site: FieldValue.delete(),
  });
}
