import { isSubset, normalize, union } from '@/engine/class-sets';
import { hireCall } from '@/features/hiring/hiring.logic';
import { resumeSchema } from '@/features/profiles/resume.logic';
import { Refusal } from '@/services/failure.logic';

import { handler } from '../calls';
import { inTransaction, readOne, serverTime } from '../database';
import { notify } from '../notifications/notify';
import { canContact } from '../safety/blocked';
import { readBookable } from './bookable';
import { ownCandidacy, setBooked } from './candidacy';

/** Books exactly the confirmed classes, or changes nothing. The transaction covers the job and her bookings. */
export const hire = handler(hireCall, ['studio'], (input, caller) =>
  inTransaction(async (transaction, reader) => {
    const [candidacy, allowed, resume] = await Promise.all([
      ownCandidacy(reader, input, caller.id),
      canContact(reader, caller.id, input.instructorId),
      readOne(reader, `resumes/${input.instructorId}`, resumeSchema),
    ]);
    const { job, application, booked, applicationRef } = candidacy;
    if (application.stage === 'withdrawn') throw new Refusal('withdrawn');
    if (!allowed) throw new Refusal('personUnavailable');

    const classes = normalize(input.classes);
    const alreadyHired = application.stage === 'hired';
    if (alreadyHired && isSubset(classes, booked)) return { outcome: 'unchanged' as const };

    if (classes.length > 0) {
      const possible = await readBookable(reader, job, application);
      if (!isSubset(classes, possible)) return { outcome: 'impossible' as const, possible };
      setBooked(transaction, candidacy, union(booked, classes), {
        instructorName: resume?.displayName ?? '',
      });
    }
    if (!alreadyHired) transaction.update(applicationRef, { stage: 'hired', stageChangedAt: serverTime });
    notify(transaction, input.instructorId, job, {
      kind: alreadyHired ? 'booked' : 'stage',
      stage: 'hired',
      classes,
    });
    return { outcome: 'hired' as const };
  }),
);
