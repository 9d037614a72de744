import { z } from 'zod';

import type { ClassSet } from '@/engine/classes';
import { classSetSchema, readableClassesSchema } from '@/features/jobs/class-set.logic';
import { storedRateSchema } from '@/features/pay/rate.logic';
import { defineCollection } from '@/services/collection.logic';
import { idSchema } from '@/utils/ids';
import { knownChoice, publicTextSchema } from '@/utils/schemas';

export const MAX_NOTE_LENGTH = 1000;

/** The stages that a studio moves applicants through. */
export const STUDIO_STAGES = ['new', 'shortlisted', 'interview', 'hired', 'declined'] as const;
export type StudioStage = (typeof STUDIO_STAGES)[number];

export const noteFormSchema = z.object({ note: publicTextSchema(0, MAX_NOTE_LENGTH) });

const invitationSchema = z.object({
  id: z.string(),
  jobId: idSchema,
  studioId: idSchema,
  instructorId: idSchema,
  createdAt: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationsCollection = defineCollection({
  path: 'invitations',
  id: '{jobId}_{instructorId}',
  reader: invitationSchema,
});

export const STAGES = [...STUDIO_STAGES, 'withdrawn'] as const;
export const stageSchema = knownChoice(STAGES);
export type Stage = z.infer<typeof stageSchema>;

export const applicationSchema = invitationSchema.extend({
  note: z.string(),
  stage: stageSchema,
  offer: readableClassesSchema,
  /** The job's rate when she last sent her offer. She is never booked for less. */
  rate: storedRateSchema,
  /** That she would go to stay at the job, which her offer counts on. */
  relocates: z.boolean().default(false),
  /** Only her own writes move this. */
  offeredAt: z.number(),
  /** Set by Declined. If the studio thinks again, she clears it by confirming her offer. */
  offerLapsed: z.boolean(),
  /** Kept once she withdraws, when her résumé may close to the studio. */
  instructorName: z.string().default(''),
  /** Classes that she was booked for and no longer is. */
  freed: readableClassesSchema,
  /** The id that their job shares with its other postings. */
  freedIn: idSchema.nullable().default(null),
  /** When she last booked herself, as a regular. */
  tookCoverAt: z.number().default(0),
});
export type Application = z.infer<typeof applicationSchema>;

export const applicationsCollection = defineCollection({
  path: 'applications',
  id: '{jobId}_{instructorId}',
  reader: applicationSchema,
  writable: {
    checkedBy: 'rules',
    schema: noteFormSchema.extend({ offer: classSetSchema, relocates: z.boolean() }),
  },
});

const conflictsSchema = (classes: z.ZodType<ClassSet>) =>
  z.object({ off: classes, far: classes, clash: classes, travel: classes });

export const acceptedConflictsSchema = conflictsSchema(classSetSchema);

/** The classes that she offered, or stayed booked for, in spite of an obstacle. Only she and the server read these. */
export const acceptedConflictsCollection = defineCollection({
  path: 'availability/{instructorId}/acceptedConflicts',
  id: '{jobId}',
  reader: conflictsSchema(readableClassesSchema),
  writable: { checkedBy: 'rules', schema: acceptedConflictsSchema },
});
