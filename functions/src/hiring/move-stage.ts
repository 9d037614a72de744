import { moveStageCall } from '@/features/hiring/hiring.logic';

import { transactionHandler } from '../calls';
import { openApplicant } from './applicant';
import { removeFromBooking } from './bookings';

export const moveStage = transactionHandler(
  moveStageCall,
  ['studio'],
  async ({ stage, ...ids }, caller, transaction) => {
    const { applicant, application, contact } = await openApplicant(transaction, ids, caller.id);
    if (application.stage === stage) return;

    const { jobId, jobTitle, booked } = applicant;
    const freed = removeFromBooking(transaction, applicant, booked);
    contact.setStage(jobId, stage);
    contact.notify({ kind: 'stage', jobId, jobTitle, stage, classes: freed });
  },
);
