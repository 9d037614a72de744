import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type AsyncStorage,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { reportProblem } from './crash-reports';
import { queryClient } from './query-cache';

/** Android cannot read back a stored value of 2 MB or more. */
const MAX_BYTES = 1_800_000;

/** Raise this when a cached shape changes. The cache holds nothing that the server lacks. */
const CACHE_FORMAT = '5';
export const CACHE_KEY = 'cache';

const sizes = new WeakMap<object, number>();

function bytesOf(value: unknown) {
  if (typeof value !== 'object' || value === null) return 0;
  if (!sizes.has(value)) sizes.set(value, new TextEncoder().encode(JSON.stringify(value)).length);
  return sizes.get(value) ?? 0;
}

/** The user's own document comes first, since the app cannot start offline without it. Then the newest. */
function serializeWhatFits(client: PersistedClient) {
  const BOOKKEEPING_BYTES = 400;
  const rank = ({ queryHash, state }: PersistedClient['clientState']['queries'][number]) =>
    queryHash.startsWith('["document","users/') ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  let room = MAX_BYTES;
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(b) - rank(a))
    .filter(({ state, queryHash }) => {
      const bytes = bytesOf(state.data) + 3 * queryHash.length + BOOKKEEPING_BYTES;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the last lists and documents, and keeps saving them. Resolves to a function that stops. */
export async function persistQueries(storage: AsyncStorage<string>) {
  const persister = createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize: serializeWhatFits });
  const options = { queryClient, persister, buster: CACHE_FORMAT };
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(reportProblem);
  return persistQueryClientSubscribe({
    ...options,
    // A failed refresh must not throw away the last good answer.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
    },
  });
}
