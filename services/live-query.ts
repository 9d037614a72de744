import { hashKey, queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { withDeadline } from './deadline';
import { queryClient } from './query-cache';

/** Something to listen to, and the key under which its last value is cached. */
export type Subscription<Value> = {
  key: unknown[];
  /** `limit` is given once a list has been lengthened. */
  listen(next: (value: Value) => void, fail: (error: Error) => void, limit?: number): () => void;
};

/** By query hash, the function that stops its listener. */
const listeners = new Map<string, () => void>();

/** By query hash, the limits of lengthened lists. A list keeps one cache entry whatever its length. */
export const useListLimits = create<Record<string, number | undefined>>(() => ({}));

function stopListening(hash: string) {
  listeners.get(hash)?.();
  listeners.delete(hash);
}

/** Puts every value in the cache, and resolves at the first. */
function startListening<Value>({ key, listen }: Subscription<Value>) {
  const hash = hashKey(key);
  return new Promise<void>((resolve, reject) => {
    let answered = false;

    function onValue(value: Value) {
      answered = true;
      queryClient.setQueryData(key, value);
      resolve();
    }

    function onError(error: Error) {
      stopListening(hash);
      if (answered) void queryClient.invalidateQueries({ queryKey: key, exact: true });
      else reject(error);
    }

    stopListening(hash);
    listeners.set(hash, listen(onValue, onError, useListLimits.getState()[hash]));
  });
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  const unwatched = type === 'removed' || (type === 'observerRemoved' && query.getObserversCount() === 0);
  if (!unwatched) return;
  stopListening(query.queryHash);
  if (useListLimits.getState()[query.queryHash]) useListLimits.setState({ [query.queryHash]: undefined });
});

/** A query that one listener keeps fresh for as long as any component shows it. */
export function liveQuery<Value>(subscription: Subscription<Value>) {
  const hash = hashKey(subscription.key);
  return queryOptions({
    queryKey: subscription.key,
    staleTime: () => (listeners.has(hash) ? Infinity : 0),
    async queryFn({ signal }) {
      signal.addEventListener('abort', () => stopListening(hash));
      await withDeadline(startListening(subscription));
      // A second value may have followed the first already.
      return queryClient.getQueryData(subscription.key) as Value;
    },
  });
}

export function lengthenList(key: unknown[], limit: number) {
  useListLimits.setState({ [hashKey(key)]: limit });
  void queryClient.refetchQueries({ queryKey: key, exact: true });
}
