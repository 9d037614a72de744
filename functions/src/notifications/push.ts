import { unreadCollection } from '@/features/messaging/message.collection';
import { totalUnread, unreadCounts } from '@/features/messaging/unread.logic';
import type { Notice } from '@/features/notifications/notice.collection';
import { noticeText, type PushTarget } from '@/features/notifications/notice.logic';
import { PUSH_CHANNEL } from '@/features/notifications/push.logic';
import { DEFAULT_PREFERENCES, settingsCollection } from '@/features/notifications/settings.collection';
import { HOUR } from '@/utils/dates';

import { inTransaction } from '../database';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { readerOf, readMany } from '../reading';
import { openContact } from '../safety/contact';
import { sha256 } from '../sha256';
import { deliverOnce } from './delivery';
import { devicesOf, MAX_DEVICES } from './devices';

type Push = {
  senderId: string;
  /** Names this push, so that it is sent once. */
  key: string;
  /** On the phone, a push replaces an earlier one of the same group. */
  group: string;
  rateLimit: RateLimit | null;
  title: string;
  body: string;
  target: PushTarget;
};

/** Asked again at the last moment, since a trigger may run long after its cause. */
const mayPush = (userId: string, { senderId, key, rateLimit, target }: Push) =>
  inTransaction(async (transaction) => {
    const contact = await openContact(transaction, senderId, userId);
    if (!contact.allows(target.kind)) return false;
    return rateLimit === null || consumeRateLimit(transaction, userId, rateLimit, key);
  });

export async function pushTo(userId: string, push: Push) {
  const { key, group, title, body, target } = push;
  const reader = readerOf();
  const devices = (await devicesOf(reader, userId)).slice(0, MAX_DEVICES);
  if (devices.length === 0) return;

  const [[preferences = DEFAULT_PREFERENCES], [unread]] = await Promise.all([
    readMany(reader, [settingsCollection.doc({ userId })]),
    readMany(reader, [unreadCollection.doc({ userId })]),
  ]);
  const wanted = target.kind === 'message' ? preferences.pushMessages : preferences.pushNotices;
  if (!wanted || !(await mayPush(userId, push))) return;

  // Hashed, since Apple allows a collapse id 64 bytes.
  const groupId = sha256(group);
  const message = {
    title,
    body,
    badge: totalUnread(unreadCounts(unread?.threads ?? {})),
    data: { userId, target },
    sound: 'default',
    channelId: PUSH_CHANNEL,
    collapseId: groupId,
    tag: groupId,
  };
  await Promise.all(devices.map((device) => deliverOnce(key, device.id, { ...message, to: device.token })));
}

export async function pushNotice(userId: string, notice: Notice) {
  const { id, kind, senderId, jobId, classes = [] } = notice;
  if (!senderId) return;
  // News that classes were booked or freed is never held back, nor replaced by later news.
  const changesBookings = kind !== 'timetable' && classes.length > 0;

  await pushTo(userId, {
    senderId,
    key: `${userId}_${id}`,
    group: changesBookings ? id : `${jobId}_${kind}`,
    rateLimit: changesBookings ? null : { name: `noticePushes_${senderId}`, uses: 10, period: HOUR },
    title: notice.jobTitle,
    body: noticeText(notice),
    target: { kind, jobId },
  });
}
