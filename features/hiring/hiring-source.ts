import DataLoader from 'dataloader';

import type { ClassSet } from '@/engine/classes';
import { PAGE_SIZE } from '@/services/query.logic';
import { callServer } from '@/services/server-calls';
import { memo } from '@/utils/memo';

import type { Application, StudioStage } from './application.logic';
import { hireCall, inviteCall, moveStageCall, reviewOffersCall } from './hiring.logic';

export const moveStage = ({ jobId, instructorId }: Application, stage: Exclude<StudioStage, 'hired'>) =>
  callServer(moveStageCall, { jobId, instructorId, stage });

export const hireFor = ({ jobId, instructorId }: Application, classes: ClassSet) =>
  callServer(hireCall, { jobId, instructorId, classes });

export const inviteTo = (jobId: string, instructorId: string) =>
  callServer(inviteCall, { jobId, instructorId });

const offerReviewsOf = memo(
  (jobId: string) =>
    new DataLoader(
      async (ids: readonly string[]) => {
        const possible = await callServer(reviewOffersCall, { jobId, instructorIds: [...new Set(ids)] });
        return ids.map((id) => possible[id] ?? []);
      },
      { cache: false, maxBatchSize: PAGE_SIZE },
    ),
);

/** Applicants that are asked about together share one call. */
export const reviewOffer = ({ jobId, instructorId }: Application) => offerReviewsOf(jobId).load(instructorId);
