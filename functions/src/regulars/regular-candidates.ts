import { missingApparatus } from '@/engine/skills';
import { availabilityCollection } from '@/features/availability/availability.collection';
import type { Job } from '@/features/jobs/job.collection';
import { viewersCollection } from '@/features/profiles/resume.collection';
import type { Regular } from '@/features/regulars/regular.collection';
import { regularsQuery } from '@/features/regulars/regular.logic';

import { readResumes, usableAvailability, type Candidate } from '../hiring/candidates';
import { readList, type Reader } from '../reading';

/** The regulars who teach a job's apparatus, read by id. One whose availability cannot be used is left out. */
export async function candidatesAmongRegulars(reader: Reader, regulars: Regular[], job: Job) {
  const ids = regulars.map(({ instructorId }) => instructorId);
  const resumes = (await readResumes(reader, ids)).filter(
    (resume) => resume.status === 'published' && missingApparatus(job, resume).length === 0,
  );
  const rows = await reader.get(resumes.map(({ id }) => availabilityCollection.doc({ userId: id })));

  return resumes.flatMap((resume, index): Candidate[] => {
    const row = rows[index];
    const availability = usableAvailability(row);
    return row && !availability ? [] : [{ resume, availability, isRegular: true }];
  });
}

/** The same for Who is free: without those who opted out, or whose résumé is closed to the studio. */
export async function findVisibleRegulars(reader: Reader, job: Job) {
  const { studioId } = job;
  const regulars = await readList(reader, regularsQuery('studio', studioId));
  const willing = (await candidatesAmongRegulars(reader, regulars, job)).filter(
    ({ availability }) => availability?.discoverable ?? true,
  );
  const hidden = willing.filter(({ resume }) => !resume.visible);
  const viewers = await reader.get(
    hidden.map(({ resume }) => viewersCollection.doc({ instructorId: resume.id, studioId })),
  );
  return [
    ...willing.filter(({ resume }) => resume.visible),
    ...hidden.filter((_one, index) => viewers[index]),
  ];
}
