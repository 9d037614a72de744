import { z } from 'zod';

import type { ClassSet } from '@/engine/classes';
import { classSetSchema } from '@/features/jobs/class-set.logic';
import type { ResumeSummary } from '@/features/profiles/resume.logic';
import { defineCall } from '@/services/call.logic';
import { PAGE_SIZE } from '@/services/query.logic';
import { dateSchema } from '@/utils/date-schemas';
import { idSchema } from '@/utils/ids';

import { STUDIO_STAGES } from './application.collection';

export const MAX_FREE_INSTRUCTORS = 100;

/** `free` is null when she has set no hours, or the job has no open class to count. */
export type FreeInstructor = ResumeSummary & { free: number | null; isRegular: boolean };

const applicant = z.object({ jobId: idSchema, instructorId: idSchema });

export const moveStageCall = defineCall(
  'moveStage',
  applicant.extend({ stage: z.enum(STUDIO_STAGES).exclude(['hired']) }),
)<void>();

export const hireCall = defineCall('hire', applicant.extend({ classes: classSetSchema }))<
  { outcome: 'hired' | 'unchanged' } | { outcome: 'impossible'; possible: ClassSet }
>();

export const reviewOffersCall = defineCall(
  'reviewOffers',
  z.object({ jobId: idSchema, instructorIds: z.array(idSchema).max(PAGE_SIZE) }),
)<Record<string, ClassSet>>();

/** With a date, these two are about that day's classes alone. */
export const inviteCall = defineCall('invite', applicant.extend({ date: dateSchema.nullish() }))<void>();

export const whoIsFreeCall = defineCall(
  'whoIsFree',
  z.object({ jobId: idSchema, date: dateSchema.nullish() }),
)<{
  total: number;
  instructors: FreeInstructor[];
}>();
