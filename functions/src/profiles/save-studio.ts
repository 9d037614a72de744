import type { Transaction } from 'firebase-admin/firestore';

import { bookingsQuery, isCurrent } from '@/features/hiring/booking.logic';
import { studioJobsQuery } from '@/features/jobs/job-queries.logic';
import { isOpen } from '@/features/jobs/job.logic';
import { sameCity } from '@/features/places/place.logic';
import type { Site } from '@/features/profiles/site.logic';
import {
  arrivalNotesCollection,
  studioFormSchema,
  studiosCollection,
  type StudioForm,
} from '@/features/profiles/studio.collection';
import {
  notesOfSites,
  saveStudioCall,
  storedStudio,
  STUDIO_MERGERS,
  studioFormOf,
} from '@/features/profiles/studio.logic';
import { Refusal } from '@/services/failure.logic';
import { applyEdit } from '@/utils/edits';
import { dateIn } from '@/utils/time-zones';

import { transactionHandler } from '../calls';
import { readForEdit, requireValid } from '../editing';
import { JOB_COUNT_LIMITS } from '../jobs/save-job';
import { readerOf, readList } from '../reading';
import { savePhoto } from './save-photo';

/** A site can be corrected within its city while it is in use, but not removed or taken to another. */
async function requireUnused(transaction: Transaction, studioId: string, sites: Site[]) {
  if (sites.length === 0) return;
  const now = Date.now();
  const reader = readerOf(transaction);
  const [jobs, bookings] = await Promise.all([
    readList(reader, { ...studioJobsQuery(studioId, 'open'), limit: JOB_COUNT_LIMITS.open.max }),
    readList(reader, bookingsQuery('studio', studioId, dateIn('UTC', now))),
  ]);
  const uses = [
    ...jobs.filter((job) => isOpen(job, now)),
    ...bookings.filter((booking) => isCurrent(booking, now)),
  ];
  if (uses.some(({ siteId }) => sites.some(({ id }) => id === siteId))) throw new Refusal('siteInUse');
}

export const saveStudio = transactionHandler(
  saveStudioCall,
  ['studio'],
  async ({ edit, photo }, { id: userId }, transaction) => {
    const [{ raw, stored, preview, save }, notes] = await Promise.all([
      readForEdit(transaction, studiosCollection.doc({ userId })),
      readForEdit(transaction, arrivalNotesCollection.doc({ userId })),
    ]);

    const known = studioFormOf(stored, notes.stored);
    const sites = known.sites.map((site) => ({
      ...site,
      ...raw.sites?.find(({ id }: Site) => id === site.id),
    }));
    const before = { ...known, ...raw, sites };
    const after = applyEdit<StudioForm>(before, edit, STUDIO_MERGERS);
    const fields = storedStudio(userId, after);

    requireValid(studioFormSchema, studioFormOf(preview(fields), notesOfSites(after.sites)));

    const stays = (site: Site) =>
      after.sites.some(({ id, place }) => id === site.id && sameCity(place, site.place));
    await requireUnused(
      transaction,
      userId,
      known.sites.filter((site) => !stays(site)),
    );

    save(fields);
    notes.save(notesOfSites(after.sites));
    savePhoto(transaction, userId, { before: before.logoUrl, after: after.logoUrl }, photo);
  },
);
