import { dirname } from 'node:path/posix';
import { beforeAll, describe, expect, it } from 'vitest';

import { applicantsQuery } from '@/features/hiring/application.logic';
import { studioJobsQuery } from '@/features/jobs/job-queries.logic';
import { threadsQuery } from '@/features/messaging/message.logic';
import { talentQuery } from '@/features/profiles/talent-search.logic';
import type { Filter } from '@/services/query.logic';

import { may, NOW, startOver, store, VISITORS, WRITTEN } from './setting';

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
const EVERYONE = 'maya hannah north rival';
const OWN = { get: 'maya', create: 'maya', update: 'maya' };
const PARTIES = { instructorId: 'maya', studioId: 'north' };
const HERS: Filter[] = [['instructorId', '==', 'maya']];

type Access = Partial<Record<(typeof OPERATIONS)[number], string>> & {
  data?: object;
  change?: object;
  filters?: Filter[];
};

/** Who may do what. An operation that is left out is open to nobody. */
const ACCESS: Record<string, Access> = {
  'users/maya': { get: 'maya', data: { role: 'instructor', deletedAt: null }, change: { role: 'studio' } },
  'users/maya/state/unread': { get: 'maya' },
  'users/maya/state/hidden': { get: 'maya' },
  'users/maya/notices/one': { get: 'maya', list: 'maya' },
  'users/north/rateLimits/whoIsFree': {},
  'config/app': { get: `${EVERYONE} signed-out` },
  'config/format': {},
  'config/stores': {},
  'matching/maya': {},
  'settings/maya': OWN,
  'resumes/maya': {
    get: 'maya north rival',
    list: 'north rival',
    filters: talentQuery(null, null).where,
  },
  'resumes/maya/viewers/north': {},
  'studios/north': { get: EVERYONE, list: EVERYONE },
  'studios/north/private/arrivalNotes': { get: 'north' },
  'photos/maya': { get: 'maya north rival' },
  'photos/north': { get: EVERYONE },
  'jobs/open': { get: EVERYONE, list: EVERYONE, filters: [['listed', '==', true]] },
  'jobs/draft': { get: 'north', list: 'north', filters: studioJobsQuery('north', 'draft').where },
  'applications/open_maya': {
    ...OWN,
    get: 'maya north',
    list: 'north',
    change: { offer: [], offeredAt: NOW },
    filters: applicantsQuery('north', 'open', 'new').where,
  },
  'bookings/open_maya': { get: 'maya north', list: 'maya', data: PARTIES, filters: HERS },
  'invitations/open_maya': { get: 'maya north', list: 'maya', data: PARTIES, filters: HERS },
  'regulars/north_maya': {
    get: 'maya north',
    list: 'maya',
    data: { ...PARTIES, status: 'asked' },
    filters: HERS,
  },
  'coverRequests/one': {
    get: 'north',
    list: 'north',
    data: { studioId: 'north' },
    filters: [['studioId', '==', 'north']],
  },
  'coverAsks/one_maya': { get: 'maya north', list: 'maya', data: PARTIES, filters: HERS },
  'availability/maya': { get: 'maya' },
  'availability/maya/acceptedConflicts/open': OWN,
  'threads/maya_north': {
    get: 'maya north',
    list: 'maya',
    data: { memberIds: ['maya', 'north'] },
    filters: threadsQuery('maya').where,
  },
  'threads/maya_north/messages/one': { get: 'maya north', list: 'maya north', create: 'maya' },
  'threads/maya_north/senders/maya': { ...OWN, get: 'maya north', change: { count: 2 } },
  'readMarkers/maya_north_maya': OWN,
  'blocks/maya_pest': { ...OWN, list: 'maya', delete: 'maya', filters: [['blockerId', '==', 'maya']] },
  'reports/one': { get: 'maya', create: 'maya' },
  'purchases/one': {
    get: 'north',
    list: 'north',
    data: { userId: 'north' },
    filters: [['userId', '==', 'north']],
  },
  'pushTokens/one': {},
  'pushDeliveries/one': {},
  'anything/else': {},
};

describe.each(Object.entries(ACCESS))('%s', (path, access) => {
  const { data = WRITTEN[path] ?? { userId: 'maya' }, change = data, filters = [] } = access;
  const attempts = {
    get: (visitor: string) => may(visitor).get(path),
    list: (visitor: string) => may(visitor).list(dirname(path), filters),
    create: (visitor: string) => may(visitor).set(path, data),
    update: (visitor: string) => may(visitor).update(path, change),
    delete: (visitor: string) => may(visitor).delete(path),
  };

  async function whoMay(operation: (typeof OPERATIONS)[number]) {
    const restore = () => store({ [path]: operation === 'create' ? null : data });
    const allowed = [];
    await restore();
    for (const visitor of VISITORS) {
      if (!(await attempts[operation](visitor))) continue;
      allowed.push(visitor);
      await restore();
    }
    return allowed.join(' ');
  }

  beforeAll(() => startOver());

  it.each(OPERATIONS)('%s', async (operation) =>
    expect(await whoMay(operation)).toBe(access[operation] ?? ''),
  );

  // A deleted account still reads its own user document, which is how its other phones learn of the deletion.
  if (path === 'users/maya' || path === 'config/app') return;
  it('is closed to the token of a deleted account', async () => {
    await store(Object.fromEntries(EVERYONE.split(' ').map((id) => [`users/${id}`, { deletedAt: NOW }])));
    for (const operation of OPERATIONS) if (access[operation]) expect(await whoMay(operation)).toBe('');
  });
});
