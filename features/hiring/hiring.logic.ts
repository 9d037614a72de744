import { z } from 'zod';

import { type Application, STUDIO_STAGES } from '@/features/applications/application.logic';
import { stillPossible, type Waivers } from '@/features/applications/offer.logic';
import type { Diary } from '@/features/availability/diary.logic';
import { addDays, OPEN_START } from '@/features/dates/days.logic';
import { memo } from '@/features/dates/memo.logic';
import { openClassSet, type Opening } from '@/features/jobs/job-classes.logic';
import type { ResumeSummary } from '@/features/resumes/resume.logic';
import { intersect, keepClasses } from '@/features/timetable/class-sets.logic';
import { classesIn, type ClassSet, classSetSchema, crowds } from '@/features/timetable/classes.logic';
import { idSchema } from '@/features/validation/rules.logic';
import { defineCall } from '@/services/call.logic';
import { PAGE_SIZE } from '@/services/query.logic';

export const MAX_FREE_INSTRUCTORS = 100;

/** A clock change can push one of a job's classes onto the next. She cannot teach both, so the later goes. */
function withoutOverlaps(set: ClassSet, zone: string) {
  const upTo = memo((date: string) => classesIn(set, zone, { from: addDays(date, -1), to: date }));
  return keepClasses(set, zone, OPEN_START, (time) =>
    upTo(time.date).every((other) => !crowds(other, time) || other.date + other.at >= time.date + time.at),
  );
}

export function bookableClasses(
  job: Opening,
  application: Application,
  diary: Diary,
  waivers: Waivers,
  now: number,
): ClassSet {
  if (application.offerLapsed || application.stage === 'withdrawn') return [];
  const offeredAndOpen = intersect(application.offer, openClassSet(job, now));
  return withoutOverlaps(stillPossible(offeredAndOpen, job, diary, waivers), job.zone);
}

/** `free` is null when she has set no hours, or the job has no open class to count. */
export type FreeInstructor = ResumeSummary & { free: number | null };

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

export const inviteCall = defineCall('invite', applicant)<void>();

export const whoIsFreeCall = defineCall('whoIsFree', z.object({ jobId: idSchema }))<{
  total: number;
  instructors: FreeInstructor[];
}>();
