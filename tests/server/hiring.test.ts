import { beforeEach, describe, expect, it, vi } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { availabilityRecord, weeklyAt } from '@/dev/sample/records';
import { countClasses, subtract } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { conflictsIn } from '@/engine/offers';
import { coverOf } from '@/engine/openings';
import { createSchedule } from '@/engine/schedule';
import { classSetOf } from '@/engine/timetable';
import type { Availability } from '@/features/availability/availability.collection';
import { acceptedConflictsCollection } from '@/features/hiring/application.collection';
import type { Job, JobForm } from '@/features/jobs/job.collection';
import { db, refOf, serverTime } from '@/functions/src/database';
import { reviewOffers } from '@/functions/src/hiring/bookable';
import { sweepJobs } from '@/functions/src/jobs/closing';
import { block, british, dayOfWeek, MONDAY, only } from '@/tests/support/dates';
import {
  addApplication,
  addBlock,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  applicationOf,
  bookingOf,
  hireInto,
  moveTo,
  noticesOf,
  releaseFrom,
  setAvailability,
  type Person,
} from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';

import { editAndFollow } from './triggers';

let maya: Person, studio: Person, job: Job;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor(), await addStudio()];
  job = await addJob(studio, block([2, 4], ['18:00', '19:00']));
  await addApplication(job, maya);
});

const bookedCount = async (instructor = maya) =>
  countClasses((await bookingOf(job, instructor))?.classes ?? []);
const stage = async () => (await applicationOf(job, maya).get()).get('stage');
const possible = async () =>
  (await reviewOffers.run({ jobId: job.id, instructorIds: [maya.id] }, studio))[maya.id];
const classesOn = (date: string) => within(classSetOf(job), only(date));
const hireElsewhere = async (form: Partial<JobForm>) =>
  addHire(await addJob(await addStudio('Rival'), form), maya);

describe('hiring', () => {
  it('books exactly the confirmed classes, and repeating it has no second effect', async () => {
    const tuesdays = classSetOf(job).filter(({ day }) => day === 2);
    expect(await hireInto(job, maya, tuesdays)).toEqual({ outcome: 'hired' });
    expect(await hireInto(job, maya, tuesdays)).toEqual({ outcome: 'unchanged' });
    expect(coverOf(await readJob(job.id), Date.now())).toEqual({ covered: 16, total: 32 });
    expect(await noticesOf(maya)).toEqual([
      `Northlight Pilates hired you for 16 classes: Tue 18:00–18:50, 19:00–19:50 (${british.shortRange({ from: dayOfWeek(1, 2), to: dayOfWeek(8, 2) })}).`,
    ]);
  });

  it('books nothing, sends nothing and names no studio when week three clashes', async () => {
    const date = dayOfWeek(3, 2);
    await hireElsewhere({ ...block([2], ['18:30']), startDate: date, endDate: date });
    expect(await hireInto(job, maya)).toEqual({
      outcome: 'impossible',
      possible: subtract(classSetOf(job), classesOn(date)),
    });
    expect([await bookedCount(), await stage(), (await noticesOf(maya)).length]).toEqual([0, 'new', 1]);
  });

  it('catches two open-ended jobs that first clash months ahead', async () => {
    await hireElsewhere({ startDate: dayOfWeek(70, 1), timetable: weeklyAt([6], ['09:00']) });
    const result = await addHire(
      await addJob(studio, { startDate: MONDAY, timetable: weeklyAt([6], ['09:30']) }),
      maya,
    );
    expect(result).toMatchObject({ outcome: 'impossible', possible: [{ to: dayOfWeek(69, 6) }] });
  });

  it('catches open-ended jobs that clash only while two zones change their clocks apart', async () => {
    const phoenixTime = { ...CITIES.losAngeles, zone: 'America/Phoenix' };
    await setAvailability(maya, { home: CITIES.losAngeles, gapMinutes: 0 });
    await hireElsewhere({ place: phoenixTime, startDate: MONDAY, timetable: weeklyAt([6], ['09:00']) });
    const second = await addJob(studio, {
      place: CITIES.losAngeles,
      startDate: MONDAY,
      timetable: weeklyAt([6], ['09:00']),
    });
    expect(await addHire(second, maya)).toMatchObject({ outcome: 'impossible' });
  });

  it.each<[string, Partial<Availability>]>([
    ['time off', { timeOff: [weeksFrom(MONDAY, 1)] }],
    ['a trip', { trips: [{ ...weeksFrom(MONDAY, 1), place: CITIES.lisbon }] }],
    ['classes elsewhere', { commitments: [{ label: '', ...block([2, 4], ['18:30'], 1) }] }],
  ])('does not book an old offer into newer %s', async (_name, changes) => {
    await setAvailability(maya, changes);
    expect(await hireInto(job, maya)).toMatchObject({ outcome: 'impossible' });
    expect(countClasses(await possible())).toBe(28);
  });

  it('books what she knowingly offered during her time off', async () => {
    const changes = { timeOff: [weeksFrom(MONDAY, 1)] };
    await setAvailability(maya, changes);
    await refOf(acceptedConflictsCollection.doc({ instructorId: maya.id, jobId: job.id })).set(
      conflictsIn(classSetOf(job), job, createSchedule(availabilityRecord(changes), []), Date.now()),
    );
    expect(await hireInto(job, maya)).toEqual({ outcome: 'hired' });
  });

  it('never books a class outside her offer, but may hire with none', async () => {
    await applicationOf(job, maya).update({ offer: classesOn(dayOfWeek(1, 2)) });
    expect(await hireInto(job, maya, classesOn(dayOfWeek(1, 4)))).toMatchObject({ outcome: 'impossible' });
    await hireInto(job, maya, []);
    expect([await stage(), await bookedCount()]).toEqual(['hired', 0]);
  });

  it.each<[string, () => Promise<unknown>, string]>([
    ['she has withdrawn', () => applicationOf(job, maya).update({ stage: 'withdrawn' }), 'withdrawn'],
    ['she has blocked the studio', () => addBlock(maya, studio), 'personUnavailable'],
    [
      'her account is deleted',
      () => db.doc(`users/${maya.id}`).update({ deletedAt: serverTime }),
      'personUnavailable',
    ],
  ])('is refused when %s', async (_name, change, reason) => {
    await change();
    await expect(hireInto(job, maya)).rejects.toThrow(reason);
  });
});

