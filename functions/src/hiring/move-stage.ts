import { moveStageCall } from '@/features/hiring/hiring.logic';

import { transactionHandler } from '../calls';
import { mustConfirmOffer, openApplicant, sentBy } from './applicant';
import { removeFromBooking } from './bookings';

export const moveStage = transactionHandler(
  moveStageCall,
  ['studio'],
  async ({ stage, ...ids }, caller, transaction) => {
    const { applicant, application, contact } = await openApplicant(transaction, ids, caller.id);
    if (application.stage === stage) return;

    const { jobId, booked } = applicant;
    const freed = removeFromBooking(transaction, applicant, booked);
    contact.setStage(jobId, stage);
    contact.notify({
      ...sentBy('studio', applicant),
      kind: 'stage',
      stage,
      classes: freed,
      offerLapsed: mustConfirmOffer(applicant, stage),
    });
  },
);
