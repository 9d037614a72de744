import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { warn } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { runWith } from 'firebase-functions/v1';

import { availabilityCollection } from '@/features/availability/availability.collection';
import { coverRequestsCollection } from '@/features/cover/cover.collection';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { APP_SCHEME } from '@/features/links/routes.logic';
import { messagesCollection, readMarkersCollection } from '@/features/messaging/message.collection';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { settingsCollection } from '@/features/notifications/settings.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { studiosCollection } from '@/features/profiles/studio.collection';
import { regularsCollection } from '@/features/regulars/regular.collection';
import { blocksCollection, reportsCollection } from '@/features/safety/safety.collection';
import { unique } from '@/utils/lists';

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
import { refreshMatching } from './matching/refresh';
import { announceMessage } from './messaging/message-sent';
import { recountUnread } from './messaging/unread';
import { pushNotice } from './notifications/push';
import { pushTokensCollection } from './notifications/push.collection';
import { checkPushReceipts } from './notifications/receipts';
import { endRefundedFeatures } from './purchases/refunds';
import { storeNamed } from './purchases/stores';
import { parseSnapshot } from './reading';
import { followRegular } from './regulars/follow-regular';
import { applyBlock } from './safety/apply-block';
import { region, secrets } from './settings';
import { changed, everyDocumentOf } from './triggers';

/** For the functions that go through a city's instructors, and push to those who fit. */
const MATCHES = { memory: '512MiB', timeoutSeconds: 300, concurrency: 3, secrets } as const;

export const api = createApi(storeNamed);

export const links = createLinkPages(`${APP_SCHEME}://`);

export const jobWritten = onDocumentWritten(
  { ...everyDocumentOf(jobsCollection), ...MATCHES },
  ({ data, params, id }) => followJob(params.id, data ?? {}, id),
);

export const applicationWritten = onDocumentWritten(everyDocumentOf(applicationsCollection), ({ data }) =>
  followApplication(data ?? {}),
);

export const bookingWritten = onDocumentWritten(
  { ...everyDocumentOf(bookingsCollection), ...MATCHES },
  async ({ data, id }) => {
    const before = parseSnapshot(bookingsCollection, data?.before);
    const after = parseSnapshot(bookingsCollection, data?.after);
    const booking = after ?? before;
    if (booking && changed(data, 'classes', 'lat', 'lng')) await refreshMatching(booking.instructorId);
    if (before) await alertFreed(before, after, id);
    if (after) await followOffer(after);
  },
);

export const regularWritten = onDocumentWritten(everyDocumentOf(regularsCollection), async ({ data }) => {
  const regular =
    parseSnapshot(regularsCollection, data?.after) ?? parseSnapshot(regularsCollection, data?.before);
  if (regular && changed(data, 'status')) await followRegular(regular);
});

export const coverRequestWritten = onDocumentWritten(
  { ...everyDocumentOf(coverRequestsCollection), ...MATCHES },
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
    await refreshMatching(params.id);
    if (changed(data, 'displayName', 'photoUrl', 'status')) await refreshNameCopies(params.id);
  },
);

export const availabilityWritten = onDocumentWritten(
  { ...everyDocumentOf(availabilityCollection), memory: '512MiB' },
  ({ params }) => refreshMatching(params.id),
);

export const settingsWritten = onDocumentWritten(
  everyDocumentOf(settingsCollection),
  async ({ data, params }) => {
    if (changed(data, 'jobAlerts', 'pushNotices')) await refreshMatching(params.id);
  },
);

export const pushTokenWritten = onDocumentWritten(everyDocumentOf(pushTokensCollection), async ({ data }) => {
  if (!changed(data, 'userId', 'calendar', 'language')) return;
  const owners = unique([data?.before.get('userId'), data?.after.get('userId')]).filter(Boolean);
  for (const userId of owners) await refreshMatching(userId);
});

// Without the reporter's words, which logs must not keep. docs/deploying.md sets an alert on this line.
export const reportCreated = onDocumentCreated(everyDocumentOf(reportsCollection), ({ data, params }) =>
  warn('A user sent a report.', {
    event: 'report',
    reportId: params.id,
    targetType: data?.get('targetType'),
  }),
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
export const accountDeleted = runWith({ failurePolicy: true, timeoutSeconds: 540, memory: '512MB' })
  .region(region)
  .auth.user()
  .onDelete(({ uid }) => eraseAccount(uid));

// On the quarter hour, since that is where every zone's midnight falls.
export const closeEndedJobs = onSchedule({ region, schedule: '*/15 * * * *', timeoutSeconds: 540 }, () =>
  sweepJobs(Date.now()),
);

export const advanceDueRequests = onSchedule({ region, schedule: '* * * * *', ...MATCHES }, () =>
  sweepRequests(),
);

export const dropDeadTokens = onSchedule(
  { region, schedule: '*/30 * * * *', timeoutSeconds: 540, secrets },
  () => checkPushReceipts(Date.now()),
);

export const checkRefunds = onSchedule({ region, schedule: '7 * * * *', timeoutSeconds: 540, secrets }, () =>
  endRefundedFeatures(storeNamed, Date.now()),
);
