import { workTypeOf } from '@/engine/skills';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { whereEqual } from '@/services/query.logic';
import { DAY } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { forEachInTransaction, forEachMatch, inTransaction, matching, refOf } from '../database';
import { freedFields } from '../hiring/freed';
import { parseSnapshot, readerOf, readList, readMany } from '../reading';

/** The type under which Jobs lists each. */
const deriveListings = () =>
  forEachInTransaction(matching(jobsCollection, { status: 'open' }), (transaction, snapshot) => {
    const job = parseSnapshot(jobsCollection, snapshot);
    if (job) transaction.update(snapshot.ref, { listedAs: workTypeOf(job, Date.now()) });
  });

/** Format 3 knew who gave a class up only through the studio's notice of it. */
const recordWhoGaveUp = () =>
  forEachMatch(
    matching(jobsCollection).where('releasedUntil', '>=', dateIn('UTC', Date.now() - DAY)),
    async (snapshot) => {
      const job = parseSnapshot(jobsCollection, snapshot);
      if (!job) return;
      const query = noticesCollection.query(
        { where: whereEqual({ jobId: job.id }), limit: 10_000 },
        { userId: job.studioId },
      );

      for (const { kind, senderId, classes = [] } of await readList(readerOf(), query)) {
        if (kind !== 'released' || !senderId) continue;
        await inTransaction(async (transaction) => {
          const spec = applicationsCollection.doc({ jobId: job.id, instructorId: senderId });
          const [application] = await readMany(readerOf(transaction), [spec]);
          if (application)
            transaction.update(refOf(spec), freedFields(job, [...application.freed, ...classes], Date.now()));
        });
      }
    },
  );

export async function migrateToFormat4() {
  await deriveListings();
  await recordWhoGaveUp();
}
