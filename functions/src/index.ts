import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { runWith } from 'firebase-functions/v1';

import { coverRequestsCollection } from '@/features/cover/cover.collection';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { APP_SCHEME } from '@/features/links/routes.logic';
import { messagesCollection, readMarkersCollection } from '@/features/messaging/message.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';
import { blocksCollection } from '@/features/safety/safety.collection';

import { eraseAccount } from './account/erase';
import { refreshNameCopies } from './account/name-copies';
import { createApi } from './api';
import { advanceRequest, sweepRequests } from './cover/advance';
import { followOffer } from './cover/follow-offer';
import { isNewlyDue } from './cover/requests';
import { alertFreed } from './hiring/alerts';
import { followApplication } from './hiring/application-changed';
import { sweepJobs } from './jobs/closing';
import { followJob } from './jobs/follow-job';
import { followSites } from './jobs/job-site';
import { createLinkPages } from './links/link-pages';
import { announceMessage } from './messaging/message-sent';
import { recountUnread } from './messaging/unread';
import { pushNotice } from './notifications/push';
import { checkPushReceipts } from './notifications/receipts';
import { storeNamed } from './purchases/stores';
import { parseSnapshot } from './reading';
import { followRegular } from './regulars/follow-regular';
import { applyBlock } from './safety/apply-block';
import { secrets } from './settings';
import { changed, everyDocumentOf } from './triggers';

export const api = createApi(storeNamed);

export const links = createLinkPages(`${APP_SCHEME}://`);

export const jobWritten = onDocumentWritten(
  { ...everyDocumentOf(jobsCollection), memory: '512MiB' },
  ({ data, params, id }) => followJob(params.id, data ?? {}, id),
);

export const applicationWritten = onDocumentWritten(everyDocumentOf(applicationsCollection), ({ data }) =>
  followApplication(data ?? {}),
);

export const bookingWritten = onDocumentWritten(everyDocumentOf(bookingsCollection), async ({ data, id }) => {
  const before = parseSnapshot(bookingsCollection, data?.before);
  const after = parseSnapshot(bookingsCollection, data?.after);
  if (before) await alertFreed(before, after, id);
  if (after) await followOffer(after);
});

export const regularWritten = onDocumentWritten(everyDocumentOf(regularsCollection), async ({ data }) => {
  const regular =
    parseSnapshot(regularsCollection, data?.after) ?? parseSnapshot(regularsCollection, data?.before);
  if (regular && changed(data, 'status')) await followRegular(regular);
});

export const coverRequestWritten = onDocumentWritten(
  { ...everyDocumentOf(coverRequestsCollection), memory: '512MiB' },
  async ({ data, params }) => {
    if (isNewlyDue(data)) await advanceRequest(params.id);
  },
);

export const studioWritten = onDocumentWritten(
  everyDocumentOf(studiosCollection),
  async ({ data, params }) => {
    if (changed(data, 'name', 'logoUrl')) await refreshNameCopies(params.id);
    await followSites(
      parseSnapshot(studiosCollection, data?.before),
      parseSnapshot(studiosCollection, data?.after),
    );
  },
);

export const resumeWritten = onDocumentWritten(
  everyDocumentOf(resumesCollection),
  async ({ data, params }) => {
    if (changed(data, 'displayName', 'photoUrl', 'status')) await refreshNameCopies(params.id);
  },
);

export const messageCreated = onDocumentCreated(
  { ...everyDocumentOf(messagesCollection), secrets },
  async ({ data }) => {
    const message = parseSnapshot(messagesCollection, data);
    if (message) await announceMessage(message);
  },
);

export const readMarkerWritten = onDocumentWritten(
  everyDocumentOf(readMarkersCollection),
  async ({ data }) => {
    const marker = data?.after.data();
    if (marker) await recountUnread(marker.threadId, marker.userId);
  },
);

export const noticeCreated = onDocumentCreated(
  { ...everyDocumentOf(noticesCollection), secrets },
  async ({ data, params }) => {
    const notice = parseSnapshot(noticesCollection, data);
    if (notice) await pushNotice(params.userId, notice);
  },
);

export const blockWritten = onDocumentWritten(everyDocumentOf(blocksCollection), async ({ data }) => {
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

export const advanceDueRequests = onSchedule(
  { schedule: '* * * * *', timeoutSeconds: 300, memory: '512MiB' },
  () => sweepRequests(),
);

export const dropDeadTokens = onSchedule({ schedule: '*/30 * * * *', timeoutSeconds: 540, secrets }, () =>
  checkPushReceipts(Date.now()),
);