describe('after hiring', () => {
  beforeEach(() => hireInto(job, maya));

  it('a covered job leaves the lists but stays open, and a release brings it back', async () => {
    expect(await readJob(job.id)).toMatchObject({ status: 'open', listed: false });
    await releaseFrom(job, maya, classesOn(dayOfWeek(2, 2)));
    await releaseFrom(job, maya, classesOn(dayOfWeek(2, 2)));
    expect([(await readJob(job.id)).listed, await bookedCount(), await stage()]).toEqual([true, 30, 'hired']);
    expect(await noticesOf(studio)).toEqual([
      `Maya Okafor can’t teach 2 classes: ${british.day(dayOfWeek(2, 2))}, 18:00–18:50, 19:00–19:50.`,
    ]);
  });

  it('Hired → Interview → Hired does not rebook what she released', async () => {
    await releaseFrom(job, maya, classesOn(dayOfWeek(2, 2)));
    await moveTo(job, maya, 'interview');
    expect(await bookedCount()).toBe(0);
    expect(await hireInto(job, maya)).toMatchObject({ outcome: 'impossible' });
    await hireInto(job, maya, await possible());
    expect(await bookedCount()).toBe(30);
  });

  it('what the studio released stays in her offer', async () => {
    await releaseFrom(job, maya, classesOn(dayOfWeek(2, 2)), studio);
    expect(countClasses(await possible())).toBe(2);
  });

  it('her offer lapses after Declined', async () => {
    await moveTo(job, maya, 'declined');
    await moveTo(job, maya, 'new');
    expect(await possible()).toEqual([]);
  });

  it('leaving Hired keeps the classes that she has taught', async () => {
    vi.setSystemTime(dayOfWeek(3, 1));
    await moveTo(job, maya, 'declined').finally(vi.useRealTimers);
    expect(await bookedCount()).toBe(8);
  });

  it('a block releases her future classes, and closing the job does not', async () => {
    await sweepJobs(Date.parse(dayOfWeek(10, 1)));
    expect([(await readJob(job.id)).status, await bookedCount()]).toEqual(['closed', 32]);
    await addBlock(studio, maya);
    expect(await bookedCount()).toBe(0);
  });
});

describe('editing a published job', () => {
  const edit = (changes: Partial<JobForm>) => editAndFollow(job, changes);

  it.each<Partial<JobForm>>([
    { timetable: weeklyAt([2, 4], ['18:00']) },
    { endDate: dayOfWeek(7, 7) },
    { place: CITIES.lisbon },
  ])('cannot move or remove a booked class (%#)', async (changes) => {
    await hireInto(job, maya);
    await expect(edit(changes)).rejects.toThrow('releaseFirst');
  });

  it('drops the affected classes from offers, and tells those applicants once', async () => {
    const moved = { timetable: weeklyAt([2, 4], ['18:00', '20:00']) };
    await edit(moved);
    await edit(moved);
    expect(countClasses(await possible())).toBe(16);
    expect(await noticesOf(maya)).toEqual([
      expect.stringContaining('Your offer no longer has 16 classes: Tue, Thu 19:00–19:50'),
    ]);
  });
});
