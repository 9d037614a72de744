import type { Application, StudioStage } from '@/features/applications/application.logic';
import type { ClassSet } from '@/features/timetable/classes.logic';
import { callServer } from '@/services/server-calls';

import { hireCall, inviteCall, moveStageCall } from './hiring.logic';

export const moveStage = ({ jobId, instructorId }: Application, stage: Exclude<StudioStage, 'hired'>) =>
  callServer(moveStageCall, { jobId, instructorId, stage });

export const hireFor = ({ jobId, instructorId }: Application, classes: ClassSet) =>
  callServer(hireCall, { jobId, instructorId, classes });

export const inviteTo = (jobId: string, instructorId: string) =>
  callServer(inviteCall, { jobId, instructorId });
