import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { readableClassesSchema } from '@/features/jobs/class-set.logic';
import { jobsCollection } from '@/features/jobs/job.collection';
import { Refusal } from '@/services/failure.logic';
import { zoneSchema } from '@/utils/date-schemas';

import { parseOrSkip, readerOf } from '../reading';
import { openContact } from '../safety/contact';

export type ApplicantIds = { jobId: string; instructorId: string };

// Freeing a class is never refused, so these take what it needs from documents in any state.
const zoneOrUtc = zoneSchema.catch('UTC');
const jobEssentials = z.object({
  title: z.string().catch(''),
  zone: zoneOrUtc,
  taken: readableClassesSchema,
});
const bookingEssentials = z.object({ classes: readableClassesSchema });

/** One instructor and one job. `job` and `application` are null when missing or unreadable. */
export async function readApplicant(transaction: Transaction, { jobId, instructorId }: ApplicantIds) {
  const ids = { jobId, instructorId };
  const [jobRow, applicationRow, bookingRow] = await readerOf(transaction).get([
    jobsCollection.doc(ids),
    applicationsCollection.doc(ids),
    bookingsCollection.doc(ids),
  ]);
  const link = bookingRow ?? applicationRow;
  if (!link) return null;

  const { title, zone, taken } = jobEssentials.parse(jobRow ?? link);
  return {
    ...ids,
    studioId: String(link.studioId),
    jobTitle: title,
    zone,
    taken: jobRow ? taken : null,
    booked: bookingEssentials.parse(bookingRow ?? {}).classes,
    job: parseOrSkip(jobsCollection.reader, jobRow),
    application: parseOrSkip(applicationsCollection.reader, applicationRow),
  };
}

export type Applicant = NonNullable<Awaited<ReturnType<typeof readApplicant>>>;

/** An applicant whom this studio may hire or move, and its door to her. */
export async function openApplicant(transaction: Transaction, ids: ApplicantIds, studioId: string) {
  const [applicant, contact] = await Promise.all([
    readApplicant(transaction, ids),
    openContact(transaction, studioId, ids.instructorId),
  ]);
  contact.requireOpen();
  if (applicant?.studioId !== studioId) throw new Refusal('denied');

  const { application } = applicant;
  if (!application) throw new Refusal('unreadable');
  if (application.stage === 'withdrawn') throw new Refusal('withdrawn');
  return { applicant, application, contact };
}
