import { isSubset, subtract } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { isPending } from '@/engine/offers';
import { isCovered } from '@/engine/openings';
import { classSetOf } from '@/engine/timetable';
import { applicationSchema } from '@/features/hiring/application.logic';
import { editJobCall, storedJobFields } from '@/features/jobs/job.logic';
import { Refusal } from '@/services/failure.logic';
import { samePoint } from '@/utils/geo';

import { handler } from '../calls';
import { db, inTransaction, matching, parseSnapshot } from '../database';
import { notify } from '../notifications/notify';
import { ownOpenJob } from './own-job';

export const editJob = handler(editJobCall, ['studio'], ({ jobId, job: form }, caller) =>
  inTransaction(async (transaction, reader) => {
    const now = Date.now();
    const job = await ownOpenJob(reader, jobId, caller.id);
    const [applications, bookings] = await Promise.all([
      transaction.get(matching('applications', { jobId })),
      transaction.get(matching('bookings', { jobId })),
    ]);
    const fields = storedJobFields(form);
    const edited = { ...job, ...fields };

    // A class at another place is another class.
    const unmoved = samePoint(job, edited) && job.zone === edited.zone ? classSetOf(edited) : [];
    if (!isSubset(upcoming(job.taken, job.zone, now), unmoved)) throw new Refusal('releaseFirst');

    transaction.update(db.doc(`jobs/${jobId}`), { ...fields, listed: !isCovered(edited, now) });
    if (edited.title !== job.title)
      for (const { ref } of bookings.docs) transaction.update(ref, { jobTitle: edited.title });

    for (const snapshot of applications.docs) {
      const application = parseSnapshot(applicationSchema, snapshot);
      const dropped = subtract(upcoming(application?.offer ?? [], job.zone, now), unmoved);
      if (!application || dropped.length === 0) continue;
      transaction.update(snapshot.ref, { offer: subtract(application.offer, dropped) });
      if (isPending(application) || application.stage === 'hired') {
        notify(transaction, application.instructorId, edited, { kind: 'timetable', classes: dropped });
      }
    }
  }),
);
