import { suits } from '@/engine/skills';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { wouldRelocate } from '@/features/hiring/relocation.logic';
import type { Job } from '@/features/jobs/job.collection';
import type { Filter } from '@/services/query.logic';

import type { Reader } from '../reading';
import { readResumes, usableAvailability, type Candidate } from './candidates';

const MAX_ASKING = 10_000;

/** Those who asked for a job's country, would have to relocate for it, and could teach it. */
export async function findWillingToGo(reader: Reader, job: Job, now: number) {
  const where: Filter[] = [['reach', 'array-contains', job.country]];
  const rows = await reader.list(availabilityCollection.query({ where, limit: MAX_ASKING }));
  const asking = new Map(rows.map((row) => [row.id, usableAvailability(row)]));

  return (await readResumes(reader, [...asking.keys()])).flatMap((resume): Candidate[] => {
    const availability = asking.get(resume.id);
    const isWilling =
      availability && resume.status === 'published' && wouldRelocate(job, resume, availability, now);
    return isWilling && suits(job, resume) ? [{ resume, availability, relocates: true }] : [];
  });
}
