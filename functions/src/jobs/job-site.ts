import { upcoming } from '@/engine/classes';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { fullAddress, isElsewhere } from '@/features/jobs/job-changes.logic';
import { jobsCollection, type JobForm } from '@/features/jobs/job.collection';
import { jobCells } from '@/features/jobs/job.logic';
import { placeOf, sameCity } from '@/features/places/place.logic';
import { placeAtSite, sameSite, sitePlaceOf } from '@/features/profiles/site.logic';
import { studiosCollection, type Studio } from '@/features/profiles/studio.collection';
import { Refusal } from '@/services/failure.logic';
import { sameValue } from '@/utils/edits';

import { forEachInTransaction, matching } from '../database';
import { parseSnapshot, readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';

/** Takes a job's place from the studio's own site, whatever the phone sent. A place at none of them stays as it is. */
export function atStoredSite(form: JobForm, studio: Studio | null): JobForm {
  const places = studio?.sites.map(placeAtSite) ?? [];
  const place = places.find((one) => sameSite(one, form.place));
  if (!place && form.place.siteId) throw new Refusal('siteGone');
  return { ...form, place: place ?? sitePlaceOf(placeOf(form.place)) };
}

/** Carries a site's corrected name, address or position to its jobs. Safe to repeat. */
const copySiteToJobs = (studioId: string, siteId: string) =>
  forEachInTransaction(
    matching(jobsCollection, { studioId, siteId }).select(),
    async (transaction, snapshot) => {
      const job = parseSnapshot(jobsCollection, snapshot);
      const [studio] = await readMany(readerOf(transaction), [studiosCollection.doc({ userId: studioId })]);
      const site = studio?.sites.find(({ id }) => id === job?.siteId);
      if (!job || !site || !sameCity(job, site.place)) return;
      transaction.update(snapshot.ref, {
        ...placeAtSite(site),
        ...jobCells(site.place, job),
      });
    },
  );

export async function followSites(before: Studio | null, after: Studio | null) {
  if (!before || !after) return;
  for (const site of before.sites) {
    const edited = after.sites.find(({ id }) => id === site.id);
    if (edited && !sameValue(placeAtSite(site), placeAtSite(edited))) await copySiteToJobs(after.id, site.id);
  }
}

/** A job cannot move while it has classes booked, so these bookings are at its site. Safe to repeat. */
export const copySiteToBookings = (jobId: string, eventId: string) =>
  forEachInTransaction(matching(bookingsCollection, { jobId }).select(), async (transaction, snapshot) => {
    const booking = parseSnapshot(bookingsCollection, snapshot);
    if (!booking || upcoming(booking.classes, booking.zone, Date.now()).length === 0) return;
    const [[job], contact] = await Promise.all([
      readMany(readerOf(transaction), [jobsCollection.doc({ jobId })]),
      openContact(transaction, booking.studioId, booking.instructorId),
    ]);
    if (!job || !contact.isOpen) return;

    transaction.update(snapshot.ref, sitePlaceOf(job));
    // An open job tells all of its applicants by itself.
    if (job.status !== 'open' && isElsewhere(booking, job))
      contact.notify({
        ...aboutJob(job),
        id: `changed_${eventId}`,
        kind: 'jobChanged',
        changes: { city: fullAddress(job) },
      });
  });
