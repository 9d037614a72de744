import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { terminate } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import { LOOPBACK } from '@/dev/local/addresses';
import { messageDeliverer } from '@/features/messaging/deliver-source';
import { messagesCollection } from '@/features/messaging/message.collection';
import { createOutboxSender, type Outgoing } from '@/features/messaging/outbox.logic';
import { matching } from '@/functions/src/database';
import { addInstructor, addMessage, addStudio } from '@/tests/support/world';
import { seededRandom } from '@/utils/seeded-random';

import { connectAs, FIRESTORE_PORT } from './client';
import { times } from './operations';

const DROPS_PER_PACKET = 0.015;

/** A way to the emulator that cuts the connection at random, losing a request or its answer. */
async function openFlakyLink(random: () => number) {
  const server = createServer((phone) => {
    const emulator = connect(FIRESTORE_PORT, LOOPBACK);
    const cut = () => [phone, emulator].forEach((socket) => socket.destroy());
    for (const [from, to] of [
      [phone, emulator],
      [emulator, phone],
    ] as const) {
      from
        .on('data', (packet) => (random() < DROPS_PER_PACKET ? cut() : to.write(packet)))
        .on('error', cut)
        .on('close', cut);
    }
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return (server.address() as AddressInfo).port;
}

async function converse(count: number, random: () => number) {
  const [sender, studio, port] = await Promise.all([addInstructor(), addStudio(), openFlakyLink(random)]);
  // The studio writes first, which lifts the limit on unanswered messages.
  const { threadId } = await addMessage(studio, sender);
  const unwritten = Array.from({ length: count }, (_, index): Outgoing => ({
    clientId: randomUUID(),
    threadId,
    text: String(index),
    refusal: null,
  }));

  // Each turn is one life of the app, which is killed in the middle of sending.
  for (let disk: Outgoing[] = []; unwritten.length > 0 || disk.some(({ refusal }) => !refusal);) {
    const firestore = connectAs(sender.id, port);
    disk.push(...unwritten.splice(0, 12));
    const outbox = createStore(() => ({ messages: disk }));
    const { flush, stop } = createOutboxSender(outbox, messageDeliverer(firestore, sender.id));
    await Promise.race([Promise.allSettled([flush()]), setTimeout(50 + random() * 900)]);
    stop();
    void terminate(firestore);
    // Sometimes the app dies before the disk learns what was delivered.
    if (random() < 0.75) disk = outbox.getState().messages;
  }

  const stored = await matching(messagesCollection.under({ threadId })).orderBy('sentAt').get();
  const arrived = stored.docs
    .filter((one) => one.get('senderId') === sender.id)
    .map((one) => Number(one.get('text')));
  const distinct = new Set(arrived).size;
  return {
    messages: count,
    lost: count - distinct,
    duplicated: arrived.length - distinct,
    outOfOrder: arrived.filter((number, index) => number < (arrived[index - 1] ?? 0)).length,
  };
}

export async function sendThroughOutboxes(senders: number, each: number) {
  const results = await times(senders, (index) => converse(each, seededRandom(index + 1)));
  const total = (name: keyof (typeof results)[number]) =>
    results.reduce((sum, result) => sum + result[name], 0);
  return {
    messages: total('messages'),
    lost: total('lost'),
    duplicated: total('duplicated'),
    outOfOrder: total('outOfOrder'),
  };
}
