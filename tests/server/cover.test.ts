import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { readJob } from '@/dev/sample/documents';
import { normalize, union } from '@/engine/class-sets';
import { firstClassOf, within } from '@/engine/classes';
import { NO_CONFLICTS } from '@/engine/offers';
import { classSetOf } from '@/engine/timetable';
import { sweepRequests } from '@/functions/src/cover/advance';
import { cancelCover, setCoverAudience } from '@/functions/src/cover/manage-request';
import { countRegulars, REQUEST_LIMIT, requestCover } from '@/functions/src/cover/request-cover';
import { db } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { invite } from '@/functions/src/hiring/invite';
import { registerDevice } from '@/functions/src/notifications/devices';
import { addDays, DAY, HOUR, weeksFrom } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import {
  addRegulars,
  addRequest,
  decline,
  readRequest,
  standingAlone,
  take,
  type Requested,
} from '../support/cover';
import { block, classLabel, dayOfWeek, MONDAY, only } from '../support/dates';
import { pounds } from '../support/jobs';
import { SOHO } from '../support/sites';
import {
  addApplication,
  addHire,
  addInstructor,
  addJob,
  addStudio,
  applicationOf,
  bookingOf,
  changeJob,
  freshId,
  hireInto,
  noticesOf,
  pushesTo,
  setAvailability,
  stored,
  storedIn,
  type Person,
} from '../support/world';
import { changeAndFollow, changeAndFollowJob, pushAllNotices } from './triggers';

let studio: Person, maya: Person, hannah: Person;

const TUESDAY = classLabel(dayOfWeek(1, 2), '18:00');

beforeEach(async () => {
  await clearDatabase();
  studio = await addStudio('Northlight Pilates', { sites: [SOHO] });
  [maya, hannah] = [await addInstructor('Maya'), await addInstructor('Hannah')];
  await addRegulars(studio, maya, hannah);
});

const newsOf = async (person: Person) =>
  (await noticesOf(person)).filter((notice) => !notice.includes('made you a regular'));
const current = async ({ request }: Requested) => (await sweepRequests(), readRequest(request.id));
const at = (time: number) => sweepRequests(() => time);

