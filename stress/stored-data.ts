import type { DocumentData, Query } from 'firebase-admin/firestore';

import { availabilityCollection } from '@/features/availability/availability.collection';
import { coverAsksCollection, coverRequestsCollection } from '@/features/cover/cover.collection';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { resumesCollection, viewersCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';
import { blocksCollection } from '@/features/safety/safety.collection';
import { db, everywhere, matching } from '@/functions/src/database';

type Stored = DocumentData & { id: string; parentId?: string; createdMs: number };

/** Everything that the audits examine, as it stood at one instant. */
export const readStoredData = () =>
  db.runTransaction(
    async (transaction) => {
      const all = async (query: Query) =>
        (await transaction.get(query)).docs.map((one): Stored => ({
          ...one.data(),
          id: one.id,
          parentId: one.ref.parent.parent?.id,
          createdMs: one.createTime.toMillis(),
        }));
      const profiles = [resumesCollection, studiosCollection, availabilityCollection];
      return {
        jobs: await all(matching(jobsCollection)),
        applications: await all(matching(applicationsCollection)),
        bookings: await all(matching(bookingsCollection)),
        blocks: await all(matching(blocksCollection)),
        regulars: await all(matching(regularsCollection)),
        asks: await all(matching(coverAsksCollection)),
        requests: await all(matching(coverRequestsCollection)),
        notices: await all(everywhere(noticesCollection).select('kind', 'senderId', 'jobTitle')),
        viewers: await all(everywhere(viewersCollection)),
        profiles: (
          await Promise.all(profiles.map((collection) => all(matching(collection).select())))
        ).flat(),
      };
    },
    { readOnly: true },
  );

export type StoredData = Awaited<ReturnType<typeof readStoredData>>;
