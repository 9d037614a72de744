import { FieldValue } from 'firebase-admin/firestore';
import { beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { applicationRecord, availabilityRecord, jobRecord, studioRecord } from '@/dev/sample/records';
import { normalize, subtract } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { applicantsQuery } from '@/features/hiring/application.logic';
import { closedWithReleasesQuery, jobSearch } from '@/features/jobs/job-queries.logic';
import { releasedFields } from '@/features/jobs/job-state.logic';
import { CLOSED } from '@/features/jobs/job.logic';
import { placeOf } from '@/features/places/place.logic';
import { studioNameSearch, studioSearch } from '@/features/profiles/studio.logic';
import { talentNameSearch } from '@/features/profiles/talent-search.logic';
import { newUser } from '@/functions/src/account/choose-role';
import { db, inTransaction, serverTime } from '@/functions/src/database';
import { WHO_IS_FREE_LIMIT } from '@/functions/src/hiring/who-is-free';
import { CURRENT_FORMAT, migrate } from '@/functions/src/migrations/migrate';
import { consumeRateLimit } from '@/functions/src/rate-limits';
import { readerOf, readList, rowOfSnapshot } from '@/functions/src/reading';
import type { QuerySpec } from '@/services/query.logic';
import { block, MONDAY } from '@/tests/support/dates';
import { addJob, everythingStored, stored, storedIn } from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';

import format1 from '../cases/format-1.json';
import format2 from '../cases/format-2.json';
import format3 from '../cases/format-3.json';
import format4 from '../cases/format-4.json';
import format5 from '../cases/format-5.json';

const [MAYA, STUDIO, JOB] = ['maya-okafor', 'northlight-pilates', 'northlight-pilates-0'];
const THREAD = `threads/${MAYA}_${STUDIO}`;

/** The file holds rows, in which times are numbers. */
const documentOf = ({ id, ...row }: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(row).map(([field, value]) => [
      field,
      field.endsWith('At') && value ? new Date(value as number) : value,
    ]),
  );

async function restore({ firestore }) {
  await clearDatabase();
  for (const [path, row] of Object.entries(firestore)) await db.doc(path).set(documentOf(row));
  await db.doc(`users/${STUDIO}`).set(newUser(STUDIO, '', 'studio'));
}

beforeEach(() => restore(format1));

it.each([
  [1, format1],
  [2, format2],
  [3, format3],
  [4, format4],
  [5, format5],
])('keeps every value that format %i stored', async (_format, released) => {
  await restore(released);
  await migrate();

  for (const [path, row] of Object.entries(released.firestore)) {
    // These are derived, or move on with today's date and format.
    const { reach, listed, cells, version, ...content } = row;
    expect(rowOfSnapshot(await db.doc(path.replace('waivers', 'acceptedConflicts')).get())).toMatchObject(
      content,
    );
  }
});

it('makes a studio’s place its first site, and keeps a booking’s pay text without reading a rate into it', async () => {
  const { sites, ...studio } = studioRecord(STUDIO, { place: { ...CITIES.london, lat: 51.53 } });
  const form = { ...block([2], ['18:00']), payText: '£50 per class' };
  const [atStudio, abroad] = [studio, CITIES.lisbon].map((place) => {
    const { siteId, siteName, address, rate, ...job } = jobRecord(
      { id: STUDIO, name: 'Northlight' },
      { ...form, place },
    );
    return job;
  });
  const { city, country, ...position } = placeOf(studio);
  const booking = { ...format1.firestore[`bookings/${JOB}_${MAYA}`], ...position, classes: classSetOf(form) };
  await db.doc(`studios/${STUDIO}`).set({ ...studio, cells: [] });
  await db.doc(`jobs/${JOB}`).set(atStudio);
  await db.doc('jobs/abroad').set(abroad);
  await db.doc(`bookings/${JOB}_${MAYA}`).set(documentOf(booking));
  await migrate();

  const { query } = studioSearch({ circle: null, country: 'GB', apparatus: null });
  expect((await readList(readerOf(), query)).find(({ id }) => id === STUDIO)!.sites).toMatchObject([
    { id: 'main', place: position },
  ]);
  expect(await readJob(JOB)).toMatchObject({ siteId: 'main', rate: null, payText: '£50 per class' });
  expect(await readJob('abroad')).toMatchObject({ siteId: null, ...CITIES.lisbon });
  expect(await stored(`bookings/${JOB}_${MAYA}`)).toMatchObject({
    siteId: 'main',
    city,
    classes: booking.classes,
    pay: [{ rate: null, payText: '£50 per class', classes: normalize(booking.classes) }],
  });
});

it('adds what format 2 needs', async () => {
  await db.doc(`users/${STUDIO}/allowances/whoIsFree`).set({ times: [Date.now()] });
  await migrate();

  expect(await readList(readerOf(), applicantsQuery(STUDIO, JOB, 'hired'))).toMatchObject([
    { instructorId: MAYA },
  ]);
  expect(await storedIn(`${THREAD}/senders`)).toEqual([{ count: 1 }]);
  expect([
    await storedIn(`availability/${MAYA}/waivers`),
    await storedIn(`users/${STUDIO}/allowances`),
  ]).toEqual([[], []]);
  expect(
    await inTransaction((transaction) =>
      consumeRateLimit(transaction, STUDIO, { ...WHO_IS_FREE_LIMIT, uses: 1 }),
    ),
  ).toBe(false);
});

it('finds the released classes of a closed job, and counts and names withdrawals', async () => {
  const job = {
    ...jobRecord({ id: STUDIO, name: 'Northlight' }, block([2], ['18:00'])),
    ...CLOSED,
    id: 'closed',
  };
  const { released: _released, ...asStored } = job;
  const classes = normalize(within(classSetOf(job), weeksFrom(MONDAY, 1)));
  await db.doc('jobs/closed').set(asStored);
  await db
    .doc(`users/${STUDIO}/notices/one`)
    .set({ kind: 'released', jobId: 'closed', jobTitle: '', classes, createdAt: serverTime });
  await db.doc(`applications/closed_${MAYA}`).set({ ...applicationRecord(job, MAYA), stage: 'withdrawn' });
  await migrate();

  expect(await readList(readerOf(), closedWithReleasesQuery(STUDIO, Date.now()))).toMatchObject([
    { released: classes, counts: { withdrawn: 1 } },
  ]);
  expect(await stored(`applications/closed_${MAYA}`)).toMatchObject({ instructorName: 'Maya Okafor' });
});

it('takes what the old rules let through out of the searches, and finishes earlier deletions', async () => {
  await db.doc('jobs/junk').set(jobRecord({ id: STUDIO, name: 'Northlight' }, { endDate: '2999-01-01' }));
  await db.doc('availability/pest').set({ ...availabilityRecord(), reach: ['world'] });
  await db.doc('users/gone').set({ role: null, purchaseToken: null, deletedAt: serverTime });
  await db.doc('jobs/left').set({ ...jobRecord({ id: 'gone', name: '' }), ...CLOSED });
  await migrate();

  expect(await stored('jobs/junk')).toMatchObject(CLOSED);
  expect(await stored('availability/pest')).toEqual(availabilityRecord());
  expect(await stored('jobs/left')).toMatchObject({ title: 'Removed job', lat: 52 });
});

it('lists each job under the type of its open work, and learns who gave a class up', async () => {
  const job = await addJob(
    { id: STUDIO, name: 'Northlight' },
    { ...block([2], ['18:00']), type: 'seasonal' },
  );
  const classes = normalize(within(classSetOf(job), weeksFrom(MONDAY, 1)));
  await db.doc(`jobs/${job.id}`).update({
    listedAs: FieldValue.delete(),
    taken: subtract(classSetOf(job), classes),
    ...releasedFields(classes),
  });
  await db.doc(`applications/${job.id}_${MAYA}`).set(applicationRecord(job, MAYA));
  await db
    .doc(`users/${STUDIO}/notices/one`)
    .set({ kind: 'released', senderId: MAYA, jobId: job.id, classes, createdAt: serverTime });
  await db.doc('config/format').set({ version: 3 });

  await migrate();
  expect(await stored(`jobs/${job.id}`)).toMatchObject({ type: 'seasonal', listedAs: 'temporary' });
  expect(await stored(`applications/${job.id}_${MAYA}`)).toMatchObject({ freed: classes, freedIn: job.id });
});

it('makes what format 4 stored findable by its words and for matching', async () => {
  await restore(format4);
  await migrate();

  const idsOf = async (query: QuerySpec<{ id: string }>) =>
    (await readList(readerOf(), query)).map(({ id }) => id);
  expect(await stored(`matching/${MAYA}`)).toMatchObject({
    profile: { displayName: 'Maya Okafor' },
    reach: expect.any(Array),
  });
  const worldwide = { circle: null, type: null, country: null, apparatus: null };
  expect(await idsOf(talentNameSearch(['oka']).query)).toEqual([MAYA]);
  expect(await idsOf(studioNameSearch(['north']).query)).toEqual([STUDIO]);
  expect(await idsOf(studioSearch(worldwide).query)).toEqual(['hundred-co', STUDIO]);
  expect(await idsOf(jobSearch({ ...worldwide, words: ['parent'] }).query)).toEqual([JOB]);
});

it('changes nothing when it runs again, as after an interruption', async () => {
  await migrate();
  const once = await everythingStored();
  await db.doc('config/format').delete();
  await migrate();
  expect(await everythingStored()).toBe(once);
});

it('refuses data from a newer release', async () => {
  await db.doc('config/format').set({ version: CURRENT_FORMAT + 1 });
  await expect(migrate()).rejects.toThrow('needs a newer release');
});
