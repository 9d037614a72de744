import { GrpcStatus } from 'firebase-admin/firestore';
import type { ExpoPushMessage } from 'expo-server-sdk';
import { error as logError } from 'firebase-functions/logger';
import pRetry from 'p-retry';

import { DAY, MINUTE } from '@/utils/dates';

import { inTransaction, refOf } from '../database';
import { readerOf, readOne } from '../reading';
import { askPushService } from './push-service';
import { pushDeliveriesCollection, pushTokensCollection } from './push.collection';

/** Longer than a trigger can run, so an older claim belongs to one that died. */
const CLAIM_LIFE = 6 * MINUTE;
const RECORD_LIFE = 7 * DAY;

const newClaim = () => ({ claimedAt: new Date(), expiresAt: new Date(Date.now() + RECORD_LIFE) });

/** True if this run is the one to send. Throws, for a later retry, while another run is at it. */
async function claim(ids: { key: string; deviceId: string }) {
  const delivery = pushDeliveriesCollection.doc(ids);
  try {
    // A first try, as nearly all are, then costs no read.
    await refOf(delivery).create(newClaim());
    return true;
  } catch (error) {
    if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }

  return inTransaction(async (transaction) => {
    const earlier = await readOne(readerOf(transaction), delivery);
    if (earlier?.done) return false;
    if (earlier && earlier.claimedAt > Date.now() - CLAIM_LIFE) throw new Error('This push is being sent.');
    transaction.set(refOf(delivery), newClaim());
    return true;
  });
}

async function requestTicket(message: ExpoPushMessage) {
  const [ticket] = await askPushService((service) => service.sendPushNotificationsAsync([message]));
  if (ticket?.status === 'error' && ticket.details?.error === 'MessageRateExceeded')
    throw new Error(ticket.details.error);
  return ticket;
}

export async function deliverOnce(key: string, deviceId: string, message: ExpoPushMessage) {
  if (!(await claim({ key, deviceId }))) return;
  const delivery = refOf(pushDeliveriesCollection.doc({ key, deviceId }));

  const ticket = await pRetry(() => requestTicket(message), { retries: 3, minTimeout: 500 }).catch(
    async (error: unknown) => {
      await delivery.delete();
      throw error;
    },
  );

  const awaitingReceipt =
    ticket?.status === 'ok' ? { ticketId: ticket.id, deviceId, sentAt: new Date() } : {};
  await delivery.update({ done: true, ...awaitingReceipt });
  if (ticket?.status === 'error') await settleFailure(ticket.details?.error, deviceId);
}

export async function settleFailure(error: string | undefined, deviceId: string) {
  if (error === 'DeviceNotRegistered') await refOf(pushTokensCollection.doc({ deviceId })).delete();
  else logError(`The push service refused a message: ${error}`);
}
