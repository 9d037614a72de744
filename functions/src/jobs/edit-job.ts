import { applicationSchema, isPending } from '@/features/applications/application.logic';
import { isCovered } from '@/features/jobs/job-classes.logic';
import { editJobCall, storedJobFields } from '@/features/jobs/job.logic';
import { samePoint } from '@/features/places/place.logic';
import { isSubset, subtract } from '@/features/timetable/class-sets.logic';
import { upcoming } from '@/features/timetable/classes.logic';
import { classSetOf } from '@/features/timetable/timetable.logic';
import { Refusal } from '@/services/failure.logic';

import { answer } from '../calls';
import { atomically, db, matching, parseSnapshot } from '../database';
import { notify } from '../notifications/notify';
import { ownOpenJob } from './own-job';

export const editJob = answer(editJobCall, ['studio'], ({ jobId, job: form }, caller) =>
  atomically(async (transaction, reader) => {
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
