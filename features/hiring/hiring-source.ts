import DataLoader from 'dataloader';

import { isSubset } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { failureReason } from '@/services/failure.logic';
import { PAGE_SIZE } from '@/services/query.logic';
import { askServer, callServer } from '@/services/server-calls';
import { isConfirmed } from '@/services/writes';
import { memo } from '@/utils/memo';

import { applicationsCollection, type Application, type StudioStage } from './application.collection';
import { bookingsCollection } from './booking.collection';
import { hireCall, inviteCall, moveStageCall, reviewOffersCall } from './hiring.logic';

export const moveStage = ({ jobId, instructorId }: Application, stage: Exclude<StudioStage, 'hired'>) =>
  callServer(moveStageCall, { jobId, instructorId, stage });

export async function hireFor({ jobId, instructorId }: Application, classes: ClassSet) {
  const ids = { jobId, instructorId };
  try {
    return await callServer(hireCall, { ...ids, classes });
  } catch (error) {
    if (failureReason(error) !== 'unconfirmed') throw error;
    const hired = await (classes.length > 0
      ? isConfirmed({
          document: bookingsCollection.doc(ids),
          isDone: (booking) => isSubset(classes, booking?.classes ?? []),
        })
      : isConfirmed({
          document: applicationsCollection.doc(ids),
          isDone: (stored) => stored?.stage === 'hired',
        }));
    if (!hired) throw error;
    return { outcome: 'hired' as const };
  }
}

export const inviteTo = (jobId: string, instructorId: string, date: string | null) =>
  callServer(inviteCall, { jobId, instructorId, date });

const offerReviewsOf = memo(
  (jobId: string) =>
    new DataLoader(
      async (ids: readonly string[]) => {
        const possible = await askServer(reviewOffersCall, { jobId, instructorIds: [...new Set(ids)] });
        return ids.map((id) => possible[id] ?? []);
      },
      { cache: false, maxBatchSize: PAGE_SIZE },
    ),
);

/** Applicants that are asked about together share one call. */
export const reviewOffer = ({ jobId, instructorId }: Application) => offerReviewsOf(jobId).load(instructorId);
