import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, skipToken, useInfiniteQuery } from '@tanstack/react-query';

import { requireConnection } from '@/services/connectivity';
import { listRows, parseRow } from '@/services/documents';
import { queryClient } from '@/services/query-cache';
import { type Cursor, type Page, PAGE_SIZE, type Search, searchPage } from '@/services/query.logic';
import { uniqueById } from '@/utils/lists';

import { loadableOf, mapLoaded, type PagedList } from './loadable.logic';

/** Coming back to a list refreshes it, but a longer list costs more to read, so it stays fresh for longer. */
const FRESH_PER_ITEM = 3000;

/** Pages through a search. `key` must name everything that decides its results. */
export function useSearch<Item extends { id: string }>(
  key: unknown[],
  search: (() => Search<Item>) | null,
): PagedList<Item> {
  const queryKey = ['search', ...key];
  const result = useInfiniteQuery({
    queryKey,
    queryFn: search ? ({ pageParam }) => searchPage(listRows, parseRow, search(), pageParam) : skipToken,
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page<Item>) => page.next,

    enabled: useIsFocused(),
    staleTime: ({ state }) => (state.data?.pages.flatMap((page) => page.items).length ?? 0) * FRESH_PER_ITEM,
  });

  function more() {
    if (result.isFetchingNextPage) return 'loading';
    if (result.isFetchNextPageError) return 'failed';
    if (!result.hasNextPage || result.isPaused) return 'none';
    return (result.data?.pages.at(-1)?.items.length ?? 0) < PAGE_SIZE ? 'stalled' : 'available';
  }

  async function refresh() {
    requireConnection();
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    await result.refetch({ throwOnError: true });
  }

  // An item that moved between two reads can be on two pages.
  const list = mapLoaded(loadableOf(result), ({ pages }) => uniqueById(pages.flatMap((page) => page.items)));
  return { ...list, more: more(), loadMore: () => void result.fetchNextPage(), refresh };
}
