import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { reportProblem } from './crash-reports';
import { queryClient } from './query-cache';
import { CACHE_KEY, persistQueries } from './query-persistence';

const stores: { load(): unknown; reset(): void }[] = [];
let openUserId: string | null = null;
let stopPersistingQueries = () => {};

const prefixOf = (userId: string | null) => `account/${userId}/`;

/** Goes deaf once its account is closed, so that a late write cannot put anything back. */
const storageOf = (userId: string | null) => ({
  getItem: (name: string) => AsyncStorage.getItem(prefixOf(userId) + name),
  removeItem: (name: string) => AsyncStorage.removeItem(prefixOf(userId) + name),
  async setItem(name: string, value: string) {
    if (userId && userId === openUserId) await AsyncStorage.setItem(prefixOf(userId) + name, value);
  },
});

/** A store that is kept on the device for whichever account is signed in. */
export function createAccountStore<State extends object>(name: string, initial: State) {
  const storage = createJSONStorage<State>(() => ({
    getItem: (key) => storageOf(openUserId).getItem(key),
    setItem: (key, value) => storageOf(openUserId).setItem(key, value),
    removeItem: (key) => storageOf(openUserId).removeItem(key),
  }));
  const store = create<State>()(
    persist(() => initial, { name, storage, version: 1, skipHydration: openUserId === null }),
  );
  stores.push({ load: store.persist.rehydrate, reset: () => store.setState(initial, true) });
  return store;
}

/** A session that ended by itself, as after a password reset, keeps its unsent work but none of the server's data. */
export function closeAccountStorage() {
  if (openUserId) storageOf(openUserId).removeItem(CACHE_KEY).catch(reportProblem);
  openUserId = null;
  stopPersistingQueries();
  queryClient.clear();
  for (const store of stores) store.reset();
}

export async function openAccountStorage(userId: string) {
  closeAccountStorage();
  openUserId = userId;
  [stopPersistingQueries] = await Promise.all([
    persistQueries(storageOf(userId)),
    ...stores.map((store) => store.load()),
  ]);
}

export async function wipeAccountStorage(userId: string) {
  if (openUserId === userId) openUserId = null;
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(prefixOf(userId))).map((key) => AsyncStorage.removeItem(key)),
  );
}
