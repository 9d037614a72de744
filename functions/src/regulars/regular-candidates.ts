import { missingApparatus } from '@/engine/skills';
import type { Job } from '@/features/jobs/job.collection';
import { viewersCollection } from '@/features/profiles/resume.collection';
import type { Regular } from '@/features/regulars/regular.collection';
import { regularsQuery } from '@/features/regulars/regular.logic';
import { chunksOf } from '@/utils/lists';

import { matchingCollection } from '../matching/record.collection';
import { readList, readMany, type Reader } from '../reading';

/** A record can weigh 150 kB, so a long list is not held whole. */
const REGULARS_AT_ONCE = 25;

/** Regulars in groups, each with the records of those in it who teach a job's apparatus. */
export async function* regularsWithRecords(reader: Reader, regulars: Regular[], job: Job) {
  for (const group of chunksOf(regulars, REGULARS_AT_ONCE)) {
    const records = await readMany(
      reader,
      group.map(({ instructorId }) => matchingCollection.doc({ userId: instructorId })),
    );
    yield { group, records: records.filter(({ profile }) => missingApparatus(job, profile).length === 0) };
  }
}

/** The records for Who is free: without those who opted out, or whose résumé is closed to the studio. */
export async function* visibleRegulars(reader: Reader, job: Job) {
  const { studioId } = job;
  const regulars = await readList(reader, regularsQuery('studio', studioId));

  for await (const { records } of regularsWithRecords(reader, regulars, job)) {
    const willing = records.filter(({ discoverable }) => discoverable);
    const hidden = willing.filter(({ profile }) => !profile.visible);
    const viewers = await reader.get(
      hidden.map(({ id }) => viewersCollection.doc({ instructorId: id, studioId })),
    );
    yield* willing.filter(({ profile }) => profile.visible);
    yield* hidden.filter((_one, index) => viewers[index]);
  }
}
