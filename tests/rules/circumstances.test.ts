import { expect, it } from 'vitest';

import { CLOSED } from '@/features/jobs/job.logic';
import { messageDeliverer } from '@/features/messaging/deliver-source';
import { MAX_UNANSWERED_MESSAGES } from '@/features/messaging/message.collection';
import { PAGE_SIZE, type Filter } from '@/services/query.logic';

import { EARLIER, firestoreOf, may, NOW, startOver, store, WRITTEN } from './setting';

const APPLICATION = 'applications/open_maya';
const CONFLICTS = 'availability/maya/acceptedConflicts/open';
const HER_COUNT = 'threads/maya_north/senders/maya';
const MESSAGE = 'threads/maya_north/messages/one';

const apply = () => may('maya').set(APPLICATION, WRITTEN[APPLICATION]);
const withdraw = () => may('maya').update(APPLICATION, { stage: 'withdrawn', stageChangedAt: NOW });
const amend = () => may('maya').update(APPLICATION, { offer: [], offeredAt: NOW });
const write = (senderId: string) => () => may(senderId).set(MESSAGE, { ...WRITTEN[MESSAGE], senderId });
const read = (visitor: string, path: string) => () => may(visitor).get(path);

const [UNAPPLIED, UNSENT] = [{ [APPLICATION]: null }, { [MESSAGE]: null }];
const HIDDEN = { 'resumes/maya': { visible: false } };
const UNPUBLISHED = { 'resumes/maya': { status: 'draft' } };
const [SHE_BLOCKED, THEY_BLOCKED] = [{ 'blocks/maya_north': {} }, { 'blocks/north_maya': {} }];
const VIEWER = 'resumes/maya/viewers/north';

it.each<[string, () => Promise<boolean>, object, object]>([
  ['applying twice', apply, UNAPPLIED, { [APPLICATION]: WRITTEN[APPLICATION] }],
  ['applying to a closed job', apply, UNAPPLIED, { 'jobs/open': CLOSED }],
  ['applying to a covered job', apply, UNAPPLIED, { 'jobs/open': { listed: false } }],
  ['applying once the last class has started', apply, UNAPPLIED, { 'jobs/open': { listedUntil: EARLIER } }],
  ['amending a declined offer', amend, {}, { [APPLICATION]: { stage: 'declined' } }],
  ['amending an offer to a closed job', amend, {}, { 'jobs/open': CLOSED }],
  ['applying with a draft résumé', apply, UNAPPLIED, UNPUBLISHED],
  ['applying to a studio that she blocked', apply, UNAPPLIED, SHE_BLOCKED],
  ['applying to a studio that blocked her', apply, UNAPPLIED, THEY_BLOCKED],
  ['withdrawing once hired', withdraw, {}, { [APPLICATION]: { stage: 'hired' } }],
  [
    'amending a withdrawn offer',
    amend,
    { [APPLICATION]: { stage: 'hired' } },
    { [APPLICATION]: { stage: 'withdrawn' } },
  ],
  ['opening the application of a blocker', read('north', APPLICATION), {}, SHE_BLOCKED],
  [
    'accepting conflicts without an application',
    () => may('maya').set(CONFLICTS, WRITTEN[CONFLICTS]),
    {},
    UNAPPLIED,
  ],
  ['a message that is not counted', write('maya'), UNSENT, { [HER_COUNT]: { lastClientId: 'earlier' } }],
  ['reading a draft résumé', read('north', 'resumes/maya'), { [VIEWER]: {} }, UNPUBLISHED],
  [
    'reading a hidden résumé without her application',
    read('north', 'resumes/maya'),
    { ...HIDDEN, [VIEWER]: {} },
    { [VIEWER]: null },
  ],
  ['reading a hidden résumé’s photo', read('rival', 'photos/maya'), {}, HIDDEN],
  ['reading the résumé of a blocker', read('north', 'resumes/maya'), {}, SHE_BLOCKED],
  ['opening the job of a blocker', read('maya', 'jobs/open'), {}, THEY_BLOCKED],
  ['opening the studio of a blocker', read('maya', 'studios/north'), {}, THEY_BLOCKED],
  [
    'writing to a hidden instructor who has not applied',
    write('north'),
    { ...UNSENT, ...HIDDEN, [VIEWER]: {} },
    { [VIEWER]: null },
  ],
  [
    'writing to a hidden instructor who has not written',
    write('north'),
    { ...UNSENT, ...HIDDEN, 'threads/maya_north': {} },
    { 'threads/maya_north': null },
  ],
  ['writing to a blocker', write('maya'), { ...UNSENT, 'threads/maya_north': {} }, THEY_BLOCKED],
  ['writing to someone blocked', write('north'), UNSENT, THEY_BLOCKED],
  ['writing to a deleted account', write('maya'), UNSENT, { 'users/north': { deletedAt: NOW } }],
])('refuses %s, and allows the same act otherwise', async (_name, attempt, setting, difference) => {
  const outcomes = [];
  for (const documents of [{ ...setting, ...difference }, setting]) {
    await startOver();
    await store(documents);
    outcomes.push(await attempt());
  }
  expect(outcomes).toEqual([false, true]);
});

it('lets a studio list only the applications that no block hides', async () => {
  await startOver();
  const list = (...filters: Filter[]) =>
    may('north').list('applications', [['studioId', '==', 'north'], ...filters]);
  expect([await list(), await list(['blocked', '==', true]), await list(['blocked', '==', false])]).toEqual([
    false,
    false,
    true,
  ]);
});

it.each<[string, Filter[]]>([
  ['applications', [['blocked', '==', false]]],
  ['invitations', []],
])('lets only its own studio ask for the %s of a whole page of instructors', async (path, filters) => {
  await startOver();
  const page = Array.from({ length: PAGE_SIZE }, (_, index) => (index === 0 ? 'maya' : `other${index}`));
  const list = (visitor: string) =>
    may(visitor).list(path, [
      ['studioId', '==', 'north'],
      ['jobId', '==', 'open'],
      ['instructorId', 'in', page],
      ...filters,
    ]);
  expect([await list('north'), await list('rival'), await list('maya')]).toEqual([true, false, false]);
});

it('stops unanswered messages at the app’s limit, and lets more through after an answer', async () => {
  await startOver();
  const send = (senderId: string, clientId: string) =>
    messageDeliverer(
      firestoreOf(senderId),
      senderId,
    )({ clientId, threadId: 'hannah_rival', text: 'Hello', refusal: null });

  for (let count = 0; count < MAX_UNANSWERED_MESSAGES; count++)
    expect(await send('rival', `m${count}`)).toBe('delivered');
  expect([await send('rival', 'more'), await send('rival', 'm0')]).toEqual(['unanswered', 'delivered']);
  expect(await may('rival').update('threads/hannah_rival/senders/rival', { count: 1 })).toBe(false);

  await send('hannah', 'answer');
  expect(await send('rival', 'more')).toBe('delivered');
});

it('refuses a session from before a password reset, which can still learn that it has ended', async () => {
  await startOver({ 'users/maya': { role: 'instructor', deletedAt: null, sessionsFrom: 1000 } });
  const [older, newer] = [may('maya', 999), may('maya', 1000)];
  const setting = { pushMessages: true };

  expect([
    await older.set('settings/maya', setting),
    await older.get('availability/maya'),
    await older.get('users/maya'),
  ]).toEqual([false, false, true]);
  expect([await newer.set('settings/maya', setting), await newer.get('availability/maya')]).toEqual([
    true,
    true,
  ]);
});
