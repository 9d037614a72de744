import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { applicationRecord } from '@/dev/sample/records';
import { normalize } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { bookableClasses, NO_CONFLICTS } from '@/engine/offers';
import { createSchedule } from '@/engine/schedule';
import { classSetOf } from '@/engine/timetable';
import { ROLES } from '@/features/account/account.logic';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { applicationsCollection, STAGES } from '@/features/hiring/application.collection';
import { describeStanding, statusLabel } from '@/features/hiring/standing-labels.logic';
import { canWithdraw, refusalToAmend, standingOf, standingOffer } from '@/features/hiring/standing.logic';
import { jobStateOf } from '@/features/jobs/job-state.logic';
import type { Job } from '@/features/jobs/job.collection';
import { db } from '@/functions/src/database';
import { reviewOffers } from '@/functions/src/hiring/bookable';
import { releaseClasses } from '@/functions/src/hiring/release';
import { closeJob } from '@/functions/src/jobs/closing';
import { readerOf, readOne } from '@/functions/src/reading';
import { block, dayOfWeek, only } from '@/tests/support/dates';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  applicationOf,
  bookingOf,
  hireInto,
  releaseFrom,
  storedIn,
  type Person,
} from '@/tests/support/world';
import { addDays, datesIn } from '@/utils/dates';

// Every stage, job state and booking: what each side reads, against what the handlers and the rules then do.
setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: process.env.GCLOUD_PROJECT,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());
beforeAll(clearDatabase);

const form = block([1, 2, 3, 4, 5], ['18:00'], 1);
const on = (...days: number[]) => normalize(classSetOf(form).filter(({ day }) => days.includes(day)));
const daysOf = (classes: ClassSet = []) => classes.map(({ day }) => day);
const longAgo = (set: ClassSet) => set.map((one) => ({ ...one, ...only(addDays(one.from, -28)) }));

/** She offers Monday to Thursday and is off on Wednesday. Someone else has Thursday, and her booking is Monday. */
async function setScene({ stage, state, booking, offerLapsed }) {
  const timeOff = [only(dayOfWeek(1, 3))];
  const [maya, hannah, studio] = await Promise.all([
    addInstructor('Maya', { availability: { timeOff } }),
    addInstructor('Hannah'),
    addStudio(),
  ]);
  const posted = await addJob(studio, form);
  await addApplication(posted, maya, on(1, 2, 3, 4));
  await addHire(posted, hannah, on(4));
  if (booking !== 'none') await hireInto(posted, maya, on(1));
  if (booking === 'released') await releaseFrom(posted, maya, on(1), studio);
  if (state === 'filled') await addHire(await readJob(posted.id), hannah);
  if (state === 'closed') await closeJob.run({ jobId: posted.id }, studio);
  if (state === 'ended') await moveIntoThePast(posted, maya);
  await applicationOf(posted, maya).update({ stage, offerLapsed });
  return { maya, studio, job: await readJob(posted.id) };
}

async function moveIntoThePast(job: Job, maya: Person) {
  const skip = datesIn({ from: dayOfWeek(-2, 1), to: job.endDate });
  const fields = {
    startDate: dayOfWeek(-3, 1),
    timetable: { ...job.timetable, skip },
    listedUntil: new Date(dayOfWeek(-3, 5)),
  };
  await db.doc(`jobs/${job.id}`).update({ ...fields, taken: longAgo((await readJob(job.id)).taken) });
  await applicationOf(job, maya).update({ offer: longAgo(on(1, 2, 3, 4)) });
  if (await bookingOf(job, maya))
    await db.doc(`bookings/${job.id}_${maya.id}`).update({ classes: longAgo(on(1)) });
}

/** Each side works from what its own phone can know. */
async function whatBothRead({ maya, studio, job }) {
  const now = Date.now();
  const ids = { jobId: job.id, instructorId: maya.id };
  const [application, booking, availability, reviewed] = await Promise.all([
    readOne(readerOf(), applicationsCollection.doc(ids)),
    bookingOf(job, maya),
    readOne(readerOf(), availabilityCollection.doc({ userId: maya.id })),
    reviewOffers.run({ jobId: job.id, instructorIds: [maya.id] }, studio),
  ]);
  const schedule = createSchedule(availability, booking ? [booking] : []);
  const bookable = {
    instructor: bookableClasses(standingOffer(application, job, now), job, schedule, NO_CONFLICTS, now),
    studio: reviewed[maya.id],
  };
  return ROLES.map((role) => {
    const standing = standingOf({ application, job, booking, bookable: bookable[role] }, now);
    const { parts, outlook } = describeStanding(standing, role);
    const under = (heading: RegExp) => daysOf(parts.find(({ title }) => heading.test(title))?.classes);
    return {
      status: statusLabel(application, jobStateOf(job, now)).label,
      booked: under(/^Booked for/),
      offered: under(/^(You offer|Offers) /),
      elsewhere: under(/someone else/),
      outlook: outlook ?? '',
      action: standing.next[role],
      canWithdraw: canWithdraw(application),
    };
  });
}

