import { NO_CONFLICTS } from '@/engine/offers';
import { openClassSet } from '@/engine/openings';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { HOUR_PRESETS, withWindows } from '@/features/availability/hours.logic';
import {
  acceptedConflictsCollection,
  applicationsCollection,
  type StudioStage,
} from '@/features/hiring/application.collection';
import { readMarkersCollection } from '@/features/messaging/message.collection';
import { settingsCollection } from '@/features/notifications/settings.collection';
import { FEATURE_PRODUCT_ID } from '@/features/purchases/purchase.logic';
import { blocksCollection, reportsCollection } from '@/features/safety/safety.collection';
import { activeUser } from '@/functions/src/account/active-user';
import { refOf, serverTime } from '@/functions/src/database';
import { alertPublished } from '@/functions/src/hiring/alerts';
import { followApplication } from '@/functions/src/hiring/application-changed';
import { reviewOffers } from '@/functions/src/hiring/bookable';
import { hire } from '@/functions/src/hiring/hire';
import { invite } from '@/functions/src/hiring/invite';
import { moveStage } from '@/functions/src/hiring/move-stage';
import { refreshMatching } from '@/functions/src/matching/refresh';
import { announceMessage } from '@/functions/src/messaging/message-sent';
import { recountUnread } from '@/functions/src/messaging/unread';
import { registerDevice } from '@/functions/src/notifications/devices';
import { purchaseVerifier } from '@/functions/src/purchases/verify-purchase';
import { readerOf } from '@/functions/src/reading';
import { applyBlock } from '@/functions/src/safety/apply-block';
import { addDays, WEEKDAYS, weekOf, weeksFrom } from '@/utils/dates';

import { storeNamed } from '../stand-ins/stores';
import { signedInAs } from './accounts';
import { playCoverStory } from './cover-story';
import { readJob, storeMessage } from './documents';
import { CITIES, SAMPLE_SIGN_INS } from './people';
import { applicationRecord, availabilityRecord, weeklyAt } from './records';

const { instructor: maya, studio: northlight } = SAMPLE_SIGN_INS;

async function apply(instructorId: string, jobId: string, stage: StudioStage, days = WEEKDAYS) {
  const job = await readJob(jobId);
  const offer = openClassSet(job, Date.now()).filter(({ day }) => days.includes(day));
  const application = applicationRecord(
    job,
    instructorId,
    offer,
    'I teach nearby and would love to take these on.',
  );
  const stored = refOf(applicationsCollection.doc({ jobId, instructorId }));
  await stored.set(application);
  await followApplication({ after: await stored.get() });

  const studio = signedInAs(job.studioId);
  if (stage !== 'hired') return moveStage.run({ jobId, instructorId, stage }, studio);
  const possible = await reviewOffers.run({ jobId, instructorIds: [instructorId] }, studio);
  await hire.run({ jobId, instructorId, classes: possible[instructorId] }, studio);
}

async function say(senderId: string, recipientId: string, words: string) {
  const message = await storeMessage(senderId, recipientId, words);
  const marker = { threadId: message.threadId, userId: senderId };
  await refOf(readMarkersCollection.doc(marker)).set({ ...marker, lastReadAt: new Date(message.sentAt) });
  await recountUnread(message.threadId, senderId);
  await announceMessage(message);
}

const mayasWeek = (today: string) =>
  availabilityRecord({
    weeklyCapMinutes: 18 * 60,
    travel: 'transit',
    minimumPay: { amount: 4000, currency: 'GBP', per: 'class' },
    home: { ...CITIES.london, lat: 51.52, lng: -0.17, positionFrom: 'phone' },
    hours: withWindows(withWindows([], [1, 2, 3, 4, 5], HOUR_PRESETS.split), [6], HOUR_PRESETS.mornings),
    commitments: [
      {
        label: 'City gym',
        startDate: null,
        endDate: null,
        timetable: weeklyAt([1, 3], ['07:00', '08:00']),
        place: { ...CITIES.london, lat: 51.515, lng: -0.09, positionFrom: 'pasted' },
      },
      { label: 'Private client', startDate: null, endDate: null, timetable: weeklyAt([5], ['17:00']) },
      {
        label: 'Office mat class',
        startDate: null,
        endDate: null,
        timetable: weeklyAt([2], ['16:15']),
        place: { ...CITIES.london, lat: 51.52, lng: -0.17, positionFrom: 'pasted' },
      },
    ],
    timeOff: [{ from: addDays(weekOf(today).to, 18), to: addDays(weekOf(today).to, 21) }],
    trips: [{ ...weeksFrom(addDays(today, 63), 2), place: CITIES.lisbon }],
  });

/** What the sample people have been doing, played through the server's own handlers. */
export async function playStories(today: string) {
  await refOf(availabilityCollection.doc({ userId: maya.id })).set(mayasWeek(today));
  await refOf(acceptedConflictsCollection.doc({ instructorId: maya.id, jobId: 'hundred-co-2' })).set(
    NO_CONFLICTS,
  );
  await refOf(settingsCollection.doc({ userId: maya.id })).set({ jobAlerts: true });
  await registerDevice.run({ token: 'ExponentPushToken[sample]' }, signedInAs(maya.id));

  await refreshMatching(maya.id);
  await playCoverStory(today);

  const [leaveCover, weekends] = [`${northlight.id}-0`, `${northlight.id}-1`];
  await apply(maya.id, leaveCover, 'hired', [2]);
  await apply(maya.id, 'hundred-co-2', 'shortlisted');
  await apply('hannah-lindqvist', leaveCover, 'interview', [4]);
  await apply('priya-raman', leaveCover, 'shortlisted');
  await apply('grace-whitlock', leaveCover, 'declined');
  for (const id of ['tom-ellery', 'yuki-tanaka']) await apply(id, leaveCover, 'new');
  for (const id of ['aisha-rahman', 'daniel-osei', 'jun-park']) await apply(id, weekends, 'new');
  await refreshMatching(maya.id);
  await invite.run({ jobId: weekends, instructorId: maya.id }, signedInAs(northlight.id));
  await alertPublished('the-spring-room-2');

  await say(northlight.id, maya.id, 'Welcome aboard! Could you come 15 minutes early on your first Tuesday?');
  await say(maya.id, northlight.id, 'Of course. Is there anyone with an injury I should know about?');
  await say(northlight.id, maya.id, 'One shoulder in the 19:00 class. I will leave you a note.');
  await say('hundred-co', maya.id, 'Thanks for applying. Are you free for a short call this week?');
  await say('hannah-lindqvist', northlight.id, 'Looking forward to meeting you.');

  const block = {
    blockerId: northlight.id,
    blockedId: 'ben-calder',
    blockedName: 'Ben Calder',
    createdAt: serverTime,
  };
  await refOf(blocksCollection.doc(block)).set(block);
  await applyBlock(block.blockerId, block.blockedId);
  await refOf(reportsCollection.doc({ reportId: 'sample' })).set({
    reporterId: northlight.id,
    targetType: 'user',
    targetId: block.blockedId,
    reason: 'Keeps sending adverts.',
    createdAt: serverTime,
  });

  const buyer = await activeUser(readerOf(), 'the-spring-room');
  const receipt = { store: 'google', storeTransactionId: `${FEATURE_PRODUCT_ID}.${buyer?.purchaseToken}.1` };
  await purchaseVerifier(storeNamed).run(
    { ...receipt, jobId: 'the-spring-room-2' },
    signedInAs('the-spring-room'),
  );
}
