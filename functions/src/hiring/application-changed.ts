import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { intersect, sameClasses } from '@/engine/class-sets';
import { openClassSet } from '@/engine/openings';
import { applicationsCollection, STAGES, type Application } from '@/features/hiring/application.collection';
import { classSetSchema } from '@/features/jobs/class-set.logic';
import { jobsCollection } from '@/features/jobs/job.collection';
import type { Notice } from '@/features/notifications/notice.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { MINUTE } from '@/utils/dates';
import { sameValue } from '@/utils/edits';

import { followOffer } from '../cover/follow-offer';
import { inTransaction, matching, refOf } from '../database';
import { parseSnapshot, readerOf, readMany } from '../reading';
import { aboutJob, openContact } from '../safety/contact';
import { syncStudioAccess } from '../safety/studio-access';
import { changed } from '../triggers';
import type { ApplicantIds } from './applicant';

/** However often she changes an offer, the studio gets one notice in this time, which is kept up to date. */
const OFFER_NOTICE_PERIOD = 10 * MINUTE;

/** The notice for what the instructor did, if this change was hers. Its id makes a repeat harmless. */
function noticeOfChange(before: Application | null, after: Application) {
  const named = (kind: Notice['kind'], time: number) => ({
    kind,
    id: `${kind}_${after.id}_${Math.floor(time)}`,
  });
  // The server has told the studio that she booked herself.
  if (after.tookCoverAt !== (before?.tookCoverAt ?? 0)) return null;
  if (!before) return named('applied', after.createdAt);
  if (after.stage === 'withdrawn' && before.stage !== 'withdrawn') return named('withdrawn', after.createdAt);

  const offersAnew =
    after.offeredAt !== before.offeredAt &&
    (before.offerLapsed || !sameValue(before.rate, after.rate) || !sameClasses(before.offer, after.offer));
  return offersAnew ? named('offerChanged', after.offeredAt / OFFER_NOTICE_PERIOD) : null;
}

async function tellStudio(before: Application | null, after: Application) {
  const notice = noticeOfChange(before, after);
  if (!notice) return;
  await inTransaction(async (transaction) => {
    const reader = readerOf(transaction);
    const [contact, [job], [resume], [latest]] = await Promise.all([
      openContact(transaction, after.instructorId, after.studioId),
      readMany(reader, [jobsCollection.doc(after)]),
      readMany(reader, [resumesCollection.doc({ userId: after.instructorId })]),
      readMany(reader, [applicationsCollection.doc(after)]),
    ]);
    if (!job || !latest || (notice.kind !== 'offerChanged' && (await contact.hasNotified(notice.id)))) return;
    const classes = intersect(latest.offer, openClassSet(job, Date.now()));
    contact.notify({
      ...aboutJob(job),
      ...notice,
      senderName: resume?.displayName ?? '',
      classes,
      rate: notice.kind === 'withdrawn' ? null : latest.rate,
    });
  });
}

/** The rules cannot look inside an offer, so one that the app would never send is emptied here. */
const emptyInvalidOffer = (ids: ApplicantIds) =>
  inTransaction(async (transaction) => {
    const application = await transaction.get(refOf(applicationsCollection.doc(ids)));
    if (hasInvalidOffer(application)) transaction.update(application.ref, { offer: [] });
  });

const hasInvalidOffer = (application: DocumentSnapshot | undefined) =>
  application?.exists && !classSetSchema.safeParse(application.get('offer')).success;

export const recountStages = (jobId: string) =>
  inTransaction(async (transaction) => {
    const job = await transaction.get(refOf(jobsCollection.doc({ jobId })));
    const counts = STAGES.map(async (stage) => {
      const counted = await transaction.get(
        matching(applicationsCollection, { jobId, stage, blocked: false }).count(),
      );
      return [stage, counted.data().count];
    });
    const byStage = Object.fromEntries(await Promise.all(counts));
    if (job.exists) transaction.update(job.ref, { counts: byStage });
  });

export async function followApplication(change: { before?: DocumentSnapshot; after?: DocumentSnapshot }) {
  const before = parseSnapshot(applicationsCollection, change.before);
  const after = parseSnapshot(applicationsCollection, change.after);
  const application = after ?? before;
  if (!application) return;

  const stands = (one: Application | null) => one !== null && one.stage !== 'withdrawn';
  if (stands(before) !== stands(after))
    await syncStudioAccess(application.studioId, application.instructorId);
  if (hasInvalidOffer(change.after)) await emptyInvalidOffer(application);
  if (after) await tellStudio(before, after);
  if (before && changed(change, 'stage', 'offer')) await followOffer(application);
  if (changed(change, 'stage', 'blocked')) await recountStages(application.jobId);
}
