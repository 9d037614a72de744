import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { normalize } from '@/engine/class-sets';
import { within, type ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import type { Job } from '@/features/jobs/job.collection';
import { db } from '@/functions/src/database';
import { announceMessage } from '@/functions/src/messaging/message-sent';
import { MAX_DEVICES, registerDevice } from '@/functions/src/notifications/devices';
import { pushNotice } from '@/functions/src/notifications/push';
import { checkPushReceipts } from '@/functions/src/notifications/receipts';
import { applyBlock } from '@/functions/src/safety/apply-block';
import { block, MONDAY } from '@/tests/support/dates';
import {
  addApplication,
  addBlock,
  addInstructor,
  addJob,
  addMessage,
  addStudio,
  hireInto,
  moveTo,
  noticesOf,
  pushesTo,
  stored,
  storedIn,
  unreadOf,
  type Person,
} from '@/tests/support/world';
import { HOUR, MINUTE, weeksFrom } from '@/utils/dates';
import { unique } from '@/utils/lists';

import { changeAndFollow, pushAllNotices } from './triggers';

let maya: Person, studio: Person;

beforeEach(async () => {
  await clearDatabase();
  [maya, studio] = [await addInstructor(), await addStudio()];
});

const tokenNamed = (word: string) => `ExponentPushToken[${word}-${Date.now()}]`;
const register = (person: Person, token = tokenNamed('phone')) => registerDevice.run({ token }, person);
const send = async (words?: string, to = maya) => announceMessage(await addMessage(studio, to, words));
const unread = () => unreadOf(maya);

describe('a message', () => {
  it('makes one thread, one unread and one push, however often its trigger runs', async () => {
    await register(maya);
    const message = await addMessage(studio, maya, 'Free on Tuesday?');
    await announceMessage(message);
    await announceMessage(message);
    expect(await storedIn('threads')).toMatchObject([{ lastText: 'Free on Tuesday?' }]);
    expect(await unread()).toBe(1);
    expect(await pushesTo(maya)).toMatchObject([
      { title: studio.name, body: 'Free on Tuesday?', badge: 1, data: { target: { senderId: studio.id } } },
    ]);
  });

  it('is counted rightly when triggers arrive out of order', async () => {
    const [first, second] = [
      await addMessage(studio, maya, 'First'),
      await addMessage(studio, maya, 'Second'),
    ];
    await db.doc(`readMarkers/${first.threadId}_${maya.id}`).set({ lastReadAt: new Date(first.sentAt) });
    await announceMessage(second);
    await announceMessage(first);
    expect([await unread(), (await storedIn('threads'))[0].lastText]).toEqual([1, 'Second']);
  });

  it('of the longest length still fits in a push', async () => {
    await register(maya);
    await send('🤸'.repeat(1000));
    expect(await pushesTo(maya)).toHaveLength(1);
  });

  it('stops counting as unread during a block', async () => {
    await send();
    const block = await addBlock(maya, studio);
    expect(await unread()).toBe(0);
    await block.delete();
    await applyBlock(maya.id, studio.id);
    expect([await unread(), await stored(`users/${studio.id}/state/hidden`)]).toEqual([1, { userIds: [] }]);
  });
});

describe('push', () => {
  it('follows her switches', async () => {
    await register(maya);
    await db.doc(`settings/${maya.id}`).set({ pushMessages: false });
    await send();
    await pushNotice(maya.id, {
      id: 'one',
      kind: 'invited',
      senderId: studio.id,
      jobId: 'job',
      jobTitle: 'Cover',
      createdAt: 1,
    });
    expect(await pushesTo(maya)).toMatchObject([{ body: 'The studio invited you to apply.' }]);
  });

  it.each(['busy', 'limited', 'silent'])('is tried again when the service is %s', async (word) => {
    await register(maya, tokenNamed(word));
    await send();
    expect(await pushesTo(maya)).toHaveLength(1);
  });

  it('drops a token that a ticket or a receipt calls dead', async () => {
    const alive = tokenNamed('phone');
    for (const token of [tokenNamed('dead'), tokenNamed('gone'), alive]) await register(maya, token);
    await send();
    expect(await storedIn('pushTokens')).toHaveLength(2);
    await checkPushReceipts(Date.now() + HOUR);
    expect(await storedIn('pushTokens')).toMatchObject([{ token: alive }]);
  });

  it('goes to her ten most recent phones', async () => {
    const tokens = Array.from({ length: MAX_DEVICES + 2 }, (_, index) => tokenNamed(`phone${index}`));
    for (const token of tokens) await register(maya, token);
    expect((await storedIn('pushTokens')).map(({ token }) => token).sort()).toEqual(tokens.slice(2).sort());
  });

  it('leaves the first account when another signs in on the same phone', async () => {
    const [hannah, token] = [await addInstructor('Hannah'), tokenNamed('shared')];
    await register(maya, token);
    await register(hannah, token);
    await send('For Maya');
    await send('For Hannah', hannah);
    expect([await pushesTo(maya), await pushesTo(hannah)]).toMatchObject([[], [{ to: token }]]);
  });
});

describe('a flood from one sender', () => {
  let job: Job;
  beforeEach(async () => {
    job = await addJob(studio, block([2], ['18:00']));
    await addApplication(job, maya);
    await register(maya);
  });

  it('of offers makes no notice while unchanged, and one in ten minutes otherwise', async () => {
    const start = Date.parse(MONDAY);
    const save = (offer: ClassSet, minute: number) =>
      changeAndFollow(job, maya, (application) =>
        application.update({ offer, offeredAt: new Date(start + minute * MINUTE) }),
      );

    for (const minute of [-30, -20, -10]) await save(normalize(classSetOf(job)), minute);
    expect(await noticesOf(studio)).toEqual([]);

    for (const weeks of [1, 2, 3]) await save(within(classSetOf(job), weeksFrom(MONDAY, weeks)), weeks);
    expect(await noticesOf(studio)).toEqual([expect.stringMatching(/^Maya Okafor now offers 3 classes/)]);
  });

  it('of messages is all counted, but makes ten pushes that replace each other', async () => {
    for (let count = 0; count < 12; count++) await send();
    const pushes = await pushesTo(maya);
    expect([await unread(), pushes.length]).toEqual([12, 10]);
    expect(unique(pushes.flatMap(({ collapseId, tag }) => [collapseId, tag]))).toEqual([
      expect.stringMatching(/^\w{64}$/),
    ]);
  });

  it('of stage changes makes ten pushes, and never holds back a booking', async () => {
    for (let count = 0; count < 12; count++) await moveTo(job, maya, count % 2 ? 'new' : 'interview');
    await hireInto(job, maya);
    await pushAllNotices(maya);
    expect((await pushesTo(maya)).slice(10)).toMatchObject([
      { body: expect.stringContaining('hired you for 8 classes') },
    ]);
  });
});
