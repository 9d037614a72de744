import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { reportProblem } from './crash-reports';
import { queryClient } from './query-cache';
import { CACHE_KEY, persistQueries } from './query-persistence';

const stores: { load(): unknown; reset(): void }[] = [];
let openUserId: string | null = null;
let stopPersistingQueries = () => {};

/** True when a store on the device could not be opened, as after going back to an older build. */
export const useStorageUnreadable = create(() => false);

const prefixOf = (userId: string | null) => `account/${userId}/`;

/** Writes nothing once its account is closed, nor over what could not be read. */
const storageOf = (userId: string | null) => ({
  getItem: (name: string) => AsyncStorage.getItem(prefixOf(userId) + name),
  removeItem: (name: string) => AsyncStorage.removeItem(prefixOf(userId) + name),
  async setItem(name: string, value: string) {
    if (userId && userId === openUserId && !useStorageUnreadable.getState())
      await AsyncStorage.setItem(prefixOf(userId) + name, value);
  },
});

/** Turns one version of a store's state into the next. */
type Migration = (state: never) => object;

/**
 * A store that is kept on the device for whichever account is signed in. To change its shape, append a
 * migration: the first takes version 1 to 2, and so on.
 */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
  migrations: Migration[] = [],
) {
  const version = migrations.length + 1;
  const storage = createJSONStorage<State>(() => ({
    getItem: (key) => storageOf(openUserId).getItem(key),
    setItem: (key, value) => storageOf(openUserId).setItem(key, value),
    removeItem: (key) => storageOf(openUserId).removeItem(key),
  }));

  function migrate(stored: unknown, storedVersion: number) {
    if (storedVersion > version) throw new Error(`A newer build stored ${name}.`);
    return migrations.slice(storedVersion - 1).reduce((state, next) => next(state as never), stored) as State;
  }

  function afterLoading(_state: unknown, error: unknown) {
    if (!error) return;
    reportProblem(error);
    useStorageUnreadable.setState(true);
  }

  const store = create<State>()(
    persist(() => initial, {
      name,
      storage,
      version,
      migrate,
      onRehydrateStorage: () => afterLoading,
      skipHydration: openUserId === null,
    }),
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
  useStorageUnreadable.setState(false);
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
