import { useMemo } from 'react';

import { useAccount } from '@/features/account/use-account';
import { allLoaded, type Loadable, mapLoaded, type PagedList } from '@/hooks/loadable.logic';
import { useLiveDocument, useLiveList } from '@/hooks/use-live';

import { blockSchema, blocksQuery, hiddenPath, hiddenSchema } from './safety.logic';

/** Rules cannot filter a list, so every list drops these users on the device. */
export function useHiddenUsers(): Loadable<string[]> {
  const hidden = useLiveDocument(hiddenPath(useAccount().userId), hiddenSchema);
  return useMemo(() => mapLoaded(hidden, (stored) => stored?.userIds ?? []), [hidden]);
}

/** Shows nothing until the hidden users are known. */
export function useWithoutHidden<Item>(
  list: PagedList<Item>,
  ownerOf: (item: Item) => string,
): PagedList<Item> {
  const shown = mapLoaded(allLoaded(list, useHiddenUsers()), ([items, hidden]) =>
    items.filter((item) => !hidden.includes(ownerOf(item))),
  );
  return { ...shown, more: shown.data ? list.more : 'none', loadMore: list.loadMore, refresh: list.refresh };
}

export const useMyBlocks = () => useLiveList(blocksQuery(useAccount().userId), blockSchema);
