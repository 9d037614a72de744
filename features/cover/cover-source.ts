import type { ClassSet } from '@/engine/classes';
import type { AcceptedConflicts } from '@/engine/offers';
import type { Job } from '@/features/jobs/job.collection';
import { text } from '@/localization';
import { newDocumentId } from '@/services/documents';
import { askServer, callServer } from '@/services/server-calls';

import {
  cancelCoverCall,
  countRegularsCall,
  declineCoverCall,
  requestCoverCall,
  setCoverAudienceCall,
  takeCoverCall,
  type CoverTarget,
} from './cover.logic';

export const newRequestId = newDocumentId;

export const requestCover = (requestId: string, target: CoverTarget, note: string) =>
  callServer(requestCoverCall, { requestId, target, note, language: text.language });

export const countRegulars = (target: CoverTarget) => askServer(countRegularsCall, target);

export const takeCover = (
  requestId: string,
  job: Job,
  classes: ClassSet,
  acceptedConflicts: AcceptedConflicts,
) => callServer(takeCoverCall, { requestId, classes, rate: job.rate, acceptedConflicts });

export const declineCover = (requestId: string) => callServer(declineCoverCall, { requestId });

export const setCoverAudience = (requestId: string, audience: 'everyone' | 'regulars') =>
  callServer(setCoverAudienceCall, { requestId, audience });

export const cancelCover = (requestId: string) => callServer(cancelCoverCall, { requestId });
