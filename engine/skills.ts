import type { Apparatus } from '@/constants/teaching';

import { intersect, isSubset, subtract } from './class-sets';
import type { ClassSet } from './classes';
import { openClassSet, type Opening } from './openings';

export type Skills = { apparatus: Apparatus[]; jobTypesWanted: string[] };
export type Needs = { apparatus: Apparatus[]; type: string; released?: ClassSet };

export const missingApparatus = (job: Needs, instructor: Skills) =>
  job.apparatus.filter((piece) => !instructor.apparatus.includes(piece));

/** Dates that lost their instructor are temporary work, whatever the job's type. A class with no end keeps that type. */
export const freedDates = ({ released = [] }: Pick<Needs, 'released'>) =>
  released.filter(({ to }) => to !== null);

/** The type of the work that a job has open now. */
export function workTypeOf<Type extends string>(
  job: Omit<Opening, 'id'> & { type: Type; released?: ClassSet },
  now: number,
) {
  const freed = freedDates(job);
  const open = freed.length > 0 ? openClassSet(job, now) : [];
  return open.length > 0 && isSubset(open, freed) ? 'temporary' : job.type;
}

export function classesOfWantedType(classes: ClassSet, job: Needs, { jobTypesWanted }: Skills) {
  const freed = intersect(classes, freedDates(job));
  return [
    ...(jobTypesWanted.includes('temporary') ? freed : []),
    ...(jobTypesWanted.includes(job.type) ? subtract(classes, freed) : []),
  ];
}

/** Whether she teaches its apparatus, and wants the type of at least some of its work. */
export function suits(job: Needs, instructor: Skills) {
  const types = freedDates(job).length > 0 ? [job.type, 'temporary'] : [job.type];
  const isWanted = types.some((type) => instructor.jobTypesWanted.includes(type));
  return isWanted && missingApparatus(job, instructor).length === 0;
}
