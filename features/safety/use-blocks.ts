import { useMemo } from 'react';

import { useAccount } from '@/features/account/use-account';
import { allLoaded, mapLoaded, type Loadable, type PagedList } from '@/hooks/loadable.logic';
import { useLiveDocument } from '@/hooks/use-live';
import { useLiveList } from '@/hooks/use-live-list';
import { whereEqual } from '@/services/query.logic';

import { blocksCollection, hiddenUsersCollection } from './safety.collection';

/** Rules cannot filter a list, so every list drops these users on the device. */
export function useHiddenUsers(): Loadable<string[]> {
  const hidden = useLiveDocument(hiddenUsersCollection.doc(useAccount()));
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
  const { more, unreadable, loadMore, refresh } = list;
  return { ...shown, more: shown.data ? more : 'none', unreadable, loadMore, refresh };
}

export const useMyBlocks = () =>
  useLiveList(
    blocksCollection.query({
      where: whereEqual({ blockerId: useAccount().userId }),
      orderBy: [['createdAt', 'desc']],
    }),
  );
