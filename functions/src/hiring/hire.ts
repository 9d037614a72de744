import { isSubset, normalize } from '@/engine/class-sets';
import { hireCall } from '@/features/hiring/hiring.logic';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { Refusal } from '@/services/failure.logic';

import { transactionHandler } from '../calls';
import { readerOf, readMany } from '../reading';
import { aboutJob } from '../safety/contact';
import { mustConfirmOffer, openApplicant } from './applicant';
import { readBookable } from './bookable';
import { addToBooking } from './bookings';

/** Books exactly the confirmed classes, or changes nothing. The transaction covers the job and her bookings. */
export const hire = transactionHandler(hireCall, ['studio'], async (input, caller, transaction) => {
  const reader = readerOf(transaction);
  const [{ applicant, application, contact }, [resume]] = await Promise.all([
    openApplicant(transaction, input, caller.id),
    readMany(reader, [resumesCollection.doc({ userId: input.instructorId })]),
  ]);
  const { job, jobId, booked } = applicant;
  if (!job) throw new Refusal('unreadable');

  const classes = normalize(input.classes);
  const alreadyHired = application.stage === 'hired';
  if (alreadyHired && isSubset(classes, booked)) return { outcome: 'unchanged' as const };

  if (classes.length > 0) {
    const possible = await readBookable(reader, job, application);
    if (!isSubset(classes, possible)) return { outcome: 'impossible' as const, possible };
    addToBooking(transaction, { ...applicant, job }, classes, resume?.displayName ?? '');
  }

  if (!alreadyHired) contact.setStage(jobId, 'hired');
  contact.notify({
    ...aboutJob(job),
    kind: alreadyHired ? 'booked' : 'stage',
    stage: 'hired',
    classes,
    rate: job.rate,
    offerLapsed: mustConfirmOffer(applicant, 'hired'),
  });
  return { outcome: 'hired' as const };
});
