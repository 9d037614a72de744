import type { ExpoPushMessage } from 'expo-server-sdk';
import type { DocumentReference } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import pRetry from 'p-retry';

import { totalUnread, unreadCounts, unreadPath, unreadSchema } from '@/features/messaging/unread.logic';
import { type Notice, noticeText, type PushTarget } from '@/features/notifications/notice.logic';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  PUSH_CHANNEL,
} from '@/features/notifications/preferences.logic';
import { DAY, MINUTE } from '@/utils/dates';

import { db, inTransaction, matching, readerOf, readOne } from '../database';
import { pushService } from './push-service';

/** Longer than a trigger can run, so an older claim belongs to one that died. */
const CLAIM_LIFE = 6 * MINUTE;
const RECORD_LIFE = 7 * DAY;

type Push = { key: string; title: string; body: string; target: PushTarget };

/** True if this run is the one to send. Throws, for a later retry, while another run is at it. */
const claim = (delivery: DocumentReference) =>
  inTransaction(async (transaction) => {
    const earlier = (await transaction.get(delivery)).data();
    if (earlier?.done) return false;
    if (earlier && earlier.claimedAt.toMillis() > Date.now() - CLAIM_LIFE)
      throw new Error('This push is being sent.');
    transaction.set(delivery, { claimedAt: new Date(), expiresAt: new Date(Date.now() + RECORD_LIFE) });
    return true;
  });

async function sendOnce(key: string, device: DocumentReference, message: ExpoPushMessage) {
  const delivery = db.doc(`pushDeliveries/${key}_${device.id}`);
  if (!(await claim(delivery))) return;
  const send = async () => {
    const [ticket] = await pushService().sendPushNotificationsAsync([message]);
    if (ticket?.status === 'error' && ticket.details?.error === 'MessageRateExceeded')
      throw new Error(ticket.details.error);
    return ticket;
  };
  const ticket = await pRetry(send, { retries: 3, minTimeout: 500 }).catch(async (error: unknown) => {
    await delivery.delete();
    throw error;
  });
  const awaitingReceipt =
    ticket?.status === 'ok' ? { ticketId: ticket.id, deviceId: device.id, sentAt: new Date() } : {};
  await delivery.update({ done: true, ...awaitingReceipt });
  if (ticket?.status === 'error') await settleFailure(ticket.details?.error, device.id);
}

export async function settleFailure(error: string | undefined, deviceId: string) {
  if (error === 'DeviceNotRegistered') await db.doc(`pushTokens/${deviceId}`).delete();
  else logError(`The push service refused a message: ${error}`);
}

export async function pushTo(userId: string, { key, title, body, target }: Push) {
  const devices = await matching('pushTokens', { userId }).get();
  if (devices.empty) return;
  const [stored, unread] = await Promise.all([
    readOne(readerOf(), `settings/${userId}`, preferencesSchema),
    readOne(readerOf(), unreadPath(userId), unreadSchema),
  ]);
  const preferences = stored ?? DEFAULT_PREFERENCES;
  if (!(target.kind === 'message' ? preferences.pushMessages : preferences.pushNotices)) return;

  const badge = totalUnread(unreadCounts(unread?.threads ?? {}));
  const message = { title, body, badge, data: { userId, target }, sound: 'default', channelId: PUSH_CHANNEL };
  await Promise.all(
    devices.docs.map((device) => sendOnce(key, device.ref, { ...message, to: device.get('token') })),
  );
}

export const pushNotice = (userId: string, notice: Notice) =>
  pushTo(userId, {
    key: `${userId}_${notice.id}`,
    title: notice.jobTitle,
    body: noticeText(notice),
    target: { kind: notice.kind, jobId: notice.jobId },
  });
