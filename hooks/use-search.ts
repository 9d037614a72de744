import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { firstGoal, nextGoal, nextLimit, type Search } from '@/services/search.logic';
import { listSubscription } from '@/services/subscriptions';

import { mapLoaded, type PagedList } from './loadable.logic';
import { useGrowingList } from './use-live-list';

/** A live search, which reads on until it has a page of matches. `key` must name everything that decides them. */
export function useSearch<Item>(
  key: unknown[],
  createSearch: () => Search<Item>,
  ready: boolean,
): PagedList<Item> {
  const identity = hashKey(key);

  function start() {
    const search = createSearch();
    return { identity, search, goal: firstGoal(search) };
  }

  const [latest, setLatest] = useState(start);
  const current = latest.identity === identity ? latest : start();
  if (current !== latest) setLatest(current);
  const { search, goal } = current;

  const subscription = { ...listSubscription(search.query), key: ['search', ...key] };
  const { loaded, more, growTo, refresh } = useGrowingList(subscription, ready);
  const read = loaded.data;
  const matches = useMemo(() => read?.items.filter(search.keep) ?? [], [read, search]);

  const neededLimit = read && more === 'available' ? nextLimit(goal, read, matches.length) : null;
  const readOn = useEffectEvent(growTo);
  useEffect(() => {
    if (neededLimit) readOn(neededLimit);
  }, [neededLimit, identity]);

  function loadMore() {
    if (!read) return;
    const further = nextGoal(search, read.limit, matches.length);
    setLatest({ ...current, goal: further });
    growTo(nextLimit(further, read, matches.length) ?? read.limit);
  }

  function moreMatches() {
    if (more !== 'available') return more;
    if (neededLimit) return 'loading';
    return matches.length < goal.matches ? 'stalled' : 'available';
  }

  return {
    ...mapLoaded(loaded, () => matches),
    unreadable: read?.unreadable,
    more: moreMatches(),
    loadMore,
    refresh,
  };
}
