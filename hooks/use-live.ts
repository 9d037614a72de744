import { hashKey, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { liveQuery, queryClient } from '@/services/query-cache';
import type { QuerySpec } from '@/services/query.logic';
import { documentSubscription, listSubscription, type Subscription } from '@/services/subscriptions';

import { allLoaded, type Loadable, loadableOf, mapLoaded, type PagedList } from './loadable.logic';

const NOTHING = { status: 'ready', data: null } as const;

const onlyResult = <Value>([result]: UseQueryResult<Value>[]) =>
  result ? loadableOf<Value>(result) : NOTHING;

/** With no path there is nothing to read, and the answer is null. */
export const useLiveDocument = <Item>(path: string | null, schema: z.ZodType<Item>): Loadable<Item | null> =>
  useQueries({
    queries: (path ? [path] : []).map((one) => liveQuery(documentSubscription(one, schema))),
    combine: onlyResult<Item | null>,
  });

const joinResults = <Item>(results: UseQueryResult<(Item | null)[] | Item | null>[]) =>
  mapLoaded(
    allLoaded(...results.map(loadableOf)),
    (values) => values.flat().filter((item) => item !== null) as Item[],
  );

/** Everything that several lists or documents hold, as one list. */
export const useLiveItems = <Item>(
  subscriptions: Subscription<(Item | null)[] | Item | null>[],
): Loadable<Item[]> => useQueries({ queries: subscriptions.map(liveQuery), combine: joinResults<Item> });

/** A live list that doubles its length for each further page, so that reading it all costs at most twice its size. */
export function useLiveList<Item>(spec: QuerySpec, schema: z.ZodType<Item>): PagedList<Item> {
  const identity = hashKey([spec]);
  const [grown, setGrown] = useState({ identity, limit: spec.limit });
  const limit = grown.identity === identity ? grown.limit : spec.limit;
  const feedOf = (length: number) => listSubscription({ ...spec, limit: length }, schema);

  const current = loadableOf(useQuery(liveQuery(feedOf(limit))));
  const shorter =
    limit > spec.limit ? queryClient.getQueryData<(Item | null)[]>(feedOf(limit / 2).key) : undefined;
  const present = (items: (Item | null)[]) => items.filter((item) => item !== null);

  if (shorter && current.status === 'failed')
    return { status: 'ready', data: present(shorter), more: 'failed', loadMore: current.retry };
  const loadMore = () => setGrown({ identity, limit: limit * 2 });
  if (shorter && current.status === 'loading')
    return { status: 'ready', data: present(shorter), more: 'loading', loadMore };
  return {
    ...mapLoaded(current, present),
    more: current.data?.length === limit ? 'available' : 'none',
    loadMore,
  };
}
