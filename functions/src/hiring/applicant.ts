import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Role } from '@/features/account/account.logic';
import { agreedPaySchema } from '@/features/hiring/agreed-pay.logic';
import { applicationsCollection, type StudioStage } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { standingOf } from '@/features/hiring/standing.logic';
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
  released: readableClassesSchema,
  studioName: z.string().catch(''),
});
const bookingEssentials = z.object({
  classes: readableClassesSchema,
  pay: agreedPaySchema,
  instructorName: z.string().catch(''),
});

/** One instructor and one job. `job` and `application` are null when missing or unreadable. */
export async function readApplicant(transaction: Transaction, { jobId, instructorId }: ApplicantIds) {
  const ids = { jobId, instructorId };
  const [jobRow, applicationRow, bookingRow] = await readerOf(transaction).get([
    jobsCollection.doc(ids),
    applicationsCollection.doc(ids),
    bookingsCollection.doc(ids),
  ]);
  const link = bookingRow ?? applicationRow ?? jobRow;
  if (!link) return null;

  const { title, zone, taken, released, studioName } = jobEssentials.parse(jobRow ?? link);
  const { classes: booked, pay, instructorName } = bookingEssentials.parse(bookingRow ?? {});
  return {
    ...ids,
    studioId: String(link.studioId),
    jobTitle: title,
    zone,
    taken: jobRow ? taken : null,
    released,
    booked,
    pay,
    names: { studio: studioName, instructor: instructorName },
    hasApplied: Boolean(applicationRow),
    job: parseOrSkip(jobsCollection.reader, jobRow),
    application: parseOrSkip(applicationsCollection.reader, applicationRow),
  };
}

export type Applicant = NonNullable<Awaited<ReturnType<typeof readApplicant>>>;

/** What a notice from one side says of that side and the job. */
export const sentBy = (role: Role, { jobId, jobTitle, zone, names }: Applicant) => ({
  jobId,
  jobTitle,
  zone,
  senderName: names[role],
});

/** An applicant whom this studio may hire or move, and its door to her. */
export async function openApplicant(transaction: Transaction, ids: ApplicantIds, studioId: string) {
  const [applicant, contact] = await Promise.all([
    readApplicant(transaction, ids),
    openContact(transaction, studioId, ids.instructorId),
  ]);
  contact.requireOpen();
  if (applicant?.studioId !== studioId || !applicant.hasApplied) throw new Refusal('denied');

  const { application } = applicant;
  if (!application) throw new Refusal('unreadable');
  if (application.stage === 'withdrawn') throw new Refusal('withdrawn');
  return { applicant, application, contact };
}

/** Whether her offer, having lapsed, is all that would keep her from being booked in this stage. */
export function mustConfirmOffer({ application, job }: Applicant, stage: StudioStage) {
  if (!application || !job) return false;
  const facts = { application: { ...application, stage }, job, booking: null, bookable: undefined };
  return standingOf(facts, Date.now()).situation === 'lapsed';
}
