import { hashKey, QueryClient, queryOptions } from '@tanstack/react-query';

import { reconnectNow, requireConnection } from './connectivity';
import { withDeadline } from './deadline';
import type { Subscription } from './subscriptions';

const CACHE_LIFE = 21 * 24 * 60 * 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: CACHE_LIFE, retry: false },
    hydrate: { queries: { gcTime: CACHE_LIFE } },
  },
});

const listeners = new Map<string, () => void>();

function stopListening(hash: string) {
  listeners.get(hash)?.();
  listeners.delete(hash);
}

queryClient.getQueryCache().subscribe((event) => {
  const { type, query } = event;
  const { fetchStatus, errorUpdatedAt, dataUpdatedAt } = query.state;
  const starting = type === 'updated' && event.action.type === 'fetch' && fetchStatus === 'fetching';
  if (starting && errorUpdatedAt > dataUpdatedAt) reconnectNow();
  if (type === 'removed' || (type === 'observerRemoved' && query.getObserversCount() === 0))
    stopListening(query.queryHash);
});

/** A query that one listener keeps fresh for as long as any component shows it. */
export function liveQuery<Value>(subscription: Subscription<Value>) {
  const hash = hashKey(subscription.key);
  const listen = (resolve: (value: Value) => void, reject: (error: Error) => void) => {
    let answered = false;
    const stop = subscription.listen(
      (value) => {
        answered = true;
        queryClient.setQueryData(subscription.key, value);
        resolve(value);
      },
      (error) => {
        stopListening(hash);
        if (answered) void queryClient.invalidateQueries({ queryKey: subscription.key, exact: true });
        reject(error);
      },
    );
    stopListening(hash);
    listeners.set(hash, stop);
  };
  return queryOptions({
    queryKey: subscription.key,
    staleTime: () => (listeners.has(hash) ? Infinity : 0),
    async queryFn({ signal }) {
      signal.addEventListener('abort', () => stopListening(hash));
      await withDeadline(new Promise(listen));
      // A second value may have followed the first already.
      return queryClient.getQueryData(subscription.key) as Value;
    },
  });
}

/** For pull to refresh, which must end even when offline. */
export async function refetchNow(result: { refetch(options: { throwOnError: true }): Promise<unknown> }) {
  requireConnection();
  await result.refetch({ throwOnError: true });
}
