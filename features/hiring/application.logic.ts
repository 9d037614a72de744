import { z } from 'zod';

import { classSetSchema } from '@/features/jobs/class-set.logic';
import { PAGE_SIZE, type QuerySpec } from '@/services/query.logic';
import { idSchema } from '@/utils/ids';
import { textSchema } from '@/utils/schemas';

export const MAX_NOTE_LENGTH = 1000;
const MAX_ON_OPEN_JOBS = 1000;

/** The stages that a studio moves applicants through. */
export const STUDIO_STAGES = ['new', 'shortlisted', 'interview', 'hired', 'declined'] as const;
export type StudioStage = (typeof STUDIO_STAGES)[number];

export const stageSchema = z.enum([...STUDIO_STAGES, 'withdrawn']);
export type Stage = z.infer<typeof stageSchema>;

export const noteFormSchema = z.object({ note: textSchema(0, MAX_NOTE_LENGTH) });

export const invitationSchema = z.object({
  id: z.string(),
  jobId: idSchema,
  studioId: idSchema,
  instructorId: idSchema,
  createdAt: z.number(),
});

export const applicationSchema = invitationSchema.extend({
  ...noteFormSchema.shape,
  stage: stageSchema,
  /** An unreadable offer proposes nothing, and the application itself still stands. */
  offer: classSetSchema.catch([]),
  /** Set by Declined, and cleared when she confirms her offer again. */
  offerLapsed: z.boolean(),
});

export type Application = z.infer<typeof applicationSchema>;
export type Invitation = z.infer<typeof invitationSchema>;

export const canWithdraw = ({ stage }: Application) => stage !== 'hired' && stage !== 'withdrawn';

export const newApplication = (
  job: { id: string; studioId: string },
  instructorId: string,
  proposal: Pick<Application, 'note' | 'offer'>,
) => ({
  jobId: job.id,
  studioId: job.studioId,
  instructorId,
  ...proposal,
  stage: 'new',
  offerLapsed: false,
  jobOpen: true,
});

export const applicationsQuery = (instructorId: string): QuerySpec => ({
  path: 'applications',
  where: [['instructorId', '==', instructorId]],
  orderBy: [['createdAt', 'desc']],
  limit: PAGE_SIZE,
});

/** The server clears `jobOpen` when a job closes, so this never reads her history. */
export const onOpenJobsQuery = (path: 'applications' | 'invitations', instructorId: string): QuerySpec => ({
  path,
  where: [
    ['instructorId', '==', instructorId],
    ['jobOpen', '==', true],
  ],
  limit: MAX_ON_OPEN_JOBS,
});

export const applicantsQuery = (studioId: string, jobId: string, stage: StudioStage): QuerySpec => ({
  path: 'applications',
  where: [
    ['studioId', '==', studioId],
    ['jobId', '==', jobId],
    ['stage', '==', stage],
  ],
  orderBy: [['createdAt', 'desc']],
  limit: PAGE_SIZE,
});

/** The classes that she offered in spite of an obstacle. Only she and the server read these. */
export const acceptedConflictsSchema = z.object({
  off: classSetSchema,
  far: classSetSchema,
  travel: classSetSchema,
});

export const acceptedConflictsPath = (instructorId: string, jobId: string) =>
  `availability/${instructorId}/waivers/${jobId}`;
