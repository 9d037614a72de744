import { subtract } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { isPending } from '@/engine/offers';
import { classSetOf } from '@/engine/timetable';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { predatesMove } from '@/features/hiring/application.logic';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';

import { forEachInTransaction, matching } from '../database';
import { parseSnapshot, readerOf, readMany } from '../reading';
import { openContact } from '../safety/contact';

/** Drops the classes that a job no longer has from each offer, and tells the applicant. Safe to repeat. */
export const trimOffers = (jobId: string) =>
  forEachInTransaction(
    matching(applicationsCollection, { jobId }).select(),
    async (transaction, snapshot) => {
      const application = parseSnapshot(applicationsCollection, snapshot);
      const [job] = await readMany(readerOf(transaction), [jobsCollection.doc({ jobId })]);
      if (!application || !job) return;

      const kept = predatesMove(application, job) ? [] : classSetOf(job);
      const dropped = subtract(upcoming(application.offer, job.zone, Date.now()), kept);
      if (dropped.length === 0) return;

      const contact = await openContact(transaction, job.studioId, application.instructorId);
      transaction.update(snapshot.ref, { offer: subtract(application.offer, dropped) });
      if (isPending(application) || application.stage === 'hired')
        contact.notify({ kind: 'timetable', jobId, jobTitle: job.title, classes: dropped });
    },
  );

export const copyTitleToBookings = (jobId: string) =>
  forEachInTransaction(matching(bookingsCollection, { jobId }).select(), async (transaction, booking) => {
    const [[job], contact] = await Promise.all([
      readMany(readerOf(transaction), [jobsCollection.doc({ jobId })]),
      openContact(transaction, booking.get('studioId'), booking.get('instructorId')),
    ]);
    if (job && contact.isOpen) transaction.update(booking.ref, { jobTitle: job.title });
  });
