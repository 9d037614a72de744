import { QueryClient } from '@tanstack/react-query';

import { DAY } from '@/utils/dates';

import { checkConnection, reconnectNow, requireConnection } from './connectivity';
import { failureReason } from './failure.logic';

const CACHE_LIFE = 21 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: CACHE_LIFE, retry: false },
    hydrate: { queries: { gcTime: CACHE_LIFE } },
  },
});

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  const { fetchStatus, errorUpdatedAt, dataUpdatedAt } = query.state;

  const wentUnanswered = action.type === 'error' && failureReason(action.error) === 'unreachable';
  if (wentUnanswered) void checkConnection();

  const isRetry = action.type === 'fetch' && fetchStatus === 'fetching' && errorUpdatedAt > dataUpdatedAt;
  if (isRetry) reconnectNow();
});

/** For pull to refresh, which must end even when offline. */
export async function refetchNow(result: { refetch(options: { throwOnError: true }): Promise<unknown> }) {
  await requireConnection();
  await result.refetch({ throwOnError: true });
}
