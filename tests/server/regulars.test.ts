import { beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { MAX_REGULARS } from '@/features/regulars/regular.logic';
import { eraseAccount } from '@/functions/src/account/erase';
import { sweepRequests } from '@/functions/src/cover/advance';
import { countRegulars } from '@/functions/src/cover/request-cover';
import { db } from '@/functions/src/database';
import { releaseClasses } from '@/functions/src/hiring/release';
import { whoIsFree } from '@/functions/src/hiring/who-is-free';
import { setVisibility } from '@/functions/src/profiles/save-resume';
import { followRegular } from '@/functions/src/regulars/follow-regular';
import { addRegular, askToBeRegular, removeRegular } from '@/functions/src/regulars/membership';
import { weeksFrom } from '@/utils/dates';

import { addRegulars, addRequest, standingAlone, take } from '../support/cover';
import { block, dayOfWeek, MONDAY } from '../support/dates';
import {
  addBlock,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  everythingStored,
  noticesOf,
  stored,
  storedIn,
  type Person,
} from '../support/world';

let studio: Person, maya: Person;

beforeEach(async () => {
  await clearDatabase();
  [studio, maya] = [await addStudio(), await addInstructor()];
});

const pair = ({ id }: Person) => ({ studioId: studio.id, instructorId: id });
const statuses = async () => (await storedIn('regulars')).map(({ status }) => status);
const seesResumeOf = async (instructor: Person) => {
  await followRegular(pair(instructor));
  return Boolean(await stored(`resumes/${instructor.id}/viewers/${studio.id}`));
};

it('adds her once, tells her, and lets either side end it', async () => {
  for (const [by, other] of [
    [maya, studio],
    [studio, maya],
  ]) {
    await addRegulars(studio, maya, maya);
    expect(await statuses()).toEqual(['regular']);
    await removeRegular.run({ otherId: other.id }, by);
    await removeRegular.run({ otherId: other.id }, by);
    expect(await statuses()).toEqual([]);
  }
  expect(await noticesOf(maya)).toEqual([expect.stringContaining('Northlight Pilates made you a regular')]);
});

it('asking opens a hidden résumé, makes her nothing until the studio approves, and ends when she leaves', async () => {
  const hidden = await addInstructor('Hannah', { visible: false });
  await expect(addRegulars(studio, hidden)).rejects.toThrow('personUnavailable');

  await askToBeRegular.run({ studioId: studio.id }, hidden);
  expect([await statuses(), await seesResumeOf(hidden)]).toEqual([['asked'], true]);
  expect(await noticesOf(studio)).toEqual(['Hannah asks to be one of your regulars.']);
  await expect(take(await addRequest(studio), hidden)).rejects.toThrow('notRegular');

  await addRegulars(studio, hidden);
  await askToBeRegular.run({ studioId: studio.id }, hidden);
  expect([await statuses(), await seesResumeOf(hidden)]).toEqual([['regular'], true]);

  await removeRegular.run({ otherId: studio.id }, hidden);
  expect(await seesResumeOf(hidden)).toBe(false);
});

it('adds a hidden teacher from a booking, and being added opens no résumé', async () => {
  const hidden = await addInstructor('Hannah', { visible: false });
  await addHire(await addJob(studio, block([2], ['18:00'], 1)), hidden);
  await addRegulars(studio, hidden, maya);
  expect([await statuses(), await seesResumeOf(maya)]).toEqual([['regular', 'regular'], false]);
});

it('refuses an instructor who would add herself, or who has no published résumé', async () => {
  await expect(addRegular.run({ instructorId: maya.id }, maya)).rejects.toThrow('denied');
  const draft = await addInstructor('Draft', { status: 'draft' });
  await expect(askToBeRegular.run({ studioId: studio.id }, draft)).rejects.toThrow('resumeFirst');
  await expect(askToBeRegular.run({ studioId: draft.id }, maya)).rejects.toThrow('personUnavailable');
});

it('holds 200', async () => {
  const batch = db.batch();
  for (let index = 0; index < MAX_REGULARS; index++)
    batch.set(db.doc(`regulars/${studio.id}_n${index}`), { studioId: studio.id, status: 'regular' });
  await batch.commit();
  await expect(addRegulars(studio, maya)).rejects.toThrow('tooManyRegulars');
});

it('counts, asks and lists every regular of a long list once', async () => {
  await addRegulars(studio, maya);
  const batch = db.batch();
  for (let index = 0; index < 59; index++) {
    const instructorId = `copy${index}`;
    batch.set(db.doc(`users/${instructorId}`), await stored(`users/${maya.id}`));
    batch.set(db.doc(`matching/${instructorId}`), await stored(`matching/${maya.id}`));
    batch.set(db.doc(`regulars/${studio.id}_${instructorId}`), {
      ...(await stored(`regulars/${studio.id}_${maya.id}`)),
      instructorId,
    });
  }
  await batch.commit();

  expect(await countRegulars.run(standingAlone(), studio)).toEqual({
    regulars: 60,
    free: 60,
    withoutHours: 0,
  });
  const { job } = await addRequest(studio);
  expect((await storedIn('coverAsks')).map(({ state }) => state)).toEqual(Array(60).fill('asked'));
  const { instructors } = await whoIsFree.run({ jobId: job.id }, studio);
  expect(instructors.map(({ isRegular }) => isRegular)).toEqual(Array(60).fill(true));
});

it.each([
  ['her block', () => addBlock(maya, studio)],
  ['its block', () => addBlock(studio, maya)],
  ['her deletion', () => eraseAccount(maya.id)],
  ['its deletion', () => eraseAccount(studio.id)],
])('%s takes her off the list and out of its requests', async (_cause, act) => {
  await addRegulars(studio, maya);
  const requested = await addRequest(studio);
  await act();
  await followRegular(pair(maya));

  expect([await statuses(), await storedIn('coverAsks')]).toEqual([[], []]);
  await expect(take(requested, maya)).rejects.toThrow(/notRegular|denied/);
  await expect(addRegulars(studio, maya)).rejects.toThrow(/personUnavailable|denied/);
});

it('leaves no note or name behind a deleted account', async () => {
  await addRegulars(studio, maya);
  const requested = await addRequest(studio, standingAlone(), 'Side door');
  await take(requested, maya);
  await releaseClasses.run(
    { jobId: requested.job.id, instructorId: maya.id, classes: requested.request.classes, note: 'Migraine' },
    maya,
  );
  await sweepRequests();

  await eraseAccount(maya.id);
  expect(await everythingStored()).not.toMatch(/Migraine|Maya Okafor/);
  await eraseAccount(studio.id);
  expect(await everythingStored()).not.toMatch(/Side door|Northlight Pilates/);
});

it('asks someone who is added while a request is open', async () => {
  const requested = await addRequest(studio);
  await addRegulars(studio, maya);
  await followRegular(pair(maya));
  expect(await take(requested, maya)).toBe('booked');
});

it('puts regulars first in Who is free, whatever work they want, and counts one date', async () => {
  const job = await addJob(studio, block([2], ['18:00'], 4));
  await addRegulars(
    studio,
    await addInstructor('Regular', {
      jobTypesWanted: ['permanent'],
      availability: { timeOff: [weeksFrom(MONDAY, 1)] },
    }),
    await addInstructor('Opted out', { availability: { discoverable: false } }),
  );
  const hidden = await addInstructor('Hidden');
  await addRegulars(studio, hidden);
  await setVisibility.run({ visible: false }, hidden);

  const ranking = async (date?: string) =>
    (await whoIsFree.run({ jobId: job.id, date }, studio)).instructors.map(
      ({ displayName, free }) => `${displayName} ${free}`,
    );
  expect(await ranking()).toEqual(['Regular 3', 'Maya Okafor 4']);
  expect(await ranking(dayOfWeek(1, 2))).toEqual(['Maya Okafor 1']);
});
