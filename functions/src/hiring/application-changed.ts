import type { DocumentData } from 'firebase-admin/firestore';

import { STUDIO_STAGES } from '@/features/hiring/application.logic';

import { activeUser } from '../calls';
import { db, inTransaction, matching } from '../database';
import { notify, wasNotified } from '../notifications/notify';
import { canContact } from '../safety/blocked';

/** What the instructor did, if this change was hers. Only her own writes move `offeredAt`. */
function instructorAction(before?: DocumentData, after?: DocumentData) {
  if (!after) return null;
  if (!before) return 'applied';
  if (after.stage === 'withdrawn' && before.stage !== 'withdrawn') return 'withdrawn';
  return after.offeredAt.isEqual(before.offeredAt) ? null : 'offerChanged';
}

const recountStages = (jobId: string) =>
  inTransaction(async (transaction) => {
    const job = await transaction.get(db.doc(`jobs/${jobId}`));
    const counts = await Promise.all(
      STUDIO_STAGES.map(async (stage) => [
        stage,
        (await transaction.get(matching('applications', { jobId, stage }).count())).data().count,
      ]),
    );
    if (job.exists) transaction.update(job.ref, { counts: Object.fromEntries(counts) });
  });

export async function followApplication(
  before: DocumentData | undefined,
  after: DocumentData | undefined,
  eventId: string,
) {
  const { jobId, studioId, instructorId } = after ?? before ?? {};
  const kind = instructorAction(before, after);
  if (kind) {
    await inTransaction(async (transaction, reader) => {
      const id = `${kind}_${eventId}`;
      const [repeated, reachable, instructor, [job]] = await Promise.all([
        wasNotified(transaction, studioId, id),
        canContact(reader, studioId, instructorId),
        activeUser(reader, instructorId),
        reader.get([`jobs/${jobId}`]),
      ]);
      if (kind === 'applied' && instructor)
        transaction.set(db.doc(`resumes/${instructorId}/viewers/${studioId}`), {});
      if (job && reachable && !repeated)
        notify(transaction, studioId, { id: jobId, title: String(job.title) }, { id, kind });
    });
  }
  if (before?.stage !== after?.stage) await recountStages(jobId);
}
