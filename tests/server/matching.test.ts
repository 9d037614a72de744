import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { CITIES } from '@/dev/sample/people';
import { HOUR_PRESETS, withWindows } from '@/features/availability/hours.logic';
import type { Job } from '@/features/jobs/job.collection';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { db } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { invite } from '@/functions/src/hiring/invite';
import { WHO_IS_FREE_LIMIT, whoIsFree } from '@/functions/src/hiring/who-is-free';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { block, MONDAY } from '@/tests/support/dates';
import { addBlock, addInstructor, addJob, addStudio, noticesOf, type Person } from '@/tests/support/world';
import { WEEKDAYS, weeksFrom } from '@/utils/dates';

let studio: Person, job: Job;

beforeEach(async () => {
  await clearDatabase();
  studio = await addStudio();
  job = await addJob(studio, block([2, 4], ['18:00', '19:00']));
});

const ask = () => whoIsFree.run({ jobId: job.id }, studio);
const ranking = async () =>
  (await ask()).instructors.map(({ displayName, free }) => `${displayName} ${free}`);

describe('Who is free', () => {
  it('ranks by free classes, counts visitors, and lists unknown availability last', async () => {
    await addInstructor('Unknown', { availability: null });
    await addInstructor('Visitor', {
      place: CITIES.sydney,
      availability: { trips: [{ ...weeksFrom(MONDAY, 2), place: CITIES.london }] },
    });
    await addInstructor('Holiday', { availability: { timeOff: [weeksFrom(MONDAY, 1)] } });
    await addInstructor('Free');
    expect(await ranking()).toEqual(['Free 32', 'Holiday 28', 'Visitor 8', 'Unknown null']);
  });

  it('leaves out whoever is away, unsuited, hidden, opted out, blocked or unreadable', async () => {
    await addInstructor('Away', {
      availability: { trips: [{ ...weeksFrom(MONDAY, 8), place: CITIES.lisbon }] },
    });
    await addInstructor('Small radius', {
      place: { ...CITIES.london, lat: 51.61 },
      availability: { radiusKm: 10 },
    });
    await addInstructor('Mat only', { apparatus: ['mat'] });
    await addInstructor('Permanent only', { jobTypesWanted: ['permanent'] });
    await addInstructor('Hidden', { visible: false });
    await addInstructor('Draft', { status: 'draft' });
    await addInstructor('Opted out', { availability: { discoverable: false } });
    await addBlock(await addInstructor('Blocker'), studio);
    const malformed = await addInstructor('Malformed');
    await db.doc(`availability/${malformed.id}`).update({ hours: [{ day: 'any' }] });
    await refreshMatching(malformed.id);
    await addInstructor('Free');
    expect(await ranking()).toEqual(['Free 32']);
  });

  it('tells a studio a count and nothing else of her week', async () => {
    await addInstructor();
    expect(
      Object.keys((await ask()).instructors[0])
        .sort()
        .join(' '),
    ).toBe('apparatus displayName free headline id isRegular photoUrl place yearsTeaching');
  });

  it('is rate-limited', async () => {
    for (let use = 0; use < WHO_IS_FREE_LIMIT.uses; use++) await ask();
    await expect(ask()).rejects.toThrow('tooOften');
  });
});

describe('an invitation', () => {
  const send = ({ id }: Person) => invite.run({ jobId: job.id, instructorId: id }, studio);

  it('goes once per job and instructor', async () => {
    const maya = await addInstructor();
    await send(maya);
    await send(maya);
    expect(await noticesOf(maya)).toEqual([
      expect.stringMatching(/^Northlight Pilates invited you to apply for 32 classes/),
    ]);
  });

  it('reaches neither a hidden instructor nor a blocker', async () => {
    const blocker = await addInstructor();
    await addBlock(blocker, studio);
    await expect(send(blocker)).rejects.toThrow('personUnavailable');
    await expect(send(await addInstructor('Hidden', { visible: false }))).rejects.toThrow(
      'personUnavailable',
    );
  });
});

describe('alerts', () => {
  const countsFor = (...people: Person[]) =>
    Promise.all(
      people.map(
        async (person) =>
          (await noticesOf(person)).filter((notice) => notice.includes('fit your schedule')).length,
      ),
    );

  it('tell each instructor that a new job fits, once, unless she turned them off or blocked the studio', async () => {
    const [fits, silent, blocker] = [await addInstructor(), await addInstructor(), await addInstructor()];
    const busy = await addInstructor('Busy', {
      availability: { hours: withWindows([], WEEKDAYS, HOUR_PRESETS.mornings) },
    });
    await db.doc(`settings/${silent.id}`).set({ jobAlerts: false });
    await refreshMatching(silent.id);
    await addBlock(blocker, studio);
    await alertPublished(job.id);
    await alertPublished(job.id);
    expect(await countsFor(fits, silent, blocker, busy)).toEqual([1, 0, 0, 0]);
  });

  it('stop at the daily limit', async () => {
    const maya = await addInstructor();
    for (let count = 0; count <= DAILY_ALERT_LIMIT; count++)
      await alertPublished((await addJob(studio, block([1], ['09:00']))).id);
    expect(await countsFor(maya)).toEqual([DAILY_ALERT_LIMIT]);
  });
});
