import type { Apparatus } from '@/constants/teaching';

export type Skills = { apparatus: Apparatus[]; jobTypesWanted: string[] };
export type Needs = { apparatus: Apparatus[]; type: string };

export const missingApparatus = (job: Needs, instructor: Skills) =>
  job.apparatus.filter((piece) => !instructor.apparatus.includes(piece));

export const suits = (job: Needs, instructor: Skills) =>
  instructor.jobTypesWanted.includes(job.type) && missingApparatus(job, instructor).length === 0;
