import { intersect } from '@/engine/class-sets';
import { coverAsksCollection } from '@/features/cover/cover.collection';
import { isInvolved } from '@/features/hiring/standing.logic';

import { forEachInTransaction, matching } from '../database';
import { readApplicant, type ApplicantIds } from '../hiring/applicant';
import { parseSnapshot } from '../reading';
import { updateRequest } from './requests';

/** A yes that waited for the studio stops holding up its request once it is booked, declined or withdrawn. */
export const followOffer = ({ jobId, instructorId }: ApplicantIds) =>
  forEachInTransaction(
    matching(coverAsksCollection, { jobId, instructorId, state: 'offered', live: true }),
    async (transaction, snapshot) => {
      const ask = parseSnapshot(coverAsksCollection, snapshot);
      const applicant = await readApplicant(transaction, { jobId, instructorId });
      if (ask?.state !== 'offered' || !applicant?.application) return;

      const { application, booked } = applicant;
      const isBooked = intersect(booked, ask.classes).length > 0;
      const stands = isInvolved(application) && intersect(application.offer, ask.classes).length > 0;
      if (stands && !isBooked) return;
      transaction.update(snapshot.ref, { state: isBooked ? 'booked' : 'dropped' });
      updateRequest(transaction, { id: ask.requestId });
    },
  );
