import {
  type Change,
  type DocumentSnapshot,
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { runWith } from 'firebase-functions/v1';

import { bookingSchema } from '@/features/hiring/booking.logic';
import { messageSchema } from '@/features/messaging/message.logic';
import { noticeSchema } from '@/features/notifications/notice.logic';

import { eraseAccount } from './account/erase';
import { refreshNameCopies } from './account/name-copies';
import { createApi } from './api';
import { parseSnapshot } from './database';
import { alertFreed, alertPublished } from './hiring/alerts';
import { followApplication } from './hiring/application-changed';
import { retireJob, sweepJobs } from './jobs/closing';
import { announceMessage } from './messaging/message-sent';
import { recountUnread } from './messaging/unread';
import { pushNotice } from './notifications/push';
import { checkPushReceipts } from './notifications/receipts';
import { storeNamed } from './purchases/stores';
import { applyBlock } from './safety/apply-block';
import { secrets } from './settings';

const on = <Path extends string>(document: Path) => ({ document, retry: true, timeoutSeconds: 300 });

const changed = (change: Change<DocumentSnapshot> | undefined, ...fields: string[]) =>
  fields.some((field) => change?.before.get(field) !== change?.after.get(field));

export const api = createApi(storeNamed);

export const jobWritten = onDocumentWritten(on('jobs/{jobId}'), async ({ data, params }) => {
  if (!changed(data, 'status')) return;
  if (data?.after.get('status') === 'open') await alertPublished(params.jobId);
  if (data?.after.get('status') === 'closed') await retireJob(params.jobId);
});

export const applicationWritten = onDocumentWritten(on('applications/{id}'), ({ data, id }) =>
  followApplication(data?.before.data(), data?.after.data(), id),
);

export const bookingWritten = onDocumentWritten(on('bookings/{id}'), async ({ data, id }) => {
  const before = parseSnapshot(bookingSchema, data?.before);
  if (before) await alertFreed(before, parseSnapshot(bookingSchema, data?.after), id);
});

export const studioWritten = onDocumentWritten(on('studios/{userId}'), async ({ data, params }) => {
  if (changed(data, 'name', 'logoUrl')) await refreshNameCopies(params.userId);
});

export const resumeWritten = onDocumentWritten(on('resumes/{userId}'), async ({ data, params }) => {
  if (changed(data, 'displayName', 'photoUrl', 'status')) await refreshNameCopies(params.userId);
});

export const messageCreated = onDocumentCreated(
  { ...on('threads/{threadId}/messages/{id}'), secrets },
  async ({ data }) => {
    const message = parseSnapshot(messageSchema, data);
    if (message) await announceMessage(message);
  },
);

export const readMarkerWritten = onDocumentWritten(on('readMarkers/{id}'), async ({ data }) => {
  const marker = data?.after.data();
  if (marker) await recountUnread(marker.threadId, marker.userId);
});

export const noticeCreated = onDocumentCreated(
  { ...on('users/{userId}/notices/{id}'), secrets },
  async ({ data, params }) => {
    const notice = parseSnapshot(noticeSchema, data);
    if (notice) await pushNotice(params.userId, notice);
  },
);

export const blockWritten = onDocumentWritten(on('blocks/{id}'), async ({ data }) => {
  const block = data?.after.data() ?? data?.before.data();
  if (block) await applyBlock(block.blockerId, block.blockedId);
});

// Only first-generation functions hear of a deleted sign-in.
export const accountDeleted = runWith({ failurePolicy: true, timeoutSeconds: 540 })
  .auth.user()
  .onDelete(({ uid }) => eraseAccount(uid));

// On the quarter hour, since that is where every zone's midnight falls.
export const closeEndedJobs = onSchedule({ schedule: '*/15 * * * *', timeoutSeconds: 540 }, () =>
  sweepJobs(Date.now()),
);

export const dropDeadTokens = onSchedule({ schedule: '*/30 * * * *', timeoutSeconds: 540, secrets }, () =>
  checkPushReceipts(Date.now()),
);