describe('sending', () => {
  it('makes a temporary job that is not listed, and tells regulars who, where, when and for how much', async () => {
    const stranger = await addInstructor('Stranger');
    const { job } = await addRequest(studio, standingAlone(), 'Jo is sick');
    await alertPublished(job.id);

    expect(job).toMatchObject({
      title: 'Reformer cover',
      type: 'temporary',
      listed: false,
      regularsOnly: true,
    });
    expect(job.description).toContain('Jo is sick');
    expect(await newsOf(maya)).toEqual([
      `Northlight Pilates needs cover at Soho, London. Can you take ${TUESDAY}? Rate: £45 per class.`,
    ]);
    expect(await newsOf(stranger)).toEqual([]);
    await expect(invite.run({ jobId: job.id, instructorId: stranger.id }, studio)).rejects.toThrow(
      'regularsOnly',
    );
    await expect(changeJob(job, { title: 'Reworded' })).rejects.toThrow('coverNotEditable');
  });

  it('asks those who are free or have no hours, whatever their job types, minimum and alerts', async () => {
    const asked = [
      await addInstructor('Permanent only', { jobTypesWanted: ['permanent'] }),
      await addInstructor('Dear', { availability: { minimumPay: pounds(90) } }),
      await addInstructor('No hours', { availability: { hours: [] } }),
      await addInstructor('Nothing stored', { availability: null }),
    ];
    const spared = [
      await addInstructor('Off', { availability: { timeOff: [weeksFrom(MONDAY, 1)] } }),
      await addInstructor('Mat only', { apparatus: ['mat'] }),
      await addInstructor('Booked, no hours', { availability: null }),
    ];
    await addHire(await addJob(await addStudio('Rival'), block([2], ['18:30'], 1)), spared[2]);
    await db.doc(`settings/${asked[0].id}`).set({ jobAlerts: false });
    await addRegulars(studio, ...asked, ...spared);

    expect(await countRegulars.run(standingAlone({ rate: null }), studio)).toEqual({
      regulars: 9,
      free: 4,
      withoutHours: 2,
    });
    await addRequest(studio);
    const wasAsked = async (person: Person) =>
      (await noticesOf(person)).some((notice) => notice.includes('Can you take'));
    expect(await Promise.all([...asked, ...spared].map(wasAsked))).toEqual([
      true,
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
    expect(await storedIn('coverAsks')).toHaveLength(9);
  });

  it('pushes every request, past the hourly limit on notices', async () => {
    await registerDevice.run({ token: `ExponentPushToken[${maya.id}]` }, maya);
    for (let hour = 10; hour < 22; hour++)
      await addRequest(
        studio,
        standingAlone({ date: dayOfWeek(1 + (hour % 2), 2), times: [`${hour - (hour % 2)}:00`] }),
      );
    await pushAllNotices(maya);
    expect((await pushesTo(maya)).filter(({ body }) => body.includes('Can you take'))).toHaveLength(12);
  });

  it('creates nothing twice when it is repeated, and nothing at all from bad input', async () => {
    const send = (target: object, requestId = freshId('request')) =>
      requestCover.run({ requestId, target, note: '' }, studio);
    await expect(send(standingAlone({ times: [] }))).rejects.toThrow('noClassChosen');
    await expect(send(standingAlone({ date: addDays(dateIn('UTC', Date.now()), -1) }))).rejects.toThrow(
      'classStarted',
    );
    await expect(send(standingAlone({ siteId: 'gone' }))).rejects.toThrow('siteGone');
    for (const bad of [{ rate: null }, { times: ['18:00', '18:30'] }, { apparatus: [] }])
      await expect(send(standingAlone(bad))).rejects.toThrow('badRequest');
    expect([await storedIn('jobs'), await storedIn('coverRequests')]).toEqual([[], []]);

    await Promise.all([send(standingAlone(), 'one'), send(standingAlone(), 'one')]);
    const job = await addJob(studio, block([3], ['09:00'], 1));
    const target = { jobId: job.id, classes: classSetOf(job) };
    expect(await send(target, 'two')).toBe(await send(target, 'three'));
    expect([(await storedIn('jobs')).length, (await storedIn('coverRequests')).length]).toEqual([2, 2]);
  });

  it('is limited for each studio', async () => {
    const uses = Object.fromEntries(
      Array.from({ length: REQUEST_LIMIT.uses }, (_, index) => [index, Date.now()]),
    );
    await db.doc(`users/${studio.id}/rateLimits/${REQUEST_LIMIT.name}`).set({ uses });
    await expect(addRequest(studio)).rejects.toThrow('tooManyRequests');
  });

  it('is only for the studio’s own jobs and requests', async () => {
    const { request, job } = await addRequest(studio);
    const rival = await addStudio('Rival');
    const input = { requestId: request.id, audience: 'everyone', note: '', target: standingAlone() };
    for (const handler of [requestCover, cancelCover, setCoverAudience])
      for (const caller of [rival, maya]) await expect(handler.run(input, caller)).rejects.toThrow('denied');
    await expect(addRequest(rival, { jobId: job.id, classes: request.classes })).rejects.toThrow('denied');
  });
});

describe('a yes', () => {
  it('books the first as a Hired application, and tells the next that it is covered', async () => {
    const requested = await addRequest(studio);
    await changeAndFollow(requested.job, maya, () => take(requested, maya));
    expect(await take(requested, maya)).toBe('booked');
    await expect(take(requested, hannah)).rejects.toThrow('alreadyCovered');
    await expect(take(requested, await addInstructor('Stranger'))).rejects.toThrow('notRegular');

    const { request, job } = await current(requested);
    expect([request.status, job.counts.hired, job.listed]).toEqual(['covered', 1, false]);
    expect(await bookingOf(job, maya)).toMatchObject({
      classes: request.classes,
      pay: [{ rate: pounds(45) }],
      siteName: 'Soho',
    });
    expect(await newsOf(studio)).toEqual([
      `Maya took ${TUESDAY} at Soho, London, and is booked. Rate: £45 per class.`,
    ]);
    expect(await newsOf(maya)).toEqual([expect.stringMatching(/^You are booked with Northlight/)]);
    expect(await newsOf(hannah)).toEqual([`Already covered: Northlight Pilates has someone for ${TUESDAY}.`]);
  });

  it('can be for some classes, and books nothing if one of those has gone', async () => {
    const requested = await addRequest(studio, standingAlone({ times: ['18:00', '19:00'] }));
    const [early, late] = requested.request.classes;
    await take(requested, maya, { classes: [early] });
    await expect(take(requested, hannah)).rejects.toThrow('coverChanged');
    expect((await current(requested)).request).toMatchObject({ status: 'open', wanted: [late] });
    await take(requested, hannah, { classes: [late] });
    expect((await current(requested)).request.status).toBe('covered');
  });

  it('covers two rooms at one hour with two teachers, never one', async () => {
    const rooms = [await addRequest(studio), await addRequest(studio)];
    await take(rooms[0], maya);
    await expect(take(rooms[1], maya)).rejects.toThrow('notFree');
    expect(await take(rooms[1], hannah)).toBe('booked');
  });

  it('books her in her time off only if her screen showed it, and never at another rate than it showed', async () => {
    const requested = await addRequest(studio);
    await setAvailability(maya, { timeOff: [weeksFrom(MONDAY, 1)] });
    const knowing = { acceptedConflicts: { ...NO_CONFLICTS, off: requested.request.classes } };
    await expect(take(requested, maya)).rejects.toThrow('notFree');
    await expect(take(requested, maya, { ...knowing, rate: pounds(60) })).rejects.toThrow('jobChanged');
    await expect(take(requested, maya, { classes: [] })).rejects.toThrow('noClassChosen');
    expect(await take(requested, maya, knowing)).toBe('booked');
  });

  it('keeps her standing offer to the job, but agrees to no lower rate for it', async () => {
    const job = await addJob(studio, { ...block([2], ['18:00'], 4), rate: pounds(45) });
    const week = (number: number) => normalize(within(classSetOf(job), only(dayOfWeek(number, 2))));
    await addApplication(job, maya, week(3));
    await addApplication(job, hannah, week(4));
    await take(await addRequest(studio, { jobId: job.id, classes: week(1) }), maya);
    await changeJob(job, { rate: pounds(30) });
    await take(await addRequest(studio, { jobId: job.id, classes: week(2) }), hannah);

    const offerOf = async (person: Person) => (await applicationOf(job, person).get()).get('offer');
    expect([await offerOf(maya), await offerOf(hannah)]).toEqual([union(week(1), week(3)), week(2)]);
  });

  it('waits for a studio that confirms each one, and can be taken back', async () => {
    await db.doc(`settings/${studio.id}`).set({ coverNeedsConfirming: true });
    const requested = await addRequest(studio);
    const { job } = requested;
    for (const regular of [maya, hannah]) await changeAndFollow(job, regular, () => take(requested, regular));
    expect([await storedIn('bookings'), (await current(requested)).request.isOpenToAll]).toEqual([[], false]);
    expect(await newsOf(studio)).toHaveLength(2);

    await decline(requested, maya);
    expect(await hireInto(job, maya)).toMatchObject({ outcome: 'impossible' });
    await take(requested, maya);
    await changeAndFollowJob(job, () => hireInto(job, hannah));
    expect((await current(requested)).request.status).toBe('covered');
    expect((await newsOf(maya)).at(-1)).toMatch(/^Already covered/);
  });
});

describe('opening to all', () => {
  let stranger: Person;
  beforeEach(
    async () => void (stranger = await addInstructor('Stranger', { jobTypesWanted: ['temporary'] })),
  );

  const isOpened = async (requested: Requested) => {
    const { request, job } = await current(requested);
    const alerts = await newsOf(stranger);
    expect([job.listed, alerts.length]).toEqual([request.isOpenToAll, Number(request.isOpenToAll)]);
    return request.isOpenToAll;
  };

  it('comes when the last regular who was asked declines, and they can still take it', async () => {
    const requested = await addRequest(studio);
    await decline(requested, maya);
    expect(await isOpened(requested)).toBe(false);
    await decline(requested, hannah);
    expect(await isOpened(requested)).toBe(true);
    expect(await newsOf(maya)).toHaveLength(1);

    await changeAndFollow(requested.job, stranger, () => addApplication(requested.job, stranger));
    await changeAndFollowJob(await readJob(requested.job.id), () => take(requested, maya));
    await sweepRequests();
    expect((await newsOf(stranger)).slice(1)).toEqual([expect.stringMatching(/^Already covered/)]);
  });

  it('comes at once if no regular was asked', async () => {
    for (const regular of [maya, hannah]) await setAvailability(regular, { timeOff: [weeksFrom(MONDAY, 1)] });
    expect(await isOpened(await addRequest(studio))).toBe(true);
  });

  it('comes at its time and not before, once, however often the schedule runs', async () => {
    const requested = await addRequest(studio);
    const { opensAt, createdAt } = requested.request;
    expect(Math.round((opensAt - createdAt) / HOUR)).toBe(24);
    await at(opensAt - 1);
    expect(await isOpened(requested)).toBe(false);
    await Promise.all([at(opensAt), at(opensAt + HOUR)]);
    await at(opensAt + 2 * HOUR);
    expect(await isOpened(requested)).toBe(true);
  });

  it('never comes by itself for a studio that turned it off', async () => {
    await db.doc(`settings/${studio.id}`).set({ coverOpensToAll: false });
    const requested = await addRequest(studio);
    const audience = (chosen: string) =>
      setCoverAudience.run({ requestId: requested.request.id, audience: chosen }, studio);
    for (const regular of [maya, hannah]) await decline(requested, regular);
    await at(Date.now() + 3 * DAY);
    expect(await isOpened(requested)).toBe(false);

    await audience('everyone');
    expect(await isOpened(requested)).toBe(true);
    await expect(audience('regulars')).rejects.toThrow('openedAlready');
    await changeAndFollowJob(requested.job, () => addHire(requested.job, stranger));
    expect((await current(requested)).request.status).toBe('covered');
  });

  it('is finished by the sweep if its trigger never ran', async () => {
    const requestId = await requestCover.run(
      { requestId: 'lost', target: standingAlone(), note: '' },
      studio,
    );
    await at(Date.now() + 2 * DAY);
    expect([await isOpened(await readRequest(requestId)), (await newsOf(maya)).length]).toEqual([true, 1]);
  });
});

describe('the end of a request', () => {
  it('is warned of once, three hours ahead, and then passes', async () => {
    const requested = await addRequest(studio, standingAlone({ times: ['18:00', '19:00'] }));
    const { start } = firstClassOf(requested.request.classes, 'Europe/London');
    await at(start - 3 * HOUR - 1);
    expect(await newsOf(studio)).toEqual([]);
    await Promise.all([at(start - 3 * HOUR), at(start - 3 * HOUR)]);
    await at(start - HOUR);
    expect(await newsOf(studio)).toEqual([expect.stringMatching(/^Nobody is booked yet for 2 classes/)]);

    await at(start + HOUR);
    expect(await stored(`coverRequests/${requested.request.id}`)).toMatchObject({
      status: 'missed',
      dueAt: null,
    });
  });

  it('by cancelling closes its own job, and tells those who were asked', async () => {
    const requested = await addRequest(studio);
    await decline(requested, maya);
    for (let tap = 0; tap < 2; tap++) await cancelCover.run({ requestId: requested.request.id }, studio);
    await expect(take(requested, hannah)).rejects.toThrow('requestCancelled');
    expect((await current(requested)).job.status).toBe('closed');
    expect(await newsOf(maya)).toEqual([`Northlight Pilates cancelled its cover request for ${TUESDAY}.`]);
  });

  it('by cancelling leaves another job’s classes open, and is refused once she is booked', async () => {
    const job = await addJob(studio, block([2], ['18:00'], 1));
    const target = { jobId: job.id, classes: classSetOf(job) };
    await cancelCover.run({ requestId: (await addRequest(studio, target)).request.id }, studio);

    const again = await addRequest(studio, target);
    await take(again, maya);
    await expect(cancelCover.run({ requestId: again.request.id }, studio)).rejects.toThrow('alreadyCovered');
  });
});
