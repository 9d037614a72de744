import { within } from '@/engine/classes';
import { openClassSet } from '@/engine/openings';
import { applicationsCollection, invitationsCollection } from '@/features/hiring/application.collection';
import { inviteCall } from '@/features/hiring/hiring.logic';
import { refusalToApply } from '@/features/jobs/job-state.logic';
import { resumesCollection, viewersCollection } from '@/features/profiles/resume.collection';
import { Refusal } from '@/services/failure.logic';
import { DAY } from '@/utils/dates';

import { transactionHandler } from '../calls';
import { refOf, serverTime } from '../database';
import { ownJob } from '../jobs/own-job';
import { consumeRateLimit } from '../rate-limits';
import { readerOf } from '../reading';
import { aboutJob, openContact } from '../safety/contact';

const RATE_LIMIT = { name: 'invitations', uses: 300, period: DAY };

export const invite = transactionHandler(
  inviteCall,
  ['studio'],
  async ({ jobId, instructorId, date }, caller, transaction) => {
    const ids = { jobId, instructorId, studioId: caller.id };
    const reader = readerOf(transaction);
    const [job, contact, [invitation, application, resume, viewer]] = await Promise.all([
      ownJob(reader, jobId, caller.id),
      openContact(transaction, caller.id, instructorId),
      reader.get([
        invitationsCollection.doc(ids),
        applicationsCollection.doc(ids),
        resumesCollection.doc({ userId: instructorId }),
        viewersCollection.doc(ids),
      ]),
    ]);

    contact.requireOpen();
    if (resume?.status !== 'published' || !(resume.visible || viewer)) throw new Refusal('personUnavailable');
    if (invitation) return;
    const refusal = refusalToApply(job, Date.now());
    if (refusal) throw new Refusal(refusal);
    if (application) throw new Refusal('sheApplied');
    if (!(await consumeRateLimit(transaction, caller.id, RATE_LIMIT))) throw new Refusal('tooOften');

    transaction.create(refOf(invitationsCollection.doc(ids)), {
      ...ids,
      jobOpen: true,
      createdAt: serverTime,
    });
    const open = openClassSet(job, Date.now());
    contact.notify({
      ...aboutJob(job),
      kind: 'invited',
      rate: job.rate,
      classes: date ? within(open, { from: date, to: date }) : open,
    });
  },
);
