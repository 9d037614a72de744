import { beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { applicationRecord, availabilityRecord, jobRecord } from '@/dev/sample/records';
import { normalize } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { applicantsQuery } from '@/features/hiring/application.logic';
import { closedWithReleasesQuery } from '@/features/jobs/job-queries.logic';
import { CLOSED } from '@/features/jobs/job.logic';
import { newUser } from '@/functions/src/account/choose-role';
import { db, inTransaction, serverTime } from '@/functions/src/database';
import { WHO_IS_FREE_LIMIT } from '@/functions/src/hiring/who-is-free';
import { CURRENT_FORMAT, migrate } from '@/functions/src/migrations/migrate';
import { consumeRateLimit } from '@/functions/src/rate-limits';
import { readerOf, readList, rowOfSnapshot } from '@/functions/src/reading';
import { block, MONDAY } from '@/tests/support/dates';
import { everythingStored, stored, storedIn } from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';

import released from '../cases/format-1.json';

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

beforeEach(async () => {
  await clearDatabase();
  for (const [path, row] of Object.entries(released.firestore)) await db.doc(path).set(documentOf(row));
  await db.doc(`users/${STUDIO}`).set(newUser(STUDIO, '', 'studio'));
});

it('keeps every value that format 1 stored', async () => {
  await migrate();
  for (const [path, row] of Object.entries(released.firestore)) {
    // These two are derived, and depend on today's date.
    const { reach, listed, ...content } = row;
    expect(rowOfSnapshot(await db.doc(path.replace('waivers', 'acceptedConflicts')).get())).toMatchObject(
      content,
    );
  }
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
