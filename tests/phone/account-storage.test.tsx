import { afterEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { CITIES } from '@/dev/sample/people';
import { queueMessage, useOutbox } from '@/features/messaging/messaging-store';
import { STUDIO_MERGERS } from '@/features/profiles/studio.logic';
import {
  closeAccountStorage,
  openAccountStorage,
  useStorageUnreadable,
  wipeAccountStorage,
} from '@/services/account-storage';
import { useDrafts } from '@/services/drafts-store';
import { applyEdit } from '@/utils/edits';

import { SOHO, UXBRIDGE } from '../support/sites';

const keyOf = (name: string) => `account/maya/${name}`;
const leave = (name: string, version: number, state: object) =>
  AsyncStorage.setItem(keyOf(name), JSON.stringify({ state, version }));

afterEach(async () => {
  await wipeAccountStorage('maya');
  closeAccountStorage();
});

it('migrates the stores of version 1 once, and acts on a hiding that was left in a draft', async () => {
  await leave('drafts', 1, {
    resume: { bio: 'Draft', visible: false },
    'job/new': { id: 'one', title: 'Cover' },
  });
  await leave('outbox', 1, { messages: [{ text: 'Hello', refused: true }] });
  await openAccountStorage('maya');
  await openAccountStorage('maya');

  expect(useDrafts.getState()).toEqual({
    resume: { base: {}, edited: { bio: 'Draft' } },
    visibility: { base: {}, edited: { visible: false } },
    'job/new': { base: {}, edited: { id: 'one', title: 'Cover' } },
  });
  expect(useOutbox.getState().messages).toEqual([{ text: 'Hello', refusal: 'closed' }]);
});

it.each([
  [1, { about: 'Draft', place: CITIES.lisbon }],
  [2, { base: { about: '', place: CITIES.london }, edited: { about: 'Draft', place: CITIES.lisbon } }],
])(
  'turns the city of a studio’s version %i draft into a move of its first site, and nothing else',
  async (version, studio) => {
    await leave('drafts', version, { studio });
    await openAccountStorage('maya');

    expect(
      applyEdit({ about: '', sites: [SOHO, UXBRIDGE] }, useDrafts.getState().studio, STUDIO_MERGERS),
    ).toEqual({
      about: 'Draft',
      sites: [{ ...SOHO, place: CITIES.lisbon }, UXBRIDGE],
    });
  },
);

it('writes nothing over a store from a newer build', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await leave('outbox', 99, { queue: ['Hello'] });
  await openAccountStorage('maya');
  queueMessage('a_b', 'Later');

  expect(useStorageUnreadable.getState()).toBe(true);
  expect(await AsyncStorage.getItem(keyOf('outbox'))).toContain('"queue":["Hello"]');
  expect(warn).toHaveBeenCalledTimes(1);
});
