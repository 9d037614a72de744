import type { Transaction } from 'firebase-admin/firestore';

import { subtract } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { applicationsCollection, invitationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { isPending } from '@/features/hiring/standing.logic';
import { jobStateOf, type JobState } from '@/features/jobs/job-state.logic';
import { jobsCollection } from '@/features/jobs/job.collection';

import { forEachMatch, inTransaction, matching, updateAll } from '../database';
import type { ApplicantIds } from '../hiring/applicant';
import { readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';

const NOTICE_KINDS = { filled: 'jobFilled', ended: 'jobEnded', closed: 'jobClosed' } as const;

export const unlistedNoticeId = (state: JobState, jobId: string) => `${state}_${jobId}`;

/** Works from what is stored now, since a release may have opened the job again. */
async function tellOne(transaction: Transaction, ids: ApplicantIds) {
  const now = Date.now();
  const reader = readerOf(transaction);
  const [[job], [application], [booking]] = await Promise.all([
    readMany(reader, [jobsCollection.doc(ids)]),
    readMany(reader, [applicationsCollection.doc(ids)]),
    readMany(reader, [bookingsCollection.doc(ids)]),
  ]);
  const state = job && jobStateOf(job, now);
  if (!job || !state || state === 'open' || state === 'draft') return;

  const classes = subtract(upcoming(application?.offer ?? [], job.zone, now), booking?.classes ?? []);
  const losesOffer = state === 'closed' && application?.stage === 'hired' && classes.length > 0;
  if (application && !isPending(application) && !losesOffer) return;

  const id = unlistedNoticeId(state, job.id);
  const contact = await openContact(transaction, job.studioId, ids.instructorId);
  if (!(await contact.hasNotified(id)))
    contact.notify({ ...aboutJob(job), id, kind: NOTICE_KINDS[state], classes });
}

/** Tells those who are waiting on a job that it takes no more applications. Safe to repeat. */
export async function announceUnlisted(jobId: string) {
  for (const collection of [applicationsCollection, invitationsCollection]) {
    await forEachMatch(matching(collection, { jobId }).select('instructorId'), (link) =>
      inTransaction((transaction) => tellOne(transaction, { jobId, instructorId: link.get('instructorId') })),
    );
  }
}

export async function retireJob(jobId: string) {
  for (const collection of [applicationsCollection, invitationsCollection]) {
    await updateAll(matching(collection, { jobId, jobOpen: true }), { jobOpen: false });
  }
}
