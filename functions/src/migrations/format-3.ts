import { subtract } from '@/engine/class-sets';
import { withClasses } from '@/features/hiring/agreed-pay.logic';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { sitePlaceOf } from '@/features/profiles/site.logic';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { studioCells } from '@/features/profiles/studio.logic';
import { samePoint } from '@/utils/geo';

import { forEachInTransaction, matching } from '../database';
import { parseSnapshot, readerOf, readMany } from '../reading';

/** A studio's one place becomes its first site. */
const storeSites = () =>
  forEachInTransaction(matching(studiosCollection), (transaction, snapshot) => {
    const studio = parseSnapshot(studiosCollection, snapshot);
    if (studio && !snapshot.get('sites'))
      transaction.update(snapshot.ref, { sites: studio.sites, cells: studioCells(studio) });
  });

/** A job that was posted anywhere else keeps its own place, at no site. */
const linkJobsToSites = () =>
  forEachInTransaction(matching(jobsCollection), async (transaction, snapshot) => {
    const job = parseSnapshot(jobsCollection, snapshot);
    if (!job || job.siteId) return;
    const [studio] = await readMany(readerOf(transaction), [studiosCollection.doc({ userId: job.studioId })]);
    const site = studio?.sites.find(({ place }) => samePoint(place, job));
    if (site)
      transaction.update(snapshot.ref, { siteId: site.id, siteName: site.name, address: site.address });
  });

/** A booking gets its job's site, and keeps the pay text that the job has now. No rate is read out of that text. */
const completeBookings = () =>
  forEachInTransaction(matching(bookingsCollection), async (transaction, snapshot) => {
    const booking = parseSnapshot(bookingsCollection, snapshot);
    const [job] = booking ? await readMany(readerOf(transaction), [jobsCollection.doc(booking)]) : [];
    if (!booking || !job) return;

    const unpriced = subtract(
      booking.classes,
      booking.pay.flatMap(({ classes }) => classes),
    );
    if (unpriced.length > 0)
      transaction.update(snapshot.ref, {
        pay: withClasses(booking.pay, { rate: null, payText: job.payText }, unpriced),
      });
    if (!booking.city && samePoint(booking, job)) transaction.update(snapshot.ref, sitePlaceOf(job));
  });

export async function migrateToFormat3() {
  await storeSites();
  await linkJobsToSites();
  await completeBookings();
}
