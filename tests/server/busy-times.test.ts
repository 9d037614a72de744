import { beforeEach, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { CITIES } from '@/dev/sample/people';
import { availabilityRecord } from '@/dev/sample/records';
import { freeClasses } from '@/engine/offers';
import { createSchedule } from '@/engine/schedule';
import { classSetOf } from '@/engine/timetable';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { MAX_BUSY_SPANS } from '@/features/availability/busy-times.logic';
import type { Job } from '@/features/jobs/job.collection';
import { eraseAccount } from '@/functions/src/account/erase';
import { eraseBusyTimes, saveBusyTimes } from '@/functions/src/availability/busy-times';
import { saveAvailability } from '@/functions/src/availability/save-availability';
import { countRegulars } from '@/functions/src/cover/request-cover';
import { whoIsFree } from '@/functions/src/hiring/who-is-free';
import { readerOf, readOne } from '@/functions/src/reading';
import { dayNumber, HOUR, MINUTE, minuteOfDay } from '@/utils/dates';
import { clockIn } from '@/utils/time-zones';

import { addRegulars, addRequest, standingAlone, take } from '../support/cover';
import { block, dayOfWeek } from '../support/dates';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  everythingStored,
  hireInto,
  stored,
  type Person,
} from '../support/world';

let maya: Person, studio: Person, job: Job;

const spanAt = (date: string, at: string, minutes = 50) => {
  const start = clockIn('Europe/London').instant(dayNumber(date), minuteOfDay(at));
  return { start, end: start + minutes * MINUTE };
};
const DENTIST = spanAt(dayOfWeek(1, 2), '18:30');

const send = (busy: object[], changes = {}, by = maya) =>
  saveBusyTimes.run(
    { phoneId: 'phone', connects: true, busy, busyUntil: dayOfWeek(20, 7), home: CITIES.london, ...changes },
    by,
  );
const storedBusy = async () => (await stored(`availability/${maya.id}`))?.busy;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor(), await addStudio()];
  job = await addJob(studio, block([2], ['18:00'], 2));
});

it('keeps a hire, Who is free and cover off an event that came after her offer', async () => {
  await addApplication(job, maya);
  await addRegulars(studio, maya);
  await send([DENTIST]);

  expect(await hireInto(job, maya)).toMatchObject({
    outcome: 'impossible',
    possible: [{ from: dayOfWeek(2, 2) }],
  });
  expect((await whoIsFree.run({ jobId: job.id }, studio)).instructors).toMatchObject([{ free: 1 }]);
  expect(await countRegulars.run(standingAlone(), studio)).toMatchObject({ free: 0 });
  await expect(take(await addRequest(studio), maya)).rejects.toThrow('notFree');
});

it('stores start and end and nothing else, and outlasts an edit of her hours', async () => {
  await send([{ ...DENTIST, title: 'Dentist' }]);
  await saveAvailability.run(
    { edit: { base: {}, edited: { radiusKm: 50, busy: [] } }, home: CITIES.london },
    maya,
  );
  expect([await storedBusy(), (await everythingStored()).includes('Dentist')]).toEqual([[DENTIST], false]);
});

it('starts her availability if she has none, without setting any hours', async () => {
  const newcomer = await addInstructor('Hannah', { availability: null });
  await send([DENTIST], {}, newcomer);
  expect(await readOne(readerOf(), availabilityCollection.doc({ userId: newcomer.id }))).toMatchObject({
    busy: [DENTIST],
    hours: [],
  });
});

it('takes changes only from the phone that connected last, and none after disconnecting', async () => {
  await send([DENTIST]);
  await send([], { phoneId: 'tablet', connects: false });
  expect(await storedBusy()).toEqual([DENTIST]);
  await send([], { phoneId: 'tablet' });
  await send([DENTIST], { connects: false });
  expect(await storedBusy()).toEqual([]);

  await eraseBusyTimes.run({}, maya);
  await send([DENTIST], { phoneId: 'tablet', connects: false });
  expect(JSON.stringify(await stored(`availability/${maya.id}`))).not.toContain('busy');
});

it('is erased with the account, and is nobody’s but an instructor’s', async () => {
  await expect(send([DENTIST], {}, studio)).rejects.toThrow('denied');
  await send([DENTIST]);
  await eraseAccount(maya.id);
  await expect(send([DENTIST])).rejects.toThrow('denied');
  expect(await everythingStored()).not.toContain(String(DENTIST.start));
});

it('takes 5,000 spans, and refuses more, or one that is backwards or endless, keeping what it had', async () => {
  const many = Array.from({ length: MAX_BUSY_SPANS }, (_, index) => ({
    start: DENTIST.start + index * HOUR,
    end: DENTIST.end + index * HOUR,
  }));
  await send(many);
  for (const bad of [[...many, DENTIST], [{ start: 2, end: 1 }], [{ start: 0, end: DENTIST.end }]])
    await expect(send(bad)).rejects.toThrow('badRequest');
  expect(await storedBusy()).toHaveLength(MAX_BUSY_SPANS);
  expect(await addHire(job, maya)).toMatchObject({ outcome: 'impossible', possible: [] });
});

it('does not call a slot free beyond the six months if her calendar still has it then', () => {
  const weekly = Array.from({ length: 20 }, (_, week) => spanAt(dayOfWeek(week + 1, 2), '18:00'));
  const schedule = createSchedule({ ...availabilityRecord(), busy: weekly, busyUntil: dayOfWeek(20, 7) }, []);
  const endless = classSetOf({ ...block([2, 4], ['18:00']), endDate: null });
  expect(freeClasses(endless, job, schedule, Date.now())).toMatchObject([{ day: 4, to: null }]);
});
