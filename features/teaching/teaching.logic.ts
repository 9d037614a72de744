import { text } from '@/localization';

export const APPARATUS = ['mat', 'reformer', 'cadillac', 'chair', 'barrel', 'tower'] as const;
export type Apparatus = (typeof APPARATUS)[number];

export const CLASS_TYPES = ['group', 'private', 'duet'] as const;

export const JOB_TYPES = ['permanent', 'seasonal', 'temporary'] as const;
export type JobType = (typeof JOB_TYPES)[number];

type Skills = { apparatus: Apparatus[]; jobTypesWanted: JobType[] };
type Needs = { apparatus: Apparatus[]; type: JobType };

export const missingApparatus = (job: Needs, instructor: Skills) =>
  job.apparatus.filter((piece) => !instructor.apparatus.includes(piece));

export const suits = (job: Needs, instructor: Skills) =>
  instructor.jobTypesWanted.includes(job.type) && missingApparatus(job, instructor).length === 0;

export const apparatusLabel = (pieces: Apparatus[]) =>
  pieces.map((piece) => text.apparatus[piece]).join(', ');
