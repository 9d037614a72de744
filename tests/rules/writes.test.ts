import { beforeEach, describe, expect, it } from 'vitest';

import { EARLIER, may, NOW, startOver, VISITORS, WRITTEN } from './setting';

type Changes = Record<string, object>;

/** Each entry spoils the valid document in one way. */
const SPOILED: Record<string, [writer: string, Changes]> = {
  'settings/maya': [
    'maya',
    { 'a role': { role: 'studio' }, 'a switch that is text': { pushMessages: 'no' } },
  ],
  'applications/open_maya': [
    'maya',
    {
      'her own stage': { stage: 'hired' },
      'another studio': { studioId: 'rival' },
      'another applicant': { instructorId: 'hannah' },
      'a forged time': { createdAt: EARLIER },
      'a block’s mark': { blocked: true },
    },
  ],
  'threads/maya_north/senders/maya': ['maya', { 'a count below zero': { count: -100 } }],
  'threads/maya_north/messages/one': [
    'maya',
    {
      'another sender': { senderId: 'north' },
      'another thread’s id': { threadId: 'maya_rival' },
      'a forged time': { sentAt: EARLIER },
    },
  ],
  'readMarkers/maya_north_maya': [
    'maya',
    { 'a time to come': { lastReadAt: new Date('2099-01-01') }, 'the other member': { userId: 'north' } },
  ],
  'blocks/maya_pest': [
    'maya',
    { 'another blocker': { blockerId: 'hannah' }, 'another target': { blockedId: 'north' } },
  ],
  'reports/one': ['maya', { 'another reporter': { reporterId: 'hannah' }, 'no reason': { reason: '' } }],
};

describe.each(Object.entries(SPOILED))('creating %s', (path, [writer, changes]) => {
  beforeEach(() => startOver({ [path]: null }));

  it.each(Object.entries(changes))('is refused with %s, and allowed without', async (_name, change) => {
    expect(await may(writer).set(path, { ...WRITTEN[path], ...change })).toBe(false);
    expect(await may(writer).set(path, WRITTEN[path])).toBe(true);
  });
});

describe('changing a document', () => {
  beforeEach(() => startOver());
  const withdrawn = { stage: 'withdrawn', stageChangedAt: NOW };

  it.each<[string, string, string, object, object]>([
    ['moves her own stage', 'maya', 'applications/open_maya', withdrawn, { stage: 'shortlisted' }],
    [
      'forges the time of a withdrawal',
      'maya',
      'applications/open_maya',
      withdrawn,
      { stageChangedAt: EARLIER },
    ],

    [
      'moves a read marker back',
      'maya',
      'readMarkers/maya_north_maya',
      { lastReadAt: NOW },
      { lastReadAt: new Date(0) },
    ],
  ])('is refused when it %s', async (_name, writer, path, allowed, spoiler) => {
    expect(await may(writer).update(path, { ...allowed, ...spoiler })).toBe(false);
    expect(await may(writer).update(path, allowed)).toBe(true);
  });
});

it('keeps her busy times from every other reader, and from any write but the server’s', async () => {
  const busy = [{ start: 1, end: 2 }];
  await startOver({
    'availability/maya': { ...WRITTEN['availability/maya'], busy },
    'regulars/north_maya': { status: 'regular' },
  });
  for (const visitor of VISITORS) {
    expect(await may(visitor).get('availability/maya')).toBe(visitor === 'maya');
    expect(await may(visitor).list('availability', [])).toBe(false);
    expect(await may(visitor).update('availability/maya', { busy: [] })).toBe(false);
  }
});
