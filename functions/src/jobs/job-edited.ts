import { subtract } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { predatesMove } from '@/features/hiring/application.logic';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { awaitsRateAgreement, isInvolved } from '@/features/hiring/standing.logic';
import { hasChanges, type JobChanges } from '@/features/jobs/job-changes.logic';
import { jobsCollection } from '@/features/jobs/job.collection';

import { forEachInTransaction, matching } from '../database';
import { parseSnapshot, readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';

/** Drops the classes that a job no longer has from each offer, and tells applicants what changed. Safe to repeat. */
export const announceEdit = (jobId: string, changes: JobChanges, eventId: string) =>
  forEachInTransaction(
    matching(applicationsCollection, { jobId }).select(),
    async (transaction, snapshot) => {
      const application = parseSnapshot(applicationsCollection, snapshot);
      const [job] = await readMany(readerOf(transaction), [jobsCollection.doc({ jobId })]);
      if (!application || !job) return;
      const kept = predatesMove(application, job) ? [] : classSetOf(job);
      const dropped = subtract(upcoming(application.offer, job.zone, Date.now()), kept);
      if (dropped.length === 0 && !hasChanges(changes)) return;

      const offerLapsed = Boolean(changes.rate) && awaitsRateAgreement(application, job, Date.now());
      const id = `changed_${eventId}`;
      const contact = await openContact(transaction, job.studioId, application.instructorId);
      if (job.status === 'open' && isInvolved(application) && !(await contact.hasNotified(id)))
        contact.notify({
          ...aboutJob(job),
          id,
          kind: 'jobChanged',
          classes: dropped,
          changes,
          offerLapsed,
          stage: application.stage,
        });
      if (dropped.length > 0)
        transaction.update(snapshot.ref, { offer: subtract(application.offer, dropped) });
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
