import { beforeEach, describe, expect, it } from 'vitest';

import { clearDatabase } from '@/dev/local/emulator-data';
import { hiddenPath } from '@/features/safety/safety.logic';
import { db } from '@/functions/src/database';
import { announceMessage } from '@/functions/src/messaging/message-sent';
import { registerDevice } from '@/functions/src/notifications/devices';
import { pushNotice } from '@/functions/src/notifications/push';
import { checkPushReceipts } from '@/functions/src/notifications/receipts';
import { applyBlock } from '@/functions/src/safety/apply-block';
import {
  addBlock,
  addInstructor,
  addMessage,
  addStudio,
  type Person,
  pushesTo,
  stored,
  storedIn,
  unreadOf,
} from '@/tests/support/world';
import { HOUR } from '@/utils/dates';
import { pairId } from '@/utils/ids';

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
    await db
      .doc(`readMarkers/${pairId(first.threadId, maya.id)}`)
      .set({ lastReadAt: new Date(first.sentAt) });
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
    expect([await unread(), await stored(hiddenPath(studio.id))]).toEqual([1, { userIds: [] }]);
  });
});

describe('push', () => {
  it('follows her switches', async () => {
    await register(maya);
    await db.doc(`settings/${maya.id}`).set({ pushMessages: false });
    await send();
    await pushNotice(maya.id, { id: 'one', kind: 'invited', jobId: 'job', jobTitle: 'Cover', createdAt: 1 });
    expect(await pushesTo(maya)).toMatchObject([{ body: 'You are invited to apply.' }]);
  });

  it.each(['busy', 'limited'])('is tried again when the service is %s', async (word) => {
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

  it('leaves the first account when another signs in on the same phone', async () => {
    const [hannah, token] = [await addInstructor('Hannah'), tokenNamed('shared')];
    await register(maya, token);
    await register(hannah, token);
    await send('For Maya');
    await send('For Hannah', hannah);
    expect([await pushesTo(maya), await pushesTo(hannah)]).toMatchObject([[], [{ to: token }]]);
  });
});
