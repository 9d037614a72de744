import { missingApparatus } from '@/engine/skills';
import type { Job } from '@/features/jobs/job.collection';
import { viewersCollection } from '@/features/profiles/resume.collection';
import type { Regular } from '@/features/regulars/regular.collection';
import { regularsQuery } from '@/features/regulars/regular.logic';

import { matchingCollection } from '../matching/record.collection';
import { readList, readMany, type Reader } from '../reading';

/** The records of the regulars who teach a job's apparatus, read by id. */
export async function recordsOfRegulars(reader: Reader, regulars: Regular[], job: Job) {
  const records = await readMany(
    reader,
    regulars.map(({ instructorId }) => matchingCollection.doc({ userId: instructorId })),
  );
  return records.filter(({ profile }) => missingApparatus(job, profile).length === 0);
}

/** The same for Who is free: without those who opted out, or whose résumé is closed to the studio. */
export async function findVisibleRegulars(reader: Reader, job: Job) {
  const { studioId } = job;
  const regulars = await readList(reader, regularsQuery('studio', studioId));
  const willing = (await recordsOfRegulars(reader, regulars, job)).filter(({ discoverable }) => discoverable);

  const hidden = willing.filter(({ profile }) => !profile.visible);
  const viewers = await reader.get(
    hidden.map(({ id }) => viewersCollection.doc({ instructorId: id, studioId })),
  );
  return [
    ...willing.filter(({ profile }) => profile.visible),
    ...hidden.filter((_one, index) => viewers[index]),
  ];
}
