import { hashKey, useQuery } from '@tanstack/react-query';

import { checkConnection } from '@/services/connectivity';
import { lengthenList, liveQuery, useListLimits, type Subscription } from '@/services/live-query';
import { refetchNow } from '@/services/query-cache';
import type { QuerySpec } from '@/services/query.logic';
import { listSubscription, type ListResult } from '@/services/subscriptions';

import { mapLoaded, type PagedList } from './loadable.logic';
import { loadableOf } from './query-result';

/** A live list that can be lengthened. */
export function useGrowingList<Item>(subscription: Subscription<ListResult<Item>>, enabled = true) {
  const result = useQuery({ ...liveQuery(subscription), enabled });
  const hash = hashKey(subscription.key);
  const wantedLimit = useListLimits((limits) => limits[hash] ?? 0);

  function more(): PagedList<Item>['more'] {
    if (!result.data?.isFull) return 'none';
    if (result.isFetching) return 'loading';
    return wantedLimit > result.data.limit ? 'failed' : 'available';
  }

  function growTo(limit: number) {
    if (result.isPaused) void checkConnection();
    lengthenList(subscription.key, limit);
  }

  return { loaded: loadableOf(result), more: more(), growTo, refresh: () => refetchNow(result) };
}

/** Doubles its length for each further page, so that reading it all costs at most twice its size. */
export function useLiveList<Item>(spec: QuerySpec<Item>): PagedList<Item> {
  const { loaded, more, growTo } = useGrowingList(listSubscription(spec));
  return {
    ...mapLoaded(loaded, ({ items }) => items),
    unreadable: loaded.data?.unreadable,
    more,
    loadMore: () => growTo(2 * (loaded.data?.limit ?? spec.limit)),
  };
}
