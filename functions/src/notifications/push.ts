import { z } from 'zod';

import type { Role } from '@/features/account/account.logic';
import { unreadCollection } from '@/features/messaging/message.collection';
import { totalUnread, unreadCounts } from '@/features/messaging/unread.logic';
import { noticeText, noticeTitle } from '@/features/notifications/notice-text.logic';
import type { Notice } from '@/features/notifications/notice.collection';
import {
  ALERT_KINDS,
  isVital,
  needsCover,
  targetOfNotice,
  type PushTarget,
} from '@/features/notifications/notice.logic';
import { deviceCalendarSchema, PUSH_CHANNEL } from '@/features/notifications/push.logic';
import { inLanguage, text } from '@/localization';
import { createFormats } from '@/utils/date-formats';
import { HOUR } from '@/utils/dates';
import { shortened } from '@/utils/shortened';

import { inTransaction } from '../database';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { readerOf, readMany } from '../reading';
import { openContact } from '../safety/contact';
import { sha256 } from '../sha256';
import { deliverOnce } from './delivery';
import { devicesOf, MAX_DEVICES } from './devices';
import { readPreferences } from './preferences';
import type { Device } from './push.collection';

/** A whole push may have 4,096 bytes, and a character up to four. */
const MAX_BODY_LENGTH = 600;

type Push = {
  senderId: string;
  /** Names this push, so that it is sent once. */
  key: string;
  /** On the phone, a push replaces an earlier one of the same group. */
  group: string;
  rateLimit: RateLimit | null;
  /** Called in each phone's own language, and with its style of dates. */
  wordsFor(role: Role, calendar: z.infer<typeof deviceCalendarSchema>): { title: string; body: string };
  target: PushTarget;
};

/** The recipient, if this may reach her. Asked at the last moment, since a trigger may run long after its cause. */
const allowedRecipient = (userId: string, { senderId, key, rateLimit, target }: Push) =>
  inTransaction(async (transaction) => {
    const contact = await openContact(transaction, senderId, userId);
    if (!contact.allows(target.kind)) return null;
    const withinLimit = rateLimit === null || (await consumeRateLimit(transaction, userId, rateLimit, key));
    return withinLimit ? contact.recipient : null;
  });

type Recipient = { userId: string; role: Role; devices: Device[]; badge?: number };

export async function pushToDevices(
  { userId, role, devices, badge }: Recipient,
  { key, group, wordsFor, target }: Push,
) {
  // Hashed, since Apple allows a collapse id 64 bytes.
  const groupId = sha256(group);
  const message = {
    badge,
    data: { userId, target },
    sound: 'default',
    // At its usual priority, a sleeping Android phone holds a push back.
    priority: 'high' as const,
    channelId: PUSH_CHANNEL,
    collapseId: groupId,
    tag: groupId,
  };
  await Promise.all(
    devices.map(({ id, token, calendar, language }) =>
      deliverOnce(key, id, {
        ...message,
        ...inLanguage(language, () => wordsFor(role, calendar)),
        to: token,
      }),
    ),
  );
}

export async function pushTo(userId: string, push: Push) {
  const { target } = push;
  const reader = readerOf();
  const devices = (await devicesOf(reader, userId)).slice(0, MAX_DEVICES);
  if (devices.length === 0) return;

  const [preferences, [unread]] = await Promise.all([
    readPreferences(reader, userId),
    readMany(reader, [unreadCollection.doc({ userId })]),
  ]);
  const wanted = target.kind === 'message' ? preferences.pushMessages : preferences.pushNotices;
  const recipient = wanted && (await allowedRecipient(userId, push));
  if (!recipient) return;

  const badge = totalUnread(unreadCounts(unread?.threads ?? {}));
  await pushToDevices({ userId, role: recipient.role, devices, badge }, push);
}

export function pushOfNotice(userId: string, notice: Notice, senderId: string): Push {
  const { id, kind, jobId } = notice;
  return {
    senderId,
    key: `${userId}_${id}`,
    group: isVital(notice) ? id : `${jobId}_${senderId}_${kind}`,
    rateLimit: isVital(notice) ? null : { name: `noticePushes_${senderId}`, uses: 10, period: HOUR },
    wordsFor: (role, { zone, ...calendar }) => ({
      title: needsCover(notice, role) ? text.notices.needsCover(noticeTitle(notice)) : noticeTitle(notice),
      body: shortened(
        noticeText(notice, role, createFormats({ ...calendar, zone: zone ?? notice.zone ?? 'UTC' })),
        MAX_BODY_LENGTH,
      ),
    }),
    target: targetOfNotice({ ...notice, senderId }, Date.now()),
  };
}

/** Alerts are pushed as they are written. */
export async function pushNotice(userId: string, notice: Notice) {
  const isAlert = ALERT_KINDS.some((kind) => kind === notice.kind);
  if (notice.senderId && !isAlert) await pushTo(userId, pushOfNotice(userId, notice, notice.senderId));
}
