import { DAY } from '@/features/dates/days.logic';
import { inviteCall } from '@/features/hiring/hiring.logic';
import { pairId } from '@/features/validation/rules.logic';
import { Refusal } from '@/services/failure.logic';

import { spendAllowance } from '../account/allowance';
import { answer } from '../calls';
import { atomically, db, serverTime } from '../database';
import { ownOpenJob } from '../jobs/own-job';
import { notify } from '../notifications/notify';
import { canDeal } from '../safety/blocked';

const ALLOWANCE = { name: 'invitations', uses: 300, period: DAY };

export const invite = answer(inviteCall, ['studio'], ({ jobId, instructorId }, caller) =>
  atomically(async (transaction, reader) => {
    const id = pairId(jobId, instructorId);
    const [job, allowed, [invitation, application, resume, viewer]] = await Promise.all([
      ownOpenJob(reader, jobId, caller.id),
      canDeal(reader, caller.id, instructorId),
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
    if (!(await spendAllowance(transaction, caller.id, ALLOWANCE))) throw new Refusal('tooOften');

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