const rulesAllow = (person: Person, write: (firestore) => Promise<unknown>) =>
  write(environment.authenticatedContext(person.id).firestore()).then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function daysThatHiringBooks(job: Job, maya: Person, days: number[]) {
  const booked = [];
  for (const day of days) {
    const result = await hireInto(job, maya, on(day)).catch(
      (error) => void expect(error.reason).toBe('withdrawn'),
    );
    if (result?.outcome === 'hired') booked.push(day);
  }
  return booked;
}

// Only Hired can hold a booking, since leaving it frees the classes.
const COMBINATIONS = STAGES.flatMap((stage) =>
  ['open', 'filled', 'ended', 'closed'].flatMap((state) =>
    ['none', 'released', ...(stage === 'hired' ? ['held'] : [])].flatMap((booking) =>
      [false, true].map((offerLapsed) => ({ stage, state, booking, offerLapsed })),
    ),
  ),
);

it.each(COMBINATIONS)('$stage, job $state, booking $booking, lapsed $offerLapsed', async (combination) => {
  const { stage, state, booking, offerLapsed } = combination;
  const scene = await setScene(combination);
  const { maya, studio, job } = scene;
  const [hers, theirs] = await whatBothRead(scene);
  const { path } = applicationOf(job, maya);
  const restore = () => applicationOf(job, maya).update({ stage, offerLapsed });
  const now = serverTimestamp();

  expect(jobStateOf(job, Date.now())).toBe(state);
  expect({ ...hers, outlook: '', action: '' }).toEqual({ ...theirs, outlook: '', action: '' });
  expect(hers.booked).toEqual(booking === 'held' && state !== 'ended' ? [1] : []);

  const stranger = await addInstructor('Stranger');
  const fresh = {
    ...applicationRecord(job, stranger.id),
    createdAt: now,
    stageChangedAt: now,
    offeredAt: now,
  };
  const takesMore = await rulesAllow(stranger, (store) =>
    setDoc(doc(store, applicationOf(job, stranger).path), fresh),
  );
  expect(takesMore).toBe(state === 'open');
  if (!takesMore) expect(hers.status).not.toMatch(/^(New|Shortlisted|Interview)$/);

  const withdrawal = { stage: 'withdrawn', stageChangedAt: now };
  expect(await rulesAllow(maya, (store) => updateDoc(doc(store, path), withdrawal))).toBe(hers.canWithdraw);
  await restore();
  const amended = await rulesAllow(maya, (store) =>
    updateDoc(doc(store, path), { offerLapsed: false, offeredAt: now }),
  );
  expect(amended).toBe(refusalToAmend({ stage }, job, Date.now()) === null);
  if (hers.action || /(Confirm|change) your offer/.test(hers.outlook))
    expect([amended, Boolean(hers.action)]).toEqual([true, true]);
  await restore();

  const booked = await daysThatHiringBooks(job, maya, [1, 2, 3, 4, 5]);
  expect(booked).toEqual(hers.offered);
  expect(theirs.action !== null).toBe(booked.length > 0);
  for (const { outlook } of [hers, theirs]) {
    if (booked.length > 0) expect(outlook).toMatch(/^$|can book what|can be booked now/);
    else expect(outlook).not.toMatch(/can book what|can be booked now/);
  }

  await applicationOf(job, maya).update({ stage });
  const others = (await storedIn('bookings')).filter(
    (one) => one.jobId === job.id && one.instructorId !== maya.id,
  );
  for (const { instructorId } of others)
    await releaseClasses.run({ jobId: job.id, instructorId, classes: on(4) }, studio);
  expect(await daysThatHiringBooks(job, maya, [4])).toEqual(hers.elsewhere.filter((day) => day === 4));
});
