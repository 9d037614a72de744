import { inviteCall } from '@/features/hiring/hiring.logic';
import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';
import { pairId } from '@/utils/ids';

import { handler } from '../calls';
import { db, inTransaction, serverTime } from '../database';
import { ownOpenJob } from '../jobs/own-job';
import { notify } from '../notifications/notify';
import { consumeRateLimit } from '../rate-limits';
import { canContact } from '../safety/blocked';

const RATE_LIMIT = { name: 'invitations', uses: 300, period: DAY };

export const invite = handler(inviteCall, ['studio'], ({ jobId, instructorId }, caller) =>
  inTransaction(async (transaction, reader) => {
    const id = pairId(jobId, instructorId);
    const [job, allowed, [invitation, application, resume, viewer]] = await Promise.all([
      ownOpenJob(reader, jobId, caller.id),
      canContact(reader, caller.id, instructorId),
      reader.get([
        `invitations/${id}`,
        `applications/${id}`,
        `resumes/${instructorId}`,
        `resumes/${instructorId}/viewers/${caller.id}`,
      ]),
    ]);
    if (!allowed || resume?.status !== 'published' || !(resume.visible || viewer))
      throw new Refusal('personUnavailable');
    if (invitation) return;
    if (application) throw new Refusal('sheApplied');
    if (!(await consumeRateLimit(transaction, caller.id, RATE_LIMIT))) throw new Refusal('tooOften');

    transaction.create(db.doc(`invitations/${id}`), {
      jobId,
      studioId: caller.id,
      instructorId,
      jobOpen: true,
      createdAt: serverTime,
    });
    notify(transaction, instructorId, job, { kind: 'invited' });
  }),
);
