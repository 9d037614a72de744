import { coverAsksCollection } from '@/features/cover/cover.collection';
import { openRequestsQuery } from '@/features/cover/cover.logic';
import { jobsCollection } from '@/features/jobs/job.collection';
import { isOpen } from '@/features/jobs/job.logic';
import { regularsCollection } from '@/features/regulars/regular.collection';
import type { RegularIds } from '@/features/regulars/regular.logic';

import { askRegulars } from '../cover/ask-regulars';
import { removeAsk } from '../cover/requests';
import { forEachInTransaction, matching } from '../database';
import { readerOf, readList, readMany } from '../reading';
import { syncStudioAccess } from '../safety/studio-access';

/** Works from what is stored now, since adding and removing her can arrive in either order. */
export async function followRegular({ studioId, instructorId }: RegularIds) {
  await syncStudioAccess(studioId, instructorId);

  const ids = { studioId, instructorId };
  await forEachInTransaction(
    matching(coverAsksCollection, { ...ids, live: true }),
    async (transaction, ask) => {
      const [regular] = await readMany(readerOf(transaction), [regularsCollection.doc(ids)]);
      if (regular?.status !== 'regular' && ask.get('state') !== 'gaveUp') await removeAsk(transaction, ask);
    },
  );

  const [regular] = await readMany(readerOf(), [regularsCollection.doc(ids)]);
  if (regular?.status !== 'regular') return;
  for (const request of await readList(readerOf(), openRequestsQuery(studioId))) {
    // One for a closed job has yet to get its own, and then asks her with the others.
    const [job] = await readMany(readerOf(), [jobsCollection.doc(request)]);
    if (job && isOpen(job, Date.now())) await askRegulars(request, job, [regular]);
  }
}
