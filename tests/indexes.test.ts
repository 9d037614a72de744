import { expect, it } from 'vitest';

import { PROJECT } from '@/dev/local/addresses';
import { jobListQuery } from '@/features/jobs/job-queries.logic';
import { studioSearch } from '@/features/profiles/studio.logic';
import { talentQuery } from '@/features/profiles/talent-search.logic';
import declared from '@/firestore.indexes.json';
import { readerOf } from '@/functions/src/reading';

type Field = { fieldPath: string; order?: string; arrayConfig?: string };

/** Only ever compared for equality, which Firestore answers without a composite index. */
const EQUALITY_FIELDS = [
  'blocked',
  'blockedId',
  'blockerId',
  'instructorId',
  'jobId',
  'jobOpen',
  'live',
  'requestId',
  'siteId',
  'stage',
  'state',
  'status',
  'studioId',
  'userId',
  'visible',
];

const nameOf = (collection: string, fields: Field[]) =>
  `${collection}: ${fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')}`;

async function neededIn(project: string): Promise<string[]> {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${project}:indexUsage?database=projects/${project}/databases/(default)`;
  const { reports = [] } = await (await fetch(url)).json();
  return reports.flatMap(({ index }) => {
    const fields: Field[] = index.fields.filter(({ fieldPath }: Field) => fieldPath !== '__name__');
    const needsNone =
      fields.length < 2 ||
      fields.every(
        ({ fieldPath }) => EQUALITY_FIELDS.includes(fieldPath) || fieldPath.startsWith('nameIndex.'),
      );
    return needsNone ? [] : nameOf(index.name.split('/')[5], fields);
  });
}

it('declares an index for every query that the tests ran, and for every mix of filters', async () => {
  await readerOf().list(talentQuery(null, null, true));
  for (const country of [null, 'GB']) {
    await readerOf().list(studioSearch({ circle: null, apparatus: null, country }).query);
    for (const type of [null, 'seasonal'] as const) {
      for (const words of [[], ['reformer']])
        await readerOf().list(jobListQuery({ apparatus: null, country, type, words }, null));
    }
  }
  const needed = (await Promise.all([PROJECT, 'demo-server'].map(neededIn))).flat();
  const known = declared.indexes.map(({ collectionGroup, fields }) => nameOf(collectionGroup, fields));
  expect(needed.length).toBeGreaterThanOrEqual(6);
  expect(needed.filter((index) => !known.includes(index))).toEqual([]);
});
